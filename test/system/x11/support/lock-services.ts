import type { ChildProcess } from 'node:child_process';
import type { MessageBus } from './message-bus';

const MOCK_INTERFACE = 'org.freedesktop.DBus.Mock';

export interface LockService {
  process: ChildProcess;
  setLocked(isLocked: boolean): Promise<unknown>;
}

/** Like logind, it answers at the path `auto` and signals only from the session's own path. */
export async function startLogind(bus: MessageBus): Promise<LockService> {
  const interfaceName = 'org.freedesktop.login1.Session';
  const serviceName = 'org.freedesktop.login1';
  const autoSession = { serviceName, objectPath: '/org/freedesktop/login1/session/auto', interfaceName };
  const session = { ...autoSession, objectPath: '/org/freedesktop/login1/session/_32' };
  const process = await bus.startMock(autoSession);
  const setLockedHint = [
    `objects['${autoSession.objectPath}'].props['${interfaceName}']['LockedHint'] = dbus.Boolean(args[0])`,
    "self.UpdateProperties('', {'LockedHint': dbus.Boolean(args[0])})",
  ].join('; ');
  const members = ["{'LockedHint': <false>}", `[('SetLockedHint', 'b', '', "${setLockedHint}")]`];
  await bus.callMethod(autoSession, `${MOCK_INTERFACE}.AddProperty`, interfaceName, 'LockedHint', '<false>');
  await bus.callMethod(autoSession, `${MOCK_INTERFACE}.AddObject`, session.objectPath, interfaceName, ...members);
  return { process, setLocked: (isLocked) => bus.callMethod(session, `${interfaceName}.SetLockedHint`, `${isLocked}`) };
}

export async function startCinnamonScreenSaver(bus: MessageBus): Promise<LockService> {
  const name = 'org.cinnamon.ScreenSaver';
  const screenSaver = { serviceName: name, objectPath: '/org/cinnamon/ScreenSaver', interfaceName: name };
  const process = await bus.startMock(screenSaver);
  const setActive = "self.active = args[0]; self.EmitSignal('', 'ActiveChanged', 'b', args)";
  const getActive = "ret = getattr(self, 'active', False)";
  const methods = `[('SetActive', 'b', '', "${setActive}"), ('GetActive', '', 'b', "${getActive}")]`;
  await bus.callMethod(screenSaver, `${MOCK_INTERFACE}.AddMethods`, name, methods);
  return { process, setLocked: (isLocked) => bus.callMethod(screenSaver, `${name}.SetActive`, `${isLocked}`) };
}
