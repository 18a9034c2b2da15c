import { createNanoEvents } from 'nanoevents';
import type { AudioPlayer, VideoDecoder } from '../media';
import type { NativeModules } from './native-modules';

export function createVideoDecoder(native: NativeModules['AndroidVideo']): VideoDecoder {
  const events: VideoDecoder['events'] = createNanoEvents();
  native.addListener('onFrameRender', ({ timestampUs }) => events.emit('frameRender', timestampUs));
  native.addListener('onKeyFrameNeeded', () => events.emit('keyFrameNeeded'));
  return {
    events,
    decodeFrame: ({ timestampUs, isKeyFrame, widthPx, heightPx }, accessUnit) =>
      native.decodeFrame(accessUnit, timestampUs, isKeyFrame, widthPx, heightPx),
    release: () => native.releaseDecoder(),
  };
}

export function createAudioPlayer(native: NativeModules['AndroidAudio']): AudioPlayer {
  return {
    playPacket: (timestampUs, packet) => native.playPacket(packet, timestampUs),
    release: () => native.releasePlayer(),
  };
}
