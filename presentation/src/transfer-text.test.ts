import { TRANSFER_FAILURE_REASONS } from '@pc-mouse-control/protocol/transfer/transfer';
import { formatProgress, getBatchText, getTransferErrorText, splitFileName } from './transfer-text';

const CONTEXT = { localKind: 'android', peerName: 'Office-PC', isPeerConnected: true };

test('progress names the amount, the speed and the time left', () => {
  const progress = { bytesDone: 2 ** 30, sizeBytes: 2 ** 32 + 1, bytesPerSecond: 2 ** 25 };

  expect(formatProgress(progress)).toBe('1 GB of 4 GB · 32 MB/s · 2 min left');
});

test('every failure reason has its own text', () => {
  const texts = TRANSFER_FAILURE_REASONS.map((failureReason) =>
    getTransferErrorText({ state: 'failed', direction: 'receive', failureReason }, CONTEXT),
  );

  expect(new Set(texts).size).toBe(TRANSFER_FAILURE_REASONS.length);
});

test.each([
  ['receive', 'Not enough space on this phone.'],
  ['send', 'Not enough space on Office-PC.'],
])('a full disk during a %s names the device that is full', (direction, expectedText) => {
  expect(getTransferErrorText({ state: 'failed', direction, failureReason: 'diskFull' }, CONTEXT)).toBe(expectedText);
});

test.each([
  [{ sentCount: 1 }, 'Sent a.pdf to Office-PC'],
  [{ receivedCount: 2, failedCount: 1 }, 'Received 2 items from Office-PC, 1 item failed'],
  [{ sentCount: 1, receivedCount: 1 }, 'Transferred 2 items'],
  [{ failedCount: 1 }, 'Couldn’t transfer a.pdf'],
])('the batch %j reads %j', (counts, expectedText) => {
  const lastTransfer = { kind: 'file', name: 'a.pdf' };
  const batch = { sentCount: 0, receivedCount: 0, failedCount: 0, lastTransfer, ...counts };

  expect(getBatchText(batch, 'Office-PC')).toBe(expectedText);
});

test.each([
  ['a.pdf', 'a.pdf', ''],
  ['Screenshot_20270101_120000.png', 'Screenshot_20270101_', '120000.png'],
  ['Quarterly report final 2027.pdf', 'Quarterly report final\u00a0', '2027.pdf'],
])('%j keeps its extension in the tail', (name, head, tail) => {
  expect(splitFileName(name)).toEqual({ head, tail });
});
