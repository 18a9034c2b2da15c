import fc from 'fast-check';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createChannelPair, recordMessages } from '../testing/memory-link';

const PING = { t: 'ping', id: 1 };
const AUDIO_HEADER = { t: 'audioFrame', sequenceNumber: 0, timestampUs: 0 };
let sender, receiver, messages;

beforeEach(() => {
  [sender, receiver] = createChannelPair(new FakeScheduler());
  messages = recordMessages(receiver);
});

test.each([
  ['invalid JSON', '{'],
  ['null', 'null'],
  ['an unknown type', '{"t":"teleport"}'],
  ['a wrong field type', '{"t":"move","dx":"1","dy":0}'],
  ['an infinite number', '{"t":"move","dx":1e999,"dy":0}'],
  ['an unsafe integer size', '{"t":"fileStart","id":"a","name":"a","size":9007199254740992}'],
  ['text over 100,000 characters', JSON.stringify({ t: 'clipboard', text: 'a'.repeat(100_001) })],
  ['JSON over 1 MB', JSON.stringify({ t: 'ping', id: 2, padding: 'a'.repeat(1024 * 1024) })],
  ['JSON over 1 MB in fewer characters', JSON.stringify({ t: 'ping', id: 2, padding: '€'.repeat(400_000) })],
])('%s is dropped and the session goes on', async (_description, text) => {
  sender.socket.sendText(text);
  sender.send(PING);
  await flushMicrotasks();
  expect(messages).toEqual([PING]);
});

test('text of 100,000 control characters fits in one message', async () => {
  const message = { t: 'clipboard', text: '\u0001'.repeat(100_000) };
  sender.send(message);
  await flushMicrotasks();
  expect(messages).toEqual([message]);
});

test('unknown fields are ignored', async () => {
  sender.socket.sendText(JSON.stringify({ ...PING, extra: true }));
  await flushMicrotasks();
  expect(messages).toEqual([PING]);
});

test('a device name loses its terminal escapes and line breaks', async () => {
  sender.send({ t: 'layout', edge: 'left', peers: [], name: 'Office\n\u001b[2J' });
  await flushMicrotasks();
  expect(messages[0].name).toBe('Office  [2J');
});

test('a media header and its payload arrive together', async () => {
  const onMedia = jest.fn();
  receiver.events.on('media', onMedia);
  sender.sendMedia(AUDIO_HEADER, Uint8Array.of(1));
  await flushMicrotasks();
  expect(onMedia).toHaveBeenCalledWith(AUDIO_HEADER, Uint8Array.of(1));
});

test('the payload of an invalid media header is not taken for a file chunk', async () => {
  const onChunk = jest.fn();
  receiver.events.on('chunk', onChunk);
  sender.sendMedia({ t: 'videoFrame' }, Uint8Array.of(1));
  sender.socket.sendBinary(Uint8Array.of(2));
  await flushMicrotasks();
  expect(onChunk.mock.calls).toEqual([[Uint8Array.of(2)]]);
});

test('moves merge while the socket is behind, but never across other input', async () => {
  const move = { t: 'move', dx: 1, dy: 2 };
  const press = { t: 'button', b: 'left', down: true };
  for (const message of [move, move, move, press, move, move]) sender.send(message);
  await flushMicrotasks();
  expect(messages).toEqual([move, { t: 'move', dx: 2, dy: 4 }, press, { t: 'move', dx: 2, dy: 4 }]);
});

test('a peer that stops reading is disconnected before the send buffer exceeds 9 MB', () => {
  receiver.socket.pauseReads();
  for (let index = 0; index < 100; index++) sender.send({ t: 'clipboard', text: 'a'.repeat(100_000) });
  expect(sender.isOpen).toBe(false);
  expect(sender.socket.getBufferedByteCount()).toBeLessThan(9 * 1024 * 1024);
});

test('no text closes the channel', () => {
  const type = fc.constantFrom('move', 'key', 'layout', 'fileStart', 'videoFrame', 'edgeEnter', 'viewConfig');
  const field = fc.constantFrom('dx', 'dy', 'x', 'y', 'id', 'text', 'mods', 'peers', 'name', 'size', '__proto__');
  const message = fc
    .tuple(type, fc.dictionary(field, fc.jsonValue()))
    .map(([t, fields]) => JSON.stringify({ ...fields, t }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), message), (text) => {
      receiver.receiveRawMessage(text);
      expect(receiver.isOpen).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
