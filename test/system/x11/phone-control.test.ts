import { spawnSync } from 'node:child_process';
import { startCompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone } from '../../support/headless-phone';
import { waitUntil } from '../../support/wait-until';
import { startXvfb } from '../../support/xvfb';
import { copyToClipboard, pasteFromClipboard } from './support/clipboard';
import { crossEdge, waitForPointer } from './support/crossing';
import { openRecordingWindow } from './support/recording-window';

// The PC's screen is 1920 × 1080 and the phone's 1080 × 2400, so row 540 of one is row 1201 of the other.
const CROSSING = { start: { x: 1900, y: 540 }, push: { x: 30, y: 0 }, expectedEntry: { x: 0, y: 1201 } };
const RETURN_POSITION = { x: 1918, y: 540 };

let display, window, companion, phone, accessibility, textField;

beforeEach(async () => {
  display = await startXvfb();
  window = await openRecordingWindow(display);
  companion = await startCompanionProcess({ display: display.name });
  phone = await startHeadlessPhone();
  ({ accessibility, textField } = phone.platform);
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  textField.focus({ isMultiline: true });
});

afterEach(async () => {
  await phone?.stop();
  await companion?.stop();
  await display.stop();
});

const crossToPhone = () => crossEdge(display, CROSSING, () => accessibility.cursor);
const waitForCursor = (expected) => waitUntil(() => expect(accessibility.cursor).toEqual(expected));
const waitForFieldText = (expected) => waitUntil(() => expect(textField.text).toBe(expected));
const typeKeys = (...keys) => display.runXdotool('key', ...keys);

async function returnToPc() {
  await display.movePointerBy(-2000, 0);
  await waitForCursor(null);
  await waitForPointer(display, RETURN_POSITION);
}

/** Keys arrive in order, so the window has had all earlier ones once it has this marker. */
async function readWindowText() {
  await waitUntil(async () => {
    await typeKeys('F9');
    expect(window.getKeys()).toContain('-F9');
  });
  return window.getText();
}

describe('the pointer', () => {
  test('crosses, taps and drags at the right pixels, and returns at the matching height', async () => {
    await crossToPhone();
    await display.movePointerBy(300, -201);
    await waitForCursor({ x: 300, y: 1000 });

    await display.runXdotool('click', '--delay', 0, 1);
    await waitUntil(() => expect(accessibility.touches).toHaveLength(1));
    await display.runXdotool('mousedown', 1, 'mousemove_relative', 200, 0);
    await waitUntil(() => expect(accessibility.isFingerDown).toBe(true));
    await display.runXdotool('mousemove_relative', 0, 600, 'mouseup', 1);
    await waitUntil(() =>
      expect(accessibility.touches).toEqual([
        { kind: 'tap', start: { x: 300, y: 1000 }, end: { x: 300, y: 1000 } },
        { kind: 'swipe', start: { x: 300, y: 1000 }, end: { x: 500, y: 1600 } },
      ]),
    );

    await display.movePointerBy(-600, 0);
    await waitForCursor(null);
    await waitForPointer(display, { x: 1918, y: 720 });
    expect(window.getButtons()).toEqual([]);
    expect(accessibility.contractViolations).toEqual([]);
  });

  test('scrolls, and goes Back and Home with its buttons', async () => {
    await crossToPhone();
    await display.runXdotool('mousemove_relative', 500, 0, 'click', 5);
    const [swipe] = await waitUntil(() => {
      expect(accessibility.touches).toMatchObject([{ kind: 'swipe' }]);
      return accessibility.touches;
    });
    await display.runXdotool('click', 8, 'click', 2);

    expect(swipe.end.y).toBeLessThan(swipe.start.y);
    await waitUntil(() => expect(accessibility.globalActions).toEqual(['back', 'home']));
  });

  test('ends at the exact position after a burst of moves', async () => {
    await crossToPhone();
    const moves = Array.from({ length: 2000 }, (_, index) => ['mousemove_relative', '--', index % 2 ? -2 : 3, 0]);
    await display.runXdotool(...moves.flat());
    await waitForCursor({ x: 1000, y: 1201 });
  });

  test('stays on the PC while a button is held', async () => {
    await display.runXdotool('mousemove', 1900, 100, 'mousedown', 1, 'mousemove_relative', 30, 0);
    await display.runXdotool('mousemove_relative', '--', -100, 0);
    await waitForPointer(display, { x: 1819, y: 100 });
    expect(accessibility.cursor).toBeNull();
  });

  test('returns on the escape chord, and leaves no modifier held', async () => {
    await crossToPhone();
    await typeKeys('ctrl+alt+BackSpace');
    await waitForCursor(null);
    expect(await readWindowText()).toBe('');

    await typeKeys('a');
    await display.runXdotool('mousemove_relative', '--', -100, 0);
    await crossToPhone();
    await typeKeys('a');
    await waitForFieldText('a');
    expect(window.getText()).toBe('a');
  });

  test('returns when the phone goes silent, and keys meant for the phone are discarded', async () => {
    await crossToPhone();
    // The phone runs in this process, so it is silent while this process waits. A free pointer follows a warp.
    const script = 'until xdotool mousemove 7 7 getmouselocation | grep -q "x:7 "; do sleep 0.05; done; xdotool key a';
    expect(spawnSync('sh', ['-c', script], { env: display.environment, timeout: 20_000 }).status).toBe(0);

    await waitForCursor(null);
    expect(await readWindowText()).toBe('');
    await waitUntil(() => expect(phone.stores.session.state).toBe('connected'));
  });

  test('returns when the companion is killed', async () => {
    await crossToPhone();
    await companion.kill();
    await waitForCursor(null);
    await display.runXdotool('mousemove', 7, 7, 'click', 1);
    await waitUntil(() => expect(window.getButtons()).toContain('+1@7,7'));
  });
});

describe('the keyboard', () => {
  const PARAGRAPH =
    'The quick brown fox (aged 7) asks: "Why, Zoe?" It costs $4.50 & 10% more; see a_b@x.org/{z}[y]~|\\';

  test('types a paragraph on the US layout, and the PC gets none of it', async () => {
    await crossToPhone();
    await display.runXdotool('type', PARAGRAPH);
    await typeKeys('Return', 'x', 'BackSpace', 'y');

    await waitForFieldText(`${PARAGRAPH}\ny`);
    await returnToPc();
    expect(await readWindowText()).toBe('');
  });

  test('types a paragraph on the German layout, and the PC gets none of it', async () => {
    await display.runTool('setxkbmap', 'de');
    await crossToPhone();
    const text = `Größe Übung für 5 € in Köln. ${PARAGRAPH} `;
    await display.runXdotool('type', text);
    await typeKeys('dead_circumflex', 'e', 'dead_acute', 'shift+a', 'dead_circumflex', 'space');

    await waitForFieldText(`${text}êÁ^`);
    await returnToPc();
    expect(await readWindowText()).toBe('');
  });

  test.each(['Shift_L', 'Control_L', 'Alt_L', 'ISO_Level3_Shift', 'Super_L'])(
    'has no %s left on either side after it was held across crossings',
    async (modifier) => {
      await display.runTool('setxkbmap', 'de');
      await display.runXdotool('keydown', modifier);
      await crossToPhone();
      await display.runXdotool('keyup', modifier, 'key', 'a', 'keydown', modifier);
      await returnToPc();
      await display.runXdotool('keyup', modifier, 'key', 'a');
      await crossToPhone();
      await typeKeys('b');

      await waitForFieldText('ab');
      expect(window.getText()).toBe('a');
      expect(accessibility.globalActions).toEqual([]);
    },
  );
});

describe('the clipboard', () => {
  test('of the PC is pasted on the phone with Ctrl+V', async () => {
    await copyToClipboard(display, 'Größe 🙂\r\nB');
    await crossToPhone();
    await typeKeys('ctrl+v');
    await waitForFieldText('Größe 🙂\nB');
  });

  test('of the PC gets the selection of the phone with Ctrl+C', async () => {
    textField.focus({ text: 'From the phone 🙂' });
    await crossToPhone();
    await typeKeys('ctrl+a', 'ctrl+c');
    await waitUntil(async () => expect(await pasteFromClipboard(display)).toBe('From the phone 🙂'));
  });

  test('does not delay a crossing while its owner hangs with a 16 MB image', async () => {
    const owner = await copyToClipboard(display, Buffer.alloc(16 * 1024 * 1024), 'image/png');
    owner.kill('SIGSTOP');
    await crossToPhone();
    await display.runXdotool('key', 'ctrl+v', 'mousemove_relative', 5, 0);
    await waitForCursor({ x: 5, y: 1201 });
  });
});

test('the companion exits when the X server does', async () => {
  await display.stop();
  await companion.process.exitCode;
  expect(companion.readOutput()).toContain('The connection to the X server was lost.');
});
