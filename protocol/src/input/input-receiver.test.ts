import { VERSION_1_CAPABILITIES } from '../handshake/credentials';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createLinkPair, recordMessages } from '../testing/memory-link';
import { InputReceiver } from './input-receiver';

const ENTER = { t: 'edgeEnter', x: 0, y: 0.5, crossingId: 7 };
const SINK_ACTIONS = [
  'handleRefusal',
  'beginControl',
  'endControl',
  'moveCursor',
  'setButton',
  'scrollWheel',
  'handleKey',
  'performAction',
];
let scheduler, pcChannel, replies, sink, receiver;

function createReceiver(capabilities) {
  scheduler = new FakeScheduler();
  const [pcLink, deviceLink] = createLinkPair(scheduler, capabilities);
  pcChannel = pcLink.sessionChannel;
  replies = recordMessages(pcChannel);
  sink = {
    ...Object.fromEntries(SINK_ACTIONS.map((name) => [name, jest.fn()])),
    getUnavailableReason: () => null,
    getEdge: () => 'right',
    getScreens: () => [{ x: 0, y: 0, width: 1001, height: 2001 }],
    getCursorSpeed: () => 1,
  };
  receiver = new InputReceiver(deviceLink, sink, scheduler);
}

async function sendMessages(...messages) {
  for (const message of messages) pcChannel.socket.sendText(JSON.stringify(message));
  await flushMicrotasks();
}

const createMove = (dx, dy) => ({ t: 'move', dx, dy });

beforeEach(() => createReceiver());

test('edgeEnter maps fractions to pixels', async () => {
  await sendMessages(ENTER);
  expect(sink.beginControl).toHaveBeenCalledWith({ x: 0, y: 1000 });
});

test('an unavailable device refuses the pointer and echoes the crossingId', async () => {
  sink.getUnavailableReason = () => 'serviceOff';
  await sendMessages(ENTER);
  expect(replies).toEqual([{ t: 'controlUnavailable', reason: 'serviceOff', crossingId: 7 }]);
});

test('a device that becomes unavailable returns the pointer', async () => {
  await sendMessages(ENTER);
  sink.getUnavailableReason = () => 'locked';
  receiver.checkAvailability();
  await flushMicrotasks();
  expect(replies).toEqual([{ t: 'controlUnavailable', reason: 'locked', crossingId: 7 }]);
});

test.each([
  ['right', createMove(-900, 500), { x: 0, y: 0.75 }],
  ['left', createMove(900, 500), { x: 1, y: 0.75 }],
  ['top', createMove(250, 1500), { x: 0.75, y: 1 }],
  ['bottom', createMove(250, -1500), { x: 0.75, y: 0 }],
])(
  'a device on the %s edge returns the pointer by the side that faces the PC',
  async (edge, move, expectedFraction) => {
    sink.getEdge = () => edge;
    await sendMessages({ ...ENTER, x: 0.5 }, move);
    expect(replies).toEqual([{ t: 'edgeLeave', ...expectedFraction, crossingId: 7 }]);
  },
);

test('the other sides clamp the cursor', async () => {
  await sendMessages(ENTER, createMove(5000, -5000));
  expect(sink.moveCursor).toHaveBeenLastCalledWith({ x: 1000, y: 0 });
});

test('the cursor does not leave while a button is held', async () => {
  await sendMessages(ENTER, { t: 'button', b: 'left', down: true }, createMove(-50, 0));
  expect(receiver.hasPointer).toBe(true);
});

test('fractions of a pixel add up', async () => {
  sink.getCursorSpeed = () => 0.5;
  await sendMessages(ENTER, ...Array(10).fill(createMove(1, 0)));
  expect(sink.moveCursor).toHaveBeenLastCalledWith({ x: 5, y: 1000 });
});

test("the seam between a receiver's monitors is not an exit", async () => {
  sink.getScreens = () => [
    { x: -100, y: 0, width: 100, height: 100 },
    { x: 0, y: 0, width: 100, height: 100 },
  ];
  await sendMessages({ ...ENTER, x: 1, y: 0 }, createMove(-150, 0));
  expect(sink.moveCursor).toHaveBeenLastCalledWith({ x: -51, y: 0 });
});

test('rotation keeps the relative position', async () => {
  await sendMessages(ENTER);
  sink.getScreens = () => [{ x: 0, y: 0, width: 2001, height: 1001 }];
  receiver.updateScreens();
  expect(sink.moveCursor).toHaveBeenLastCalledWith({ x: 0, y: 500 });
});

test('an edgeLeave of an earlier crossing is ignored', async () => {
  await sendMessages(ENTER, { t: 'edgeLeave', crossingId: 6 });
  expect(receiver.hasPointer).toBe(true);
});

test('a key press that arrives after the pointer left is dropped', async () => {
  await sendMessages(ENTER, createMove(-1, 0), { t: 'key', code: 'Enter', down: true });
  expect(sink.handleKey).not.toHaveBeenCalled();
});

test('1.25 s of silence ends control', async () => {
  await sendMessages(ENTER);
  scheduler.advanceTime(1_000);
  await sendMessages({ t: 'ping', id: 1 });
  scheduler.advanceTime(1_249);
  expect(sink.endControl).not.toHaveBeenCalled();
  scheduler.advanceTime(1);
  expect(sink.endControl).toHaveBeenCalledTimes(1);
});

test('input that arrives after the silence timeout is dropped', async () => {
  await sendMessages(ENTER);
  scheduler.advanceTime(1_250);
  await sendMessages({ t: 'action', a: 'back' });
  expect(sink.performAction).not.toHaveBeenCalled();
});

test('a version 1 PC, which sends no control pings, keeps control through silence', async () => {
  createReceiver(VERSION_1_CAPABILITIES);
  await sendMessages(ENTER);
  scheduler.advanceTime(5_000);
  expect(receiver.hasPointer).toBe(true);
});

test('a closed link ends control', async () => {
  await sendMessages(ENTER);
  pcChannel.close();
  await flushMicrotasks();
  expect(sink.endControl).toHaveBeenCalledTimes(1);
});
