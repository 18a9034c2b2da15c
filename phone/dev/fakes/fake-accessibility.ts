import { containsPoint, getDistance, type Point } from '@pc-mouse-control/protocol/geometry';
import { waitForDelay, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import { getDisplayBounds, isSamePoint } from '../../src/features/control/pointer/gesture';
import type { AccessibilityService, Stroke } from '../../src/platform/accessibility';
import type { Device } from '../../src/platform/device';

const TOUCH_SLOP_DP = 8;

/** One finger from touch to lift, classified as an Android view would. */
export interface RecordedTouch {
  kind: 'tap' | 'longPress' | 'swipe';
  start: Point;
  end: Point;
}

export interface FakeAccessibilityActivity {
  /** `null` when the cursor is hidden. */
  cursorChange(position: Point | null): void;
  stroke(stroke: Stroke): void;
  touch(touch: RecordedTouch): void;
  globalAction(action: 'back' | 'home'): void;
}

export class FakeAccessibilityService implements AccessibilityService {
  readonly events: AccessibilityService['events'] = createNanoEvents();
  readonly activity = createNanoEvents<FakeAccessibilityActivity>();
  cursor: Point | null = null;
  cursorSizeDp = 0;
  isSoftKeyboardHidden = false;
  isScreenKeptOn = false;
  longPressTimeoutMs = 500;
  openSettingsCount = 0;
  readonly strokes: Stroke[] = [];
  readonly touches: RecordedTouch[] = [];
  readonly globalActions: ('back' | 'home')[] = [];
  /** Each stroke that broke the contract of `dispatchStroke`, and so was cancelled. */
  readonly contractViolations: string[] = [];
  private contact: { points: Point[]; touchedAtMs: number } | null = null;
  private isStrokeInFlight = false;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly device: Device,
    private isServiceRunning: boolean,
  ) {}

  get isFingerDown(): boolean {
    return this.contact !== null;
  }

  setRunning(isRunning: boolean): void {
    this.isServiceRunning = isRunning;
    if (!isRunning) {
      this.hideCursor();
      this.cancelTouch();
      this.isSoftKeyboardHidden = false;
      this.isScreenKeptOn = false;
    }
    this.events.emit('runningChange', isRunning);
  }

  /** Cancels the injected finger, as a real touch does. */
  cancelTouch(): void {
    this.contact = null;
  }

  isRunning(): boolean {
    return this.isServiceRunning;
  }

  getLongPressTimeoutMs(): number {
    return this.longPressTimeoutMs;
  }

  openSettings(): void {
    this.openSettingsCount += 1;
  }

  disableService(): void {
    this.setRunning(false);
  }

  showCursor(position: Point, sizeDp: number): void {
    this.cursorSizeDp = sizeDp;
    if (this.isServiceRunning) this.setCursor(position);
  }

  moveCursor(x: number, y: number): void {
    if (this.cursor !== null) this.setCursor({ x, y });
  }

  hideCursor(): void {
    this.setCursor(null);
  }

  async dispatchStroke(stroke: Stroke): Promise<boolean> {
    if (!this.isServiceRunning || (stroke.isContinuation && this.contact === null)) return false;
    const violation = this.findContractViolation(stroke);
    if (violation !== null) {
      this.contractViolations.push(`${violation}: ${JSON.stringify(stroke)}`);
      this.cancelTouch();
      return false;
    }
    const contact = (this.contact ??= { points: [], touchedAtMs: this.scheduler.getMonotonicMs() });
    contact.points.push(...stroke.points);
    this.strokes.push(stroke);
    this.activity.emit('stroke', stroke);

    this.isStrokeInFlight = true;
    await waitForDelay(this.scheduler, stroke.durationMs);
    this.isStrokeInFlight = false;
    if (this.contact !== contact) return false;
    if (!stroke.willContinue) this.recordTouch(contact.points, this.scheduler.getMonotonicMs() - contact.touchedAtMs);
    return true;
  }

  performGlobalAction(action: 'back' | 'home'): void {
    if (!this.isServiceRunning) return;
    this.globalActions.push(action);
    this.activity.emit('globalAction', action);
  }

  setSoftKeyboardHidden(isHidden: boolean): void {
    this.isSoftKeyboardHidden = isHidden && this.isServiceRunning;
  }

  setKeepScreenOn(isKeptOn: boolean): void {
    this.isScreenKeptOn = isKeptOn && this.isServiceRunning;
  }

  private setCursor(position: Point | null): void {
    this.cursor = position;
    this.activity.emit('cursorChange', position);
  }

  private findContractViolation({ points, durationMs, isContinuation, willContinue }: Stroke): string | null {
    const bounds = getDisplayBounds(this.device.getDisplayMetrics());
    const lastPoint = this.contact?.points.at(-1);
    if (this.isStrokeInFlight) return 'another stroke is in flight';
    if (points[0] === undefined || durationMs < 1) return 'points is empty or durationMs is below 1';
    if (lastPoint !== undefined && !isContinuation) return 'the previous finger is still down';
    if (lastPoint !== undefined && !isSamePoint(lastPoint, points[0])) return 'points[0] is not the previous end';
    if (isContinuation && willContinue && points.length === 1) return 'the continuation neither moves nor lifts';
    const newPoints = points.slice(isContinuation ? 1 : 0);
    return newPoints.every((point) => containsPoint(bounds, point)) ? null : 'a point is outside the display';
  }

  private recordTouch(points: Point[], durationMs: number): void {
    const start = points[0]!;
    const slopPx = TOUCH_SLOP_DP * this.device.getDisplayMetrics().density;
    const stationaryKind = durationMs >= this.longPressTimeoutMs ? 'longPress' : 'tap';
    const kind = points.some((point) => getDistance(start, point) > slopPx) ? 'swipe' : stationaryKind;
    const touch: RecordedTouch = { kind, start, end: points.at(-1)! };
    this.contact = null;
    this.touches.push(touch);
    this.activity.emit('touch', touch);
  }
}
