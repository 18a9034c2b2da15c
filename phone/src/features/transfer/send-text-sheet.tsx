import { mdiSendOutline } from '@mdi/js';
import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Sheet } from '../../ui/overlay';
import { TextField } from '../../ui/text-field';

function getDraftError(length: number, isConnected: boolean): string | null {
  if (length > MAX_TEXT_LENGTH)
    return `${formatCount(length - MAX_TEXT_LENGTH, 'character')} too many. Shorten the text.`;
  return isConnected ? null : 'No PC is connected. Your text is kept until you can send it.';
}

export const SendTextSheet = observer(function SendTextSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { transfers } = useStores();
  const uiPlatform = useUiPlatform();
  const { draftText, connectedPc } = transfers;
  const error = getDraftError(draftText.length, connectedPc !== null);
  const sendText = (): void => {
    if (!transfers.sendDraftText()) return;
    uiPlatform.performHaptic('success');
    onDismiss();
  };
  return (
    <Sheet title={connectedPc === null ? 'Send text' : `Send text to ${connectedPc.name}`} onDismiss={onDismiss}>
      <TextField
        label="Text or link"
        multiline
        autoFocus
        value={draftText}
        onChangeText={(text) => transfers.setDraftText(text)}
        helperText={`${draftText.length.toLocaleString('en-US')} of ${formatCount(MAX_TEXT_LENGTH, 'character')}`}
        error={error}
      />
      <ButtonRow>
        <Button variant="text" label="Close" onPress={onDismiss} />
        <Button label="Send" icon={mdiSendOutline} isDisabled={draftText === '' || error !== null} onPress={sendText} />
      </ButtonRow>
    </Sheet>
  );
});
