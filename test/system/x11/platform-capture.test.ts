import { spawnSync } from 'node:child_process';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitUntil } from '../../support/wait-until';
import { startPlatform, stopPlatform } from './support/platform-fixture';
import { openRecordingWindow } from './support/recording-window';

const START = { x: 900, y: 500 };
// X keycodes, which xdotool presses as physical keys.
const KEY = { digit7: 16, q: 24, e: 26, y: 29, a: 38, grave: 49, space: 65, capsLock: 66, numLock: 77, pad1: 87 };
const RIGHT_ALT = 108;

let display, platform, window, inputs, motions, endReasons, watchdogTimer;

beforeEach(async () => {
  ({ display, platform } = await startPlatform());
  window = await openRecordingWindow(display);
  [inputs, motions, endReasons] = [[], [], []];
  platform.capture.events.on('input', (message) => inputs.push(message));
  platform.capture.events.on('localMotion', (motion) => motions.push(motion));
  platform.capture.events.on('captureEnd', (reason) => endReasons.push(reason));
  await display.warpPointer(START.x, START.y);
});

afterEach(async () => {
  clearInterval(watchdogTimer);
  await stopPlatform({ display, platform });
});

/** Returns once the grab exists: only a captured key is reported. */
async function startCapture() {
  platform.capture.startCapture();
  clearInterval(watchdogTimer);
  watchdogTimer = setInterval(() => platform.capture.extendWatchdog(), 50);
  inputs.length = 0;
  await waitUntil(async () => {
    await typeKeys('F9');
    expect(inputs).not.toEqual([]);
  });
  await synchronizeInput();
}

/** Waits until all earlier captured input has been reported, and returns it. */
async function synchronizeInput() {
  await display.runXdotool('click', '--delay', 0, 9);
  await waitUntil(() => expect(inputs.at(-1)).toEqual({ t: 'button', b: 'forward', down: false }));
  return inputs.splice(0).slice(0, -2);
}

async function stopCapture(position = { x: 10, y: 10 }) {
  platform.capture.stopCapture(position);
  await waitUntil(async () => expect(await display.getPointerPosition()).toEqual(position));
}

async function readText() {
  return (await synchronizeInput()).map((message) => message.text).join('');
}

const typeKeys = (...keys) => display.runXdotool('key', ...keys);

describe('the mouse', () => {
  test('reports the part of a move that the screen edge stopped', async () => {
    await display.movePointerBy(2000, 5);
    const expected = { position: { x: 1919, y: 505 }, delta: { x: 2000, y: 5 }, isButtonHeld: false };
    await waitUntil(() => expect(motions).toEqual([expected]));
  });

  test('reports a held button with a move', async () => {
    await display.runXdotool('mousedown', 1, 'mousemove_relative', 1, 0);
    await waitUntil(() => expect(motions).toMatchObject([{ isButtonHeld: true }]));
  });

  test('is reported in order and reaches no window during a capture', async () => {
    await startCapture();
    await display.runXdotool('mousemove_relative', '--', -5000, 7, 'click', 3, 'click', 5, 'click', 6, 'click', 8);

    expect(await synchronizeInput()).toEqual([
      { t: 'move', dx: -5000, dy: 7 },
      { t: 'button', b: 'right', down: true },
      { t: 'button', b: 'right', down: false },
      { t: 'scroll', dx: 0, dy: 1 },
      { t: 'scroll', dx: -1, dy: 0 },
      { t: 'button', b: 'back', down: true },
      { t: 'button', b: 'back', down: false },
    ]);
    expect(await display.getPointerPosition()).toEqual(START);
    expect(window.getButtons()).toEqual([]);
  });

  test('is back at the return position after a capture', async () => {
    await startCapture();
    await stopCapture({ x: 30, y: 40 });
    await display.runXdotool('click', 1);
    await waitUntil(() => expect(window.getButtons()).toContain('+1@30,40'));
  });

  test('stays captured when the screen shrinks past its position', async () => {
    await startCapture();
    await display.runTool('xrandr', '--output', 'screen', '--off', '--fb', '800x400');
    await waitUntil(async () => {
      await display.runXdotool('click', 1);
      expect(inputs).toContainEqual({ t: 'button', b: 'left', down: false });
    });
    expect(endReasons).toEqual([]);
  });

  test('is not captured while another program has a grab', async () => {
    // A press starts an implicit grab for the window under the pointer.
    await display.runXdotool('mousedown', 1);
    platform.capture.startCapture();
    await waitUntil(() => expect(endReasons).toEqual(['grabFailed']));
  });
});

describe('text', () => {
  test.each([
    ['AltGr', [`${RIGHT_ALT}+${KEY.q}`, `${RIGHT_ALT}+${KEY.e}`, `${RIGHT_ALT}+${KEY.digit7}`], '@€{'],
    ['a dead key and a letter', [KEY.grave, KEY.e], 'ê'],
    ['a dead key and a capital', [KEY.grave, `shift+${KEY.e}`], 'Ê'],
    ['a dead key and Space', [KEY.grave, KEY.space], '^'],
    ['Caps Lock', [KEY.capsLock, KEY.a, KEY.capsLock, KEY.a], 'Aa'],
    ['the keypad', [KEY.pad1, KEY.numLock, KEY.pad1], '1'],
  ])('with %s follows the German layout', async (_, keys, expectedText) => {
    await display.runTool('setxkbmap', 'de');
    await startCapture();
    await typeKeys(...keys);
    expect(await readText()).toBe(expectedText);
  });

  test('with AltGr has no modifier', async () => {
    await display.runTool('setxkbmap', 'de');
    await startCapture();
    await typeKeys(`${RIGHT_ALT}+${KEY.q}`);
    expect((await synchronizeInput())[0]).toEqual({ t: 'key', code: 'KeyQ', text: '@', mods: [], down: true });
  });

  test('of a shortcut is the letter of the layout', async () => {
    await display.runTool('setxkbmap', 'de');
    await startCapture();
    await typeKeys(`ctrl+${KEY.y}`);
    expect(await synchronizeInput()).toContainEqual({ t: 'key', code: 'KeyY', text: 'z', mods: ['ctrl'], down: true });
  });

  test('loses a pending accent at a crossing', async () => {
    await display.runTool('setxkbmap', 'de');
    await startCapture();
    await typeKeys(KEY.grave);
    await synchronizeInput();
    await stopCapture();
    await startCapture();
    await typeKeys(KEY.e);
    expect(await readText()).toBe('e');
  });

  test('follows a new keymap from the next key', async () => {
    await startCapture();
    await typeKeys(KEY.y);
    expect(await readText()).toBe('y');
    await display.runTool('setxkbmap', 'de');
    await typeKeys(KEY.y);
    expect(await readText()).toBe('z');
  });

  test('follows a switch between the layouts of one keymap', async () => {
    await display.runTool('setxkbmap', '-layout', 'us,ru', '-option', 'grp:caps_toggle');
    await startCapture();
    platform.injector.setKey('CapsLock', true);
    platform.injector.setKey('CapsLock', false);
    await typeKeys('Cyrillic_ef');
    expect(await readText()).toBe('ф');
  });

  test('outside the Basic Multilingual Plane is whole', async () => {
    await display.runTool('xmodmap', '-e', `keycode ${KEY.q} = U1F642`);
    await startCapture();
    await typeKeys(KEY.q);
    expect(await readText()).toBe('🙂');
  });
});

describe('keys', () => {
  test('without text carry their code', async () => {
    await startCapture();
    await typeKeys('Return');
    expect(await synchronizeInput()).toEqual([
      { t: 'key', code: 'Enter', text: '', mods: [], down: true },
      { t: 'key', code: 'Enter', text: '', mods: [], down: false },
    ]);
  });

  test('repeat as further presses', async () => {
    await startCapture();
    await display.runXdotool('keydown', KEY.a);
    await waitUntil(() => expect(inputs.length).toBeGreaterThan(3));
    expect(inputs.slice(0, 3)).toEqual(Array(3).fill({ t: 'key', code: 'KeyA', text: 'a', mods: [], down: true }));
  });

  test('follow a remapping of Caps Lock to Ctrl', async () => {
    await display.runTool('setxkbmap', '-option', 'ctrl:nocaps');
    await startCapture();
    await typeKeys(KEY.capsLock);
    expect((await synchronizeInput())[0]).toMatchObject({ code: 'ControlLeft', mods: ['ctrl'] });
  });

  test('of the pause hotkey can be released in any order', async () => {
    const handleHotkey = jest.fn();
    platform.capture.events.on('pauseHotkey', handleHotkey);
    await display.runXdotool('keydown', 'ctrl', 'alt', 'p', 'keyup', 'p', 'alt', 'ctrl');
    await display.runXdotool('keydown', 'ctrl', 'alt', 'p', 'keyup', 'ctrl', 'alt', 'p', 'key', 'p');
    await startCapture();
    await typeKeys('a');

    expect((await synchronizeInput())[0]).toMatchObject({ text: 'a', mods: [] });
    expect(handleHotkey).toHaveBeenCalledTimes(2);
  });

  test('Ctrl+Alt+P is the pause hotkey, which the focused window does not get', async () => {
    const handleHotkey = jest.fn();
    platform.capture.events.on('pauseHotkey', handleHotkey);
    await typeKeys('ctrl+alt+p', 'a');
    await waitUntil(() => expect(window.getKeys()).toContain('-a'));
    await waitUntil(() => expect(handleHotkey).toHaveBeenCalledTimes(1));
    expect(window.getKeys()).not.toContain('+p');
  });
});

describe('a capture ends', () => {
  test('on the escape chord, whose Backspace never repeats on the PC', async () => {
    await display.runTool('xset', 'r', 'rate', '50', '50');
    await startCapture();
    await display.runXdotool('keydown', 'ctrl+alt+BackSpace');
    await waitUntil(() => expect(endReasons).toEqual(['escapeChord']));
    await waitForTimeout(300);
    await display.runXdotool('keyup', 'ctrl+alt+BackSpace');

    await waitUntil(async () => {
      await typeKeys('a');
      expect(window.getText()).toMatch(/^a+$/);
    });
  });

  test('by the watchdog while the main thread is blocked', async () => {
    await startCapture();
    const script = 'until xdotool mousemove 7 7 getmouselocation | grep -q "x:7 "; do sleep 0.05; done';
    const result = spawnSync('sh', ['-c', script], { env: display.environment, timeout: 20_000 });

    expect(result.status).toBe(0);
    await waitUntil(() => expect(endReasons).toEqual(['watchdog']));
  });
});

test("the companion's own input is not captured", async () => {
  const handleHotkey = jest.fn();
  platform.capture.events.on('pauseHotkey', handleHotkey);
  platform.injector.movePointer({ x: 1919, y: 5 });
  for (const isDown of [true, false]) {
    for (const code of ['ControlLeft', 'AltLeft', 'KeyP']) platform.injector.setKey(code, isDown);
  }
  await startCapture();
  platform.injector.setButton('left', true);
  platform.injector.setButton('left', false);
  platform.injector.scrollWheel(0, 2);
  platform.injector.typeText('Aé');

  expect(await synchronizeInput()).toEqual([]);
  expect(motions).toEqual([]);
  expect(handleHotkey).not.toHaveBeenCalled();
});
