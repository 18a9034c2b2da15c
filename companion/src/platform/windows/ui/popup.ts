import { COLORS } from '@pc-mouse-control/presentation/tokens';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import type { Point, Rectangle, Size } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import type { WindowsMonitor } from '../monitors';
import {
  createWindowHandle,
  NativeWindow,
  SetForegroundWindow,
  WM_CLOSE,
  WM_TIMER,
  WS_EX_NOACTIVATE,
  WS_EX_TOOLWINDOW,
  WS_EX_TOPMOST,
  WS_POPUP,
} from '../native-window';
import { convertToHandle, getLowWord, user32, type Handle, type IntPtr, type Rect } from '../win32';
import { Painter } from './painter';
import {
  CANCEL_BUTTON_ID,
  createButtonDrawing,
  type Button,
  type Label,
  type MeasureText,
  type PopupLayout,
} from './popup-layouts';
import { createIcon } from './vector-graphics';

const CS_DROPSHADOW = 0x20000;
const WS_EX_APPWINDOW = 0x40000;
const WS_TABSTOP = 0x10000;
const WS_CLIPCHILDREN = 0x02000000;
const WS_VISIBLE = 0x10000000;
const WS_CHILD = 0x40000000;
const SS_NOPREFIX = 0x80;
const SS_CENTERIMAGE = 0x200;
const SS_EDITCONTROL = 0x2000;
const SS_ENDELLIPSIS = 0x4000;
const BS_OWNERDRAW = 0xb;
const ODS_SELECTED = 0x1;
const ODS_FOCUS = 0x10;
const IDOK = 1;
const IDC_ARROW = 32512;
const HTCAPTION = 2;
const MA_NOACTIVATE = 3;
const WM_SETFOCUS = 0x7;
const WM_ERASEBKGND = 0x14;
const WM_MOUSEACTIVATE = 0x21;
const WM_DRAWITEM = 0x2b;
const WM_SETFONT = 0x30;
const WM_NCHITTEST = 0x84;
const WM_COMMAND = 0x111;
const WM_CTLCOLORBTN = 0x135;
const WM_CTLCOLORSTATIC = 0x138;
const WM_LBUTTONUP = 0x202;
const DWMWA_WINDOW_CORNER_PREFERENCE = 33;
const DWMWCP_ROUND = 2;

const DRAWITEMSTRUCT = koffi.struct('DRAWITEMSTRUCT', {
  CtlType: 'UINT',
  CtlID: 'UINT',
  itemID: 'UINT',
  itemAction: 'UINT',
  itemState: 'UINT',
  hwndItem: 'HWND',
  hDC: 'HANDLE',
  rcItem: 'RECT',
  itemData: 'uintptr_t',
});

const DwmSetWindowAttribute = koffi
  .load('dwmapi.dll')
  .func('LONG __stdcall DwmSetWindowAttribute(HWND, DWORD, const DWORD *, DWORD)');
const LoadCursorW = user32.func('HANDLE __stdcall LoadCursorW(HANDLE, uintptr_t)');
const SendMessageW = user32.func('LRESULT __stdcall SendMessageW(HWND, UINT, WPARAM, LPARAM)');
const SetDlgItemTextW = user32.func('BOOL __stdcall SetDlgItemTextW(HWND, int, str16)');
const GetDlgItem = user32.func('HWND __stdcall GetDlgItem(HWND, int)');
const GetFocus = user32.func('HWND __stdcall GetFocus()');
const SetFocus = user32.func('HWND __stdcall SetFocus(HWND)');
const IsDialogMessageW = user32.func('BOOL __stdcall IsDialogMessageW(HWND, MSG *)');

const POPUP_CLASS = {
  name: 'PcMouseControlPopup',
  style: CS_DROPSHADOW,
  cursor: LoadCursorW(null, IDC_ARROW),
  icon: createIcon(LOGO, COLORS.light, LOGO.width),
};

export interface PopupOptions {
  takesFocus: boolean;
  createLayout(measureText: MeasureText): PopupLayout;
  /** Returns the top left corner. `size` and `workArea` are physical pixels. */
  getPosition(size: Size, workArea: Rectangle): Point;
  /** Escape, Alt+F4 and a click on a popup without buttons count as `CANCEL_BUTTON_ID`. */
  handleButton(buttonId: number): void;
  timer?: { intervalMs: number; handleTick(): void };
}

/** A topmost window in the product's style. Its labels and buttons are system controls, so screen readers read them. */
export class Popup {
  private readonly painter: Painter;
  private readonly layout: PopupLayout;
  private readonly window: NativeWindow;
  private readonly labels = new Map<bigint, Label>();
  private readonly buttons = new Map<Handle, Button>();

  constructor(
    private readonly options: PopupOptions,
    monitor: WindowsMonitor,
  ) {
    this.painter = new Painter(monitor.scaleFactor);
    this.layout = options.createLayout((...args) => this.painter.measureText(...args));
    const size = this.painter.scaleBounds({ x: 0, y: 0, ...this.layout });
    const { x, y } = options.getPosition(size, monitor.workArea);
    const bounds = { ...size, x: Math.round(x), y: Math.round(y) };
    // Windows may refuse the focus to a background process, so a dialog must be reachable with Alt+Tab.
    const extendedStyle = WS_EX_TOPMOST | (options.takesFocus ? WS_EX_APPWINDOW : WS_EX_TOOLWINDOW | WS_EX_NOACTIVATE);
    this.window = new NativeWindow(
      POPUP_CLASS,
      { title: this.layout.title, style: WS_POPUP | WS_CLIPCHILDREN, extendedStyle, bounds },
      (...args) => this.handleMessage(...args),
    );
    // Windows 10 rejects the attribute and keeps square corners, like its other windows.
    DwmSetWindowAttribute(this.window.handle, DWMWA_WINDOW_CORNER_PREFERENCE, [DWMWCP_ROUND], koffi.sizeof('DWORD'));
    for (const label of this.layout.labels) this.addLabel(label);
    for (const button of this.layout.buttons) this.addButton(button);

    this.window.showTopmost(bounds);
    if (options.takesFocus) SetForegroundWindow(this.window.handle);
    if (options.timer) this.window.startTimer(options.timer.intervalMs);
  }

  setLabelText(labelId: number, text: string): void {
    SetDlgItemTextW(this.window.handle, labelId, text);
  }

  /** Handles Tab, the arrow keys, Enter and Escape. Returns whether `message` needs no further dispatch. */
  handleDialogMessage(message: Buffer): boolean {
    return this.options.takesFocus && IsDialogMessageW(this.window.handle, message) !== 0;
  }

  destroy(): void {
    this.window.destroy();
    this.painter.dispose();
  }

  private addControl(className: string, style: number, { id, text, bounds }: Label | Button): bigint {
    return createWindowHandle(className, {
      title: text,
      style: WS_CHILD | WS_VISIBLE | style,
      bounds: this.painter.scaleBounds(bounds),
      parent: this.window.handle,
      controlId: id,
    });
  }

  private addLabel(label: Label): void {
    const style = SS_NOPREFIX | (label.isSingleLine ? SS_CENTERIMAGE | SS_ENDELLIPSIS : SS_EDITCONTROL);
    const handle = this.addControl('STATIC', style, label);
    SendMessageW(handle, WM_SETFONT, this.painter.getFont(label.variant) ?? 0, 0);
    this.labels.set(handle, label);
  }

  private addButton(button: Button): void {
    this.buttons.set(this.addControl('BUTTON', BS_OWNERDRAW | WS_TABSTOP, button), button);
  }

  private handleMessage(message: number, wParam: IntPtr, lParam: IntPtr): IntPtr | undefined {
    switch (message) {
      case WM_ERASEBKGND:
        this.painter.paintDrawing(convertToHandle(wParam), this.layout, this.layout.background);
        return 1;
      case WM_CTLCOLORSTATIC:
      case WM_CTLCOLORBTN:
        this.painter.setTextColor(
          convertToHandle(wParam),
          this.labels.get(convertToHandle(lParam))?.color ?? 'onSurface',
        );
        return this.painter.getBrush(this.layout.background) ?? 0;
      case WM_DRAWITEM:
        this.drawButton(koffi.decode(convertToHandle(lParam), DRAWITEMSTRUCT));
        return 1;
      case WM_SETFOCUS:
        SetFocus(GetDlgItem(this.window.handle, CANCEL_BUTTON_ID));
        return 0;
      case WM_MOUSEACTIVATE:
        return this.options.takesFocus ? undefined : MA_NOACTIVATE;
      case WM_NCHITTEST:
        // A popup that stays can be dragged off what it covers.
        return this.buttons.size > 0 ? HTCAPTION : undefined;
      case WM_COMMAND:
        this.handleCommand(getLowWord(wParam));
        return 0;
      case WM_CLOSE:
        this.options.handleButton(CANCEL_BUTTON_ID);
        return 0;
      case WM_LBUTTONUP:
        if (this.buttons.size === 0) this.options.handleButton(CANCEL_BUTTON_ID);
        return 0;
      case WM_TIMER:
        this.options.timer?.handleTick();
        return 0;
      default:
        return undefined;
    }
  }

  /** Enter arrives as `IDOK`, because an owner-drawn button cannot be the default button. */
  private handleCommand(commandId: number): void {
    const buttonId = commandId === IDOK ? this.buttons.get(GetFocus())?.id : commandId;
    if (buttonId !== undefined) this.options.handleButton(buttonId);
  }

  private drawButton(item: { hwndItem: Handle; hDC: Handle; itemState: number; rcItem: Rect }): void {
    const button = this.buttons.get(item.hwndItem);
    if (button === undefined) return;
    const state = {
      isFocused: this.options.takesFocus && (item.itemState & ODS_FOCUS) !== 0,
      isPressed: (item.itemState & ODS_SELECTED) !== 0,
    };
    this.painter.paintDrawing(item.hDC, createButtonDrawing(button, state), this.layout.background);
    this.painter.drawCenteredText(item.hDC, button.text, 'action', button.color, item.rcItem);
  }
}
