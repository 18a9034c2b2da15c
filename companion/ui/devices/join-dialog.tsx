import { mdiMonitor } from '@mdi/js';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import { useState, type FormEvent, type ReactNode } from 'react';
import type { CommandFailure } from '../../src/window/window-api';
import { Button } from '../components/button';
import { Dialog } from '../components/dialog';
import { EdgeField, TextField } from '../components/fields';
import { Icon } from '../components/graphics';
import { useCompanion } from '../context';
import { describeCommandFailure } from '../problem-text';

const CODE_REASONS = new Set(['invalidCode', 'badCode', 'expired', 'declined']);
const SUBMIT_LABELS = { idle: 'Join', pairing: 'Joining…', confirming: 'Confirm on the other PC…' };

export function JoinDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { state, connection } = useCompanion();
  const [address, setAddress] = useState('');
  const [code, setCode] = useState('');
  const [edge, setEdge] = useState<Edge>('right');
  const [failure, setFailure] = useState<CommandFailure | null>(null);
  const errorText = failure && describeCommandFailure(failure);
  const isCodeError = failure !== null && CODE_REASONS.has(failure.reason);

  const joinPc = async (event: FormEvent): Promise<void> => {
    event.preventDefault();
    setFailure(null);
    const result = await connection.sendCommand({ type: 'joinPc', address, code, edge });
    if (result.isSuccess) onDismiss();
    else setFailure(result);
  };

  return (
    <Dialog title="Join a PC" isWide onDismiss={onDismiss}>
      <p className="secondary">
        Use another PC’s mouse and keyboard on this one. Choose “Add device” on that PC to get its code.
      </p>
      <form className="stack" onSubmit={joinPc}>
        {state.discoveredPcs.length > 0 && (
          <div role="group" aria-label="Found on this network" className="suggestions">
            {state.discoveredPcs.map((pc) => (
              <button
                key={pc.hostId}
                type="button"
                aria-pressed={pc.address === address}
                onClick={() => setAddress(pc.address)}
              >
                <Icon path={mdiMonitor} size={18} />
                <span className="truncated">{pc.name}</span>
              </button>
            ))}
          </div>
        )}
        <TextField
          label="Address"
          placeholder="192.168.1.20"
          value={address}
          error={isCodeError ? null : errorText}
          onChange={(event) => setAddress(event.target.value)}
        />
        <TextField
          label="Pairing code"
          inputMode="numeric"
          value={code}
          error={isCodeError ? errorText : null}
          onChange={(event) => setCode(event.target.value)}
        />
        <EdgeField label="This PC sits on its" edge={edge} onChange={setEdge} />
        <div className="actions">
          <Button variant="text" onClick={onDismiss}>
            Cancel
          </Button>
          <Button type="submit" disabled={state.joinStep !== 'idle'}>
            {SUBMIT_LABELS[state.joinStep]}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
