import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { formatProgress } from '@pc-mouse-control/presentation/transfer-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';

export const ActiveHeader = observer(function ActiveHeader({ onCancelAll }: { onCancelAll(): void }): ReactNode {
  const { totals } = useStores().transfers;
  const hasSeveral = totals.activeCount > 1;
  return (
    <View style={hasSeveral ? styles.headerWithButtons : styles.header}>
      <SectionHeader
        title={hasSeveral ? `Active · ${formatCount(totals.activeCount, 'file')}` : 'Active'}
        trailing={hasSeveral && <Button variant="text" label="Cancel all" onPress={onCancelAll} />}
      />
      {hasSeveral && (
        <View style={styles.totals}>
          <Text color="onSurfaceVariant">{formatProgress(totals)}</Text>
        </View>
      )}
    </View>
  );
});

export const EarlierHeader = observer(function EarlierHeader({ onClear }: { onClear(): void }): ReactNode {
  const { transfers } = useStores();
  const buttons = (
    <ButtonRow>
      {transfers.list.retryableCount > 1 && (
        <Button variant="text" label="Retry all" onPress={() => transfers.retryAllTransfers()} />
      )}
      <Button variant="text" label="Clear" onPress={onClear} />
    </ButtonRow>
  );
  return (
    <View style={styles.headerWithButtons}>
      <SectionHeader title="Earlier" trailing={buttons} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl },
  headerWithButtons: { paddingTop: SPACING.md },
  totals: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md, pointerEvents: 'none' },
});
