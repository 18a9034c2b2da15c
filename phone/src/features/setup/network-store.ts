import { action, computed, makeObservable, observableRef } from 'mobx';
import type { Disposables } from '../../disposables';
import type { NetworkState } from '../../platform/network-monitor';
import type { PhonePlatform } from '../../platform/phone-platform';

export interface NetworkStoreDependencies extends Pick<PhonePlatform, 'networkMonitor' | 'permissions'> {
  disposables: Disposables;
}

export class NetworkStore {
  state: NetworkState;

  constructor(private readonly dependencies: NetworkStoreDependencies) {
    const { networkMonitor, disposables } = dependencies;
    this.state = networkMonitor.getState();
    makeObservable(this, { state: observableRef, isOnLocalNetwork: computed });
    disposables.add(
      networkMonitor.events.on(
        'change',
        action((state) => (this.state = state)),
      ),
    );
  }

  /** Wi-Fi, the phone's own hotspot or Ethernet. */
  get isOnLocalNetwork(): boolean {
    return this.state.localHosts.length > 0;
  }

  openWifiSettings(): void {
    this.dependencies.permissions.openWifiSettings();
  }
}
