import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { waitUntil } from '../../support/wait-until';
import { stopProcess } from '../../support/xvfb';
import { startCinnamonScreenSaver, startLogind } from './support/lock-services';
import { startMessageBus } from './support/message-bus';
import { startPlatform, stopPlatform } from './support/platform-fixture';

let buses, fixture;

async function startPlatformOnBuses() {
  const { session, system } = buses;
  fixture = await startPlatform({ DBUS_SESSION_BUS_ADDRESS: session.address, DBUS_SYSTEM_BUS_ADDRESS: system.address });
}

function waitForLockState(expected) {
  return waitUntil(() => expect(fixture.platform.desktop.isScreenLocked()).toBe(expected));
}

beforeEach(async () => {
  buses = { session: await startMessageBus(), system: await startMessageBus() };
});

afterEach(async () => {
  jest.restoreAllMocks();
  await stopPlatform(fixture);
  await Promise.all([buses.session.stop(), buses.system.stop()]);
});

describe.each([
  ['logind', 'system', startLogind],
  ["Cinnamon's screen saver", 'session', startCinnamonScreenSaver],
])('a lock that %s reports', (_, busName, startService) => {
  async function lockAfterStart() {
    await startPlatformOnBuses();
    const service = await startService(buses[busName]);
    expect(fixture.platform.desktop.isScreenLocked()).toBe(false);
    await service.setLocked(true);
    await waitForLockState(true);
    return service;
  }

  test('is detected when it precedes the start', async () => {
    const service = await startService(buses[busName]);
    await service.setLocked(true);
    await startPlatformOnBuses();
    await waitForLockState(true);
  });

  test('ends at the unlock', async () => {
    const service = await lockAfterStart();
    await service.setLocked(false);
    await waitForLockState(false);
  });

  test('ends when the service exits', async () => {
    const service = await lockAfterStart();
    await stopProcess(service.process);
    await waitForLockState(false);
  });

  test('ends when the bus exits', async () => {
    await lockAfterStart();
    await stopProcess(buses[busName].daemon);
    await waitForLockState(false);
  });

  test('does not delay the start while the service hangs', async () => {
    const service = await startService(buses[busName]);
    await service.setLocked(true);
    service.process.kill('SIGSTOP');
    await startPlatformOnBuses();
    service.process.kill('SIGCONT');
    await waitForLockState(true);
  });

  test('does not delay the start while the bus hangs', async () => {
    const service = await startService(buses[busName]);
    await service.setLocked(true);
    buses[busName].daemon.kill('SIGSTOP');
    await startPlatformOnBuses();
    buses[busName].daemon.kill('SIGCONT');
    await waitForLockState(true);
  });
});

test('a screen saver that is installed but not running is not started', async () => {
  const markerPath = path.join(buses.session.directory, 'started');
  const serviceFile = `[D-BUS Service]\nName=org.cinnamon.ScreenSaver\nExec=/usr/bin/touch ${markerPath}\n`;
  await writeFile(path.join(buses.session.directory, 'org.cinnamon.ScreenSaver.service'), serviceFile);
  await startPlatformOnBuses();
  const service = await startCinnamonScreenSaver(buses.session);
  await service.setLocked(true);
  await waitForLockState(true);
  expect(existsSync(markerPath)).toBe(false);
});

test('a missing bus is printed, and the other bus still reports a lock', async () => {
  const printError = jest.spyOn(console, 'error').mockImplementation();
  await buses.system.stop();
  const service = await startCinnamonScreenSaver(buses.session);
  await service.setLocked(true);
  await startPlatformOnBuses();
  await waitForLockState(true);
  expect(printError).toHaveBeenCalledWith(expect.stringContaining(buses.system.address));
});
