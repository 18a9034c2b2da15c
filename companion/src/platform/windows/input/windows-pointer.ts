import { getBoundingRectangle, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import { listMonitors } from '../monitors';
import { convertRect, createEmptyRect, getCursorPosition, kernel32, user32 } from '../win32';
import { isVirtualKeyDown } from './keyboard-layout';
import type { SystemPointer } from './mouse-decoder';

/** VK_LBUTTON, VK_RBUTTON, VK_MBUTTON, VK_XBUTTON1 and VK_XBUTTON2. */
const BUTTON_VIRTUAL_KEYS = [0x1, 0x2, 0x4, 0x5, 0x6];

const SetCursorPos = user32.func('BOOL __stdcall SetCursorPos(int, int)');
const GetClipCursor = user32.func('BOOL __stdcall GetClipCursor(_Out_ RECT *)');
const GetTickCount = kernel32.func('DWORD __stdcall GetTickCount()');

export class WindowsPointer implements SystemPointer {
  readonly getPosition = getCursorPosition;
  private monitorBounds = listMonitors().map((monitor) => monitor.bounds);

  refreshMonitors(): void {
    const monitors = listMonitors();
    if (monitors.length > 0) this.monitorBounds = monitors.map((monitor) => monitor.bounds);
  }

  setPosition({ x, y }: Point): void {
    SetCursorPos(x, y);
  }

  getMonitorBounds(): Rectangle[] {
    return this.monitorBounds;
  }

  getClipBounds(): Rectangle {
    const rect = createEmptyRect();
    return GetClipCursor(rect) ? convertRect(rect) : getBoundingRectangle(this.monitorBounds);
  }

  isButtonDown(): boolean {
    return BUTTON_VIRTUAL_KEYS.some(isVirtualKeyDown);
  }

  getTickCount(): number {
    return GetTickCount();
  }
}
