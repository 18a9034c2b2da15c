import type { Point } from '@pc-mouse-control/protocol/geometry';
import { createNanoEvents } from 'nanoevents';
import { Worker } from 'node:worker_threads';
import type { CaptureEndReason, InputCapture, InputCaptureEvents } from '../input';
import { decodeReport, type EncodedReport } from './capture-messages';
import type { CaptureCommand, CaptureReport, CaptureWorkerData } from './capture-messages';
import { getProcessTimeMs, WatchdogDeadline } from './watchdog-deadline';

const RESTART_DELAY_MS = 1_000;

export interface WorkerInputCaptureOptions {
  workerPath: string;
  /** Reaches the worker as `getPlatformData()`. */
  platformData?: unknown;
  /** Ends the worker's blocking wait, so that it reads its commands. `wakeHandle` is what it gave `reportReady`. */
  wakeWorker(wakeHandle: number): void;
}

interface RunningWorker {
  worker: Worker;
  wakeHandle: number;
}

/** The main thread's side of the capture thread. A worker that dies ends the capture and is restarted. */
export class WorkerInputCapture implements InputCapture {
  readonly events = createNanoEvents<InputCaptureEvents>();
  private readonly watchdog = new WatchdogDeadline();
  private runningWorker: RunningWorker | null = null;
  private restartTimer: NodeJS.Timeout | undefined;
  private workerExit = Promise.resolve();
  private activeCaptureId: number | null = null;
  private nextCaptureId = 1;
  private isClosed = false;

  private constructor(private readonly options: WorkerInputCaptureOptions) {}

  /** Resolves once the worker has called `reportReady`, and rejects with its error if it exits earlier. */
  static async create(options: WorkerInputCaptureOptions): Promise<WorkerInputCapture> {
    const capture = new WorkerInputCapture(options);
    await capture.startWorker();
    return capture;
  }

  startCapture(): void {
    this.activeCaptureId = this.nextCaptureId++;
    this.extendWatchdog();
    if (this.runningWorker === null) queueMicrotask(() => this.endCapture('error'));
    else this.sendCommand({ type: 'start', captureId: this.activeCaptureId });
  }

  stopCapture(returnPosition: Point): void {
    this.activeCaptureId = null;
    this.sendCommand({ type: 'stop', returnPosition });
  }

  extendWatchdog(): void {
    this.watchdog.extendFrom(getProcessTimeMs());
  }

  /** Ends any capture, and resolves when the worker has exited. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.activeCaptureId = null;
    clearTimeout(this.restartTimer);
    this.sendCommand({ type: 'close' });
    await this.workerExit;
  }

  private startWorker(): Promise<void> {
    const { workerPath, platformData } = this.options;
    const workerData: CaptureWorkerData = { watchdogBuffer: this.watchdog.buffer, platformData };
    const worker = new Worker(workerPath, { workerData });
    this.workerExit = new Promise((resolve) => worker.once('exit', () => resolve()));
    return new Promise((resolve, reject) => {
      worker.on('message', (encodedReport: EncodedReport) => {
        const report = decodeReport(encodedReport);
        if (report.type !== 'ready') return this.handleReport(report);
        this.runningWorker = { worker, wakeHandle: report.wakeHandle };
        if (this.isClosed) this.sendCommand({ type: 'close' });
        resolve();
      });
      worker.on('error', (error) => {
        if (this.runningWorker === null) reject(error);
        else console.error('The input capture thread failed:', error);
      });
      worker.on('exit', (exitCode) => {
        if (this.runningWorker === null) reject(new Error(`the capture thread exited with exitCode ${exitCode}`));
        else this.handleWorkerExit();
      });
    });
  }

  private handleWorkerExit(): void {
    this.runningWorker = null;
    this.endCapture('error');
    if (this.isClosed) return;
    this.restartTimer = setTimeout(() => {
      this.startWorker().catch((error: unknown) => console.error('The input capture thread did not restart:', error));
    }, RESTART_DELAY_MS);
  }

  private handleReport(report: Exclude<CaptureReport, { type: 'ready' }>): void {
    switch (report.type) {
      case 'input':
        if (report.captureId === this.activeCaptureId) this.events.emit('input', report.message);
        return;
      case 'localMotion':
        if (this.activeCaptureId === null) return this.events.emit('localMotion', report.motion);
        // The mouse moved before the worker had read the start command. That move belongs to the device.
        return this.events.emit('input', { t: 'move', dx: report.motion.delta.x, dy: report.motion.delta.y });
      case 'captureEnd':
        if (report.captureId === this.activeCaptureId) this.endCapture(report.reason);
        return;
      case 'pauseHotkey':
        this.events.emit('pauseHotkey');
    }
  }

  private endCapture(reason: CaptureEndReason): void {
    if (this.activeCaptureId === null) return;
    this.activeCaptureId = null;
    this.events.emit('captureEnd', reason);
  }

  private sendCommand(command: CaptureCommand): void {
    if (this.runningWorker === null) return;
    this.runningWorker.worker.postMessage(command);
    this.options.wakeWorker(this.runningWorker.wakeHandle);
  }
}
