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
