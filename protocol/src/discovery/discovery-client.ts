import { createNanoEvents } from 'nanoevents';
import type { ProtocolVersion } from '../connection/peer-link';
import { PROBE_INTERVAL_MS } from '../limits';
import { scheduleInterval, type CancelTimer, type Scheduler } from '../scheduler';
import { getFailureReason } from '../transport';
import type { ConnectionFailureReason, DatagramNetwork, DatagramSocket } from '../transport';
import { sendToHosts, subscribeToDiscoveryMessages } from './datagrams';

const LISTING_LIFETIME_MS = 3 * PROBE_INTERVAL_MS;
const MAX_LISTED_PCS = 256;

/** An unauthenticated hint. */
export interface DiscoveredPc {
  hostId: string;
  name: string;
  ip: string;
  port: number;
  protocolVersion: ProtocolVersion;
  /** Epoch milliseconds. */
  seenAt: number;
}

export interface DiscoveryClientOptions {
  network: DatagramNetwork;
  scheduler: Scheduler;
  /** 0 selects a free port, which receives only the replies to probes. */
  listenPort: number;
  probePort: number;
  /** Hosts that are also probed by unicast, for networks that block broadcasts. */
  getSavedHosts(): string[];
}

export interface DiscoveryClientEvents {
  /** Every `hello`, from any of the PC's addresses. */
  hello(pc: DiscoveredPc): void;
  /** The list or `failureReason` changed. */
  change(): void;
}

/** Lists each PC on the local network once, at the first address that keeps answering. */
export class DiscoveryClient {
  readonly events = createNanoEvents<DiscoveryClientEvents>();
  /** Why no probe could be sent, or `null`. */
  failureReason: ConnectionFailureReason | null = null;
  private readonly pcsByHostId = new Map<string, DiscoveredPc>();
  private socket: Promise<DatagramSocket> | null = null;
  /** Resolves once the previous socket has released `listenPort`. */
  private socketClosure: Promise<void> | undefined;
  private cancelInterval: CancelTimer | null = null;

  constructor(private readonly options: DiscoveryClientOptions) {}

  getPcs(): DiscoveredPc[] {
    return [...this.pcsByHostId.values()];
  }

  /** Probes now and every `PROBE_INTERVAL_MS`. Does nothing when already started. */
  start(): void {
    if (this.cancelInterval !== null) return;
    this.cancelInterval = scheduleInterval(this.options.scheduler, PROBE_INTERVAL_MS, () => {
      this.removeExpiredPcs();
      void this.sendProbes();
    });
    void this.sendProbes();
  }

  stop(): void {
    this.cancelInterval?.();
    this.cancelInterval = null;
    if (this.socket !== null) {
      this.socketClosure = this.socket.then(
        (socket) => socket.close(),
        () => undefined,
      );
    }
    this.socket = null;
    this.failureReason = null;
    this.pcsByHostId.clear();
    this.events.emit('change');
  }

  private async openSocket(): Promise<DatagramSocket> {
    const { network, scheduler, listenPort } = this.options;
    await this.socketClosure;
    // Replies to probes reach any port, so another program on `listenPort` does not prevent discovery.
    const socket = await network.openSocket(listenPort).catch(() => network.openSocket(0));
    subscribeToDiscoveryMessages(socket, (message, source) => {
      if (message.t !== 'hello' || this.cancelInterval === null) return;
      const { hostId, name, port, v: protocolVersion } = message;
      this.recordHello({ hostId, name, ip: source.host, port, protocolVersion, seenAt: scheduler.getEpochMs() });
    });
    return socket;
  }

  private async sendProbes(): Promise<void> {
    const { network, probePort } = this.options;
    const pendingSocket = (this.socket ??= this.openSocket());
    try {
      const socket = await pendingSocket;
      const hosts = [...(await network.getBroadcastHosts()), ...this.options.getSavedHosts()];
      const results = await sendToHosts(socket, { t: 'probe', v: 1 }, hosts, probePort);
      const failures = results.filter((result) => result.status === 'rejected');
      const firstFailure = failures.length === results.length ? failures[0] : undefined;
      if (this.socket === pendingSocket)
        this.setFailureReason(firstFailure ? getFailureReason(firstFailure.reason) : null);
    } catch (error) {
      if (this.socket !== pendingSocket) return;
      this.socket = null;
      this.setFailureReason(getFailureReason(error));
    }
  }

  private recordHello(pc: DiscoveredPc): void {
    const listedPc = this.pcsByHostId.get(pc.hostId);
    const isListable = listedPc === undefined ? this.pcsByHostId.size < MAX_LISTED_PCS : listedPc.ip === pc.ip;
    if (isListable) {
      this.pcsByHostId.set(pc.hostId, pc);
      const isUnchanged =
        listedPc?.name === pc.name && listedPc.port === pc.port && listedPc.protocolVersion === pc.protocolVersion;
      if (!isUnchanged) this.events.emit('change');
    }
    this.events.emit('hello', pc);
  }

  private removeExpiredPcs(): void {
    const oldestSeenAt = this.options.scheduler.getEpochMs() - LISTING_LIFETIME_MS;
    const expiredPcs = this.getPcs().filter((pc) => pc.seenAt <= oldestSeenAt);
    for (const pc of expiredPcs) this.pcsByHostId.delete(pc.hostId);
    if (expiredPcs.length > 0) this.events.emit('change');
  }

  private setFailureReason(failureReason: ConnectionFailureReason | null): void {
    if (failureReason === this.failureReason) return;
    this.failureReason = failureReason;
    this.events.emit('change');
  }
}
