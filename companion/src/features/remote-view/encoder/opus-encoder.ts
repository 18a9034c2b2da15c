import { AV_CHANNEL_LAYOUT_STEREO, AV_SAMPLE_FMT_S16, FF_ENCODER_LIBOPUS } from 'node-av/constants';
import { Codec, CodecContext, Dictionary, FFmpegError, Frame, Packet } from 'node-av/lib';
import { AUDIO_BLOCK_BYTES, AUDIO_SAMPLE_RATE_HZ } from '../../../platform/screen-source';
import { OPUS_PACKET_DURATION_MS, type AudioEncoder } from './audio-pipeline';

const BITS_PER_SECOND = 96_000n;

export async function openOpusEncoder(): Promise<AudioEncoder> {
  const codec = Codec.findEncoderByName(FF_ENCODER_LIBOPUS);
  const context = new CodecContext();
  context.allocContext3(codec);
  context.sampleRate = AUDIO_SAMPLE_RATE_HZ;
  context.sampleFormat = AV_SAMPLE_FMT_S16;
  context.channelLayout = AV_CHANNEL_LAYOUT_STEREO;
  context.bitRate = BITS_PER_SECOND;
  const options = Dictionary.fromObject({ application: 'lowdelay', frame_duration: OPUS_PACKET_DURATION_MS });
  FFmpegError.throwIfError(await context.open2(codec, options), 'open libopus');
  const packet = new Packet();
  packet.alloc();
  let sampleCount = 0;

  return {
    encodeSamples(samples) {
      const frame = Frame.fromAudioBuffer(samples, {
        nbSamples: samples.length / AUDIO_BLOCK_BYTES,
        format: AV_SAMPLE_FMT_S16,
        sampleRate: AUDIO_SAMPLE_RATE_HZ,
        channelLayout: AV_CHANNEL_LAYOUT_STEREO,
        pts: BigInt(sampleCount),
      });
      sampleCount += frame.nbSamples;
      FFmpegError.throwIfError(context.sendFrameSync(frame), 'send samples to libopus');
      frame.free();
      FFmpegError.throwIfError(context.receivePacketSync(packet), 'receive a packet from libopus');
      const payload = packet.data!;
      packet.unref();
      return payload;
    },
    close() {
      context.freeContext();
      packet.free();
    },
  };
}
