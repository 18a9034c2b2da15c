import { mdiLockClock, mdiRefresh } from '@mdi/js';
import { formatCountdown, formatPairingCode } from '@pc-mouse-control/presentation/formatters';
import type { PairingCodeState } from '@pc-mouse-control/protocol/handshake/pairing-code-issuer';
import { PAIRING_CODE_LIFETIME_MS, PAIRING_LOCKOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { ReactNode } from 'react';
import { Button } from '../components/button';
import { Icon } from '../components/graphics';
import { useRemainingMs } from '../components/use-remaining-ms';
import { useCompanion } from '../context';

function ExpiryRing({ fraction }: { fraction: number }): ReactNode {
  return (
    <svg aria-hidden className="ring" width={20} height={20} viewBox="0 0 20 20">
      <circle cx={10} cy={10} r={8} />
      <circle cx={10} cy={10} r={8} pathLength={1} strokeDasharray={`${fraction} 1`} />
    </svg>
  );
}

export function PairingCard({ pairing }: { pairing: Exclude<PairingCodeState, { kind: 'closed' }> }): ReactNode {
  const { state, runCommand } = useCompanion();
  const isOpen = pairing.kind === 'open';
  const remainingMs = useRemainingMs(isOpen ? pairing.expiresAt : pairing.unlocksAt);
  return (
    <div className="pairing-card">
      <div className="code-panel">
        {isOpen ? (
          <output aria-label="Pairing code" className="code">
            {formatPairingCode(pairing.code)}
          </output>
        ) : (
          <p role="alert" className="line lockout">
            <Icon path={mdiLockClock} size={28} />
            Too many wrong codes
          </p>
        )}
        <div className="line">
          <ExpiryRing fraction={remainingMs / (isOpen ? PAIRING_CODE_LIFETIME_MS : PAIRING_LOCKOUT_MS)} />
          {isOpen ? 'Changes in' : 'New code in'} {formatCountdown(remainingMs)}
          {isOpen && (
            <Button variant="text" icon={mdiRefresh} onClick={() => runCommand({ type: 'openPairing' })}>
              New code
            </Button>
          )}
        </div>
      </div>
      <dl className="facts">
        <dt>This PC</dt>
        <dd>{state.pc.name}</dd>
        <dt>Address</dt>
        <dd>{state.pc.hosts.join(', ') || 'No local network'}</dd>
        <dt>Port</dt>
        <dd>{state.pc.port}</dd>
      </dl>
    </div>
  );
}
