import type { ClientSession, ConnectionState } from '@pc-mouse-control/protocol/connection/client-session';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Address, ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import { action, computed, makeObservable, observable, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { PairedPc } from '../../storage/paired-pc-repository';
import type { DevicesStore } from '../devices/devices-store';
import type { DiscoveryStore } from '../devices/discovery-store';
import type { NoticeStore } from '../notices/notice-store';
import type { SettingsStore } from '../settings/settings-store';
import type { NetworkStore } from '../setup/network-store';

export type SessionState = ConnectionState | 'controlling';

export type SessionFailureReason =
  | ConnectionFailureReason
  /** "Not on the same network". */
  | 'noLocalNetwork'
  /** The keychain has no readable credentials for this PC: pair again. */
  | 'credentialsUnavailable';

export interface SessionStoreDependencies {
  clientSession: ClientSession;
  scheduler: Scheduler;
  devices: DevicesStore;
  discovery: DiscoveryStore;
  settings: SettingsStore;
  network: NetworkStore;
  notices: NoticeStore;
  disposables: Disposables;
}

/** The one session with a paired PC. */
export class SessionStore {
  /** The PC being connected to, from Connect until Disconnect. */
  pcId: string | null = null;
  connectionState: ConnectionState = 'idle';
  /** Why the last attempt failed; `null` while connected or idle. */
  failureReason: SessionFailureReason | null = null;
  /** When the current connection opened, in epoch milliseconds. */
  startedAt: number | null = null;
  roundTripMs: number | null = null;
  hasPointer = false;
  /** The user chose this PC and it has not connected yet, so no other PC replaces it on this network. */
  isAwaitingChosenPc = false;
  /** Invalidates a keychain read that a later call has overtaken. */
  private attemptId = 0;

  constructor(private readonly dependencies: SessionStoreDependencies) {
    const { clientSession, disposables } = dependencies;
    makeObservable<this, 'setState' | 'handleLinkOpen'>(this, {
      pcId: observable,
      connectionState: observable,
      failureReason: observable,
      startedAt: observable,
      roundTripMs: observable,
      hasPointer: observable,
      pc: computed,
      state: computed,
      isConnected: computed,
      setHasPointer: action,
      setState: action,
      handleLinkOpen: action,
    });
    disposables.add(
      () => this.endSession(),
      clientSession.events.on('stateChange', () => this.handleStateChange()),
      clientSession.events.on('linkOpen', (_link, address) => this.handleLinkOpen(address)),
      clientSession.events.on('linkClose', () => this.handleLinkClose()),
      clientSession.events.on(
        'roundTrip',
        action((roundTripMs) => (this.roundTripMs = roundTripMs)),
      ),
      reaction(
        () => this.pcId !== null && this.pc === null,
        (isPcForgotten) => isPcForgotten && this.endSession(),
      ),
    );
  }

  get pc(): PairedPc | null {
    return this.dependencies.devices.getPc(this.pcId);
  }

  get state(): SessionState {
    return this.isConnected && this.hasPointer ? 'controlling' : this.connectionState;
  }

  /** `true` in `connected` and `controlling`. */
  get isConnected(): boolean {
    return this.connectionState === 'connected';
  }

  /** The state chip of any paired PC. */
  getPcState(pcId: string): SessionState {
    return pcId === this.pcId ? this.state : 'idle';
  }

  isPcOnline(pc: PairedPc): boolean {
    return (pc.id === this.pcId && this.isConnected) || this.dependencies.discovery.getPcByHostId(pc.hostId) !== null;
  }

  /** The user's Connect or Try again. Does nothing when that PC is connected already. */
  connect(pcId: string): void {
    if (pcId === this.pcId && this.isConnected) return;
    void this.dependencies.settings.updateSettings({ preferredPcId: pcId });
    void this.startSession(pcId, { isChosenByUser: true });
  }

  /** The user's Disconnect: nothing connects automatically until the next `connect`, also after a restart. */
  disconnect(): void {
    void this.dependencies.settings.updateSettings({ preferredPcId: null });
    this.endSession();
  }

  /** Replaces any current session, without changing `preferredPcId`. */
  async startSession(pcId: string, { isChosenByUser = false } = {}): Promise<void> {
    const { clientSession, devices, discovery, settings, network } = this.dependencies;
    const attemptId = this.closeConnection();
    this.isAwaitingChosenPc = isChosenByUser;
    if (!network.isOnLocalNetwork) return this.setState(pcId, 'failed', 'noLocalNetwork');
    this.setState(pcId, 'connecting', null);

    const credentials = await devices.loadCredentials(pcId);
    const { pc } = this;
    const { deviceId } = settings.values;
    if (attemptId !== this.attemptId || pc === null) return;
    if (credentials === null || deviceId === null) return this.setState(pcId, 'failed', 'credentialsUnavailable');
    clientSession.connect({ deviceId, credentials, address: { host: pc.lastIp, port: pc.port } });
    const discoveredPc = discovery.getPcByHostId(pc.hostId);
    if (discoveredPc !== null) clientSession.tryAddress({ host: discoveredPc.ip, port: discoveredPc.port });
  }

  endSession(): void {
    this.isAwaitingChosenPc = false;
    this.closeConnection();
    this.setState(null, 'idle', null);
  }

  setHasPointer(hasPointer: boolean): void {
    this.hasPointer = hasPointer;
  }

  private closeConnection(): number {
    this.dependencies.clientSession.disconnect();
    return ++this.attemptId;
  }

  private handleStateChange(): void {
    const { state, failureReason } = this.dependencies.clientSession;
    // Only `closeConnection` causes `idle`, and its callers set the next state. The foreground service must not see it.
    if (state === 'idle') return;
    if (state === 'failed' && this.connectionState === 'reconnecting') {
      this.dependencies.notices.showCode(failureReason === 'deviceRemoved' ? failureReason : 'connectionLost');
    }
    this.setState(this.pcId, state, failureReason);
  }

  private handleLinkOpen({ host, port }: Address): void {
    const { devices, settings, scheduler } = this.dependencies;
    if (this.pcId === null) return;
    this.isAwaitingChosenPc = false;
    this.startedAt = scheduler.getEpochMs();
    void devices.updatePc(this.pcId, { lastIp: host, port, lastConnectedAt: this.startedAt });
    if (settings.values.preferredPcId !== this.pcId) void settings.updateSettings({ preferredPcId: this.pcId });
  }

  private handleLinkClose(): void {
    const { devices, scheduler } = this.dependencies;
    if (this.pc !== null) void devices.updatePc(this.pc.id, { lastConnectedAt: scheduler.getEpochMs() });
  }

  private setState(pcId: string | null, state: ConnectionState, failureReason: SessionFailureReason | null): void {
    this.pcId = pcId;
    this.connectionState = state;
    this.failureReason = failureReason;
    if (state === 'connected') return;
    this.startedAt = null;
    this.roundTripMs = null;
  }
}
