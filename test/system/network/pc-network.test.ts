import { DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { waitUntil } from '../../support/wait-until';
import { startXvfb, type XvfbDisplay } from '../../support/xvfb';
import { TestLan, type HostAgent, type LanPc } from './test-lan';

/** Covers the missed pings after which a silent connection counts as lost. */
const STATE_TIMEOUT_MS = 60_000;

jest.setTimeout(120_000);

let display: XvfbDisplay;
let lan: TestLan;
let hostPc: LanPc;
let guestPc: LanPc;
let guestWindow: HostAgent;

beforeAll(async () => void (display = await startXvfb()));
afterAll(() => display.stop());

beforeEach(async () => {
  lan = new TestLan();
  hostPc = await lan.addPc(display.name);
  guestPc = await lan.addPc(display.name);
  guestWindow = await lan.openWindow(guestPc);
});

afterEach(() => lan.close());

function waitForGuestState(expected: object) {
  return waitUntil(
    async () => expect(await guestWindow.call('getWindowState')).toMatchObject(expected),
    STATE_TIMEOUT_MS,
  );
}

async function joinHost() {
  const code = await hostPc.companion.waitForPairingCode();
  return guestWindow.call('sendWindowCommand', { type: 'joinPc', address: hostPc.host.host, code, edge: 'left' });
}

test('a companion lists the other PC and not itself', async () => {
  await waitForGuestState({
    pc: { hosts: [guestPc.host.host] },
    discoveredPcs: [{ address: `${hostPc.host.host}:${DEFAULT_SESSION_PORT}` }],
    diagnostics: { problems: [] },
  });
});

test('a blocked port of a discovered PC is diagnosed as unreachable', async () => {
  hostPc.host.dropIncomingPackets(`tcp dport ${DEFAULT_SESSION_PORT}`);
  await waitForGuestState({ discoveredPcs: [{}] });
  expect(await joinHost()).toEqual({ isSuccess: false, reason: 'portUnreachable' });
});

test('with UDP blocked, joining by address works and shows that discovery does not', async () => {
  hostPc.host.dropIncomingPackets('meta l4proto udp');
  expect(await joinHost()).toEqual({ isSuccess: true });
  await waitForGuestState({ joinedPcs: [{ state: 'connected', isDiscovered: false, problem: null }] });
});

test('a joined PC is found again at its new address', async () => {
  await joinHost();
  await waitForGuestState({ joinedPcs: [{ state: 'connected' }] });
  hostPc.host.setAddress('10.77.0.99');
  await waitForGuestState({ joinedPcs: [{ state: 'connected', address: `10.77.0.99:${DEFAULT_SESSION_PORT}` }] });
});

test('a PC without an address says that it has no local network', async () => {
  guestPc.host.runCommand('ip', 'link', 'set', 'eth0', 'down');
  await waitForGuestState({ diagnostics: { problems: ['noLocalNetwork'] } });
  expect(await joinHost()).toEqual({ isSuccess: false, reason: 'noLocalNetwork' });
});
