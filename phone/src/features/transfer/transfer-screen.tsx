import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { useStores } from '../../ui/app-context';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { EmptyState } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SendTextSheet } from './send-text-sheet';
import { TransferDetailsSheet } from './transfer-details-sheet';
import { TransferHeader } from './transfer-header';
import { TransferItem } from './transfer-item';
import { ActiveHeader, EarlierHeader } from './transfer-section-headers';

/** The number of viewport heights whose rows stay mounted. */
const LIST_WINDOW_SIZE = 7;

type OpenOverlay = { kind: 'sendText' | 'confirmCancelAll' | 'confirmClear' } | { kind: 'details'; id: string } | null;

export const TransferScreen = observer(function TransferScreen(): ReactNode {
  const { transfers } = useStores();
  const { activeIds, earlierIds } = transfers.list;
  const [overlay, setOverlay] = useState<OpenOverlay>(null);
  const closeOverlay = (): void => setOverlay(null);
  const showDetails = useCallback((id: string) => setOverlay({ kind: 'details', id }), []);
  const sections = [
    { key: 'active', data: activeIds },
    { key: 'earlier', data: earlierIds },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      title="Transfer"
      subtitle={transfers.connectedPc ? `With ${transfers.connectedPc.name}` : 'Not connected'}
      isList
    >
      <SectionList
        sections={sections}
        keyExtractor={(id) => id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={<TransferHeader onSendText={() => setOverlay({ kind: 'sendText' })} />}
        ListEmptyComponent={
          <EmptyState
            illustration="transfers"
            title="No transfers yet"
            message="Send from here, share from any app, or drop files on the PC app."
          />
        }
        renderSectionHeader={({ section }) =>
          section.key === 'active' ? (
            <ActiveHeader onCancelAll={() => setOverlay({ kind: 'confirmCancelAll' })} />
          ) : (
            <EarlierHeader onClear={() => setOverlay({ kind: 'confirmClear' })} />
          )
        }
        renderItem={({ item, index, section }) => (
          <TransferItem
            id={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onShowDetails={showDetails}
          />
        )}
      />
      {overlay?.kind === 'sendText' && <SendTextSheet onDismiss={closeOverlay} />}
      {overlay?.kind === 'details' && <TransferDetailsSheet id={overlay.id} onDismiss={closeOverlay} />}
      {overlay?.kind === 'confirmCancelAll' && (
        <ConfirmDialog
          title={`Cancel ${formatCount(activeIds.length, 'transfer')}?`}
          message="Unfinished files start from the beginning if you retry them."
          confirmLabel="Cancel transfers"
          cancelLabel="Keep going"
          onCancel={closeOverlay}
          onConfirm={() => {
            transfers.cancelAllTransfers();
            closeOverlay();
          }}
        />
      )}
      {overlay?.kind === 'confirmClear' && (
        <ConfirmDialog
          title="Clear the list?"
          message="Received files stay on this phone. Text in the list is deleted."
          confirmLabel="Clear list"
          isDestructive
          onCancel={closeOverlay}
          onConfirm={() => {
            void transfers.clearEarlierTransfers();
            closeOverlay();
          }}
        />
      )}
    </Screen>
  );
});
