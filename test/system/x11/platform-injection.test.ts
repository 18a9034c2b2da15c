import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitUntil } from '../../support/wait-until';
import { createPlatform, startPlatform, stopPlatform } from './support/platform-fixture';
import { openRecordingWindow } from './support/recording-window';

let display, platform, injector, window;

beforeEach(async () => {
  ({ display, platform } = await startPlatform());
  ({ injector } = platform);
  window = await openRecordingWindow(display);
});

afterEach(() => stopPlatform({ display, platform }));

const expectText = (text) => waitUntil(() => expect(window.getText()).toBe(text));

function tapKey(code) {
  injector.setKey(code, true);
  injector.setKey(code, false);
}

test('a click lands at the pointer position', async () => {
  injector.movePointer({ x: 123, y: 456 });
  injector.setButton('right', true);
  injector.setButton('right', false);
  await waitUntil(() => expect(window.getButtons()).toEqual(['+3@123,456', '-3@123,456']));
  expect(injector.getPointerPosition()).toEqual({ x: 123, y: 456 });
});

test('fifteen wheel deltas of 8 are one notch on each axis', async () => {
  for (let index = 0; index < 15; index++) injector.scrollWheel(-8 / 120, 8 / 120);
  await waitUntil(() =>
    expect(window.getButtons().map((button) => button.slice(0, 2))).toEqual(['+6', '-6', '+5', '-5']),
  );
});

test.each(['us', 'de', 'ru'])('text arrives exactly on the %s layout', async (layout) => {
  const text = 'Größe Übung: y/z @€{^`~} É 🙂\nПривет, 世界!\tend';
  await display.runTool('setxkbmap', layout);
  injector.typeText(text);
  await expectText(text);
});

test('text with more missing characters than spare keys arrives in order with the key after it', async () => {
  const text = String.fromCodePoint(...Array.from({ length: 60 }, (_, index) => 0x4e00 + index));
  injector.typeText(text);
  tapKey('Enter');
  await expectText(`${text}\n`);
});

test('discarding drops the rest of a long text and the press behind it, and keeps a release', async () => {
  injector.setKey('ShiftLeft', true);
  injector.typeText('A'.repeat(100_000));
  tapKey('Enter');
  injector.setKey('ShiftLeft', false);
  injector.discardQueuedKeys();
  tapKey('KeyB');
  await waitUntil(() => expect(window.getText()).toMatch(/^A{0,99999}b$/));
});

test('text ignores Caps Lock and a held Shift, and leaves both as they were', async () => {
  tapKey('CapsLock');
  injector.typeText('aBé1');
  tapKey('KeyC');
  tapKey('CapsLock');
  injector.setKey('ShiftLeft', true);
  injector.typeText('dEé1');
  tapKey('KeyF');
  await expectText('aBé1CdEé1F');
});

test('a held key repeats only with each further press', async () => {
  await display.runTool('xset', 'r', 'rate', '50', '50');
  injector.setKey('KeyA', true);
  await waitForTimeout(300);
  injector.setKey('KeyA', true);
  injector.setKey('KeyA', false);
  tapKey('KeyB');
  await expectText('aab');
});

test("a held key does not stop the repeats of other programs' keys", async () => {
  tapKey('KeyA');
  await expectText('a');
  await display.runXdotool('keydown', 'b');
  await waitUntil(() => expect(window.getText()).toContain('bbb'));
});

test.each([
  ['us', 'KeyZ'],
  ['de', 'KeyY'],
  ['ru', null],
])('the letter z of the %s layout is on %s', async (layout, expectedCode) => {
  await display.runTool('setxkbmap', layout);
  expect(injector.findLetterCode('z')).toBe(expectedCode);
});

test('an unknown code is ignored', async () => {
  tapKey('NoSuchKey');
  tapKey('KeyA');
  await waitUntil(() => expect(window.getKeys()).toEqual(['+a', '-a']));
});

test('starting releases the input that a killed companion held', async () => {
  await platform.close();
  await display.runXdotool('mousemove', 5, 5, 'mousedown', 1, 'keydown', 'Shift_L');
  platform = await createPlatform(display);

  await waitUntil(() => expect(window.getKeys()).toEqual(['+Shift_L', '-Shift_L']));
  expect(window.getButtons()).toEqual(['+1@5,5', '-1@5,5']);
});

test('closing releases held input and restores the keymap', async () => {
  injector.typeText('世');
  await expectText('世');
  injector.setKey('ControlLeft', true);
  injector.setButton('left', true);
  await platform.close();

  await waitUntil(() => expect(window.getKeys().at(-1)).toBe('-Control_L'));
  expect(window.getButtons()).toHaveLength(2);
  expect(await display.runTool('xmodmap', '-pke')).not.toContain('U4E16');
});
