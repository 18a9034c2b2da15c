import { computeSha256 } from '@pc-mouse-control/protocol/testing/fake-file-system';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { createLinkPair } from '@pc-mouse-control/protocol/testing/memory-link';
import { createContent, PEER_ID, TransferPeer } from '@pc-mouse-control/protocol/testing/transfer-peer';
import { BATCH_END_DELAY_MS } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { waitUntil } from '../../../../test/support/wait-until';
import { FakeClipboard } from '../../../dev/fakes/fake-desktop';
import { FakePrompts, FakeShell } from '../../../dev/fakes/fake-shell';
import { JOURNAL_FILE_NAME, TransferCommandError, TransferService } from './transfer-service';
import { UPLOAD_TIMEOUT_MS } from './window-uploads';

const MEGABYTE = 1024 * 1024;
const CONTENT = Buffer.from(createContent(3 * MEGABYTE));
let directory, dependencies, service, phone, link;

async function openService() {
  service = await TransferService.open(dependencies);
  const [pcLink, phoneLink] = createLinkPair(dependencies.scheduler);
  link = pcLink;
  service.attachLink('phone', pcLink);
  phone.engine.attachLink(PEER_ID, phoneLink);
}

/** Without `createStream`, the window never answers. */
function dropFile(name, createStream?, { sizeBytes = CONTENT.length, windowId = 'window' } = {}) {
  const key = randomUUID();
  service.events.on('uploadRequest', (uploadKey) => {
    if (uploadKey === key && createStream) void service.acceptUpload(key, createStream());
  });
  const files = [{ key, name, sizeBytes, modifiedAtMs: 1 }];
  return service.runCommand({ type: 'sendFiles', peerId: 'phone', windowId, files }).then(() => key);
}

function waitForRows(...expectedRows) {
  return waitUntil(() => {
    expect(service.getRows()).toMatchObject(expectedRows);
    return service.getRows();
  });
}

async function dropFileAndStall() {
  const stream = new PassThrough();
  stream.write(CONTENT.subarray(0, 2 * MEGABYTE));
  await dropFile('a.bin', () => stream);
  await waitUntil(() => expect(phone.fileSystem.writtenByteCount).toBe(2 * MEGABYTE));
  return stream;
}

beforeEach(async () => {
  directory = await fs.mkdtemp(path.join(os.tmpdir(), 'transfer-service-'));
  dependencies = {
    scheduler: new FakeScheduler(),
    getRandomBytes: randomBytes,
    shell: new FakeShell(directory),
    prompts: new FakePrompts(),
    clipboard: new FakeClipboard(),
    dataDirectory: directory,
    getReceiveDirectory: () => path.join(directory, 'received'),
    getPeerName: (peerId) => (peerId === 'phone' ? 'Pixel 8' : null),
  };
  phone = new TransferPeer(dependencies.scheduler);
  await openService();
});

afterEach(async () => {
  await service.close();
  await fs.rm(directory, { recursive: true });
});

test('a dropped file of 1.3 GB starts with its first megabyte, and makes no copy', async () => {
  const stream = new PassThrough();
  stream.write(CONTENT.subarray(0, MEGABYTE));

  await dropFile('large.iso', () => stream, { sizeBytes: 1_300_000_000 });

  await waitUntil(() => expect(phone.fileSystem.writtenByteCount).toBe(MEGABYTE));
  expect(await fs.readdir(directory)).toEqual([JOURNAL_FILE_NAME]);
});

test.each([
  ['its window closed', (stream) => void stream.destroy(new Error('aborted'))],
  ['a restart', () => service.close().then(openService)],
])('a file that is dropped again after %s continues from the stored bytes', async (_description, interrupt) => {
  await interrupt(await dropFileAndStall());
  await waitForRows({ state: 'failed', failureReason: 'windowClosed' });

  await dropFile('a.bin', () => Readable.from([CONTENT]), { windowId: 'second-window' });

  await waitForRows({ state: 'done' });
  expect(phone.fileSystem.writtenByteCount).toBe(CONTENT.length);
  expect(phone.fileSystem.hashDirectory()).toEqual({ 'a.bin': computeSha256(CONTENT) });
});

test('a stalled upload can be cancelled, and the queue goes on', async () => {
  await dropFileAndStall();
  await dropFile('b.bin', () => Readable.from([CONTENT]));

  await service.runCommand({ type: 'cancelTransfer', id: service.getRows()[0].id });

  await waitForRows({ state: 'cancelled' }, { state: 'done' });
});

test('the files of a window that does not answer fail after one timeout', async () => {
  const request = new Promise((resolve) => service.events.on('uploadRequest', resolve));
  await dropFile('a.bin');
  await dropFile('b.bin');
  await request;

  dependencies.scheduler.advanceTime(UPLOAD_TIMEOUT_MS);

  await waitForRows({ failureReason: 'windowClosed' }, { failureReason: 'windowClosed' });
});

test('a file that the window cannot read fails as missing', async () => {
  service.events.on('uploadRequest', (key) => void service.runCommand({ type: 'reportUnreadableFile', key }));

  await dropFile('a.bin');

  await waitForRows({ state: 'failed', failureReason: 'sourceMissing' });
});

test('a short upload fails', async () => {
  await dropFile('a.bin', () => Readable.from([CONTENT.subarray(1)]));

  await waitForRows({ state: 'failed', failureReason: 'sourceChanged' });
  expect(phone.fileSystem.hashDirectory()).toEqual({});
});

test('an upload that nobody requested is not read', async () => {
  const stream = Readable.from([CONTENT]);

  await service.acceptUpload('unknown', stream);

  expect(stream.readableDidRead).toBe(false);
});

test('a received file is marked as a download, announced, and not opened', async () => {
  const { shell, prompts, scheduler } = dependencies;
  phone.sendFile('a.exe', CONTENT);

  await waitForRows({ state: 'done' });
  scheduler.advanceTime(BATCH_END_DELAY_MS);

  expect((await fs.readFile(path.join(directory, 'received', 'a.exe'))).equals(CONTENT)).toBe(true);
  expect(shell.markedPaths.map(path.dirname)).toEqual([path.join(directory, 'received')]);
  expect([...shell.shownPaths, ...shell.openedLinks]).toEqual([]);
  expect(prompts.notices).toEqual(['Received a.exe from Pixel 8']);
});

test('Show in folder reveals a received file, and says when it is gone', async () => {
  const filePath = path.join(directory, 'received', 'a.bin');
  phone.sendFile('a.bin', CONTENT);
  const [{ id }] = await waitForRows({ state: 'done' });

  await service.runCommand({ type: 'showTransferInFolder', id });
  await fs.rm(filePath);

  await expect(service.runCommand({ type: 'showTransferInFolder', id })).rejects.toThrow('moved or deleted');
  expect(dependencies.shell.shownPaths).toEqual([filePath]);
});

test('received text can be copied, and is opened only when it is a web address', async () => {
  phone.engine.sendText(PEER_ID, 'file:///C:/Windows/System32/calc.exe');
  phone.engine.sendText(PEER_ID, 'https://example.com/');
  const [textRow, linkRow] = await waitForRows({ linkUrl: null }, { linkUrl: 'https://example.com/' });

  await service.runCommand({ type: 'copyTransferText', id: textRow.id });
  await service.runCommand({ type: 'openTransferLink', id: linkRow.id });

  await expect(service.runCommand({ type: 'openTransferLink', id: textRow.id })).rejects.toThrow(TransferCommandError);
  expect(dependencies.clipboard.text).toBe('file:///C:/Windows/System32/calc.exe');
  expect(dependencies.shell.openedLinks).toEqual(['https://example.com/']);
});

test('nothing is queued for a device that is not paired', async () => {
  await expect(service.runCommand({ type: 'sendText', peerId: 'other', text: 'a' })).rejects.toThrow(
    'no longer paired',
  );
  expect(service.getRows()).toEqual([]);
});

test('removing a device deletes its rows and its partial file', async () => {
  phone.engine.history.events.on('change', ({ bytesDone }) => bytesDone > MEGABYTE && link.fileChannel.close());
  phone.sendFile('a.bin', CONTENT);
  await waitForRows({ state: 'queued' });

  await service.removePeer('phone');

  expect(service.getRows()).toEqual([]);
  expect(await fs.readdir(path.join(directory, 'received'))).toEqual([]);
});
