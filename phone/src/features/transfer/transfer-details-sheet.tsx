import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { getTransferErrorText, getTransferStatusText } from '@pc-mouse-control/presentation/transfer-text';
import { isTransferActive } from '@pc-mouse-control/protocol/transfer/transfer';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { listRowActions } from './transfer-item';

/** Laying out a text of the maximum length takes Android seconds. Copy always takes the whole text. */
const MAX_PREVIEW_LENGTH = 5_000;

interface TransferDetailsSheetProps {
  id: string;
  onDismiss(): void;
}

export const TransferDetailsSheet = observer(function TransferDetailsSheet(
  props: TransferDetailsSheetProps,
): ReactNode {
  const { id, onDismiss } = props;
  const { transfers } = useStores();
  const row = transfers.list.getRow(id);
  if (row === undefined) return null;

  const context = transfers.getContext(row.peerId);
  const errorText = getTransferErrorText(row, context);
  const text = transfers.getText(id);
  const dismissAfter = (runAction: () => void) => (): void => {
    runAction();
    onDismiss();
  };
  return (
    <Sheet title={text === null ? row.name : formatCount(text.length, 'character')} onDismiss={onDismiss}>
      <View style={styles.status}>
        <Text color="onSurfaceVariant">{getTransferStatusText(row, context)}</Text>
        {errorText !== null && <Text color="error">{errorText}</Text>}
      </View>
      <ButtonRow align="flex-start">
        {listRowActions(row, transfers).map((action, index) => (
          <Button
            {...action}
            key={action.label}
            variant={index === 0 ? 'filled' : 'tonal'}
            onPress={dismissAfter(action.onPress)}
          />
        ))}
        {!isTransferActive(row) && (
          <Button
            variant="outlined"
            label="Remove from list"
            onPress={dismissAfter(() => void transfers.removeTransfer(id))}
          />
        )}
      </ButtonRow>
      {text !== null && (
        <Card>
          <Text selectable>{text.slice(0, MAX_PREVIEW_LENGTH)}</Text>
          {text.length > MAX_PREVIEW_LENGTH && <Text color="onSurfaceVariant">Copy the text to get all of it.</Text>}
        </Card>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({ status: { gap: SPACING.xs } });
