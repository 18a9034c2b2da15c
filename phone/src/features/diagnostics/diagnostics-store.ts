import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { scheduleInterval, type CancelTimer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { computed, makeObservable } from 'mobx';
import type { DiscoveryStore } from '../devices/discovery-store';
import type { SessionStore } from '../session/session-store';
import type { NetworkStore } from '../setup/network-store';
import type { SetupStore } from '../setup/setup-store';
import { diagnoseConnection, type DiagnosticProblem, type DiagnosticStep } from './diagnose-connection';

const LIVE_PING_INTERVAL_MS = 1_000;

export interface DiagnosticsStoreDependencies {
  clientSession: ClientSession;
  scheduler: Scheduler;
  session: SessionStore;
  discovery: DiscoveryStore;
  network: NetworkStore;
  setup: SetupStore;
}

/** Diagnoses the current session or, without one, the search for PCs. */
export class DiagnosticsStore {
  constructor(private readonly dependencies: DiagnosticsStoreDependencies) {
    makeObservable(this, { steps: computed, problem: computed });
  }

  get steps(): DiagnosticStep[] {
    const { session, discovery, network, setup } = this.dependencies;
    const { pc } = session;
    return diagnoseConnection({
      discoveryStatus: discovery.status,
      isVpnActive: network.state.isVpnActive,
      isPcDiscovered: pc === null ? discovery.pcs.length > 0 : discovery.getPcByHostId(pc.hostId) !== null,
      hasSession: pc !== null,
      isConnected: session.isConnected,
      failureReason: session.failureReason,
      isServiceRunning: setup.isServiceRunning,
      isServiceRestricted: setup.isServiceRestricted,
    });
  }

  /** The problem of the first failed step. */
  get problem(): DiagnosticProblem | null {
    return this.steps.find((step) => step.status === 'failed')?.problem ?? null;
  }

  /** Updates `session.roundTripMs` every second until the returned function is called. */
  startLivePings(): CancelTimer {
    const { clientSession, scheduler } = this.dependencies;
    clientSession.sendPing();
    return scheduleInterval(scheduler, LIVE_PING_INTERVAL_MS, () => clientSession.sendPing());
  }

  /** Searches again, and retries a session that is not connected. */
  checkAgain(): void {
    const { session, discovery, network } = this.dependencies;
    if (network.isOnLocalNetwork) discovery.restartScan();
    if (session.pcId !== null) session.connect(session.pcId);
  }
}
