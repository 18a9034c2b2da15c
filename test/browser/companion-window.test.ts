import { createHash, randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { launchBrowser } from '../support/browser';
import { startCompanionProcess } from '../support/companion-process';
import { startHeadlessPhone } from '../support/headless-phone';
import { waitUntil } from '../support/wait-until';

let browser, companion, phone, page, pageErrors, temporaryDirectory;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'window-test-'));
  companion = await startCompanionProcess({ variant: 'dev' });
  phone = await startHeadlessPhone();
  page = await browser.newPage({ viewport: { width: 960, height: 640 }, reducedMotion: 'reduce' });
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.goto((await companion.waitForOutput(/Window: (\S+)/))[1]);
});

afterEach(async () => {
  await page.close();
  await phone.stop();
  await companion.stop();
  await rm(temporaryDirectory, { recursive: true });
  expect(pageErrors).toEqual([]);
});

const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
const pressDialogButton = (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const expectText = (text) => waitUntil(async () => expect(await page.locator('body').innerText()).toContain(text));
const getTile = () => page.getByRole('region', { name: 'Layout' }).getByRole('button');

async function pairPhone() {
  await phone.pairAndConnect({ address: companion.address, code: await page.getByLabel('Pairing code').innerText() });
  await getTile().waitFor();
}

test('the code in the window pairs a phone, which appears in the layout', async () => {
  await pairPhone();
  expect(await getTile().getAttribute('aria-label')).toContain('right edge, Connected');
});

test('a device name stays text', async () => {
  phone.platform.device.getName = () => '<img src=x onerror=alert(1)>';
  await pairPhone();
  await expectText('<img src=x onerror=alert(1)>');
});

test('the window says when the companion has stopped', async () => {
  await page.getByLabel('Pairing code').waitFor();
  await companion.quit();
  await expectText('Pc Mouse Control has stopped');
});

test('the window reconnects after its connection is cut, as it is when the PC sleeps', async () => {
  const routes = [];
  await page.routeWebSocket(/api\/state/, (route) => routes.push(route.connectToServer()));
  await page.reload();
  await page.getByLabel('Pairing code').waitFor();

  await routes[0].close();
  await companion.window.runCommand({ type: 'setPaused', isPaused: true });

  await expectText('Resume sharing');
});

test('Join a PC pairs with another companion', async () => {
  const otherCompanion = await startCompanionProcess({ variant: 'dev' });
  try {
    await pressButton('Join a PC');
    await page.getByRole('textbox', { name: 'Address' }).fill(` 127.0.0.1:${otherCompanion.address.port} `);
    await page.getByRole('textbox', { name: 'Pairing code' }).fill(await otherCompanion.waitForPairingCode());
    await pressDialogButton('Join');
    await expectText('Connected');
  } finally {
    await otherCompanion.stop();
  }
});

describe('settings', () => {
  beforeEach(() => pressButton('Settings'));

  test('a switch is saved', async () => {
    await page.getByRole('switch', { name: 'Ignore corners' }).click();
    await waitUntil(async () => expect((await companion.window.getState()).settings.isCornerGuardEnabled).toBe(false));
  });

  test('a slider is saved from the keyboard', async () => {
    await page.getByRole('slider', { name: 'Push-through distance' }).press('ArrowRight');
    await waitUntil(async () => expect((await companion.window.getState()).settings.pushThroughPx).toBe(10));
  });

  test('a new name is saved on Enter', async () => {
    await page.getByLabel('Name').fill(' Größe-PC ');
    await page.keyboard.press('Enter');
    await waitUntil(async () => expect((await companion.window.getState()).pc.name).toBe('Größe-PC'));
  });
});

describe('with a paired phone', () => {
  beforeEach(pairPhone);

  test('dragging the phone moves it to another edge on both sides', async () => {
    const canvas = await page.locator('.canvas').boundingBox();
    await getTile().hover();
    await page.mouse.down();
    await page.mouse.move(canvas.x + 40, canvas.y + canvas.height / 2, { steps: 5 });
    await page.mouse.up();
    await expectText('Left edge');
    await waitUntil(() => expect(phone.stores.session.pc.edge).toBe('left'));
  });

  test('an arrow key moves the phone to another edge', async () => {
    await getTile().press('ArrowUp');
    await waitUntil(() => expect(phone.stores.session.pc.edge).toBe('top'));
  });

  test('Pause sharing shows its state', async () => {
    await pressButton('Pause sharing');
    await expectText('Paused');
  });

  test('Remove cuts the phone off', async () => {
    await pressButton('Remove');
    await pressDialogButton('Remove');
    await waitUntil(() => expect(phone.stores.session.failureReason).toBe('deviceRemoved'));
  });

  test('Enter on a view request denies it', async () => {
    phone.stores.remoteView.requestControl();
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Enter');
    await waitUntil(() => expect(phone.stores.remoteView.approval).toBe('denied'));
  });

  test('Allow shares the screen until Stop', async () => {
    phone.stores.remoteView.requestControl();
    await pressDialogButton('Allow');
    await waitUntil(() => expect(phone.platform.videoDecoder.frames.length).toBeGreaterThan(0), 30_000);
    await pressButton('Stop');
    await waitUntil(() => expect(phone.stores.remoteView.endReason).toBe('stoppedOnPc'));
  });

  describe('transfers', () => {
    beforeEach(() => pressButton('Transfers'));

    const getReceivedHashes = () => phone.platform.fileSystem.hashDirectory();

    test('text reaches the phone', async () => {
      await page.getByLabel('Text to send').fill('Größe 🙂');
      await pressButton('Send text');
      const { transfers } = phone.stores;
      await waitUntil(() => expect(transfers.getText(transfers.list.earlierIds[0])).toBe('Größe 🙂'));
    });

    test('text from the phone is listed with Open link', async () => {
      phone.stores.transfers.setDraftText('https://example.com/');
      phone.stores.transfers.sendDraftText();
      await expectText('Open link');
    });

    test('a chosen file arrives byte-identical', async () => {
      const filePath = path.join(temporaryDirectory, 'photo.jpg');
      const bytes = randomBytes(3_000_000);
      await writeFile(filePath, bytes);
      await page.locator('input[type=file]').setInputFiles(filePath);
      await expectText('Sent to');
      expect(getReceivedHashes()).toEqual({ 'photo.jpg': createHash('sha256').update(bytes).digest('hex') });
    });

    test('a dropped directory sends every file in it', async () => {
      await mkdir(path.join(temporaryDirectory, 'inner'));
      await writeFile(path.join(temporaryDirectory, 'a.txt'), 'a');
      await writeFile(path.join(temporaryDirectory, 'inner', 'empty.txt'), '');
      const devTools = await page.context().newCDPSession(page);
      const data = { items: [], files: [temporaryDirectory], dragOperationsMask: 1 };
      for (const type of ['dragEnter', 'dragOver', 'drop'])
        await devTools.send('Input.dispatchDragEvent', { type, x: 500, y: 120, data });
      await waitUntil(() => expect(Object.keys(getReceivedHashes()).sort()).toEqual(['a.txt', 'empty.txt']));
    });
  });
});
