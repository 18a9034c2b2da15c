import { mdiLinkVariant, mdiPlus, mdiPower, mdiStethoscope } from '@mdi/js';
import type { Tone } from '@pc-mouse-control/presentation/tokens';
import { ILLUSTRATIONS } from '@pc-mouse-control/presentation/vectors/illustrations';
import { useState, type ReactNode } from 'react';
import type { WindowState } from '../../src/window/window-api';
import { Button } from '../components/button';
import { Dialog } from '../components/dialog';
import { DrawingView } from '../components/graphics';
import { Banner, Chip, EmptyState } from '../components/status';
import { useCompanion } from '../context';
import { DevicePanel } from './device-panel';
import { DiagnosticsDialog, HostProblemBanner } from './diagnostics-dialog';
import { JoinDialog } from './join-dialog';
import { LayoutEditor } from './layout-editor';
import { PairingCard } from './pairing-card';

function getSharingStatus({ isPaused, pointerOwner }: WindowState): { label: string; tone: Tone } {
  if (isPaused) return { label: 'Paused', tone: 'neutral' };
  return pointerOwner.kind === 'local'
    ? { label: 'Sharing on', tone: 'success' }
    : { label: 'Control active', tone: 'active' };
}

function AutostartOffer(): ReactNode {
  const { runCommand } = useCompanion();
  return (
    <Banner
      icon={mdiPower}
      tone="primary"
      title="Start when you sign in?"
      message="Your devices then connect by themselves."
    >
      <Button variant="text" onClick={() => runCommand({ type: 'setAutostart', isEnabled: false })}>
        No thanks
      </Button>
      <Button onClick={() => runCommand({ type: 'setAutostart', isEnabled: true })}>Turn on</Button>
    </Banner>
  );
}

function FirstRun(): ReactNode {
  const { pairing, pc } = useCompanion().state;
  if (pairing.kind === 'closed') {
    return (
      <EmptyState
        illustration="desk"
        title="No devices yet"
        message="Choose “Add device” to get a pairing code for your phone or another PC."
      />
    );
  }
  return (
    <section className="first-run">
      <div className="stack">
        <DrawingView drawing={ILLUSTRATIONS.desk} width={280} />
        <h2>Add your phone</h2>
        <ol className="steps">
          <li>Open Pc Mouse Control on the phone.</li>
          <li>Tap {pc.name} under “Discovered on network”.</li>
          <li>Enter the code.</li>
        </ol>
      </div>
      <PairingCard pairing={pairing} />
    </section>
  );
}

export function DevicesPage(): ReactNode {
  const { state, runCommand } = useCompanion();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [dialogName, setDialogName] = useState<'join' | 'diagnostics' | null>(null);
  const peerIds = [...state.devices.map(({ deviceId }) => deviceId), ...state.joinedPcs.map(({ hostId }) => hostId)];
  const activeId = peerIds.find((id) => id === selectedId) ?? peerIds[0];
  // Loopback is the user's own choice, so only the connection check mentions it.
  const hostProblem = state.diagnostics.problems.find((problem) => problem !== 'loopbackOnly');
  const closePairing = (): void => void runCommand({ type: 'closePairing' });

  return (
    <>
      <header>
        <h1>Devices</h1>
        {activeId !== undefined && <Chip {...getSharingStatus(state)} />}
        <div className="actions grow">
          <Button variant="text" icon={mdiStethoscope} onClick={() => setDialogName('diagnostics')}>
            Connection check
          </Button>
          <Button variant="tonal" icon={mdiLinkVariant} onClick={() => setDialogName('join')}>
            Join a PC
          </Button>
          <Button icon={mdiPlus} onClick={() => runCommand({ type: 'openPairing' })}>
            Add device
          </Button>
        </div>
      </header>
      {hostProblem && <HostProblemBanner problem={hostProblem} />}
      {state.autostart?.isOffered && <AutostartOffer />}
      {activeId === undefined ? (
        <FirstRun />
      ) : (
        <div className="desk">
          <LayoutEditor selectedId={activeId} onSelect={setSelectedId} />
          <DevicePanel selectedId={activeId} onSelect={setSelectedId} />
        </div>
      )}
      {activeId !== undefined && state.pairing.kind !== 'closed' && (
        <Dialog title="Add a device" onDismiss={closePairing}>
          <p className="secondary">Enter this code on the phone, or under “Join a PC” on another PC.</p>
          <PairingCard pairing={state.pairing} />
          <div className="actions">
            <Button variant="text" onClick={closePairing}>
              Cancel
            </Button>
          </div>
        </Dialog>
      )}
      {dialogName === 'join' && <JoinDialog onDismiss={() => setDialogName(null)} />}
      {dialogName === 'diagnostics' && <DiagnosticsDialog onDismiss={() => setDialogName(null)} />}
    </>
  );
}
