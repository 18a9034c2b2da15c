import { DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitUntil } from '../../support/wait-until';
import { startXvfb, type XvfbDisplay } from '../../support/xvfb';
import { TestLan, type HostAgent, type LanPc } from './test-lan';

/** Covers the missed pings after which a silent connection counts as lost. */
const STATUS_TIMEOUT_MS = 60_000;
const POINTER_RETURN_LIMIT_MS = 1_500;

jest.setTimeout(120_000);

let display: XvfbDisplay;
let lan: TestLan;
let pc: LanPc;

beforeAll(async () => void (display = await startXvfb()));
afterAll(() => display.stop());

beforeEach(async () => {
  lan = new TestLan();
  pc = await lan.addPc(display.name);
});

afterEach(() => lan.close());

function waitForStatus(phone: HostAgent, expected: object) {
  return waitUntil(async () => expect(await phone.call('getPhoneStatus')).toMatchObject(expected), STATUS_TIMEOUT_MS);
}

async function pairPhone(phone: HostAgent) {
  const address = { host: pc.host.host, port: DEFAULT_SESSION_PORT };
  await phone.call('pairPhone', { address, code: await pc.companion.waitForPairingCode() });
  return phone;
}

async function reconnectPhone(phone: HostAgent) {
  await phone.call('disconnectPhone');
  await phone.call('connectPhone');
}

test("the phone finds the PC by its own probes when the PC's broadcasts are blocked", async () => {
  const phone = await lan.addPhone((host) => host.dropIncomingPackets('meta pkttype broadcast'));
  await waitForStatus(phone, { discoveredHosts: [pc.host.host], problems: [] });
});

test("the phone finds the PC by the PC's broadcasts when probes are blocked", async () => {
  pc.host.dropIncomingPackets('meta l4proto udp');
  await waitForStatus(await lan.addPhone(), { discoveredHosts: [pc.host.host], problems: [] });
});

test('blocked UDP is diagnosed as blocked discovery, and Add by IP still works', async () => {
  const phone = await lan.addPhone((host) => host.dropIncomingPackets('meta l4proto udp'));
  await waitForStatus(phone, { discoveredHosts: [], failedProblem: 'discoveryBlocked' });
  await pairPhone(phone);
  await waitForStatus(phone, { state: 'connected', failedProblem: null });
});

test('a blocked port is diagnosed as such, and the phone connects by itself once it opens', async () => {
  const phone = await pairPhone(await lan.addPhone());
  pc.host.dropIncomingPackets(`tcp dport ${DEFAULT_SESSION_PORT}`);
  await reconnectPhone(phone);
  await waitForStatus(phone, { state: 'failed', failedProblem: 'portBlocked' });
  pc.host.acceptAllPackets();
  await waitForStatus(phone, { state: 'connected', failedProblem: null });
});

test('client isolation is diagnosed as an unreachable PC', async () => {
  const phone = await pairPhone(await lan.addPhone());
  phone.host.dropIncomingPackets();
  await reconnectPhone(phone);
  await waitForStatus(phone, { state: 'failed', failedProblem: 'pcUnreachable' });
});

test('a stopped companion is diagnosed as not running', async () => {
  const phone = await pairPhone(await lan.addPhone());
  await pc.companion.quit();
  await waitForStatus(phone, { failedProblem: 'companionNotRunning' });
});

test('a machine that takes over the address is refused, and the PC is found at its new one', async () => {
  const phone = await pairPhone(await lan.addPhone());
  const otherPc = await lan.addPc(display.name);
  const oldHost = pc.host.host;
  pc.host.dropIncomingPackets();
  pc.host.setAddress('10.77.0.99');
  otherPc.host.setAddress(oldHost);
  phone.host.runCommand('ip', 'neighbour', 'flush', 'all');
  await waitForStatus(phone, { failedProblem: 'certificateChanged', savedHosts: [oldHost] });
  pc.host.acceptAllPackets();
  await waitForStatus(phone, { state: 'connected', savedHosts: ['10.77.0.99'] });
});

test("with the phone's packets silently dropped, the PC has its pointer back within 1.5 s", async () => {
  const phone = await pairPhone(await lan.addPhone());
  await display.warpPointer(1900, 500);
  await display.movePointerBy(50, 0);
  await waitForStatus(phone, { state: 'controlling' });

  pc.host.dropIncomingPackets(`ip saddr ${phone.host.host}`);
  await waitForTimeout(POINTER_RETURN_LIMIT_MS);
  await display.movePointerBy(-119, 0);
  expect(await display.getPointerPosition()).toEqual({ x: 1800, y: 500 });
  const { notices } = await (await lan.openWindow(pc)).call('getWindowState');
  expect(notices.map(({ reason }) => reason)).toContain('watchdog');
  await waitForStatus(phone, { state: expect.not.stringMatching('controlling') });
});
