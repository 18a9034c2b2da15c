import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { nodeSocketConnector } from '@pc-mouse-control/node-adapters/socket-connector';
import type { ProtocolVersion } from '@pc-mouse-control/protocol/connection/peer-link';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import type { Address } from '@pc-mouse-control/protocol/transport';
import { createFakePlatform, type FakePlatform, type FakePlatformOptions } from '../../phone/dev/fakes/fake-platform';
import { createStores, type Stores } from '../../phone/src/create-stores';
import type { PhonePlatform } from '../../phone/src/platform/phone-platform';
import { waitUntil } from './wait-until';

export interface HeadlessPhoneOptions extends Partial<FakePlatformOptions> {
  /** Sends real probes to this UDP port on loopback. Without it, discovery uses `platform.datagramNetwork`. */
  discoveryPort?: number;
  /** Adapters that the stores use in place of the fakes. */
  overrides?: Partial<PhonePlatform>;
}

export interface PairingOptions {
  address: Address;
  code: string;
  /** Defaults to `right`. */
  edge?: Edge;
  protocolVersion?: ProtocolVersion;
}

/** The real stores on the fake platform, with real sockets and no UI. */
export class HeadlessPhone {
  readonly platform: FakePlatform;
  /** Replaced by `restart`. */
  stores: Stores;
  private readonly adapters: PhonePlatform;

  constructor({ discoveryPort, overrides, ...options }: HeadlessPhoneOptions) {
    this.platform = createFakePlatform({ scheduler: nodeScheduler, connector: nodeSocketConnector, ...options });
    const discoveryAdapters = discoveryPort !== undefined && {
      datagramNetwork: createDatagramNetwork('127.0.0.1'),
      discoveryPorts: { listenPort: 0, probePort: discoveryPort },
    };
    this.adapters = { ...this.platform, ...discoveryAdapters, ...overrides };
    this.stores = createStores(this.adapters);
  }

  /** Finishes onboarding and pairs by address. Resolves once the PC has answered a message of the session. */
  async pairAndConnect({ address, code, edge = 'right', protocolVersion = 2 }: PairingOptions): Promise<void> {
    const { settings, pairing } = this.stores;
    const allowUnencryptedPairing = protocolVersion === 1;
    await settings.updateSettings({ onboardingDone: true, defaultEdge: edge, allowUnencryptedPairing });
    pairing.beginPairingByAddress(address.host, String(address.port), protocolVersion);
    await pairing.submitCode(code);
    if (pairing.phase !== 'paired') {
      throw new Error(`pairing phase is ${pairing.phase}, expected paired; error: ${JSON.stringify(pairing.error)}`);
    }
    await this.waitUntilConnected();
  }

  /** The first pong follows `deviceInfo`, so the PC has placed this phone when this resolves. */
  waitUntilConnected(timeoutMs = 30_000): Promise<void> {
    return waitUntil(() => {
      const { state, failureReason, roundTripMs } = this.stores.session;
      if (roundTripMs === null) throw new Error(`no pong; state is ${state}, failureReason is ${failureReason}`);
    }, timeoutMs);
  }

  /** Starts new stores on the same database, keychain and files. */
  async restart(): Promise<void> {
    await this.stop();
    this.stores = createStores(this.adapters);
    await this.stores.ready;
  }

  stop(): Promise<void> {
    return this.stores.dispose();
  }
}

export async function startHeadlessPhone(options: HeadlessPhoneOptions = {}): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone(options);
  await phone.stores.ready;
  return phone;
}
