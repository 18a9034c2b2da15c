import koffi from 'koffi';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { AUDIO_BLOCK_BYTES, AUDIO_CHANNEL_COUNT, AUDIO_SAMPLE_RATE_HZ, type AudioRecorder } from '../../screen-source';
import { checkHresult, ComObject, declareComMethod, encodeGuid, readOutputPointer } from '../com-object';

const ole32 = koffi.load('ole32.dll');
const CoInitializeEx = ole32.func('int32 __stdcall CoInitializeEx(void *reserved, uint32 concurrencyModel)');
const CoCreateInstance = ole32.func(
  'int32 __stdcall CoCreateInstance(void *classId, void *outer, uint32 context, void *interfaceId, void *object)',
);
const CoTaskMemFree = ole32.func('void __stdcall CoTaskMemFree(void *memory)');

koffi.pack('WAVEFORMATEX', {
  wFormatTag: 'uint16',
  nChannels: 'uint16',
  nSamplesPerSec: 'uint32',
  nAvgBytesPerSec: 'uint32',
  nBlockAlign: 'uint16',
  wBitsPerSample: 'uint16',
  cbSize: 'uint16',
});

const CLSID_MM_DEVICE_ENUMERATOR = encodeGuid('BCDE0395-E52F-467C-8E3D-C4579291692E');
const IID_MM_DEVICE_ENUMERATOR = encodeGuid('A95664D2-9614-4F35-A746-DE8DB63617E6');
const IID_AUDIO_CLIENT = encodeGuid('1CB9AD4C-DBFA-4C32-B178-C2F568A703B2');
const IID_AUDIO_CAPTURE_CLIENT = encodeGuid('C8ADBD64-E71E-48A0-A4DE-185C395CD317');

const GET_DEFAULT_ENDPOINT = declareComMethod('IMMDeviceEnumerator::GetDefaultAudioEndpoint', 4, [
  'int',
  'int',
  'void *',
]);
const ACTIVATE = declareComMethod('IMMDevice::Activate', 3, ['void *', 'uint32', 'void *', 'void *']);
const GET_ID = declareComMethod('IMMDevice::GetId', 5, ['void *']);
const INITIALIZE = declareComMethod('IAudioClient::Initialize', 3, [
  'int',
  'uint32',
  'int64',
  'int64',
  'WAVEFORMATEX *',
  'void *',
]);
const START = declareComMethod('IAudioClient::Start', 10, []);
const GET_SERVICE = declareComMethod('IAudioClient::GetService', 14, ['void *', 'void *']);
const GET_BUFFER = declareComMethod('IAudioCaptureClient::GetBuffer', 3, [
  'void *',
  'void *',
  'void *',
  'void *',
  'void *',
]);
const RELEASE_BUFFER = declareComMethod('IAudioCaptureClient::ReleaseBuffer', 4, ['uint32']);

const COINIT_MULTITHREADED = 0;
const CLSCTX_ALL = 0x17;
const DATA_FLOW_RENDER = 0;
const ROLE_CONSOLE = 0;
const AUDCLNT_SHAREMODE_SHARED = 0;
const AUDCLNT_STREAMFLAGS_LOOPBACK = 0x0002_0000;
const AUDCLNT_STREAMFLAGS_SRC_DEFAULT_QUALITY = 0x0800_0000;
const AUDCLNT_STREAMFLAGS_AUTOCONVERTPCM = 0x8000_0000;
const STREAM_FLAGS =
  AUDCLNT_STREAMFLAGS_LOOPBACK + AUDCLNT_STREAMFLAGS_SRC_DEFAULT_QUALITY + AUDCLNT_STREAMFLAGS_AUTOCONVERTPCM;
const AUDCLNT_BUFFERFLAGS_SILENT = 2;
const WAVE_FORMAT_PCM = 1;
/** 200 ms, in units of 100 ns. */
const BUFFER_DURATION = 2_000_000;
const SAMPLE_FORMAT = {
  wFormatTag: WAVE_FORMAT_PCM,
  nChannels: AUDIO_CHANNEL_COUNT,
  nSamplesPerSec: AUDIO_SAMPLE_RATE_HZ,
  nAvgBytesPerSec: AUDIO_SAMPLE_RATE_HZ * AUDIO_BLOCK_BYTES,
  nBlockAlign: AUDIO_BLOCK_BYTES,
  wBitsPerSample: 16,
  cbSize: 0,
};

const READ_INTERVAL_MS = 10;
const ENDPOINT_CHECK_INTERVAL_MS = 1_000;

function createEnumerator(): ComObject {
  // This fails only if the thread is already in another apartment, which serves as well.
  CoInitializeEx(null, COINIT_MULTITHREADED);
  const pointer = readOutputPointer((output) => {
    const result = CoCreateInstance(CLSID_MM_DEVICE_ENUMERATOR, null, CLSCTX_ALL, IID_MM_DEVICE_ENUMERATOR, output);
    checkHresult(result, 'CoCreateInstance');
  });
  return new ComObject(pointer);
}

function getEndpointId(endpoint: ComObject): string {
  const pointer = readOutputPointer((output) => endpoint.callMethod(GET_ID, output));
  const id = koffi.decode.string16(pointer);
  CoTaskMemFree(pointer);
  return id;
}

function getDefaultEndpointId(enumerator: ComObject): string {
  const endpoint = enumerator.getObject(GET_DEFAULT_ENDPOINT, DATA_FLOW_RENDER, ROLE_CONSOLE);
  try {
    return getEndpointId(endpoint);
  } finally {
    endpoint.release();
  }
}

function readPackets(captureClient: ComObject): Buffer {
  const packets: Buffer[] = [];
  for (;;) {
    const [blockCount, flags] = [new Uint32Array(1), new Uint32Array(1)];
    const data = readOutputPointer((output) =>
      captureClient.callMethod(GET_BUFFER, output, blockCount, flags, null, null),
    );
    if (blockCount[0] === 0) return Buffer.concat(packets);
    const packet = Buffer.alloc(blockCount[0]! * AUDIO_BLOCK_BYTES);
    if ((flags[0]! & AUDCLNT_BUFFERFLAGS_SILENT) === 0) packet.set(new Uint8Array(koffi.view(data, packet.length)));
    packets.push(packet);
    captureClient.callMethod(RELEASE_BUFFER, blockCount[0]);
  }
}

/** Records the default output in loopback mode. A read fails once another output has become the default. */
export function openWasapiRecorder(): AudioRecorder {
  const objects: ComObject[] = [];
  const retainObject = (object: ComObject): ComObject => {
    objects.unshift(object);
    return object;
  };
  const close = (): void => objects.splice(0).forEach((object) => object.release());
  try {
    const enumerator = retainObject(createEnumerator());
    const endpoint = retainObject(enumerator.getObject(GET_DEFAULT_ENDPOINT, DATA_FLOW_RENDER, ROLE_CONSOLE));
    const endpointId = getEndpointId(endpoint);
    const client = retainObject(endpoint.getObject(ACTIVATE, IID_AUDIO_CLIENT, CLSCTX_ALL, null));
    client.callMethod(INITIALIZE, AUDCLNT_SHAREMODE_SHARED, STREAM_FLAGS, BUFFER_DURATION, 0, SAMPLE_FORMAT, null);
    const captureClient = retainObject(client.getObject(GET_SERVICE, IID_AUDIO_CAPTURE_CLIENT));
    client.callMethod(START);

    let checkedAtMs = performance.now();
    return {
      async readSamples() {
        await waitForTimeout(READ_INTERVAL_MS);
        if (performance.now() - checkedAtMs >= ENDPOINT_CHECK_INTERVAL_MS) {
          checkedAtMs = performance.now();
          if (getDefaultEndpointId(enumerator) !== endpointId)
            throw new Error(`Endpoint ${endpointId} is no longer the default`);
        }
        return readPackets(captureClient);
      },
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
