import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { Modifier, MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import type { CaptureEndReason, LocalMotion } from '../input';
import type { MainThreadLink } from './main-thread-link';

/** After a watchdog return, keys are discarded for this long, because the user may still be typing for the device. */
const KEY_DISCARD_DURATION_MS = 1_000;
const MODIFIERS: Modifier[] = ['shift', 'ctrl', 'alt', 'meta'];

/** What the state machine needs from the desktop. */
export interface CaptureBackend {
  /** Hides the pointer, starts to suppress input and drops a pending accent. Returns the position, or the failure. */
  acquireInput(): Point | CaptureEndReason;
  /** Shows the pointer at `position` and stops suppressing the mouse. Follows each successful `acquireInput` once. */
  releaseInput(position: Point): void;
}

export interface KeyEvent {
  /** The W3C `code`, or `''` for a key that has none. */
  code: string;
  /** A repeat is a further press. */
  isDown: boolean;
  /** The key's role in the current layout. AltGr is neither a modifier nor reported: its effect is in the text. */
  modifier: Modifier | 'altGraph' | null;
  /**
   * Returns the text that this press produces, or `''`, ignoring Ctrl, Alt and Meta so that a shortcut carries its
   * letter. Called once for each reported press of a non-modifier.
   */
  resolveText(): string;
}

/** Whether the PC's own applications may receive the event. */
export type Disposition = 'pass' | 'suppress';

/** Where the first press of a held key or button went: to the PC, nowhere, or to the capture with this id. */
type Destination = 'local' | 'discarded' | number;

interface HeldKey {
  modifier: KeyEvent['modifier'];
  destination: Destination;
}

/**
 * The capture thread's decisions, for every desktop. The platform's loop feeds it input events, waits for at most
 * `getTimeoutMs()`, and calls `update()` after each wake-up and timeout until `isClosed`.
 */
export class CaptureStateMachine {
  isClosed = false;
  private capture: { id: number; startPosition: Point } | null = null;
  private discardKeysUntilMs: number | null = null;
  private readonly heldKeys = new Map<string, HeldKey>();
  private readonly heldButtons = new Map<MouseButton, Destination>();

  constructor(
    private readonly backend: CaptureBackend,
    private readonly link: MainThreadLink,
  ) {}

  get isCapturing(): boolean {
    return this.capture !== null;
  }

  /** For a desktop that can only suppress all keys or none. Stays true while a suppressed key could still repeat. */
  get needsKeyboardGrab(): boolean {
    if (this.capture !== null || this.discardKeysUntilMs !== null) return true;
    return [...this.heldKeys.values()].some((key) => key.modifier === null && key.destination !== 'local');
  }

  /** `wakeHandle` is passed to the main thread's `wakeWorker`. */
  reportReady(wakeHandle: number): void {
    this.link.sendReport({ type: 'ready', wakeHandle });
  }

  /** Returns the time until the next deadline, or `null` when there is none. */
  getTimeoutMs(): number | null {
    const deadlineMs = this.capture === null ? this.discardKeysUntilMs : this.link.getWatchdogDeadlineMs();
    return deadlineMs === null ? null : Math.max(Math.ceil(deadlineMs - this.link.getTimeMs()), 0);
  }

  /** Runs the queued commands and the expired deadlines. */
  update(): void {
    for (let command = this.link.receiveCommand(); command !== undefined; command = this.link.receiveCommand()) {
      if (command.type === 'start') this.startCapture(command.captureId);
      else if (command.type === 'stop') this.stopCapture(command.returnPosition);
      else this.close();
    }
    if (this.getTimeoutMs() !== 0) return;
    this.discardKeysUntilMs = this.capture === null ? null : this.link.getTimeMs() + KEY_DISCARD_DURATION_MS;
    this.abortCapture('watchdog');
  }

  /** Returns the pointer to where the capture started, and reports `reason`. Does nothing outside a capture. */
  abortCapture(reason: CaptureEndReason): void {
    if (this.capture === null) return;
    const { id, startPosition } = this.capture;
    this.stopCapture(startPosition);
    this.link.sendReport({ type: 'captureEnd', captureId: id, reason });
  }

  /** Call when releases may have been missed, such as after a secure desktop had the input. */
  clearHeldInput(): void {
    this.heldKeys.clear();
    this.heldButtons.clear();
  }

  handleLocalMotion(motion: LocalMotion): void {
    this.discardKeysUntilMs = null;
    this.link.sendReport({ type: 'localMotion', motion });
  }

  handleCapturedMove(dx: number, dy: number): void {
    if (dx !== 0 || dy !== 0) this.reportInput({ t: 'move', dx, dy });
  }

  /** Wheel notches, positive right and down. */
  handleScroll(dx: number, dy: number): Disposition {
    this.reportInput({ t: 'scroll', dx, dy });
    return this.capture === null ? 'pass' : 'suppress';
  }

  handleButton(button: MouseButton, isDown: boolean): Disposition {
    const destination = isDown ? (this.capture?.id ?? 'local') : (this.heldButtons.get(button) ?? 'local');
    if (isDown) this.heldButtons.set(button, destination);
    else this.heldButtons.delete(button);
    if (destination === this.capture?.id) this.reportInput({ t: 'button', b: button, down: isDown });
    return destination === 'local' ? 'pass' : 'suppress';
  }

  /** A key's repeats and its release go where its first press went, so that no side is left with a held key. */
  handleKey(event: KeyEvent): Disposition {
    const heldKey = this.heldKeys.get(event.code);
    if (event.isDown && heldKey === undefined) return this.handleFirstPress(event);
    if (!event.isDown) this.heldKeys.delete(event.code);
    const destination = heldKey?.destination ?? 'local';
    if (destination === this.capture?.id) this.reportKey(event);
    const isLocalRepeatDuringCapture = event.isDown && this.capture !== null;
    return destination === 'local' && !isLocalRepeatDuringCapture ? 'pass' : 'suppress';
  }

  private handleFirstPress(event: KeyEvent): Disposition {
    const isChord = this.getModifiers().join('+') === 'ctrl+alt';
    const isEscapeChord = isChord && event.code === 'Backspace' && this.capture !== null;
    const isPauseHotkey = isChord && event.code === 'KeyP';
    const isDiscarded = isEscapeChord || isPauseHotkey || this.discardKeysUntilMs !== null;
    const destination = isDiscarded ? 'discarded' : (this.capture?.id ?? 'local');
    this.heldKeys.set(event.code, { modifier: event.modifier, destination });

    if (isEscapeChord) this.abortCapture('escapeChord');
    else if (isPauseHotkey) this.link.sendReport({ type: 'pauseHotkey' });
    else if (destination === this.capture?.id) this.reportKey(event);
    return destination === 'local' ? 'pass' : 'suppress';
  }

  private getModifiers(): Modifier[] {
    const heldKeys = [...this.heldKeys.values()];
    return MODIFIERS.filter((modifier) => heldKeys.some((key) => key.modifier === modifier));
  }

  private reportKey(event: KeyEvent): void {
    if (event.modifier === 'altGraph') return;
    const mods = this.getModifiers();
    const text = event.isDown && event.modifier === null ? event.resolveText().replace(/\p{Cc}/gu, '') : '';
    this.reportInput({ t: 'key', code: event.code, text, mods, down: event.isDown });
  }

  private reportInput(message: InputMessage): void {
    if (this.capture !== null) this.link.sendReport({ type: 'input', captureId: this.capture.id, message });
  }

  private startCapture(captureId: number): void {
    this.discardKeysUntilMs = null;
    const result = this.capture?.startPosition ?? this.backend.acquireInput();
    if (typeof result === 'string') this.link.sendReport({ type: 'captureEnd', captureId, reason: result });
    else this.capture = { id: captureId, startPosition: result };
  }

  private stopCapture(returnPosition: Point): void {
    if (this.capture === null) return;
    this.capture = null;
    this.backend.releaseInput(returnPosition);
  }

  /** Ends any capture without a report. Call it in a `finally` block around the platform's loop. */
  close(): void {
    this.isClosed = true;
    if (this.capture !== null) this.stopCapture(this.capture.startPosition);
  }
}
