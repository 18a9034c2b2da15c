import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { Emitter } from 'nanoevents';

export interface VideoDecoderEvents {
  /** The frame with this `timestampUs` was released to the video view. */
  frameRender(timestampUs: number): void;
  /** The decoder has a new surface, failed or dropped input. It discards frames until the next key frame. */
  keyFrameNeeded(): void;
}

/** Decodes H.264 Annex B access units into the mounted video view. Key frames include the SPS and PPS. */
export interface VideoDecoder {
  readonly events: Emitter<VideoDecoderEvents>;
  /** Configures the codec at the first key frame, and again at a key frame with another size. */
  decodeFrame(header: MessageOfType<'videoFrame'>, accessUnit: Uint8Array): void;
  release(): void;
}

/** Plays 48 kHz stereo Opus packets. It starts at the first packet, and drops packets rather than lag. */
export interface AudioPlayer {
  playPacket(timestampUs: number, packet: Uint8Array): void;
  release(): void;
}
