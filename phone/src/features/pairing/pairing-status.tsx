import { describePairingFailure, type ProblemText } from '@pc-mouse-control/presentation/connection-text';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Text } from '../../ui/text';
import type { PairingError, PairingStore } from './pairing-store';

function describeError(error: PairingError): ProblemText {
  switch (error.kind) {
    case 'invalidCode':
      return { title: 'The code has 6 digits', advice: 'Enter all of them as the PC shows them.' };
    case 'saveFailed':
      return { title: 'The pairing couldn’t be saved', advice: 'Free some space on this phone, then use a new code.' };
    default:
      return describePairingFailure(error);
  }
}

function describeStatus({ lockoutSeconds, error, phase }: PairingStore): ProblemText | null {
  if (lockoutSeconds > 0) return { title: 'Too many attempts', advice: `Try again in ${lockoutSeconds} s.` };
  if (error) return describeError(error);
  if (phase !== 'awaitingPcConfirmation') return null;
  return { title: 'Confirm on the PC', advice: 'It asks whether to replace this phone’s earlier pairing.' };
}

/** Keeps its height while empty, so that nothing moves when a message appears. */
export const PairingStatus = observer(function PairingStatus(): ReactNode {
  const { pairing } = useStores();
  const status = describeStatus(pairing);
  return (
    <View style={styles.status}>
      <Text
        accessibilityLiveRegion="polite"
        variant="rowTitle"
        color={pairing.phase === 'enteringCode' ? 'error' : 'primary'}
        isCentered
      >
        {status?.title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {status?.advice}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ status: { minHeight: 68, marginTop: -SPACING.sm, gap: SPACING.xs } });
