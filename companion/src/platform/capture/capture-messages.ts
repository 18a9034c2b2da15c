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

/** A report between the threads. A move is a tuple, which is copied in a fraction of the time of nested objects. */
export type EncodedReport = CaptureReport | [captureId: number, dx: number, dy: number];

export function encodeReport(report: CaptureReport): EncodedReport {
  if (report.type !== 'input' || report.message.t !== 'move') return report;
  return [report.captureId, report.message.dx, report.message.dy];
}

export function decodeReport(report: EncodedReport): CaptureReport {
  if (!Array.isArray(report)) return report;
  return { type: 'input', captureId: report[0], message: { t: 'move', dx: report[1], dy: report[2] } };
}

export interface CaptureWorkerData {
  watchdogBuffer: SharedArrayBuffer;
  platformData: unknown;
}
