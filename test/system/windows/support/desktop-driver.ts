/** A Windows program that stands for the user and for the PC's other applications. */
import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import type { InputRecord } from '../../../../companion/src/platform/windows/input/input-records';
import { sendInput } from '../../../../companion/src/platform/windows/input/send-input';
import {
  createMessageBuffer,
  createWindowHandle,
  DispatchMessageW,
  NativeWindow,
  PostMessageW,
  SetForegroundWindow,
  WM_DISPLAYCHANGE,
  WS_POPUP,
} from '../../../../companion/src/platform/windows/native-window';
import {
  HKEY_CURRENT_USER,
  readRegistryString,
  writeRegistryString,
} from '../../../../companion/src/platform/windows/registry';
import {
  advapi32,
  convertRect,
  createEmptyRect,
  decodeWideString,
  getCursorPosition,
  GetModuleHandleW,
  user32,
  type Handle,
} from '../../../../companion/src/platform/windows/win32';
import { serveMethods } from './method-server';

const WS_VISIBLE = 0x10000000;
const WS_CAPTION = 0x00c00000;
const ES_MULTILINE = 0x4;
const WM_GETTEXT = 0xd;
const WM_PASTE = 0x302;
const WM_COPY = 0x301;
const EM_SETSEL = 0xb1;
const PM_REMOVE = 0x1;
const WH_MOUSE_LL = 14;
const EVENT_SYSTEM_DESKTOPSWITCH = 0x20;
const HWND_BROADCAST = 0xffffn;
const NIM_DELETE = 2;
const REG_BINARY = 3;
const SPI_SETMOUSE = 0x4;
const EDIT_BOUNDS = { x: 10, y: 10, width: 1260, height: 780 };
const PUMP_INTERVAL_MS = 5;
const INPUT_MESSAGE_NAMES: Record<number, string> = {
  0x100: 'keyDown',
  0x101: 'keyUp',
  0x104: 'keyDown',
  0x105: 'keyUp',
  0x201: 'leftDown',
  0x202: 'leftUp',
  0x203: 'leftDown',
  0x207: 'middleDown',
  0x208: 'middleUp',
  0x20a: 'wheel',
  0x20b: 'extraDown',
  0x20c: 'extraUp',
  0x20e: 'horizontalWheel',
};

const PeekMessageW = user32.func('BOOL PeekMessageW(_Out_ MSG *, HWND, UINT, UINT, UINT)');
const TranslateMessage = user32.func('BOOL TranslateMessage(const MSG *)');
const SendMessageW = user32.func('LRESULT SendMessageW(HWND, UINT, WPARAM, void *)');
const SetWindowTextW = user32.func('BOOL SetWindowTextW(HWND, str16)');
const FindWindowExW = user32.func('HWND FindWindowExW(HWND, HWND, str16, str16)');
const GetWindowRect = user32.func('BOOL GetWindowRect(HWND, _Out_ RECT *)');
const GetForegroundWindow = user32.func('HWND GetForegroundWindow()');
const IsWindowVisible = user32.func('BOOL IsWindowVisible(HWND)');
const SystemParametersInfoW = user32.func('BOOL SystemParametersInfoW(UINT, UINT, int *, UINT)');
const SetCursorPos = user32.func('BOOL SetCursorPos(int, int)');
const GetAsyncKeyState = user32.func('int16_t GetAsyncKeyState(int)');
const OpenClipboard = user32.func('BOOL OpenClipboard(HWND)');
const EmptyClipboard = user32.func('BOOL EmptyClipboard()');
const CloseClipboard = user32.func('BOOL CloseClipboard()');
const RegisterWindowMessageW = user32.func('UINT RegisterWindowMessageW(str16)');
const Shell_NotifyIconW = koffi.load('shell32.dll').func('BOOL Shell_NotifyIconW(DWORD, void *)');
const NotifyWinEvent = user32.func('void NotifyWinEvent(DWORD, HWND, LONG, LONG)');
const SetWindowsHookExW = user32.func('HANDLE SetWindowsHookExW(int, void *, HANDLE, DWORD)');
const UnhookWindowsHookEx = user32.func('BOOL UnhookWindowsHookEx(HANDLE)');
const RegSetKeyValueW = advapi32.func('LONG RegSetKeyValueW(intptr_t, str16, str16, DWORD, const void *, DWORD)');

export interface WindowInfo {
  text: string;
  bounds: Rectangle;
  children: WindowInfo[];
}

export interface InputMessage {
  name: string;
  wParam: number;
  position: Point;
}

const message = createMessageBuffer();
const editWindow = createWindowHandle('EDIT', { style: WS_POPUP | WS_VISIBLE | ES_MULTILINE, bounds: EDIT_BOUNDS });
const chainEndProcedure = koffi.register(() => 0, koffi.pointer(koffi.proto('LRESULT Hook(int, WPARAM, LPARAM)')));
let chainEndHook: Handle = null;
let inputMessages: InputMessage[] = [];

function pumpMessages(): void {
  while (PeekMessageW(message, null, 0, 0, PM_REMOVE)) {
    const { message: messageId, wParam, pt } = koffi.decode(message, 'MSG');
    const name = INPUT_MESSAGE_NAMES[messageId];
    if (name) inputMessages.push({ name, wParam: Number(BigInt.asIntN(32, BigInt(wParam))), position: pt });
    TranslateMessage(message);
    DispatchMessageW(message);
  }
}

function getWindowText(window: Handle): string {
  const buffer = Buffer.alloc(512 * 1024);
  SendMessageW(window, WM_GETTEXT, buffer.length / 2, buffer);
  return decodeWideString(buffer);
}

function findWindows(parent: Handle, className: string | null): WindowInfo[] {
  const windows: WindowInfo[] = [];
  for (let window = null; (window = FindWindowExW(parent, window, className, null));) {
    const rect = createEmptyRect();
    if (!IsWindowVisible(window) || !GetWindowRect(window, rect)) continue;
    windows.push({ text: getWindowText(window), bounds: convertRect(rect), children: findWindows(window, null) });
  }
  return windows;
}

function findTrayWindow(): bigint {
  return FindWindowExW(null, null, 'PcMouseControlTray', null);
}

const methods = {
  /** The events pass through the low-level hooks, as those of a device do. */
  sendInput: (records: InputRecord[], dwExtraInfo = 0) => records.forEach((record) => sendInput([record], dwExtraInfo)),
  /** Sets the position without a device event. */
  warpPointer: ({ x, y }: Point) => void SetCursorPos(x, y),
  getPointerPosition: () => getCursorPosition()!,
  listHeldVirtualKeys: () => [...Array(255).keys()].filter((virtualKey) => GetAsyncKeyState(virtualKey) < 0),

  /** Keeps mouse events from every hook that is installed now, as if Windows had removed those. */
  disableMouseHooks: () =>
    void (chainEndHook = SetWindowsHookExW(WH_MOUSE_LL, chainEndProcedure, GetModuleHandleW(null), 0)),
  enableMouseHooks: () => void UnhookWindowsHookEx(chainEndHook),
  /** Posts a message past the hooks, as some touchpad drivers do. */
  postMessage: (className: string, messageId: number, wParam: number) =>
    void PostMessageW(FindWindowExW(null, null, className, null), messageId, wParam, 0),
  announceDesktopSwitch: () => void NotifyWinEvent(EVENT_SYSTEM_DESKTOPSWITCH, editWindow, 0, 0),
  announceDisplayChange: () => void PostMessageW(findTrayWindow(), WM_DISPLAYCHANGE, 0, 0),

  /** Empties the edit window and gives it the focus. */
  resetEditWindow() {
    SetWindowTextW(editWindow, '');
    SetForegroundWindow(editWindow);
    pumpMessages();
    inputMessages = [];
  },
  /** Opens another window in front, which stays open. */
  openWindow(bounds: Rectangle, hasCaption: boolean) {
    const style = WS_POPUP | WS_VISIBLE | (hasCaption ? WS_CAPTION : 0);
    SetForegroundWindow(new NativeWindow({ name: 'Application' }, { style, bounds }, () => undefined).handle);
  },
  isEditWindowInFront: () => GetForegroundWindow() === editWindow,
  getEditText: () => (pumpMessages(), getWindowText(editWindow)),
  getInputMessages: () => (pumpMessages(), inputMessages),
  copyText(text: string) {
    SetWindowTextW(editWindow, text);
    SendMessageW(editWindow, EM_SETSEL, 0, 0x7fffffffn);
    SendMessageW(editWindow, WM_COPY, 0, null);
  },
  pasteText() {
    SetWindowTextW(editWindow, '');
    SendMessageW(editWindow, WM_PASTE, 0, null);
    return getWindowText(editWindow);
  },
  openClipboard: () => OpenClipboard(editWindow) !== 0,
  emptyClipboard: () => void EmptyClipboard(),
  closeClipboard: () => void CloseClipboard(),

  /** Returns the visible top-level windows of a class. */
  findWindows: (className: string) => findWindows(null, className),
  /** Sends what Explorer sends for `NOTIFYICON_VERSION_4`. */
  postTrayEvent: (event: number, { x, y }: Point) => void PostMessageW(findTrayWindow(), 0x8001, (y << 16) | x, event),
  /** Removes the companion's icon as a crash of Explorer would, and returns whether there was one. */
  removeTrayIcon() {
    const data = Buffer.alloc(976);
    data.writeUInt32LE(data.length, 0);
    data.writeBigUInt64LE(findTrayWindow(), 8);
    data.writeUInt32LE(1, 16);
    return Shell_NotifyIconW(NIM_DELETE, data) !== 0;
  },
  announceTaskbar: () => void PostMessageW(HWND_BROADCAST, RegisterWindowMessageW('TaskbarCreated'), 0, 0),

  readUserRegistry: (key: string, name: string) => readRegistryString({ root: HKEY_CURRENT_USER, key, name }),
  writeUserRegistryString: (key: string, name: string, text: string) =>
    writeRegistryString({ root: HKEY_CURRENT_USER, key, name }, text),
  writeUserRegistryBytes: (key: string, name: string, bytes: number[]) =>
    void RegSetKeyValueW(HKEY_CURRENT_USER, key, name, REG_BINARY, Buffer.from(bytes), bytes.length),
};

export type DriverMethods = typeof methods;

// Turns off the acceleration of relative moves.
SystemParametersInfoW(SPI_SETMOUSE, 0, [0, 0, 0], 0);
setInterval(pumpMessages, PUMP_INTERVAL_MS);
serveMethods(methods);
