import fc from 'fast-check';
import { computeSha256 } from '../testing/fake-file-system';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createContent, flushUntil, TransferPeer } from '../testing/transfer-peer';
import { FileError } from './file-system';
import { isTransferActive } from './transfer';

const CONTENTS = [0, 10, 70_000, 300_000].map((byteCount, seed) => createContent(byteCount, seed));
const HASHES = CONTENTS.map(computeSha256);
const ACTIONS = [
  'send',
  'send',
  'send',
  'cancel',
  'retry',
  'retry',
  'remove',
  'cut',
  'connect',
  'restart',
  'failWrite',
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  peerIndex: fc.nat(1),
  choice: fc.nat(11),
  microtaskCount: fc.nat(60),
});

async function runSteps(steps) {
  const scheduler = new FakeScheduler();
  const peers = [new TransferPeer(scheduler), new TransferPeer(scheduler)];
  let link = peers[0].connectTo(peers[1]);
  const reconnect = () => {
    link.fileChannel.close();
    link = peers[0].connectTo(peers[1]);
  };
  for (const [stepIndex, { action, peerIndex, choice, microtaskCount }] of steps.entries()) {
    const peer = peers[peerIndex];
    const id = peer.transfers.at(-1 - (choice % peer.transfers.length))?.id;
    const contentIndex = choice % CONTENTS.length;
    if (action === 'send') peer.sendFile(`${contentIndex}-${stepIndex}`, CONTENTS[contentIndex]);
    if (action === 'cancel') peer.engine.cancelTransfer(id);
    if (action === 'retry') peer.engine.retryTransfer(id);
    if (action === 'remove') void peer.engine.removeTransfers((transfer) => transfer.id === id);
    if (action === 'cut' || action === 'restart') link.fileChannel.close();
    if (action === 'restart') await peer.restart();
    if (action === 'connect') reconnect();
    if (action === 'failWrite') {
      peer.fileSystem.beforeWrite = jest.fn().mockRejectedValueOnce(new FileError('diskFull', 'ENOSPC'));
    }
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }
  if (!link.fileChannel.isOpen) reconnect();
  for (let count = 0; count < 20; count++) await flushMicrotasks();
  await flushUntil(() => peers.every((peer) => !peer.transfers.some(isTransferActive)));
  return peers;
}

test('any interleaving of actions and faults ends with no active transfer, wrong file or leak', () => {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 25 }), async (steps) => {
      const peers = await runSteps(steps);
      for (const [peerIndex, peer] of peers.entries()) {
        const hashesByName = peer.fileSystem.hashDirectory();
        for (const [name, hash] of Object.entries(hashesByName)) expect(hash).toBe(HASHES[parseInt(name)]);
        for (const { direction, state, name } of peers[1 - peerIndex].transfers) {
          if (direction === 'send' && state === 'done') expect(hashesByName).toHaveProperty([name]);
        }
        expect(await peer.fileSystem.listPartialFiles()).toEqual([]);
        expect(peer.fileSystem.openStreamCount).toBe(0);
      }
    }),
    { seed: 4, numRuns: 300 },
  );
});
