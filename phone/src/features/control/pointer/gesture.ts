import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { AccessibilityService } from '../../../platform/accessibility';
import type { DisplayMetrics } from '../../../platform/device';

/** One display frame: the duration of each segment of a live stroke. */
export const SEGMENT_DURATION_MS = 16;
/** The duration of a last stroke that is to cause no fling. */
export const SETTLE_DURATION_MS = 100;
/** Time for the app to detect a long press before the finger lifts. */
const LONG_PRESS_MARGIN_MS = 200;

export interface GestureContext {
  accessibility: AccessibilityService;
  scheduler: Scheduler;
}

export interface Gesture {
  /** Resolves when the finger is up. */
  perform(): Promise<void>;
}

export function getDisplayBounds({ widthPx, heightPx }: DisplayMetrics): Rectangle {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

export function getLongPressDurationMs(accessibility: AccessibilityService): number {
  return accessibility.getLongPressTimeoutMs() + LONG_PRESS_MARGIN_MS;
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** One finger from touch to lift, as a chain of strokes. After a cancelled stroke, further calls do nothing. */
export class TouchContact {
  isCancelled = false;
  private isDown = false;

  constructor(
    private readonly accessibility: AccessibilityService,
    public position: Point,
  ) {}

  moveTo(target: Point, durationMs: number): Promise<void> {
    return this.dispatchStroke(target, durationMs, true);
  }

  liftAt(target: Point, durationMs: number): Promise<void> {
    return this.dispatchStroke(target, durationMs, false);
  }

  private async dispatchStroke(target: Point, durationMs: number, willContinue: boolean): Promise<void> {
    if (this.isCancelled) return;
    const points = isSamePoint(this.position, target) ? [target] : [this.position, target];
    const stroke = {
      points,
      durationMs: Math.max(1, Math.ceil(durationMs)),
      isContinuation: this.isDown,
      willContinue,
    };
    this.position = target;
    this.isDown = willContinue;
    this.isCancelled = !(await this.accessibility.dispatchStroke(stroke));
  }
}

/** Wakes the one gesture loop that waits for more input. */
export class InputSignal {
  private resolveWait: (() => void) | null = null;

  waitForInput(): Promise<void> {
    return new Promise((resolve) => (this.resolveWait = resolve));
  }

  notifyInput(): void {
    this.resolveWait?.();
    this.resolveWait = null;
  }
}
