import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import { KEYS_BY_CODE, KEYS_BY_SCAN_CODE } from '../../capture/key-codes';
import type { InputInjector } from '../../input';
import { getCursorPosition, GetSystemMetrics } from '../win32';
import { createButtonRecord, createMoveRecord, WheelAccumulator } from './input-records';
import { KeyQueue } from './key-queue';
import { foregroundKeyboardLayout, getVirtualKey } from './keyboard-layout';
import { sendInput } from './send-input';
import { VIRTUAL_KEYS_BY_CODE } from './virtual-keys';

const SM_SWAPBUTTON = 23;
const SM_XVIRTUALSCREEN = 76;
const SM_YVIRTUALSCREEN = 77;
const SM_CXVIRTUALSCREEN = 78;
const SM_CYVIRTUALSCREEN = 79;

function getVirtualScreen(): Rectangle {
  return {
    x: GetSystemMetrics(SM_XVIRTUALSCREEN),
    y: GetSystemMetrics(SM_YVIRTUALSCREEN),
    width: GetSystemMetrics(SM_CXVIRTUALSCREEN),
    height: GetSystemMetrics(SM_CYVIRTUALSCREEN),
  };
}

/** Every event carries `marker` as its `dwExtraInfo`, by which the capture thread recognizes it. */
export class WindowsInjector implements InputInjector {
  private readonly wheel = new WheelAccumulator();
  private readonly keyQueue = new KeyQueue((records) => sendInput(records, this.marker));

  constructor(private readonly marker: number) {}

  /** The primary monitor's origin stands in while the secure desktop hides the position. */
  getPointerPosition(): Point {
    return getCursorPosition() ?? { x: 0, y: 0 };
  }

  movePointer(position: Point): void {
    sendInput([createMoveRecord(position, getVirtualScreen())], this.marker);
  }

  setButton(button: MouseButton, isDown: boolean): void {
    sendInput([createButtonRecord(button, isDown, GetSystemMetrics(SM_SWAPBUTTON) !== 0)], this.marker);
  }

  scrollWheel(dx: number, dy: number): void {
    sendInput(this.wheel.createRecords(dx, dy), this.marker);
  }

  setKey(code: string, isDown: boolean): void {
    const scanCode = KEYS_BY_CODE.get(code)?.scanCode;
    if (scanCode === undefined) return;
    const virtualKey = VIRTUAL_KEYS_BY_CODE.get(code) ?? getVirtualKey(scanCode);
    this.keyQueue.addKey(virtualKey, scanCode, isDown);
  }

  /** A letter's virtual key is its upper-case character code, also in a layout that types no Latin letters. */
  findLetterCode(letter: string): string | null {
    const scanCode = foregroundKeyboardLayout.getScanCode(letter.toUpperCase().charCodeAt(0));
    return KEYS_BY_SCAN_CODE.get(scanCode)?.code ?? null;
  }

  typeText(text: string): void {
    this.keyQueue.addText(text);
  }

  discardQueuedKeys(): void {
    this.keyQueue.discardQueuedKeys();
  }

  close(): void {
    this.discardQueuedKeys();
  }
}
