import { MAX_QUEUE_BYTES } from '../limits';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createLinkPair } from '../testing/memory-link';
import { flushUntil, PEER_ID, TransferPeer } from '../testing/transfer-peer';

const ZERO_BLOCK = new Uint8Array(1024 * 1024);
/** 100 Mbit/s. */
const LINK_BYTES_PER_MS = 12_500;
let scheduler, sender, receiver, counts;

/** Streams of zeros that hold no memory. Their byte count stands in for the hash. */
function sendSyntheticFile(sizeBytes, beforeWrite = async () => {}) {
  const status = { sizeBytes, modifiedAtMs: null };
  sender.fileSystem.getFileStatus = async () => status;
  sender.fileSystem.openReader = async () => ({
    read: async (maxByteCount) => {
      const block = ZERO_BLOCK.subarray(0, maxByteCount);
      counts.read += block.length;
      return block;
    },
    close: async () => String(counts.read),
  });
  const reopenWriter = receiver.fileSystem.reopenWriter.bind(receiver.fileSystem);
  receiver.fileSystem.reopenWriter = async (uri) => ({
    ...(await reopenWriter(uri)),
    write: async (bytes) => {
      await beforeWrite();
      counts.written += bytes.length;
      counts.maxUnwritten = Math.max(counts.maxUnwritten, counts.read - counts.written);
    },
    close: async () => String(counts.written),
  });
  sender.engine.sendFiles(PEER_ID, [{ uri: 'zeros', name: 'zeros.bin', ...status }]);
}

/** Delays the sender's chunks like a link with an unbounded buffer, and returns the queue delay of each. */
function connectThroughBottleneck() {
  const [link, peerLink] = createLinkPair(scheduler);
  const { socket } = link.fileChannel;
  const sendBinary = socket.sendBinary.bind(socket);
  const queueDelaysMs = [];
  let idleAtMs = 0;
  socket.sendBinary = (bytes) => {
    const nowMs = scheduler.getMonotonicMs();
    idleAtMs = Math.max(idleAtMs, nowMs) + bytes.length / LINK_BYTES_PER_MS;
    queueDelaysMs.push(idleAtMs - nowMs);
    scheduler.scheduleTimeout(idleAtMs - nowMs + 1, () => sendBinary(bytes));
  };
  sender.engine.attachLink(PEER_ID, link);
  receiver.engine.attachLink(PEER_ID, peerLink);
  return queueDelaysMs;
}

beforeEach(() => {
  scheduler = new FakeScheduler();
  sender = new TransferPeer(scheduler);
  receiver = new TransferPeer(scheduler);
  counts = { read: 0, written: 0, maxUnwritten: 0 };
});

test.each([2 ** 31 + 1, 2 ** 32 + 1])('a file of %i bytes arrives with that size', async (sizeBytes) => {
  sender.connectTo(receiver);
  sendSyntheticFile(sizeBytes);

  await flushUntil(() => sender.states[0] === 'done');
  expect(counts.written).toBe(sizeBytes);
  expect(receiver.transfers[0]).toMatchObject({ sizeBytes, bytesDone: sizeBytes, state: 'done' });
});

test('5 GB to a slow disk holds only a few megabytes at both ends together', async () => {
  sender.connectTo(receiver);
  sendSyntheticFile(5e9, flushMicrotasks);

  while (sender.states[0] !== 'done') await flushMicrotasks();
  expect(counts.maxUnwritten).toBeLessThan(2 * MAX_QUEUE_BYTES);
});

test.each([
  ['sender', () => sender],
  ['receiver', () => receiver],
])("with the pointer on the %s's device, the link stays busy behind a short queue", async (_role, getPeer) => {
  const queueDelaysMs = connectThroughBottleneck();
  sendSyntheticFile(1e9);
  await scheduler.advanceTimeAsync(1_000);
  expect(Math.max(...queueDelaysMs)).toBeGreaterThan(50);

  getPeer().engine.isPointerOnDevice = true;
  await scheduler.advanceTimeAsync(300);
  queueDelaysMs.length = 0;
  const initialByteCount = counts.written;
  await scheduler.advanceTimeAsync(1_000);

  expect(Math.max(...queueDelaysMs)).toBeLessThan(10);
  expect((counts.written - initialByteCount) / 1_000 / LINK_BYTES_PER_MS).toBeGreaterThan(0.95);
});
