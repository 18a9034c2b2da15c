import { isLocalHost } from '@pc-mouse-control/protocol/address';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { NetworkMonitor, NetworkState } from '../network-monitor';
import type { InterfaceAddress, NativeModules } from './native-modules';

/** An interface can gain or lose its address shortly after Android reports the change. */
const RECHECK_DELAY_MS = 1_000;

/** Android lists no network for a hotspot or for tethering, and mobile data has private addresses too. */
const LAN_INTERFACE_NAME = /^(wlan|swlan|softap|ap|ap_br_\w+?|eth|rndis|ncm|bt-pan)\d*$/;

function isLanAddress({ interfaceName, host, isWifiOrEthernet }: InterfaceAddress): boolean {
  return isLocalHost(host) && (isWifiOrEthernet || LAN_INTERFACE_NAME.test(interfaceName));
}

export class AndroidNetworkMonitor implements NetworkMonitor {
  readonly events: NetworkMonitor['events'] = createNanoEvents();
  private state: NetworkState;

  constructor(
    private readonly native: NativeModules['AndroidNetwork'],
    scheduler: Scheduler,
  ) {
    const recheckTimer = new Timer(scheduler);
    native.addListener('onChange', () => {
      this.refreshState();
      recheckTimer.start(RECHECK_DELAY_MS, () => this.refreshState());
    });
    this.state = this.readState();
  }

  getState(): NetworkState {
    return this.state;
  }

  getBroadcastHosts(): string[] {
    return this.readLanAddresses().flatMap(({ broadcastHost }) => broadcastHost ?? []);
  }

  private readLanAddresses(): InterfaceAddress[] {
    return this.native.getInterfaceAddresses().filter(isLanAddress);
  }

  private readState(): NetworkState {
    const localHosts = this.readLanAddresses().map(({ host }) => host);
    return { localHosts: localHosts.sort(), isVpnActive: this.native.isVpnActive() };
  }

  private refreshState(): void {
    const state = this.readState();
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.events.emit('change', state);
  }
}
