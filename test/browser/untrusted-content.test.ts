import { once } from 'node:events';
import http from 'node:http';
import { COMMAND_PATH, STATE_PATH } from '../../companion/src/window/window-api';
import { launchBrowser } from '../support/browser';
import { startCompanionProcess } from '../support/companion-process';
import { startHeadlessPhone } from '../support/headless-phone';

const MARKUP = '<img src=x onerror=alert(1)>';
let browser, companion, phone, page, siteServer;

beforeAll(async () => {
  browser = await launchBrowser();
  companion = await startCompanionProcess({ variant: 'dev' });
  phone = await startHeadlessPhone();
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  siteServer = http.createServer((_, response) => response.end('Another site'));
  await once(siteServer.listen(0, '127.0.0.1'), 'listening');
  // As if the user had accepted the companion's certificate, so that only the Origin check stands in the way.
  page = await browser.newPage({ ignoreHTTPSErrors: true });
});

afterAll(async () => {
  await browser.close();
  siteServer.close();
  await phone.stop();
  await companion.stop();
});

test('another web page reaches neither the window API, even with its token, nor the device socket', async () => {
  const { host, port } = companion.address;
  const socketUrls = [companion.window.url.replace('http', 'ws') + STATE_PATH, `wss://${host}:${port}`];
  await page.goto(`http://127.0.0.1:${siteServer.address().port}/`);

  for (const url of socketUrls) {
    const script = `new Promise((resolve) => Object.assign(new WebSocket('${url}'), {
      onopen: () => resolve('opened'), onerror: () => resolve('refused') }))`;
    expect(await page.evaluate(script)).toBe('refused');
  }
  const request = { method: 'POST', mode: 'no-cors', body: JSON.stringify({ type: 'setPaused', isPaused: true }) };
  await page.evaluate(`fetch('${companion.window.url + COMMAND_PATH}', ${JSON.stringify(request)}).catch(() => {})`);

  expect((await companion.window.getState()).isPaused).toBe(false);
});

test('a file name and a received text stay text in the window', async () => {
  await page.goto(companion.window.url);
  await page.getByRole('button', { name: 'Transfers', exact: true }).click();
  const file = { name: `${MARKUP}.txt`, mimeType: 'text/plain', buffer: Buffer.from('a') };
  await page.locator('input[type=file]').setInputFiles(file);
  phone.platform.shareInbox.shareItem({ kind: 'text', text: `Text ${MARKUP}` });

  const list = page.getByRole('region', { name: 'Transfer list' });
  for (const text of [file.name, `Text ${MARKUP}`]) await list.getByText(text).waitFor();
  expect(await list.locator('img').count()).toBe(0);
});
