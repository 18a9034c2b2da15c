import koffi from 'koffi';
import { getMonitorInfo } from './monitors';
import { advapi32, createEmptyRect, kernel32, user32, type Handle, type Out } from './win32';

const GWL_STYLE = -16;
const WS_CAPTION = 0x00c00000;
const MONITOR_DEFAULTTONEAREST = 2;
const PROCESS_QUERY_LIMITED_INFORMATION = 0x1000;
const TOKEN_QUERY = 0x8;
const TokenElevation = 20;

const GUITHREADINFO = koffi.struct('GUITHREADINFO', {
  cbSize: 'DWORD',
  flags: 'DWORD',
  hwndActive: 'HWND',
  hwndFocus: 'HWND',
  hwndCapture: 'HWND',
  hwndMenuOwner: 'HWND',
  hwndMoveSize: 'HWND',
  hwndCaret: 'HWND',
  rcCaret: 'RECT',
});

const imm32 = koffi.load('imm32.dll');
const ImmGetDefaultIMEWnd = imm32.func('HWND __stdcall ImmGetDefaultIMEWnd(HWND)');
const GetForegroundWindow = user32.func('HWND __stdcall GetForegroundWindow()');
const GetDesktopWindow = user32.func('HWND __stdcall GetDesktopWindow()');
const GetShellWindow = user32.func('HWND __stdcall GetShellWindow()');
const GetWindowThreadProcessId = user32.func('DWORD __stdcall GetWindowThreadProcessId(HWND, _Out_ DWORD *)');
const GetWindowRect = user32.func('BOOL __stdcall GetWindowRect(HWND, _Out_ RECT *)');
const GetWindowLongW = user32.func('LONG __stdcall GetWindowLongW(HWND, int)');
const MonitorFromWindow = user32.func('HANDLE __stdcall MonitorFromWindow(HWND, DWORD)');
const GetGUIThreadInfo = user32.func('BOOL __stdcall GetGUIThreadInfo(DWORD, _Inout_ GUITHREADINFO *)');
const GetKeyboardLayout = user32.func('HANDLE __stdcall GetKeyboardLayout(DWORD)');
const OpenProcess = kernel32.func('HANDLE __stdcall OpenProcess(DWORD, BOOL, DWORD)');
const CloseHandle = kernel32.func('BOOL __stdcall CloseHandle(HANDLE)');
const OpenProcessToken = advapi32.func('BOOL __stdcall OpenProcessToken(HANDLE, DWORD, _Out_ HANDLE *)');
const GetTokenInformation = advapi32.func(
  'BOOL __stdcall GetTokenInformation(HANDLE, int, _Out_ DWORD *, DWORD, _Out_ DWORD *)',
);

/** Returns 0 for a window that does not exist. */
function getWindowProcessId(window: Handle): number {
  const processId: Out<number> = [0];
  return GetWindowThreadProcessId(window, processId) === 0 ? 0 : processId[0];
}

/** A process whose token cannot be read belongs to a more privileged account, and counts as elevated. */
function isProcessElevated(processId: number): boolean {
  const processHandle: Handle = OpenProcess(PROCESS_QUERY_LIMITED_INFORMATION, 0, processId);
  if (processHandle === null) return true;
  const token: Out<Handle> = [null];
  const isTokenOpen = OpenProcessToken(processHandle, TOKEN_QUERY, token) !== 0;
  CloseHandle(processHandle);
  if (!isTokenOpen) return true;
  const elevation: Out<number> = [0];
  GetTokenInformation(token[0], TokenElevation, elevation, koffi.sizeof('DWORD'), [0]);
  CloseHandle(token[0]);
  return elevation[0] !== 0;
}

/** Whether User Interface Privilege Isolation hides the foreground window's input from this process's hooks. */
export function isElevatedWindowInFront(): boolean {
  const processId = getWindowProcessId(GetForegroundWindow());
  return processId !== 0 && isProcessElevated(processId) && !isProcessElevated(process.pid);
}

export function isFullScreenAppInFront(): boolean {
  const window: Handle = GetForegroundWindow();
  if (window === null || window === GetDesktopWindow()) return false;
  // Explorer's desktop and task switcher cover a monitor too.
  if (getWindowProcessId(window) === getWindowProcessId(GetShellWindow())) return false;
  // So does a maximized window where the taskbar is hidden.
  if ((GetWindowLongW(window, GWL_STYLE) & WS_CAPTION) === WS_CAPTION) return false;
  const rect = createEmptyRect();
  const screen = getMonitorInfo(MonitorFromWindow(window, MONITOR_DEFAULTTONEAREST))?.rcMonitor;
  if (screen === undefined || !GetWindowRect(window, rect)) return false;
  return (
    rect.left <= screen.left && rect.top <= screen.top && rect.right >= screen.right && rect.bottom >= screen.bottom
  );
}

/** Returns the HKL of the thread that has the keyboard focus. */
export function getForegroundKeyboardLayout(): Handle {
  // In a UWP app the focused window belongs to another thread than the foreground window.
  const info = { cbSize: koffi.sizeof(GUITHREADINFO), hwndFocus: null };
  GetGUIThreadInfo(0, info);
  const window: Handle = info.hwndFocus ?? GetForegroundWindow();
  // A console window reports the thread of its client process, which has no layout. Its IME window reports its own.
  const threadId: number = GetWindowThreadProcessId(ImmGetDefaultIMEWnd(window) ?? window, null);
  return GetKeyboardLayout(threadId) ?? GetKeyboardLayout(0);
}
