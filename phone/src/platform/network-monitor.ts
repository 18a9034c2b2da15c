import type { Emitter } from 'nanoevents';

export interface NetworkState {
  /** The IPv4 addresses on Wi-Fi, the phone's own hotspot and Ethernet, sorted. Empty on mobile data alone. */
  localHosts: string[];
  isVpnActive: boolean;
}

export interface NetworkMonitor {
  readonly events: Emitter<{ change(state: NetworkState): void }>;
  getState(): NetworkState;
}
