import { mdiAlertCircleOutline, mdiCursorDefaultClickOutline } from '@mdi/js';
import { CONNECTION_FAILURE_TEXT, type ProblemText } from '@pc-mouse-control/presentation/connection-text';
import type { Tone } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import type { DiagnosticProblem } from './diagnose-connection';

type Remedy = 'openWifiSettings' | 'allowAccess' | 'addByIp' | 'tryAgain' | 'pairAgain' | 'setUpService';

const PROBLEMS: Record<DiagnosticProblem, ProblemText & { remedy: Remedy }> = {
  noLocalNetwork: {
    title: 'Not on the same network',
    advice: 'Join the Wi-Fi that your PC uses. The app then reconnects by itself.',
    remedy: 'openWifiSettings',
  },
  permissionDenied: { ...CONNECTION_FAILURE_TEXT.permissionDenied, remedy: 'allowAccess' },
  discoveryBlocked: {
    title: 'No PC answers the search',
    advice:
      'If the PC app is open, your router or a firewall blocks the search. Enter the address that the PC app shows.',
    remedy: 'addByIp',
  },
  portBlocked: {
    title: 'The PC’s firewall blocks this phone',
    advice: 'On the PC, allow Pc Mouse Control through the firewall and set the network to Private instead of Public.',
    remedy: 'tryAgain',
  },
  pcUnreachable: {
    title: CONNECTION_FAILURE_TEXT.timeout.title,
    advice:
      'Check that it is awake and on this network. A firewall, guest Wi-Fi or client isolation can also block it.',
    remedy: 'tryAgain',
  },
  vpnActive: {
    title: 'A VPN may be in the way',
    advice: 'Turn off this phone’s VPN, or let it allow local network traffic.',
    remedy: 'tryAgain',
  },
  companionNotRunning: { ...CONNECTION_FAILURE_TEXT.connectionRefused, remedy: 'tryAgain' },
  unexpectedPeer: { ...CONNECTION_FAILURE_TEXT.protocolError, remedy: 'tryAgain' },
  certificateChanged: { ...CONNECTION_FAILURE_TEXT.certificateChanged, remedy: 'pairAgain' },
  deviceRemoved: { ...CONNECTION_FAILURE_TEXT.deviceRemoved, remedy: 'pairAgain' },
  credentialsUnavailable: {
    title: 'The pairing key is missing',
    advice: 'Android can no longer read it. Choose “Add device” on the PC and pair again.',
    remedy: 'pairAgain',
  },
  serviceOff: {
    title: 'Accessibility service is off',
    advice: 'Turn it on so your PC’s mouse and keyboard work here.',
    remedy: 'setUpService',
  },
  serviceRestricted: {
    title: 'Accessibility service is off',
    advice: 'Android may have restricted it. Allowing it takes three short steps.',
    remedy: 'setUpService',
  },
};

function useRemedyActions(): Record<Remedy, Action> {
  const { network, setup, diagnostics, pairing, session } = useStores();
  const navigation = useAppNavigation();
  const pairAgain = (): void => {
    if (session.pc === null) return;
    pairing.beginPairingAgain(session.pc);
    navigation.navigate('Pair');
  };
  return {
    openWifiSettings: { label: 'Join Wi-Fi', onPress: () => network.openWifiSettings() },
    allowAccess: { label: 'Allow access', onPress: () => void setup.requestPermission('localNetwork') },
    addByIp: { label: 'Add by IP', onPress: () => navigation.navigate('AddByIp') },
    tryAgain: { label: 'Try again', onPress: () => diagnostics.checkAgain() },
    pairAgain: { label: 'Pair again', onPress: pairAgain },
    setUpService: { label: 'Set up', onPress: () => navigation.navigate('AccessibilitySetup') },
  };
}

interface ProblemBannerProps {
  problem: DiagnosticProblem;
  tone?: Tone;
  secondaryAction?: Action;
}

/** Names `problem` and offers its remedy. */
export function ProblemBanner({ problem, tone, secondaryAction }: ProblemBannerProps): ReactNode {
  const { title, advice, remedy } = PROBLEMS[problem];
  const isServiceProblem = remedy === 'setUpService';
  return (
    <Banner
      icon={isServiceProblem ? mdiCursorDefaultClickOutline : mdiAlertCircleOutline}
      tone={tone ?? (isServiceProblem ? 'neutral' : 'error')}
      title={title}
      message={advice}
      action={useRemedyActions()[remedy]}
      secondaryAction={secondaryAction}
    />
  );
}
