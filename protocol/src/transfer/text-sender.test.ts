import { Heartbeat } from '../connection/heartbeat';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createLinkPair } from '../testing/memory-link';
import { PEER_ID, TransferPeer } from '../testing/transfer-peer';
import { BATCH_END_DELAY_MS, BatchTracker } from './batch-tracker';

let scheduler, sender, link;

beforeEach(() => {
  scheduler = new FakeScheduler();
  sender = new TransferPeer(scheduler);
  const links = createLinkPair(scheduler);
  link = links[0];
  new Heartbeat(links[1].sessionChannel, scheduler, jest.fn());
  sender.engine.attachLink(PEER_ID, link);
});

test('only a text that was sent into a silently dead link fails when that link closes', async () => {
  sender.engine.sendText(PEER_ID, 'delivered');
  await flushMicrotasks();
  link.sessionChannel.socket.isDroppingPackets = true;
  sender.engine.sendText(PEER_ID, 'lost');
  await flushMicrotasks();

  link.fileChannel.close();

  expect(sender.transfers).toMatchObject([{ state: 'done' }, { state: 'failed', failureReason: 'connectionLost' }]);
});

test('a text that fails after it was shown as sent is announced', () => {
  const onBatchEnd = jest.fn();
  new BatchTracker(sender.engine.history, scheduler).events.on('batchEnd', onBatchEnd);
  link.sessionChannel.socket.isDroppingPackets = true;
  sender.engine.sendText(PEER_ID, 'lost');

  link.fileChannel.close();
  scheduler.advanceTime(BATCH_END_DELAY_MS);

  expect(onBatchEnd).toHaveBeenCalledWith(expect.objectContaining({ sentCount: 0, failedCount: 1 }));
});
