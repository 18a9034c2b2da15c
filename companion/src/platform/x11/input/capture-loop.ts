import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import { CaptureStateMachine, type CaptureBackend } from '../../capture/capture-state-machine';
import type { MainThreadLink } from '../../capture/main-thread-link';
import type { CaptureEndReason } from '../../input';
import { isLockWindow } from '../lock-window';
import { BUTTON_NUMBERS, EventType, WHEEL_BUTTON_NUMBERS, XTEST_DEVICE_IDS } from '../xcb/constants';
import { getWindowBounds, queryPointer } from '../xcb/windows';
import { getEventType, type Extension, type XConnection } from '../xcb/x-connection';
import { CaptureSignal, readSignal, subscribeToSignals, type X11CaptureData } from './capture-signal';
import { InputGrab } from './input-grab';
import { KeyReader } from './key-reader';
import { KeyboardLayout } from './keyboard-layout';
import { PointerDevice } from './pointer-device';
import { TextComposer } from './text-composer';
import { parseRawEvent, queryDeviceAxes, selectRawEvents, XinputEvent, type RawEvent } from './xinput';

/** The keycode of `KeyP`. */
const PAUSE_KEYCODE = 33;
const BUTTONS_BY_NUMBER = new Map<number, MouseButton>(
  Object.entries(BUTTON_NUMBERS).map(([button, number]) => [number, button as MouseButton]),
);
const NOTCHES_BY_BUTTON_NUMBER = new Map<number, Point>([
  [WHEEL_BUTTON_NUMBERS.up, { x: 0, y: -1 }],
  [WHEEL_BUTTON_NUMBERS.down, { x: 0, y: 1 }],
  [WHEEL_BUTTON_NUMBERS.left, { x: -1, y: 0 }],
  [WHEEL_BUTTON_NUMBERS.right, { x: 1, y: 0 }],
]);

/**
 * The capture thread's event loop. Raw events give motion, scrolling and key releases. The grab's core events give
 * buttons after the user's button mapping, and key presses with their state and repeats. While the pause hotkey is
 * held, its grab on the root window stops raw key events, and core events stand in for them.
 */
export class CaptureLoop implements CaptureBackend {
  private readonly stateMachine: CaptureStateMachine;
  private readonly xinput: Extension;
  private readonly grab: InputGrab;
  private readonly layout: KeyboardLayout;
  private readonly composer: TextComposer;
  private readonly keyReader: KeyReader;
  private readonly devices = new Map<number, PointerDevice>();
  /** The sum of adjacent moves that arrived in one read. */
  private pendingMove: Point | null = null;
  private isInjectionRunning = false;
  /** Whether the last raw event was our own. It precedes the core event of the same input. */
  private isLastInputInjected = false;

  constructor(
    private readonly connection: XConnection,
    link: MainThreadLink,
    { signalWindow, locale }: X11CaptureData,
  ) {
    this.stateMachine = new CaptureStateMachine(this, link);
    this.xinput = selectRawEvents(connection);
    this.layout = new KeyboardLayout(connection);
    this.composer = new TextComposer(locale);
    this.keyReader = new KeyReader(this.layout, this.composer);
    this.grab = new InputGrab(connection);
    this.grab.reserveHotkey(PAUSE_KEYCODE);
    subscribeToSignals(connection, signalWindow);
    // This round trip also guarantees that the subscriptions exist before the first signal is sent.
    this.layout.enableDetailedKeyEvents();
  }

  acquireInput(): Point | CaptureEndReason {
    this.composer.discardPendingSequence();
    const position = this.grab.grabInput();
    if (position !== null) return position;
    return isLockWindow(this.connection, queryPointer(this.connection).window) ? 'screenLocked' : 'grabFailed';
  }

  releaseInput(position: Point): void {
    this.grab.releasePointer(position);
  }

  /** Blocks until the main thread closes the capture or the X server is gone. */
  run(): void {
    const { connection, stateMachine } = this;
    stateMachine.reportReady(0);
    try {
      while (!stateMachine.isClosed && !connection.isBroken) {
        connection.flush();
        let event = connection.readQueuedEvent();
        if (event === null) {
          connection.waitUntilReadable(stateMachine.getTimeoutMs());
          event = connection.readEvent();
        }
        for (; event !== null; event = connection.readQueuedEvent()) this.handleEvent(event);
        this.flushMove();
        stateMachine.update();
        if (this.grab.isKeyboardGrabbed && !stateMachine.needsKeyboardGrab) this.grab.releaseKeyboard();
      }
    } finally {
      stateMachine.close();
      this.layout.unloadKeymap();
    }
  }

  private handleEvent(event: Buffer): void {
    const type = getEventType(event);
    if (type === EventType.generic) return this.handleXinputEvent(event);
    this.flushMove();
    switch (type) {
      case EventType.clientMessage:
        return this.handleSignal(readSignal(event));
      case EventType.buttonPress:
      case EventType.buttonRelease:
        return this.handleButton(event.readUInt8(1), type === EventType.buttonPress);
      case EventType.keyPress:
        return this.handleCoreKeyPress(event.readUInt8(1), event.readUInt16LE(28));
      case EventType.keyRelease:
        if (!this.isLastInputInjected) this.handleKeyRelease(event.readUInt8(1));
        return;
      case EventType.mapNotify:
        if (isLockWindow(this.connection, event.readUInt32LE(8))) this.stateMachine.abortCapture('screenLocked');
        return;
      case EventType.configureNotify:
        if (event.readUInt32LE(8) === this.connection.rootWindow) this.handleScreenResize();
        return;
      default:
        this.layout.handleEvent(type);
    }
  }

  /** The window that confines the pointer may now be off the screen. Releasing the pointer brings it inside. */
  private handleScreenResize(): void {
    if (!this.stateMachine.isCapturing) return;
    this.grab.releasePointer(queryPointer(this.connection).position);
    if (this.grab.grabInput() === null) this.stateMachine.abortCapture('grabFailed');
  }

  private handleSignal(signal: number): void {
    this.isInjectionRunning = signal === CaptureSignal.injectionStart;
    this.isLastInputInjected = false;
  }

  private handleButton(buttonNumber: number, isDown: boolean): void {
    const button = BUTTONS_BY_NUMBER.get(buttonNumber);
    if (button !== undefined && !this.isLastInputInjected) this.stateMachine.handleButton(button, isDown);
  }

  private handleXinputEvent(event: Buffer): void {
    const type = event.readUInt16LE(8);
    if (type === XinputEvent.deviceChanged || type === XinputEvent.hierarchyChanged) return this.devices.clear();
    const rawEvent = parseRawEvent(event);
    const { sourceId } = rawEvent;
    this.isLastInputInjected =
      this.isInjectionRunning && (sourceId === XTEST_DEVICE_IDS.pointer || sourceId === XTEST_DEVICE_IDS.keyboard);
    if (type === XinputEvent.rawMotion) return this.handleMotion(rawEvent);
    if (this.isLastInputInjected) return;
    this.flushMove();
    if (type === XinputEvent.rawKeyPress) this.handleRawKeyPress(rawEvent.detail);
    else if (type === XinputEvent.rawKeyRelease) this.handleKeyRelease(rawEvent.detail);
    else if (type === XinputEvent.rawButtonPress && !rawEvent.isEmulated) {
      this.handleScroll(NOTCHES_BY_BUTTON_NUMBER.get(rawEvent.detail) ?? null);
    }
  }

  private handleRawKeyPress(keycode: number): void {
    const keyEvent = this.keyReader.readPress(keycode, null);
    if (keyEvent.modifier !== null || !this.grab.isKeyboardGrabbed) this.stateMachine.handleKey(keyEvent);
  }

  /** During our grab, modifiers are left to their raw events, which also exist for a press just before the grab. */
  private handleCoreKeyPress(keycode: number, state: number): void {
    if (this.isLastInputInjected) return;
    const keyEvent = this.keyReader.readPress(keycode, state);
    if (keyEvent.modifier === null || !this.grab.isKeyboardGrabbed) this.stateMachine.handleKey(keyEvent);
  }

  private handleKeyRelease(keycode: number): void {
    const keyEvent = this.keyReader.readRelease(keycode);
    if (keyEvent !== null) this.stateMachine.handleKey(keyEvent);
  }

  private handleMotion(rawEvent: RawEvent): void {
    const device = this.getDevice(rawEvent.sourceId);
    const { x, y } = device.readMove(rawEvent);
    if (x !== 0 || y !== 0) this.pendingMove = { x: x + (this.pendingMove?.x ?? 0), y: y + (this.pendingMove?.y ?? 0) };
    this.handleScroll(device.readScroll(rawEvent));
  }

  private handleScroll(notches: Point | null): void {
    if (notches === null) return;
    this.flushMove();
    this.stateMachine.handleScroll(notches.x, notches.y);
  }

  private flushMove(): void {
    const delta = this.pendingMove;
    if (delta === null) return;
    this.pendingMove = null;
    if (this.stateMachine.isCapturing) return this.stateMachine.handleCapturedMove(delta.x, delta.y);
    const { position, isButtonHeld } = queryPointer(this.connection);
    this.stateMachine.handleLocalMotion({ position, delta, isButtonHeld });
  }

  private getDevice(deviceId: number): PointerDevice {
    let device = this.devices.get(deviceId);
    if (device === undefined) {
      const { connection } = this;
      const screenSize = getWindowBounds(connection, connection.rootWindow) ?? { width: 0, height: 0 };
      device = new PointerDevice(queryDeviceAxes(connection, this.xinput, deviceId), screenSize);
      this.devices.set(deviceId, device);
    }
    return device;
  }
}
