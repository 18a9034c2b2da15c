import koffi from 'koffi';
import { promisify } from 'node:util';
import { AUDIO_BLOCK_BYTES, AUDIO_CHANNEL_COUNT, AUDIO_SAMPLE_RATE_HZ, type AudioRecorder } from '../../screen-source';

const PA_STREAM_RECORD = 2;
const PA_SAMPLE_S16LE = 3;
const PA_DEFAULT_VALUE = 0xffff_ffff;
/** 20 ms. */
const FRAGMENT_BYTES = (AUDIO_SAMPLE_RATE_HZ / 50) * AUDIO_BLOCK_BYTES;

koffi.struct('pa_sample_spec', { format: 'int', rate: 'uint32', channels: 'uint8' });
koffi.struct('pa_buffer_attr', {
  maxlength: 'uint32',
  tlength: 'uint32',
  prebuf: 'uint32',
  minreq: 'uint32',
  fragsize: 'uint32',
});

/** Records the monitor of the default output. The library loads here, because video must work without it. */
export function openPulseRecorder(): AudioRecorder {
  const library = koffi.load('libpulse-simple.so.0');
  const openStream = library.func(
    'void *pa_simple_new(const char *server, const char *name, int direction, const char *device, const char *streamName, const pa_sample_spec *format, void *channelMap, const pa_buffer_attr *buffering, _Out_ int *error)',
  );
  const readStream = promisify(
    library.func('int pa_simple_read(void *stream, void *data, size_t byteCount, _Out_ int *error)').async,
  );
  const freeStream = library.func('void pa_simple_free(void *stream)');

  const errorCode = [0];
  const stream: bigint | null = openStream(
    null,
    'Pc Mouse Control',
    PA_STREAM_RECORD,
    '@DEFAULT_MONITOR@',
    'Remote PC audio',
    { format: PA_SAMPLE_S16LE, rate: AUDIO_SAMPLE_RATE_HZ, channels: AUDIO_CHANNEL_COUNT },
    null,
    {
      maxlength: 10 * FRAGMENT_BYTES,
      tlength: PA_DEFAULT_VALUE,
      prebuf: PA_DEFAULT_VALUE,
      minreq: PA_DEFAULT_VALUE,
      fragsize: FRAGMENT_BYTES,
    },
    errorCode,
  );
  if (!stream) throw new Error(`pa_simple_new failed with error ${errorCode[0]}`);

  return {
    async readSamples() {
      const samples = Buffer.alloc(FRAGMENT_BYTES);
      const status = (await readStream(stream, samples, samples.length, errorCode)) as number;
      if (status < 0) throw new Error(`pa_simple_read failed with error ${errorCode[0]}`);
      return samples;
    },
    close: () => freeStream(stream),
  };
}
