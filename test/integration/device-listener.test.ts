import { getCertificateFingerprint } from '@pc-mouse-control/node-adapters/certificate';
import { createTlsIdentity } from '@pc-mouse-control/node-adapters/create-tls-identity';
import { listenForDevices } from '@pc-mouse-control/node-adapters/device-listener';
import { nodeSocketConnector as connector } from '@pc-mouse-control/node-adapters/socket-connector';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { WebSocket } from 'ws';
import { waitUntil } from '../support/wait-until';

const MEGABYTE = 1024 * 1024;
let identity, scheduler, listener, address, acceptedSockets, pinned;

beforeAll(async () => {
  identity = await createTlsIdentity();
  pinned = { kind: 'pinned', certificateFingerprint: getCertificateFingerprint(identity) };
});

beforeEach(async () => {
  scheduler = new FakeScheduler();
  acceptedSockets = [];
  const onSocket = (socket) => acceptedSockets.push(socket);
  listener = await listenForDevices({ address: { host: '127.0.0.1', port: 0 }, identity, scheduler, onSocket });
  address = { host: '127.0.0.1', port: listener.port };
});

afterEach(() => listener.close());

const waitForEvent = (socket, name) => new Promise((resolve) => socket.events.on(name, resolve));

async function connectAuthenticated() {
  const client = await connector.connect(address, pinned);
  const server = acceptedSockets.at(-1);
  server.markAuthenticated();
  return { client, server };
}

async function connectIdleSocket(localAddress) {
  const socket = net.connect({ ...address, localAddress }).resume();
  await once(socket, 'connect');
  return socket;
}

test('a binary message of 4 MB arrives whole', async () => {
  const { client, server } = await connectAuthenticated();
  const bytes = Buffer.alloc(4 * MEGABYTE, 7);
  client.sendBinary(bytes);
  expect(bytes.equals(await waitForEvent(server, 'binary'))).toBe(true);
});

test('a binary message over 4 MB closes the connection undelivered', async () => {
  const { client, server } = await connectAuthenticated();
  const onBinary = jest.fn();
  server.events.on('binary', onBinary);
  client.sendBinary(Buffer.alloc(4 * MEGABYTE + 1));
  await waitForEvent(server, 'close');
  expect(onBinary).not.toHaveBeenCalled();
});

test('a large message before authentication closes the connection undelivered', async () => {
  const client = await connector.connect(address, pinned);
  const onText = jest.fn();
  acceptedSockets[0].events.on('text', onText);
  client.sendText('x'.repeat(MEGABYTE));
  await waitForEvent(client, 'close');
  expect(onText).not.toHaveBeenCalled();
});

test('paused reads hold the sender back until they resume', async () => {
  const { client, server } = await connectAuthenticated();
  server.pauseReads();
  for (let index = 0; index < 32; index++) client.sendBinary(Buffer.alloc(MEGABYTE));
  expect(client.getBufferedByteCount()).toBeGreaterThan(MEGABYTE);
  server.resumeReads();
  await client.waitForDrain(0);
  expect(client.getBufferedByteCount()).toBe(0);
});

test('another certificate is refused before the upgrade request', async () => {
  const security = { kind: 'pinned', certificateFingerprint: '00'.repeat(32) };
  await expect(connector.connect(address, security)).rejects.toMatchObject({ reason: 'certificateChanged' });
  expect(acceptedSockets).toEqual([]);
});

test('an upgrade request from a web page is refused', async () => {
  const webSocket = new WebSocket(`wss://127.0.0.1:${address.port}`, {
    rejectUnauthorized: false,
    origin: 'https://example.com',
  });
  await once(webSocket, 'error');
  expect(acceptedSockets).toEqual([]);
});

test('TLS 1.2 is refused', async () => {
  const socket = tls.connect({ ...address, maxVersion: 'TLSv1.2', rejectUnauthorized: false });
  await expect(once(socket, 'secureConnect')).rejects.toThrow(/protocol version/);
});

test('a plaintext client is refused', async () => {
  await expect(connector.connect(address, { kind: 'plaintext' })).rejects.toHaveProperty('reason');
  expect(acceptedSockets).toEqual([]);
});

test('a closed port is reported as connectionRefused', async () => {
  await listener.close();
  await expect(connector.connect(address, pinned)).rejects.toMatchObject({ reason: 'connectionRefused' });
});

test('a busy port is reported as portInUse', async () => {
  await expect(listenForDevices({ address, identity, scheduler, onSocket: jest.fn() })).rejects.toMatchObject({
    reason: 'portInUse',
  });
});

test('a silent TCP connection is closed 10 s after accept', async () => {
  const socket = await connectIdleSocket();
  await waitUntil(() => expect(scheduler.pendingTimeoutCount).toBe(1));
  scheduler.advanceTime(10_000);
  await waitUntil(() => expect(socket.destroyed).toBe(true));
});

test('an authenticated connection has no deadline', async () => {
  await connectAuthenticated();
  expect(scheduler.pendingTimeoutCount).toBe(0);
});

test('the 65th unauthenticated connection closes the oldest one from the busiest address', async () => {
  const otherHostSocket = await connectIdleSocket('127.0.0.2');
  const busyHostSockets = [];
  for (let index = 0; index < 63; index++) busyHostSockets.push(await connectIdleSocket('127.0.0.3'));

  await connector.connect(address, pinned);

  await waitUntil(() => expect(busyHostSockets[0].destroyed).toBe(true));
  expect([otherHostSocket, ...busyHostSockets].filter((socket) => socket.destroyed)).toHaveLength(1);
});
