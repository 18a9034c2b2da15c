import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { PROBE_INTERVAL_MS } from '@pc-mouse-control/protocol/limits';
import { FakeScheduler, flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { MemoryPc } from '@pc-mouse-control/protocol/testing/memory-pc';
import {
  ConnectionError,
  type ConnectionFailureReason,
  type SocketConnector,
} from '@pc-mouse-control/protocol/transport';
import { when } from 'mobx';
import { createStores, type Stores } from '../../src/create-stores';
import type { PairedPc } from '../../src/storage/paired-pc-repository';
import type { FakeAnnouncement } from '../fakes/fake-network';
import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';
import { FakeUiPlatform } from '../fakes/fake-ui-platform';
import type { Scenario } from './scenario';

/** The real stores on the fake platform and a fake clock, beside an in-memory PC named Office-PC. */
export class ScenarioPhone {
  readonly scheduler = new FakeScheduler();
  readonly pc = new MemoryPc(this.scheduler);
  readonly uiPlatform = new FakeUiPlatform();
  readonly platform: FakePlatform;
  readonly stores: Stores;
  /** While set, every connection attempt fails with this reason, or never ends. */
  connectionFault: ConnectionFailureReason | 'noAnswerYet' | null = null;

  static async start({
    isFirstLaunch,
    platformOptions,
  }: Pick<Scenario, 'isFirstLaunch' | 'platformOptions'>): Promise<ScenarioPhone> {
    const phone = new ScenarioPhone(platformOptions);
    await phone.stores.ready;
    if (!isFirstLaunch) await phone.stores.settings.updateSettings({ onboardingDone: true });
    await flushMicrotasks();
    return phone;
  }

  private constructor(platformOptions: Scenario['platformOptions']) {
    const connect: SocketConnector['connect'] = (address, security) => {
      if (this.connectionFault === null) return this.pc.connect(address, security);
      if (this.connectionFault === 'noAnswerYet') return new Promise(() => undefined);
      return Promise.reject(new ConnectionError(this.connectionFault, 'connectionFault is set'));
    };
    this.platform = createFakePlatform({ ...platformOptions, scheduler: this.scheduler, connector: { connect } });
    this.stores = createStores(this.platform);
  }

  /** `pc` as discovery lists it, with `changes`. */
  createAnnouncement(changes: Partial<FakeAnnouncement> = {}): FakeAnnouncement {
    const { hostId, address } = this.pc;
    return { hostId, name: 'Office-PC', ip: address.host, port: address.port, protocolVersion: 2, ...changes };
  }

  /** Makes `pc` and `otherPcs` answer discovery. */
  announcePc(...otherPcs: FakeAnnouncement[]): void {
    this.platform.datagramNetwork.announcePcs([this.createAnnouncement(), ...otherPcs]);
  }

  /** Pairs with `pc` through the stores, and returns the PC's side of the session. */
  async connectPc(): Promise<ServerSession> {
    const { pairing, session, settings } = this.stores;
    this.announcePc();
    pairing.beginPairing(this.createAnnouncement());
    await pairing.submitCode(this.pc.issueCode());
    await when(() => session.isConnected);
    await flushMicrotasks();
    return this.pc.server.getSession(settings.values.deviceId!)!;
  }

  /** Stores a paired PC that is not on the network. Its `id` and `hostId` are `name`. */
  async addPairedPc(name: string, changes: Partial<PairedPc> = {}): Promise<void> {
    const nowEpochMs = this.scheduler.getEpochMs();
    await this.stores.settings.getOrCreateDeviceId();
    await this.stores.devices.addPc(
      {
        id: name,
        hostId: name,
        name,
        alias: null,
        lastIp: '192.168.1.31',
        port: this.pc.address.port,
        protocolVersion: 2,
        pairedAt: nowEpochMs,
        lastConnectedAt: nowEpochMs,
        edge: 'left',
        cursorSpeed: 1,
        ...changes,
      },
      { protocolVersion: 2, secret: 'cd'.repeat(32), certificateFingerprint: 'ef'.repeat(32) },
    );
  }

  /** Connects, then makes the user's next attempt fail with `reason`. */
  async failSession(reason: ConnectionFailureReason): Promise<void> {
    const { session } = this.stores;
    await this.connectPc();
    const pcId = session.pcId!;
    session.disconnect();
    this.connectionFault = reason;
    session.connect(pcId);
    await when(() => session.state === 'failed');
  }

  /** Stops all answers to discovery, and empties the list. */
  async silenceDiscovery(): Promise<void> {
    this.platform.datagramNetwork.announcePcs([]);
    this.stores.discovery.restartScan();
    await this.scheduler.advanceTimeAsync(2 * PROBE_INTERVAL_MS);
  }
}
