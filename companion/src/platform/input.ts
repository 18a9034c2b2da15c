import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import type { Emitter } from 'nanoevents';

/** A pointer move while the PC has the pointer. */
export interface LocalMotion {
  /** The position after the move, inside a monitor. */
  position: Point;
  /** The attempted move in pixels, including the part that a screen edge stopped. */
  delta: Point;
  isButtonHeld: boolean;
}

export type CaptureEndReason = 'watchdog' | 'escapeChord' | 'screenLocked' | 'elevatedWindow' | 'grabFailed' | 'error';

export interface InputCaptureEvents {
  localMotion(motion: LocalMotion): void;
  /** Suppressed input during capture. Keys always have `down`, and repeat as further presses. */
  input(message: InputMessage): void;
  /** The capture thread ended or could not start the capture. The pointer is back where the capture started. */
  captureEnd(reason: CaptureEndReason): void;
  /** Ctrl+Alt+P, during capture or not. */
  pauseHotkey(): void;
}

/** Observes the real mouse and keyboard on its own thread. Input from this process's `InputInjector` is never reported. */
export interface InputCapture {
  readonly events: Emitter<InputCaptureEvents>;
  /** Hides the pointer, suppresses local input and arms the watchdog. A failure emits `captureEnd`. */
  startCapture(): void;
  /** Shows the pointer at `returnPosition`. Does not emit `captureEnd`. */
  stopCapture(returnPosition: Point): void;
  /** Moves the watchdog deadline to `POINTER_WATCHDOG_TIMEOUT_MS` from now. */
  extendWatchdog(): void;
}

export interface InputInjector {
  getPointerPosition(): Point;
  /** `position` is in desktop pixels. */
  movePointer(position: Point): void;
  setButton(button: MouseButton, isDown: boolean): void;
  /** Wheel notches, fractional, positive right and down. */
  scrollWheel(dx: number, dy: number): void;
  /**
   * Presses or releases the physical key with this W3C `code`; an unknown code is ignored. A further press of a held
   * key is one repeat, and a held key does not repeat otherwise.
   */
  setKey(code: string, isDown: boolean): void;
  /** Returns the W3C `code` of the key for the lower-case Latin `letter` in the current layout, or `null`. */
  findLetterCode(letter: string): string | null;
  /** Types exactly `text`, whatever the layout, Caps Lock and held Shift keys. */
  typeText(text: string): void;
  /** Long text is typed over time. This drops its remainder and the key presses behind it, and keeps the releases. */
  discardQueuedKeys(): void;
}
