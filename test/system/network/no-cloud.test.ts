import { DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { spawn } from 'node:child_process';
import { NamespaceNetwork, type NamespaceHost } from '../../support/network-namespaces';
import { waitUntil } from '../../support/wait-until';
import { startXvfb, stopProcess } from '../../support/xvfb';
import { OutboundDetector } from './no-cloud-detector';
import { TestLan } from './test-lan';

const STEP_TIMEOUT_MS = 45_000;
const NO_PACKETS = { dns: 0, nonLocal: 0 };

jest.setTimeout(180_000);

let detectors: OutboundDetector[];
let cleanups: (() => unknown)[];

beforeEach(() => {
  detectors = [];
  cleanups = [];
});

afterEach(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
  for (const detector of detectors) detector.close();
});

const addDetector = (host: NamespaceHost) => void detectors.push(new OutboundDetector(host));

function waitForMatch(getValue: () => Promise<object>, expected: object) {
  return waitUntil(async () => expect(await getValue()).toMatchObject(expected), STEP_TIMEOUT_MS);
}

// The addresses and the name are reserved for documentation, and the namespace has no link to any other network.
test.each([
  ['a TCP connection', 'nonLocal', "net.connect(443, '192.0.2.1').on('error', () => {})"],
  ['an IPv6 connection', 'nonLocal', "net.connect(443, '2001:db8::1').on('error', () => {})"],
  ['a UDP datagram', 'nonLocal', "dgram.createSocket('udp4').send('x', 123, '192.0.2.1', () => {})"],
  ['a name lookup', 'dns', "dns.lookup('host.example', () => {})"],
])('the detector counts %s as %s', async (_, counterName, script) => {
  const network = new NamespaceNetwork();
  cleanups.push(() => network.close());
  const host = network.addHost();
  addDetector(host);
  expect(detectors[0].getPacketCounts()).toEqual(NO_PACKETS);

  const [command, ...commandArguments] = [...host.commandPrefix, process.execPath, '--eval', script];
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  cleanups.push(() => stopProcess(child));

  await waitUntil(() => expect(detectors[0].getPacketCounts()[counterName]).toBeGreaterThan(0), STEP_TIMEOUT_MS);
});

test('neither program sends a packet beyond the local network, or looks up a name, in a whole session', async () => {
  const display = await startXvfb({ width: 640, height: 480 });
  const lan = new TestLan();
  cleanups.push(
    () => display.stop(),
    () => lan.close(),
  );
  const pc = await lan.addPc(display.name, addDetector);
  const phone = await lan.addPhone(addDetector);
  const window = await lan.openWindow(pc);
  const waitForStatus = (expected: object) => waitForMatch(() => phone.call('getPhoneStatus'), expected);
  const waitForActivity = (expected: object) => waitForMatch(() => phone.call('getPhoneActivity'), expected);

  await waitForStatus({ discoveredHosts: [pc.host.host] });
  const address = { host: pc.host.host, port: DEFAULT_SESSION_PORT };
  await phone.call('pairPhone', { address, code: await pc.companion.waitForPairingCode() });

  await display.movePointerBy(400, 0);
  await waitForStatus({ state: 'controlling' });
  await waitUntil(async () => {
    await display.runXdotool('key', 'a');
    expect((await phone.call('getPhoneActivity')).typedText).toMatch(/^a+$/);
  }, STEP_TIMEOUT_MS);
  await display.movePointerBy(-400, 0);
  await waitForStatus({ state: 'connected' });

  await phone.call('sendPhoneFile');
  await phone.call('sharePhoneText', 'https://host.example/link');
  await window.call('dropFile', __filename);
  await waitForActivity({ transferStates: ['done', 'done', 'done'] });

  await phone.call('requestView');
  const approvalId = await waitUntil(async () => (await window.call('getWindowState')).pendingApproval!.approvalId);
  await window.call('sendWindowCommand', { type: 'answerApproval', approvalId, isApproved: true });
  await waitForActivity({ hasVideo: true });

  await window.call('sendWindowCommand', { type: 'refreshDiagnostics' });
  for (const typedAddress of ['192.0.2.1', 'host.example']) {
    const command = { type: 'joinPc', address: typedAddress, code: '123456', edge: 'left' } as const;
    expect(await window.call('sendWindowCommand', command)).toMatchObject({ isSuccess: false });
  }
  await pc.companion.quit();
  await waitForStatus({ failedProblem: 'companionNotRunning' });

  expect(detectors.map((detector) => detector.getPacketCounts())).toEqual([NO_PACKETS, NO_PACKETS]);
});
