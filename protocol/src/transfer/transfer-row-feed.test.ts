import { FakeScheduler } from '../testing/fake-scheduler';
import { createContent, PEER_ID, TransferPeer } from '../testing/transfer-peer';
import { parseLinkUrl, ROW_CHANGE_INTERVAL_MS, TransferRowFeed } from './transfer-row-feed';

let scheduler, peer, feed;

beforeEach(() => {
  scheduler = new FakeScheduler();
  peer = new TransferPeer(scheduler);
  feed = new TransferRowFeed(peer.engine.history, scheduler);
});

test('a burst of changes is reported at once and then after the interval', () => {
  const rowCounts = [];
  feed.events.on('rowsChange', ({ updatedRows }) => rowCounts.push(updatedRows.length));

  for (let index = 0; index < 100; index++) peer.engine.sendText(PEER_ID, 'text');
  scheduler.advanceTime(2 * ROW_CHANGE_INTERVAL_MS);

  expect(rowCounts).toEqual([1, 100]);
});

test('the rate excludes the jump to a resume offset', () => {
  const { history } = peer.engine;
  const { id } = peer.sendFile('a.bin', createContent(10));
  history.updateTransfer(id, { state: 'running' });
  scheduler.advanceTime(1_000);
  history.setProgress(id, 1e9);
  scheduler.advanceTime(1_000);

  history.setProgress(id, 1e9 + 5_000);

  expect(feed.getRows()[0].bytesPerSecond).toBe(5_000);
});

test.each([
  [' https://example.com/a?b=c#d\n', 'https://example.com/a?b=c#d'],
  ['see https://example.com', null],
  ['javascript:alert(1)', null],
  ['file:///etc/passwd', null],
  ['https://example.com/" --flag', null],
  ['https://', null],
])('the link in %j is %j', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});
