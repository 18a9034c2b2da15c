import { createTlsIdentity } from '@pc-mouse-control/node-adapters/create-tls-identity';
import { listenForDevices } from '@pc-mouse-control/node-adapters/device-listener';
import { nodeSocketConnector as connector } from '@pc-mouse-control/node-adapters/socket-connector';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { once } from 'node:events';
import https from 'node:https';
import net from 'node:net';
import { setImmediate } from 'node:timers/promises';
import tls from 'node:tls';
import { WebSocketServer } from 'ws';
import { waitUntil } from '../support/wait-until';

// An error event without a listener would end the companion, and fails these tests as an uncaught exception.

const HOST = '127.0.0.1';
/** An application data record that cannot be decrypted. */
const CORRUPT_TLS_RECORD = Buffer.concat([Buffer.from([0x17, 0x03, 0x03, 0x00, 0x20]), Buffer.alloc(0x20)]);
/** Longer than any handshake message, so that the proxy recognizes the request by its size. */
const REQUEST_PATH_LENGTH = 3_000;
const UPGRADE_HEADERS = `Host: ${HOST}\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n`;
const RESERVED_OPCODE_FRAME = Buffer.from([0x83, 0x00]);

let identity, servers;

beforeAll(async () => {
  identity = await createTlsIdentity();
});

beforeEach(() => {
  servers = [];
});

afterEach(() => {
  for (const server of servers) server.close();
});

async function listenOnFreePort(server) {
  servers.push(server);
  await once(server.listen(0, HOST), 'listening');
  return server.address().port;
}

function createHttpsServer() {
  return https.createServer({ cert: identity.certificatePem, key: identity.privateKeyPem });
}

/** Returns the port of a TCP proxy to `targetPort` that passes each segment through the transform of its direction. */
function startProxy(targetPort, { transformRequest = (bytes) => bytes, transformResponse = (bytes) => bytes }) {
  return listenOnFreePort(
    net.createServer((client) => {
      const target = net.connect(targetPort, HOST);
      client.on('data', (bytes) => target.write(transformRequest(bytes)));
      target.on('data', (bytes) => client.write(transformResponse(bytes)));
      client.on('error', jest.fn()).on('close', () => target.destroy());
      target.on('error', jest.fn()).on('close', () => client.destroy());
    }),
  );
}

const appendCorruptRecord = (bytes) => Buffer.concat([bytes, CORRUPT_TLS_RECORD]);

test.each([
  ['with an Origin', 'Origin: https://example.com\r\n'],
  ['without a key', ''],
])('an upgrade request %s, followed by a corrupt TLS record, only ends its connection', async (_name, header) => {
  const onSocket = jest.fn();
  const address = { host: HOST, port: 0 };
  const listener = await listenForDevices({ address, identity, scheduler: new FakeScheduler(), onSocket });
  servers.push(listener);
  const port = await startProxy(listener.port, {
    transformRequest: (bytes) => (bytes.length > REQUEST_PATH_LENGTH ? appendCorruptRecord(bytes) : bytes),
  });
  const socket = tls.connect({ host: HOST, port, rejectUnauthorized: false }).on('error', jest.fn()).resume();

  socket.write(`GET /${'x'.repeat(REQUEST_PATH_LENGTH)} HTTP/1.1\r\n${UPGRADE_HEADERS}${header}\r\n`);

  await waitUntil(() => expect(socket.destroyed).toBe(true));
  expect(onSocket).not.toHaveBeenCalled();
});

test.each([{ kind: 'unpinned' }, { kind: 'pinned', certificateFingerprint: '00'.repeat(32) }])(
  'a corrupt TLS record after the handshake only fails the $kind connection',
  async (security) => {
    const port = await startProxy(await listenOnFreePort(createHttpsServer()), {
      transformResponse: appendCorruptRecord,
    });

    await expect(connector.connect({ host: HOST, port }, security)).rejects.toHaveProperty('reason');
    await setImmediate();
  },
);

test('an invalid frame that arrives with the upgrade response is a protocolError', async () => {
  const server = createHttpsServer().on('upgrade', (request, socket, head) => {
    socket.cork();
    new WebSocketServer({ noServer: true }).handleUpgrade(request, socket, head, () =>
      socket.end(RESERVED_OPCODE_FRAME),
    );
  });
  const address = { host: HOST, port: await listenOnFreePort(server) };

  await expect(connector.connect(address, { kind: 'unpinned' })).rejects.toMatchObject({ reason: 'protocolError' });
});
