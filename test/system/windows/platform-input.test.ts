import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import { createMoveRecord, createTextRecords } from '../../../companion/src/platform/windows/input/input-records';
import { waitUntil } from '../../support/wait-until';
import { MOUSE_FLAGS, VIRTUAL_KEYS } from './support/device-input';
import {
  CAPTURE_WINDOW_CLASS,
  SCREEN,
  START_TIMEOUT_MS,
  startWindowsDesktop,
  type PlatformHost,
  type WindowsDesktop,
} from './support/windows-desktop';

const START = { x: 300, y: 200 };
const ANCHOR = { x: 640, y: 400 };
const WM_MOUSEWHEEL = 0x20a;
const TOUCH_EXTRA_INFO = 0xff515780;

let desktop: WindowsDesktop;
let host: PlatformHost;

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  host = await desktop.startPlatformHost();
}, START_TIMEOUT_MS);
afterAll(() => desktop.stop());

beforeEach(async () => {
  await desktop.resetEditWindow();
  // Wine can report a warp late, as a move of its own, so the positioning repeats until the last move is the intended one.
  await waitUntil(async () => {
    await desktop.driver.warpPointer({ x: START.x - 1, y: START.y });
    await host.clearEvents();
    await desktop.moveMouseBy(1, 0);
    const assertAtStart = async () =>
      expect((await host.getEvents('localMotion')).at(-1)).toMatchObject({ position: START });
    await waitUntil(assertAtStart, 1_000);
  }, 20_000);
  await host.clearEvents();
});
afterEach(() => stopCapture());

async function startCapture() {
  await host.callPlatform('capture', 'startCapture');
  await desktop.waitForWindows(CAPTURE_WINDOW_CLASS, 1);
}

async function stopCapture(position = START) {
  await host.callPlatform('capture', 'stopCapture', position);
  await desktop.waitForWindows(CAPTURE_WINDOW_CLASS, 0);
}

/** Sends the mouse events that Windows synthesizes from a tap. */
function tapTouchScreen(position: Point) {
  const clickRecords = [MOUSE_FLAGS.leftDown, MOUSE_FLAGS.leftUp].map((dwFlags) => ({ mi: { dwFlags } }));
  return desktop.driver.sendInput([createMoveRecord(position, SCREEN), ...clickRecords], TOUCH_EXTRA_INFO);
}

function waitForEvents(name: string, expected: unknown[]) {
  return waitUntil(async () => expect(await host.getEvents(name)).toEqual(expected));
}

function waitForCapturedText(expected: string) {
  return waitUntil(async () => {
    const messages = (await host.getEvents('input')) as InputMessage[];
    expect(messages.map((message) => (message.t === 'key' ? message.text : '')).join('')).toBe(expected);
  });
}

function waitForEditText(expected: string) {
  return waitUntil(async () => expect(await desktop.driver.getEditText()).toBe(expected));
}

describe('local motion', () => {
  test('includes the part of a move that the edge stopped', async () => {
    await desktop.moveMouseBy(1000, 0);
    const position = { x: SCREEN.width - 1, y: START.y };
    await waitForEvents('localMotion', [{ position, delta: { x: 1000, y: 0 }, isButtonHeld: false }]);
  });

  test('is reported again after the hook stopped receiving events', async () => {
    await desktop.driver.disableMouseHooks();
    await waitUntil(async () => {
      await desktop.moveMouseBy(1, 0);
      await desktop.moveMouseBy(-1, 0);
      expect(await host.getEvents('localMotion')).not.toEqual([]);
    });
    await desktop.driver.enableMouseHooks();
  });

  test('excludes a tap on the edge of a touch screen', async () => {
    await tapTouchScreen({ x: SCREEN.width - 1, y: START.y });
    await desktop.moveMouseBy(-5, 0);
    const position = { x: SCREEN.width - 6, y: START.y };
    await waitForEvents('localMotion', [{ position, delta: { x: -5, y: 0 }, isButtonHeld: false }]);
  });

  test('reports a button only while it is held', async () => {
    await desktop.sendMouseEvents('leftDown');
    await desktop.moveMouseBy(1, 0);
    await desktop.sendMouseEvents('leftUp');
    await desktop.moveMouseBy(1, 0);
    const expected = [true, false].map((isButtonHeld) => expect.objectContaining({ isButtonHeld }));
    await waitForEvents('localMotion', expected);
  });
});

describe('capture', () => {
  test('reports exact deltas while the pointer rests under the cursor-hiding window', async () => {
    await startCapture();
    await desktop.moveMouseBy(7, -3);
    await desktop.moveMouseBy(-2000, 900);
    await waitForEvents('input', [
      { t: 'move', dx: 7, dy: -3 },
      { t: 'move', dx: -2000, dy: 900 },
    ]);
    await desktop.waitForPointer(ANCHOR);
    expect(await desktop.driver.findWindows(CAPTURE_WINDOW_CLASS)).toMatchObject([{ bounds: ANCHOR }]);
  });

  test('returns the pointer to the given position', async () => {
    await startCapture();
    await stopCapture({ x: 1279, y: 17 });
    await desktop.waitForPointer({ x: 1279, y: 17 });
  });

  test('reports buttons and fine scrolling, and the focused window gets none of it', async () => {
    await startCapture();
    await desktop.sendMouseEvents('rightDown', 'rightUp');
    await desktop.driver.sendInput([
      { mi: { dwFlags: MOUSE_FLAGS.extraDown, mouseData: 1 } },
      { mi: { dwFlags: MOUSE_FLAGS.extraUp, mouseData: 1 } },
      { mi: { dwFlags: MOUSE_FLAGS.wheel, mouseData: -30 } },
      { mi: { dwFlags: MOUSE_FLAGS.horizontalWheel, mouseData: 240 } },
    ]);
    await waitForEvents('input', [
      { t: 'button', b: 'right', down: true },
      { t: 'button', b: 'right', down: false },
      { t: 'button', b: 'back', down: true },
      { t: 'button', b: 'back', down: false },
      { t: 'scroll', dx: 0, dy: 0.25 },
      { t: 'scroll', dx: 2, dy: 0 },
    ]);
    expect(await desktop.driver.getInputMessages()).toEqual([]);
  });

  test('a tap on a touch screen reaches the PC, and is not reported', async () => {
    await startCapture();
    await tapTouchScreen({ x: 100, y: 700 });
    await desktop.moveMouseBy(7, -3);
    await waitForEvents('input', [{ t: 'move', dx: 7, dy: -3 }]);
    expect(await desktop.driver.getInputMessages()).toMatchObject([{ name: 'leftDown' }, { name: 'leftUp' }]);
  });

  test('reports scrolling that a driver posts to the window under the cursor', async () => {
    await startCapture();
    await desktop.driver.postMessage(CAPTURE_WINDOW_CLASS, WM_MOUSEWHEEL, (-30 << 16) >>> 0);
    await waitForEvents('input', [{ t: 'scroll', dx: 0, dy: 0.25 }]);
  });

  test('resolves Shift, Caps Lock, the keypad and key repeat', async () => {
    await startCapture();
    await desktop.sendKeys('+ShiftLeft', 'KeyA', 'Digit1', '-ShiftLeft', 'CapsLock', 'KeyB', 'CapsLock', 'KeyC');
    await desktop.sendKeys('NumLock', 'Numpad7', 'NumLock', '+KeyD', '+KeyD', '+KeyD', '-KeyD');
    await waitForCapturedText('A!Bc7ddd');
    expect(await desktop.driver.getEditText()).toBe('');
  });

  test("joins another program's Unicode packets into whole characters", async () => {
    await startCapture();
    await desktop.driver.sendInput(createTextRecords('é🙂漢'));
    await waitForCapturedText('é🙂漢');
    expect(await host.getEvents('input')).toContainEqual(expect.objectContaining({ text: '🙂' }));
  });

  test('Shift held across a crossing is released on both sides', async () => {
    await desktop.sendKeys('+ShiftLeft');
    await startCapture();
    await desktop.sendKeys('-ShiftLeft', 'KeyA');
    await waitForCapturedText('a');
    await stopCapture();
    await desktop.sendKeys('KeyA');
    await waitForEditText('a');
  });

  test('the escape chord returns the pointer and leaves no key held', async () => {
    await startCapture();
    await desktop.sendKeys('+ControlLeft', '+AltLeft', 'Backspace', '-AltLeft', '-ControlLeft');
    await waitForEvents('captureEnd', ['escapeChord']);
    await desktop.waitForPointer(START);
    expect(await desktop.driver.getInputMessages()).toEqual([]);
    expect(await desktop.driver.listHeldVirtualKeys()).toEqual([]);
  });

  test('the watchdog returns the pointer while the main thread hangs', async () => {
    await startCapture();
    let isBlocked = true;
    const unblocked = host.blockMainThread(4_000).then(() => (isBlocked = false));
    await desktop.waitForPointer(START);
    expect(isBlocked).toBe(true);
    await unblocked;
    await waitForEvents('captureEnd', ['watchdog']);
  });

  test('a desktop switch ends the capture and forgets the keys whose release it hides', async () => {
    await startCapture();
    await desktop.sendKeys('+ShiftLeft');
    await desktop.driver.announceDesktopSwitch();
    await waitForEvents('captureEnd', ['screenLocked']);
    await desktop.waitForPointer(START);
    await startCapture();
    await desktop.sendKeys('KeyA');
    await waitForCapturedText('a');
  });

  test('Ctrl+Alt+P is reported outside a capture, and the focused window gets no P', async () => {
    await desktop.sendKeys('+ControlLeft', '+AltLeft', 'KeyP', '-AltLeft', '-ControlLeft');
    await waitForEvents('pauseHotkey', [null]);
    expect(await desktop.driver.getInputMessages()).not.toContainEqual(expect.objectContaining({ wParam: 0x50 }));
  });

  test("the platform's own input is not captured, and reaches the focused window", async () => {
    await host.callPlatform('injector', 'movePointer', { x: SCREEN.width - 1, y: 300 });
    await startCapture();
    await host.callPlatform('injector', 'typeText', 'own');
    await desktop.sendKeys('KeyX');
    await waitForCapturedText('x');
    await waitForEditText('own');
    expect(await host.getEvents('localMotion')).toEqual([]);
  });
});

describe('injection', () => {
  async function getMessages(name: string) {
    return (await desktop.driver.getInputMessages()).filter((message) => message.name === name);
  }

  test.each([
    { x: 37, y: 111 },
    { x: 641, y: 399 },
    { x: 1203, y: 757 },
  ])('a click lands on the exact pixel %j', async (position) => {
    await host.callPlatform('injector', 'movePointer', position);
    await host.callPlatform('injector', 'setButton', 'left', true);
    await host.callPlatform('injector', 'setButton', 'left', false);
    await waitUntil(async () => expect(await getMessages('leftUp')).toMatchObject([{ position }]));
  });

  test('any Unicode text is typed exactly, also while Shift is held', async () => {
    await host.callPlatform('injector', 'setKey', 'ShiftLeft', true);
    await host.callPlatform('injector', 'typeText', 'Größe 🙂\nмир');
    await host.callPlatform('injector', 'setKey', 'ShiftLeft', false);
    await waitForEditText('Größe 🙂\r\nмир');
  });

  test('text of several batches is typed exactly, before a later key', async () => {
    const text = 'Größe 🙂 '.repeat(24);
    await host.callPlatform('injector', 'typeText', text);
    for (const isDown of [true, false]) await host.callPlatform('injector', 'setKey', 'KeyA', isDown);
    await waitForEditText(`${text}a`);
  });

  test('physical keys edit the text, and an unknown code is ignored', async () => {
    for (const code of ['KeyA', 'KeyC', 'ArrowLeft', 'NoSuchKey', 'KeyB']) {
      for (const isDown of [true, false]) await host.callPlatform('injector', 'setKey', code, isDown);
    }
    await waitForEditText('abc');
    expect(await getMessages('keyDown')).toContainEqual(expect.objectContaining({ wParam: VIRTUAL_KEYS.ArrowLeft }));
  });

  test('scrolling down is a negative wheel delta', async () => {
    await host.callPlatform('injector', 'scrollWheel', 0, 0.5);
    await waitUntil(async () => expect(await getMessages('wheel')).toMatchObject([{ wParam: -60 << 16 }]));
  });
});
