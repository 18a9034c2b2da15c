import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import type { CaptureEndReason, LocalMotion } from '../input';

/** Main thread to capture thread. */
export type CaptureCommand =
  { type: 'start'; captureId: number } | { type: 'stop'; returnPosition: Point } | { type: 'close' };

/** Capture thread to main thread. `captureId` lets the main thread drop reports of a capture that it has stopped. */
export type CaptureReport =
  | { type: 'ready'; wakeHandle: number }
  | { type: 'localMotion'; motion: LocalMotion }
  | { type: 'input'; captureId: number; message: InputMessage }
  | { type: 'captureEnd'; captureId: number; reason: CaptureEndReason }
  | { type: 'pauseHotkey' };

export interface CaptureWorkerData {
  watchdogBuffer: SharedArrayBuffer;
  platformData: unknown;
}
