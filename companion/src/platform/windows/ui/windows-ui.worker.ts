import { parentPort, receiveMessageOnPort } from 'node:worker_threads';
import { enablePerMonitorDpiAwareness } from '../dpi-awareness';
import {
  createMessageBuffer,
  DispatchMessageW,
  NativeWindow,
  WM_CLOSE,
  WM_DISPLAYCHANGE,
  WS_EX_TOOLWINDOW,
  WS_POPUP,
} from '../native-window';
import { createWin32Error, ole32, shell32, user32, type IntPtr } from '../win32';
import { readClipboard, writeClipboard } from './clipboard-access';
import { PromptWindows } from './prompt-windows';
import { TrayIcon } from './tray-icon';
import { WAKE_MESSAGE, type UiMethods, type UiReport, type UiRequest } from './ui-messages';
import { shutDownGraphics } from './vector-graphics';

const WM_SETTINGCHANGE = 0x1a;
const WM_DPICHANGED = 0x2e0;
const COINIT_APARTMENTTHREADED = 0x2;
const COINIT_DISABLE_OLE1DDE = 0x4;
const SW_SHOWNORMAL = 1;
const MAX_SHELL_EXECUTE_ERROR = 32;

const CoUninitialize = ole32.func('void __stdcall CoUninitialize()');
const CoInitializeEx = ole32.func('LONG __stdcall CoInitializeEx(void *, DWORD)');
const ShellExecuteW = shell32.func('intptr_t __stdcall ShellExecuteW(HWND, str16, str16, str16, str16, int)');
const GetMessageW = user32.func('BOOL __stdcall GetMessageW(_Out_ MSG *, HWND, UINT, UINT)');
const TranslateMessage = user32.func('BOOL __stdcall TranslateMessage(const MSG *)');
const PostQuitMessage = user32.func('void __stdcall PostQuitMessage(int)');

if (parentPort === null) throw new Error('the UI worker was started on the main thread');
const port = parentPort;

function sendReport(report: UiReport): void {
  port.postMessage(report);
}

function openUri(uri: string): void {
  const result = Number(ShellExecuteW(null, null, uri, null, null, SW_SHOWNORMAL));
  if (result <= MAX_SHELL_EXECUTE_ERROR) throw createWin32Error('ShellExecuteW', result);
}

function runRequests(): void {
  for (let entry = receiveMessageOnPort(port); entry !== undefined; entry = receiveMessageOnPort(port)) {
    const { requestId, method, args } = entry.message as UiRequest;
    try {
      sendReport({ type: 'result', requestId, result: Reflect.apply(methods[method], undefined, args) });
    } catch (error) {
      sendReport({ type: 'error', requestId, error });
    }
  }
}

/** Requests run here and not in the message loop, because an open menu or a window drag runs a loop of its own. */
function handleMessage(message: number, wParam: IntPtr, lParam: IntPtr): number | undefined {
  switch (message) {
    case WAKE_MESSAGE:
      runRequests();
      return 0;
    case WM_CLOSE:
      sendReport({ type: 'trayCommand', command: 'quit' });
      return 0;
    case WM_DISPLAYCHANGE:
    case WM_DPICHANGED:
      prompts.reopenAll();
      sendReport({ type: 'displayChange' });
      return 0;
    // A new scale on a secondary monitor may be announced only as a change of its work area.
    case WM_SETTINGCHANGE:
      sendReport({ type: 'displayChange' });
      return 0;
    default:
      tray.handleMessage(message, wParam, lParam);
      return undefined;
  }
}

enablePerMonitorDpiAwareness();
// `ShellExecuteW` can delegate to shell extensions, which need a single-threaded apartment.
CoInitializeEx(null, COINIT_APARTMENTTHREADED | COINIT_DISABLE_OLE1DDE);

// A hidden top-level window, since a message-only window receives no broadcasts.
const window = new NativeWindow(
  { name: 'PcMouseControlTray' },
  { style: WS_POPUP, extendedStyle: WS_EX_TOOLWINDOW },
  handleMessage,
);
const tray = new TrayIcon(window.handle, (command) => sendReport({ type: 'trayCommand', command }));
const prompts = new PromptWindows((promptId, isAllowed) => sendReport({ type: 'promptAnswer', promptId, isAllowed }));
const methods: UiMethods = {
  readClipboard: () => readClipboard(window.handle),
  writeClipboard: (text) => writeClipboard(window.handle, text),
  openUri,
  setTrayStatus: (status) => tray.setStatus(status),
  showApproval: (promptId, deviceName, timeoutMs) => prompts.showApproval(promptId, deviceName, timeoutMs),
  showIndicator: (promptId, deviceName) => prompts.showIndicator(promptId, deviceName),
  closePrompt: (promptId) => prompts.closePrompt(promptId),
  showNotice: (text) => prompts.showNotice(text),
  quitThread: () => PostQuitMessage(0),
};

sendReport({ type: 'ready', windowHandle: window.handle });
const message = createMessageBuffer();
try {
  while (GetMessageW(message, null, 0, 0) > 0) {
    if (prompts.handleDialogMessage(message)) continue;
    TranslateMessage(message);
    DispatchMessageW(message);
  }
} finally {
  prompts.closeAll();
  tray.remove();
  window.destroy();
  shutDownGraphics();
  CoUninitialize();
}
