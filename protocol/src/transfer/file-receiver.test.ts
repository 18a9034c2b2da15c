import { VERSION_1_CAPABILITIES } from '../handshake/credentials';
import { computeSha256 } from '../testing/fake-file-system';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createLinkPair, recordMessages } from '../testing/memory-link';
import { createContent, flushUntil, PEER_ID, TransferPeer } from '../testing/transfer-peer';
import { FileError } from './file-system';

const CONTENT = createContent(1_000);
const CONTENT_SHA256 = computeSha256(CONTENT);
let receiver, channel, replies;

function connectScriptedSender(capabilities?) {
  const [link, peerLink] = createLinkPair(new FakeScheduler(), capabilities);
  receiver.engine.attachLink(PEER_ID, link);
  channel = peerLink.fileChannel;
  replies = recordMessages(channel);
}

function sendStream(start, chunks = [CONTENT], sha256 = CONTENT_SHA256) {
  channel.send({ t: 'fileStart', name: 'a.txt', size: CONTENT.length, ...start });
  for (const chunk of chunks) channel.socket.sendBinary(chunk);
  if (sha256 !== null) channel.send({ t: 'fileEnd', sha256 });
}

function waitForResult(id) {
  const findResult = () => replies.find((reply) => reply.t === 'fileResult' && reply.id === id);
  return flushUntil(findResult).then(findResult);
}

beforeEach(() => {
  receiver = new TransferPeer(new FakeScheduler());
  connectScriptedSender();
});

test.each([
  ['a wrong hash', 'hashMismatch', () => sendStream({ id: 'bad' }, [CONTENT], 'f'.repeat(64))],
  ['a short stream', 'sizeMismatch', () => sendStream({ id: 'bad', size: CONTENT.length + 1 })],
  ['an overlong stream', 'sizeMismatch', () => sendStream({ id: 'bad' }, [CONTENT, CONTENT, CONTENT])],
  ['a stream without fileEnd', 'sizeMismatch', () => sendStream({ id: 'bad' }, [CONTENT], null)],
  ['an offset without stored bytes', 'sizeMismatch', () => sendStream({ id: 'bad', offsetBytes: 10 })],
  [
    'a size above the free space',
    'diskFull',
    () => {
      receiver.fileSystem.freeByteCount = 2 ** 32;
      sendStream({ id: 'bad', size: 2 ** 32 + 1 });
    },
  ],
  [
    'a disk that fills up',
    'diskFull',
    () => {
      receiver.fileSystem.beforeWrite = jest.fn().mockRejectedValueOnce(new FileError('diskFull', 'ENOSPC'));
      sendStream({ id: 'bad' });
    },
  ],
  [
    'a revoked directory grant',
    'directoryUnavailable',
    () => {
      jest.spyOn(receiver.fileSystem, 'createWriter').mockRejectedValueOnce(new FileError('directoryUnavailable', ''));
      sendStream({ id: 'bad' });
    },
  ],
])('%s fails one item with %s, and leaves the other files alone', async (_description, reason, sendBadStream) => {
  sendStream({ id: 'existing' });
  await waitForResult('existing');

  sendBadStream();
  sendStream({ id: 'next', name: 'b.txt' });

  expect(await waitForResult('bad')).toMatchObject({ isSuccess: false, reason });
  await waitForResult('next');
  expect(receiver.transfers).toMatchObject([
    { state: 'done' },
    { state: 'failed', failureReason: reason },
    { state: 'done' },
  ]);
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.txt': CONTENT_SHA256, 'b.txt': CONTENT_SHA256 });
  expect(await receiver.fileSystem.listPartialFiles()).toEqual([]);
  expect(receiver.fileSystem.openStreamCount).toBe(0);
});

test('an unsafe name is replaced', async () => {
  sendStream({ id: '1', name: '../../a|b.txt' });

  await waitForResult('1');
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a_b.txt': CONTENT_SHA256 });
});

test('a file has no final name before fileEnd', async () => {
  sendStream({ id: '1' }, [CONTENT], null);

  await flushUntil(() => receiver.transfers[0]?.bytesDone === CONTENT.length);
  expect(receiver.fileSystem.hashDirectory()).toEqual({});
});

test('chunks and fileEnd without an open file are dropped', async () => {
  channel.socket.sendBinary(CONTENT);
  channel.send({ t: 'fileEnd', sha256: CONTENT_SHA256 });
  sendStream({ id: '1' });

  expect(await waitForResult('1')).toMatchObject({ isSuccess: true });
  expect(receiver.states).toEqual(['done']);
});

test('a reused id is a new file', async () => {
  sendStream({ id: '1' });
  sendStream({ id: '1' });

  await flushUntil(() => String(receiver.states) === 'done,done');
  expect(Object.keys(receiver.fileSystem.hashDirectory())).toEqual(['a.txt', 'a (1).txt']);
});

test('fileResume for a stored file repeats its result', async () => {
  sendStream({ id: '1' });
  await waitForResult('1');
  connectScriptedSender();

  channel.send({ t: 'fileResume', id: '1' });

  expect(await waitForResult('1')).toMatchObject({ isSuccess: true });
});

test('in version 1 a lost connection fails the file, and a retry says that the peer cannot repeat it', async () => {
  connectScriptedSender(VERSION_1_CAPABILITIES);
  sendStream({ id: '1' }, [CONTENT], null);
  await flushMicrotasks();
  channel.close();
  await flushUntil(() => receiver.transfers[0].failureReason === 'connectionLost');
  expect(receiver.fileSystem.filesByUri.size).toBe(0);
  connectScriptedSender(VERSION_1_CAPABILITIES);

  receiver.engine.retryAllTransfers();

  await flushUntil(() => receiver.transfers[0].failureReason === 'retryUnsupported');
  expect(replies).toEqual([]);
});
