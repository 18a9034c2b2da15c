import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { createNanoEvents } from 'nanoevents';
import type { AudioPlayer, VideoDecoder } from '../../src/platform/media';

/** Records each frame and renders it at once. */
export class FakeVideoDecoder implements VideoDecoder {
  readonly events: VideoDecoder['events'] = createNanoEvents();
  readonly frames: { header: MessageOfType<'videoFrame'>; accessUnit: Uint8Array }[] = [];
  releaseCount = 0;

  decodeFrame(header: MessageOfType<'videoFrame'>, accessUnit: Uint8Array): void {
    this.frames.push({ header, accessUnit });
    this.events.emit('frameRender', header.timestampUs);
  }

  release(): void {
    this.releaseCount += 1;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly packets: { timestampUs: number; packet: Uint8Array }[] = [];
  releaseCount = 0;

  playPacket(timestampUs: number, packet: Uint8Array): void {
    this.packets.push({ timestampUs, packet });
  }

  release(): void {
    this.releaseCount += 1;
  }
}
