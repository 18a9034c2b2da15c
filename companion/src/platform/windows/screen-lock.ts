import koffi from 'koffi';
import { decodeWideString, user32, type Handle, type Out } from './win32';

const DESKTOP_READOBJECTS = 0x1;
const UOI_NAME = 2;
const MAX_DESKTOP_NAME_BYTES = 512;
const WTS_CURRENT_SESSION = 0xffffffff;
const WTSSessionInfoEx = 25;
const WTS_SESSIONSTATE_LOCK = 0;
const WTSActive = 0;
const NOTIFY_FOR_THIS_SESSION = 0;
export const WM_WTSSESSION_CHANGE = 0x2b1;

/** The start of `WTSINFOEXW`. Its union has 64-bit members, which align `SessionId`. */
const WTSINFOEXW = koffi.struct('WTSINFOEXW', {
  Level: 'DWORD',
  SessionId: [8, 'DWORD'],
  SessionState: 'int',
  SessionFlags: 'LONG',
});

const wtsapi32 = koffi.load('wtsapi32.dll');
const WTSQuerySessionInformationW = wtsapi32.func(
  'BOOL __stdcall WTSQuerySessionInformationW(HANDLE, DWORD, int, _Out_ void **, _Out_ DWORD *)',
);
const WTSFreeMemory = wtsapi32.func('void __stdcall WTSFreeMemory(void *)');
const WTSRegisterSessionNotification = wtsapi32.func('BOOL __stdcall WTSRegisterSessionNotification(HWND, DWORD)');
const WTSUnRegisterSessionNotification = wtsapi32.func('BOOL __stdcall WTSUnRegisterSessionNotification(HWND)');
const OpenInputDesktop = user32.func('HANDLE __stdcall OpenInputDesktop(DWORD, BOOL, DWORD)');
const CloseDesktop = user32.func('BOOL __stdcall CloseDesktop(HANDLE)');
const GetUserObjectInformationW = user32.func(
  'BOOL __stdcall GetUserObjectInformationW(HANDLE, int, _Out_ void *, DWORD, _Out_ DWORD *)',
);

/** Whether the secure desktop (UAC, Ctrl+Alt+Del, the password prompt) or a screen saver's desktop has the input. */
export function isOtherDesktopActive(): boolean {
  const desktop: Handle = OpenInputDesktop(0, 0, DESKTOP_READOBJECTS);
  if (desktop === null) return true;
  const name = Buffer.alloc(MAX_DESKTOP_NAME_BYTES);
  GetUserObjectInformationW(desktop, UOI_NAME, name, name.length, null);
  CloseDesktop(desktop);
  return decodeWideString(name).toLowerCase() !== 'default';
}

/** The lock screen's picture is a window on the default desktop, so only the session's state reveals it. */
function isSessionLocked(): boolean {
  const buffer: Out<Handle> = [null];
  if (!WTSQuerySessionInformationW(null, WTS_CURRENT_SESSION, WTSSessionInfoEx, buffer, [0])) return false;
  const info: { SessionState: number; SessionFlags: number } = koffi.decode(buffer[0], WTSINFOEXW);
  WTSFreeMemory(buffer[0]);
  return info.SessionFlags === WTS_SESSIONSTATE_LOCK || info.SessionState !== WTSActive;
}

export function isScreenLocked(): boolean {
  return isOtherDesktopActive() || isSessionLocked();
}

/** Makes `window` receive `WM_WTSSESSION_CHANGE`, and returns the function that ends it. */
export function subscribeToSessionChanges(window: Handle): () => void {
  WTSRegisterSessionNotification(window, NOTIFY_FOR_THIS_SESSION);
  return () => void WTSUnRegisterSessionNotification(window);
}
