import { createNanoEvents } from 'nanoevents';
import path from 'node:path';
import { WorkerInputCapture } from '../capture/worker-input-capture';
import type { CompanionPlatform } from '../companion-platform';
import type { Tray } from '../shell';
import { disableQuickEdit } from './console-mode';
import { dpapiSecretProtector } from './dpapi-secret-protector';
import { enablePerMonitorDpiAwareness } from './dpi-awareness';
import { createInjectionMarker } from './input/input-records';
import { WindowsInjector } from './input/windows-injector';
import { WM_NULL } from './native-window';
import { UiThread } from './ui/ui-thread';
import { user32 } from './win32';
import { createWindowsAutostart } from './windows-autostart';
import { createWindowsClipboard } from './windows-clipboard';
import { WindowsDesktop } from './windows-desktop';
import { createWindowsFirewall } from './windows-firewall';
import { WindowsPrompts } from './windows-prompts';
import { createWindowsShell } from './windows-shell';

const PostThreadMessageW = user32.func('BOOL __stdcall PostThreadMessageW(DWORD, UINT, WPARAM, LPARAM)');

function createTray(uiThread: UiThread): Tray {
  const events: Tray['events'] = createNanoEvents();
  uiThread.events.on('trayCommand', (command) => events.emit(command));
  return { events, setStatus: (status) => uiThread.send('setTrayStatus', status) };
}

/** Starts two threads: one for the input hooks, and one for the tray icon, the prompts and the clipboard. */
export async function createWindowsPlatform(options: { bundleDirectory: string }): Promise<CompanionPlatform> {
  const { bundleDirectory } = options;
  enablePerMonitorDpiAwareness();
  const desktop = new WindowsDesktop();
  const injectionMarker = createInjectionMarker();

  const uiThread = await UiThread.start(path.join(bundleDirectory, 'windows-ui.worker.mjs'));
  uiThread.events.on('displayChange', () => desktop.refreshMonitors());
  const capture = await WorkerInputCapture.create({
    workerPath: path.join(bundleDirectory, 'windows-capture.worker.mjs'),
    platformData: injectionMarker,
    wakeWorker: (threadId) => PostThreadMessageW(threadId, WM_NULL, 0, 0),
  }).catch(async (error: unknown) => {
    await uiThread.close();
    throw error;
  });

  const injector = new WindowsInjector(injectionMarker);
  const restoreConsoleMode = disableQuickEdit();

  async function closePlatform(): Promise<void> {
    process.off('exit', closePlatform);
    injector.close();
    restoreConsoleMode();
    await Promise.all([capture.close(), uiThread.close()]);
  }
  // Node joins its workers on exit, and cannot interrupt one that waits for a window message.
  process.on('exit', closePlatform);

  return {
    desktop,
    capture,
    injector,
    clipboard: createWindowsClipboard(uiThread),
    shell: createWindowsShell(uiThread),
    prompts: new WindowsPrompts(uiThread),
    secretProtector: dpapiSecretProtector,
    tray: createTray(uiThread),
    autostart: createWindowsAutostart(bundleDirectory),
    firewall: createWindowsFirewall(uiThread),
    close: closePlatform,
  };
}
