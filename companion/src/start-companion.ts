import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { listenForDevices, type DeviceListener } from '@pc-mouse-control/node-adapters/device-listener';
import { getLocalInterfaces } from '@pc-mouse-control/node-adapters/local-interfaces';
import { nodeScheduler as scheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { nodeSocketConnector } from '@pc-mouse-control/node-adapters/socket-connector';
import { startDiscoveryResponder } from '@pc-mouse-control/protocol/discovery/discovery-responder';
import { getFailureReason } from '@pc-mouse-control/protocol/transport';
import { randomBytes } from 'node:crypto';
import { hostname } from 'node:os';
import path from 'node:path';
import { closeServices, createServices, type Services } from './create-services';
import { startEncoderProcess } from './features/remote-view/encoder-process';
import type { Flags } from './flags';
import type { CompanionPlatform } from './platform/companion-platform';
import { StartupError } from './startup-error';
import type { CommandResult } from './window/window-api';
import { runWindowCommand } from './window/window-commands';
import { WindowPublisher } from './window/window-publisher';
import { startWindowServer } from './window/window-server';

export interface CompanionOptions {
  flags: Flags;
  platform: CompanionPlatform;
  dataDirectory: string;
  bundleDirectory: string;
  /** The program in `bundleDirectory` that captures and encodes the screen. */
  encoderFileName: string;
  quit(): void;
}

export interface RunningCompanion {
  services: Services;
  port: number;
  windowUrl: string;
  runCommand(input: unknown): Promise<CommandResult>;
  close(): Promise<void>;
}

function getListenErrorText(error: unknown, { host, port }: Flags): string {
  switch (getFailureReason(error)) {
    case 'portInUse':
      return `Port ${port} is in use by another program. Close that program, or choose another port with --port.`;
    case 'permissionDenied':
      return `This PC does not allow listening on port ${port}. Choose another port with --port.`;
    case 'networkUnreachable':
      return `${host} is not an address of this PC. Check --host.`;
    default:
      return `Cannot listen on ${host}:${port}: ${(error as Error).message}`;
  }
}

async function listenOnDevicePort(services: Services, flags: Flags): Promise<DeviceListener> {
  try {
    return await listenForDevices({
      address: { host: flags.host, port: flags.port },
      identity: services.data.identity,
      scheduler,
      onSocket: (socket) => services.server.acceptSocket(socket),
    });
  } catch (error) {
    await closeServices(services);
    throw new StartupError(getListenErrorText(error, flags));
  }
}

/** Runs the services on real sockets. A busy discovery port is a diagnosis, not an error: Add by IP still works. */
export async function startCompanion(options: CompanionOptions): Promise<RunningCompanion> {
  const { flags, platform, dataDirectory, bundleDirectory, quit } = options;
  const { discoveryPort } = flags;
  const network = createDatagramNetwork(flags.host);
  const services = await createServices({
    platform,
    scheduler,
    network,
    discoveryPort,
    dataDirectory,
    connector: nodeSocketConnector,
    getRandomBytes: randomBytes,
    receiveDirectoryOverride: flags.receiveDirectory,
    hostName: hostname(),
    getLocalHosts: () => getLocalInterfaces(flags.host).map(({ host }) => host),
    startEncoder: () => startEncoderProcess(path.join(bundleDirectory, options.encoderFileName)),
  });

  const deviceListener = await listenOnDevicePort(services, flags);
  const { port } = deviceListener;
  const stopDiscovery = await startDiscoveryResponder({
    network,
    scheduler,
    discoveryPort,
    hostId: services.data.identity.hostId,
    sessionPort: port,
    getName: () => services.settingsStore.pcName,
  }).catch(() => null);
  services.diagnostics.isDiscoveryAvailable = stopDiscovery !== null;
  services.joinedPcs.connectStoredPcs();

  const publisher = new WindowPublisher(services, scheduler, { port, discoveryPort });
  const runCommand = (input: unknown): Promise<CommandResult> =>
    runWindowCommand({ services, scheduler, port, quit }, input);
  const windowServer = await startWindowServer({
    uiDirectory: path.join(bundleDirectory, 'ui'),
    runCommand,
    acceptUpload: (uploadKey, request) => services.transfers.acceptUpload(uploadKey, request),
    onConnection: (webSocket) => publisher.addWindow(webSocket),
  });

  return {
    services,
    port,
    windowUrl: windowServer.url,
    runCommand,
    async close() {
      stopDiscovery?.();
      await closeServices(services);
      await Promise.all([windowServer.close(), deviceListener.close()]);
    },
  };
}
