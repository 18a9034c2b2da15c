import {
  mdiAlertCircle,
  mdiAlertOutline,
  mdiCheckCircle,
  mdiMinusCircleOutline,
  mdiRefresh,
  mdiSpeedometer,
} from '@mdi/js';
import { formatRoundTrip } from '@pc-mouse-control/presentation/formatters';
import { SPACING, type ColorRole } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { Card, CardGroup, GroupItem } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { getDisplayName } from '../devices/devices-store';
import type { DiagnosticStep, DiagnosticStepName } from './diagnose-connection';
import { ProblemBanner } from './problem-banner';

const STEP_TITLES: Record<DiagnosticStepName, string> = {
  network: 'Local network',
  permission: 'Network permission',
  discovery: 'Finding the PC',
  port: 'Reaching the PC app',
  certificate: 'The PC’s identity',
  pairing: 'Pairing',
  service: 'Accessibility service',
};

const STATUS_APPEARANCES: Record<DiagnosticStep['status'], { label: string; color: ColorRole; icon?: string }> = {
  passed: { label: 'OK', color: 'success', icon: mdiCheckCircle },
  warning: { label: 'Limited', color: 'onSurfaceVariant', icon: mdiAlertOutline },
  failed: { label: 'Failed', color: 'error', icon: mdiAlertCircle },
  checking: { label: 'Checking', color: 'primary' },
  notChecked: { label: 'Not checked', color: 'onSurfaceVariant', icon: mdiMinusCircleOutline },
};

function StepItem({ name, status }: DiagnosticStep): ReactNode {
  const { label, color, icon } = STATUS_APPEARANCES[status];
  return (
    <GroupItem accessible style={styles.step}>
      {icon ? <Icon path={icon} color={color} /> : <Spinner size={24} />}
      <View style={styles.stepTexts}>
        <Text variant="rowTitle">{STEP_TITLES[name]}</Text>
        <Text variant="action" color={color}>
          {label}
        </Text>
      </View>
    </GroupItem>
  );
}

const RoundTripCard = observer(function RoundTripCard(): ReactNode {
  const { roundTripMs } = useStores().session;
  return (
    <Card accessible isFeatured color="primaryContainer" style={styles.roundTrip}>
      <Icon path={mdiSpeedometer} size={32} color="primary" />
      <Text variant="code" color="onPrimaryContainer" maxFontSizeMultiplier={1.5}>
        {roundTripMs === null ? '…' : formatRoundTrip(roundTripMs)}
      </Text>
      <Text color="onPrimaryContainer" isCentered>
        Round trip to the PC, live
      </Text>
    </Card>
  );
});

export const DiagnosticsScreen = observer(function DiagnosticsScreen({
  navigation,
}: ScreenProps<'Diagnostics'>): ReactNode {
  const { diagnostics, session } = useStores();
  useEffect(() => diagnostics.startLivePings(), [diagnostics]);
  const warning = diagnostics.steps.find(({ status }) => status === 'warning')?.problem;
  return (
    <Screen
      title="Diagnostics"
      subtitle={session.pc ? getDisplayName(session.pc) : undefined}
      onBack={navigation.goBack}
      footer={<Button variant="tonal" icon={mdiRefresh} label="Check again" onPress={() => diagnostics.checkAgain()} />}
    >
      {diagnostics.problem && <ProblemBanner problem={diagnostics.problem} tone="error" />}
      {session.isConnected && <RoundTripCard />}
      <Section title="Connection steps">
        <CardGroup>
          {diagnostics.steps.map((step) => (
            <StepItem key={step.name} {...step} />
          ))}
        </CardGroup>
        {warning && !diagnostics.problem && <ProblemBanner problem={warning} tone="neutral" />}
      </Section>
    </Screen>
  );
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  stepTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  roundTrip: { alignItems: 'center', gap: 0 },
});
