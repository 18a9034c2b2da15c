import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import { startConnectedPhone, startMemoryPhone } from '../../../dev/fakes/memory-phone';

test('the search reports no PCs after 5 s', async () => {
  const phone = await startMemoryPhone();
  await phone.advanceTime(4_999);
  expect(phone.stores.discovery.status).toBe('searching');

  await phone.advanceTime(1);

  expect(phone.stores.discovery.status).toBe('noneFound');
});

test('a PC with several adapters is listed once, and two PCs with one name stay distinct', async () => {
  const phone = await startMemoryPhone();
  const pc = phone.announcement;
  phone.platform.datagramNetwork.announcePcs([
    pc,
    { ...pc, ip: '172.20.0.1' },
    { ...pc, hostId: 'twin', ip: '10.0.0.9' },
  ]);

  expect(phone.stores.discovery.unpairedPcs.map(({ ip }) => ip)).toEqual([pc.ip, '10.0.0.9']);
  expect(phone.stores.discovery.status).toBe('found');
});

test('a paired PC is online while it answers, and is not offered for pairing', async () => {
  const phone = await startConnectedPhone();
  const { session, discovery, devices } = phone.stores;
  session.disconnect();
  phone.platform.datagramNetwork.announcePcs([phone.announcement]);
  expect(session.isPcOnline(devices.pairedPcs[0])).toBe(true);
  expect(discovery).toMatchObject({ status: 'onlyPairedFound', unpairedPcs: [] });

  phone.platform.datagramNetwork.pcs = [];
  await phone.advanceTime(12_000);

  expect(session.isPcOnline(devices.pairedPcs[0])).toBe(false);
});

test('mobile data alone is no local network, and nothing is probed', async () => {
  const phone = await startMemoryPhone();
  phone.platform.networkMonitor.setState({ localHosts: [] });
  await phone.advanceTime();

  expect(phone.stores.discovery.status).toBe('noLocalNetwork');
  expect(phone.platform.datagramNetwork.openSockets.size).toBe(0);
});

test('a denied local network permission is never reported as no PCs, and granting it searches anew', async () => {
  const phone = await startMemoryPhone({ deniedPermissions: ['localNetwork'] });
  await phone.advanceTime(10_000);
  expect(phone.stores.discovery.status).toBe('permissionDenied');

  await phone.stores.setup.requestPermission('localNetwork');

  expect(phone.stores.discovery.status).toBe('searching');
});

test('probes that the system refuses are reported as a denied permission', async () => {
  const phone = await startMemoryPhone();
  phone.platform.datagramNetwork.failure = new ConnectionError('permissionDenied', 'EPERM');
  await phone.advanceTime(10_000);

  expect(phone.stores.discovery.status).toBe('permissionDenied');
});
