import { kernel32, type Handle, type Out } from './win32';

const STD_INPUT_HANDLE = -10;
const ENABLE_MOUSE_INPUT = 0x10;
const ENABLE_QUICK_EDIT_MODE = 0x40;
const ENABLE_EXTENDED_FLAGS = 0x80;

const GetStdHandle = kernel32.func('HANDLE __stdcall GetStdHandle(int32_t)');
const GetConsoleMode = kernel32.func('BOOL __stdcall GetConsoleMode(HANDLE, _Out_ DWORD *)');
const SetConsoleMode = kernel32.func('BOOL __stdcall SetConsoleMode(HANDLE, DWORD)');

/**
 * In QuickEdit mode a click in the console starts a selection, and the next `console.log` blocks the main thread until
 * the selection ends. Returns the function that restores the mode. Does nothing without a console.
 */
export function disableQuickEdit(): () => void {
  const input: Handle = GetStdHandle(STD_INPUT_HANDLE);
  const result: Out<number> = [0];
  if (!GetConsoleMode(input, result) || (result[0] & ENABLE_QUICK_EDIT_MODE) === 0) return () => undefined;
  const mode = result[0] | ENABLE_EXTENDED_FLAGS;
  // With ENABLE_MOUSE_INPUT left set, Windows Terminal would report the mouse instead of selecting text.
  SetConsoleMode(input, mode & ~(ENABLE_QUICK_EDIT_MODE | ENABLE_MOUSE_INPUT));
  return () => void SetConsoleMode(input, mode);
}
