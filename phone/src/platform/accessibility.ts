import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { Emitter } from 'nanoevents';

/** One finger's path in screen pixels. */
export interface Stroke {
  /** At least one point, each inside the display. A single point is a stationary touch. */
  points: Point[];
  /** At least 1. */
  durationMs: number;
  /** Continues the previous stroke, which had `willContinue`; `points[0]` must equal its last point. */
  isContinuation: boolean;
  /** Leaves the finger down at the end. */
  willContinue: boolean;
}

/** The accessibility service. While it is not running, actions do nothing and gestures resolve to `false`. */
export interface AccessibilityService {
  readonly events: Emitter<{ runningChange(isRunning: boolean): void }>;
  isRunning(): boolean;
  /** The user's "Touch & hold delay" setting. */
  getLongPressTimeoutMs(): number;
  openSettings(): void;
  /** Turns the service off in Android's settings. */
  disableService(): void;
  /** Shows the overlay cursor with its tip at `position`, and keeps the screen on while it is visible. */
  showCursor(position: Point, sizeDp: number): void;
  /** Cheap enough to call for every pointer move: the overlay redraws once per frame. */
  moveCursor(x: number, y: number): void;
  hideCursor(): void;
  /** Resolves to `true` on completion and `false` on cancellation. Keep one stroke in flight. */
  dispatchStroke(stroke: Stroke): Promise<boolean>;
  performGlobalAction(action: 'back' | 'home'): void;
  setSoftKeyboardHidden(isHidden: boolean): void;
  /** Keeps the screen on whichever app is in front. */
  setKeepScreenOn(isKeptOn: boolean): void;
}
