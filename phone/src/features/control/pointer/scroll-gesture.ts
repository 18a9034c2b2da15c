import { clampNumber, clampPoint, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import { Timer } from '@pc-mouse-control/protocol/scheduler';
import type { DisplayMetrics } from '../../../platform/device';
import { getDisplayBounds, InputSignal, isSamePoint, SETTLE_DURATION_MS, TouchContact } from './gesture';
import type { Gesture, GestureContext } from './gesture';

/** Above Android's touch slop of 8 dp, below which a stroke is a tap. */
const MIN_STROKE_DP = 12;
/** Strokes that start nearer to a screen edge trigger Back, Home or the notification shade. */
const SYSTEM_GESTURE_INSET_DP = 56;
const SCROLL_SEGMENT_DURATION_MS = 32;
/** How long the finger stays down for the next wheel event. */
const IDLE_TIMEOUT_MS = 80;
/** Bounds how long the content keeps moving after a free-spinning wheel has stopped. */
const MAX_BACKLOG_SCREENS = 3;

/** The finger travel, in pixels, that the wheel has asked for and no stroke has performed yet. */
export class ScrollBacklog {
  private x = 0;
  private y = 0;

  constructor(readonly metrics: DisplayMetrics) {}

  get isEnoughForStroke(): boolean {
    return Math.max(Math.abs(this.x), Math.abs(this.y)) >= MIN_STROKE_DP * this.metrics.density;
  }

  addTravel(dx: number, dy: number): void {
    const limit = MAX_BACKLOG_SCREENS * Math.max(this.metrics.widthPx, this.metrics.heightPx);
    this.x = clampNumber(this.x + dx, -limit, limit);
    this.y = clampNumber(this.y + dy, -limit, limit);
  }

  /** Removes as much travel as fits on the display from `start`, and returns where it ends. */
  takeTravel(start: Point): Point {
    const target = { x: start.x + Math.round(this.x), y: start.y + Math.round(this.y) };
    const end = clampPoint(target, getDisplayBounds(this.metrics));
    this.addTravel(start.x - end.x, start.y - end.y);
    return end;
  }

  clear(): void {
    this.x = 0;
    this.y = 0;
  }
}

function getSafeStartBounds({ widthPx, heightPx, density }: DisplayMetrics): Rectangle {
  const inset = Math.ceil(SYSTEM_GESTURE_INSET_DP * density);
  return { x: inset, y: inset, width: widthPx - 2 * inset, height: heightPx - 2 * inset };
}

/**
 * One pixel from `end`, across the swipe's direction. Android can keep the last velocity of a finger that then stands
 * still, and fling the content; one slow move resets that velocity.
 */
function getLiftPosition(start: Point, end: Point): Point {
  const crossAxis = Math.abs(end.y - start.y) >= Math.abs(end.x - start.x) ? 'x' : 'y';
  return { ...end, [crossAxis]: end[crossAxis] > 0 ? end[crossAxis] - 1 : 1 };
}

/** Swipes from the cursor until `backlog` is used up. The finger stays down between wheel events. */
export class ScrollGesture implements Gesture {
  /** Once set, new wheel events need a new gesture. */
  isFinished = false;
  private readonly signal = new InputSignal();

  constructor(
    private readonly context: GestureContext,
    private readonly backlog: ScrollBacklog,
    private cursor: Point,
  ) {}

  /** Call after adding to the backlog. */
  continueAt(cursor: Point): void {
    this.cursor = cursor;
    this.signal.notifyInput();
  }

  /** Stops waiting for more wheel events. */
  finish(): void {
    this.isFinished = true;
    this.signal.notifyInput();
  }

  async perform(): Promise<void> {
    try {
      while (this.backlog.isEnoughForStroke) await this.performSwipe();
    } finally {
      this.isFinished = true;
    }
  }

  private async performSwipe(): Promise<void> {
    const start = clampPoint(this.cursor, getSafeStartBounds(this.backlog.metrics));
    const contact = new TouchContact(this.context.accessibility, start);
    while (!contact.isCancelled) {
      const target = this.backlog.takeTravel(contact.position);
      if (!isSamePoint(target, contact.position)) await contact.moveTo(target, SCROLL_SEGMENT_DURATION_MS);
      // Travel that remains here did not fit on the display, and needs a new swipe.
      else if (this.backlog.isEnoughForStroke || !(await this.waitForWheel())) break;
    }
    await contact.liftAt(getLiftPosition(start, contact.position), SETTLE_DURATION_MS);
    if (contact.isCancelled) this.backlog.clear();
  }

  /** Resolves to `false` when no wheel event arrives within `IDLE_TIMEOUT_MS`. */
  private async waitForWheel(): Promise<boolean> {
    if (this.isFinished) return false;
    const idleTimer = new Timer(this.context.scheduler);
    idleTimer.start(IDLE_TIMEOUT_MS, () => this.signal.notifyInput());
    await this.signal.waitForInput();
    const hasInput = idleTimer.isPending;
    idleTimer.cancel();
    return hasInput;
  }
}
