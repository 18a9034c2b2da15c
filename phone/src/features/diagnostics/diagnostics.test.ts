import { startConnectedPhone } from '../../../dev/fakes/memory-phone';
import { diagnoseConnection } from './diagnose-connection';

const CONNECTED = {
  discoveryStatus: 'onlyPairedFound',
  isVpnActive: false,
  isPcDiscovered: true,
  hasSession: true,
  isConnected: true,
  failureReason: null,
  isServiceRunning: true,
  isServiceRestricted: false,
};
const SILENT = { isConnected: false, isPcDiscovered: false, discoveryStatus: 'noneFound' };

function getStatuses(facts) {
  return diagnoseConnection({ ...CONNECTED, ...facts }).map(({ status }) => status);
}

test.each([
  ['network', 'noLocalNetwork', { ...SILENT, discoveryStatus: 'noLocalNetwork', failureReason: 'noLocalNetwork' }],
  ['permission', 'permissionDenied', { ...SILENT, discoveryStatus: 'permissionDenied', failureReason: 'timeout' }],
  ['discovery', 'discoveryBlocked', { ...SILENT, hasSession: false }],
  ['port', 'portBlocked', { isConnected: false, failureReason: 'timeout' }],
  ['port', 'pcUnreachable', { ...SILENT, failureReason: 'timeout' }],
  ['port', 'vpnActive', { ...SILENT, failureReason: 'timeout', isVpnActive: true }],
  ['port', 'companionNotRunning', { ...SILENT, failureReason: 'connectionRefused' }],
  ['port', 'unexpectedPeer', { isConnected: false, failureReason: 'protocolError' }],
  ['certificate', 'certificateChanged', { isConnected: false, failureReason: 'certificateChanged' }],
  ['pairing', 'deviceRemoved', { isConnected: false, failureReason: 'deviceRemoved' }],
  ['pairing', 'credentialsUnavailable', { isConnected: false, failureReason: 'credentialsUnavailable' }],
  ['service', 'serviceOff', { isServiceRunning: false }],
  ['service', 'serviceRestricted', { isServiceRunning: false, isServiceRestricted: true }],
])('the %s step fails with %s', (name, problem, facts) => {
  const failedSteps = diagnoseConnection({ ...CONNECTED, ...facts }).filter(({ status }) => status === 'failed');

  expect(failedSteps).toEqual([{ name, status: 'failed', problem }]);
});

test('every step passes on a healthy connection', () => {
  expect(getStatuses({})).toEqual(Array(7).fill('passed'));
});

test('blocked discovery is only a warning while connected', () => {
  expect(getStatuses({ ...SILENT, isConnected: true }).slice(2, 4)).toEqual(['warning', 'passed']);
});

test('the steps after a failed one are not checked', () => {
  expect(getStatuses({ isConnected: false, failureReason: 'timeout' }).slice(3, 6)).toEqual([
    'failed',
    'notChecked',
    'notChecked',
  ]);
});

test('the store names a changed certificate, and clears it after a successful check', async () => {
  const phone = await startConnectedPhone();
  const { diagnostics } = phone.stores;
  const { presentedFingerprint } = phone.pc;
  phone.pc.presentedFingerprint = 'cd'.repeat(32);
  phone.pc.server.closeSessions();
  await phone.advanceTime(1_000);
  expect(diagnostics.problem).toBe('certificateChanged');

  phone.pc.presentedFingerprint = presentedFingerprint;
  diagnostics.checkAgain();
  await phone.advanceTime();

  expect(diagnostics.problem).toBeNull();
  expect(phone.stores.session.state).toBe('connected');
});

test('live pings are sent every second until stopped', async () => {
  const phone = await startConnectedPhone();
  phone.receivedMessages.length = 0;
  const stopPings = phone.stores.diagnostics.startLivePings();
  await phone.advanceTime(2_000);
  stopPings();
  await phone.advanceTime(2_000);

  expect(phone.getReceivedMessages('ping')).toHaveLength(3);
});
