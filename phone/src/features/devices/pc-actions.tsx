import { mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import { MAX_DEVICE_NAME_LENGTH } from '@pc-mouse-control/protocol/limits';
import { useState, type ReactNode } from 'react';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Dialog, Sheet } from '../../ui/overlay';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { getDisplayName } from './devices-store';

interface PcActionsProps {
  pc: PairedPc;
  onClose(): void;
}

function RenameDialog({ pc, onClose }: PcActionsProps): ReactNode {
  const { devices } = useStores();
  const [alias, setAlias] = useState(getDisplayName(pc));
  const saveAlias = (): void => {
    void devices.renamePc(pc.id, alias === pc.name ? '' : alias);
    onClose();
  };
  return (
    <Dialog title="Rename PC" onDismiss={onClose}>
      <TextField
        label="Name"
        helperText="Leave it empty to use the PC’s own name."
        autoFocus
        selectTextOnFocus
        maxLength={MAX_DEVICE_NAME_LENGTH}
        returnKeyType="done"
        value={alias}
        onChangeText={setAlias}
        onSubmitEditing={saveAlias}
      />
      <ButtonRow>
        <Button variant="text" label="Cancel" onPress={onClose} />
        <Button label="Save" onPress={saveAlias} />
      </ButtonRow>
    </Dialog>
  );
}

/** The Rename and Forget menu, and the dialog that follows it. */
export function PcActions({ pc, onClose }: PcActionsProps): ReactNode {
  const { devices } = useStores();
  const [step, setStep] = useState<'menu' | 'rename' | 'forget'>('menu');
  const forgetPc = (): void => {
    void devices.forgetPc(pc.id);
    onClose();
  };
  if (step === 'rename') return <RenameDialog pc={pc} onClose={onClose} />;
  if (step === 'forget') {
    return (
      <ConfirmDialog
        title={`Forget ${getDisplayName(pc)}?`}
        message="Its pairing and transfer list are deleted from this phone. To use it again, you pair with a new code."
        confirmLabel="Forget"
        isDestructive
        onConfirm={forgetPc}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={getDisplayName(pc)} onDismiss={onClose}>
      <CardGroup>
        <Row icon={mdiPencilOutline} title="Rename" onPress={() => setStep('rename')} />
        <Row
          icon={mdiDeleteOutline}
          iconTone="error"
          title="Forget"
          titleColor="error"
          onPress={() => setStep('forget')}
        />
      </CardGroup>
    </Sheet>
  );
}
