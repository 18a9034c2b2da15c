import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { PROBE_INTERVAL_MS } from '@pc-mouse-control/protocol/limits';
import { ConnectionError, type ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import { when } from 'mobx';
import type { PairedPc } from '../../src/storage/paired-pc-repository';
import type { FakeAnnouncement } from '../fakes/fake-network';
import { FakeUiPlatform } from '../fakes/fake-ui-platform';
import { MemoryPhone, type MemoryPhoneOptions } from '../fakes/memory-phone';

export interface ScenarioPhoneOptions {
  /** The app otherwise starts on Devices, with onboarding done and no PC paired. */
  isFirstLaunch?: boolean;
  platformOptions?: MemoryPhoneOptions;
}

/** A `MemoryPhone` with a UI platform, and the steps that lead to the states of the screens. */
export class ScenarioPhone extends MemoryPhone {
  readonly uiPlatform = new FakeUiPlatform();
  /** While set, every connection attempt fails with this reason, or never ends. */
  connectionFault: ConnectionFailureReason | 'noAnswerYet' | null = null;

  static async start({ isFirstLaunch, platformOptions = {} }: ScenarioPhoneOptions): Promise<ScenarioPhone> {
    const phone = new ScenarioPhone(platformOptions);
    await phone.stores.ready;
    if (!isFirstLaunch) await phone.stores.settings.updateSettings({ onboardingDone: true });
    await phone.advanceTime();
    return phone;
  }

  private constructor(options: MemoryPhoneOptions) {
    super(options);
    const connect = this.pc.connect.bind(this.pc);
    this.pc.connect = (address, security) => {
      if (this.connectionFault === null) return connect(address, security);
      if (this.connectionFault === 'noAnswerYet') return new Promise(() => undefined);
      return Promise.reject(new ConnectionError(this.connectionFault, 'connectionFault is set'));
    };
  }

  createAnnouncement(changes: Partial<FakeAnnouncement>): FakeAnnouncement {
    return { ...this.announcement, ...changes };
  }

  /** Makes `pc` and `otherPcs` answer discovery. */
  announcePc(...otherPcs: FakeAnnouncement[]): void {
    this.platform.datagramNetwork.announcePcs([this.announcement, ...otherPcs]);
  }

  /** Discovers `pc`, pairs with it through the stores, and returns the PC's side of the session. */
  async connectPc(): Promise<ServerSession> {
    this.announcePc();
    await this.pairPc();
    return this.pcSession!;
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
