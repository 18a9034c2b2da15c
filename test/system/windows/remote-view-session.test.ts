import { PROMPT_TEXT } from '@pc-mouse-control/presentation/companion-prompt-text';
import { startCompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone } from '../../support/headless-phone';
import { RemoteViewer, showColorWindow } from '../../support/remote-viewer';
import { waitUntil } from '../../support/wait-until';
import { POPUP_CLASS, START_TIMEOUT_MS, startWindowsDesktop } from './support/windows-desktop';

const VIDEO_SIZE = { width: 1280, height: 800 };
const WHITE = [255, 255, 255];
const GREEN = [20, 220, 40];

let desktop;
let companion;
let phone;
let viewer;

async function clickPopupButton(text) {
  const [popup] = await desktop.waitForWindows(POPUP_CLASS, 1);
  await desktop.clickButton(popup, text);
}

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  companion = await startCompanionProcess({ wine: desktop.wine });
  phone = await startHeadlessPhone();
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  viewer = new RemoteViewer(phone, () => clickPopupButton(PROMPT_TEXT.allow));
  await viewer.openView();
  viewer.store.viewport.setViewSize(VIDEO_SIZE);
}, START_TIMEOUT_MS);
afterAll(async () => {
  for (const part of [phone, companion, desktop]) await part?.stop();
});

beforeEach(() => desktop.resetEditWindow());

test('the stream shows windows where they are, in their true colours', async () => {
  showColorWindow(desktop.display, { x: 900, y: 500, width: 200, height: 100 }, GREEN);

  await viewer.waitForColor({ x: 905, y: 505 }, GREEN);
  await viewer.waitForColor({ x: 895, y: 495 }, WHITE);
  expect(viewer.decodeFrames()).toMatchObject(VIDEO_SIZE);
});

test('a tap clicks at that point', async () => {
  viewer.performGesture([{ x: 300, y: 400 }]);

  await waitUntil(async () => {
    const position = { x: 300, y: 400 };
    expect(await desktop.driver.getInputMessages()).toMatchObject([
      { name: 'leftDown', position },
      { name: 'leftUp', position },
    ]);
  });
});

test('the soft keyboard types and deletes any Unicode text', async () => {
  const { keyboard } = viewer.store;
  keyboard.setFieldText(`${keyboard.fieldText}Größe 你好 🙂x`);
  keyboard.pressKey('Backspace');

  await waitUntil(async () => expect(await desktop.driver.getEditText()).toBe('Größe 你好 🙂'));
});

test('without loopback recording, which Wine lacks, audio is reported as unavailable and the view continues', async () => {
  viewer.store.setAudioOn(true);

  await waitUntil(() =>
    expect(viewer.store.status).toMatchObject({ isAudioAvailable: false, videoState: 'streaming' }),
  );
});

test('Stop on the indicator ends the view', async () => {
  await clickPopupButton(PROMPT_TEXT.stop);

  await waitUntil(() => expect(viewer.store.endReason).toBe('stoppedOnPc'));
});
