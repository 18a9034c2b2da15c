import { PROMPT_TEXT } from '@pc-mouse-control/presentation/companion-prompt-text';
import { COLORS } from '@pc-mouse-control/presentation/tokens';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import { createRectanglePath, type Drawing } from '@pc-mouse-control/presentation/vectors/drawing';
import type { Point } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { listMonitors } from '../monitors';
import { PostMessageW, SetForegroundWindow, WM_APP, WM_NULL } from '../native-window';
import { getHighWord, getLowWord, shell32, user32, type Handle, type IntPtr } from '../win32';
import type { TrayCommand, TrayStatus } from './ui-messages';
import { createIcon } from './vector-graphics';

const NIM_ADD = 0;
const NIM_MODIFY = 1;
const NIM_DELETE = 2;
const NIM_SETFOCUS = 3;
const NIM_SETVERSION = 4;
const NIF_MESSAGE = 0x1;
const NIF_ICON = 0x2;
const NIF_TIP = 0x4;
const NIF_SHOWTIP = 0x80;
const NOTIFYICON_VERSION_4 = 4;
const NIN_SELECT = 0x400;
const NIN_KEYSELECT = 0x401;
const WM_CONTEXTMENU = 0x7b;
const MSGFLT_ALLOW = 1;
const MF_STRING = 0x0;
const MF_GRAYED = 0x1;
const MF_CHECKED = 0x8;
const MF_SEPARATOR = 0x800;
const TPM_RIGHTBUTTON = 0x2;
const TPM_NONOTIFY = 0x80;
const TPM_RETURNCMD = 0x100;

const CALLBACK_MESSAGE = WM_APP + 1;
const ICON_ID = 1;
const ICON_SIZE = 16;
const MAX_TOOLTIP_LENGTH = 127;
/** A double click selects the icon twice, and so does Enter. */
const REPEATED_SELECTION_INTERVAL_MS = 1_000;
/** Each item's id is its index plus 1, because 0 means that the menu was dismissed. */
const MENU_ITEMS: { command: TrayCommand; text: string }[] = [
  { command: 'open', text: '&Open' },
  { command: 'togglePause', text: '&Pause sharing' },
  { command: 'quit', text: '&Quit' },
];
const PAUSED_DRAWING: Drawing = {
  ...LOGO,
  shapes: [
    { d: createRectanglePath(0, 0, 48, 48, 14), fill: 'outline' },
    { d: createRectanglePath(15, 12, 6, 24, 2) + createRectanglePath(27, 12, 6, 24, 2), fill: 'onPrimary' },
  ],
};

const NOTIFYICONDATAW = koffi.struct('NOTIFYICONDATAW', {
  cbSize: 'DWORD',
  hWnd: 'HWND',
  uID: 'UINT',
  uFlags: 'UINT',
  uCallbackMessage: 'UINT',
  hIcon: 'HANDLE',
  szTip: koffi.array('char16_t', 128, 'String'),
  dwState: 'DWORD',
  dwStateMask: 'DWORD',
  szInfo: koffi.array('char16_t', 256, 'String'),
  uVersion: 'UINT',
  szInfoTitle: koffi.array('char16_t', 64, 'String'),
  dwInfoFlags: 'DWORD',
  guidItem: 'GUID',
  hBalloonIcon: 'HANDLE',
});

const Shell_NotifyIconW = shell32.func('BOOL __stdcall Shell_NotifyIconW(DWORD, const NOTIFYICONDATAW *)');
const RegisterWindowMessageW = user32.func('UINT __stdcall RegisterWindowMessageW(str16)');
const ChangeWindowMessageFilterEx = user32.func(
  'BOOL __stdcall ChangeWindowMessageFilterEx(HWND, UINT, DWORD, void *)',
);
const DestroyIcon = user32.func('BOOL __stdcall DestroyIcon(HANDLE)');
const CreatePopupMenu = user32.func('HANDLE __stdcall CreatePopupMenu()');
const AppendMenuW = user32.func('BOOL __stdcall AppendMenuW(HANDLE, UINT, uintptr_t, str16)');
const SetMenuDefaultItem = user32.func('BOOL __stdcall SetMenuDefaultItem(HANDLE, UINT, UINT)');
const TrackPopupMenuEx = user32.func('BOOL __stdcall TrackPopupMenuEx(HANDLE, UINT, int, int, HWND, void *)');
const GetForegroundWindow = user32.func('HWND __stdcall GetForegroundWindow()');
const DestroyMenu = user32.func('BOOL __stdcall DestroyMenu(HANDLE)');

const TASKBAR_CREATED_MESSAGE: number = RegisterWindowMessageW('TaskbarCreated');

/** Indigo while ready, amber while another device has the pointer, and grey with a pause sign while paused. */
function createStatusIcon({ isPaused, isControlling }: TrayStatus): Handle {
  const scaleFactor = listMonitors().find(({ isPrimary }) => isPrimary)?.scaleFactor ?? 1;
  const colors = isControlling ? { ...COLORS.light, primary: COLORS.light.activeEdge } : COLORS.light;
  return createIcon(isPaused ? PAUSED_DRAWING : LOGO, colors, Math.round(ICON_SIZE * scaleFactor));
}

/** The notification area icon. `window` must be a top-level window, which passes its messages to `handleMessage`. */
export class TrayIcon {
  private status: TrayStatus = { text: '', isPaused: false, isControlling: false };
  private lastSelectionMs = -Infinity;

  constructor(
    private readonly window: Handle,
    private readonly reportCommand: (command: TrayCommand) => void,
  ) {
    // Explorer cannot otherwise reach a companion that runs elevated.
    ChangeWindowMessageFilterEx(window, TASKBAR_CREATED_MESSAGE, MSGFLT_ALLOW, null);
  }

  setStatus(status: TrayStatus): void {
    this.status = status;
    this.showIcon();
  }

  /** Adds the icon if Explorer does not know it: at first, after Explorer restarted, or when it was not yet running. */
  showIcon(): void {
    const data = {
      ...this.getIdentity(),
      uFlags: NIF_MESSAGE | NIF_ICON | NIF_TIP | NIF_SHOWTIP,
      uCallbackMessage: CALLBACK_MESSAGE,
      hIcon: createStatusIcon(this.status),
      szTip: `${PROMPT_TEXT.windowTitle}\n${this.status.text}`.trim().slice(0, MAX_TOOLTIP_LENGTH),
      uVersion: NOTIFYICON_VERSION_4,
    };
    if (!Shell_NotifyIconW(NIM_MODIFY, data)) Shell_NotifyIconW(NIM_ADD, data);
    Shell_NotifyIconW(NIM_SETVERSION, data);
    // Explorer keeps its own copy.
    DestroyIcon(data.hIcon);
  }

  handleMessage(message: number, wParam: IntPtr, lParam: IntPtr): void {
    if (message === TASKBAR_CREATED_MESSAGE) this.showIcon();
    if (message !== CALLBACK_MESSAGE) return;
    const event = getLowWord(lParam);
    if (event === NIN_SELECT || event === NIN_KEYSELECT) this.handleSelection();
    // The anchor's coordinates are signed.
    if (event === WM_CONTEXTMENU)
      this.showMenu({ x: (getLowWord(wParam) << 16) >> 16, y: (getHighWord(wParam) << 16) >> 16 });
  }

  remove(): void {
    Shell_NotifyIconW(NIM_DELETE, this.getIdentity());
  }

  private getIdentity(): { cbSize: number; hWnd: Handle; uID: number } {
    return { cbSize: koffi.sizeof(NOTIFYICONDATAW), hWnd: this.window, uID: ICON_ID };
  }

  private handleSelection(): void {
    if (performance.now() - this.lastSelectionMs < REPEATED_SELECTION_INTERVAL_MS) return;
    this.lastSelectionMs = performance.now();
    this.reportCommand('open');
  }

  private showMenu({ x, y }: Point): void {
    const menu: Handle = CreatePopupMenu();
    AppendMenuW(menu, MF_GRAYED, 0, (this.status.text || PROMPT_TEXT.windowTitle).replaceAll('&', '&&'));
    AppendMenuW(menu, MF_SEPARATOR, 0, null);
    MENU_ITEMS.forEach(({ command, text }, index) => {
      AppendMenuW(menu, command === 'togglePause' && this.status.isPaused ? MF_CHECKED : MF_STRING, index + 1, text);
    });
    SetMenuDefaultItem(menu, 1, 0);
    // Without these two calls around it, a click elsewhere does not dismiss the menu.
    SetForegroundWindow(this.window);
    const itemId: number = TrackPopupMenuEx(
      menu,
      TPM_RETURNCMD | TPM_NONOTIFY | TPM_RIGHTBUTTON,
      x,
      y,
      this.window,
      null,
    );
    PostMessageW(this.window, WM_NULL, 0, 0);
    DestroyMenu(menu);
    const item = MENU_ITEMS[itemId - 1];
    if (item !== undefined) this.reportCommand(item.command);
    // Escape leaves the keyboard focus in the hidden window.
    else if (GetForegroundWindow() === this.window) Shell_NotifyIconW(NIM_SETFOCUS, this.getIdentity());
  }
}
