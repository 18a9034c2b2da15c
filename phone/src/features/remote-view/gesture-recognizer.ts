import { getDistance, type Point } from '@pc-mouse-control/protocol/geometry';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';

const TOUCH_SLOP_DP = 8;
const TWO_FINGER_SLOP_DP = 16;
const LONG_PRESS_MS = 450;

export interface GestureListener {
  onTap(point: Point): void;
  onTwoFingerTap(centre: Point): void;
  /** A finger has rested long enough: a release is a long press, and a move starts a drag. */
  onHold(): void;
  onLongPress(point: Point): void;
  onSlide(point: Point, delta: Point): void;
  onDragStart(point: Point): void;
  onDrag(point: Point, delta: Point): void;
  onDragEnd(): void;
  onPinch(factor: number, centre: Point, delta: Point): void;
  onScrollStart(centre: Point): void;
  onScroll(delta: Point): void;
}

/** `finished` ignores the remaining fingers until all are lifted. */
type Phase =
  'idle' | 'pressed' | 'held' | 'sliding' | 'dragging' | 'twoFingers' | 'pinching' | 'scrolling' | 'finished';

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

/** Turns snapshots of the fingers on the screen, in dp, into gestures. */
export class GestureRecognizer {
  private phase: Phase = 'idle';
  /** The finger, or the centre of two fingers, as last reported to `listener`. */
  private anchor: Point = { x: 0, y: 0 };
  private fingerDistance = 0;
  private readonly holdTimer: Timer;

  constructor(
    private readonly listener: GestureListener,
    scheduler: Scheduler,
  ) {
    this.holdTimer = new Timer(scheduler);
  }

  updateTouches([first, second]: readonly Point[]): void {
    if (first === undefined) this.finishGesture();
    else if (second === undefined) this.handleOneFinger(first);
    else this.handleTwoFingers(first, second);
  }

  /** Ends the gesture without a tap. */
  cancelGesture(): void {
    this.holdTimer.cancel();
    if (this.phase === 'dragging') this.listener.onDragEnd();
    this.phase = 'idle';
  }

  private finishGesture(): void {
    if (this.phase === 'pressed') this.listener.onTap(this.anchor);
    else if (this.phase === 'held') this.listener.onLongPress(this.anchor);
    else if (this.phase === 'twoFingers') this.listener.onTwoFingerTap(this.anchor);
    this.cancelGesture();
  }

  private handleOneFinger(point: Point): void {
    switch (this.phase) {
      case 'idle':
        this.phase = 'pressed';
        this.anchor = point;
        return this.holdTimer.start(LONG_PRESS_MS, () => {
          this.phase = 'held';
          this.listener.onHold();
        });
      case 'pressed':
      case 'held':
        if (getDistance(this.anchor, point) <= TOUCH_SLOP_DP) return;
        this.holdTimer.cancel();
        if (this.phase === 'held') this.listener.onDragStart(this.anchor);
        this.phase = this.phase === 'held' ? 'dragging' : 'sliding';
        return this.handleOneFinger(point);
      case 'sliding':
        return this.listener.onSlide(point, this.moveAnchor(point));
      case 'dragging':
        return this.listener.onDrag(point, this.moveAnchor(point));
      case 'pinching':
      case 'scrolling':
        this.phase = 'finished';
    }
  }

  private handleTwoFingers(first: Point, second: Point): void {
    const centre = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    const fingerDistance = Math.max(getDistance(first, second), 1);
    if (this.phase === 'twoFingers') {
      this.classifyTwoFingers(centre, fingerDistance);
    } else if (this.phase !== 'pinching' && this.phase !== 'scrolling') {
      const canStart = this.phase !== 'dragging' && this.phase !== 'finished';
      this.cancelGesture();
      this.phase = canStart ? 'twoFingers' : 'finished';
      this.anchor = centre;
      this.fingerDistance = fingerDistance;
    }

    if (this.phase === 'scrolling') {
      this.listener.onScroll(this.moveAnchor(centre));
    } else if (this.phase === 'pinching') {
      this.listener.onPinch(fingerDistance / this.fingerDistance, centre, this.moveAnchor(centre));
      this.fingerDistance = fingerDistance;
    }
  }

  private classifyTwoFingers(centre: Point, fingerDistance: number): void {
    const spreadDp = Math.abs(fingerDistance - this.fingerDistance);
    const travelDp = getDistance(this.anchor, centre);
    if (Math.max(spreadDp, travelDp) <= TWO_FINGER_SLOP_DP) return;
    this.phase = spreadDp > travelDp ? 'pinching' : 'scrolling';
    if (this.phase === 'scrolling') this.listener.onScrollStart(this.anchor);
  }

  private moveAnchor(point: Point): Point {
    const delta = subtractPoints(point, this.anchor);
    this.anchor = point;
    return delta;
  }
}
