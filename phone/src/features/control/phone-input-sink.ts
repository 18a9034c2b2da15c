import type { Edge, Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { InputSink } from '@pc-mouse-control/protocol/input/input-receiver';
import type { ControlUnavailableReason, MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import type { PhonePlatform } from '../../platform/phone-platform';
import type { CursorSize } from '../../storage/settings-repository';
import type { NoticeStore } from '../notices/notice-store';
import type { KeyboardController } from './keyboard/keyboard-controller';
import { getDisplayBounds } from './pointer/gesture';
import { GesturePlanner } from './pointer/gesture-planner';

export const CURSOR_SIZES_DP: Record<CursorSize, number> = { s: 20, m: 28, l: 40 };
const SCROLL_PIXELS_PER_NOTCH = 40;
export const WAKE_TIMEOUT_MS = 1_500;

/** A plain copy of the settings that input needs, so that a pointer move reads no observable. */
export interface InputOptions {
  edge: Edge;
  cursorSpeed: number;
  cursorSize: CursorSize;
  scrollSpeed: number;
  isViewing: boolean;
}

export interface PhoneInputSinkDependencies extends Pick<PhonePlatform, 'accessibility' | 'device' | 'scheduler'> {
  keyboard: KeyboardController;
  notices: Pick<NoticeStore, 'showCode'>;
  onControlChange(hasPointer: boolean): void;
}

export class PhoneInputSink implements InputSink {
  /** `null` while the PC has the pointer. */
  private cursor: Point | null = null;
  private controlStartMs = 0;
  private readonly gestures: GesturePlanner;

  constructor(
    private readonly dependencies: PhoneInputSinkDependencies,
    private options: InputOptions,
  ) {
    const { device, notices } = dependencies;
    this.gestures = new GesturePlanner(dependencies, device.getDisplayMetrics(), () => notices.showCode('inputFailed'));
  }

  setOptions(options: InputOptions): void {
    const hasSizeChanged = options.cursorSize !== this.options.cursorSize;
    this.options = options;
    if (hasSizeChanged && this.cursor !== null) this.showCursor(this.cursor);
  }

  handleDisplayChange(): void {
    this.gestures.resetForDisplay(this.dependencies.device.getDisplayMetrics());
  }

  getUnavailableReason(): ControlUnavailableReason | null {
    const { accessibility, device } = this.dependencies;
    if (this.options.isViewing) return 'viewing';
    if (!accessibility.isRunning()) return 'serviceOff';
    return device.isLocked() || this.isScreenOffDuringControl() ? 'locked' : null;
  }

  getEdge(): Edge {
    return this.options.edge;
  }

  getScreens(): Rectangle[] {
    return [getDisplayBounds(this.dependencies.device.getDisplayMetrics())];
  }

  getCursorSpeed(): number {
    return this.options.cursorSpeed;
  }

  handleRefusal(reason: ControlUnavailableReason): void {
    const { device, notices } = this.dependencies;
    if (reason === 'serviceOff') notices.showCode('serviceOff');
    if (reason === 'locked') {
      device.wakeScreen();
      notices.showCode('phoneLocked');
    }
  }

  beginControl(position: Point): void {
    const { accessibility, device, keyboard, scheduler, onControlChange } = this.dependencies;
    this.cursor = position;
    this.controlStartMs = scheduler.getMonotonicMs();
    this.showCursor(position);
    this.gestures.moveCursor(position);
    device.wakeScreen();
    accessibility.setSoftKeyboardHidden(true);
    keyboard.forgetField();
    onControlChange(true);
  }

  endControl(): void {
    const { accessibility, keyboard, onControlChange } = this.dependencies;
    this.cursor = null;
    this.gestures.releaseInput();
    keyboard.releaseInput();
    accessibility.hideCursor();
    accessibility.setSoftKeyboardHidden(false);
    onControlChange(false);
  }

  moveCursor(position: Point): void {
    this.cursor = position;
    this.dependencies.accessibility.moveCursor(position.x, position.y);
    this.gestures.moveCursor(position);
  }

  setButton(button: MouseButton, isDown: boolean): void {
    if (isDown) this.dependencies.keyboard.forgetField();
    if (button === 'left') return isDown ? this.gestures.pressLeftButton() : this.gestures.releaseLeftButton();
    if (!isDown) return;
    if (button === 'right') this.gestures.performLongPress();
    else if (button === 'middle') this.performAction('home');
    else if (button === 'back') this.performAction('back');
  }

  scrollWheel(dx: number, dy: number): void {
    const pixelsPerNotch = this.options.scrollSpeed * SCROLL_PIXELS_PER_NOTCH;
    this.gestures.scrollBy(dx * pixelsPerNotch, dy * pixelsPerNotch);
  }

  handleKey(key: KeyMessage): void {
    this.dependencies.keyboard.handleKey(key);
  }

  performAction(action: 'back' | 'home'): void {
    this.dependencies.keyboard.performGlobalAction(action);
  }

  /** Android ignored `wakeScreen`, or the power button was pressed. Input reaches no app until the screen is on. */
  private isScreenOffDuringControl(): boolean {
    const { device, scheduler } = this.dependencies;
    if (this.cursor === null || scheduler.getMonotonicMs() - this.controlStartMs < WAKE_TIMEOUT_MS) return false;
    return !device.isInteractive();
  }

  private showCursor(position: Point): void {
    this.dependencies.accessibility.showCursor(position, CURSOR_SIZES_DP[this.options.cursorSize]);
  }
}
