import { hexToBytes, randomBytes as getRandomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { authenticateToServer } from '../handshake/authentication';
import { HandshakeChannel } from '../handshake/handshake-channel';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { MemoryPc } from '../testing/memory-pc';

const SECRET = '33'.repeat(32);
const AUTH_START = { t: 'authStart', deviceId: 'phone', nonce: '44'.repeat(32), channel: 'session' };
let scheduler, pc;

beforeEach(async () => {
  scheduler = new FakeScheduler();
  pc = new MemoryPc(scheduler);
  await pc.registry.saveDevice({ deviceId: 'phone', name: 'Pixel', kind: 'android', secret: SECRET });
});

const openSocket = () => pc.connect(pc.address, { kind: 'unpinned' });

async function authenticateDevice({ deviceId = 'phone', secret = SECRET, channelKind = 'session' } = {}) {
  const handshake = new HandshakeChannel(await openSocket(), scheduler);
  await authenticateToServer(handshake, { deviceId, key: hexToBytes(secret), channelKind, getRandomBytes });
  const channel = handshake.upgradeChannel();
  await flushMicrotasks();
  handshake.deliverEarlyEvents(channel);
  return channel;
}

test('a wrong secret is rejected', async () => {
  await expect(authenticateDevice({ secret: '55'.repeat(32) })).rejects.toMatchObject({ reason: 'deviceRemoved' });
});

test('an unknown device is rejected', async () => {
  await expect(authenticateDevice({ deviceId: 'other' })).rejects.toMatchObject({ reason: 'deviceRemoved' });
});

test("a failed attempt leaves the device's session open", async () => {
  const channel = await authenticateDevice();
  await authenticateDevice({ secret: '55'.repeat(32) }).catch(() => undefined);
  expect(channel.isOpen).toBe(true);
});

test("a new session replaces the device's previous one and its file channel", async () => {
  const channels = [
    await authenticateDevice(),
    await authenticateDevice({ channelKind: 'file' }),
    await authenticateDevice(),
  ];
  expect(channels.map((channel) => channel.isOpen)).toEqual([false, false, true]);
});

test('a silent device is disconnected after 3 missed pings', async () => {
  await authenticateDevice();
  await scheduler.advanceTimeAsync(20_000);
  expect(pc.server.getSession('phone')).toBeUndefined();
});

test('control pings are sent every 100 ms', async () => {
  const onMessage = jest.fn();
  (await authenticateDevice()).events.on('message', onMessage);
  pc.server.getSession('phone').setControlPings(true);
  await scheduler.advanceTimeAsync(1_000);
  expect(onMessage).toHaveBeenCalledTimes(10);
});

test('a message over 4 KB before authentication closes the connection', async () => {
  const socket = await openSocket();
  socket.sendText(JSON.stringify({ ...AUTH_START, padding: 'ü'.repeat(2048) }));
  await flushMicrotasks();
  expect(socket.isOpen).toBe(false);
});

test('no sequence of messages without the secret opens a session, pairs a device or leaks a timer', async () => {
  const message = fc.oneof(
    fc.constantFrom(
      AUTH_START,
      { t: 'authResponse', mac: '66'.repeat(32) },
      { t: 'authAccepted', mac: '66'.repeat(32) },
      { t: 'pairStart', sessionId: '11'.repeat(16), publicShare: '00'.repeat(32) },
      { t: 'pair', deviceId: 'other', deviceName: 'Other' },
      { t: 'viewRequest' },
    ),
    fc.jsonValue(),
  );
  const onSessionOpen = jest.fn();
  pc.server.events.on('sessionOpen', onSessionOpen);
  pc.issueCode();
  const timeoutCount = scheduler.pendingTimeoutCount;

  await fc.assert(
    fc.asyncProperty(fc.array(message, { maxLength: 4 }), async (messages) => {
      const socket = await openSocket();
      for (const value of messages) socket.sendText(JSON.stringify(value));
      await flushMicrotasks();
      socket.close();
      await flushMicrotasks();

      expect(onSessionOpen).not.toHaveBeenCalled();
      expect(pc.registry.devicesById.size).toBe(1);
      expect(scheduler.pendingTimeoutCount).toBe(timeoutCount);
    }),
    { seed: 1, numRuns: 200 },
  );
});
