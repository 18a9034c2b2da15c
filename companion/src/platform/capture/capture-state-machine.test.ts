import fc from 'fast-check';
import { CaptureStateMachine } from './capture-state-machine';
import { DEFAULT_MODIFIERS_BY_CODE } from './key-codes';

const START_POSITION = { x: 1919, y: 500 };
const MOTION = { position: { x: 5, y: 5 }, delta: { x: 1, y: 0 }, isButtonHeld: false };

function createFixture() {
  const clock = { nowMs: 0, watchdogDeadlineMs: 1_000 };
  const commands = [];
  const reports = [];
  const backend = { acquireInput: jest.fn(() => START_POSITION), releaseInput: jest.fn() };
  const machine = new CaptureStateMachine(backend, {
    receiveCommand: () => commands.shift(),
    sendReport: (report) => reports.push(report),
    getWatchdogDeadlineMs: () => clock.watchdogDeadlineMs,
    getTimeMs: () => clock.nowMs,
  });
  let captureCount = 0;
  const runCommand = (command) => {
    commands.push(command);
    machine.update();
  };
  const setKey = (code, isDown, text = '', modifier = DEFAULT_MODIFIERS_BY_CODE.get(code) ?? null) =>
    machine.handleKey({ code, isDown, modifier, resolveText: () => text });
  return {
    machine,
    backend,
    clock,
    reports,
    runCommand,
    pressKey: (code, text?, modifier?) => setKey(code, true, text, modifier),
    releaseKey: (code) => setKey(code, false),
    startCapture: () => runCommand({ type: 'start', captureId: ++captureCount }),
    stopCapture: () => runCommand({ type: 'stop', returnPosition: { x: 1, y: 2 } }),
    getMessages: () => reports.filter(({ type }) => type === 'input').map(({ message }) => message),
    advanceTime(durationMs) {
      clock.nowMs += durationMs;
      machine.update();
    },
  };
}

let fixture;
beforeEach(() => (fixture = createFixture()));

describe('a capture', () => {
  test('ends at the return position without a report when it is stopped', () => {
    fixture.startCapture();
    fixture.stopCapture();
    expect(fixture.backend.releaseInput.mock.calls).toEqual([[{ x: 1, y: 2 }]]);
    expect(fixture.reports).toEqual([]);
  });

  test('reports why it could not start', () => {
    fixture.backend.acquireInput.mockReturnValue('grabFailed');
    fixture.startCapture();
    expect(fixture.reports).toEqual([{ type: 'captureEnd', captureId: 1, reason: 'grabFailed' }]);
    expect(fixture.machine.isCapturing).toBe(false);
  });

  test('ends when the thread closes', () => {
    fixture.startCapture();
    fixture.runCommand({ type: 'close' });
    expect(fixture.backend.releaseInput.mock.calls).toEqual([[START_POSITION]]);
    expect(fixture.machine.isClosed).toBe(true);
  });
});

describe('the watchdog', () => {
  test('sets no timeout outside a capture', () => {
    expect(fixture.machine.getTimeoutMs()).toBeNull();
  });

  test('returns the pointer at the extended deadline', () => {
    fixture.startCapture();
    fixture.clock.watchdogDeadlineMs = 1_500;
    fixture.advanceTime(1_499);
    expect(fixture.machine.getTimeoutMs()).toBe(1);
    fixture.advanceTime(1);
    expect(fixture.reports).toEqual([{ type: 'captureEnd', captureId: 1, reason: 'watchdog' }]);
    expect(fixture.backend.releaseInput).toHaveBeenCalledWith(START_POSITION);
  });

  test.each([
    ['one second has passed', () => fixture.advanceTime(1)],
    ['the mouse moves', () => fixture.machine.handleLocalMotion(MOTION)],
  ])('discards keys until %s', (_, endDiscarding) => {
    fixture.startCapture();
    fixture.advanceTime(1_000);
    fixture.advanceTime(999);
    expect([fixture.pressKey('KeyA', 'a'), fixture.releaseKey('KeyA')]).toEqual(['suppress', 'suppress']);
    expect(fixture.machine.needsKeyboardGrab).toBe(true);

    endDiscarding();
    expect(fixture.pressKey('KeyA', 'a')).toBe('pass');
    expect(fixture.machine.needsKeyboardGrab).toBe(false);
    expect(fixture.getMessages()).toEqual([]);
  });
});

describe('Ctrl+Alt', () => {
  beforeEach(() => {
    fixture.pressKey('ControlLeft');
    fixture.pressKey('AltLeft');
  });

  test('with Backspace ends a capture, and the key is suppressed until its release', () => {
    fixture.startCapture();
    expect([fixture.pressKey('Backspace'), fixture.pressKey('Backspace')]).toEqual(['suppress', 'suppress']);
    expect(fixture.reports).toEqual([{ type: 'captureEnd', captureId: 1, reason: 'escapeChord' }]);
    expect(fixture.machine.needsKeyboardGrab).toBe(true);
    fixture.releaseKey('Backspace');
    expect(fixture.machine.needsKeyboardGrab).toBe(false);
  });

  test('with Backspace passes outside a capture', () => {
    expect(fixture.pressKey('Backspace')).toBe('pass');
  });

  test('with P is one pause hotkey however long it is held', () => {
    expect([fixture.pressKey('KeyP'), fixture.pressKey('KeyP')]).toEqual(['suppress', 'suppress']);
    expect(fixture.reports).toEqual([{ type: 'pauseHotkey' }]);
  });

  test('is forgotten when held input is cleared', () => {
    fixture.machine.clearHeldInput();
    expect(fixture.pressKey('KeyP')).toBe('pass');
  });
});

describe('keys', () => {
  test('held before a crossing count as modifiers, and their release reaches the PC only', () => {
    fixture.pressKey('ShiftLeft');
    fixture.startCapture();
    expect(fixture.pressKey('ShiftLeft')).toBe('suppress');
    fixture.pressKey('KeyA', 'A');
    expect(fixture.releaseKey('ShiftLeft')).toBe('pass');
    expect(fixture.getMessages()).toEqual([{ t: 'key', code: 'KeyA', text: 'A', mods: ['shift'], down: true }]);
  });

  test('held from an earlier capture do not repeat in the next', () => {
    fixture.startCapture();
    fixture.pressKey('KeyA', 'a');
    fixture.stopCapture();
    fixture.startCapture();
    fixture.pressKey('KeyA', 'a');
    expect(fixture.getMessages()).toHaveLength(1);
  });

  test('carry no control character', () => {
    fixture.startCapture();
    fixture.pressKey('Enter', '\r');
    expect(fixture.getMessages()).toMatchObject([{ code: 'Enter', text: '' }]);
  });

  test('with AltGr are text without a modifier', () => {
    fixture.startCapture();
    fixture.pressKey('AltRight', '', 'altGraph');
    fixture.pressKey('KeyQ', '@');
    expect(fixture.getMessages()).toEqual([{ t: 'key', code: 'KeyQ', text: '@', mods: [], down: true }]);
  });
});

test('a button that was pressed during a capture is not released on the PC', () => {
  fixture.startCapture();
  fixture.machine.handleButton('right', true);
  fixture.stopCapture();
  expect(fixture.machine.handleButton('right', false)).toBe('suppress');
});

test('the PC receives the release of every press that it received, in any interleaving', () => {
  const codes = ['ControlLeft', 'AltLeft', 'ShiftLeft', 'Backspace', 'KeyP', 'KeyA'];
  const keyStep = fc.tuple(fc.constantFrom('pressKey', 'releaseKey'), fc.constantFrom(...codes));
  const captureStep = fc.constantFrom(['startCapture'], ['stopCapture'], ['advanceTime', 600]);
  const property = fc.property(fc.array(fc.oneof(keyStep, keyStep, captureStep), { size: 'large' }), (steps) => {
    const run = createFixture();
    const keysHeldOnPc = new Set();
    for (const [name, argument] of [...steps, ...codes.map((code) => ['releaseKey', code]), ['stopCapture']]) {
      if (name === 'startCapture') run.clock.watchdogDeadlineMs = run.clock.nowMs + 1_000;
      if (run[name](argument) === 'pass') keysHeldOnPc[name === 'pressKey' ? 'add' : 'delete'](argument);
    }
    run.advanceTime(1_000);
    expect(keysHeldOnPc.size).toBe(0);
    expect(run.machine.needsKeyboardGrab).toBe(false);
    expect(run.backend.releaseInput).toHaveBeenCalledTimes(run.backend.acquireInput.mock.calls.length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
