import { startConnectedPhone } from '../../../dev/fakes/memory-phone';

let phone;
let session;

beforeEach(async () => {
  phone = await startConnectedPhone();
  session = phone.stores.session;
});

async function stopPc() {
  phone.pc.isReachable = false;
  phone.pc.server.closeSessions();
  await phone.advanceTime();
}

test('deviceInfo is the first message', () => {
  expect(phone.receivedMessages[0]).toEqual({
    t: 'deviceInfo',
    edge: 'right',
    widthPx: 1080,
    heightPx: 2400,
    isControlAvailable: true,
    name: 'Pixel 8',
  });
});

test('a connection records its time and round trip, and shows the PC as online', () => {
  expect(session.pc.lastConnectedAt).toBe(phone.scheduler.getEpochMs());
  expect(session.roundTripMs).toBe(0);
  expect(session.isPcOnline(session.pc)).toBe(true);
});

test('the last connected time is the end of the last connection', async () => {
  await phone.advanceTime(60_000);
  session.disconnect();

  expect(phone.stores.devices.pairedPcs[0].lastConnectedAt).toBe(phone.scheduler.getEpochMs());
});

test('disposing the stores leaves no timer', async () => {
  await phone.stores.dispose();
  await phone.advanceTime();

  expect(phone.scheduler.pendingTimeoutCount).toBe(0);
});

describe('layout', () => {
  test('the edge picker asks the PC to move the phone', async () => {
    phone.stores.layout.setEdge(session.pcId, 'top');
    await phone.advanceTime();

    expect(phone.getReceivedMessages('deviceInfo').at(-1).edge).toBe('top');
  });

  test("the PC's layout is applied and not echoed", async () => {
    const peers = [{ hostId: 'laptop', name: 'Laptop', kind: 'pc', position: 'top' }];
    await phone.sendFromPc({ t: 'layout', edge: 'left', peers });

    expect(session.pc.edge).toBe('left');
    expect(phone.stores.layout.peers).toEqual(peers);
    expect(phone.getReceivedMessages('deviceInfo')).toHaveLength(1);
  });

  test('an edge chosen while disconnected is requested after the first layout', async () => {
    const { pcId } = session;
    session.disconnect();
    phone.stores.layout.setEdge(pcId, 'bottom');
    session.connect(pcId);
    await phone.advanceTime();
    await phone.sendFromPc({ t: 'layout', edge: 'right', peers: [] });

    expect(session.pc.edge).toBe('bottom');
    expect(phone.getReceivedMessages('deviceInfo').map(({ edge }) => edge)).toEqual(['right', 'bottom', 'bottom']);
  });

  test('the pairing holds when both ends are renamed', async () => {
    phone.platform.device.name = 'Work phone';
    await phone.restart();
    await phone.sendFromPc({ t: 'layout', edge: 'right', peers: [], name: 'Studio-PC' });

    expect(phone.stores.session).toMatchObject({ state: 'connected', pc: { name: 'Studio-PC' } });
    expect(phone.getReceivedMessages('deviceInfo').at(-1).name).toBe('Work phone');
  });
});

describe('security', () => {
  test('input from a peer that has not authenticated has no effect', async () => {
    jest.spyOn(phone.pc.server, 'acceptSocket').mockImplementation((socket) =>
      socket.events.on('text', () => {
        socket.sendText('{"t":"action","a":"home"}');
        socket.sendText('{"t":"clipboard","text":"injected"}');
      }),
    );
    await phone.restart();

    expect(phone.stores.session).toMatchObject({ state: 'failed', failureReason: 'protocolError' });
    expect(phone.platform.accessibility.globalActions).toEqual([]);
    expect(phone.platform.device.clipboardText).toBe('');
  });

  test('a forged hello changes no record', async () => {
    const storedPc = session.pc;
    await stopPc();
    phone.platform.datagramNetwork.announcePcs([{ ...phone.announcement, name: 'Forged', ip: '192.168.1.66' }]);
    phone.platform.datagramNetwork.deliverDatagram('{"t":"hello"', { host: '192.168.1.66', port: 1 });
    await phone.advanceTime(40_000);

    expect(phone.stores.devices.pairedPcs).toEqual([storedPc]);
  });

  test('a version 1 hello for a version 2 PC causes no plaintext connection', async () => {
    await stopPc();
    const connectSpy = jest.spyOn(phone.pc, 'connect');
    phone.platform.datagramNetwork.announcePcs([{ ...phone.announcement, protocolVersion: 1 }]);
    await phone.advanceTime(5_000);

    expect(new Set(connectSpy.mock.calls.map(([, security]) => security.kind))).toEqual(new Set(['pinned']));
  });

  test('a removed phone stops trying, and keeps its record', async () => {
    phone.pc.registry.devicesById.clear();
    phone.pc.server.closeSessions();
    await phone.advanceTime(1_000);
    const attemptCount = phone.pc.connectionAttemptCount;
    phone.platform.datagramNetwork.announcePcs([phone.announcement]);
    await phone.advanceTime(120_000);

    expect(session).toMatchObject({ state: 'failed', failureReason: 'deviceRemoved' });
    expect(phone.pc.connectionAttemptCount).toBe(attemptCount);
    expect(phone.stores.devices.pairedPcs).toHaveLength(1);
    expect(phone.toasts).toEqual([expect.stringContaining('removed this phone')]);
  });

  test('unreadable credentials fail closed, and keep the record', async () => {
    phone.platform.secretStore.failure = new Error('key was invalidated');
    await phone.restart();

    expect(phone.stores.session).toMatchObject({ state: 'failed', failureReason: 'credentialsUnavailable' });
    expect(phone.stores.devices.pairedPcs).toHaveLength(1);
  });
});

describe('background execution', () => {
  test('the service keeps running through failure, network loss and a new attempt', async () => {
    const { foregroundService, networkMonitor } = phone.platform;
    const stopSpy = jest.spyOn(foregroundService, 'stop');
    expect(foregroundService.notification.title).toBe('Connected to Office-PC');

    await stopPc();
    await phone.advanceTime(31_000);
    networkMonitor.setState({ localHosts: [] });
    networkMonitor.setState({ localHosts: ['10.0.0.2'] });
    await phone.advanceTime();

    expect(foregroundService.notification.title).toBe('Waiting for Office-PC');
    expect(stopSpy).not.toHaveBeenCalled();
  });

  test("the notification's Disconnect ends the session and the service", () => {
    phone.platform.foregroundService.events.emit('disconnectRequest');

    expect(session.state).toBe('idle');
    expect(phone.platform.foregroundService.notification).toBeNull();
  });

  test('a start that Android refused is repeated when the app opens', async () => {
    const { foregroundService, device } = phone.platform;
    device.setForeground(false);
    foregroundService.isStartRefused = true;
    await phone.restart();
    expect(foregroundService.notification).toBeNull();

    foregroundService.isStartRefused = false;
    device.setForeground(true);

    expect(foregroundService.notification).not.toBeNull();
  });

  test('keep awake applies at once, behind other apps, and only while connected', async () => {
    phone.platform.device.setForeground(false);
    await phone.stores.settings.updateSettings({ keepAwake: true });
    expect(phone.platform.accessibility.isScreenKeptOn).toBe(true);

    await stopPc();

    expect(phone.platform.accessibility.isScreenKeptOn).toBe(false);
  });

  test('the CPU is kept awake while reconnecting, and neither while connected nor after the last attempt', async () => {
    const { foregroundService } = phone.platform;
    expect(foregroundService.isCpuKeptAwake).toBe(false);

    await stopPc();
    expect(foregroundService.isCpuKeptAwake).toBe(true);

    await phone.advanceTime(60_000);
    expect([session.state, foregroundService.isCpuKeptAwake]).toEqual(['failed', false]);
  });

  test('the CPU is kept awake while a transfer runs, and not while one waits', () => {
    const { foregroundService } = phone.platform;
    const setTransferState = (state) =>
      phone.stores.transfers.list.applyChange({ updatedRows: [{ id: 'transfer', state }], removedIds: [] });

    const wakeStates = ['queued', 'running', 'done'].map((state) => {
      setTransferState(state);
      return foregroundService.isCpuKeptAwake;
    });

    expect(wakeStates).toEqual([false, true, false]);
  });

  test('discovery stops while the app is connected in the background', async () => {
    phone.platform.device.setForeground(false);
    await phone.advanceTime();

    expect(phone.platform.datagramNetwork.openSockets.size).toBe(0);
  });
});
