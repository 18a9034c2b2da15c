import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { VideoQuality } from '@pc-mouse-control/protocol/messages/remote-view';

export const HEARTBEAT_INTERVAL_MS = 1_000;

/** From the companion to its encoder process. One process captures one rectangle; `start` is its first command. */
export type EncoderCommand =
  | { kind: 'start'; bounds: Rectangle; isHardwareAllowed: boolean; quality: VideoQuality; firstSequenceNumber: number }
  | { kind: 'configure'; quality: VideoQuality; isAudioOn: boolean }
  | { kind: 'acknowledge'; sequenceNumber: number }
  | { kind: 'requestKeyFrame' };

export type EncoderReport =
  | { kind: 'video'; header: MessageOfType<'videoFrame'>; payload: Uint8Array }
  | { kind: 'audio'; timestampUs: number; payload: Uint8Array }
  | { kind: 'audioAvailability'; isAvailable: boolean }
  /** Distinguishes a static screen from a hung encoder. */
  | { kind: 'heartbeat' };
