import { getCertificateFingerprint } from '@pc-mouse-control/node-adapters/certificate';
import { createTlsIdentity } from '@pc-mouse-control/node-adapters/create-tls-identity';
import { MAX_BINARY_MESSAGE_BYTES } from '@pc-mouse-control/protocol/limits';
import type { MessageSocket } from '@pc-mouse-control/protocol/transport';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net, { type AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import { waitUntil } from '../../support/wait-until';
import { startKotlinAdapters, type KotlinAdapters } from './support/kotlin-adapters';
import { TOOL_TIMEOUT_MS } from './support/kotlin-tools';

const CHUNK = randomBytes(256 * 1024);
const MEGABYTE = 1024 * 1024;

let adapters: KotlinAdapters;
const cleanups: (() => void)[] = [];

beforeEach(async () => {
  adapters = await startKotlinAdapters();
}, TOOL_TIMEOUT_MS);

afterEach(async () => {
  await adapters.stop();
  for (const cleanup of cleanups.splice(0)) cleanup();
});

async function listen(server: net.Server) {
  server.on('connection', (socket) => cleanups.push(() => socket.destroy()));
  cleanups.push(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { host: '127.0.0.1', port: (server.address() as AddressInfo).port };
}

async function startServer(tlsOptions: https.ServerOptions = {}) {
  const identity = await createTlsIdentity();
  const server = https.createServer({ cert: identity.certificatePem, key: identity.privateKeyPem, ...tlsOptions });
  const webSocketServer = new WebSocketServer({ server });
  return { address: await listen(server), webSocketServer, fingerprint: getCertificateFingerprint(identity) };
}

function recordEvents(socket: MessageSocket) {
  const received = { texts: [] as string[], chunks: [] as Uint8Array[], closeCount: 0 };
  socket.events.on('text', (text) => received.texts.push(text));
  socket.events.on('binary', (bytes) => received.chunks.push(bytes));
  socket.events.on('close', () => (received.closeCount += 1));
  return received;
}

async function connectPair() {
  const { address, webSocketServer, fingerprint } = await startServer();
  const connection = once(webSocketServer, 'connection');
  const socket = await adapters.connector.connect(address, { kind: 'pinned', certificateFingerprint: fingerprint });
  const [peer] = (await connection) as [WebSocket];
  const peerMessages: Buffer[] = [];
  peer.on('message', (data: Buffer) => peerMessages.push(data));
  return { socket, peer, peerMessages, received: recordEvents(socket) };
}

describe('connecting', () => {
  test('an unpinned connection reports the fingerprint of the certificate', async () => {
    const { address, fingerprint } = await startServer();
    const socket = await adapters.connector.connect(address, { kind: 'unpinned' });
    expect(socket.certificateFingerprint).toBe(fingerprint);
  });

  test('a plaintext connection has no fingerprint', async () => {
    const server = http.createServer();
    new WebSocketServer({ server });
    const socket = await adapters.connector.connect(await listen(server), { kind: 'plaintext' });
    expect(socket.certificateFingerprint).toBeNull();
  });

  test('a server without TLS 1.3 is a protocolError', async () => {
    const { address } = await startServer({ maxVersion: 'TLSv1.2' });
    await expect(adapters.connector.connect(address, { kind: 'unpinned' })).rejects.toMatchObject({
      reason: 'protocolError',
    });
  });

  test('a closed port is connectionRefused', async () => {
    const server = net.createServer();
    const address = await listen(server);
    await new Promise((resolve) => server.close(resolve));
    await expect(adapters.connector.connect(address, { kind: 'unpinned' })).rejects.toMatchObject({
      reason: 'connectionRefused',
    });
  });

  test('ECONNABORTED is connectionLost', () => {
    const failure = adapters.bridge.callSync('recorder', 'describeSocketException', 'Software caused connection abort');
    expect(failure).toMatchObject({ reason: 'connectionLost' });
  });

  test('a silent server is a timeout, and its connection is closed', async () => {
    const server = net.createServer();
    const closed = once(server, 'connection').then(([socket]) => once(socket.resume(), 'close'));
    await expect(adapters.connector.connect(await listen(server), { kind: 'unpinned' })).rejects.toMatchObject({
      reason: 'timeout',
    });
    await closed;
  });

  test('a redirect is not followed', async () => {
    const paths: unknown[] = [];
    const server = http.createServer((request, response) => {
      paths.push(request.url);
      response.writeHead(302, { Location: '/elsewhere' }).end();
    });
    await expect(adapters.connector.connect(await listen(server), { kind: 'plaintext' })).rejects.toMatchObject({
      reason: 'protocolError',
    });
    expect(paths).toEqual(['/']);
  });

  test('the socket is bound to the route of its host, without Nagle’s algorithm', async () => {
    adapters.bridge.callSync('recorder', 'enableRoute');
    await connectPair();
    expect(adapters.bridge.callSync('recorder', 'describeBoundSockets')).toEqual(['TCP, tcpNoDelay=true']);
  });
});

describe('messages', () => {
  test.each(['Größe 🙂', '', '__expo_dynamic_extension__#0'])('the text %j crosses both ways', async (text) => {
    const { socket, peer, peerMessages, received } = await connectPair();
    socket.sendText(text);
    peer.send(text);
    await waitUntil(() => expect([peerMessages.map(String), received.texts]).toEqual([[text], [text]]));
  });

  test('several messages of the maximum size arrive intact', async () => {
    const { peer, received } = await connectPair();
    const bytes = randomBytes(MAX_BINARY_MESSAGE_BYTES);
    for (let index = 0; index < 3; index++) peer.send(bytes);
    await waitUntil(() => expect(received.chunks.map((chunk) => bytes.equals(chunk))).toEqual([true, true, true]));
  });

  test('a message past the limit closes the socket and is not delivered', async () => {
    const { peer, received } = await connectPair();
    peer.send(Buffer.alloc(MAX_BINARY_MESSAGE_BYTES + MEGABYTE));
    await waitUntil(() => expect(received.closeCount).toBe(1));
    expect(received.chunks.length).toBe(0);
  });
});

describe('backpressure', () => {
  test('paused reads stop after about a megabyte, and resuming delivers the rest', async () => {
    const { socket, peer, received } = await connectPair();
    socket.pauseReads();
    for (let index = 0; index < 40; index++) peer.send(CHUNK);
    await waitUntil(() => expect(received.chunks.length).toBe(4));
    await waitForTimeout(500);
    expect(received.chunks.length).toBe(4);
    socket.resumeReads();
    await waitUntil(() => expect(received.chunks.length).toBe(40));
  });

  test('waitForDrain stays pending until a paused peer reads again', async () => {
    const { socket, peer, peerMessages } = await connectPair();
    peer.pause();
    let sentCount = 0;
    for (; socket.getBufferedByteCount() < 14 * MEGABYTE; sentCount++) socket.sendBinary(CHUNK);
    const drain = socket.waitForDrain(0).then(() => 'drained');
    expect(await Promise.race([drain, waitForTimeout(500, 'pending')])).toBe('pending');
    peer.resume();
    await drain;
    expect(socket.getBufferedByteCount()).toBe(0);
    await waitUntil(() => expect(peerMessages.length).toBe(sentCount));
  });
});

describe('closing', () => {
  test('close sends the buffered messages first', async () => {
    const { socket, peer, peerMessages } = await connectPair();
    socket.sendBinary(CHUNK);
    socket.close();
    await once(peer, 'close');
    expect(peerMessages.map((message) => message.equals(CHUNK))).toEqual([true]);
  });

  test('close cuts off a peer that ignores the close frame', async () => {
    const { socket, peer } = await connectPair();
    jest.spyOn(peer, 'close').mockImplementation();
    socket.close();
    await waitUntil(() => expect(peer.readyState).toBe(peer.CLOSED));
  });

  test('a remote close is emitted once, after the last message', async () => {
    const { socket, peer, received } = await connectPair();
    peer.send('last');
    peer.close();
    await waitUntil(() => expect(received.closeCount).toBe(1));
    socket.close();
    expect(received).toMatchObject({ texts: ['last'], closeCount: 1 });
  });
});
