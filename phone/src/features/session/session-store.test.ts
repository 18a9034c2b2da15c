import { MemoryPc } from '@pc-mouse-control/protocol/testing/memory-pc';
import { startConnectedPhone } from '../../../dev/fakes/memory-phone';

const HOUR_MS = 3_600_000;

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

describe('connection without a tap', () => {
  test('a restart in the background connects', async () => {
    phone.platform.device.setForeground(false);
    await phone.restart();

    expect(phone.stores.session.state).toBe('connected');
  });

  test('a PC that was away for 12 hours is connected within 5 s, with the app closed', async () => {
    phone.platform.device.setForeground(false);
    await stopPc();
    await phone.advanceTime(12 * HOUR_MS + 7_000);
    expect(session.state).toBe('failed');

    phone.pc.isReachable = true;
    phone.platform.datagramNetwork.pcs = [phone.announcement];
    await phone.advanceTime(5_000);

    expect(session.state).toBe('connected');
    expect(phone.platform.device.toasts).toEqual(['Lost the connection to your PC']);
  });

  test('with broadcasts blocked, the saved address is still retried', async () => {
    await stopPc();
    await phone.advanceTime(40_000);
    phone.pc.isReachable = true;
    await phone.advanceTime(30_000);

    expect(session.state).toBe('connected');
  });

  test('another machine at the old address is refused, and the PC is found at its new one', async () => {
    const otherMachine = new MemoryPc(phone.scheduler);
    otherMachine.presentedFingerprint = 'cd'.repeat(32);
    const connectToPc = phone.pc.connect.bind(phone.pc);
    phone.pc.address = { ...phone.pc.address, host: '192.168.1.77' };
    phone.pc.connect = (address, security) =>
      address.host === otherMachine.address.host
        ? otherMachine.connect(address, security)
        : connectToPc(address, security);
    phone.pc.server.closeSessions();
    await phone.advanceTime(1_000);
    expect(session.failureReason).toBe('certificateChanged');

    phone.platform.datagramNetwork.announcePcs([phone.announcement]);
    await phone.advanceTime();

    expect(session).toMatchObject({ state: 'connected', pc: { lastIp: '192.168.1.77' } });
    expect(otherMachine.sockets).toEqual([]);
  });

  test("the user's Disconnect outlasts discovery, a network change and a restart", async () => {
    session.disconnect();
    phone.platform.datagramNetwork.announcePcs([phone.announcement]);
    phone.platform.networkMonitor.setState({ localHosts: ['10.0.0.2'] });
    await phone.advanceTime(60_000);
    expect(session.state).toBe('idle');

    await phone.restart();

    expect(phone.stores.session.state).toBe('idle');
  });

  test('a Disconnect right after Connect wins', async () => {
    const { pcId } = session;
    session.disconnect();
    session.connect(pcId);
    session.disconnect();
    await phone.advanceTime(1_000);

    expect(session.state).toBe('idle');
  });

  test('leaving Wi-Fi ends the session with a notice, and rejoining connects', async () => {
    phone.platform.networkMonitor.setState({ localHosts: [] });
    await phone.advanceTime();
    expect(session).toMatchObject({ state: 'failed', failureReason: 'noLocalNetwork' });
    expect(phone.pcSession.channel.isOpen).toBe(false);
    expect(phone.toasts).toEqual(['Not on the same network']);

    phone.platform.networkMonitor.setState({ localHosts: ['192.168.1.51'] });
    await phone.advanceTime();

    expect(session.state).toBe('connected');
  });

  test("a change of the phone's address reconnects at once", async () => {
    const previousSession = phone.pcSession;
    phone.platform.networkMonitor.setState({ localHosts: ['192.168.1.51'] });
    await phone.advanceTime();

    expect(session.state).toBe('connected');
    expect(phone.pcSession).not.toBe(previousSession);
  });

  test('an additional network leaves the connection alone', async () => {
    const previousSession = phone.pcSession;
    phone.platform.networkMonitor.setState({ localHosts: ['192.168.1.50', '192.168.43.1'] });
    await phone.advanceTime();

    expect(previousSession.channel.isOpen).toBe(true);
  });

  describe('with a second paired PC that is away', () => {
    let officePcId;
    const homePc = { id: 'home', hostId: 'home-pc', lastIp: '192.168.1.99' };

    beforeEach(async () => {
      const { devices } = phone.stores;
      officePcId = session.pcId;
      await devices.addPc({ ...session.pc, ...homePc }, await devices.loadCredentials(officePcId));
      phone.platform.datagramNetwork.pcs = [phone.announcement];
    });

    test('the PC that answers is connected when the last used one does not', async () => {
      await phone.stores.settings.updateSettings({ preferredPcId: homePc.id });
      await phone.restart();

      expect(phone.stores.session).toMatchObject({ state: 'connected', pcId: officePcId });
    });

    test('a PC that the user has just chosen is not replaced', async () => {
      session.connect(homePc.id);
      await phone.advanceTime(60_000);

      expect(session).toMatchObject({ state: 'failed', pcId: homePc.id });
    });

    test('on another network, the PC that answers replaces a chosen one that never connected', async () => {
      session.connect(homePc.id);
      await phone.advanceTime(1_000);
      phone.platform.networkMonitor.setState({ localHosts: ['192.168.1.51'] });
      await phone.advanceTime(1_000);

      expect(session).toMatchObject({ state: 'connected', pcId: officePcId });
    });

    test('a forged hello for it does not keep the phone from the last used PC', async () => {
      const forgedHello = { ...phone.announcement, hostId: homePc.hostId, ip: '192.168.1.66' };
      phone.platform.datagramNetwork.pcs = [forgedHello];
      await stopPc();
      await phone.advanceTime(60_000);
      phone.pc.isReachable = true;
      phone.platform.datagramNetwork.pcs = [forgedHello, phone.announcement];
      await phone.advanceTime(5_000);

      expect(session).toMatchObject({ state: 'connected', pcId: officePcId });
    });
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

  test('discovery stops while the app is connected in the background', async () => {
    phone.platform.device.setForeground(false);
    await phone.advanceTime();

    expect(phone.platform.datagramNetwork.openSockets.size).toBe(0);
  });
});
