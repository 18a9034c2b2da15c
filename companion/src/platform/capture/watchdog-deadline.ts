import { POINTER_WATCHDOG_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';

/** A clock whose origin is the same on every thread. */
export function getProcessTimeMs(): number {
  const [seconds, nanoseconds] = process.hrtime();
  return seconds * 1e3 + nanoseconds / 1e6;
}

/** A deadline in shared memory: the main thread extends it, and the capture thread reads it without a message. */
export class WatchdogDeadline {
  private readonly deadlineMs: BigInt64Array;

  constructor(readonly buffer = new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT)) {
    this.deadlineMs = new BigInt64Array(buffer);
  }

  extendFrom(nowMs: number): void {
    Atomics.store(this.deadlineMs, 0, BigInt(Math.ceil(nowMs + POINTER_WATCHDOG_TIMEOUT_MS)));
  }

  getDeadlineMs(): number {
    return Number(Atomics.load(this.deadlineMs, 0));
  }
}
