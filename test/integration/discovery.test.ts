import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { DiscoveryClient } from '@pc-mouse-control/protocol/discovery/discovery-client';
import { startDiscoveryResponder } from '@pc-mouse-control/protocol/discovery/discovery-responder';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { findFreeUdpPort } from '../support/free-port';
import { waitUntil } from '../support/wait-until';

const network = createDatagramNetwork('127.0.0.1');
let scheduler, client, listenPort, probePort, cleanups;

beforeEach(async () => {
  scheduler = new FakeScheduler();
  listenPort = await findFreeUdpPort();
  probePort = await findFreeUdpPort();
  client = new DiscoveryClient({ network, scheduler, listenPort, probePort, getSavedHosts: () => ['127.0.0.9'] });
  cleanups = [() => client.stop()];
});

afterEach(() => cleanups.forEach((runCleanup) => runCleanup()));

async function startResponder(host, hostId) {
  const options = { scheduler, discoveryPort: probePort, hostId, sessionPort: 47801, getName: () => 'Office-PC' };
  const stopResponder = await startDiscoveryResponder({ ...options, network: createDatagramNetwork(host) });
  cleanups.push(stopResponder);
  return stopResponder;
}

test('a probe is answered, and the PC is listed at the source address', async () => {
  await startResponder('127.0.0.1', 'pc');
  client.start();
  await waitUntil(() =>
    expect(client.getPcs()).toMatchObject([
      { hostId: 'pc', name: 'Office-PC', ip: '127.0.0.1', port: 47801, protocolVersion: 2 },
    ]),
  );
});

test('a saved address is probed directly', async () => {
  await startResponder('127.0.0.9', 'pc');
  client.start();
  await waitUntil(() => expect(client.getPcs()).toMatchObject([{ ip: '127.0.0.9' }]));
});

test('a PC that answers from two addresses is listed once', async () => {
  await startResponder('127.0.0.1', 'pc');
  await startResponder('127.0.0.9', 'pc');
  const onHello = jest.fn();
  client.events.on('hello', onHello);
  client.start();
  await waitUntil(() => expect(onHello).toHaveBeenCalledTimes(2));
  expect(client.getPcs()).toHaveLength(1);
});

test('a PC that stops answering leaves the list after 9 s', async () => {
  const stopResponder = await startResponder('127.0.0.1', 'pc');
  client.start();
  await waitUntil(() => expect(client.getPcs()).toHaveLength(1));
  stopResponder();
  scheduler.advanceTime(9_000);
  expect(client.getPcs()).toEqual([]);
});

test('discovery works while another program holds the listen port', async () => {
  const otherSocket = await network.openSocket(listenPort);
  cleanups.push(() => otherSocket.close());
  await startResponder('127.0.0.1', 'pc');
  client.start();
  await waitUntil(() => expect(client.getPcs()).toHaveLength(1));
});

test('a restart binds the listen port again', async () => {
  const socket = await network.openSocket(probePort);
  cleanups.push(() => socket.close());
  const sourcePorts = [];
  socket.events.on('datagram', (_text, source) => sourcePorts.push(source.port));
  client.start();
  await waitUntil(() => expect(sourcePorts).toHaveLength(1));
  client.stop();
  client.start();
  await waitUntil(() => expect(sourcePorts).toEqual([listenPort, listenPort]));
});

test('malformed datagrams are ignored', async () => {
  const socket = await network.openSocket(probePort);
  cleanups.push(() => socket.close());
  const hello = { t: 'hello', v: 2, hostId: 'valid', name: 'PC', port: 47801 };
  const texts = ['', '{', 'null', JSON.stringify({ ...hello, hostId: 'invalid', port: 0 }), JSON.stringify(hello)];
  socket.events.on('datagram', (_text, source) => texts.forEach((text) => socket.send(text, source)));
  client.start();
  await waitUntil(() => expect(client.getPcs()).toMatchObject([{ hostId: 'valid' }]));
});
