import { VERSION_1_CAPABILITIES, VERSION_2_CAPABILITIES } from '../handshake/credentials';
import { MAX_FILE_CHUNK_BYTES, MAX_TEXT_LENGTH } from '../limits';
import { computeSha256 } from '../testing/fake-file-system';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createLinkPair, recordMessages } from '../testing/memory-link';
import { createContent, flushUntil, PEER_ID, TransferPeer } from '../testing/transfer-peer';
import { FileError } from './file-system';
import { MAX_FINISHED_TRANSFER_COUNT } from './transfer-engine';

const CONTENT = createContent(600_000);
const CONTENT_SHA256 = computeSha256(CONTENT);
let scheduler, sender, receiver;

beforeEach(() => {
  scheduler = new FakeScheduler();
  sender = new TransferPeer(scheduler);
  receiver = new TransferPeer(scheduler);
});

function waitForStates(peer, ...expectedStates) {
  return flushUntil(() => String(peer.states) === String(expectedStates));
}

describe.each([
  [1, VERSION_1_CAPABILITIES],
  [2, VERSION_2_CAPABILITIES],
])('version %i', (_version, capabilities) => {
  test('files move in both directions at once', async () => {
    sender.connectTo(receiver, capabilities);
    sender.sendFile('a.bin', CONTENT);
    receiver.sendFile('b.bin', CONTENT);

    await waitForStates(sender, 'done', 'done');
    await waitForStates(receiver, 'done', 'done');
    expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.bin': CONTENT_SHA256 });
    expect(sender.fileSystem.hashDirectory()).toEqual({ 'b.bin': CONTENT_SHA256 });
  });

  test('an empty file arrives', async () => {
    sender.connectTo(receiver, capabilities);
    sender.sendFile('empty', new Uint8Array());

    await waitForStates(receiver, 'done');
    expect(receiver.fileSystem.hashDirectory()).toEqual({ empty: computeSha256(new Uint8Array()) });
  });

  test('a text of the maximum length arrives', async () => {
    sender.connectTo(receiver, capabilities);
    const text = `line\n${'ü'.repeat(MAX_TEXT_LENGTH - 5)}`;
    sender.engine.sendText(PEER_ID, text);

    await waitForStates(receiver, 'done');
    expect(receiver.transfers[0]).toMatchObject({ kind: 'text', text, name: `line ${'ü'.repeat(95)}` });
  });

  test('a file that the sender cancels midway is discarded, and the queue goes on', async () => {
    sender.connectTo(receiver, capabilities);
    sender.engine.history.events.on('change', ({ id, name, bytesDone }) => {
      if (name === 'a.bin' && bytesDone > 0) sender.engine.cancelTransfer(id);
    });
    sender.sendFile('a.bin', CONTENT);
    sender.sendFile('b.bin', CONTENT);

    await flushUntil(() => receiver.states[1] === 'done' && sender.states[1] === 'done');
    expect(sender.states[0]).toBe('cancelled');
    expect(receiver.fileSystem.hashDirectory()).toEqual({ 'b.bin': CONTENT_SHA256 });
    expect(await receiver.fileSystem.listPartialFiles()).toEqual([]);
  });

  test('a vanished source fails alone', async () => {
    const { localUri } = sender.sendFile('gone.bin', CONTENT);
    sender.sendFile('b.bin', CONTENT);
    sender.fileSystem.filesByUri.delete(localUri);
    sender.connectTo(receiver, capabilities);

    await waitForStates(sender, 'failed', 'done');
    expect(sender.transfers[0].failureReason).toBe('sourceMissing');
  });
});

test('version 1 uses only the messages of the specification, in chunks of 256 KB', async () => {
  const [link, peerLink] = createLinkPair(scheduler, VERSION_1_CAPABILITIES);
  const messages = recordMessages(peerLink.fileChannel);
  const chunkSizes = [];
  peerLink.fileChannel.events.on('chunk', (bytes) => chunkSizes.push(bytes.length));
  sender.engine.attachLink(PEER_ID, link);
  sender.sendFile('a.bin', CONTENT);

  await waitForStates(sender, 'done');
  expect(messages).toMatchObject([
    { t: 'fileStart', name: 'a.bin', size: CONTENT.length },
    { t: 'fileEnd', sha256: CONTENT_SHA256 },
  ]);
  expect(chunkSizes).toEqual([MAX_FILE_CHUNK_BYTES, MAX_FILE_CHUNK_BYTES, CONTENT.length - 2 * MAX_FILE_CHUNK_BYTES]);
});

test('the next file starts before a result, and none is done without one', async () => {
  const [link, peerLink] = createLinkPair(scheduler);
  const messages = recordMessages(peerLink.fileChannel);
  sender.engine.attachLink(PEER_ID, link);
  sender.sendFile('a.bin', CONTENT);
  sender.sendFile('b.bin', CONTENT);

  await flushUntil(() => messages.filter(({ t }) => t === 'fileEnd').length === 2);
  expect(sender.states).toEqual(['running', 'running']);
});

test('duplicates are numbered in the order of their arrival', async () => {
  sender.connectTo(receiver);
  const contents = [0, 1, 2].map((seed) => createContent(100, seed));
  const sources = contents.map((bytes, index) => ({
    ...sender.fileSystem.addSource(`${index}`, bytes),
    name: 'a.pdf',
  }));
  sender.engine.sendFiles(PEER_ID, sources);

  await waitForStates(sender, 'done', 'done', 'done');
  const [first, second, third] = contents.map(computeSha256);
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.pdf': first, 'a (1).pdf': second, 'a (2).pdf': third });
});

describe('after 200 files with one name', () => {
  let commitPartialFile;

  beforeEach(async () => {
    commitPartialFile = jest.spyOn(receiver.fileSystem, 'commitPartialFile');
    sender.connectTo(receiver);
    for (let index = 0; index < 200; index++) sender.sendFile('index.js', createContent(10));
    await flushUntil(() => sender.states.every((state) => state === 'done'));
  });

  test('the number of attempted names is linear', () => {
    expect(commitPartialFile).toHaveBeenCalledTimes(1 + 2 * 199);
  });

  test('a later file takes the plain name if it is free again', async () => {
    receiver.fileSystem.filesByUri.clear();

    sender.sendFile('index.js', createContent(10));

    await flushUntil(() => sender.states.at(-1) === 'done');
    expect(Object.keys(receiver.fileSystem.hashDirectory())).toEqual(['index.js']);
  });
});

test('A.txt and a.txt both survive on a case-insensitive disk', async () => {
  receiver.fileSystem.isCaseInsensitive = true;
  sender.connectTo(receiver);
  sender.sendFile('A.txt', CONTENT);
  sender.sendFile('a.txt', CONTENT);

  await waitForStates(sender, 'done', 'done');
  expect(Object.keys(receiver.fileSystem.hashDirectory())).toEqual(['A.txt', 'a (1).txt']);
});

test('a photo keeps its modification date', async () => {
  sender.connectTo(receiver);
  const { modifiedAtMs } = sender.sendFile('photo.jpg', CONTENT);

  await waitForStates(sender, 'done');
  expect(await receiver.fileSystem.getFileStatus(receiver.transfers[0].localUri)).toMatchObject({ modifiedAtMs });
});

test('a source that is modified during the read fails on both sides', async () => {
  sender.connectTo(receiver);
  sender.engine.history.events.on('change', ({ bytesDone }) => {
    if (bytesDone > 0) sender.fileSystem.addSource('a.bin', CONTENT, 1);
  });
  sender.sendFile('a.bin', CONTENT);

  await waitForStates(receiver, 'failed');
  expect([sender, receiver].map((peer) => peer.transfers[0].failureReason)).toEqual(['sourceChanged', 'sourceChanged']);
  expect(receiver.fileSystem.filesByUri.size).toBe(0);
});

test('the receiver cancels, then retries', async () => {
  sender.connectTo(receiver);
  receiver.fileSystem.beforeWrite = async () => {
    receiver.fileSystem.beforeWrite = null;
    receiver.engine.cancelAllTransfers();
  };
  const content = createContent(6_000_000);
  sender.sendFile('a.bin', content);
  await waitForStates(sender, 'cancelled');
  await flushUntil(() => receiver.fileSystem.filesByUri.size === 0);
  expect(sender.transfers[0].failureReason).toBe('cancelledByPeer');

  receiver.engine.retryAllTransfers();

  await waitForStates(sender, 'done');
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.bin': computeSha256(content) });
});

test('the result of a stored file overrides a late cancel', async () => {
  sender.connectTo(receiver);
  receiver.engine.history.events.on('change', ({ state }) => state === 'done' && sender.engine.cancelAllTransfers());
  sender.sendFile('a.bin', CONTENT);

  await waitForStates(sender, 'done');
  expect(receiver.states).toEqual(['done']);
});

test('a failed receive can be retried by the receiver', async () => {
  sender.connectTo(receiver);
  receiver.fileSystem.beforeWrite = () => Promise.reject(new FileError('diskFull', 'ENOSPC'));
  sender.sendFile('a.bin', CONTENT);
  await waitForStates(sender, 'failed');
  expect(sender.transfers[0].failureReason).toBe('diskFull');
  receiver.fileSystem.beforeWrite = null;

  receiver.engine.retryAllTransfers();

  await waitForStates(sender, 'done');
  expect(receiver.states).toEqual(['done']);
});

describe('fileRetry is refused', () => {
  async function expectRefusal(wireId) {
    const [link, peerLink] = createLinkPair(scheduler);
    const messages = recordMessages(peerLink.fileChannel);
    sender.engine.attachLink(PEER_ID, link);
    peerLink.fileChannel.send({ t: 'fileRetry', id: wireId });
    await flushMicrotasks();
    expect(messages.filter(({ t }) => t !== 'fileAck')).toEqual([
      { t: 'fileCancel', id: wireId, reason: 'notOffered' },
    ]);
  }

  test('for a file that was never selected', () => {
    return expectRefusal(sender.fileSystem.addSource('private.txt', CONTENT).uri);
  });

  test('for a file that was selected for another device', () => {
    const [{ id, wireId }] = sender.engine.sendFiles('other', [sender.fileSystem.addSource('a.bin', CONTENT)]);
    sender.engine.history.updateTransfer(id, { state: 'failed' });
    return expectRefusal(wireId);
  });

  test('for a file that its user cancelled', () => {
    const { id, wireId } = sender.sendFile('a.bin', CONTENT);
    sender.engine.cancelTransfer(id);
    return expectRefusal(wireId);
  });

  test('for a file that is done', async () => {
    sender.connectTo(receiver);
    const { wireId } = sender.sendFile('a.bin', CONTENT);
    await waitForStates(sender, 'done');
    await expectRefusal(wireId);
  });
});

test('cancel-all and retry-all work on 2,000 queued files', async () => {
  sender.connectTo(receiver);
  for (let index = 0; index < 2_000; index++) sender.sendFile(`${index}.txt`, createContent(10, index));

  sender.engine.cancelAllTransfers();
  await flushMicrotasks();
  expect(new Set(sender.states)).toEqual(new Set(['cancelled']));
  sender.engine.retryAllTransfers();

  await flushUntil(() => sender.states.every((state) => state === 'done'));
  expect(Object.keys(receiver.fileSystem.hashDirectory())).toHaveLength(2_000);
});

test('a text without a connection is kept, and a retry sends it', async () => {
  const { id, failureReason } = sender.engine.sendText(PEER_ID, 'hello');
  expect(failureReason).toBe('connectionLost');
  sender.connectTo(receiver);

  sender.engine.retryTransfer(id);

  await waitForStates(receiver, 'done');
  expect(receiver.transfers[0].text).toBe('hello');
});

test('a text over the limit is refused', () => {
  expect(() => sender.engine.sendText(PEER_ID, 'x'.repeat(MAX_TEXT_LENGTH + 1))).toThrow(RangeError);
});

test('the history keeps the newest finished rows', async () => {
  for (let index = 0; index <= MAX_FINISHED_TRANSFER_COUNT; index++) sender.engine.sendText(PEER_ID, `${index}`);
  await sender.engine.history.waitForSave();

  await sender.restart();

  expect(sender.transfers).toHaveLength(MAX_FINISHED_TRANSFER_COUNT);
  expect(sender.transfers[0].text).toBe('1');
});

test('a failed save is reported once, and its changes are saved with the next one', async () => {
  const onSaveFailure = jest.fn();
  sender.engine.history.events.on('saveFailure', onSaveFailure);
  const saveChanges = jest.spyOn(sender.repository, 'saveChanges').mockRejectedValue(new Error('disk full'));
  for (const text of ['a', 'b', 'c']) {
    if (text === 'c') saveChanges.mockRestore();
    sender.engine.sendText(PEER_ID, text);
    await sender.engine.history.waitForSave();
  }

  expect(onSaveFailure).toHaveBeenCalledTimes(1);
  expect((await sender.repository.loadTransfers()).map(({ text }) => text)).toEqual(['a', 'b', 'c']);
});
