import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { startFakePc } from '../fake-pc/start-fake-pc';
import { findFreeUdpPort } from '../support/free-port';
import { startHeadlessPhone } from '../support/headless-phone';
import { waitUntil } from '../support/wait-until';

let pc;
let phone;

beforeEach(async () => {
  pc = await startFakePc(1, { scheduler: nodeScheduler, discoveryPort: await findFreeUdpPort() });
  phone = await startHeadlessPhone();
  await phone.pairAndConnect({ address: pc.address, code: pc.issueCode(), protocolVersion: 1 });
});

afterEach(async () => {
  await phone.stop();
  await pc.stop();
});

test('the permission for one unencrypted pairing is used up', () => {
  phone.stores.pairing.beginPairingByAddress('192.168.1.30', '', 1);

  expect(phone.stores.pairing.unencryptedRefusal).toBe('notAllowed');
});

test("Ctrl+C and Ctrl+V use the phone's own clipboard, and send no version 2 message", async () => {
  phone.platform.textField.focus({ text: 'ab' });
  for (const code of ['KeyA', 'KeyC', 'KeyV', 'KeyV']) pc.send({ t: 'key', code, text: '', mods: ['ctrl'] });

  await waitUntil(() => expect(phone.platform.textField.text).toBe('abab'));
  await pc.pingPhone();
  expect(pc.receivedMessages.map(({ t }) => t)).toEqual(['deviceInfo']);
});

test('"Paste PC clipboard" says that the PC cannot be asked', () => {
  phone.platform.device.setForeground(false);
  phone.stores.control.pastePcClipboard();

  expect(phone.platform.device.toasts).toEqual([expect.stringContaining('cannot send its clipboard')]);
});
