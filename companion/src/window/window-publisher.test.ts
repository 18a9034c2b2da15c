import { EventEmitter } from 'node:events';
import type { WebSocket } from 'ws';
import { MemoryNetwork, type MemoryCompanion } from '../../dev/testing/memory-companion';
import { connectScriptedDevice } from '../../dev/testing/scripted-device';
import { CHANGE_THROTTLE_MS } from '../subscribe-to-changes';
import type { WindowEvent } from './window-api';
import { WindowPublisher } from './window-publisher';

let network: MemoryNetwork;
let companion: MemoryCompanion;

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
});

afterEach(() => network.close());

async function openWindow() {
  const events: WindowEvent[] = [];
  const send = (text: string) => events.push(JSON.parse(text));
  const webSocket = Object.assign(new EventEmitter(), { bufferedAmount: 0, send, terminate: jest.fn() });
  const publisher = new WindowPublisher(companion.services, network.scheduler, { port: 1, discoveryPort: 2 });
  publisher.addWindow(webSocket as unknown as WebSocket);
  const initialEvents = events.splice(0);
  await network.scheduler.advanceTimeAsync(CHANGE_THROTTLE_MS);
  events.length = 0;
  return { webSocket, initialEvents, events };
}

test('a new window gets the rows and the state at once', async () => {
  expect((await openWindow()).initialEvents.map(({ type }) => type)).toEqual(['transferRows', 'state']);
});

test('a burst of changes is one state', async () => {
  const { events } = await openWindow();
  for (let index = 0; index < 101; index++) companion.services.sharingState.setPaused(index % 2 === 0);
  await network.scheduler.advanceTimeAsync(10 * CHANGE_THROTTLE_MS);
  expect(events).toMatchObject([{ type: 'state', state: { isPaused: true } }]);
});

test('a new transfer sends only its own row', async () => {
  const phone = await connectScriptedDevice(network, companion);
  await phone.send({ t: 'text', id: 'first', text: 'first' });
  const { events } = await openWindow();
  await phone.send({ t: 'text', id: 'second', text: 'second' });
  await network.scheduler.advanceTimeAsync(10 * CHANGE_THROTTLE_MS);
  expect(events).toMatchObject([{ type: 'transferRows', updatedRows: [{ name: 'second' }] }]);
});

test('no timer runs after the last window closes', async () => {
  const { webSocket } = await openWindow();
  webSocket.emit('close');
  companion.services.sharingState.setPaused(true);
  expect(network.scheduler.pendingTimeoutCount).toBe(0);
});

test('a window that stops reading is cut off', async () => {
  const { webSocket, events } = await openWindow();
  webSocket.bufferedAmount = 2 ** 30;
  companion.services.sharingState.setPaused(true);
  await network.scheduler.advanceTimeAsync(CHANGE_THROTTLE_MS);
  expect(webSocket.terminate).toHaveBeenCalled();
  expect(events).toEqual([]);
});
