import type { Point } from '@pc-mouse-control/protocol/geometry';
import { CaptureStateMachine, type CaptureBackend } from '../../capture/capture-state-machine';
import type { MainThreadLink } from '../../capture/main-thread-link';
import type { CaptureEndReason } from '../../input';
import { isElevatedWindowInFront } from '../foreground-window';
import { isOtherDesktopActive, isScreenLocked } from '../screen-lock';
import { CaptureWindow } from './capture-window';
import { HookMonitor } from './hook-monitor';
import { KeyboardDecoder } from './keyboard-decoder';
import { foregroundKeyboardLayout, isVirtualKeyDown } from './keyboard-layout';
import { createKeyboardHook, createMouseHook } from './low-level-hooks';
import { isPenOrTouchEvent, MouseDecoder } from './mouse-decoder';
import { WindowsPointer } from './windows-pointer';

/** Connects the low-level hooks to the capture state machine. The calling thread must retrieve messages. */
export class HookCapture implements CaptureBackend {
  readonly stateMachine: CaptureStateMachine;
  private readonly pointer = new WindowsPointer();
  private readonly mouse: MouseDecoder;
  /** Where the pointer belongs once the secure desktop, which refuses `SetCursorPos`, has gone. */
  private deferredReturnPosition: Point | null = null;

  private readonly keyboard = new KeyboardDecoder({
    layout: foregroundKeyboardLayout,
    isVirtualKeyDown,
    handleKey: (event) => this.stateMachine.handleKey(event),
  });

  private readonly mouseHook = createMouseHook((message, event) => {
    this.hookMonitor.handleHookCall();
    // A pen or touch position is absolute, so its distance from the anchor is not a delta.
    const isUnreported = event.dwExtraInfo === this.injectionMarker || isPenOrTouchEvent(event.dwExtraInfo);
    if (!isUnreported) return this.mouse.handleHookEvent(message, event);
    this.mouse.trackUnreportedEvent(message, event);
    return 'pass';
  });

  private readonly keyboardHook = createKeyboardHook((message, event) =>
    event.dwExtraInfo === this.injectionMarker ? 'pass' : this.keyboard.handleHookEvent(message, event),
  );

  private readonly hookMonitor: HookMonitor = new HookMonitor({
    setRawInputEnabled: (isEnabled) => this.window.setRawInputEnabled(isEnabled),
    startTimeout: (delayMs) => this.window.startTimeout(delayMs),
    restoreHooks: () => this.installHooks(),
  });

  private readonly window = new CaptureWindow({
    handleDisplayChange: () => this.pointer.refreshMonitors(),
    handleForegroundChange: () => this.handleForegroundChange(),
    handleDesktopSwitch: () => this.handleDesktopSwitch(),
    handleRawInput: () => this.hookMonitor.handleRawInput(),
    handleTimeout: () => this.hookMonitor.handleTimeout(),
    handleWheel: (message, mouseData, extraInfo) => {
      if (extraInfo !== this.injectionMarker) this.mouse.handleWheel(message, mouseData);
    },
  });

  constructor(
    link: MainThreadLink,
    private readonly injectionMarker: number,
  ) {
    this.stateMachine = new CaptureStateMachine(this, link);
    this.mouse = new MouseDecoder(this.pointer, this.stateMachine);
    this.installHooks();
    this.hookMonitor.start();
  }

  acquireInput(): Point | CaptureEndReason {
    if (isScreenLocked()) return 'screenLocked';
    if (isElevatedWindowInFront()) return 'elevatedWindow';
    // The hook monitor watches the mouse only. Reinstalling can miss one event, which must not be a release.
    if (!this.keyboard.isKeyHeldLocally) {
      this.clearHeldInput();
      this.keyboardHook.install();
    }
    this.keyboard.discardPendingAccent();
    const anchor = this.mouse.chooseAnchor();
    // The window comes first, because it chooses the cursor when the pointer moves onto it.
    this.window.hideCursorAt(anchor);
    return this.mouse.anchorPointer(anchor);
  }

  releaseInput(position: Point): void {
    this.keyboard.discardPendingAccent();
    this.window.showCursor();
    this.mouse.releasePointer(position);
    this.deferredReturnPosition = isOtherDesktopActive() ? position : null;
  }

  close(): void {
    this.stateMachine.close();
    this.mouseHook.uninstall();
    this.keyboardHook.uninstall();
    this.window.destroy();
  }

  private installHooks(): void {
    this.mouseHook.install();
    this.keyboardHook.install();
  }

  private handleForegroundChange(): void {
    if (isElevatedWindowInFront()) this.handleInputLoss('elevatedWindow');
  }

  private handleDesktopSwitch(): void {
    this.handleInputLoss('screenLocked');
    if (this.deferredReturnPosition !== null) this.releaseInput(this.deferredReturnPosition);
  }

  /** The hooks see no further event, so they also miss the releases of what is held now. */
  private handleInputLoss(reason: CaptureEndReason): void {
    this.stateMachine.abortCapture(reason);
    this.clearHeldInput();
  }

  private clearHeldInput(): void {
    this.stateMachine.clearHeldInput();
    this.keyboard.clearHeldKeys();
  }
}
