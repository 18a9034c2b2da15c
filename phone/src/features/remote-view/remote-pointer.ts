import { clampNumber, getDistance, type Point } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { Message } from '@pc-mouse-control/protocol/messages/message';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { GestureListener } from './gesture-recognizer';
import type { Viewport } from './viewport';

const DP_PER_WHEEL_NOTCH = 32;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_SLOP_DP = 24;

export interface RemotePointerDependencies {
  viewport: Viewport;
  scheduler: Scheduler;
  sendMessage(message: Message): void;
  /** Whether the screen acts as a trackpad instead of a touch screen. */
  isTrackpad(): boolean;
}

function isFraction(value: number): boolean {
  return value >= 0 && value <= 1;
}

/** Turns gestures into the PC's mouse input, and into zoom and pan. */
export class RemotePointer implements GestureListener {
  readonly events = createNanoEvents<{ hold(): void }>();
  /** Fractions of the picture. The phone owns the position, so that a zoomed view can follow it. */
  private position: Point = { x: 0.5, y: 0.5 };
  private lastTap: { point: Point; atMs: number } | null = null;
  private isDragging = false;
  private isScrolling = false;

  constructor(private readonly dependencies: RemotePointerDependencies) {}

  /** Puts the PC's pointer where the next trackpad tap will click. */
  sendPosition(): void {
    this.dependencies.sendMessage({ t: 'moveTo', ...this.position });
  }

  onTap(point: Point): void {
    const { lastTap } = this;
    const atMs = this.dependencies.scheduler.getMonotonicMs();
    // The PC accepts a double click only within a few pixels, which is finer than a finger.
    const isDoubleTap =
      lastTap !== null &&
      atMs - lastTap.atMs <= DOUBLE_TAP_MS &&
      getDistance(lastTap.point, point) <= DOUBLE_TAP_SLOP_DP;
    this.lastTap = { point: isDoubleTap ? lastTap.point : point, atMs };
    this.clickButton('left', this.lastTap.point);
  }

  onTwoFingerTap(centre: Point): void {
    this.clickButton('right', centre);
  }

  onHold(): void {
    this.events.emit('hold');
  }

  onLongPress(point: Point): void {
    this.clickButton('right', point);
  }

  onSlide(point: Point, delta: Point): void {
    const { viewport, isTrackpad } = this.dependencies;
    if (viewport.isZoomed && !isTrackpad()) viewport.panBy(delta);
    else this.followFinger(point, delta);
  }

  onDragStart(point: Point): void {
    this.isDragging = this.aimAt(point);
    if (this.isDragging) this.dependencies.sendMessage({ t: 'button', b: 'left', down: true });
  }

  onDrag(point: Point, delta: Point): void {
    if (this.isDragging) this.followFinger(point, delta);
  }

  onDragEnd(): void {
    if (this.isDragging) this.dependencies.sendMessage({ t: 'button', b: 'left', down: false });
    this.isDragging = false;
  }

  onPinch(factor: number, centre: Point, delta: Point): void {
    this.dependencies.viewport.panBy(delta);
    this.dependencies.viewport.zoomBy(factor, centre);
  }

  onScrollStart(centre: Point): void {
    this.isScrolling = this.aimAt(centre);
  }

  onScroll(delta: Point): void {
    if (!this.isScrolling) return;
    const isVertical = Math.abs(delta.y) >= Math.abs(delta.x);
    const notchCount = -(isVertical ? delta.y : delta.x) / DP_PER_WHEEL_NOTCH;
    if (notchCount === 0) return;
    this.dependencies.sendMessage({ t: 'scroll', dx: isVertical ? 0 : notchCount, dy: isVertical ? notchCount : 0 });
  }

  private clickButton(button: MouseButton, point: Point): void {
    if (!this.aimAt(point)) return;
    this.dependencies.sendMessage({ t: 'button', b: button, down: true });
    this.dependencies.sendMessage({ t: 'button', b: button, down: false });
  }

  /** Moves the pointer to where a gesture at `point` acts. Returns `false` before the first frame and on the bars. */
  private aimAt(point: Point): boolean {
    const { viewport, isTrackpad } = this.dependencies;
    const fraction = isTrackpad() ? this.position : viewport.convertToFraction(point);
    if (viewport.videoSize === null || !isFraction(fraction.x) || !isFraction(fraction.y)) return false;
    this.position = fraction;
    this.sendPosition();
    return true;
  }

  private followFinger(point: Point, delta: Point): void {
    const { viewport, isTrackpad } = this.dependencies;
    const { width, height } = viewport.videoBounds;
    if (viewport.videoSize === null || width === 0) return;
    const { x, y } = isTrackpad()
      ? { x: this.position.x + delta.x / width, y: this.position.y + delta.y / height }
      : viewport.convertToFraction(point);
    this.position = { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
    this.sendPosition();
    if (isTrackpad() && viewport.isZoomed) viewport.panToReveal(this.position);
  }
}
