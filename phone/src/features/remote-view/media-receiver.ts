import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { Size } from '@pc-mouse-control/protocol/geometry';
import type { MediaHeader } from '@pc-mouse-control/protocol/messages/message';
import { scheduleInterval, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { AudioPlayer, VideoDecoder } from '../../platform/media';
import { SAMPLE_INTERVAL_MS, StreamStatistics, type StreamSample, type ViewStatistics } from './stream-statistics';

/** Decoder resets in a row, with no frame shown between them, after which the stream counts as undecodable. */
const MAX_DECODER_RESETS = 8;

export interface MediaReceiverDependencies {
  clientSession: ClientSession;
  scheduler: Scheduler;
  videoDecoder: VideoDecoder;
  audioPlayer: AudioPlayer;
}

export interface MediaListener {
  isAudioOn(): boolean;
  onKeyFrame(videoSize: Size): void;
  onDecoderFailure(): void;
  onSample(sample: StreamSample, statistics: ViewStatistics): void;
}

/** Acknowledges, decodes and measures the session's media until the returned function is called. */
export function startMediaReceiver(dependencies: MediaReceiverDependencies, listener: MediaListener): () => void {
  const { clientSession, scheduler, videoDecoder, audioPlayer } = dependencies;
  const statistics = new StreamStatistics();
  let decoderResetCount = 0;

  const handleMedia = (header: MediaHeader, payload: Uint8Array): void => {
    if (header.t === 'audioFrame') {
      statistics.recordAudio(payload.length);
      if (listener.isAudioOn()) audioPlayer.playPacket(header.timestampUs, payload);
      return;
    }
    clientSession.send({ t: 'videoAck', sequenceNumber: header.sequenceNumber });
    statistics.recordFrame(header, payload.length, scheduler.getMonotonicMs());
    if (header.isKeyFrame) listener.onKeyFrame({ width: header.widthPx, height: header.heightPx });
    videoDecoder.decodeFrame(header, payload);
  };

  const cleanups = [
    clientSession.events.on('media', handleMedia),
    clientSession.events.on('roundTrip', (roundTripMs) => statistics.recordRoundTrip(roundTripMs)),
    videoDecoder.events.on('frameRender', (timestampUs) => {
      decoderResetCount = 0;
      statistics.recordRender(timestampUs, scheduler.getMonotonicMs());
    }),
    videoDecoder.events.on('keyFrameNeeded', () => {
      statistics.forgetUnrenderedFrames();
      if (++decoderResetCount < MAX_DECODER_RESETS) clientSession.send({ t: 'keyFrameRequest' });
      else listener.onDecoderFailure();
    }),
    scheduleInterval(scheduler, SAMPLE_INTERVAL_MS, () => {
      clientSession.sendPing();
      const result = statistics.takeSample();
      listener.onSample(result.sample, result.statistics);
    }),
    () => videoDecoder.release(),
    () => audioPlayer.release(),
  ];
  clientSession.sendPing();
  return () => cleanups.forEach((runCleanup) => runCleanup());
}
