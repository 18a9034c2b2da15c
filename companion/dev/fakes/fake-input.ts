import type { Point } from '@pc-mouse-control/protocol/geometry';
import { clampToScreens } from '@pc-mouse-control/protocol/input/cursor-position';
import { POINTER_WATCHDOG_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { Desktop } from '../../src/platform/desktop';
import type { CaptureEndReason, InputCapture, InputCaptureEvents, InputInjector } from '../../src/platform/input';

/** A mouse and keyboard that a test or script operates. */
export class FakeInputCapture implements InputCapture {
  readonly events = createNanoEvents<InputCaptureEvents>();
  isCapturing = false;
  isButtonHeld = false;
  position: Point = { x: 960, y: 540 };
  private readonly watchdogTimer: Timer;

  constructor(
    private readonly desktop: Desktop,
    scheduler: Scheduler,
  ) {
    this.watchdogTimer = new Timer(scheduler);
  }

  startCapture(): void {
    this.isCapturing = true;
    this.extendWatchdog();
  }

  stopCapture(returnPosition: Point): void {
    this.isCapturing = false;
    this.watchdogTimer.cancel();
    this.position = returnPosition;
  }

  extendWatchdog(): void {
    if (this.isCapturing) this.watchdogTimer.start(POINTER_WATCHDOG_TIMEOUT_MS, () => this.endCapture('watchdog'));
  }

  endCapture(reason: CaptureEndReason): void {
    if (!this.isCapturing) return;
    this.stopCapture(this.position);
    this.events.emit('captureEnd', reason);
  }

  moveMouse(dx: number, dy: number): void {
    if (this.isCapturing) return this.sendInput({ t: 'move', dx, dy });
    const screens = this.desktop.getMonitors().map(({ bounds }) => bounds);
    this.position = clampToScreens({ x: this.position.x + dx, y: this.position.y + dy }, screens);
    this.events.emit('localMotion', {
      position: this.position,
      delta: { x: dx, y: dy },
      isButtonHeld: this.isButtonHeld,
    });
  }

  /** Outside capture, input stays on the PC and is not reported. */
  sendInput(message: InputMessage): void {
    if (this.isCapturing) this.events.emit('input', message);
  }
}

export class FakeInputInjector implements InputInjector {
  position: Point = { x: 0, y: 0 };
  readonly heldButtons = new Set<MouseButton>();
  readonly heldKeys = new Set<string>();
  typedText = '';
  discardCount = 0;
  readonly codesByLetter = new Map<string, string>();
  /** Every call but moves, such as `down left`, `up KeyA`, `scroll 0 1` or `type é`. */
  readonly actions: string[] = [];

  getPointerPosition(): Point {
    return this.position;
  }

  movePointer(position: Point): void {
    this.position = position;
  }

  setButton(button: MouseButton, isDown: boolean): void {
    this.recordPress(this.heldButtons, button, isDown);
  }

  scrollWheel(dx: number, dy: number): void {
    this.actions.push(`scroll ${dx} ${dy}`);
  }

  setKey(code: string, isDown: boolean): void {
    this.recordPress(this.heldKeys, code, isDown);
  }

  findLetterCode(letter: string): string | null {
    return this.codesByLetter.get(letter) ?? null;
  }

  typeText(text: string): void {
    this.typedText += text;
    this.actions.push(`type ${text}`);
  }

  discardQueuedKeys(): void {
    this.discardCount++;
  }

  private recordPress(heldNames: Set<string>, name: string, isDown: boolean): void {
    if (isDown) heldNames.add(name);
    else heldNames.delete(name);
    this.actions.push(`${isDown ? 'down' : 'up'} ${name}`);
  }
}
