import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { computeSha256 } from '@pc-mouse-control/protocol/testing/fake-file-system';
import { recordMessages } from '@pc-mouse-control/protocol/testing/memory-link';
import { createContent, PEER_ID, TransferPeer } from '@pc-mouse-control/protocol/testing/transfer-peer';
import { BATCH_END_DELAY_MS } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import { reaction } from 'mobx';
import { ScenarioPhone } from '../../../dev/scenarios/scenario-phone';
import { connectPcLink, sendFileFromPc, startLargeFileFromPc } from '../../../dev/scenarios/transfer-scenarios';
import { createStores } from '../../create-stores';
import { SHARE_CONNECTION_TIMEOUT_MS } from './share-entry';
import { TRANSFER_NOTICES } from './transfer-notices';

const CONTENT = createContent(1_000);
let phone, platform, transfers, link;

function waitForBatchEnd() {
  return phone.scheduler.advanceTimeAsync(2 * BATCH_END_DELAY_MS);
}

function attachPcEngine() {
  const pc = new TransferPeer(phone.scheduler);
  pc.engine.attachLink(PEER_ID, link);
  return pc;
}

async function restartApp(whileStopped = () => {}) {
  await phone.stores.dispose();
  whileStopped();
  const stores = createStores(platform);
  await stores.ready;
  return stores;
}

beforeEach(async () => {
  phone = await ScenarioPhone.start({});
  ({ platform } = phone);
  ({ transfers } = phone.stores);
  link = await connectPcLink(phone);
});

test('a picked file is sent, and its grant is released afterwards', async () => {
  const pc = attachPcEngine();
  platform.fileAccess.filesToPick = [platform.fileSystem.addSource('a.bin', CONTENT)];

  await transfers.pickAndSendFiles();
  await waitForBatchEnd();

  expect(pc.fileSystem.hashDirectory()).toEqual({ 'a.bin': computeSha256(CONTENT) });
  expect(platform.fileAccess.grantedUris.size).toBe(0);
});

test('a failed file keeps its grant for a retry', async () => {
  attachPcEngine().fileSystem.unavailableDirectoryUris.add(null);

  await transfers.pickAndSendFiles();
  await waitForBatchEnd();

  expect(transfers.list.retryableCount).toBe(1);
  expect(platform.fileAccess.grantedUris.size).toBe(1);
});

test('the history survives a restart, newest first, with no row running', async () => {
  link.sessionChannel.send({ t: 'text', text: 'hello' });
  sendFileFromPc(link, 'a.pdf', 100);
  await startLargeFileFromPc(phone, link);
  platform.fileSystem.filesByUri.forEach((file) => (file.chunks = []));
  phone.connectionFault = 'noAnswerYet';

  const { list } = (await restartApp()).transfers;

  expect(list.earlierIds.map((id) => list.getRow(id).name)).toEqual(['a.pdf', 'hello']);
  expect(list.activeIds.map((id) => list.getRow(id).state)).toEqual(['queued']);
});

test('progress does not change the lists of ids', async () => {
  const onListChange = jest.fn();
  reaction(() => [transfers.list.activeIds, transfers.list.earlierIds], onListChange);

  await startLargeFileFromPc(phone, link);

  expect(onListChange).toHaveBeenCalledTimes(1);
  expect(transfers.totals.bytesDone).toBeGreaterThan(0);
});

describe('with the app in the background', () => {
  beforeEach(() => platform.device.setForeground(false));

  test('a running file has a progress notification', async () => {
    await startLargeFileFromPc(phone, link);

    expect(platform.foregroundService.transferNotification).toMatchObject({
      title: 'Receiving Holiday video.mp4 from Office-PC',
      text: expect.stringMatching(/of 96 MB · .* MB\/s · 3 s left/),
      progressPercent: expect.any(Number),
    });
  });

  test('many files end in one result notification', async () => {
    const showNotification = jest.spyOn(platform.foregroundService, 'showTransferNotification');
    for (let index = 0; index < 50; index++) sendFileFromPc(link, `${index}.txt`, 10);
    sendFileFromPc(link, 'bad.txt', 10, 'f'.repeat(64));
    for (let index = 0; index < 10; index++) await waitForBatchEnd();

    expect(showNotification.mock.calls.filter(([{ progressPercent }]) => progressPercent === null)).toEqual([
      [{ title: 'Received 50 items from Office-PC, 1 item failed', text: 'Tap to view', progressPercent: null }],
    ]);
  });

  test('a lost connection ends the progress notification, which holds a wake lock', async () => {
    link.fileChannel.send({ t: 'fileStart', id: '1', name: 'a.bin', size: 10 });
    await waitForBatchEnd();

    phone.stores.session.disconnect();
    await waitForBatchEnd();

    expect(platform.foregroundService.transferNotification).toBeNull();
  });
});

describe('the share entry', () => {
  test('sends shared files', async () => {
    const pc = attachPcEngine();

    platform.shareInbox.shareItem({ kind: 'files', files: [platform.fileSystem.addSource('a.jpg', CONTENT)] });
    await waitForBatchEnd();

    expect(pc.fileSystem.hashDirectory()).toEqual({ 'a.jpg': computeSha256(CONTENT) });
    expect(platform.device.toasts).toEqual(['Sending 1 file to Office-PC']);
  });

  test('sends the text that started the app, once it has connected', async () => {
    let messages;
    phone.pc.server.events.on('sessionOpen', (session) => (messages = recordMessages(session.channel)));

    await restartApp(() => platform.shareInbox.shareItem({ kind: 'text', text: 'early' }));
    await waitForBatchEnd();

    expect(messages).toContainEqual(expect.objectContaining({ t: 'text', text: 'early' }));
  });

  test('shows a toast when the connection does not open in time', async () => {
    phone.connectionFault = 'noAnswerYet';

    await restartApp(() => platform.shareInbox.shareItem({ kind: 'text', text: 'early' }));
    await phone.scheduler.advanceTimeAsync(SHARE_CONNECTION_TIMEOUT_MS);

    expect(platform.device.toasts).toEqual([TRANSFER_NOTICES.notConnected.text]);
  });

  test.each([
    ['x'.repeat(MAX_TEXT_LENGTH + 1), TRANSFER_NOTICES.textTooLong],
    ['', TRANSFER_NOTICES.nothingShared],
  ])('refuses invalid text %#', async (text, expectedNotice) => {
    platform.shareInbox.shareItem({ kind: 'text', text });
    await waitForBatchEnd();

    expect(platform.device.toasts).toEqual([expectedNotice.text]);
    expect(transfers.list.earlierIds).toEqual([]);
  });
});

describe('the receive directory', () => {
  beforeEach(() => transfers.chooseReceiveDirectory());

  test('takes the next file', async () => {
    sendFileFromPc(link, 'a.pdf', 100);
    await waitForBatchEnd();

    expect(transfers.receiveDirectory).toEqual({ kind: 'custom', name: 'From PC' });
    expect(platform.fileSystem.hashDirectory('fake://From PC')).toHaveProperty(['a.pdf']);
  });

  test('releases its grant when Downloads replaces it', async () => {
    await transfers.resetReceiveDirectory();

    expect(transfers.receiveDirectory).toEqual({ kind: 'downloads' });
    expect(platform.fileAccess.grantedUris.size).toBe(0);
  });

  test('is reported as unavailable when a revoked grant fails a file', async () => {
    platform.fileSystem.unavailableDirectoryUris.add('fake://From PC');

    sendFileFromPc(link, 'a.pdf', 100);
    await waitForBatchEnd();

    expect(transfers.receiveDirectory).toEqual({ kind: 'unavailable' });
  });
});

test('Delete all data leaves no row, grant, partial file or notification', async () => {
  await transfers.chooseReceiveDirectory();
  await transfers.pickAndSendFiles();
  link.fileChannel.send({ t: 'fileStart', id: '1', name: 'a.bin', size: 10 });
  await waitForBatchEnd();

  await phone.stores.deleteAllData();
  await waitForBatchEnd();

  expect(await platform.database.execute('SELECT * FROM transfers')).toEqual([]);
  expect([...transfers.list.activeIds, ...transfers.list.earlierIds]).toEqual([]);
  expect(platform.fileAccess.grantedUris.size).toBe(0);
  expect(await platform.fileSystem.listPartialFiles('fake://From PC')).toEqual([]);
  expect(platform.foregroundService.transferNotification).toBeNull();
});

test('forgetting a PC deletes its transfers', async () => {
  sendFileFromPc(link, 'a.pdf', 100);
  await waitForBatchEnd();

  await phone.stores.devices.forgetPc(phone.stores.session.pcId);
  await waitForBatchEnd();

  expect(await platform.database.execute('SELECT * FROM transfers')).toEqual([]);
});
