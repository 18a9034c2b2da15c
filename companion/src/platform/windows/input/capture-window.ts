import type { Point } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import {
  NativeWindow,
  WM_CLOSE,
  WM_DISPLAYCHANGE,
  WM_TIMER,
  WS_EX_NOACTIVATE,
  WS_EX_TOOLWINDOW,
  WS_EX_TOPMOST,
  WS_POPUP,
} from '../native-window';
import { subscribeToSessionChanges, WM_WTSSESSION_CHANGE } from '../screen-lock';
import { user32, type Handle, type IntPtr } from '../win32';
import { WM_MOUSEHWHEEL, WM_MOUSEWHEEL } from './mouse-decoder';

const WS_EX_LAYERED = 0x80000;
const LWA_ALPHA = 0x2;
/** A window with an alpha of 0 is transparent to the mouse, and would not get to choose the cursor. */
const MINIMUM_ALPHA = 1;
const WM_SETCURSOR = 0x20;
const WM_INPUT = 0xff;
const HID_USAGE_PAGE_GENERIC = 0x1;
const HID_USAGE_GENERIC_MOUSE = 0x2;
const RIDEV_REMOVE = 0x1;
const RIDEV_INPUTSINK = 0x100;
const EVENT_SYSTEM_FOREGROUND = 0x3;
const EVENT_SYSTEM_DESKTOPSWITCH = 0x20;
const WINEVENT_OUTOFCONTEXT = 0x0;

const RAWINPUTDEVICE = koffi.struct('RAWINPUTDEVICE', {
  usUsagePage: 'WORD',
  usUsage: 'WORD',
  dwFlags: 'DWORD',
  hwndTarget: 'HWND',
});
koffi.proto('void __stdcall WinEventProc(HANDLE, DWORD, HWND, LONG, LONG, DWORD, DWORD)');

const SetLayeredWindowAttributes = user32.func(
  'BOOL __stdcall SetLayeredWindowAttributes(HWND, DWORD, uint8_t, DWORD)',
);
const SetCursor = user32.func('HANDLE __stdcall SetCursor(HANDLE)');
const GetMessageExtraInfo = user32.func('LPARAM __stdcall GetMessageExtraInfo()');
const RegisterRawInputDevices = user32.func(
  'BOOL __stdcall RegisterRawInputDevices(const RAWINPUTDEVICE *, UINT, UINT)',
);
const SetWinEventHook = user32.func(
  'HANDLE __stdcall SetWinEventHook(DWORD, DWORD, HANDLE, WinEventProc *, DWORD, DWORD, DWORD)',
);
const UnhookWinEvent = user32.func('BOOL __stdcall UnhookWinEvent(HANDLE)');

export interface CaptureWindowHandlers {
  handleDisplayChange(): void;
  handleForegroundChange(): void;
  /** The input moved to or from another desktop, or the session was locked, unlocked or disconnected. */
  handleDesktopSwitch(): void;
  handleRawInput(): void;
  handleTimeout(): void;
  /** Some touchpad and mouse drivers bypass the hooks, and send their scrolling to the window under the cursor. */
  handleWheel(message: number, mouseData: number, extraInfo: IntPtr): void;
}

function subscribeToWinEvent(event: number, handleEvent: () => void): () => void {
  const procedure = koffi.register(() => handleEvent(), 'WinEventProc *');
  const hook: Handle = SetWinEventHook(event, event, null, procedure, 0, 0, WINEVENT_OUTOFCONTEXT);
  return () => {
    UnhookWinEvent(hook);
    koffi.unregister(procedure);
  };
}

/**
 * The capture thread's window. It receives the system's notifications, and hides the cursor by lying under it:
 * unlike a replaced system cursor, that cannot outlast a crash.
 */
export class CaptureWindow {
  private readonly window: NativeWindow;
  private readonly unsubscribers: (() => void)[];

  constructor(private readonly handlers: CaptureWindowHandlers) {
    this.window = new NativeWindow(
      { name: 'PcMouseControlCapture' },
      { style: WS_POPUP, extendedStyle: WS_EX_TOPMOST | WS_EX_TOOLWINDOW | WS_EX_NOACTIVATE | WS_EX_LAYERED },
      (message, wParam) => this.handleMessage(message, wParam),
    );
    SetLayeredWindowAttributes(this.window.handle, 0, MINIMUM_ALPHA, LWA_ALPHA);
    this.unsubscribers = [
      subscribeToSessionChanges(this.window.handle),
      subscribeToWinEvent(EVENT_SYSTEM_FOREGROUND, handlers.handleForegroundChange),
      subscribeToWinEvent(EVENT_SYSTEM_DESKTOPSWITCH, handlers.handleDesktopSwitch),
    ];
  }

  hideCursorAt(position: Point): void {
    this.window.showTopmost({ ...position, width: 1, height: 1 });
  }

  showCursor(): void {
    this.window.hide();
  }

  setRawInputEnabled(isEnabled: boolean): void {
    const device = {
      usUsagePage: HID_USAGE_PAGE_GENERIC,
      usUsage: HID_USAGE_GENERIC_MOUSE,
      dwFlags: isEnabled ? RIDEV_INPUTSINK : RIDEV_REMOVE,
      hwndTarget: isEnabled ? this.window.handle : null,
    };
    RegisterRawInputDevices(device, 1, koffi.sizeof(RAWINPUTDEVICE));
  }

  startTimeout(delayMs: number): void {
    this.window.startTimer(delayMs);
  }

  destroy(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.window.destroy();
  }

  private handleMessage(message: number, wParam: IntPtr): number | undefined {
    switch (message) {
      case WM_SETCURSOR:
        SetCursor(null);
        return 1;
      case WM_CLOSE:
        return 0;
      case WM_MOUSEWHEEL:
      case WM_MOUSEHWHEEL:
        this.handlers.handleWheel(message, Number(BigInt.asUintN(32, BigInt(wParam))), GetMessageExtraInfo());
        return 0;
      case WM_TIMER:
        this.window.stopTimer();
        this.handlers.handleTimeout();
        break;
      case WM_INPUT:
        this.handlers.handleRawInput();
        break;
      case WM_DISPLAYCHANGE:
        this.handlers.handleDisplayChange();
        break;
      case WM_WTSSESSION_CHANGE:
        this.handlers.handleDesktopSwitch();
    }
    return undefined;
  }
}
