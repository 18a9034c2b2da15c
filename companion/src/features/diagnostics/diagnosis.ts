import type { ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import type { FirewallProblem } from '../../platform/shell';

/** Why devices cannot find or reach this PC. */
export type HostProblem = 'noLocalNetwork' | 'loopbackOnly' | 'discoveryUnavailable' | FirewallProblem;

/** Why this PC cannot connect to another one. */
export type JoinProblem =
  | 'noLocalNetwork'
  | 'permissionDenied'
  /** The PC answers discovery, but its port does not: a firewall or a Public network profile. */
  | 'portUnreachable'
  /** Neither discovery nor the port answers: the PC is off, or client isolation or a VPN separates the two. */
  | 'pcNotFound'
  | 'companionNotRunning'
  | 'certificateChanged'
  | 'deviceRemoved'
  | 'protocolError'
  | 'connectionLost';

export function diagnoseConnectionFailure(
  reason: ConnectionFailureReason,
  { hasLocalNetwork, isDiscovered }: { hasLocalNetwork: boolean; isDiscovered: boolean },
): JoinProblem {
  if (!hasLocalNetwork) return 'noLocalNetwork';
  switch (reason) {
    case 'timeout':
    case 'networkUnreachable':
    case 'portInUse':
      return isDiscovered ? 'portUnreachable' : 'pcNotFound';
    case 'connectionRefused':
      return isDiscovered ? 'portUnreachable' : 'companionNotRunning';
    default:
      return reason;
  }
}
