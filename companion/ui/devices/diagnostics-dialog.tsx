import { mdiAlertCircleOutline, mdiCheck, mdiInformationOutline } from '@mdi/js';
import { formatRoundTrip } from '@pc-mouse-control/presentation/formatters';
import { useEffect, type ReactNode } from 'react';
import type { HostProblem } from '../../src/features/diagnostics/diagnosis';
import { getNoticeText } from '../../src/features/notices/notice';
import type { WindowDevice, WindowJoinedPc, WindowState } from '../../src/window/window-api';
import { Button } from '../components/button';
import { Dialog } from '../components/dialog';
import { IconBadge } from '../components/graphics';
import { Banner } from '../components/status';
import { useCompanion } from '../context';
import { HOST_PROBLEM_TEXT, JOIN_PROBLEM_TEXT } from '../problem-text';

const STEP_ICONS = { success: mdiCheck, neutral: mdiInformationOutline, error: mdiAlertCircleOutline };

interface Step {
  tone: keyof typeof STEP_ICONS;
  title: string;
  advice: string;
}

function describeConnected(roundTripMs: number | null): string {
  return roundTripMs === null ? 'Connected' : `Connected, round trip ${formatRoundTrip(roundTripMs)}`;
}

function getHostSteps({ pc, diagnostics }: WindowState): Step[] {
  const hasNone = (...problems: HostProblem[]): boolean =>
    !problems.some((problem) => diagnostics.problems.includes(problem));
  const steps: Step[] = [];
  if (hasNone('noLocalNetwork', 'loopbackOnly'))
    steps.push({ tone: 'success', title: 'On a local network', advice: `${pc.hosts.join(', ')}, TCP port ${pc.port}` });
  if (hasNone('discoveryUnavailable'))
    steps.push({ tone: 'success', title: 'Answering discovery', advice: `UDP port ${diagnostics.discoveryPort}` });
  if (!diagnostics.isFirewallChecked) {
    steps.push({
      tone: 'neutral',
      title: 'Firewall not checked',
      advice: `If you use one, allow TCP port ${pc.port} and UDP port ${diagnostics.discoveryPort}.`,
    });
  } else if (hasNone('publicProfile', 'blockRule')) {
    steps.push({ tone: 'success', title: 'Windows Firewall', advice: 'No block found' });
  }
  return steps;
}

function getDeviceStep({ name, state, controlProblem, roundTripMs }: WindowDevice): Step {
  if (state === 'offline')
    return { tone: 'neutral', title: name, advice: 'Offline. Its own connection check names the failing step.' };
  if (controlProblem) return { tone: 'error', title: name, advice: getNoticeText(controlProblem, name) };
  return { tone: 'success', title: name, advice: describeConnected(roundTripMs) };
}

function getJoinedPcStep({ name, state, problem, isDiscovered, roundTripMs }: WindowJoinedPc): Step {
  if (problem)
    return {
      tone: 'error',
      title: `${name}: ${JOIN_PROBLEM_TEXT[problem].title}`,
      advice: JOIN_PROBLEM_TEXT[problem].advice,
    };
  if (state !== 'connected') return { tone: 'neutral', title: name, advice: 'Connecting…' };
  if (isDiscovered) return { tone: 'success', title: name, advice: describeConnected(roundTripMs) };
  return {
    tone: 'neutral',
    title: name,
    advice: `${describeConnected(roundTripMs)}. Discovery is blocked, so a new address won’t be found.`,
  };
}

export function HostProblemBanner({ problem }: { problem: HostProblem }): ReactNode {
  const { runCommand } = useCompanion();
  const { title, advice } = HOST_PROBLEM_TEXT[problem];
  return (
    <Banner icon={mdiAlertCircleOutline} tone="error" title={title} message={advice}>
      {(problem === 'publicProfile' || problem === 'blockRule') && (
        <Button variant="outlined" onClick={() => runCommand({ type: 'openFirewallSettings', problem })}>
          Open settings
        </Button>
      )}
    </Banner>
  );
}

export function DiagnosticsDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { state, connection, runCommand } = useCompanion();
  const steps = [...getHostSteps(state), ...state.devices.map(getDeviceStep), ...state.joinedPcs.map(getJoinedPcStep)];
  useEffect(() => void connection.sendCommand({ type: 'refreshDiagnostics' }), [connection]);
  return (
    <Dialog title="Connection check" isWide onDismiss={onDismiss}>
      {state.diagnostics.problems.map((problem) => (
        <HostProblemBanner key={problem} problem={problem} />
      ))}
      <ul className="stack">
        {steps.map(({ tone, title, advice }, index) => (
          <li key={index} className="line">
            <IconBadge path={STEP_ICONS[tone]} tone={tone} />
            <div className="grow">
              <strong>{title}</strong>
              <p className="secondary">{advice}</p>
            </div>
          </li>
        ))}
      </ul>
      <div className="actions">
        <Button variant="text" onClick={() => runCommand({ type: 'refreshDiagnostics' })}>
          Check again
        </Button>
        <Button variant="tonal" onClick={onDismiss}>
          Done
        </Button>
      </div>
    </Dialog>
  );
}
