import { createNanoEvents } from 'nanoevents';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { PostMessageW } from '../native-window';
import { WAKE_MESSAGE, type TrayCommand, type UiMethods, type UiReport, type UiRequest } from './ui-messages';

interface UiThreadEvents {
  displayChange(): void;
  trayCommand(command: TrayCommand): void;
  promptAnswer(promptId: number, isAllowed: boolean): void;
  exit(): void;
}

/** The main thread's side of the thread that owns the tray icon, the prompts and the clipboard. */
export class UiThread {
  readonly events = createNanoEvents<UiThreadEvents>();
  private readonly pendingRequests = new Map<
    number,
    { resolve(result: unknown): void; reject(error: unknown): void }
  >();
  private readonly workerExit: Promise<void>;
  private nextRequestId = 1;
  private isRunning = true;

  private constructor(
    private readonly worker: Worker,
    private readonly windowHandle: bigint,
  ) {
    worker.on('message', (report: UiReport) => this.handleReport(report));
    worker.on('error', (error) => console.error('The UI thread failed:', error));
    this.workerExit = new Promise((resolve) => worker.once('exit', () => resolve(this.handleExit())));
  }

  /** Rejects with the worker's error if it fails during its start. */
  static async start(workerPath: string): Promise<UiThread> {
    const worker = new Worker(workerPath);
    const [{ windowHandle }] = (await once(worker, 'message')) as [Extract<UiReport, { type: 'ready' }>];
    return new UiThread(worker, windowHandle);
  }

  call<Method extends keyof UiMethods>(
    method: Method,
    ...args: Parameters<UiMethods[Method]>
  ): Promise<ReturnType<UiMethods[Method]>> {
    if (!this.isRunning) return Promise.reject(new Error(`${method} was called after the UI thread exited`));
    const request: UiRequest = { requestId: this.nextRequestId++, method, args };
    this.worker.postMessage(request);
    PostMessageW(this.windowHandle, WAKE_MESSAGE, 0, 0);
    return new Promise((resolve, reject) => this.pendingRequests.set(request.requestId, { resolve, reject }));
  }

  /** Calls `method` without waiting for it. A failure is logged, and an exited thread is skipped. */
  send<Method extends keyof UiMethods>(method: Method, ...args: Parameters<UiMethods[Method]>): void {
    this.call(method, ...args).catch((error: unknown) => {
      if (this.isRunning) console.error(`${method} failed on the UI thread:`, error);
    });
  }

  async close(): Promise<void> {
    this.send('quitThread');
    await this.workerExit;
  }

  private handleReport(report: UiReport): void {
    switch (report.type) {
      case 'result':
        this.pendingRequests.get(report.requestId)?.resolve(report.result);
        this.pendingRequests.delete(report.requestId);
        return;
      case 'error':
        this.pendingRequests.get(report.requestId)?.reject(report.error);
        this.pendingRequests.delete(report.requestId);
        return;
      case 'displayChange':
        return this.events.emit('displayChange');
      case 'trayCommand':
        return this.events.emit('trayCommand', report.command);
      case 'promptAnswer':
        return this.events.emit('promptAnswer', report.promptId, report.isAllowed);
    }
  }

  private handleExit(): void {
    this.isRunning = false;
    for (const { reject } of this.pendingRequests.values()) reject(new Error('the UI thread exited during a request'));
    this.pendingRequests.clear();
    this.events.emit('exit');
  }
}
