import { MemoryNetwork, type MemoryCompanion } from '../../../dev/testing/memory-companion';
import { connectScriptedDevice } from '../../../dev/testing/scripted-device';
import { CHANGE_THROTTLE_MS } from '../../subscribe-to-changes';
import { connectTray } from './connect-tray';

let network: MemoryNetwork;
let companion: MemoryCompanion;
let actions: { openWindow: jest.Mock; quit: jest.Mock };

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
  actions = { openWindow: jest.fn(), quit: jest.fn() };
  connectTray(companion.platform.tray, companion.services, network.scheduler, actions);
});

afterEach(() => network.close());

async function getStatus() {
  await network.scheduler.advanceTimeAsync(CHANGE_THROTTLE_MS);
  return companion.platform.tray.status;
}

test('the status follows the connection and the pointer', async () => {
  expect(await getStatus()).toMatchObject({ text: 'No device connected' });
  await connectScriptedDevice(network, companion);
  expect(await getStatus()).toMatchObject({ text: '1 device connected' });
  companion.platform.capture.moveMouse(2000, 0);
  expect(await getStatus()).toEqual({ text: 'Controlling Pixel', isPaused: false, isControlling: true });
});

test('Pause sharing pauses', async () => {
  companion.platform.tray.events.emit('togglePause');
  expect(await getStatus()).toMatchObject({ text: 'Paused', isPaused: true });
});

test.each([
  ['open', 'openWindow'],
  ['quit', 'quit'],
] as const)('the %s item calls %s', (eventName, actionName) => {
  companion.platform.tray.events.emit(eventName);
  expect(actions[actionName]).toHaveBeenCalledTimes(1);
});
