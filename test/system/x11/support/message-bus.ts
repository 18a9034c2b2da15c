import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { waitUntil } from '../../../support/wait-until';
import { stopProcess } from '../../../support/xvfb';

/** Debian installs dbusmock for this interpreter only. */
const PYTHON_PATH = '/usr/bin/python3';
const BUS_OBJECT = { serviceName: 'org.freedesktop.DBus', objectPath: '/', interfaceName: 'org.freedesktop.DBus' };

export interface BusObject {
  serviceName: string;
  objectPath: string;
  interfaceName: string;
}

/** A private dbus-daemon, whose services are python-dbusmock processes. */
export interface MessageBus {
  address: string;
  /** Holds the bus's `.service` files. */
  directory: string;
  daemon: ChildProcess;
  /** `methodArguments` are in GVariant text format. */
  callMethod(target: BusObject, methodName: string, ...methodArguments: string[]): Promise<string>;
  startMock(target: BusObject): Promise<ChildProcess>;
  stop(): Promise<void>;
}

export async function startMessageBus(): Promise<MessageBus> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'message-bus-'));
  const address = `unix:path=${path.join(directory, 'socket')}`;
  const configPath = path.join(directory, 'bus.conf');
  const policy = '<allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>';
  const settings = `<listen>${address}</listen><servicedir>${directory}</servicedir>`;
  await writeFile(configPath, `<busconfig>${settings}<policy context="default">${policy}</policy></busconfig>`);
  const daemon = spawn('dbus-daemon', ['--nofork', `--config-file=${configPath}`], { stdio: 'ignore' });
  const programs = [daemon];

  async function callMethod(target: BusObject, methodName: string, ...methodArguments: string[]): Promise<string> {
    const options = ['-a', address, '-d', target.serviceName, '-o', target.objectPath, '-m', methodName];
    return (await promisify(execFile)('gdbus', ['call', ...options, ...methodArguments])).stdout;
  }

  await waitUntil(() => callMethod(BUS_OBJECT, 'org.freedesktop.DBus.GetId'));
  return {
    address,
    directory,
    daemon,
    callMethod,
    async startMock(target) {
      const mockArguments = ['-m', 'dbusmock', target.serviceName, target.objectPath, target.interfaceName];
      const mock = spawn(PYTHON_PATH, mockArguments, { env: { DBUS_SESSION_BUS_ADDRESS: address }, stdio: 'ignore' });
      programs.unshift(mock);
      await waitUntil(() => callMethod(BUS_OBJECT, 'org.freedesktop.DBus.GetNameOwner', target.serviceName));
      return mock;
    },
    async stop() {
      for (const program of programs) await stopProcess(program);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
