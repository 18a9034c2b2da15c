import koffi from 'koffi';
import type { ClipboardContent } from '../../desktop';
import { decodeClipboardText, encodeClipboardText, MAX_CLIPBOARD_BYTES } from '../clipboard-text';
import { createWin32Error, kernel32, user32, type Handle } from '../win32';

const CF_UNICODETEXT = 13;
const GMEM_MOVEABLE = 0x2;

const OpenClipboard = user32.func('BOOL __stdcall OpenClipboard(HWND)');
const CloseClipboard = user32.func('BOOL __stdcall CloseClipboard()');
const EmptyClipboard = user32.func('BOOL __stdcall EmptyClipboard()');
const GetClipboardData = user32.func('HANDLE __stdcall GetClipboardData(UINT)');
const SetClipboardData = user32.func('HANDLE __stdcall SetClipboardData(UINT, HANDLE)');
const GlobalAlloc = kernel32.func('HANDLE __stdcall GlobalAlloc(UINT, size_t)');
const GlobalFree = kernel32.func('HANDLE __stdcall GlobalFree(HANDLE)');
const GlobalSize = kernel32.func('size_t __stdcall GlobalSize(HANDLE)');
const GlobalLock = kernel32.func('void * __stdcall GlobalLock(HANDLE)');
const GlobalUnlock = kernel32.func('BOOL __stdcall GlobalUnlock(HANDLE)');

function withClipboard<Result>(window: Handle, accessClipboard: () => Result): Result | 'busy' {
  if (!OpenClipboard(window)) return 'busy';
  try {
    return accessClipboard();
  } finally {
    CloseClipboard();
  }
}

/** `accessBytes` gets the block's own memory, of at most `maxByteCount` bytes, and must not keep it. */
function withLockedBytes<Result>(block: Handle, maxByteCount: number, accessBytes: (bytes: Buffer) => Result): Result {
  const address: Handle = GlobalLock(block);
  if (address === null) throw createWin32Error('GlobalLock');
  try {
    return accessBytes(Buffer.from(koffi.view(address, Math.min(Number(GlobalSize(block)), maxByteCount))));
  } finally {
    GlobalUnlock(block);
  }
}

export function readClipboard(window: Handle): ClipboardContent | 'busy' {
  return withClipboard(window, (): ClipboardContent => {
    const block: Handle = GetClipboardData(CF_UNICODETEXT);
    return block === null ? { kind: 'empty' } : withLockedBytes(block, MAX_CLIPBOARD_BYTES, decodeClipboardText);
  });
}

/** `window` becomes the clipboard's owner, without which `SetClipboardData` fails. */
export function writeClipboard(window: Handle, text: string): 'written' | 'busy' {
  const bytes = encodeClipboardText(text);
  return withClipboard(window, (): 'written' => {
    const block: Handle = GlobalAlloc(GMEM_MOVEABLE, bytes.length);
    withLockedBytes(block, bytes.length, (target) => bytes.copy(target));
    if (EmptyClipboard() && SetClipboardData(CF_UNICODETEXT, block) !== null) return 'written';
    const error = createWin32Error('SetClipboardData');
    GlobalFree(block);
    throw error;
  });
}
