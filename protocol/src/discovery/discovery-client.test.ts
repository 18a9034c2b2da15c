import fc from 'fast-check';
import { createNanoEvents } from 'nanoevents';
import { discoveryMessageSchema } from '../messages/discovery';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { createMutatedTextArbitrary, createSchemaArbitrary } from '../testing/schema-arbitrary';
import { DiscoveryClient } from './discovery-client';

const HELLO = { t: 'hello', v: 2, hostId: 'a', name: 'Office-PC', port: 47801 };
const LOCAL_HOSTS = ['192.168.1.20', '10.0.0.5'];

async function startClient() {
  const scheduler = new FakeScheduler();
  const events = createNanoEvents();
  const network = {
    openSocket: async () => ({ events, send: async () => undefined, close: () => undefined }),
    getBroadcastHosts: async () => [],
  };
  const client = new DiscoveryClient({ network, scheduler, listenPort: 0, probePort: 1, getSavedHosts: () => [] });
  client.start();
  await flushMicrotasks();
  const deliverText = (text, host = LOCAL_HOSTS[0]) => events.emit('datagram', text, { host, port: 47800 });
  return { scheduler, client, deliverText };
}

test('a flood of forged PCs lists 256', async () => {
  const { client, deliverText } = await startClient();
  for (let index = 0; index < 1_000; index++) deliverText(JSON.stringify({ ...HELLO, hostId: String(index) }));
  expect(client.getPcs()).toHaveLength(256);
});

test('a hello over 4 KB is ignored', async () => {
  const { client, deliverText } = await startClient();
  deliverText(JSON.stringify({ ...HELLO, padding: 'a'.repeat(4 * 1024) }));
  expect(client.getPcs()).toEqual([]);
});

test('after any datagrams, each listed PC is valid and local, and the list empties in silence', async () => {
  const text = fc.oneof(
    createSchemaArbitrary(discoveryMessageSchema).map((value) => JSON.stringify(value)),
    createMutatedTextArbitrary(JSON.stringify(HELLO)),
  );
  const datagram = fc.tuple(text, fc.constantFrom(...LOCAL_HOSTS, '192.0.2.1'), fc.nat(4_000));
  await fc.assert(
    fc.asyncProperty(fc.array(datagram, { maxLength: 20 }), async (datagrams) => {
      const { scheduler, client, deliverText } = await startClient();
      for (const [text, host, delayMs] of datagrams) {
        deliverText(text, host);
        for (const { hostId, name, ip, port, protocolVersion } of client.getPcs()) {
          const hello = { t: 'hello', v: protocolVersion, hostId, name, port };
          expect(discoveryMessageSchema.parse(hello)).toEqual(hello);
          expect(LOCAL_HOSTS).toContain(ip);
        }
        scheduler.advanceTime(delayMs);
      }
      scheduler.advanceTime(12_000);
      expect(client.getPcs()).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
