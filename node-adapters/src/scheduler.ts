import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';

export const nodeScheduler: Scheduler = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  scheduleTimeout(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
