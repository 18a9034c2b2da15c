import { CONTROL_PING_INTERVAL_MS, POINTER_WATCHDOG_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { InputMessage } from '@pc-mouse-control/protocol/messages/message';
import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { createMonitor } from '../../../dev/fakes/fake-desktop';
import type { FakeInputCapture } from '../../../dev/fakes/fake-input';
import { MemoryNetwork, type MemoryCompanion } from '../../../dev/testing/memory-companion';
import { connectScriptedDevice, type ScriptedDevice } from '../../../dev/testing/scripted-device';
import { PING_LINGER_MS } from './control-pings';
import { COOLDOWN_MS, FULL_SCREEN_RECHECK_MS } from './edge-detector';

let network: MemoryNetwork;
let companion: MemoryCompanion;
let capture: FakeInputCapture;
let phone: ScriptedDevice;

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
  capture = companion.platform.capture;
  phone = await connectScriptedDevice(network, companion);
});

afterEach(() => network.close());

function moveMouse(dx: number, dy = 0) {
  capture.moveMouse(dx, dy);
  return flushMicrotasks();
}

function pushRight(y = 540) {
  capture.position = { x: 1900, y };
  return moveMouse(50);
}

function getNoticeReasons() {
  return companion.getState().notices.map(({ reason }) => reason);
}

function getCrossingId(device = phone) {
  return device.getMessages('edgeEnter').at(-1)?.crossingId;
}

describe('crossing', () => {
  test('a push against the edge of a device gives it the pointer at the matching height', async () => {
    await pushRight(270);
    expect(capture.isCapturing).toBe(true);
    expect(phone.getMessages('edgeEnter')).toEqual([{ t: 'edgeEnter', x: 0, y: 270 / 1079, crossingId: 1 }]);
    expect(companion.getState().devices[0]?.state).toBe('controlling');
  });

  test('an edge without a device keeps the pointer', async () => {
    await moveMouse(-2000);
    expect(capture.isCapturing).toBe(false);
  });

  test('sliding along the edge does not cross', async () => {
    capture.position = { x: 1919, y: 500 };
    await moveMouse(0, 30);
    expect(capture.isCapturing).toBe(false);
  });

  test('captured input reaches the device in order', async () => {
    await pushRight();
    const input: InputMessage[] = [
      { t: 'move', dx: 3, dy: -4 },
      { t: 'button', b: 'left', down: true },
      { t: 'key', code: 'KeyA', text: 'a', mods: [], down: true },
      { t: 'scroll', dy: 1 },
    ];
    for (const message of input) capture.sendInput(message);
    await flushMicrotasks();
    expect(phone.messages.slice(-4)).toEqual(input);
  });

  test('edgeLeave returns the pointer at the matching height', async () => {
    await pushRight();
    await phone.send({ t: 'edgeLeave', x: 0, y: 0.25, crossingId: getCrossingId() });
    expect(capture.isCapturing).toBe(false);
    expect(capture.position).toEqual({ x: 1918, y: 270 });
    expect(getNoticeReasons()).toEqual([]);
  });

  test('edgeLeave of an earlier crossing is ignored', async () => {
    await pushRight();
    const staleCrossingId = getCrossingId();
    await phone.send({ t: 'edgeLeave', crossingId: staleCrossingId });
    await pushRight();
    await phone.send({ t: 'edgeLeave', crossingId: staleCrossingId });
    expect(capture.isCapturing).toBe(true);
  });

  test('another device cannot end the crossing or receive its input', async () => {
    const tablet = await connectScriptedDevice(network, companion, { deviceId: 'tablet', edge: 'left' });
    await pushRight();
    await tablet.send({ t: 'edgeLeave' });
    await moveMouse(5);
    expect(capture.isCapturing).toBe(true);
    expect(tablet.getMessages('move')).toEqual([]);
  });

  test('two devices on one edge each get their half', async () => {
    const tablet = await connectScriptedDevice(network, companion, { deviceId: 'tablet' });
    await pushRight(810);
    expect(phone.getMessages('edgeEnter')).toEqual([]);
    expect(tablet.getMessages('edgeEnter')[0]?.y).toBeCloseTo(0.5, 2);
  });

  test('the half of an offline device leads to the connected one', async () => {
    const tablet = await connectScriptedDevice(network, companion, { deviceId: 'tablet' });
    await tablet.disconnect();
    await pushRight(810);
    expect(phone.getMessages('edgeEnter')[0]?.y).toBeCloseTo(0.75, 2);
  });
});

describe('several monitors', () => {
  const primaryMonitor = createMonitor('primary', { x: 0, y: 0, width: 1920, height: 1080 });
  const leftMonitor = createMonitor('left', { x: -1920, y: 0, width: 1920, height: 1080 });

  test('1,000 round trips from a monitor at x = -1920 all return to it', async () => {
    companion.platform.desktop.setMonitors([primaryMonitor, leftMonitor]);
    await phone.sendDeviceInfo({ edge: 'left' });
    capture.position = { x: -1919, y: 400 };
    for (let index = 0; index < 1000; index++) {
      await moveMouse(-10);
      await phone.send({ ...phone.getMessages('edgeEnter').at(-1), t: 'edgeLeave' });
      expect(capture.position).toEqual({ x: -1919, y: 400 });
    }
    expect(getCrossingId()).toBe(1000);
  });

  test('the seam between monitors never crosses', async () => {
    companion.platform.desktop.setMonitors([primaryMonitor, leftMonitor]);
    capture.position = { x: -20, y: 400 };
    for (let index = 0; index < 40; index++) await moveMouse(1);
    expect(capture.position).toEqual({ x: 20, y: 400 });
  });

  test('the pointer returns to a live monitor when the one it left is unplugged', async () => {
    companion.platform.desktop.setMonitors([primaryMonitor, leftMonitor]);
    await phone.sendDeviceInfo({ edge: 'left' });
    await moveMouse(-4000);
    companion.platform.desktop.setMonitors([primaryMonitor]);
    await phone.send({ t: 'edgeLeave', x: 1, y: 0 });
    expect(capture.position).toEqual({ x: 1, y: 0 });
  });
});

describe('guards', () => {
  test('a held button does not cross', async () => {
    capture.isButtonHeld = true;
    await pushRight();
    expect(capture.isCapturing).toBe(false);
  });

  test.each([0, 1079])('the corner at y = %i does not cross', async (y) => {
    await pushRight(y);
    expect(capture.isCapturing).toBe(false);
  });

  test('a corner crosses with its guard off', async () => {
    await companion.runCommand({ type: 'updateSettings', changes: { isCornerGuardEnabled: false } });
    await pushRight(0);
    expect(capture.isCapturing).toBe(true);
  });

  test('a full-screen app keeps the pointer until it closes', async () => {
    companion.platform.desktop.isFullScreen = true;
    await pushRight();
    expect(capture.isCapturing).toBe(false);
    companion.platform.desktop.isFullScreen = false;
    await network.scheduler.advanceTimeAsync(FULL_SCREEN_RECHECK_MS);
    await moveMouse(5);
    expect(capture.isCapturing).toBe(true);
  });

  test('push-through counts only the distance past the edge', async () => {
    await companion.runCommand({ type: 'updateSettings', changes: { pushThroughPx: 40 } });
    await moveMouse(1000);
    await moveMouse(39);
    expect(capture.isCapturing).toBe(false);
    await moveMouse(1);
    expect(capture.isCapturing).toBe(true);
  });

  test('leaving the edge restarts push-through', async () => {
    await companion.runCommand({ type: 'updateSettings', changes: { pushThroughPx: 40 } });
    for (const dx of [1000, 30, -5, 5, 30]) await moveMouse(dx);
    expect(capture.isCapturing).toBe(false);
  });

  test('the pause hotkey takes the pointer back, blocks crossing and shows its state', async () => {
    await pushRight();
    capture.events.emit('pauseHotkey');
    await pushRight();
    expect(capture.isCapturing).toBe(false);
    expect(phone.getMessages('edgeLeave')).toHaveLength(1);
    capture.events.emit('pauseHotkey');
    await pushRight();
    expect(capture.isCapturing).toBe(true);
    expect(getNoticeReasons()).toEqual(['resumed', 'paused']);
  });

  test('a phone that starts viewing loses the pointer and does not get it again', async () => {
    await pushRight();
    await phone.send({ t: 'viewRequest' });
    companion.platform.prompts.approvalPrompt?.answer(true);
    await flushMicrotasks();
    await pushRight();
    expect(capture.isCapturing).toBe(false);
    expect(getNoticeReasons()).toEqual(['viewing']);
  });
});

describe('refusals and faults', () => {
  test('a refusal returns the pointer and says why', async () => {
    await pushRight(300);
    await phone.send({ t: 'controlUnavailable', reason: 'locked', crossingId: getCrossingId() });
    expect(capture.position).toEqual({ x: 1918, y: 300 });
    expect(companion.platform.prompts.notices).toEqual(['Unlock Pixel to control it']);
  });

  test('the rest of a refused push does not cross again until the cooldown ends', async () => {
    await pushRight();
    await phone.send({ t: 'controlUnavailable' });
    await moveMouse(10);
    expect(capture.isCapturing).toBe(false);
    await network.scheduler.advanceTimeAsync(COOLDOWN_MS);
    await moveMouse(10);
    expect(capture.isCapturing).toBe(true);
  });

  test('a new push after a refusal crosses at once', async () => {
    await pushRight();
    await phone.send({ t: 'controlUnavailable' });
    await moveMouse(-100);
    await moveMouse(200);
    expect(capture.isCapturing).toBe(true);
  });

  test('a device without control is asked for its reason while the PC keeps the pointer', async () => {
    await phone.sendDeviceInfo({ isControlAvailable: false });
    await pushRight();
    expect(capture.isCapturing).toBe(false);
    await phone.send({ t: 'controlUnavailable', reason: 'serviceOff', crossingId: getCrossingId() });
    expect(getNoticeReasons()).toEqual(['serviceOff']);
    expect(companion.getState().devices[0]?.controlProblem).toBe('serviceOff');
  });

  test('unasked refusals show no notice', async () => {
    await phone.send({ t: 'controlUnavailable', reason: 'locked' });
    expect(companion.platform.prompts.notices).toEqual([]);
  });

  test('repeated refusals show one notice', async () => {
    for (let index = 0; index < 10; index++) {
      await moveMouse(-100);
      await pushRight();
      await phone.send({ t: 'controlUnavailable', reason: 'locked' });
    }
    expect(companion.platform.prompts.notices).toHaveLength(1);
  });

  test('answered pings keep a still pointer on the device', async () => {
    await pushRight();
    await network.scheduler.advanceTimeAsync(3 * PING_LINGER_MS);
    expect(capture.isCapturing).toBe(true);
  });

  test('a silent device loses the pointer to the watchdog, and stays connected', async () => {
    await pushRight();
    companion.setDroppingPackets(true);
    await network.scheduler.advanceTimeAsync(POINTER_WATCHDOG_TIMEOUT_MS);
    expect(getNoticeReasons()).toEqual(['watchdog']);
    expect(companion.getState().devices[0]?.state).toBe('connected');
  });

  test('a silent device gets the pointer again only after it answers', async () => {
    await pushRight();
    companion.setDroppingPackets(true);
    await network.scheduler.advanceTimeAsync(POINTER_WATCHDOG_TIMEOUT_MS + COOLDOWN_MS);
    await pushRight();
    expect(capture.isCapturing).toBe(false);
    companion.setDroppingPackets(false);
    await network.scheduler.advanceTimeAsync(COOLDOWN_MS);
    await pushRight();
    expect(capture.isCapturing).toBe(true);
  });

  test.each([
    ['escapeChord', []],
    ['elevatedWindow', ['elevatedWindow']],
    ['screenLocked', ['screenLocked']],
  ] as const)('after %s the device is told, with the notices %j', async (reason, expectedReasons) => {
    await pushRight();
    capture.endCapture(reason);
    await flushMicrotasks();
    expect(phone.getMessages('edgeLeave')).toEqual([{ t: 'edgeLeave', crossingId: getCrossingId() }]);
    expect(getNoticeReasons()).toEqual(expectedReasons);
  });

  test('a disconnect returns the pointer where it left', async () => {
    await pushRight(700);
    await phone.disconnect();
    expect(capture.position).toEqual({ x: 1918, y: 700 });
    expect(getNoticeReasons()).toEqual(['disconnected']);
  });
});

describe('control pings', () => {
  async function countPings(durationMs: number) {
    const previousCount = phone.pingCount;
    await network.scheduler.advanceTimeAsync(durationMs);
    return phone.pingCount - previousCount;
  }

  test('none run while the pointer is far from the edge', async () => {
    await moveMouse(10);
    expect(await countPings(1000)).toBe(0);
  });

  test('they run while the pointer is near the edge, and stop when it rests', async () => {
    await moveMouse(850);
    expect(await countPings(1000)).toBe(1000 / CONTROL_PING_INTERVAL_MS);
    await network.scheduler.advanceTimeAsync(PING_LINGER_MS);
    expect(await countPings(1000)).toBe(0);
  });
});
