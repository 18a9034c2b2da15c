import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { mkdir, readFile, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitUntil } from '../../support/wait-until';
import {
  MENU_CLASS,
  POPUP_CLASS,
  SCREEN,
  START_TIMEOUT_MS,
  startWindowsDesktop,
  type PlatformHost,
  type WindowsDesktop,
} from './support/windows-desktop';

let desktop: WindowsDesktop;
let host: PlatformHost;

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  host = await desktop.startPlatformHost();
}, START_TIMEOUT_MS);
afterAll(() => desktop.stop());

beforeEach(async () => {
  await desktop.resetEditWindow();
  await host.clearEvents();
});

function waitForEvents(name: string, expected: unknown[]) {
  return waitUntil(async () => expect(await host.getEvents(name)).toEqual(expected));
}

describe('desktop', () => {
  test('lists the monitor in physical pixels', async () => {
    expect(await host.callPlatform('desktop', 'getMonitors')).toEqual([
      { id: expect.stringMatching(/^\w{16}$/), name: 'Display 1', bounds: SCREEN, scaleFactor: 1, isPrimary: true },
    ]);
  });

  test.each([
    ['without a caption that covers the monitor', SCREEN, false, true],
    ['with a caption that covers the monitor', SCREEN, true, false],
    ['that leaves part of the monitor free', { ...SCREEN, width: 900 }, false, false],
  ])('full-screen detection of a window %s', async (_name, bounds, hasCaption, expected) => {
    await desktop.driver.openWindow(bounds, hasCaption);
    expect(await host.callPlatform('desktop', 'isFullScreenAppInFront')).toBe(expected);
  });

  test('the default desktop is not locked', async () => {
    expect(await host.callPlatform('desktop', 'isScreenLocked')).toBe(false);
  });

  test('a process that exits without closing the platform does not hang', async () => {
    const secondHost = await desktop.startPlatformHost();
    await secondHost.exitWithoutClosing();
    expect(await secondHost.process.exitCode).toBe(0);
  });
});

describe('clipboard', () => {
  test("reads another program's text with LF line ends", async () => {
    await desktop.driver.copyText('Größe 🙂\r\nB');
    expect(await host.callPlatform('clipboard', 'readText')).toEqual({ kind: 'text', text: 'Größe 🙂\nB' });
  });

  test('another program pastes written text with CRLF line ends', async () => {
    await host.callPlatform('clipboard', 'writeText', 'A 🙂\nB');
    expect(await desktop.driver.pasteText()).toBe('A 🙂\r\nB');
  });

  test('refuses text over the limit', async () => {
    await host.callPlatform('clipboard', 'writeText', 'x'.repeat(10 * MAX_TEXT_LENGTH));
    expect(await host.callPlatform('clipboard', 'readText')).toEqual({ kind: 'tooLarge' });
  });

  test('is empty without text', async () => {
    await waitUntil(async () => expect(await desktop.driver.openClipboard()).toBe(true));
    await desktop.driver.emptyClipboard();
    await desktop.driver.closeClipboard();
    expect(await host.callPlatform('clipboard', 'readText')).toEqual({ kind: 'empty' });
  });

  test("another program's change alters the change count", async () => {
    const changeCount = await host.callPlatform('clipboard', 'getChangeCount');
    await waitUntil(async () => expect(await desktop.driver.openClipboard()).toBe(true));
    await desktop.driver.emptyClipboard();
    await desktop.driver.closeClipboard();
    expect(await host.callPlatform('clipboard', 'getChangeCount')).not.toBe(changeCount);
  });

  test('a write waits for a program that has the clipboard open', async () => {
    await waitUntil(async () => expect(await desktop.driver.openClipboard()).toBe(true));
    const write = host.callPlatform('clipboard', 'writeText', 'delayed');
    await waitForTimeout(100);
    await desktop.driver.closeClipboard();
    await write;
    expect(await desktop.driver.pasteText()).toBe('delayed');
  });

  test('a read fails when the clipboard stays open', async () => {
    await waitUntil(async () => expect(await desktop.driver.openClipboard()).toBe(true));
    await expect(host.callPlatform('clipboard', 'readText')).rejects.toThrow('stayed open');
    await desktop.driver.closeClipboard();
  });
});

describe('secrets', () => {
  test('another process of the same user recovers a protected secret', async () => {
    const protectedText = (await host.callPlatform('secretProtector', 'protectSecret', 'sécret')) as string;
    expect(Buffer.from(protectedText, 'base64').includes('cret')).toBe(false);
    const secondHost = await desktop.startPlatformHost();
    expect(await secondHost.callPlatform('secretProtector', 'unprotectSecret', protectedText)).toBe('sécret');
    await secondHost.process.stop();
  });

  test('damaged text throws', async () => {
    await expect(host.callPlatform('secretProtector', 'unprotectSecret', 'AAAA')).rejects.toThrow('CryptUnprotectData');
  });
});

describe('shell', () => {
  test("the directories are the user's known folders", async () => {
    expect(await host.callPlatform('shell', 'getDownloadsDirectory')).toMatch(/^C:\\users\\.+\\Downloads$/);
    expect(await host.callPlatform('shell', 'getDefaultDataDirectory')).toMatch(/\\AppData\\Local\\Pc Mouse Control$/);
  });

  test.each(['file:///C:/windows/notepad.exe', 'C:\\windows\\notepad.exe'])('the link %s is refused', async (url) => {
    await expect(host.callPlatform('shell', 'openLink', url)).rejects.toThrow('unsupported scheme');
  });

  test('the window opens in the program that is registered as Edge', async () => {
    const key = 'Software\\Microsoft\\Windows\\CurrentVersion\\App Paths\\msedge.exe';
    await desktop.driver.writeUserRegistryString(key, '', 'C:\\windows\\system32\\winemine.exe');
    await host.callPlatform('shell', 'openWindow', 'http://127.0.0.1:1/');
    await desktop.waitForWindows('WineMine', 1);
  });

  test('a file whose path has spaces and a comma is shown in Explorer', async () => {
    await mkdir(path.join(desktop.wine.driveDirectory, 'a b, c'));
    await writeFile(path.join(desktop.wine.driveDirectory, 'a b, c/d.txt'), '');
    await host.callPlatform('shell', 'showInFileManager', 'C:\\a b, c\\d.txt');
    await waitUntil(async () =>
      expect(await desktop.driver.findWindows('ExplorerWClass')).toMatchObject([{ text: 'a b, c' }]),
    );
  });

  // Wine has no alternate data streams, and so rejects the name as a FAT drive does.
  test('marking a file on a drive without streams leaves it intact', async () => {
    const filePath = path.join(desktop.wine.driveDirectory, 'photo.jpg');
    await writeFile(filePath, 'content');
    await utimes(filePath, 1_000_000, 1_000_000);
    await host.callPlatform('shell', 'markAsDownloaded', 'C:\\photo.jpg');
    expect(await readFile(filePath, 'utf8')).toBe('content');
    expect((await stat(filePath)).mtimeMs).toBe(1_000_000_000);
  });
});

describe('autostart', () => {
  const RUN_KEY = 'Software\\Microsoft\\Windows\\CurrentVersion\\Run';
  const APPROVAL_KEY = 'Software\\Microsoft\\Windows\\CurrentVersion\\Explorer\\StartupApproved\\Run';
  const VALUE_NAME = 'Pc Mouse Control';

  test('enabling registers a command without a console window, and disabling removes it', async () => {
    await host.callPlatform('autostart', 'setEnabled', true);
    expect(await host.callPlatform('autostart', 'isEnabled')).toBe(true);
    expect(await desktop.driver.readUserRegistry(RUN_KEY, VALUE_NAME)).toMatch(
      /^"[^"]+\\conhost\.exe" --headless "[^"]+\\node\.exe" "[^"]+\\main\.mjs" --no-open$/,
    );
    await host.callPlatform('autostart', 'setEnabled', false);
    expect(await host.callPlatform('autostart', 'isEnabled')).toBe(false);
    expect(await desktop.driver.readUserRegistry(RUN_KEY, VALUE_NAME)).toBeNull();
  });

  test('an entry that Task Manager disabled is off until it is enabled again', async () => {
    await host.callPlatform('autostart', 'setEnabled', true);
    await desktop.driver.writeUserRegistryBytes(APPROVAL_KEY, VALUE_NAME, [3, 0, 0, 0]);
    expect(await host.callPlatform('autostart', 'isEnabled')).toBe(false);
    await host.callPlatform('autostart', 'setEnabled', true);
    expect(await host.callPlatform('autostart', 'isEnabled')).toBe(true);
  });
});

describe('tray icon', () => {
  const NIN_SELECT = 0x400;

  beforeEach(() => host.callPlatform('tray', 'setStatus', { text: 'Ready', isPaused: false, isControlling: false }));

  test('comes back after Explorer restarts', async () => {
    await waitUntil(async () => expect(await desktop.driver.removeTrayIcon()).toBe(true));
    expect(await desktop.driver.removeTrayIcon()).toBe(false);
    await desktop.driver.announceTaskbar();
    await waitUntil(async () => expect(await desktop.driver.removeTrayIcon()).toBe(true));
  });

  test('a click opens the window', async () => {
    await desktop.driver.postTrayEvent(NIN_SELECT, { x: 0, y: 0 });
    await waitForEvents('open', [null]);
  });

  test.each([
    ['KeyO', 'open'],
    ['KeyP', 'togglePause'],
    ['KeyQ', 'quit'],
  ])('the menu item with the access key %s emits %s', async (code, eventName) => {
    await desktop.openTrayMenu();
    await desktop.sendKeys(code);
    await waitForEvents(eventName, [null]);
  });

  test('the menu works again after Escape dismissed it', async () => {
    await desktop.openTrayMenu();
    await desktop.sendKeys('Escape');
    await desktop.waitForWindows(MENU_CLASS, 0);
    await desktop.openTrayMenu();
    await desktop.sendKeys('KeyP');
    await waitForEvents('togglePause', [null]);
  });
});

describe('prompts', () => {
  async function openApproval(timeoutMs = 60_000) {
    await host.requestApproval('Tom & Ann’s phone', timeoutMs);
    return (await desktop.waitForWindows(POPUP_CLASS, 1))[0]!;
  }

  async function readLabels() {
    const [popup] = await desktop.waitForWindows(POPUP_CLASS, 1);
    return popup!.children.map((child) => child.text).join('\n');
  }

  afterEach(() => desktop.waitForWindows(POPUP_CLASS, 0));

  test('the approval names the device, counts down and closes when the request is aborted', async () => {
    await openApproval();
    expect(await readLabels()).toContain('Let Tom & Ann’s phone control this PC?');
    await waitUntil(async () => expect(await readLabels()).toMatch(/Denied in 5\d s/));
    await host.abortApproval();
    await waitForEvents('approval', [false]);
  });

  test.each([
    ['Allow', true],
    ['Deny', false],
  ])('a click on %s answers %s', async (text, expected) => {
    await desktop.clickButton(await openApproval(), text);
    await waitForEvents('approval', [expected]);
  });

  test.each([
    [['Enter'], false],
    [['Space'], false],
    [['Escape'], false],
    [['Tab', 'Enter'], true],
  ])('the keys %j answer %s', async (codes, expected) => {
    await openApproval();
    await waitUntil(async () => expect(await desktop.driver.isEditWindowInFront()).toBe(false));
    await desktop.sendKeys(...codes);
    await waitForEvents('approval', [expected]);
  });

  test('an unanswered approval is denied at its timeout', async () => {
    await host.requestApproval('Phone', 500);
    await waitForEvents('approval', [false]);
  });

  test('the sharing indicator leaves the focus alone, and reports Stop', async () => {
    await host.showIndicator('Pixel');
    const [indicator] = await desktop.waitForWindows(POPUP_CLASS, 1);
    expect(indicator!.text).toBe('Sharing your screen with Pixel');
    expect(await desktop.driver.isEditWindowInFront()).toBe(true);
    await desktop.clickButton(indicator!, 'Stop');
    await waitForEvents('stop', ['Pixel']);
  });

  test('the sharing indicator still works after a display change', async () => {
    await host.showIndicator('Pixel');
    await desktop.waitForWindows(POPUP_CLASS, 1);
    await desktop.driver.announceDisplayChange();
    // The UI thread answers this request after it has handled the change.
    await host.callPlatform('clipboard', 'readText');
    await desktop.clickButton((await desktop.waitForWindows(POPUP_CLASS, 1))[0]!, 'Stop');
    await waitForEvents('stop', ['Pixel']);
    expect(await host.getEvents('monitorsChange')).toEqual([]);
  });

  test('hiding the sharing indicator does not report Stop', async () => {
    await host.showIndicator('Pixel');
    await desktop.waitForWindows(POPUP_CLASS, 1);
    await host.hideIndicator();
    await desktop.waitForWindows(POPUP_CLASS, 0);
    expect(await host.getEvents('stop')).toEqual([]);
  });

  test('a notice replaces the previous one, takes no focus and disappears by itself', async () => {
    await host.callPlatform('prompts', 'showNotice', 'First');
    await host.callPlatform('prompts', 'showNotice', 'Second');
    await waitUntil(async () => expect(await readLabels()).toContain('Second'));
    expect(await desktop.driver.isEditWindowInFront()).toBe(true);
  });
});
