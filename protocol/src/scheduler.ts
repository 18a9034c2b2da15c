export type CancelTimer = () => void;

/** The only source of time for logic. React Native's global timers stop while the Activity is paused. */
export interface Scheduler {
  /** Milliseconds from an arbitrary origin, for durations. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch, for stored dates. */
  getEpochMs(): number;
  scheduleTimeout(delayMs: number, callback: () => void): CancelTimer;
}

export function scheduleInterval(scheduler: Scheduler, intervalMs: number, callback: () => void): CancelTimer {
  const runCallback = (): void => {
    cancelTimeout = scheduler.scheduleTimeout(intervalMs, runCallback);
    callback();
  };
  let cancelTimeout = scheduler.scheduleTimeout(intervalMs, runCallback);
  return () => cancelTimeout();
}

export function waitForDelay(scheduler: Scheduler, delayMs: number): Promise<void> {
  return new Promise((resolve) => scheduler.scheduleTimeout(delayMs, resolve));
}

/** A timeout with at most one pending callback: `start` replaces the previous one. */
export class Timer {
  private cancelTimeout: CancelTimer | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  get isPending(): boolean {
    return this.cancelTimeout !== null;
  }

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelTimeout = this.scheduler.scheduleTimeout(delayMs, () => {
      this.cancelTimeout = null;
      callback();
    });
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
