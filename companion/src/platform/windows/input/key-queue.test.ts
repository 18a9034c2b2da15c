import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { createKeyRecord, createTextRecords, type InputRecord } from './input-records';
import { BATCH_INTERVAL_MS, BATCH_RECORD_COUNT, CHARACTER_INTERVAL_MS, KeyQueue } from './key-queue';

const LONG_TEXT = 'Größe 🙂\r\n'.repeat(100);
const SHIFT_KEY = [0xa0, 0x2a] as const;
const SHIFT_RELEASE = createKeyRecord(...SHIFT_KEY, false);

function createQueue() {
  const sentRecords: InputRecord[] = [];
  return { sentRecords, queue: new KeyQueue((records) => sentRecords.push(...records)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a character and a key are sent synchronously', () => {
  const { queue, sentRecords } = createQueue();
  queue.addText('a');
  queue.addKey(...SHIFT_KEY, false);
  expect(sentRecords).toEqual([...createTextRecords('a'), SHIFT_RELEASE]);
  expect(jest.getTimerCount()).toBe(0);
});

test('short text is sent one character per interval', () => {
  const { queue, sentRecords } = createQueue();
  queue.addText('abc');
  jest.advanceTimersByTime(CHARACTER_INTERVAL_MS);
  expect(sentRecords).toEqual(createTextRecords('ab'));
});

test('long text is sent one batch per interval', () => {
  const { queue, sentRecords } = createQueue();
  queue.addText(LONG_TEXT);
  expect(sentRecords).toHaveLength(BATCH_RECORD_COUNT);
  jest.advanceTimersByTime(BATCH_INTERVAL_MS);
  expect(sentRecords).toHaveLength(2 * BATCH_RECORD_COUNT);
});

test('a key waits for the text before it', () => {
  const { queue, sentRecords } = createQueue();
  queue.addText(LONG_TEXT);
  queue.addKey(...SHIFT_KEY, false);
  jest.runAllTimers();
  expect(sentRecords).toEqual([...createTextRecords(LONG_TEXT), SHIFT_RELEASE]);
});

test('text beyond the queue limit is dropped, and a key is not', () => {
  const { queue, sentRecords } = createQueue();
  for (const character of 'abc') queue.addText(character.repeat(MAX_TEXT_LENGTH));
  queue.addKey(...SHIFT_KEY, false);
  jest.runAllTimers();
  expect(sentRecords.slice(-3)).toEqual([...createTextRecords('b'), SHIFT_RELEASE]);
});

test('discarding drops the queued text and press, and sends the queued release', () => {
  const { queue, sentRecords } = createQueue();
  queue.addText(LONG_TEXT);
  queue.addKey(...SHIFT_KEY, true);
  queue.addKey(...SHIFT_KEY, false);
  queue.discardQueuedKeys();
  jest.runAllTimers();
  expect(sentRecords.slice(BATCH_RECORD_COUNT)).toEqual([SHIFT_RELEASE]);
});
