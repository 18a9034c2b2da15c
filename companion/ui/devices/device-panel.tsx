import { mdiMonitorArrowDown } from '@mdi/js';
import { CONNECTION_STATE_TEXT, EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { formatPastTime, formatRoundTrip } from '@pc-mouse-control/presentation/formatters';
import type { Tone } from '@pc-mouse-control/presentation/tokens';
import { useState, type ReactNode } from 'react';
import { getNoticeText } from '../../src/features/notices/notice';
import type { WindowCommand, WindowDevice, WindowJoinedPc } from '../../src/window/window-api';
import { Button } from '../components/button';
import { ConfirmDialog } from '../components/dialog';
import { EdgeField } from '../components/fields';
import { IconBadge } from '../components/graphics';
import { Chip } from '../components/status';
import { useCompanion } from '../context';
import { JOIN_PROBLEM_TEXT } from '../problem-text';
import { DEVICE_ICONS, DEVICE_STATE_TEXT } from './device-status';

export interface SelectionProps {
  selectedId: string;
  onSelect(id: string): void;
}

function Facts({ facts }: { facts: Record<string, string | null | undefined> }): ReactNode {
  return (
    <dl className="facts">
      {Object.entries(facts).flatMap(([term, value]) =>
        value ? [<dt key={term}>{term}</dt>, <dd key={`${term} value`}>{value}</dd>] : [],
      )}
    </dl>
  );
}

function UnpairButton({ label, name, command }: { label: string; name: string; command: WindowCommand }): ReactNode {
  const { runCommand } = useCompanion();
  const [isConfirming, setIsConfirming] = useState(false);
  const handleAnswer = (isConfirmed: boolean): void => {
    setIsConfirming(false);
    if (isConfirmed) void runCommand(command);
  };
  return (
    <>
      <Button variant="outlined" onClick={() => setIsConfirming(true)}>
        {label}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={`${label} ${name}?`}
          message="The connection ends now, and you need a new code to pair again."
          confirmLabel={label}
          onAnswer={handleAnswer}
        />
      )}
    </>
  );
}

function DeviceDetails({ device }: { device: WindowDevice }): ReactNode {
  const { deviceId, name, controlProblem, roundTripMs, screenSize, lastConnectedAtEpochMs } = device;
  const zone = useCompanion().state.layout.zones.find((candidate) => candidate.deviceId === deviceId);
  const isOffline = device.state === 'offline';
  return (
    <>
      {controlProblem && controlProblem !== 'viewing' && (
        <p className="error">{getNoticeText(controlProblem, name)}.</p>
      )}
      {isOffline && <p className="secondary">Open Pc Mouse Control on it, on the same network.</p>}
      <Facts
        facts={{
          Position: zone && `${EDGE_LABELS[zone.edge]} edge`,
          Address: device.host,
          'Round trip': roundTripMs === null ? null : formatRoundTrip(roundTripMs),
          Screen: screenSize && `${screenSize.width} × ${screenSize.height}`,
          'Last seen':
            isOffline && lastConnectedAtEpochMs !== null ? formatPastTime(lastConnectedAtEpochMs, Date.now()) : null,
        }}
      />
      <UnpairButton label="Remove" name={name} command={{ type: 'removeDevice', deviceId }} />
    </>
  );
}

function JoinedPcDetails({ pc }: { pc: WindowJoinedPc }): ReactNode {
  const { runCommand } = useCompanion();
  const { hostId, problem, roundTripMs } = pc;
  return (
    <>
      {problem && (
        <p className="error">
          {JOIN_PROBLEM_TEXT[problem].title}. {JOIN_PROBLEM_TEXT[problem].advice}
        </p>
      )}
      <Facts
        facts={{ Address: pc.address, 'Round trip': roundTripMs === null ? null : formatRoundTrip(roundTripMs) }}
      />
      <EdgeField
        label="This PC sits on its"
        edge={pc.edge}
        onChange={(edge) => runCommand({ type: 'setJoinedEdge', hostId, edge })}
      />
      {pc.state === 'failed' && (
        <Button variant="tonal" onClick={() => runCommand({ type: 'reconnectPc', hostId })}>
          Try again
        </Button>
      )}
      <UnpairButton label="Leave" name={pc.name} command={{ type: 'leavePc', hostId }} />
    </>
  );
}

interface PeerItemProps extends SelectionProps {
  id: string;
  name: string;
  icon: string;
  status: { label: string; tone: Tone };
  children: ReactNode;
}

function PeerItem({ id, name, icon, status, selectedId, onSelect, children }: PeerItemProps): ReactNode {
  const isSelected = id === selectedId;
  return (
    <li className="peer">
      <button aria-expanded={isSelected} onClick={() => onSelect(id)}>
        <IconBadge path={icon} tone={status.tone === 'neutral' ? 'neutral' : 'primary'} />
        <span className="grow">
          <strong className="truncated" title={name}>
            {name}
          </strong>
          <Chip {...status} />
        </span>
      </button>
      {isSelected && <div className="stack details">{children}</div>}
    </li>
  );
}

export function DevicePanel(selection: SelectionProps): ReactNode {
  const { devices, joinedPcs } = useCompanion().state;
  return (
    <div className="device-panel">
      {devices.length > 0 && (
        <ul aria-label="Paired devices" className="stack">
          {devices.map((device) => (
            <PeerItem
              key={device.deviceId}
              id={device.deviceId}
              name={device.name}
              icon={DEVICE_ICONS[device.kind]}
              status={DEVICE_STATE_TEXT[device.state]}
              {...selection}
            >
              <DeviceDetails device={device} />
            </PeerItem>
          ))}
        </ul>
      )}
      {joinedPcs.length > 0 && (
        <section className="stack">
          <h2 className="section-title">Can control this PC</h2>
          <ul className="stack">
            {joinedPcs.map((pc) => (
              <PeerItem
                key={pc.hostId}
                id={pc.hostId}
                name={pc.name}
                icon={mdiMonitorArrowDown}
                status={CONNECTION_STATE_TEXT[pc.state]}
                {...selection}
              >
                <JoinedPcDetails pc={pc} />
              </PeerItem>
            ))}
          </ul>
        </section>
      )}
    </div>
  );
}
