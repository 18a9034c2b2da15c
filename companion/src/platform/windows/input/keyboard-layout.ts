import { getForegroundKeyboardLayout } from '../foreground-window';
import { user32 } from '../win32';
import type { KeyboardLayout } from './keyboard-decoder';
import { LOCK_KEYS, VK_CONTROL, VK_LCONTROL, VK_MENU, VK_RMENU, VK_SHIFT } from './virtual-keys';

const MAPVK_VSC_TO_VK_EX = 3;
const MAPVK_VK_TO_VSC_EX = 4;
const KEY_DOWN_BIT = 0x80;
const KEY_TOGGLED_BIT = 0x1;
/** Keeps `ToUnicodeEx` from collecting Alt+keypad sequences. */
const MENU_ACTIVE_FLAG = 0x1;
const KEY_STATE_BYTES = 256;
const MAX_TEXT_UNITS = 16;

const MapVirtualKeyExW = user32.func('UINT __stdcall MapVirtualKeyExW(UINT, UINT, HANDLE)');
const GetKeyState = user32.func('int16_t __stdcall GetKeyState(int)');
const GetAsyncKeyState = user32.func('int16_t __stdcall GetAsyncKeyState(int)');
const ToUnicodeEx = user32.func(
  'int __stdcall ToUnicodeEx(UINT, UINT, const uint8_t *, _Out_ void *, int, UINT, HANDLE)',
);

/** Whether Windows holds the key or button down. It never learns of a suppressed press. */
export function isVirtualKeyDown(virtualKey: number): boolean {
  return GetAsyncKeyState(virtualKey) < 0;
}

export function getVirtualKey(scanCode: number): number {
  return MapVirtualKeyExW(scanCode, MAPVK_VSC_TO_VK_EX, getForegroundKeyboardLayout());
}

/** Looks up the focused window's layout for each key, so a layout switch applies at once. */
export const foregroundKeyboardLayout: KeyboardLayout = {
  getScanCode: (virtualKey) => MapVirtualKeyExW(virtualKey, MAPVK_VK_TO_VSC_EX, getForegroundKeyboardLayout()),

  translateKey({ virtualKey, scanCode, isShiftHeld, isAltGraphHeld }) {
    const keyState = new Uint8Array(KEY_STATE_BYTES);
    for (const key of LOCK_KEYS) keyState[key] = GetKeyState(key) & KEY_TOGGLED_BIT;
    if (isShiftHeld) keyState[VK_SHIFT] = KEY_DOWN_BIT;
    if (isAltGraphHeld) for (const key of [VK_CONTROL, VK_LCONTROL, VK_MENU, VK_RMENU]) keyState[key] = KEY_DOWN_BIT;
    const output = Buffer.alloc(MAX_TEXT_UNITS * 2);
    const layout = getForegroundKeyboardLayout();
    const unitCount: number = ToUnicodeEx(
      virtualKey,
      scanCode,
      keyState,
      output,
      MAX_TEXT_UNITS,
      MENU_ACTIVE_FLAG,
      layout,
    );
    const isDeadKey = unitCount < 0;
    return { isDeadKey, text: output.toString('utf16le', 0, (isDeadKey ? 1 : unitCount) * 2) };
  },
};
