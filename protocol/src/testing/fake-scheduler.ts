import type { CancelTimer, Scheduler } from '../scheduler';

const START_EPOCH_MS = Date.UTC(2027, 0, 1, 12);
/** Deeper than the longest promise chain between two timers in the code under test. */
const MICROTASK_FLUSH_DEPTH = 200;

interface PendingTimeout {
  dueAtMs: number;
  callback: () => void;
}

export async function flushMicrotasks(): Promise<void> {
  for (let depth = 0; depth < MICROTASK_FLUSH_DEPTH; depth++) await Promise.resolve();
}

/** A clock that moves only when a test advances it. */
export class FakeScheduler implements Scheduler {
  private monotonicMs = 0;
  private readonly timeouts = new Set<PendingTimeout>();

  get pendingTimeoutCount(): number {
    return this.timeouts.size;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getEpochMs(): number {
    return START_EPOCH_MS + this.monotonicMs;
  }

  scheduleTimeout(delayMs: number, callback: () => void): CancelTimer {
    const timeout = { dueAtMs: this.monotonicMs + Math.max(0, delayMs), callback };
    this.timeouts.add(timeout);
    return () => void this.timeouts.delete(timeout);
  }

  /** Runs the timeouts that fall due, in order, without yielding. */
  advanceTime(durationMs: number): void {
    const endMs = this.monotonicMs + durationMs;
    while (this.runNextTimeout(endMs));
    this.monotonicMs = endMs;
  }

  /** Like `advanceTime`, and lets promises settle before and after each timeout. */
  async advanceTimeAsync(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    do await flushMicrotasks();
    while (this.runNextTimeout(endMs));
    this.monotonicMs = endMs;
  }

  private runNextTimeout(endMs: number): boolean {
    let next: PendingTimeout | undefined;
    for (const timeout of this.timeouts) {
      if (timeout.dueAtMs <= endMs && (next === undefined || timeout.dueAtMs < next.dueAtMs)) next = timeout;
    }
    if (next === undefined) return false;
    this.timeouts.delete(next);
    this.monotonicMs = next.dueAtMs;
    next.callback();
    return true;
  }
}
