import { mdiLockOpenVariantOutline } from '@mdi/js';
import { CONNECTION_STATE_TEXT } from '@pc-mouse-control/presentation/connection-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores } from '../../ui/app-context';
import { Chip, ChipRow } from '../../ui/chip';

export function UnencryptedChip(): ReactNode {
  return <Chip tone="error" icon={mdiLockOpenVariantOutline} label="Not encrypted" />;
}

export const PcChips = observer(function PcChips({ pc }: { pc: PairedPc }): ReactNode {
  const { session } = useStores();
  return (
    <ChipRow>
      <Chip {...CONNECTION_STATE_TEXT[session.getPcState(pc.id)]} />
      {pc.protocolVersion === 1 && <UnencryptedChip />}
    </ChipRow>
  );
});
