import { mdiClose, mdiContentCopy, mdiOpenInNew, mdiRefresh } from '@mdi/js';
import { SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import { getProgressFraction, splitFileName } from '@pc-mouse-control/presentation/transfer-text';
import { getTransferErrorText, getTransferStatusText } from '@pc-mouse-control/presentation/transfer-text';
import { isTransferActive, isTransferRetryable, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { IconButton, type Action } from '../../ui/button';
import { getGroupItemStyle } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TransferIcon } from './transfer-icon';
import type { TransferStore } from './transfer-store';

/** Returns what can be done with `row`, the most likely action first. */
export function listRowActions(row: TransferRow, transfers: TransferStore): Required<Action>[] {
  const { id } = row;
  if (isTransferActive(row)) return [{ label: 'Cancel', icon: mdiClose, onPress: () => transfers.cancelTransfer(id) }];
  const actions: Required<Action>[] = [];
  if (isTransferRetryable(row)) {
    actions.push({ label: 'Retry', icon: mdiRefresh, onPress: () => transfers.retryTransfer(id) });
  } else if (row.kind === 'file' && row.direction === 'receive') {
    actions.push({ label: 'Open', icon: mdiOpenInNew, onPress: () => void transfers.openFile(id) });
  }
  if (row.linkUrl !== null) {
    actions.push({ label: 'Open link', icon: mdiOpenInNew, onPress: () => void transfers.openLink(id) });
  }
  if (row.kind === 'text') {
    actions.push({ label: 'Copy', icon: mdiContentCopy, onPress: () => void transfers.copyText(id) });
  }
  return actions;
}

function TransferName({ row }: { row: TransferRow }): ReactNode {
  const { head, tail } = row.kind === 'file' ? splitFileName(row.name) : { head: row.name, tail: '' };
  return (
    <View style={styles.name}>
      <Text variant="rowTitle" numberOfLines={1}>
        {head}
      </Text>
      {tail !== '' && (
        <Text variant="rowTitle" numberOfLines={1} style={styles.nameTail}>
          {tail}
        </Text>
      )}
    </View>
  );
}

interface TransferItemProps {
  id: string;
  isFirst: boolean;
  isLast: boolean;
  onShowDetails(id: string): void;
}

/** Observes only its own row, so progress renders nothing else. */
export const TransferItem = observer(function TransferItem(props: TransferItemProps): ReactNode {
  const { id, isFirst, isLast, onShowDetails } = props;
  const { transfers } = useStores();
  const backgroundColor = useColors().surfaceContainer;
  const row = transfers.list.getRow(id);
  if (row === undefined) return null;

  const context = transfers.getContext(row.peerId);
  const statusText = getTransferStatusText(row, context);
  const errorText = getTransferErrorText(row, context);
  const [action] = listRowActions(row, transfers);
  const index = isFirst ? 0 : 1;
  return (
    <View style={[styles.item, { backgroundColor }, getGroupItemStyle(index, index + (isLast ? 1 : 2))]}>
      <View style={styles.summary}>
        <Touchable
          accessibilityHint={`${row.direction === 'send' ? 'Outgoing' : 'Incoming'}. Shows details`}
          onPress={() => onShowDetails(id)}
          style={[styles.content, action && styles.contentBeforeAction]}
        >
          <TransferIcon row={row} />
          <View style={styles.texts}>
            <TransferName row={row} />
            <Text color="onSurfaceVariant" numberOfLines={3}>
              {statusText}
            </Text>
            {errorText !== null && <Text color="error">{errorText}</Text>}
          </View>
        </Touchable>
        {action && (
          <IconButton
            {...action}
            label={`${action.label} ${row.name}`}
            color={isTransferActive(row) ? 'onSurfaceVariant' : 'primary'}
          />
        )}
      </View>
      {row.state === 'running' && (
        <View style={styles.progress}>
          <ProgressBar fraction={getProgressFraction(row)} label={`Progress of ${row.name}`} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { borderRadius: SPACING.xs, overflow: 'hidden' },
  summary: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  texts: { flex: 1 },
  name: { flexDirection: 'row' },
  nameTail: { flexShrink: 0, maxWidth: '75%' },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
