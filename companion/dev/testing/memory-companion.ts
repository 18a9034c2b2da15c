import { getCertificateFingerprint } from '@pc-mouse-control/node-adapters/certificate';
import { formatAddress } from '@pc-mouse-control/protocol/address';
import { DEFAULT_DISCOVERY_PORT, DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { MemorySocket } from '@pc-mouse-control/protocol/testing/memory-socket';
import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import type { Address, DatagramSocket, MessageSocket, TransportSecurity } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeServices, createServices, type Services } from '../../src/create-services';
import type { CommandResult, WindowCommand, WindowState } from '../../src/window/window-api';
import { runWindowCommand } from '../../src/window/window-commands';
import { createWindowState } from '../../src/window/window-state';
import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';

/** The companion's real services on a fake desktop, reachable through a `MemoryNetwork`. */
export class MemoryCompanion {
  readonly platform: FakePlatform;
  readonly homeDirectory = mkdtempSync(path.join(tmpdir(), 'memory-companion-'));
  readonly dataDirectory = path.join(this.homeDirectory, 'data');
  /** Replaced by `start`. */
  services!: Services;
  /** Both ends of every connection that this companion accepted. */
  readonly sockets: MemorySocket[] = [];
  /** Discovery hears only what a test emits here, and what it sends is lost. */
  readonly datagramEvents: DatagramSocket['events'] = createNanoEvents();
  isRunning = false;
  localHosts: string[];

  constructor(
    readonly name: string,
    readonly address: Address,
    private readonly network: MemoryNetwork,
  ) {
    this.platform = createFakePlatform(network.scheduler, this.homeDirectory);
    this.localHosts = [address.host];
    mkdirSync(this.dataDirectory);
  }

  /** Starts on the stored data of any earlier run. */
  async start(): Promise<void> {
    Object.assign(this.platform, createFakePlatform(this.network.scheduler, this.homeDirectory));
    this.services = await createServices({
      platform: this.platform,
      scheduler: this.network.scheduler,
      connector: this.network,
      getRandomBytes: randomBytes,
      network: {
        openSocket: async () => ({ events: this.datagramEvents, send: async () => undefined, close: () => undefined }),
        getBroadcastHosts: async () => [],
      },
      discoveryPort: DEFAULT_DISCOVERY_PORT,
      dataDirectory: this.dataDirectory,
      receiveDirectoryOverride: null,
      hostName: this.name,
      getLocalHosts: () => this.localHosts,
      startEncoder: () => ({ events: createNanoEvents(), sendCommand: () => undefined, kill: () => undefined }),
    });
    this.services.joinedPcs.connectStoredPcs();
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    if (!this.isRunning) return;
    this.isRunning = false;
    await closeServices(this.services);
  }

  /** Opens pairing and returns the new code. */
  issueCode(): string {
    this.services.codeIssuer.open();
    const { state } = this.services.codeIssuer;
    if (state.kind !== 'open') throw new Error(`pairing state is ${state.kind}, expected open`);
    return state.code;
  }

  getState(): WindowState {
    return createWindowState(this.services, { port: this.address.port, discoveryPort: DEFAULT_DISCOVERY_PORT });
  }

  /** Also delivers the messages that the command causes. */
  async runCommand(command: WindowCommand): Promise<CommandResult> {
    const { scheduler } = this.network;
    const context = { services: this.services, scheduler, port: this.address.port, quit: () => void this.stop() };
    const result = await runWindowCommand(context, command);
    await scheduler.advanceTimeAsync(0);
    return result;
  }

  /** Silently drops, or delivers again, everything on the existing connections. */
  setDroppingPackets(isDropping: boolean): void {
    for (const socket of this.sockets) socket.isDroppingPackets = isDropping;
  }
}

/** An in-memory LAN with a fake clock. It is the `SocketConnector` of every client on it. */
export class MemoryNetwork {
  readonly scheduler = new FakeScheduler();
  private readonly companions: MemoryCompanion[] = [];

  async addCompanion(name = 'Office-PC'): Promise<MemoryCompanion> {
    const address = { host: `192.168.1.${20 + this.companions.length}`, port: DEFAULT_SESSION_PORT };
    const companion = new MemoryCompanion(name, address, this);
    this.companions.push(companion);
    await companion.start();
    return companion;
  }

  async connect(address: Address, security: TransportSecurity): Promise<MessageSocket> {
    const companion = this.companions.find((candidate) => candidate.address.host === address.host);
    if (companion === undefined) throw new ConnectionError('timeout', `no host at ${address.host}`);
    if (!companion.isRunning || companion.address.port !== address.port) {
      throw new ConnectionError('connectionRefused', `nothing listens on ${formatAddress(address)}`);
    }
    const fingerprint = getCertificateFingerprint(companion.services.data.identity);
    if (security.kind === 'pinned' && security.certificateFingerprint !== fingerprint) {
      throw new ConnectionError('certificateChanged', `fingerprint is ${fingerprint}`);
    }
    const [clientSocket, serverSocket] = MemorySocket.createPair(fingerprint);
    companion.sockets.push(clientSocket, serverSocket);
    companion.services.server.acceptSocket(serverSocket);
    return clientSocket;
  }

  /** Stops every companion and deletes its files. */
  async close(): Promise<void> {
    for (const companion of this.companions.splice(0)) {
      await companion.stop();
      rmSync(companion.homeDirectory, { recursive: true, force: true });
    }
  }
}
