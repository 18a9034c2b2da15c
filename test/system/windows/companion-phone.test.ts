import type { Point } from '@pc-mouse-control/protocol/geometry';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { startCompanionProcess, type CompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone, type HeadlessPhone } from '../../support/headless-phone';
import { waitUntil } from '../../support/wait-until';
import { createUsStrokes } from './support/device-input';
import { crossToPhone, EDGE_POSITION, PHONE_ENTRY } from './support/phone-crossing';
import {
  CAPTURE_WINDOW_CLASS,
  POPUP_CLASS,
  START_TIMEOUT_MS,
  startWindowsDesktop,
  type WindowsDesktop,
} from './support/windows-desktop';

const RETURN_POSITION = { x: EDGE_POSITION.x - 1, y: EDGE_POSITION.y };

let desktop: WindowsDesktop;
let companion: CompanionProcess;
let phone: HeadlessPhone;

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  companion = await startCompanionProcess({ wine: desktop.wine });
  phone = await startHeadlessPhone();
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
}, START_TIMEOUT_MS);

afterAll(async () => {
  await phone?.stop();
  await companion?.stop();
  await desktop.stop();
});

beforeEach(async () => {
  await desktop.resetEditWindow();
  phone.platform.accessibility.touches.length = 0;
  phone.platform.textField.focus();
  await crossToPhone(desktop, phone);
});

afterEach(async () => {
  if (phone.platform.accessibility.cursor !== null) await returnToPc();
});

function waitForCursor(position: Point | null) {
  return waitUntil(() => expect(phone.platform.accessibility.cursor).toEqual(position));
}

async function returnToPc() {
  await desktop.moveMouseBy(-2000, 0);
  await waitForCursor(null);
  await desktop.waitForWindows(CAPTURE_WINDOW_CLASS, 0);
}

test('the cursor enters at the matching height, follows the mouse and returns at the matching height', async () => {
  await waitForCursor(PHONE_ENTRY);
  await desktop.moveMouseBy(300, -600);
  await waitForCursor({ x: 300, y: 600 });
  await returnToPc();
  await desktop.waitForPointer({ x: RETURN_POSITION.x, y: 200 });
});

test('a click is a tap at the cursor, and no click on the PC', async () => {
  await desktop.moveMouseBy(200, 100);
  await desktop.sendMouseEvents('leftDown', 'leftUp');
  const position = { x: 200, y: 1300 };
  await waitUntil(() =>
    expect(phone.platform.accessibility.touches).toEqual([{ kind: 'tap', start: position, end: position }]),
  );
  expect(await desktop.driver.getInputMessages()).toEqual([]);
});

test('a drag follows the mouse before the button is released', async () => {
  const { accessibility } = phone.platform;
  await desktop.moveMouseBy(200, 0);
  await desktop.sendMouseEvents('leftDown');
  await desktop.moveMouseBy(150, 400);
  const end = { x: 350, y: 1600 };
  await waitUntil(() => expect(accessibility.strokes.at(-1)?.points.at(-1)).toEqual(end));
  expect(accessibility.isFingerDown).toBe(true);
  await desktop.sendMouseEvents('leftUp');
  await waitUntil(() => expect(accessibility.touches).toEqual([{ kind: 'swipe', start: { x: 200, y: 1200 }, end }]));
});

test('a paragraph arrives exactly, and the focused window gets none of it', async () => {
  const paragraph =
    'The quick brown fox (aged 12) isn\'t "lazy": it jumps over 3/4 of the dogs, for $5 + 10%! Why? {Ask_me@home}.';
  await desktop.sendKeys(...createUsStrokes(paragraph));
  await waitUntil(() => expect(phone.platform.textField.text).toBe(paragraph));
  expect(await desktop.driver.getInputMessages()).toEqual([]);
});

test('Ctrl+V pastes the Windows clipboard on the phone', async () => {
  await desktop.driver.copyText('Größe 🙂\r\nsecond line');
  await desktop.sendKeys('+ControlLeft', 'KeyV', '-ControlLeft');
  await waitUntil(() => expect(phone.platform.textField.text).toBe('Größe 🙂\nsecond line'));
});

test('text copied on the phone can be pasted on the PC', async () => {
  await desktop.sendKeys(...createUsStrokes('from the phone'), '+ControlLeft', 'KeyA', 'KeyC', '-ControlLeft');
  await waitUntil(async () => expect(await desktop.driver.pasteText()).toBe('from the phone'));
});

test('the escape chord returns the pointer, and the keyboard works on the PC again', async () => {
  await desktop.sendKeys('+ControlLeft', '+AltLeft', 'Backspace', '-AltLeft', '-ControlLeft');
  await waitForCursor(null);
  await desktop.waitForPointer(EDGE_POSITION);
  await desktop.sendKeys('KeyA');
  await waitUntil(async () => expect(await desktop.driver.getEditText()).toBe('a'));
});

test('the watchdog returns the pointer from a phone that stops answering, and a notice says so', async () => {
  // The phone's stores share this thread, so blocking it silences them.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1_500);
  await waitForCursor(null);
  await desktop.waitForPointer(EDGE_POSITION);
  await desktop.waitForWindows(POPUP_CLASS, 1);
});

test('the stored secrets are DPAPI blobs, and the pairing survives a restart', async () => {
  await returnToPc();
  expect(await companion.quit()).toBe(0);
  for (const fileName of await readdir(companion.dataDirectory)) {
    expect(await readFile(path.join(companion.dataDirectory, fileName), 'utf8')).not.toContain('PRIVATE KEY');
  }
  await companion.start();
  await companion.window.waitForState(({ devices }) => devices[0]?.state === 'connected', 40_000);
  await crossToPhone(desktop, phone);
  await waitForCursor(PHONE_ENTRY);
}, 120_000);

test('Pause sharing in the tray menu pauses, and the hotkey resumes', async () => {
  await returnToPc();
  await desktop.openTrayMenu();
  await desktop.sendKeys('KeyP');
  await companion.window.waitForState(({ isPaused }) => isPaused);
  await desktop.sendKeys('+ControlLeft', '+AltLeft', 'KeyP', '-AltLeft', '-ControlLeft');
  await companion.window.waitForState(({ isPaused }) => !isPaused);
});

test('Quit in the tray menu ends the companion', async () => {
  await returnToPc();
  await desktop.openTrayMenu();
  await desktop.sendKeys('KeyQ');
  expect(await companion.process.exitCode).toBe(0);
});
