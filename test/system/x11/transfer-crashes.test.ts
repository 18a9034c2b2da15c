import fc from 'fast-check';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { dropFiles } from '../../support/transfer/drop-files';
import { hashVisibleFiles, TransferSetup } from '../../support/transfer/transfer-setup';
import { waitUntil } from '../../support/wait-until';
import { startXvfb } from '../../support/xvfb';

const KILL_COUNT = 50;
const TEST_TIMEOUT_MS = 15 * 60_000;
const SIZES_BY_NAME = { small: 20_000, large: 24_000_000, medium: 700_000, empty: 0, last: 3_000_000 };
const ROW_COUNT = 2 * Object.keys(SIZES_BY_NAME).length;
/** Each kill comes after this percentage of the duration of an undisturbed run. */
const KILL_PERCENTS = fc.sample(fc.noBias(fc.nat(100)), { seed: 4, numRuns: KILL_COUNT });

let xvfb, setup, pcSources, phoneSources;

beforeAll(async () => {
  xvfb = await startXvfb();
  setup = await TransferSetup.start({ display: xvfb.name, isPhoneDurable: true });
  pcSources = await setup.createSources(SIZES_BY_NAME);
  phoneSources = await setup.createSources(SIZES_BY_NAME);
});

afterAll(async () => {
  await setup?.stop();
  await xvfb.stop();
});

async function startTransfers() {
  await dropFiles(setup.companion.window, pcSources.paths);
  await setup.phone.callMethod('sendFiles', phoneSources.paths);
}

/** A kill between a commit and its record makes the file arrive again, under a numbered name. */
async function expectCorrectFiles({ isComplete }) {
  for (const [directory, { hashes }] of [
    [setup.phone.receiveDirectory, pcSources],
    [setup.companion.receiveDirectory, phoneSources],
  ]) {
    const receivedHashes = await hashVisibleFiles(directory);
    for (const [name, hash] of Object.entries(receivedHashes)) expect(hash).toBe(hashes[name.split(' ')[0]]);
    if (!isComplete) continue;
    expect(receivedHashes).toMatchObject(hashes);
    expect((await fs.readdir(directory)).filter((name) => name.startsWith('.'))).toEqual([]);
  }
}

function expectNoneRunning(rows) {
  expect(rows.filter(({ state }) => state === 'running')).toEqual([]);
}

/** Returns the survivor's rows. */
async function killAndRestartPhone() {
  const { companion, phone } = setup;
  await phone.kill();
  await waitUntil(async () => expectNoneRunning(await companion.window.getTransferRows()));
  const rows = await companion.window.getTransferRows();
  await expectCorrectFiles({ isComplete: false });
  await phone.start();
  expectNoneRunning(await phone.callMethod('getRowsAtStart'));
  await phone.callMethod('connect');
  return rows;
}

async function killAndRestartCompanion() {
  const { companion, phone } = setup;
  await companion.kill();
  await waitUntil(async () => expectNoneRunning(await phone.callMethod('getRows')));
  const rows = await phone.callMethod('getRows');
  await phone.callMethod('disconnect');
  await expectCorrectFiles({ isComplete: false });
  await companion.start();
  const restoredRows = await companion.window.getTransferRows();
  expectNoneRunning(restoredRows);
  const doneNames = restoredRows.flatMap((row) => (row.direction === 'send' && row.state === 'done' ? row.name : []));
  await dropFiles(
    companion.window,
    pcSources.paths.filter((filePath) => !doneNames.includes(path.basename(filePath))),
  );
  await phone.callMethod('connect');
  return rows;
}

test(
  `${KILL_COUNT} kills at random points leave no wrong file and no running row, and every file then arrives`,
  async () => {
    await startTransfers();
    const startMs = performance.now();
    await waitUntil(() => fs.access(path.join(setup.phone.receiveDirectory, 'last')), 60_000);
    const durationMs = performance.now() - startMs;
    await setup.waitUntilDone(ROW_COUNT);

    let interruptionCount = 0;
    for (const [index, killPercent] of KILL_PERCENTS.entries()) {
      await setup.clearTransfers();
      await startTransfers();
      await waitForTimeout((durationMs * killPercent) / 100);

      const rows = await (index % 2 === 0 ? killAndRestartPhone() : killAndRestartCompanion());

      if (rows.some(({ state }) => state === 'queued')) interruptionCount += 1;
      await setup.waitUntilDone(ROW_COUNT);
      await expectCorrectFiles({ isComplete: true });
    }
    expect(interruptionCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
