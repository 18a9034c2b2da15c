import { isLoopbackHost } from '@pc-mouse-control/protocol/address';
import { PROBE_INTERVAL_MS } from '@pc-mouse-control/protocol/limits';
import { scheduleInterval, type CancelTimer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { Firewall, FirewallProblem } from '../../platform/shell';
import type { HostProblem } from './diagnosis';

export interface HostDiagnosticsDependencies {
  scheduler: Scheduler;
  firewall: Firewall | null;
  /** Returns the addresses that devices can connect to. */
  getLocalHosts(): string[];
}

/** Finds what keeps devices from reaching this PC. It checks only while someone is watching. */
export class HostDiagnostics {
  readonly events = createNanoEvents<{ change(): void }>();
  hosts: string[];
  isDiscoveryAvailable = true;
  private firewallProblems: FirewallProblem[] = [];
  private cancelInterval: CancelTimer | null = null;

  constructor(private readonly dependencies: HostDiagnosticsDependencies) {
    this.hosts = dependencies.getLocalHosts();
  }

  getProblems(): HostProblem[] {
    if (this.hosts.length === 0) return ['noLocalNetwork'];
    const discoveryProblems: HostProblem[] = this.isDiscoveryAvailable ? [] : ['discoveryUnavailable'];
    if (this.hosts.every(isLoopbackHost)) return ['loopbackOnly', ...discoveryProblems];
    return [...this.firewallProblems, ...discoveryProblems];
  }

  setWatched(isWatched: boolean): void {
    this.cancelInterval?.();
    this.cancelInterval = null;
    if (!isWatched) return;
    this.cancelInterval = scheduleInterval(this.dependencies.scheduler, PROBE_INTERVAL_MS, () => {
      if (this.dependencies.getLocalHosts().join() !== this.hosts.join()) void this.refreshProblems();
    });
    void this.refreshProblems();
  }

  async refreshProblems(): Promise<void> {
    const { firewall, getLocalHosts } = this.dependencies;
    this.hosts = getLocalHosts();
    this.events.emit('change');
    // A firewall that cannot be queried, such as a third party's, has no known problem.
    this.firewallProblems = (await firewall?.findProblems().catch(() => [])) ?? [];
    this.events.emit('change');
  }
}
