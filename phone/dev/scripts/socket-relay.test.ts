import { WebSocket } from 'ws';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { createRelayedConnector, createRelayedDatagramNetwork } from '../relay/relay-client';
import { startSocketRelay } from './socket-relay';

let relay;

beforeAll(async () => {
  // Node 20 has no global WebSocket.
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      this.on('error', () => undefined);
    }
  };
  relay = await startSocketRelay();
});

afterAll(() => relay.close());

test('datagrams pass in both directions', async () => {
  const peer = dgram.createSocket('udp4');
  await once(peer.bind(0, '127.0.0.1'), 'listening');
  peer.on('message', (bytes, source) => peer.send(`re: ${bytes}`, source.port, source.address));
  const peerAddress = { host: '127.0.0.1', port: peer.address().port };
  const socket = await createRelayedDatagramNetwork(relay.url).openSocket(0);

  const reply = new Promise((resolve) => socket.events.on('datagram', (text, source) => resolve({ text, source })));
  await socket.send('probe', peerAddress);

  expect(await reply).toEqual({ text: 're: probe', source: peerAddress });
  socket.close();
  peer.close();
});

test('a connection without the token is refused', async () => {
  const { origin } = new URL(relay.url);
  await expect(createRelayedDatagramNetwork(`${origin}/wrong-token`).openSocket(0)).rejects.toThrow(
    'networkUnreachable',
  );
});

test('a failed connection reports its reason', async () => {
  // The relay's own port refuses an upgrade request that has no token.
  const address = { host: '127.0.0.1', port: Number(new URL(relay.url).port) };
  await expect(createRelayedConnector(relay.url).connect(address, { kind: 'plaintext' })).rejects.toThrow(
    'protocolError',
  );
});
