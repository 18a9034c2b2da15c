import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import fc from 'fast-check';
import type { CaptureCommand } from '../../capture/capture-messages';
import { CaptureStateMachine } from '../../capture/capture-state-machine';
import { KeyboardDecoder, type KeyboardLayout } from './keyboard-decoder';

/** The virtual key, scan code and flags that Windows gives the hook. */
const KEYS: Record<string, [number, number, number?]> = {
  backspace: [0x08, 0x0e],
  capsLock: [0x14, 0x3a],
  escape: [0x1b, 0x01],
  space: [0x20, 0x39],
  keypadHome: [0x24, 0x47],
  keypadEnter: [0x0d, 0x1c, 1],
  e: [0x45, 0x12],
  eWithoutScanCode: [0x45, 0],
  p: [0x50, 0x19],
  q: [0x51, 0x10],
  z: [0x5a, 0x15],
  rightShift: [0xa1, 0x36, 1],
  simulatedShift: [0xa0, 0x22a],
  ctrl: [0xa2, 0x1d],
  simulatedCtrl: [0xa2, 0x21d],
  alt: [0xa4, 0x38],
  rightAlt: [0xa5, 0x38, 1],
  circumflex: [0xdc, 0x29],
  unknown: [0xff, 0x6f],
};
const ALT_GRAPH_DOWN = ['+simulatedCtrl', '+rightAlt'];
const ALT_GRAPH_UP = ['-simulatedCtrl', '-rightAlt'];

/** Part of the German layout: each key's plain, Shift and AltGr characters. */
function createGermanLayout(): KeyboardLayout {
  const characters: Record<number, string> = {
    0x08: '\b',
    0x1b: '\x1b',
    0x20: ' ',
    0x45: 'eE€',
    0x51: 'qQ@',
    0x5a: 'zZ',
  };
  const compositions: Record<string, string> = { e: 'ê', E: 'Ê', ' ': '^' };
  let isAccentPending = false;
  return {
    getScanCode: (virtualKey) => (virtualKey === 0x45 ? 0x12 : 0),
    translateKey({ virtualKey, isShiftHeld, isAltGraphHeld }) {
      const character = virtualKey === 0xdc ? '^' : characters[virtualKey]?.[isAltGraphHeld ? 2 : Number(isShiftHeld)];
      if (character === undefined) return { text: '', isDeadKey: false };
      const text = isAccentPending ? (compositions[character] ?? `^${character}`) : character;
      isAccentPending = character === '^' && !isAccentPending;
      return { text, isDeadKey: isAccentPending };
    },
  };
}

function createKeyboard({ isCapturing = true } = {}) {
  const keys: KeyMessage[] = [];
  const reportTypes: string[] = [];
  const commands: CaptureCommand[] = [];
  const locallyHeldKeys = new Set<number>();
  const stateMachine = new CaptureStateMachine(
    { acquireInput: () => ({ x: 0, y: 0 }), releaseInput: () => undefined },
    {
      receiveCommand: () => commands.shift(),
      sendReport(report) {
        reportTypes.push(report.type);
        if (report.type === 'input' && report.message.t === 'key') keys.push(report.message);
      },
      getWatchdogDeadlineMs: () => 1000,
      getTimeMs: () => 0,
    },
  );
  const decoder = new KeyboardDecoder({
    layout: createGermanLayout(),
    isVirtualKeyDown: (virtualKey) => locallyHeldKeys.has(virtualKey),
    handleKey: (event) => stateMachine.handleKey(event),
  });

  function sendEvent(isDown: boolean, [vkCode, scanCode, flags = 0]: [number, number, number?]) {
    const disposition = decoder.handleHookEvent(isDown ? 0x100 : 0x101, { vkCode, scanCode, flags });
    if (disposition === 'pass') locallyHeldKeys[isDown ? 'add' : 'delete'](vkCode);
    return disposition;
  }
  function startCapture() {
    commands.push({ type: 'start', captureId: 1 });
    stateMachine.update();
  }
  if (isCapturing) startCapture();

  return {
    decoder,
    reportTypes,
    locallyHeldKeys,
    startCapture,
    sendEvent,
    /** `+name` is a press, `-name` a release, and `name` both. Returns the dispositions. */
    sendKeys: (...strokes: string[]) =>
      strokes.flatMap(
        (stroke) =>
          ({ '+': [true], '-': [false] })[stroke[0]!]?.map((isDown) => sendEvent(isDown, KEYS[stroke.slice(1)]!)) ??
          [true, false].map((isDown) => sendEvent(isDown, KEYS[stroke]!)),
      ),
    getPresses: () => keys.filter((key) => key.down).map(({ code, text, mods }) => ({ code, text, mods })),
    getText: () => keys.map((key) => key.text).join(''),
  };
}

describe('AltGr', () => {
  test('selects text, and its simulated Ctrl makes no shortcut', () => {
    const keyboard = createKeyboard();
    keyboard.sendKeys(...ALT_GRAPH_DOWN, 'q', 'e', ...ALT_GRAPH_UP, 'q');
    expect(keyboard.getPresses()).toEqual([
      { code: 'KeyQ', text: '@', mods: [] },
      { code: 'KeyE', text: '€', mods: [] },
      { code: 'KeyQ', text: 'q', mods: [] },
    ]);
    expect(keyboard.locallyHeldKeys.size).toBe(0);
  });

  test('with P is not the pause hotkey', () => {
    const keyboard = createKeyboard({ isCapturing: false });
    expect(keyboard.sendKeys(...ALT_GRAPH_DOWN, 'p', ...ALT_GRAPH_UP)).not.toContain('suppress');
    expect(keyboard.reportTypes).toEqual([]);
  });

  test('held across a crossing is released on the PC', () => {
    const keyboard = createKeyboard({ isCapturing: false });
    keyboard.sendKeys(...ALT_GRAPH_DOWN);
    keyboard.startCapture();
    keyboard.sendKeys(...ALT_GRAPH_UP, 'q');
    expect(keyboard.locallyHeldKeys.size).toBe(0);
    expect(keyboard.getText()).toBe('q');
  });

  test('Ctrl+Alt selects the same text, and keeps the letter of a key without any', () => {
    const keyboard = createKeyboard();
    keyboard.sendKeys('+ctrl', '+alt', 'q', 'z');
    expect(keyboard.getText()).toBe('@z');
  });

  test('the right Alt of a layout without AltGr is Alt', () => {
    const keyboard = createKeyboard();
    keyboard.sendKeys('+rightAlt', '+q');
    expect(keyboard.getPresses().at(-1)).toMatchObject({ code: 'KeyQ', mods: ['alt'] });
  });
});

describe('dead keys', () => {
  test.each([
    [['circumflex', 'e', 'e'], 'êe'],
    [['circumflex', '+rightShift', 'e'], 'Ê'],
    [['circumflex', 'space'], '^'],
    [['circumflex', 'q'], '^q'],
    [['circumflex', 'escape', 'e'], 'e'],
    [['+ctrl', 'circumflex', '-ctrl', 'e'], 'e'],
  ])('%j types %j', (strokes, expected) => {
    const keyboard = createKeyboard();
    keyboard.sendKeys(...strokes);
    expect(keyboard.getText()).toBe(expected);
  });

  test('Backspace deletes the pending accent, and not the character before it', () => {
    const keyboard = createKeyboard();
    keyboard.sendKeys('circumflex', 'backspace');
    expect(keyboard.getPresses().slice(1)).toMatchObject([{ text: '^' }, { code: 'Backspace', text: '' }]);
  });

  test('a discarded accent does not compose', () => {
    const keyboard = createKeyboard();
    keyboard.sendKeys('circumflex');
    keyboard.decoder.discardPendingAccent();
    keyboard.sendKeys('e');
    expect(keyboard.getText()).toBe('e');
  });
});

test('a shortcut has its physical key and the letter of the layout', () => {
  const keyboard = createKeyboard();
  keyboard.sendKeys('+ctrl', 'z');
  expect(keyboard.getPresses().at(-1)).toEqual({ code: 'KeyY', text: 'z', mods: ['ctrl'] });
});

test.each([
  ['rightShift', 'ShiftRight'],
  ['keypadHome', 'Home'],
  ['keypadEnter', 'NumpadEnter'],
  ['eWithoutScanCode', 'KeyE'],
  ['unknown', ''],
])('%s has the code %j', (name, code) => {
  const keyboard = createKeyboard();
  keyboard.sendKeys(name);
  expect(keyboard.getPresses()).toMatchObject([{ code }]);
});

test('the Shift that Windows simulates around keypad keys is not reported', () => {
  const keyboard = createKeyboard();
  expect(keyboard.sendKeys('-simulatedShift', '+simulatedShift')).toEqual(['pass', 'pass']);
  expect(keyboard.getPresses()).toEqual([]);
});

test('Caps Lock reaches Windows during a capture', () => {
  expect(createKeyboard().sendKeys('capsLock')).toEqual(['pass', 'pass']);
});

test('the release of a key whose first press the hook missed reaches Windows', () => {
  const keyboard = createKeyboard();
  keyboard.locallyHeldKeys.add(0xa2);
  expect(keyboard.sendKeys('+ctrl', '-ctrl')).toEqual(['suppress', 'pass']);
});

test.each([
  ['a surrogate pair', [0xd83d, 0xde42], '🙂'],
  ['an unpaired high surrogate', [0xd83d, 0x61], 'a'],
  ['an unpaired low surrogate', [0xde42, 0x61], 'a'],
])('packets of %s without releases type whole characters', (_name, units, expected) => {
  const keyboard = createKeyboard();
  for (const unit of units) keyboard.sendEvent(true, [0xe7, unit]);
  expect(keyboard.getText()).toBe(expected);
});

test('any strokes around a crossing leave no key down on the PC, and no modifier on the next key', () => {
  const names = Object.keys(KEYS).filter((name) => !name.startsWith('simulated'));
  const strokes = fc.array(fc.tuple(fc.constantFrom('+', '-'), fc.constantFrom(...names)), { maxLength: 20 });
  fc.assert(
    fc.property(strokes, strokes, (localStrokes, capturedStrokes) => {
      const keyboard = createKeyboard({ isCapturing: false });
      keyboard.sendKeys(...localStrokes.map((stroke) => stroke.join('')));
      keyboard.startCapture();
      keyboard.sendKeys(...capturedStrokes.map((stroke) => stroke.join('')), ...names.map((name) => `-${name}`));
      expect(keyboard.locallyHeldKeys.size).toBe(0);
      keyboard.startCapture();
      keyboard.sendKeys('space', 'q');
      expect(keyboard.getPresses().at(-1)).toEqual({ code: 'KeyQ', text: 'q', mods: [] });
    }),
    { seed: 1, numRuns: 300 },
  );
});
