import { startCompanionProcess, type CompanionProcess } from '../../support/companion-process';
import { waitUntil } from '../../support/wait-until';
import { startXvfb, type XvfbDisplay } from '../../support/xvfb';
import { SCREEN, START_TIMEOUT_MS, startWindowsDesktop, type WindowsDesktop } from './support/windows-desktop';

let desktop: WindowsDesktop;
let senderDisplay: XvfbDisplay;
let sender: CompanionProcess;
let receiver: CompanionProcess;

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  senderDisplay = await startXvfb(SCREEN);
  await senderDisplay.runTool('setxkbmap', 'de');
  sender = await startCompanionProcess({ display: senderDisplay.name });
  const address = `${sender.address.host}:${sender.address.port}`;
  const args = ['--pair-with', address, '--pairing-code', await sender.waitForPairingCode(), '--edge', 'right'];
  receiver = await startCompanionProcess({ wine: desktop.wine, args });
  await sender.window.waitForState(({ devices }) => devices[0]?.state === 'connected' && devices[0].placement, 30_000);
}, START_TIMEOUT_MS);

afterAll(async () => {
  await receiver?.stop();
  await sender?.stop();
  await senderDisplay?.stop();
  await desktop.stop();
});

beforeEach(async () => {
  await desktop.resetEditWindow();
  await senderDisplay.warpPointer(SCREEN.width - 5, 400);
  await senderDisplay.movePointerBy(20, 0);
  await waitForDeviceState('controlling');
});

afterEach(async () => {
  await senderDisplay.movePointerBy(-2000, 0);
  await waitForDeviceState('connected');
});

function waitForDeviceState(state: string) {
  return sender.window.waitForState(({ devices }) => devices[0]?.state === state);
}

function waitForEditText(expected: string) {
  return waitUntil(async () => expect(await desktop.driver.getEditText()).toBe(expected));
}

test("the X11 PC's mouse moves 1:1 and clicks on the Windows PC", async () => {
  await senderDisplay.movePointerBy(333, -77);
  await senderDisplay.runXdotool('click', 1);
  const position = { x: 333, y: 323 };
  await waitUntil(async () =>
    expect(await desktop.driver.getInputMessages()).toMatchObject([
      { name: 'leftDown', position },
      { name: 'leftUp', position },
    ]),
  );
});

test("text by the sender's German layout arrives in a window with the US layout", async () => {
  await senderDisplay.runXdotool('type', '--delay', 30, 'Größe Übung: yz@€');
  await senderDisplay.runXdotool('key', 'Return', 'dead_circumflex', 'e');
  await waitForEditText('Größe Übung: yz@€\r\nê');
});

test('editing keys and shortcuts act as physical keys', async () => {
  await senderDisplay.runXdotool('key', 'a', 'b', 'x', 'BackSpace', 'shift+Left', 'ctrl+x', 'Home', 'ctrl+v');
  await waitForEditText('ba');
});

test('a key that is held when the pointer leaves is released on the Windows PC', async () => {
  await senderDisplay.runXdotool('keydown', 'Shift_L');
  await waitUntil(async () => expect(await desktop.driver.listHeldVirtualKeys()).not.toEqual([]));
  await senderDisplay.movePointerBy(-2000, 0);
  await waitUntil(async () => expect(await desktop.driver.listHeldVirtualKeys()).toEqual([]));
  await senderDisplay.runXdotool('keyup', 'Shift_L');
});
