import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { createX11Platform } from '../../../companion/src/platform/x11/x11-platform';
import { UnsupportedDesktopError } from '../../../companion/src/platform/companion-platform';
import { loadLibrary } from '../../../companion/src/platform/x11/native-library';
import { EventType, WindowClass } from '../../../companion/src/platform/x11/xcb/constants';
import { EventLoopConnection } from '../../../companion/src/platform/x11/xcb/event-loop-connection';
import { createWindow, queryPointer, sendEvent, writeProperty } from '../../../companion/src/platform/x11/xcb/windows';
import { XConnection } from '../../../companion/src/platform/x11/xcb/x-connection';
import { waitUntil } from '../../support/wait-until';
import { copyToClipboard, pasteFromClipboard } from './support/clipboard';
import { startPlatform, stopPlatform } from './support/platform-fixture';
import { openRecordingWindow } from './support/recording-window';
import { startWindowManager } from './support/window-manager';

const GET_OVERLAY_WINDOW_REQUEST = 7;
const SUBSTRUCTURE_REDIRECT_MASK = 1 << 20;

let display, platform;

beforeEach(async () => {
  ({ display, platform } = await startPlatform());
});

afterEach(() => stopPlatform({ display, platform }));

describe('an unsupported desktop', () => {
  test.each([
    ['no display', () => ({}), 'DISPLAY is not set'],
    ['a display that cannot be opened', () => ({ DISPLAY: 'not a display' }), 'could not be opened'],
    ['Wayland', () => ({ WAYLAND_DISPLAY: 'wayland-0' }), 'Wayland'],
    ['Wayland with Xwayland', () => ({ DISPLAY: display.name, XDG_SESSION_TYPE: 'wayland' }), 'Wayland'],
  ])('names %s', async (_, getEnvironment, expectedText) => {
    const creation = createX11Platform({ bundleDirectory: '', environment: getEnvironment() });
    await expect(creation).rejects.toThrow(UnsupportedDesktopError);
    await expect(creation).rejects.toThrow(expectedText);
  });

  test('names a missing library and its package', () => {
    expect(() => loadLibrary('libmissing.so.1', 'libmissing1')).toThrow(/libmissing\.so\.1.*package libmissing1/);
  });
});

test("an event listener's error is rethrown from the event loop, not from the next native call", async () => {
  const [receiver, sender] = [new EventLoopConnection(display.name), new XConnection(display.name)];
  const window = createWindow(receiver);
  queryPointer(receiver);
  receiver.events.on('event', () => {
    throw new Error('listener failed');
  });
  const scheduleImmediate = jest.spyOn(globalThis, 'setImmediate').mockImplementation();
  try {
    sendEvent(sender, window, 0, EventType.clientMessage, [window]);
    sender.close();
    await waitUntil(() => expect(scheduleImmediate).toHaveBeenCalled());
    expect(scheduleImmediate.mock.calls[0][0]).toThrow('listener failed');
    expect(() => queryPointer(receiver)).not.toThrow();
  } finally {
    scheduleImmediate.mockRestore();
    receiver.close();
  }
});

describe('monitors', () => {
  test('are the whole screen at first', () => {
    const bounds = { x: 0, y: 0, width: 1920, height: 1080 };
    expect(platform.desktop.getMonitors()).toMatchObject([{ bounds, scaleFactor: 1, isPrimary: true }]);
  });

  test('follow RandR', async () => {
    const handleChange = jest.fn();
    platform.desktop.events.on('monitorsChange', handleChange);
    await display.runTool('xrandr', '--setmonitor', 'LEFT', '1000/300x1080/300+0+0', 'screen');
    await display.runTool('xrandr', '--setmonitor', '*RIGHT', '920/300x700/200+1000+80', 'none');

    await waitUntil(() =>
      expect(platform.desktop.getMonitors()).toMatchObject([
        { id: 'RIGHT', bounds: { x: 1000, y: 80, width: 920, height: 700 }, isPrimary: true },
        { id: 'LEFT', bounds: { x: 0, y: 0, width: 1000, height: 1080 }, isPrimary: false },
      ]),
    );
    expect(handleChange).toHaveBeenCalled();
  });
});

test('a full-screen window in front is detected', async () => {
  await startWindowManager(display);
  await openRecordingWindow(display);
  const window = await waitUntil(() => display.runXdotool('getactivewindow'));
  expect(platform.desktop.isFullScreenAppInFront()).toBe(false);

  const connection = new XConnection(display.name);
  const fields = [
    Number(window),
    connection.getAtom('_NET_WM_STATE'),
    1,
    connection.getAtom('_NET_WM_STATE_FULLSCREEN'),
  ];
  sendEvent(connection, connection.rootWindow, SUBSTRUCTURE_REDIRECT_MASK, EventType.clientMessage, fields);
  connection.close();
  await waitUntil(() => expect(platform.desktop.isFullScreenAppInFront()).toBe(true));
});

describe('a window that covers the screen', () => {
  let connection;
  afterEach(() => connection.close());

  function coverScreen(windowClassName) {
    connection = new XConnection(display.name);
    const bounds = { x: 0, y: 0, width: 1920, height: 1080 };
    const window = createWindow(connection, { bounds, windowClass: WindowClass.inputOutput });
    writeProperty(connection, window, connection.getAtom('WM_CLASS'), 'STRING', Buffer.from(windowClassName));
    connection.send(connection.xcb.mapWindow, window);
    connection.query(connection.xcb.getGeometry, window);
  }

  test.each([
    ['i3lock', true],
    ['game', false],
  ])('of class %s is a lock screen: %s', (windowClassName, expected) => {
    coverScreen(windowClassName);
    expect(platform.desktop.isScreenLocked()).toBe(expected);
  });

  test("is no lock screen if it is a compositor's overlay", () => {
    connection = new XConnection(display.name);
    const composite = connection.requireExtension('Composite');
    const reply = connection.queryExtensionRequest(composite, GET_OVERLAY_WINDOW_REQUEST, [connection.rootWindow]);
    expect(queryPointer(connection).window).toBe(reply.readUInt32LE(8));
    expect(platform.desktop.isScreenLocked()).toBe(false);
  });

  test('ends a capture if it is a lock screen', async () => {
    const [handleInput, handleEnd] = [jest.fn(), jest.fn()];
    platform.capture.events.on('input', handleInput);
    platform.capture.events.on('captureEnd', handleEnd);
    platform.capture.startCapture();
    await waitUntil(async () => {
      platform.capture.extendWatchdog();
      await display.runXdotool('key', 'F9');
      expect(handleInput).toHaveBeenCalled();
    });
    platform.capture.extendWatchdog();
    coverScreen('xscreensaver');
    await waitUntil(() => expect(handleEnd).toHaveBeenCalledWith('screenLocked'));
  });
});

describe('the clipboard', () => {
  const LONGEST_TEXT = '世'.repeat(MAX_TEXT_LENGTH);

  test('is empty without an owner', async () => {
    expect(await platform.clipboard.readText()).toEqual({ kind: 'empty' });
  });

  test.each([
    ['text', 'Größe 🙂\r\nB', { kind: 'text', text: 'Größe 🙂\nB' }],
    ['text at the limit', LONGEST_TEXT, { kind: 'text', text: LONGEST_TEXT }],
    ['text just over the limit', 'a'.repeat(MAX_TEXT_LENGTH + 1), { kind: 'tooLarge' }],
    ['text that its owner sends in chunks', 'a'.repeat(16 * 1024 * 1024), { kind: 'tooLarge' }],
  ])('reads %s', async (_, text, expected) => {
    await copyToClipboard(display, text);
    expect(await platform.clipboard.readText()).toEqual(expected);
  });

  test('has no text while it holds an image', async () => {
    await copyToClipboard(display, Buffer.alloc(16 * 1024 * 1024), 'image/png');
    expect(await platform.clipboard.readText()).toEqual({ kind: 'empty' });
  });

  test('is empty when its owner never answers, and does not block meanwhile', async () => {
    const owner = await copyToClipboard(display, 'text');
    owner.kill('SIGSTOP');
    const read = platform.clipboard.readText();
    expect(await Promise.race([read, new Promise((resolve) => setImmediate(resolve, 'pending'))])).toBe('pending');
    expect(await read).toEqual({ kind: 'empty' });
  });

  test.each(['Größe 🙂\nB', LONGEST_TEXT])('serves written text %# to other programs and to itself', async (text) => {
    await platform.clipboard.writeText(text);
    expect(await pasteFromClipboard(display)).toBe(text);
    expect(await platform.clipboard.readText()).toEqual({ kind: 'text', text });
  });

  test('each copy by another program alters the change count, and a write does not', async () => {
    await platform.clipboard.writeText('own text');
    const changeCount = platform.clipboard.getChangeCount();
    await platform.clipboard.writeText('own text');
    await copyToClipboard(display, 'own text');
    await waitUntil(() => expect(platform.clipboard.getChangeCount()).toBe(changeCount + 1));
  });
});
