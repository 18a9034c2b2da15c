import type { AddressProblem } from '@pc-mouse-control/protocol/address';
import type { ConnectionState } from '@pc-mouse-control/protocol/connection/client-session';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import type { PairingResult } from '@pc-mouse-control/protocol/handshake/client-pairing';
import type { ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import { formatCount } from './formatters';
import type { Tone } from './tokens';

/** What went wrong, and the next step. */
export interface ProblemText {
  title: string;
  advice: string;
}

export const CONNECTION_STATE_TEXT: Record<ConnectionState | 'controlling', { label: string; tone: Tone }> = {
  idle: { label: 'Not connected', tone: 'neutral' },
  connecting: { label: 'Connecting', tone: 'primary' },
  authenticating: { label: 'Verifying', tone: 'primary' },
  connected: { label: 'Connected', tone: 'success' },
  controlling: { label: 'Control active', tone: 'active' },
  reconnecting: { label: 'Reconnecting', tone: 'primary' },
  failed: { label: 'Connection failed', tone: 'error' },
};

/** Written for the connecting side, which is a phone or a joining PC. */
export const CONNECTION_FAILURE_TEXT: Record<ConnectionFailureReason, ProblemText> = {
  networkUnreachable: {
    title: 'Not on the same network',
    advice: 'Join the network that the PC uses, and turn off any VPN.',
  },
  permissionDenied: {
    title: 'Local network access is blocked',
    advice: 'Allow this app to reach devices on your network, then try again.',
  },
  connectionRefused: {
    title: 'The PC app isn’t running',
    advice: 'Open Pc Mouse Control on the PC, and check the address that it shows.',
  },
  timeout: {
    title: 'The PC didn’t answer',
    advice: 'Check that it is awake and that its firewall allows Pc Mouse Control.',
  },
  portInUse: {
    title: 'Another app is using the network port',
    advice: 'Close other mouse-sharing apps, then try again.',
  },
  certificateChanged: {
    title: 'This PC’s identity has changed',
    advice: 'Its app was reset, or another computer has its address. If you reset it, pair again.',
  },
  protocolError: {
    title: 'The PC’s answer wasn’t understood',
    advice: 'Check the address, and update Pc Mouse Control on both devices.',
  },
  deviceRemoved: {
    title: 'The PC removed this device',
    advice: 'Choose “Add device” on the PC and pair again.',
  },
  connectionLost: {
    title: 'The connection was lost',
    advice: 'Check that the PC is awake and on this network.',
  },
};

export const ADDRESS_PROBLEM_TEXT: Record<AddressProblem, string> = {
  invalidHost: 'Enter four numbers with dots, like 192.168.1.20',
  invalidPort: 'Enter a port from 1 to 65535',
  notLocal: 'That address isn’t on a local network. Use the one the PC app shows.',
};

export const EDGE_LABELS: Record<Edge, string> = { left: 'Left', right: 'Right', top: 'Top', bottom: 'Bottom' };

export function describePairingFailure(result: Exclude<PairingResult, { kind: 'paired' }>): ProblemText {
  if (result.kind === 'failed') return CONNECTION_FAILURE_TEXT[result.reason];
  switch (result.reason) {
    case 'badCode':
      return {
        title:
          result.attemptsLeft === undefined
            ? 'Wrong code'
            : `Wrong code, ${formatCount(result.attemptsLeft, 'attempt')} left`,
        advice: 'Check the PC: its code changes every two minutes.',
      };
    case 'expired':
      return { title: 'Code expired', advice: 'Choose “Add device” on the PC to get a new one.' };
    case 'declined':
      return { title: 'The PC declined', advice: 'Try again, and confirm on the PC when it asks.' };
  }
}
