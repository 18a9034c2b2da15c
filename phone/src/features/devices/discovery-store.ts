import { DiscoveryClient, type DiscoveredPc } from '@pc-mouse-control/protocol/discovery/discovery-client';
import { Timer } from '@pc-mouse-control/protocol/scheduler';
import type { ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { Disposables } from '../../disposables';
import type { PhonePlatform } from '../../platform/phone-platform';
import type { NetworkStore } from '../setup/network-store';
import type { SetupStore } from '../setup/setup-store';
import type { DevicesStore } from './devices-store';

const SEARCH_DURATION_MS = 5_000;

export type DiscoveryStatus =
  | 'noLocalNetwork'
  | 'permissionDenied'
  /** The first `SEARCH_DURATION_MS` without an answer. */
  | 'searching'
  | 'noneFound'
  /** Every PC that answered is paired already. */
  | 'onlyPairedFound'
  | 'found';

export interface DiscoveryStoreDependencies extends Pick<
  PhonePlatform,
  'scheduler' | 'datagramNetwork' | 'discoveryPorts'
> {
  devices: DevicesStore;
  network: NetworkStore;
  setup: SetupStore;
  disposables: Disposables;
}

export class DiscoveryStore {
  /** Every PC that answers, paired or not. */
  pcs: readonly DiscoveredPc[] = [];
  readonly client: DiscoveryClient;
  private failureReason: ConnectionFailureReason | null = null;
  private hasSearchElapsed = false;
  private readonly searchTimer: Timer;

  constructor(private readonly dependencies: DiscoveryStoreDependencies) {
    const { scheduler, datagramNetwork, discoveryPorts, devices, disposables } = dependencies;
    this.searchTimer = new Timer(scheduler);
    this.client = new DiscoveryClient({
      network: datagramNetwork,
      scheduler,
      ...discoveryPorts,
      getSavedHosts: () => devices.pairedPcs.map((pc) => pc.lastIp),
    });
    makeObservable<this, 'failureReason' | 'hasSearchElapsed' | 'readClientState'>(this, {
      pcs: observableRef,
      failureReason: observable,
      hasSearchElapsed: observable,
      unpairedPcs: computed,
      status: computed,
      readClientState: action,
      restartScan: action,
      stopScan: action,
    });
    disposables.add(
      this.client.events.on('change', () => this.readClientState()),
      () => this.stopScan(),
    );
  }

  /** The "Discovered on network" list. */
  get unpairedPcs(): DiscoveredPc[] {
    return this.pcs.filter((pc) => this.dependencies.devices.getPcByHostId(pc.hostId) === null);
  }

  get status(): DiscoveryStatus {
    const { network, setup } = this.dependencies;
    if (!network.isOnLocalNetwork) return 'noLocalNetwork';
    if (this.pcs.length > 0) return this.unpairedPcs.length > 0 ? 'found' : 'onlyPairedFound';
    if (!setup.isGranted.localNetwork || this.failureReason === 'permissionDenied') return 'permissionDenied';
    return this.hasSearchElapsed ? 'noneFound' : 'searching';
  }

  getPcByHostId(hostId: string): DiscoveredPc | null {
    return this.pcs.find((pc) => pc.hostId === hostId) ?? null;
  }

  /** Scanning starts and stops by itself; this is for a "Search again" button. */
  restartScan(): void {
    this.stopScan();
    this.client.start();
    this.searchTimer.start(
      SEARCH_DURATION_MS,
      action(() => (this.hasSearchElapsed = true)),
    );
  }

  stopScan(): void {
    this.searchTimer.cancel();
    this.hasSearchElapsed = false;
    this.client.stop();
  }

  private readClientState(): void {
    this.pcs = this.client.getPcs();
    this.failureReason = this.client.failureReason;
  }
}
