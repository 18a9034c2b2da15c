import { clampPoint, getDistance, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { CaptureStateMachine, Disposition } from '../../capture/capture-state-machine';
import type { IntPtr } from '../win32';
import { WHEEL_DELTA, XBUTTON1 } from './input-records';

const WM_MOUSEMOVE = 0x200;
const WM_LBUTTONDOWN = 0x201;
const WM_LBUTTONUP = 0x202;
const WM_RBUTTONDOWN = 0x204;
const WM_RBUTTONUP = 0x205;
const WM_MBUTTONDOWN = 0x207;
const WM_MBUTTONUP = 0x208;
export const WM_MOUSEWHEEL = 0x20a;
const WM_XBUTTONDOWN = 0x20b;
const WM_XBUTTONUP = 0x20c;
export const WM_MOUSEHWHEEL = 0x20e;
const MI_WP_SIGNATURE = 0xff515700n;
const SIGNATURE_MASK = 0xffffff00n;

const BUTTON_MESSAGES = new Map<number, { button: MouseButton | 'extra'; isDown: boolean }>([
  [WM_LBUTTONDOWN, { button: 'left', isDown: true }],
  [WM_LBUTTONUP, { button: 'left', isDown: false }],
  [WM_RBUTTONDOWN, { button: 'right', isDown: true }],
  [WM_RBUTTONUP, { button: 'right', isDown: false }],
  [WM_MBUTTONDOWN, { button: 'middle', isDown: true }],
  [WM_MBUTTONUP, { button: 'middle', isDown: false }],
  [WM_XBUTTONDOWN, { button: 'extra', isDown: true }],
  [WM_XBUTTONUP, { button: 'extra', isDown: false }],
]);

/** The fields of `MSLLHOOKSTRUCT`. `pt` is where the pointer would go, before any screen edge stops it. */
export interface MouseHookEvent {
  pt: Point;
  mouseData: number;
  time: number;
}

export interface SystemPointer {
  /** Inside the hook, the position before the event. */
  getPosition(): Point | null;
  setPosition(position: Point): void;
  getMonitorBounds(): Rectangle[];
  /** The rectangle to which an application confines the pointer, or else the whole desktop. */
  getClipBounds(): Rectangle;
  isButtonDown(): boolean;
  /** The clock of `MouseHookEvent.time`: milliseconds in 32 bits. */
  getTickCount(): number;
}

type MouseSink = Pick<
  CaptureStateMachine,
  'handleLocalMotion' | 'handleCapturedMove' | 'handleButton' | 'handleScroll'
>;

/** Whether Windows synthesized the mouse event from a pen or a touch screen. A touchpad counts as a mouse. */
export function isPenOrTouchEvent(dwExtraInfo: IntPtr): boolean {
  return (BigInt(dwExtraInfo) & SIGNATURE_MASK) === MI_WP_SIGNATURE;
}

function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Turns low-level hook events into motion, buttons and scrolling. During capture the pointer rests on an anchor. */
export class MouseDecoder {
  private position: Point;
  private anchor: Point | null = null;
  private lastWarp: { origin: Point; target: Point; tickCount: number } | null = null;
  private wasButtonPressed = false;

  constructor(
    private readonly pointer: SystemPointer,
    private readonly sink: MouseSink,
  ) {
    this.position = pointer.getPosition() ?? { x: 0, y: 0 };
  }

  /** Returns the centre of the pointer's monitor, where no edge limits a delta. */
  chooseAnchor(): Point {
    const { x, y, width, height } = this.findNearestMonitor(this.position);
    return { x: x + Math.floor(width / 2), y: y + Math.floor(height / 2) };
  }

  /** Returns the pointer's previous position. */
  anchorPointer(anchor: Point): Point {
    const startPosition = this.position;
    this.anchor = anchor;
    this.warpPointer(startPosition, anchor);
    return startPosition;
  }

  releasePointer(position: Point): void {
    const origin = this.anchor ?? this.position;
    this.anchor = null;
    this.warpPointer(origin, position);
  }

  /** Updates the position from an event that only the PC receives, such as one that this process injected. */
  trackUnreportedEvent(message: number, event: MouseHookEvent): void {
    if (message === WM_MOUSEMOVE && this.anchor === null) this.position = this.limitToScreen(event.pt);
  }

  handleHookEvent(message: number, event: MouseHookEvent): Disposition {
    if (message === WM_MOUSEMOVE) {
      return this.anchor === null ? this.handleLocalMove(event) : this.handleCapturedMove(event, this.anchor);
    }
    if (message === WM_MOUSEWHEEL || message === WM_MOUSEHWHEEL) return this.handleWheel(message, event.mouseData);
    const change = BUTTON_MESSAGES.get(message);
    if (change === undefined) return 'pass';
    if (change.isDown) this.wasButtonPressed = true;
    const extraButton = event.mouseData >> 16 === XBUTTON1 ? 'back' : 'forward';
    return this.sink.handleButton(change.button === 'extra' ? extraButton : change.button, change.isDown);
  }

  /** The high word of `mouseData` is the signed wheel delta, as in the `wParam` of a wheel message. */
  handleWheel(message: number, mouseData: number): Disposition {
    const notches = (mouseData >> 16) / WHEEL_DELTA;
    return message === WM_MOUSEWHEEL ? this.sink.handleScroll(0, -notches) : this.sink.handleScroll(notches, 0);
  }

  private handleLocalMove(event: MouseHookEvent): Disposition {
    // Passing a move that still refers to the anchor would throw the returned pointer back there.
    if (this.getOriginBeforeWarp(event) !== null) return 'suppress';
    if (isSamePoint(event.pt, this.position)) return 'pass';
    const delta = { x: event.pt.x - this.position.x, y: event.pt.y - this.position.y };
    this.position = this.limitToScreen(event.pt);
    // Windows is asked instead of counting releases, which the hook misses over an elevated window.
    this.wasButtonPressed &&= this.pointer.isButtonDown();
    this.sink.handleLocalMotion({ position: this.position, delta, isButtonHeld: this.wasButtonPressed });
    return 'pass';
  }

  private handleCapturedMove(event: MouseHookEvent, anchor: Point): Disposition {
    const position = this.pointer.getPosition() ?? anchor;
    const origin = this.getOriginBeforeWarp(event) ?? position;
    // The move of a warp to the anchor, should Windows report it.
    if (isSamePoint(event.pt, anchor)) return 'pass';
    this.sink.handleCapturedMove(event.pt.x - origin.x, event.pt.y - origin.y);
    if (!isSamePoint(position, anchor)) this.warpPointer(position, anchor);
    return 'suppress';
  }

  /** Windows computes `pt` before it calls the hook, so an event that waited during a warp refers to the old position. */
  private getOriginBeforeWarp({ pt, time }: MouseHookEvent): Point | null {
    if (this.lastWarp === null) return null;
    const { origin, target, tickCount } = this.lastWarp;
    const isOlderThanWarp = ((time - tickCount) | 0) <= 0;
    if (isOlderThanWarp && getDistance(pt, origin) < getDistance(pt, target)) return origin;
    this.lastWarp = null;
    return null;
  }

  private warpPointer(origin: Point, target: Point): void {
    this.position = target;
    this.pointer.setPosition(target);
    this.lastWarp = { origin, target, tickCount: this.pointer.getTickCount() };
  }

  private limitToScreen(point: Point): Point {
    const position = clampPoint(point, this.findNearestMonitor(point));
    return isSamePoint(position, point) ? position : clampPoint(position, this.pointer.getClipBounds());
  }

  private findNearestMonitor(point: Point): Rectangle {
    const getGap = (bounds: Rectangle): number => getDistance(point, clampPoint(point, bounds));
    return this.pointer
      .getMonitorBounds()
      .reduce((nearest, bounds) => (getGap(bounds) < getGap(nearest) ? bounds : nearest));
  }
}
