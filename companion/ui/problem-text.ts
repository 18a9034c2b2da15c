import {
  ADDRESS_PROBLEM_TEXT,
  CONNECTION_FAILURE_TEXT,
  describePairingFailure,
} from '@pc-mouse-control/presentation/connection-text';
import type { ProblemText } from '@pc-mouse-control/presentation/connection-text';
import { formatDuration } from '@pc-mouse-control/presentation/formatters';
import type { HostProblem, JoinProblem } from '../src/features/diagnostics/diagnosis';
import type { CommandFailure } from '../src/window/window-api';

const NO_LOCAL_NETWORK: ProblemText = {
  title: 'This PC isn’t on a local network',
  advice: 'Connect it to the same Wi-Fi or router as your other devices.',
};

export const HOST_PROBLEM_TEXT: Record<HostProblem, ProblemText> = {
  noLocalNetwork: NO_LOCAL_NETWORK,
  loopbackOnly: {
    title: 'Only this PC can connect',
    advice: 'Start the app without --host to reach other devices.',
  },
  discoveryUnavailable: {
    title: 'Devices can’t discover this PC',
    advice: 'Another app uses the discovery port. Close it and restart this app, or use “Add by IP” on the phone.',
  },
  publicProfile: {
    title: 'Windows treats this network as public',
    advice: 'That blocks your devices. If it is your home or office network, set it to Private.',
  },
  blockRule: {
    title: 'Windows Firewall blocks this app',
    advice: 'Allow “Node.js JavaScript Runtime” on private networks.',
  },
};

export const JOIN_PROBLEM_TEXT: Record<JoinProblem, ProblemText> = {
  ...CONNECTION_FAILURE_TEXT,
  noLocalNetwork: NO_LOCAL_NETWORK,
  companionNotRunning: CONNECTION_FAILURE_TEXT.connectionRefused,
  portUnreachable: {
    title: 'That PC’s firewall blocks the connection',
    advice: 'Open “Connection check” on that PC, and set its network to Private.',
  },
  pcNotFound: {
    title: 'That PC can’t be found',
    advice: 'Check that it is awake and on this network. A VPN or guest Wi-Fi can keep devices apart.',
  },
};

const OTHER_FAILURE_TEXT = {
  ...ADDRESS_PROBLEM_TEXT,
  invalidCode: 'Enter the six digits that the other PC shows.',
  ownAddress: 'That is this PC’s own address. Enter the other PC’s.',
  alreadyJoined: 'This PC has already joined that one. Leave it first to pair again.',
  joinInProgress: 'Another attempt to join is still running.',
  invalidCommand: 'That value isn’t allowed.',
  notFound: 'That item no longer exists.',
  invalidDirectory: 'Enter the full path of a folder that you can save to.',
  saveFailed: 'The change couldn’t be saved. Check that this PC has free disk space.',
  unsupported: 'This desktop doesn’t support that.',
  unexpectedError: 'Something went wrong. Try again.',
};

function joinProblemText({ title, advice }: ProblemText): string {
  return `${title}. ${advice}`;
}

export function describeCommandFailure(failure: CommandFailure): string {
  const { reason, attemptsLeft, retryAfterMs } = failure;
  if (reason === 'transferCommandFailed') return failure.message ?? OTHER_FAILURE_TEXT.unexpectedError;
  if (retryAfterMs) return `Too many wrong codes. Try again in ${formatDuration(retryAfterMs)}.`;
  if (reason === 'badCode' || reason === 'expired' || reason === 'declined') {
    return joinProblemText(describePairingFailure({ kind: 'refused', reason, attemptsLeft }));
  }
  if (reason in JOIN_PROBLEM_TEXT) return joinProblemText(JOIN_PROBLEM_TEXT[reason as JoinProblem]);
  return OTHER_FAILURE_TEXT[reason as Exclude<typeof reason, JoinProblem>];
}
