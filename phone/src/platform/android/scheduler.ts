import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { NativeModules } from './native-modules';

export function createScheduler(native: NativeModules['AndroidScheduler']): Scheduler {
  const callbacksByTimerId = new Map<number, () => void>();
  let nextTimerId = 1;
  native.addListener('onTimeout', ({ timerId }) => {
    // The event of a cancelled timer can already be on its way.
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    getMonotonicMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    scheduleTimeout(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacksByTimerId.set(timerId, callback);
      native.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        if (callbacksByTimerId.delete(timerId)) native.cancelTimer(timerId);
      };
    },
  };
}
