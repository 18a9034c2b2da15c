import fs from 'node:fs/promises';
import path from 'node:path';
import { hashVisibleFiles, TransferSetup } from '../../support/transfer/transfer-setup';
import { declareTransferTests } from '../../support/transfer/transfer-tests';
import { startWine } from '../../support/wine';
import { startXvfb } from '../../support/xvfb';
import { START_TIMEOUT_MS } from './support/windows-desktop';

let xvfb, wine, setup;

beforeAll(async () => {
  xvfb = await startXvfb();
  wine = await startWine(xvfb.name);
  setup = await TransferSetup.start({ wine });
}, START_TIMEOUT_MS);

afterAll(async () => {
  await setup?.stop();
  await wine?.stop();
  await xvfb.stop();
});

declareTransferTests(() => setup);

test('A.txt and a.txt both survive', async () => {
  const { paths, hashes } = await setup.createSources({ 'A.txt': 100, 'a.txt': 100 });

  await setup.phone.callMethod('sendFiles', paths);

  await setup.waitUntilDone(2);
  expect(await hashVisibleFiles(setup.companion.receiveDirectory)).toEqual({
    'A.txt': hashes['A.txt'],
    'a (1).txt': hashes['a.txt'],
  });
});

test('a received file gets the Internet zone mark', async () => {
  const { receiveDirectory } = setup.companion;
  await setup.phone.callMethod('sendFiles', (await setup.createSources({ 'setup.exe': 100 })).paths);

  await setup.waitUntilDone(1);
  // Wine stores the stream as a separate file, which stays under the temporary name. NTFS keeps it with the file.
  const streamNames = (await fs.readdir(receiveDirectory)).filter((name) => name.endsWith(':Zone.Identifier'));
  expect(streamNames).toHaveLength(1);
  expect(await fs.readFile(path.join(receiveDirectory, streamNames[0]), 'utf8')).toContain('ZoneId=3');
});
