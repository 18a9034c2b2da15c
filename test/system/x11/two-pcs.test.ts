import { startCompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone } from '../../support/headless-phone';
import { waitUntil } from '../../support/wait-until';
import { startXvfb } from '../../support/xvfb';
import { copyToClipboard, pasteFromClipboard } from './support/clipboard';
import { crossEdge, waitForPointer } from './support/crossing';
import { openRecordingWindow } from './support/recording-window';

const TO_RIGHT_PC = { start: { x: 1900, y: 300 }, push: { x: 30, y: 0 }, expectedEntry: { x: 0, y: 300 } };
const TO_LEFT_PC = { start: { x: 20, y: 700 }, push: { x: -30, y: 0 }, expectedEntry: { x: 1919, y: 700 } };
const TO_LEFT_PHONE = { start: { x: 20, y: 540 }, push: { x: -30, y: 0 }, expectedEntry: { x: 1079, y: 1201 } };

let cleanups, first, second;

async function startPc() {
  const display = await startXvfb();
  cleanups.push(() => display.stop());
  const window = await openRecordingWindow(display);
  const companion = await startCompanionProcess({ display: display.name });
  cleanups.push(() => companion.stop());
  return { display, window, companion };
}

/** Puts `receiver` on an edge of `sender`. */
async function joinPc(receiver, sender, edge) {
  const { host, port } = sender.companion.address;
  const code = await sender.companion.waitForPairingCode();
  await receiver.companion.window.runCommand({ type: 'joinPc', address: `${host}:${port}`, code, edge });
  await sender.companion.window.waitForState(
    ({ devices }) => devices[0]?.state === 'connected' && devices[0].placement,
  );
}

const crossToSecondPc = () => crossEdge(first.display, TO_RIGHT_PC, () => second.display.getPointerPosition());

async function returnToFirstPc() {
  await first.display.movePointerBy(-3000, 0);
  await waitUntil(async () => expect((await first.display.getPointerPosition()).x).toBe(1918));
}

beforeEach(async () => {
  cleanups = [];
  first = await startPc();
  second = await startPc();
  await joinPc(second, first, 'right');
});

afterEach(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

test('one mouse and keyboard reach the second PC and the phone in turn', async () => {
  const phone = await startHeadlessPhone();
  cleanups.push(() => phone.stop());
  const code = await first.companion.openPairing();
  await phone.pairAndConnect({ address: first.companion.address, code, edge: 'left' });
  phone.platform.textField.focus();

  await crossToSecondPc();
  await first.display.runXdotool('mousemove_relative', 400, 100, 'click', 1, 'type', 'Hello, PC 2!');
  await waitUntil(() => expect(second.window.getText()).toBe('Hello, PC 2!'));
  expect(second.window.getButtons()).toEqual(['+1@400,400', '-1@400,400']);
  await returnToFirstPc();
  await waitForPointer(first.display, { x: 1918, y: 400 });

  await crossEdge(first.display, TO_LEFT_PHONE, () => phone.platform.accessibility.cursor);
  await first.display.runXdotool('type', 'Hello, phone!');
  await waitUntil(() => expect(phone.platform.textField.text).toBe('Hello, phone!'));
  await first.display.movePointerBy(10, 0);
  await waitForPointer(first.display, { x: 1, y: 540 });

  await first.display.runXdotool('type', 'Home');
  await waitUntil(() => expect(first.window.getText()).toBe('Home'));
  expect(second.window.getText()).toBe('Hello, PC 2!');
});

test("text follows the sender's layout and shortcuts the physical key", async () => {
  await first.display.runTool('setxkbmap', 'de');
  await crossToSecondPc();
  await first.display.runXdotool('type', 'Größe/zy@€');
  await first.display.runXdotool('key', 'dead_circumflex', 'e');
  await waitUntil(() => expect(second.window.getText()).toBe('Größe/zy@€ê'));

  await first.display.runXdotool('key', 'ctrl+z');
  await waitUntil(() => expect(second.window.getKeys().slice(-4, -2)).toEqual(['+Control_L', '+y']));
});

test('a key and a button that are held when the sender dies are released', async () => {
  await crossToSecondPc();
  await first.display.runXdotool('mousedown', 1, 'keydown', 'Return');
  await waitUntil(() => expect(second.window.getKeys()).toContain('+Return'));
  first.companion.process.sendSignal('SIGSTOP');
  cleanups.push(() => first.companion.kill());

  await waitUntil(() => {
    expect(second.window.getButtons()).toEqual(['+1@0,300', '-1@0,300']);
    expect(second.window.getKeys().at(-1)).toBe('-Return');
  });
});

test('Ctrl+V on the second PC brings the clipboard of the first', async () => {
  await copyToClipboard(first.display, 'A\nB');
  await crossToSecondPc();
  await first.display.runXdotool('key', 'ctrl+v');
  await waitUntil(() => expect(second.window.getKeys()).toContain('+v'));
  expect(await pasteFromClipboard(second.display)).toBe('A\nB');
});

test('two PCs that are paired both ways do not loop', async () => {
  await joinPc(first, second, 'left');

  // With a button held, the injected pointer presses against the edge behind which the second PC has the first.
  await crossToSecondPc();
  await first.display.runXdotool('mousedown', 1, 'mousemove_relative', '--', -50, 10, 'mouseup', 1, 'type', 'once');
  await waitUntil(() => expect(second.window.getText()).toBe('once'));
  await returnToFirstPc();

  await second.companion.window.waitForState(({ pointerOwner }) => pointerOwner.kind === 'local');
  await crossEdge(second.display, TO_LEFT_PC, () => first.display.getPointerPosition());
  await second.display.runXdotool('type', 'back');
  await waitUntil(() => expect(first.window.getText()).toBe('back'));
  await second.display.movePointerBy(10, 0);
  await waitForPointer(second.display, { x: 1, y: 700 });

  expect(second.window.getText()).toBe('once');
  expect(first.window.getButtons()).toEqual([]);
  for (const { companion } of [first, second]) {
    await companion.window.waitForState(({ pointerOwner }) => pointerOwner.kind === 'local');
  }
});
