import { createNanoEvents } from 'nanoevents';
import type { AccessibilityService } from '../accessibility';
import type { NativeModules } from './native-modules';

/** `AccessibilityService.GLOBAL_ACTION_*`. */
const GLOBAL_ACTION_IDS = { back: 1, home: 2 };

export function createAccessibilityService(
  native: NativeModules['AndroidAccessibility'],
  openSettings: () => void,
): AccessibilityService {
  const events: AccessibilityService['events'] = createNanoEvents();
  let isScreenKeptOn = false;
  native.addListener('onRunningChange', ({ isRunning }) => {
    // A service that starts mid-session has no window yet.
    if (isRunning) native.setKeepScreenOn(isScreenKeptOn);
    events.emit('runningChange', isRunning);
  });

  return {
    events,
    openSettings,
    isRunning: () => native.isRunning(),
    getLongPressTimeoutMs: () => native.getLongPressTimeoutMs(),
    disableService: () => native.disableService(),
    showCursor: ({ x, y }, sizeDp) => native.showCursor(x, y, sizeDp),
    moveCursor: (x, y) => native.moveCursor(x, y),
    hideCursor: () => native.hideCursor(),
    dispatchStroke({ points, durationMs, isContinuation, willContinue }) {
      const coordinates = points.flatMap(({ x, y }) => [x, y]);
      // Android throws for a stroke that it cannot perform, which is a cancellation to the caller.
      return native.dispatchStroke(coordinates, Math.ceil(durationMs), isContinuation, willContinue).catch(() => false);
    },
    performGlobalAction: (action) => native.performGlobalAction(GLOBAL_ACTION_IDS[action]),
    setSoftKeyboardHidden: (isHidden) => native.setSoftKeyboardHidden(isHidden),
    setKeepScreenOn(isKeptOn) {
      isScreenKeptOn = isKeptOn;
      native.setKeepScreenOn(isKeptOn);
    },
  };
}
