import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { computeTotals, formatProgress, getProgressFraction } from '@pc-mouse-control/presentation/transfer-text';
import { isTransferActive, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/status';
import { useCompanion } from '../context';
import { describeCommandFailure } from '../problem-text';
import type { PageName } from '../shell/navigation-rail';
import { readDroppedFiles } from './read-dropped-files';
import { SendPanel } from './send-panel';
import { TransferList } from './transfer-list';
import { useFileDrop } from './use-file-drop';

function TotalProgress({ rows }: { rows: TransferRow[] }): ReactNode {
  const totals = computeTotals(rows);
  if (totals.activeCount === 0) return null;
  return (
    <div className="total-progress">
      <div className="line">
        <strong className="grow">{formatCount(totals.activeCount, 'item')} to go</strong>
        {formatProgress(totals)}
      </div>
      <progress aria-label="All transfers" value={getProgressFraction(totals)} />
    </div>
  );
}

function useCloseConfirmation(isNeeded: boolean): void {
  useEffect(() => {
    if (!isNeeded) return;
    const askBeforeClosing = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeClosing);
    return () => window.removeEventListener('beforeunload', askBeforeClosing);
  }, [isNeeded]);
}

/** Stays mounted while hidden, so that it keeps typed text and accepts a drop on any page. */
export function TransfersPage({
  isVisible,
  onNavigate,
}: {
  isVisible: boolean;
  onNavigate(name: PageName): void;
}): ReactNode {
  const { state, connection, showMessage } = useCompanion();
  const rows = useSyncExternalStore(connection.subscribe, () => connection.snapshot.transferRows);
  const [chosenPeerId, setChosenPeerId] = useState<string | null>(null);
  const destinations = state.transferPeers.filter(({ isDestination }) => isDestination);
  const destination =
    destinations.find(({ peerId }) => peerId === chosenPeerId) ??
    destinations.find(({ isConnected }) => isConnected) ??
    destinations[0];

  const sendFiles = async (files: File[]): Promise<void> => {
    if (destination === undefined) return showMessage('Add a device first, then drop the files again.');
    const result = await connection.uploads.offerFiles(destination.peerId, files);
    if (!result.isSuccess) showMessage(describeCommandFailure(result));
  };
  const sendDroppedFiles = async (dataTransfer: DataTransfer): Promise<void> => {
    const { files, unreadableCount } = await readDroppedFiles(dataTransfer);
    if (unreadableCount > 0) showMessage(`${formatCount(unreadableCount, 'item')} couldn’t be read and won’t be sent.`);
    else if (files.length === 0) showMessage('That folder has no files.');
    await sendFiles(files);
  };
  const isDraggingFiles = useFileDrop(() => onNavigate('Transfers'), sendDroppedFiles);
  useCloseConfirmation(
    connection.uploads.hasOfferedFiles && rows.some((row) => row.direction === 'send' && isTransferActive(row)),
  );

  return (
    <div className="transfers" hidden={!isVisible}>
      <header>
        <h1 className="grow">Transfers</h1>
        {destinations.length > 1 && (
          <label className="line secondary">
            Send to
            <select value={destination?.peerId} onChange={(event) => setChosenPeerId(event.target.value)}>
              {destinations.map(({ peerId, name, isConnected }) => (
                <option key={peerId} value={peerId}>
                  {isConnected ? name : `${name} (offline)`}
                </option>
              ))}
            </select>
          </label>
        )}
      </header>
      {destination && <SendPanel destination={destination} isDraggingFiles={isDraggingFiles} onFiles={sendFiles} />}
      {rows.length > 0 ? (
        isVisible && <TransferList rows={rows} />
      ) : (
        <EmptyState
          illustration="transfers"
          title="No transfers yet"
          message={destination ? 'What you send and receive appears here.' : 'Pair a device to send it files and text.'}
        >
          {!destination && <Button onClick={() => onNavigate('Devices')}>Go to Devices</Button>}
        </EmptyState>
      )}
      <TotalProgress rows={rows} />
    </div>
  );
}
