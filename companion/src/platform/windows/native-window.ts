import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { createWin32Error, GetModuleHandleW, user32, type Handle, type IntPtr } from './win32';

export const WS_POPUP = 0x80000000;
export const WS_EX_TOPMOST = 0x8;
export const WS_EX_TOOLWINDOW = 0x80;
export const WS_EX_NOACTIVATE = 0x08000000;
export const WM_NULL = 0x0;
export const WM_CLOSE = 0x10;
export const WM_DISPLAYCHANGE = 0x7e;
export const WM_TIMER = 0x113;
export const WM_APP = 0x8000;
const HWND_TOPMOST = -1;
const SWP_NOSIZE = 0x1;
const SWP_NOMOVE = 0x2;
const SWP_NOZORDER = 0x4;
const SWP_NOACTIVATE = 0x10;
const SWP_SHOWWINDOW = 0x40;
const SWP_HIDEWINDOW = 0x80;

/** Returns the message's result, or `undefined` for default processing. */
export type MessageHandler = (message: number, wParam: IntPtr, lParam: IntPtr) => IntPtr | undefined;

export interface WindowClass {
  name: string;
  style?: number;
  cursor?: Handle;
  icon?: Handle;
}

export interface WindowOptions {
  title?: string;
  style: number;
  extendedStyle?: number;
  bounds?: Rectangle;
  parent?: Handle;
  controlId?: number;
}

koffi.proto('LRESULT __stdcall WindowProc(HWND, UINT, WPARAM, LPARAM)');
const WNDCLASSEXW = koffi.struct('WNDCLASSEXW', {
  cbSize: 'UINT',
  style: 'UINT',
  lpfnWndProc: 'WindowProc *',
  cbClsExtra: 'int',
  cbWndExtra: 'int',
  hInstance: 'HANDLE',
  hIcon: 'HANDLE',
  hCursor: 'HANDLE',
  hbrBackground: 'HANDLE',
  lpszMenuName: 'str16',
  lpszClassName: 'str16',
  hIconSm: 'HANDLE',
});
const MSG = koffi.struct('MSG', {
  hwnd: 'HWND',
  message: 'UINT',
  wParam: 'WPARAM',
  lParam: 'LPARAM',
  time: 'DWORD',
  pt: 'POINT',
});

const RegisterClassExW = user32.func('WORD __stdcall RegisterClassExW(const WNDCLASSEXW *)');
const UnregisterClassW = user32.func('BOOL __stdcall UnregisterClassW(str16, HANDLE)');
const CreateWindowExW = user32.func(
  'HWND __stdcall CreateWindowExW(DWORD, str16, str16, DWORD, int, int, int, int, HWND, uintptr_t, HANDLE, void *)',
);
const DestroyWindow = user32.func('BOOL __stdcall DestroyWindow(HWND)');
const DefWindowProcW = user32.func('LRESULT __stdcall DefWindowProcW(HWND, UINT, WPARAM, LPARAM)');
const SetWindowPos = user32.func('BOOL __stdcall SetWindowPos(HWND, intptr_t, int, int, int, int, UINT)');
const SetTimer = user32.func('uintptr_t __stdcall SetTimer(HWND, uintptr_t, UINT, void *)');
const KillTimer = user32.func('BOOL __stdcall KillTimer(HWND, uintptr_t)');
export const DispatchMessageW = user32.func('LRESULT __stdcall DispatchMessageW(const MSG *)');
export const PostMessageW = user32.func('BOOL __stdcall PostMessageW(HWND, UINT, WPARAM, LPARAM)');
export const SetForegroundWindow = user32.func('BOOL __stdcall SetForegroundWindow(HWND)');

const TIMER_ID = 1;
const messageHandlers = new Map<Handle, MessageHandler>();
const registeredClassNames = new Set<string>();
const windowProcedure = koffi.register(
  (handle: Handle, message: number, wParam: IntPtr, lParam: IntPtr): IntPtr =>
    messageHandlers.get(handle)?.(message, wParam, lParam) ?? DefWindowProcW(handle, message, wParam, lParam),
  'WindowProc *',
);

export function createMessageBuffer(): Buffer {
  return Buffer.alloc(koffi.sizeof(MSG));
}

/** Creates a window of a registered or system class. */
export function createWindowHandle(className: string, options: WindowOptions): bigint {
  const { title = '', style, extendedStyle = 0, parent = null, controlId = 0 } = options;
  const { x, y, width, height } = options.bounds ?? { x: 0, y: 0, width: 0, height: 0 };
  const instance = GetModuleHandleW(null);
  const handle: Handle = CreateWindowExW(
    extendedStyle,
    className,
    title,
    style >>> 0,
    x,
    y,
    width,
    height,
    parent,
    controlId,
    instance,
    null,
  );
  if (handle === null) throw createWin32Error('CreateWindowExW');
  return handle;
}

function registerWindowClass({ name, style = 0, cursor = null, icon = null }: WindowClass): void {
  if (registeredClassNames.has(name)) return;
  const hInstance = GetModuleHandleW(null);
  // A class outlives its thread, and would give a restarted worker the previous worker's window procedure.
  UnregisterClassW(name, hInstance);
  const atom: number = RegisterClassExW({
    cbSize: koffi.sizeof(WNDCLASSEXW),
    style,
    lpfnWndProc: windowProcedure,
    hInstance,
    hIcon: icon,
    hCursor: cursor,
    lpszClassName: name,
  });
  if (atom === 0) throw createWin32Error('RegisterClassExW');
  registeredClassNames.add(name);
}

/** A top-level window of the calling thread, initially hidden. `handleMessage` gets no message of its creation. */
export class NativeWindow {
  readonly handle: bigint;

  constructor(windowClass: WindowClass, options: WindowOptions, handleMessage: MessageHandler) {
    registerWindowClass(windowClass);
    this.handle = createWindowHandle(windowClass.name, options);
    messageHandlers.set(this.handle, handleMessage);
  }

  /** Shows the window above all others without taking the focus. */
  showTopmost({ x, y, width, height }: Rectangle): void {
    SetWindowPos(this.handle, HWND_TOPMOST, x, y, width, height, SWP_NOACTIVATE | SWP_SHOWWINDOW);
  }

  /** Avoids `ShowWindow`, whose first call in a process can replace `nCmdShow` with the value in `STARTUPINFO`. */
  hide(): void {
    SetWindowPos(this.handle, 0, 0, 0, 0, 0, SWP_NOSIZE | SWP_NOMOVE | SWP_NOZORDER | SWP_NOACTIVATE | SWP_HIDEWINDOW);
  }

  /** Starts or restarts the window's one periodic `WM_TIMER`. */
  startTimer(intervalMs: number): void {
    SetTimer(this.handle, TIMER_ID, intervalMs, null);
  }

  stopTimer(): void {
    KillTimer(this.handle, TIMER_ID);
  }

  destroy(): void {
    messageHandlers.delete(this.handle);
    DestroyWindow(this.handle);
  }
}
