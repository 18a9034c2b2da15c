import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MemoryNetwork, type MemoryCompanion } from '../../../dev/testing/memory-companion';
import { connectScriptedDevice, type ScriptedDevice } from '../../../dev/testing/scripted-device';

let network: MemoryNetwork;
let companion: MemoryCompanion;
let phone: ScriptedDevice;

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
  phone = await connectScriptedDevice(network, companion);
});

afterEach(() => network.close());

async function requestClipboard(text: string) {
  companion.platform.clipboard.text = text;
  await phone.send({ t: 'clipboardRequest' });
  return phone.messages.at(-1);
}

test('a request gets the text', async () => {
  expect(await requestClipboard('A\nB')).toEqual({ t: 'clipboard', text: 'A\nB' });
});

test('an empty clipboard is refused', async () => {
  expect(await requestClipboard('')).toEqual({ t: 'clipboardRefused', reason: 'empty' });
});

test('text over the limit is refused with a notice', async () => {
  expect(await requestClipboard('x'.repeat(MAX_TEXT_LENGTH + 1))).toEqual({
    t: 'clipboardRefused',
    reason: 'tooLarge',
  });
  expect(companion.getState().notices).toMatchObject([{ reason: 'clipboardTooLarge' }]);
});

test('a locked PC gives nothing', async () => {
  companion.platform.desktop.isLocked = true;
  expect(await requestClipboard('secret')).toEqual({ t: 'clipboardRefused', reason: 'empty' });
});

test('a clipboard that cannot be read still gets an answer', async () => {
  jest.spyOn(companion.platform.clipboard, 'readText').mockRejectedValue(new Error('clipboard is open elsewhere'));
  expect(await requestClipboard('text')).toEqual({ t: 'clipboardRefused', reason: 'empty' });
});

test('a crossing does not read the clipboard', () => {
  companion.platform.capture.moveMouse(2000, 0);
  expect(companion.platform.capture.isCapturing).toBe(true);
  expect(companion.platform.clipboard.readCount).toBe(0);
});

test("a copy sets the PC's clipboard and does not echo", async () => {
  await phone.send({ t: 'clipboardCopy', text: 'from the phone' });
  expect(companion.platform.clipboard.text).toBe('from the phone');
  expect(phone.getMessages('clipboard')).toEqual([]);
});

test('clipboard text and keystrokes reach no file and no window', async () => {
  companion.platform.capture.moveMouse(2000, 0);
  companion.platform.capture.sendInput({ t: 'key', code: 'KeyH', text: 'hunter2', mods: [] });
  await requestClipboard('hunter2');
  await phone.send({ t: 'clipboardCopy', text: 'hunter2' });
  expect(JSON.stringify(companion.getState())).not.toContain('hunter2');
  await companion.stop();
  const fileNames = readdirSync(companion.dataDirectory);
  const storedText = fileNames.map((name) => readFileSync(path.join(companion.dataDirectory, name), 'utf8')).join();
  expect(storedText).toContain('Pixel');
  expect(storedText).not.toContain('hunter2');
});
