import { PROBE_INTERVAL_MS } from '@pc-mouse-control/protocol/limits';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MemoryNetwork, type MemoryCompanion } from '../../dev/testing/memory-companion';
import { connectScriptedDevice } from '../../dev/testing/scripted-device';
import type { WindowCommand } from './window-api';

let network: MemoryNetwork;
let companion: MemoryCompanion;

beforeEach(async () => {
  network = new MemoryNetwork();
  companion = await network.addCompanion();
});

afterEach(() => network.close());

test.each([
  [undefined, 'invalidCommand'],
  [{ type: 'formatDisk' }, 'invalidCommand'],
  [{ type: 'updateSettings', changes: { pushThroughPx: -1 } }, 'invalidCommand'],
  [{ type: 'updateSettings', changes: { pcName: ' ' } }, 'invalidCommand'],
  [{ type: 'updateSettings', changes: { receiveDirectory: 'relative' } }, 'invalidDirectory'],
  [{ type: 'updateSettings', changes: { receiveDirectory: __filename } }, 'invalidDirectory'],
  [{ type: 'removeDevice', deviceId: 'unknown' }, 'notFound'],
  [{ type: 'leavePc', hostId: 'unknown' }, 'notFound'],
  [{ type: 'resetFile', filePath: __filename }, 'notFound'],
  [{ type: 'sendText', peerId: 'unknown', text: 'hello' }, 'transferCommandFailed'],
])('%j fails with %s and changes nothing', async (command, reason) => {
  const previousState = companion.getState();
  expect(await companion.runCommand(command as WindowCommand)).toMatchObject({ isSuccess: false, reason });
  expect(companion.getState()).toEqual(previousState);
});

test('Add device shows a code until it is closed', async () => {
  await companion.runCommand({ type: 'openPairing' });
  expect(companion.getState().pairing).toMatchObject({ kind: 'open', code: expect.stringMatching(/^\d{6}$/) });
  await companion.runCommand({ type: 'closePairing' });
  expect(companion.getState().pairing).toEqual({ kind: 'closed' });
});

test('settings change one at a time and survive a restart', async () => {
  await companion.runCommand({ type: 'updateSettings', changes: { receiveDirectory: companion.homeDirectory } });
  await companion.runCommand({ type: 'updateSettings', changes: { pushThroughPx: 30 } });
  await companion.stop();
  await companion.start();
  expect(companion.getState()).toMatchObject({
    settings: { pushThroughPx: 30 },
    receiveDirectory: { path: companion.homeDirectory, isSetByFlag: false },
  });
});

test.each([true, false])('autostart is offered after the first pairing until the answer %s', async (isEnabled) => {
  expect(companion.getState().autostart).toEqual({ isEnabled: false, isOffered: false });
  await connectScriptedDevice(network, companion);
  expect(companion.getState().autostart?.isOffered).toBe(true);
  await companion.runCommand({ type: 'setAutostart', isEnabled });
  expect(companion.getState().autostart).toEqual({ isEnabled, isOffered: false });
});

test('a damaged file is listed until a reset, which keeps a copy', async () => {
  const filePath = path.join(companion.dataDirectory, 'settings.json');
  await companion.stop();
  writeFileSync(filePath, 'damaged');
  await companion.start();
  expect(companion.getState().fileProblems).toEqual([{ filePath, problem: 'damaged' }]);
  await companion.runCommand({ type: 'resetFile', filePath });
  expect(companion.getState().fileProblems).toEqual([]);
  const backupName = readdirSync(companion.dataDirectory).find((name) => name.endsWith('.bak'))!;
  expect(readFileSync(path.join(companion.dataDirectory, backupName), 'utf8')).toBe('damaged');
});

test('a view can be approved and stopped from the window', async () => {
  const phone = await connectScriptedDevice(network, companion);
  await phone.send({ t: 'viewRequest' });
  const { approvalId } = companion.getState().pendingApproval!;
  await companion.runCommand({ type: 'answerApproval', approvalId, isApproved: true });
  expect(companion.getState()).toMatchObject({ activeShare: { deviceName: 'Pixel' }, devices: [{ state: 'viewing' }] });
  await companion.runCommand({ type: 'stopSharing' });
  expect(phone.getMessages('viewStop')).toHaveLength(1);
});

describe('diagnostics', () => {
  test('a firewall problem is named, and its setting can be opened', async () => {
    companion.platform.firewall.problems = ['publicProfile'];
    await companion.runCommand({ type: 'refreshDiagnostics' });
    expect(companion.getState().diagnostics.problems).toEqual(['publicProfile']);
    await companion.runCommand({ type: 'openFirewallSettings', problem: 'publicProfile' });
    expect(companion.platform.firewall.openedSettings).toEqual(['publicProfile']);
  });

  test.each([
    [[], 'noLocalNetwork'],
    [['127.0.0.1'], 'loopbackOnly'],
  ])('a watching window sees the hosts %j as %s', async (hosts, problem) => {
    companion.services.diagnostics.setWatched(true);
    companion.localHosts = hosts;
    await network.scheduler.advanceTimeAsync(PROBE_INTERVAL_MS);
    expect(companion.getState().diagnostics.problems).toEqual([problem]);
  });
});
