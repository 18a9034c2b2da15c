import { mdiCellphone, mdiMonitor, mdiMonitorCellphone } from '@mdi/js';
import { EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStores } from '../../ui/app-context';
import { CardGroup } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export const LayoutSettings = observer(function LayoutSettings(): ReactNode {
  const { layout, session } = useStores();
  const pc = session.isConnected ? session.pc : null;
  return (
    <Section title="Sharing layout">
      <CardGroup>
        {pc === null ? (
          <Row
            icon={mdiMonitorCellphone}
            iconTone="neutral"
            title="No PC connected"
            description="Connect a PC to see the other PCs and phones that share its mouse."
          />
        ) : (
          <Row icon={mdiCellphone} title="This phone" description={`${EDGE_LABELS[pc.edge]} edge`} />
        )}
        {layout.peers.map(({ hostId, name, kind, position }) => (
          <Row
            key={hostId}
            icon={kind === 'pc' ? mdiMonitor : mdiCellphone}
            iconTone="neutral"
            title={name}
            maxTitleLines={2}
            description={`${kind === 'pc' ? 'PC' : 'Android'} · ${EDGE_LABELS[position]} edge`}
          />
        ))}
      </CardGroup>
    </Section>
  );
});
