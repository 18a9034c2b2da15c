import { isTransferActive, isTransferRetryable, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useMemo, useRef, type ReactNode } from 'react';
import { Button } from '../components/button';
import { useCompanion } from '../context';
import { TransferItem } from './transfer-item';

const ESTIMATED_ROW_HEIGHT = 68;

type ListItem = TransferRow | 'Active' | 'Earlier';

function createListItems(rows: TransferRow[]): ListItem[] {
  const activeRows = [
    ...rows.filter(({ state }) => state === 'running'),
    ...rows.filter(({ state }) => state === 'queued'),
  ];
  const earlierRows = rows.filter((row) => !isTransferActive(row)).reverse();
  return [
    ...(activeRows.length > 0 ? ['Active' as const] : []),
    ...activeRows,
    ...(earlierRows.length > 0 ? ['Earlier' as const] : []),
    ...earlierRows,
  ];
}

function ListHeader({
  title,
  hasRetryableRows,
}: {
  title: 'Active' | 'Earlier';
  hasRetryableRows: boolean;
}): ReactNode {
  const { runCommand } = useCompanion();
  return (
    <div className="line">
      <h2 className="section-title grow">{title}</h2>
      {title === 'Earlier' && hasRetryableRows && (
        <Button variant="text" onClick={() => runCommand({ type: 'retryAllTransfers' })}>
          Retry all
        </Button>
      )}
      <Button
        variant="text"
        onClick={() => runCommand({ type: title === 'Active' ? 'cancelAllTransfers' : 'clearTransfers' })}
      >
        {title === 'Active' ? 'Cancel all' : 'Clear'}
      </Button>
    </div>
  );
}

export function TransferList({ rows }: { rows: TransferRow[] }): ReactNode {
  const scrollRef = useRef<HTMLElement>(null);
  const items = useMemo(() => createListItems(rows), [rows]);
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    getItemKey: (index) => {
      const item = items[index]!;
      return typeof item === 'string' ? item : item.id;
    },
    overscan: 6,
  });
  return (
    <section ref={scrollRef} aria-label="Transfer list" className="transfer-list">
      <div style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => {
          const item = items[index]!;
          return (
            <div key={key} ref={virtualizer.measureElement} data-index={index} style={{ top: start }}>
              {typeof item === 'string' ? (
                <ListHeader title={item} hasRetryableRows={rows.some(isTransferRetryable)} />
              ) : (
                <TransferItem row={item} />
              )}
            </div>
          );
        })}
      </div>
    </section>
  );
}
