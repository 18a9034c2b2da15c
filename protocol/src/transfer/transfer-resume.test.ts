import { computeSha256 } from '../testing/fake-file-system';
import { FakeScheduler } from '../testing/fake-scheduler';
import { createContent, flushUntil, TransferPeer } from '../testing/transfer-peer';
import { TRANSFER_EXPIRY_MS } from './transfer-engine';

const CONTENT = createContent(3_000_000);
const CONTENT_SHA256 = computeSha256(CONTENT);
let scheduler, sender, receiver, storedByteCount;

beforeEach(async () => {
  scheduler = new FakeScheduler();
  sender = new TransferPeer(scheduler);
  receiver = new TransferPeer(scheduler);
  const link = sender.connectTo(receiver);
  sender.engine.history.events.on('change', ({ bytesDone }) => {
    if (bytesDone >= 0.6 * CONTENT.length) link.fileChannel.close();
  });
  sender.sendFile('a.bin', CONTENT);
  await flushUntil(() => receiver.states[0] === 'queued');
  storedByteCount = receiver.fileSystem.writtenByteCount;
  sender.fileSystem.readByteCount = 0;
});

test('a cut at 60% leaves both sides queued, and no file under the final name', () => {
  expect(storedByteCount / CONTENT.length).toBeCloseTo(0.6, 1);
  expect([...sender.states, ...receiver.states]).toEqual(['queued', 'queued']);
  expect(receiver.fileSystem.hashDirectory()).toEqual({});
});

test.each([
  ['a lost connection', () => []],
  ['a restart of the sender', () => [sender]],
  ['a restart of the receiver', () => [receiver]],
  ['a restart of both', () => [sender, receiver]],
])('the file continues from the last stored byte after %s', async (_description, getRestartedPeers) => {
  for (const peer of getRestartedPeers()) await peer.restart();

  sender.connectTo(receiver);

  await flushUntil(() => sender.states[0] === 'done');
  expect(sender.fileSystem.readByteCount).toBe(CONTENT.length - storedByteCount);
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.bin': CONTENT_SHA256 });
  expect(receiver.states).toEqual(['done']);
});

test('a changed source starts again under a new id', async () => {
  const { wireId } = sender.transfers[0];
  const changedContent = createContent(CONTENT.length, 1);
  sender.fileSystem.addSource('a.bin', changedContent, Date.UTC(2026, 6));

  sender.connectTo(receiver);

  await flushUntil(() => sender.states[0] === 'done');
  expect(sender.transfers[0].wireId).not.toBe(wireId);
  expect(receiver.states).toEqual(['done']);
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.bin': computeSha256(changedContent) });
  expect(await receiver.fileSystem.listPartialFiles()).toEqual([]);
});

test('a deleted partial file starts again', async () => {
  receiver.fileSystem.filesByUri.clear();

  sender.connectTo(receiver);

  await flushUntil(() => sender.states[0] === 'done');
  expect(receiver.fileSystem.hashDirectory()).toEqual({ 'a.bin': CONTENT_SHA256 });
});

test('a damaged partial file fails the hash check', async () => {
  const { chunks } = receiver.fileSystem.filesByUri.get(receiver.transfers[0].partialUri);
  chunks[0] = new Uint8Array(chunks[0].length);

  sender.connectTo(receiver);

  await flushUntil(() => sender.states[0] === 'failed');
  expect(sender.transfers[0].failureReason).toBe('hashMismatch');
  expect(receiver.fileSystem.filesByUri.size).toBe(0);
});

test.each([
  ['sender', () => [sender, receiver]],
  ['receiver', () => [receiver, sender]],
])('a cancel by the %s while offline reaches the other side', async (_role, getPeers) => {
  const [cancellingPeer, otherPeer] = getPeers();
  cancellingPeer.engine.cancelAllTransfers();

  sender.connectTo(receiver);

  await flushUntil(() => ['cancelled', 'failed'].includes(otherPeer.states[0]));
  expect(cancellingPeer.states).toEqual(['cancelled']);
  expect(receiver.fileSystem.filesByUri.size).toBe(0);
});

test('an interrupted transfer and its partial file expire after 7 days', async () => {
  await scheduler.advanceTimeAsync(TRANSFER_EXPIRY_MS - 1);
  expect(receiver.fileSystem.filesByUri.size).toBe(1);

  await scheduler.advanceTimeAsync(1);

  expect([sender, receiver].map((peer) => peer.transfers[0].failureReason)).toEqual(['expired', 'expired']);
  expect(receiver.fileSystem.filesByUri.size).toBe(0);
});

test('a start deletes the partial files that belong to no transfer', async () => {
  await receiver.fileSystem.createWriter(null);

  await receiver.restart();

  expect(await receiver.fileSystem.listPartialFiles()).toEqual([receiver.transfers[0].partialUri]);
});

test('removing an interrupted transfer deletes its partial file and its stored row', async () => {
  await receiver.engine.removeTransfers(() => true);

  expect(receiver.fileSystem.filesByUri.size).toBe(0);
  expect(await receiver.repository.loadTransfers()).toEqual([]);
});
