import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { InputInjector } from '../../input';
import { BUTTON_NUMBERS, WHEEL_BUTTON_NUMBERS } from '../xcb/constants';
import type { EventLoopConnection } from '../xcb/event-loop-connection';
import { queryPointer, warpPointer } from '../xcb/windows';
import type { CaptureSignalSender } from './capture-signal';
import { KeyboardInjector } from './keyboard-injector';
import { Xtest } from './xtest';

/** Absorbs the rounding error of a sum such as fifteen times 8/120. */
const NOTCH_TOLERANCE = 1e-6;

export class X11InputInjector implements InputInjector {
  private readonly xtest: Xtest;
  private readonly keyboard: KeyboardInjector;
  private readonly heldButtons = new Set<MouseButton>();
  /** XTest can only scroll by whole notches. */
  private readonly scrollRemainder: Point = { x: 0, y: 0 };

  constructor(
    private readonly connection: EventLoopConnection,
    private readonly signals: CaptureSignalSender,
  ) {
    this.xtest = new Xtest(connection);
    this.keyboard = new KeyboardInjector(connection, this.xtest, signals);
    // The XTest devices still hold whatever a companion held when it was killed.
    signals.runInjection(() => this.xtest.releaseAllInput());
  }

  getPointerPosition(): Point {
    return queryPointer(this.connection).position;
  }

  movePointer(position: Point): void {
    warpPointer(this.connection, position);
    this.connection.flush();
  }

  setButton(button: MouseButton, isDown: boolean): void {
    if (isDown) this.heldButtons.add(button);
    else this.heldButtons.delete(button);
    this.signals.runInjection(() => this.xtest.setButton(BUTTON_NUMBERS[button], isDown));
  }

  scrollWheel(dx: number, dy: number): void {
    this.signals.runInjection(() => {
      this.scrollAxis('x', dx, WHEEL_BUTTON_NUMBERS.left, WHEEL_BUTTON_NUMBERS.right);
      this.scrollAxis('y', dy, WHEEL_BUTTON_NUMBERS.up, WHEEL_BUTTON_NUMBERS.down);
    });
  }

  setKey(code: string, isDown: boolean): void {
    this.keyboard.setKey(code, isDown);
  }

  findLetterCode(letter: string): string | null {
    return this.keyboard.findLetterCode(letter);
  }

  typeText(text: string): void {
    this.keyboard.typeText(text);
  }

  discardQueuedKeys(): void {
    this.keyboard.discardQueuedKeys();
  }

  /** The XTest devices outlive this connection, so whatever is held must be released. */
  close(): void {
    this.heldButtons.forEach((button) => this.setButton(button, false));
    this.keyboard.close();
  }

  private scrollAxis(axis: keyof Point, notches: number, negativeButton: number, positiveButton: number): void {
    const total = this.scrollRemainder[axis] + notches;
    const notchCount = Math.floor(Math.abs(total) + NOTCH_TOLERANCE);
    this.scrollRemainder[axis] = total - Math.sign(total) * notchCount;
    const buttonNumber = total < 0 ? negativeButton : positiveButton;
    for (let index = 0; index < notchCount; index++) {
      this.xtest.setButton(buttonNumber, true);
      this.xtest.setButton(buttonNumber, false);
    }
  }
}
