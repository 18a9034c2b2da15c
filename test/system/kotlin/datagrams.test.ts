import type { Address, DatagramSocket } from '@pc-mouse-control/protocol/transport';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { waitUntil } from '../../support/wait-until';
import { startKotlinAdapters, type KotlinAdapters } from './support/kotlin-adapters';
import { TOOL_TIMEOUT_MS } from './support/kotlin-tools';

let adapters: KotlinAdapters;
let echoServer: dgram.Socket;
let echoAddress: Address;

beforeEach(async () => {
  adapters = await startKotlinAdapters();
  echoServer = dgram.createSocket('udp4', (bytes, source) => echoServer.send(bytes, source.port, source.address));
  await once(echoServer.bind(0, '127.0.0.1'), 'listening');
  echoAddress = { host: '127.0.0.1', port: echoServer.address().port };
}, TOOL_TIMEOUT_MS);

afterEach(async () => {
  echoServer.close();
  await adapters.stop();
});

async function requestEcho(socket: DatagramSocket, text: string) {
  const reply = new Promise((resolve) => {
    const unsubscribe = socket.events.on('datagram', (...values) => {
      unsubscribe();
      resolve(values);
    });
  });
  await socket.send(text, echoAddress);
  return reply;
}

test('a reply arrives with its text and source', async () => {
  const socket = await adapters.datagramNetwork.openSocket(0);
  expect(await requestEcho(socket, 'Büro-PC 🙂')).toEqual(['Büro-PC 🙂', echoAddress]);
});

test('datagrams for a route share one bound socket, which receives the replies', async () => {
  adapters.bridge.callSync('recorder', 'enableRoute');
  const socket = await adapters.datagramNetwork.openSocket(0);
  expect(await requestEcho(socket, 'first')).toEqual(['first', echoAddress]);
  expect(await requestEcho(socket, 'second')).toEqual(['second', echoAddress]);
  expect(adapters.bridge.callSync('recorder', 'describeBoundSockets')).toEqual(['UDP']);
});

test('only the default socket is receiving while a second socket is bound to its route', async () => {
  adapters.bridge.callSync('recorder', 'enableRoute');
  const socket = await adapters.datagramNetwork.openSocket(0);
  await socket.send('probe', echoAddress);
  expect(adapters.bridge.callSync('recorder', 'getReceiverCountAtBind')).toBe(1);
});

test('receiving continues past the size of the read window', async () => {
  const socket = await adapters.datagramNetwork.openSocket(0);
  const text = 'x'.repeat(4_000);
  for (let index = 0; index < 300; index++) expect(await requestEcho(socket, text)).toEqual([text, echoAddress]);
});

test('a busy port is portInUse', async () => {
  await expect(adapters.datagramNetwork.openSocket(echoAddress.port)).rejects.toMatchObject({ reason: 'portInUse' });
});

test('close frees the port and releases the multicast lock', async () => {
  const socket = await adapters.datagramNetwork.openSocket(0);
  const received = once(echoServer, 'message');
  await socket.send('probe', echoAddress);
  const [, { port }] = await received;
  socket.close();
  expect(adapters.bridge.callSync('recorder', 'getOccupancyChanges')).toEqual([true, false]);
  await waitUntil(() => adapters.datagramNetwork.openSocket(port));
});

test('the interface list describes the IPv4 loopback address', () => {
  expect(adapters.bridge.callSync('recorder', 'getInterfaceAddresses', 'lo')).toContainEqual({
    interfaceName: 'lo',
    host: '127.0.0.1',
    broadcastHost: null,
    isWifiOrEthernet: true,
  });
});
