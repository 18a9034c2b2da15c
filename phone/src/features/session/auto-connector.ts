import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { DiscoveredPc } from '@pc-mouse-control/protocol/discovery/discovery-client';
import { compareStructural, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { NetworkState } from '../../platform/network-monitor';
import type { PairedPc } from '../../storage/paired-pc-repository';
import type { DevicesStore } from '../devices/devices-store';
import type { DiscoveryStore } from '../devices/discovery-store';
import type { NoticeStore } from '../notices/notice-store';
import type { SettingsStore } from '../settings/settings-store';
import type { NetworkStore } from '../setup/network-store';
import type { SetupStore } from '../setup/setup-store';
import type { SessionStore } from './session-store';

export interface AutoConnectorDependencies {
  clientSession: ClientSession;
  session: SessionStore;
  devices: DevicesStore;
  discovery: DiscoveryStore;
  settings: SettingsStore;
  network: NetworkStore;
  setup: SetupStore;
  notices: NoticeStore;
  disposables: Disposables;
}

/** Connects without a tap: at startup, when the network changes, and when discovery reports a paired PC. */
export class AutoConnector {
  constructor(private readonly dependencies: AutoConnectorDependencies) {}

  /** Call once, after the stores have loaded. */
  start(): void {
    const { session, devices, discovery, settings, network, setup, disposables } = this.dependencies;
    disposables.add(
      discovery.client.events.on('hello', (pc) => this.handleHello(pc)),
      reaction(
        () => network.state,
        (state, previousState) => this.handleNetworkChange(state, previousState),
        { equals: compareStructural },
      ),
      reaction(
        () => this.isScanNeeded() && [network.state, setup.isGranted.localNetwork],
        (scanConditions) => (scanConditions ? discovery.restartScan() : discovery.stopScan()),
        { equals: compareStructural, fireImmediately: true },
      ),
      reaction(
        () => this.selectAlternativePc()?.id,
        (pcId) => pcId !== undefined && void session.startSession(pcId),
      ),
    );
    const preferredPc = devices.getPc(settings.values.preferredPcId);
    if (preferredPc !== null) void session.startSession(preferredPc.id);
  }

  private isScanNeeded(): boolean {
    const { session, network, setup } = this.dependencies;
    return network.isOnLocalNetwork && (setup.isInForeground || (session.pcId !== null && !session.isConnected));
  }

  /** After a failure: the preferred PC, unless only other paired PCs answer. `null` when that is the current one. */
  private selectAlternativePc(): PairedPc | null {
    const { session, devices, discovery, settings } = this.dependencies;
    if (session.connectionState !== 'failed' || session.isAwaitingChosenPc) return null;
    const preferredPc = devices.getPc(settings.values.preferredPcId);
    if (preferredPc === null) return null;
    const recentPcs = [...devices.pairedPcs].sort(
      (first, second) => (second.lastConnectedAt ?? 0) - (first.lastConnectedAt ?? 0),
    );
    const pc = [preferredPc, ...recentPcs].find(({ hostId }) => discovery.getPcByHostId(hostId)) ?? preferredPc;
    return pc.id === session.pcId ? null : pc;
  }

  private handleHello({ hostId, ip, port }: DiscoveredPc): void {
    const { session, clientSession } = this.dependencies;
    if (hostId === session.pc?.hostId) clientSession.tryAddress({ host: ip, port });
  }

  private handleNetworkChange({ localHosts }: NetworkState, previousState: NetworkState): void {
    const { session, clientSession, notices } = this.dependencies;
    if (session.pcId === null) return;
    if (localHosts.length === 0 && session.isConnected) notices.showCode('networkLost');
    // A socket cannot outlive its local address, so there is no reason to wait for the missed pings.
    const hasRemainingHost = localHosts.some((host) => previousState.localHosts.includes(host));
    if (hasRemainingHost) clientSession.tryAddress();
    else void session.startSession(session.pcId);
  }
}
