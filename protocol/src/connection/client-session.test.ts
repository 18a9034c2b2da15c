import { randomBytes as getRandomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { MemoryPc } from '../testing/memory-pc';
import { ClientSession } from './client-session';

const SECRET = '33'.repeat(32);
const NEW_ADDRESS = { host: '192.168.1.99', port: 47801 };
let scheduler, pc, session, target;

async function createSession() {
  scheduler = new FakeScheduler();
  pc = new MemoryPc(scheduler);
  await pc.registry.saveDevice({ deviceId: 'phone', name: 'Pixel', kind: 'android', secret: SECRET });
  session = new ClientSession({ connector: pc, scheduler, getRandomBytes });
  const credentials = { protocolVersion: 2, secret: SECRET, certificateFingerprint: pc.presentedFingerprint };
  target = { deviceId: 'phone', address: pc.address, credentials };
}

async function connectSession() {
  session.connect(target);
  await flushMicrotasks();
}

async function stopPc() {
  pc.isReachable = false;
  pc.server.closeSessions();
  await flushMicrotasks();
}

beforeEach(createSession);

test('connecting passes through authenticating to connected', async () => {
  const states = [];
  session.events.on('stateChange', () => states.push(session.state));
  await connectSession();
  expect(states).toEqual(['connecting', 'authenticating', 'connected']);
});

test('a message that the PC sends before the file channel is open is delivered', async () => {
  pc.server.events.on('sessionOpen', (serverSession) => serverSession.send({ t: 'action', a: 'home' }));
  const onMessage = jest.fn();
  session.events.on('message', onMessage);
  await connectSession();
  expect(onMessage).toHaveBeenCalledWith({ t: 'action', a: 'home' });
});

test('a failed first attempt names its cause', async () => {
  pc.presentedFingerprint = 'cd'.repeat(32);
  await connectSession();
  expect(session).toMatchObject({ state: 'failed', failureReason: 'certificateChanged' });
});

test('retries follow after 1, 2, 4, 8 and 16 s, and then the state is failed', async () => {
  await connectSession();
  await stopPc();
  const connect = pc.connect.bind(pc);
  const attemptTimesMs = [];
  pc.connect = (...connectArguments) => {
    attemptTimesMs.push(scheduler.getMonotonicMs());
    return connect(...connectArguments);
  };
  await scheduler.advanceTimeAsync(31_000);
  expect(attemptTimesMs).toEqual([1_000, 3_000, 7_000, 15_000, 31_000]);
  expect(session.state).toBe('failed');
});

test('3 missed pings start reconnection', async () => {
  await connectSession();
  for (const socket of pc.sockets) socket.isDroppingPackets = true;
  await scheduler.advanceTimeAsync(19_999);
  expect(session.state).toBe('connected');
  await scheduler.advanceTimeAsync(1);
  expect(session.state).toBe('reconnecting');
});

test('an idle session stays connected', async () => {
  await connectSession();
  await scheduler.advanceTimeAsync(600_000);
  expect(pc.connectionAttemptCount).toBe(2);
});

test('losing only the file channel reconnects both channels', async () => {
  await connectSession();
  pc.sockets[1].close();
  await scheduler.advanceTimeAsync(1_000);
  expect(pc.sockets.map((socket) => socket.isOpen)).toEqual([false, false, true, true]);
});

test('after failed, a discovered address connects and is reported', async () => {
  await connectSession();
  await stopPc();
  await scheduler.advanceTimeAsync(31_000);
  const onLinkOpen = jest.fn();
  session.events.on('linkOpen', onLinkOpen);

  Object.assign(pc, { isReachable: true, address: NEW_ADDRESS });
  session.tryAddress(NEW_ADDRESS);
  await flushMicrotasks();

  expect(onLinkOpen).toHaveBeenCalledWith(session.link, NEW_ADDRESS);
});

test('after failed, the saved address is retried every 30 s', async () => {
  await stopPc();
  await connectSession();
  pc.isReachable = true;
  await scheduler.advanceTimeAsync(30_000);
  expect(session.state).toBe('connected');
});

test('a removed device stops retrying', async () => {
  await connectSession();
  pc.registry.devicesById.clear();
  pc.server.closeSessions();
  await scheduler.advanceTimeAsync(1_000);
  expect(session).toMatchObject({ state: 'failed', failureReason: 'deviceRemoved' });
  expect(scheduler.pendingTimeoutCount).toBe(0);
});

test('a discovered address does not undo a disconnect', async () => {
  await connectSession();
  session.disconnect();
  session.tryAddress(pc.address);
  await flushMicrotasks();
  expect(session.state).toBe('idle');
});

test('after any sequence of events, a disconnect leaves no socket or timer', async () => {
  const actions = {
    connect: () => session.connect(target),
    disconnect: () => session.disconnect(),
    tryAddress: () => session.tryAddress(),
    closeSessions: () => pc.server.closeSessions(),
    toggleReachability: () => (pc.isReachable = !pc.isReachable),
    advanceTime: () => scheduler.advanceTime(4_000),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      await createSession();
      for (const [actionName, microtaskCount] of steps) {
        actions[actionName]();
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
        expect(session.link !== null).toBe(session.state === 'connected');
      }
      session.disconnect();
      await flushMicrotasks();
      expect(pc.sockets.filter((socket) => socket.isOpen)).toEqual([]);
      expect(scheduler.pendingTimeoutCount).toBe(0);
    }),
    { seed: 1, numRuns: 300 },
  );
});
