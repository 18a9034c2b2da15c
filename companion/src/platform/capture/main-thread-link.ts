import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';
import { encodeReport, type CaptureCommand, type CaptureReport, type CaptureWorkerData } from './capture-messages';
import { getProcessTimeMs, WatchdogDeadline } from './watchdog-deadline';

/** The capture thread's view of the main thread. No method needs an event loop, because that thread runs none. */
export interface MainThreadLink {
  receiveCommand(): CaptureCommand | undefined;
  sendReport(report: CaptureReport): void;
  getWatchdogDeadlineMs(): number;
  getTimeMs(): number;
}

export function connectToMainThread(): MainThreadLink {
  const port = parentPort;
  if (port === null) throw new Error('connectToMainThread was called on the main thread');
  const watchdog = new WatchdogDeadline((workerData as CaptureWorkerData).watchdogBuffer);
  return {
    receiveCommand: () => receiveMessageOnPort(port)?.message as CaptureCommand | undefined,
    sendReport: (report) => port.postMessage(encodeReport(report)),
    getWatchdogDeadlineMs: () => watchdog.getDeadlineMs(),
    getTimeMs: getProcessTimeMs,
  };
}

/** Returns the `platformData` option of `WorkerInputCapture`. */
export function getPlatformData(): unknown {
  return (workerData as CaptureWorkerData).platformData;
}
