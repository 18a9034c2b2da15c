import { spy } from 'mobx';
import { startConnectedPhone, startControlledPhone } from '../../../dev/fakes/memory-phone';
import { WAKE_TIMEOUT_MS } from './phone-input-sink';

const ENTER = { t: 'edgeEnter', x: 0.5, y: 0.5, crossingId: 7 };
const CLICK = [
  { t: 'button', b: 'left', down: true },
  { t: 'button', b: 'left', down: false },
];

test('a crossing shows the cursor, wakes the screen and hides the soft keyboard', async () => {
  const phone = await startConnectedPhone();
  const { accessibility, device } = phone.platform;
  device.isScreenOn = false;
  await phone.sendFromPc({ t: 'edgeEnter', x: 0, y: 0.25 });

  expect(accessibility).toMatchObject({ cursor: { x: 0, y: 600 }, isSoftKeyboardHidden: true });
  expect(device.isScreenOn).toBe(true);
  expect(phone.stores.session.state).toBe('controlling');
});

test.each([
  ['right', { dx: -5_000, dy: 0 }, { x: 0, y: 0.5 }],
  ['left', { dx: 5_000, dy: 0 }, { x: 1, y: 0.5 }],
  ['top', { dx: 0, dy: 5_000 }, { x: 0.5, y: 1 }],
  ['bottom', { dx: 0, dy: -5_000 }, { x: 0.5, y: 0 }],
])('a phone on the %s edge returns the pointer only by the side that faces the PC', async (edge, move, exit) => {
  const phone = await startConnectedPhone();
  await phone.sendFromPc({ t: 'layout', edge, peers: [] }, ENTER, { t: 'move', dx: -move.dx, dy: -move.dy });
  expect(phone.stores.session.state).toBe('controlling');

  await phone.sendFromPc({ t: 'move', ...move });

  expect(phone.getReceivedMessages('edgeLeave')).toEqual([
    { t: 'edgeLeave', x: expect.closeTo(exit.x), y: expect.closeTo(exit.y), crossingId: 7 },
  ]);
  expect(phone.stores.session.state).toBe('connected');
});

test('the cursor does not leave while a button is held', async () => {
  const phone = await startControlledPhone();
  await phone.sendFromPc(CLICK[0], { t: 'move', dx: -5_000, dy: 0 });

  expect(phone.platform.accessibility.cursor).toEqual({ x: 0, y: 1200 });
});

test.each([
  ['an edgeLeave', (phone) => phone.sendFromPc({ t: 'edgeLeave' })],
  ['Disconnect', (phone) => phone.stores.session.disconnect()],
  ['a closed connection', (phone) => phone.pcSession.close()],
  ['a silent PC', (phone) => phone.pcSession.setControlPings(false)],
  ['leaving Wi-Fi', (phone) => phone.platform.networkMonitor.setState({ localHosts: [] })],
])('the cursor hides and the soft keyboard returns within 1.5 s of %s', async (_name, endControl) => {
  const phone = await startControlledPhone();
  await endControl(phone);
  await phone.advanceTime(1_500);

  expect(phone.platform.accessibility).toMatchObject({ cursor: null, isSoftKeyboardHidden: false });
  expect(phone.stores.session.hasPointer).toBe(false);
});

test('a locked phone refuses the pointer, and wakes so that it can be unlocked', async () => {
  const phone = await startConnectedPhone();
  Object.assign(phone.platform.device, { isLockScreenActive: true, isScreenOn: false });
  await phone.sendFromPc(ENTER);

  expect(phone.getReceivedMessages('controlUnavailable')).toMatchObject([{ reason: 'locked', crossingId: 7 }]);
  expect(phone.platform.accessibility.cursor).toBeNull();
  expect(phone.platform.device.isScreenOn).toBe(true);
});

test('locking the phone during control returns the pointer', async () => {
  const phone = await startControlledPhone();
  phone.platform.device.isLockScreenActive = true;
  await phone.advanceTime(500);

  expect(phone.getReceivedMessages('controlUnavailable')).toMatchObject([{ reason: 'locked' }]);
});

test('a screen that does not wake returns the pointer', async () => {
  const phone = await startConnectedPhone();
  Object.assign(phone.platform.device, { isScreenOn: false, canWakeScreen: false });
  await phone.sendFromPc(ENTER);
  phone.pcSession.setControlPings(true);
  await phone.advanceTime(WAKE_TIMEOUT_MS);

  expect(phone.getReceivedMessages('controlUnavailable')).toMatchObject([{ reason: 'locked', crossingId: 7 }]);
  expect(phone.stores.session.hasPointer).toBe(false);
});

test('a screen that wakes within the timeout keeps the pointer', async () => {
  const phone = await startConnectedPhone();
  Object.assign(phone.platform.device, { isScreenOn: false, canWakeScreen: false });
  await phone.sendFromPc(ENTER);
  phone.pcSession.setControlPings(true);
  await phone.advanceTime(WAKE_TIMEOUT_MS - 1);
  phone.platform.device.isScreenOn = true;
  await phone.advanceTime(WAKE_TIMEOUT_MS);

  expect(phone.stores.session.hasPointer).toBe(true);
});

test('when the service dies during control, the PC learns why and transfers still work', async () => {
  const phone = await startControlledPhone();
  phone.platform.accessibility.setRunning(false);
  phone.stores.transfers.setDraftText('still here');
  phone.stores.transfers.sendDraftText();
  await phone.advanceTime();

  expect(phone.getReceivedMessages('controlUnavailable')).toMatchObject([{ reason: 'serviceOff' }]);
  expect(phone.getReceivedMessages('deviceInfo').at(-1).isControlAvailable).toBe(false);
  expect(phone.getReceivedMessages('text')).toMatchObject([{ text: 'still here' }]);
});

test('a phone that is viewing the PC refuses the pointer', async () => {
  const phone = await startConnectedPhone();
  phone.stores.remoteView.requestControl();
  await phone.advanceTime();
  const [{ requestId }] = phone.getReceivedMessages('viewRequest');
  await phone.sendFromPc({ t: 'viewApproved', requestId }, ENTER);

  expect(phone.getReceivedMessages('controlUnavailable')).toMatchObject([{ reason: 'viewing' }]);
  expect(phone.getReceivedMessages('deviceInfo').at(-1).isControlAvailable).toBe(false);
});

test('repeated refusals show one notice', async () => {
  const phone = await startConnectedPhone({ isServiceRunning: false });
  await phone.sendFromPc(...Array(100).fill(ENTER));

  expect(phone.toasts).toEqual([expect.stringContaining('accessibility service')]);
});

test('after a rotation every corner is clickable, and the exit still faces the PC', async () => {
  const phone = await startControlledPhone();
  phone.platform.device.rotateDisplay();
  for (const [dx, dy] of [
    [5_000, -5_000],
    [0, 5_000],
    [-2_399, 0],
    [0, -5_000],
  ]) {
    await phone.sendFromPc({ t: 'move', dx, dy }, ...CLICK);
    await phone.advanceTime(100);
  }
  await phone.sendFromPc({ t: 'move', dx: -1, dy: 0 });

  expect(phone.platform.accessibility.touches.map(({ start }) => [start.x, start.y])).toEqual([
    [2399, 0],
    [2399, 1079],
    [0, 1079],
    [0, 0],
  ]);
  expect(phone.getReceivedMessages('edgeLeave')).toHaveLength(1);
  expect(phone.getReceivedMessages('deviceInfo').at(-1)).toMatchObject({ widthPx: 2400, heightPx: 1080 });
});

test('cursor speed and size take effect during control', async () => {
  const phone = await startControlledPhone();
  const { devices, settings, session } = phone.stores;
  await devices.setCursorSpeed(session.pcId, 2.5);
  await settings.updateSettings({ cursorSize: 'l' });
  await phone.sendFromPc({ t: 'move', dx: 10, dy: 0 });

  expect(phone.platform.accessibility).toMatchObject({ cursor: { x: 565, y: 1200 }, cursorSizeDp: 40 });
});

test('a pointer move causes no MobX activity', async () => {
  const phone = await startControlledPhone();
  const mobxEvents = [];
  const stopSpying = spy((event) => mobxEvents.push(event));
  await phone.sendFromPc({ t: 'move', dx: 10, dy: 10 });
  const moveEventCount = mobxEvents.length;
  await phone.sendFromPc({ t: 'edgeLeave' });
  stopSpying();

  expect(moveEventCount).toBe(0);
  expect(mobxEvents.length).toBeGreaterThan(0);
});

test('a malformed message is dropped and the session goes on', async () => {
  const phone = await startControlledPhone();
  phone.pcSession.channel.socket.sendText('{"t":"move","dx":"far"}');
  await phone.sendFromPc({ t: 'move', dx: 1, dy: 0 });

  expect(phone.platform.accessibility.cursor).toEqual({ x: 541, y: 1200 });
});
