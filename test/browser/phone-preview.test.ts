import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { SCRIPT_TEXT } from '../../companion/dev/input-script';
import { launchBrowser } from '../support/browser';
import { waitUntil } from '../support/wait-until';

const TIMEOUT_MS = 900_000;
const DEV_SCRIPT_PATH = path.join(__dirname, '../../phone/dev/scripts/start-dev.ts');

let devProcess;
let browser;
let output = '';

function waitForOutput(pattern, timeoutMs) {
  return waitUntil(() => {
    expect(output).toMatch(pattern);
    return pattern.exec(output)[1];
  }, timeoutMs);
}

beforeAll(async () => {
  devProcess = spawn(process.execPath, ['--import', 'tsx', DEV_SCRIPT_PATH, '--fake-desktop']);
  for (const stream of [devProcess.stdout, devProcess.stderr]) stream.on('data', (text) => (output += text));
  await waitForOutput(/Window: (\S+)/, TIMEOUT_MS);
  browser = await launchBrowser();
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  if (devProcess.kill()) await once(devProcess, 'exit');
});

test(
  'with npm run dev, a newcomer pairs and sees the cursor cross, click, type and come back',
  async () => {
    const page = await browser.newPage({ viewport: { width: 1280, height: 940 } });
    page.setDefaultTimeout(120_000);
    await page.goto(await waitForOutput(/Phone: (\S+)/));
    const phone = page.frameLocator('iframe');

    await phone.getByRole('button', { name: 'Continue' }).click();
    await phone.getByRole('button', { name: '127.0.0.1' }).click();
    await phone.getByLabel('Pairing code').fill(await waitForOutput(/.*Pairing code: (\d{6})/s));
    await phone.getByRole('button', { name: 'Submit' }).click();
    await phone.getByRole('button', { name: 'Open Android settings' }).click();
    await phone.getByRole('button', { name: 'Done' }).click();
    await phone.getByText('Move your mouse off the right side').waitFor();

    const cursor = phone.getByRole('img', { name: 'Cursor' });
    const cursorAppearance = cursor.waitFor();
    devProcess.stdin.write('\n');
    await cursorAppearance;
    await phone.getByText(`Typed: ${SCRIPT_TEXT}`).waitFor();
    await cursor.waitFor({ state: 'detached' });

    expect(await phone.getByText('Pointer:').textContent()).toMatch(/on the PC · Last action: Tap at \d+, \d+/);
  },
  TIMEOUT_MS,
);
