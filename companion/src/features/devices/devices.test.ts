import { REPLACEMENT_CONFIRMATION_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { rmSync } from 'node:fs';
import { MemoryNetwork, type MemoryCompanion } from '../../../dev/testing/memory-companion';
import { connectScriptedDevice, ScriptedDevice } from '../../../dev/testing/scripted-device';

let network: MemoryNetwork;
let companion: MemoryCompanion;
let phone: ScriptedDevice;

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
  phone = await connectScriptedDevice(network, companion, { edge: 'left' });
});

afterEach(() => network.close());

function placePhoneOnTop() {
  const placement = { monitorId: 'Display 1', edge: 'top', offset: 0.5 } as const;
  return companion.runCommand({ type: 'placeDevice', deviceId: 'phone', placement });
}

function getLayoutEdges() {
  return phone.getMessages('layout').map(({ edge }) => edge);
}

describe('layout', () => {
  test('a new device is placed on the edge that it asks for', () => {
    expect(phone.getMessages('layout')).toEqual([{ t: 'layout', edge: 'left', peers: [], name: 'Office-PC' }]);
  });

  test('a move in the window reaches the device', async () => {
    await placePhoneOnTop();
    expect(getLayoutEdges()).toEqual(['left', 'top']);
  });

  test("the PC's placement wins over the edge that a device remembers", async () => {
    await phone.disconnect();
    await placePhoneOnTop();
    await phone.connect();
    expect(getLayoutEdges()).toEqual(['left', 'top']);
  });

  test('a later deviceInfo with another edge moves the device', async () => {
    await phone.sendDeviceInfo({ edge: 'bottom' });
    expect(getLayoutEdges()).toEqual(['left', 'bottom']);
  });

  test('a rotation changes no layout', async () => {
    await phone.sendDeviceInfo({ widthPx: 2400, heightPx: 1080 });
    expect(getLayoutEdges()).toEqual(['left']);
    expect(companion.getState().devices[0]?.screenSize).toEqual({ width: 2400, height: 1080 });
  });

  test('each device learns of the others', async () => {
    await connectScriptedDevice(network, companion, { deviceId: 'tablet', name: 'Tab', edge: 'top' });
    expect(phone.getMessages('layout').at(-1)?.peers).toEqual([
      { hostId: 'tablet', name: 'Tab', kind: 'android', position: 'top' },
    ]);
  });

  test('the layout survives a restart', async () => {
    await placePhoneOnTop();
    await companion.stop();
    await companion.start();
    expect(companion.getState().layout.zones).toMatchObject([{ deviceId: 'phone', edge: 'top' }]);
  });

  test('a move that cannot be saved still applies, with a notice', async () => {
    rmSync(companion.dataDirectory, { recursive: true });
    await phone.sendDeviceInfo({ edge: 'bottom' });
    expect(getLayoutEdges()).toEqual(['left', 'bottom']);
    expect(companion.getState().notices).toMatchObject([{ reason: 'saveFailed' }]);
  });
});

test.each([
  { t: 'deviceInfo', edge: 'top', widthPx: 1, heightPx: 1, isControlAvailable: true },
  { t: 'clipboardCopy', text: 'pushed' },
  { t: 'clipboardRequest' },
  { t: 'viewRequest' },
  { t: 'text', text: 'pushed' },
  { t: 'key', code: 'KeyA', text: 'a' },
])('$t has no effect after a claimed deviceId and before authentication', async (message) => {
  const previousState = companion.getState();
  const socket = await network.connect(companion.address, { kind: 'unpinned' });
  socket.sendText(JSON.stringify({ t: 'authStart', deviceId: 'phone', nonce: '00'.repeat(32), channel: 'session' }));
  socket.sendText(JSON.stringify(message));
  await flushMicrotasks();
  expect(socket).toMatchObject({ isOpen: false });
  expect(companion.getState()).toEqual(previousState);
  expect(companion.platform).toMatchObject({ clipboard: { text: '', readCount: 0 }, injector: { actions: [] } });
  expect(companion.services.transfers.getRows()).toEqual([]);
});

describe('names', () => {
  test('renaming both ends keeps the pairing', async () => {
    await phone.sendDeviceInfo({ name: 'Work phone' });
    await companion.runCommand({ type: 'updateSettings', changes: { pcName: 'Studio' } });
    expect(phone.getMessages('layout').at(-1)?.name).toBe('Studio');
    await phone.connect();
    expect(companion.getState().devices).toMatchObject([{ name: 'Work phone', state: 'connected' }]);
  });

  test('two devices with one name stay distinct', async () => {
    await connectScriptedDevice(network, companion, { deviceId: 'other' });
    expect(companion.getState().devices.map(({ name, state }) => [name, state])).toEqual([
      ['Pixel', 'connected'],
      ['Pixel', 'connected'],
    ]);
  });

  test('a name cannot carry terminal escapes or line breaks', async () => {
    await phone.sendDeviceInfo({ name: '\u001b[2JEvil\nPairing code: 000000' });
    expect(companion.getState().devices[0]?.name).not.toMatch(/\p{Cc}/u);
  });
});

describe('removal', () => {
  test('a removed device is cut off at once, loses the pointer and cannot return', async () => {
    companion.platform.capture.moveMouse(-2000, 0);
    await companion.runCommand({ type: 'removeDevice', deviceId: 'phone' });
    expect(companion.platform.capture.isCapturing).toBe(false);
    expect(phone.session.state).toBe('reconnecting');
    await phone.connect();
    expect(phone.session.failureReason).toBe('deviceRemoved');
  });

  test("a removed device's transfers go with it", async () => {
    await phone.send({ t: 'text', id: 'note', text: 'hello' });
    await network.scheduler.advanceTimeAsync(1000);
    expect(companion.services.transfers.getRows()).toHaveLength(1);
    await companion.runCommand({ type: 'removeDevice', deviceId: 'phone' });
    await network.scheduler.advanceTimeAsync(1000);
    expect(companion.services.transfers.getRows()).toEqual([]);
  });

  test('a removal that cannot be saved is reported and changes nothing', async () => {
    rmSync(companion.dataDirectory, { recursive: true });
    const result = await companion.runCommand({ type: 'removeDevice', deviceId: 'phone' });
    expect(result).toMatchObject({ isSuccess: false, reason: 'saveFailed' });
    expect(companion.getState().devices).toHaveLength(1);
  });
});

describe('a pairing that claims a stored deviceId', () => {
  async function startClaim() {
    const pairing = new ScriptedDevice(network, companion, { name: 'Other phone' }).pair();
    await flushMicrotasks();
    return { pairing };
  }

  test('waits for the user, and shows both names', async () => {
    await startClaim();
    expect(companion.getState().pendingReplacement).toMatchObject({ oldName: 'Pixel', newName: 'Other phone' });
    expect(phone.session.state).toBe('connected');
  });

  test('is declined when nobody answers', async () => {
    const { pairing } = await startClaim();
    await network.scheduler.advanceTimeAsync(REPLACEMENT_CONFIRMATION_TIMEOUT_MS);
    expect(await pairing).toMatchObject({ kind: 'refused', reason: 'declined' });
    expect(companion.getState()).toMatchObject({ pendingReplacement: null, devices: [{ name: 'Pixel' }] });
  });

  test('inherits nothing when allowed, and ends the old pairing', async () => {
    const { pairing } = await startClaim();
    await companion.runCommand({ type: 'answerReplacement', deviceId: 'phone', isAllowed: true });
    expect(await pairing).toMatchObject({ kind: 'paired' });
    expect(companion.getState().devices).toMatchObject([{ name: 'Other phone', placement: null, state: 'offline' }]);
    await phone.connect();
    expect(phone.session.failureReason).toBe('deviceRemoved');
  });
});
