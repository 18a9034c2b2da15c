import type { DiscoveryStatus } from '../devices/discovery-store';
import type { SessionFailureReason } from '../session/session-store';

const DIAGNOSTIC_STEP_NAMES = [
  'network',
  'permission',
  'discovery',
  'port',
  'certificate',
  'pairing',
  'service',
] as const;

export type DiagnosticStepName = (typeof DIAGNOSTIC_STEP_NAMES)[number];

export type DiagnosticProblem =
  | 'noLocalNetwork'
  | 'permissionDenied'
  /** No answer to probes. Add by IP and saved addresses still work. */
  | 'discoveryBlocked'
  /** The PC answers probes but not on its port: a firewall, or the Public network profile. */
  | 'portBlocked'
  /** The PC answers nothing: it is off or on another network, or a firewall or client isolation blocks it. */
  | 'pcUnreachable'
  /** As `pcUnreachable`, while this phone uses a VPN. */
  | 'vpnActive'
  /** The PC refuses the port: the companion is not running. */
  | 'companionNotRunning'
  /** Something else listens on the port. */
  | 'unexpectedPeer'
  | 'certificateChanged'
  | 'deviceRemoved'
  | 'credentialsUnavailable'
  | 'serviceOff'
  | 'serviceRestricted';

export interface DiagnosticStep {
  name: DiagnosticStepName;
  /** A `warning` does not prevent connecting. A step is `notChecked` when an earlier one failed or no PC is chosen. */
  status: 'passed' | 'warning' | 'failed' | 'checking' | 'notChecked';
  problem: DiagnosticProblem | null;
}

export interface ConnectionFacts {
  discoveryStatus: DiscoveryStatus;
  isVpnActive: boolean;
  /** Whether the session's PC answers probes or, without a session, any PC does. */
  isPcDiscovered: boolean;
  hasSession: boolean;
  isConnected: boolean;
  failureReason: SessionFailureReason | null;
  isServiceRunning: boolean;
  isServiceRestricted: boolean;
}

type Failure = [DiagnosticStepName, DiagnosticProblem];

function findConnectionFailure(facts: ConnectionFacts): Failure | null {
  if (facts.discoveryStatus === 'noLocalNetwork') return ['network', 'noLocalNetwork'];
  if (facts.isConnected) return null;
  if (facts.discoveryStatus === 'permissionDenied') return ['permission', 'permissionDenied'];
  switch (facts.failureReason) {
    case null:
      return facts.discoveryStatus === 'noneFound' && !facts.hasSession ? ['discovery', 'discoveryBlocked'] : null;
    case 'permissionDenied':
      return facts.isVpnActive ? ['port', 'vpnActive'] : ['permission', 'permissionDenied'];
    case 'connectionRefused':
      return ['port', facts.isPcDiscovered ? 'portBlocked' : 'companionNotRunning'];
    case 'protocolError':
      return ['port', 'unexpectedPeer'];
    case 'certificateChanged':
      return ['certificate', facts.failureReason];
    case 'deviceRemoved':
    case 'credentialsUnavailable':
      return ['pairing', facts.failureReason];
    default:
      if (facts.isPcDiscovered && facts.failureReason !== 'connectionLost') return ['port', 'portBlocked'];
      return ['port', facts.isVpnActive ? 'vpnActive' : 'pcUnreachable'];
  }
}

function diagnoseStep(name: DiagnosticStepName, facts: ConnectionFacts, failure: Failure | null): DiagnosticStep {
  const createStep = (status: DiagnosticStep['status'], problem: DiagnosticProblem | null = null): DiagnosticStep => ({
    name,
    status,
    problem,
  });
  if (name === 'service') {
    if (facts.isServiceRunning) return createStep('passed');
    return createStep('failed', facts.isServiceRestricted ? 'serviceRestricted' : 'serviceOff');
  }
  if (failure?.[0] === name) return createStep('failed', failure[1]);
  if (failure && DIAGNOSTIC_STEP_NAMES.indexOf(name) > DIAGNOSTIC_STEP_NAMES.indexOf(failure[0])) {
    return createStep('notChecked');
  }
  if (name === 'network' || name === 'permission') return createStep('passed');
  if (name === 'discovery') {
    if (facts.isPcDiscovered) return createStep('passed');
    return facts.discoveryStatus === 'searching' ? createStep('checking') : createStep('warning', 'discoveryBlocked');
  }
  // The keychain is read before anything is dialled.
  if (!facts.hasSession || failure?.[1] === 'credentialsUnavailable') return createStep('notChecked');
  return createStep(facts.isConnected || failure ? 'passed' : 'checking');
}

/** Returns one entry for each of `DIAGNOSTIC_STEP_NAMES`, in order. */
export function diagnoseConnection(facts: ConnectionFacts): DiagnosticStep[] {
  const failure = findConnectionFailure(facts);
  return DIAGNOSTIC_STEP_NAMES.map((name) => diagnoseStep(name, facts, failure));
}
