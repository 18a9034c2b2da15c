import { startCompanionProcess, type CompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone, type HeadlessPhone } from '../../support/headless-phone';
import { waitUntil } from '../../support/wait-until';
import { crossToPhone } from './support/phone-crossing';
import { START_TIMEOUT_MS, startWindowsDesktop, type WindowsDesktop } from './support/windows-desktop';

let desktop: WindowsDesktop;
let companion: CompanionProcess;
let phone: HeadlessPhone;

beforeAll(async () => {
  desktop = await startWindowsDesktop('de');
  companion = await startCompanionProcess({ wine: desktop.wine });
  phone = await startHeadlessPhone();
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  await desktop.resetEditWindow();
  await crossToPhone(desktop, phone);
}, START_TIMEOUT_MS);

afterAll(async () => {
  await phone?.stop();
  await companion?.stop();
  await desktop.stop();
});

beforeEach(() => phone.platform.textField.focus());

// Wine resolves AltGr and dead keys in the X server's way, so keyboard-decoder.test.ts covers the events of Windows.
test('a German paragraph arrives exactly, and the focused window gets none of it', async () => {
  const paragraph = 'Größe & Übung: zwölf Boxkämpfer jagen "Yvonne" über den Deich, für 5 € {mail@zyx.de}.';
  await desktop.display.runXdotool('type', '--delay', 30, paragraph);
  await waitUntil(() => expect(phone.platform.textField.text).toBe(paragraph));
  expect(await desktop.driver.getEditText()).toBe('');
});

test('a dead key composes with a letter, and stands alone before Space', async () => {
  await desktop.display.runXdotool('key', '--delay', 30, 'dead_circumflex', 'e', 'dead_circumflex', 'space');
  await waitUntil(() => expect(phone.platform.textField.text).toBe('ê^'));
});

test('the letter z is found on the key that is Y in the US layout', async () => {
  const host = await desktop.startPlatformHost();
  expect(await host.callPlatform('injector', 'findLetterCode', 'z')).toBe('KeyY');
});
