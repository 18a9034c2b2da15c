import { ignoreError, type Transfer } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferHistory } from '@pc-mouse-control/protocol/transfer/transfer-history';
import type { FileAccess } from '../../platform/files';

function getNeededSourceUri(transfer: Transfer | undefined): string | null {
  return transfer?.direction === 'send' && transfer.state !== 'done' ? transfer.localUri : null;
}

/** Releases a source once no transfer can send it again, because Android limits an app's persisted grants. */
export function releaseUnusedSources(history: TransferHistory, fileAccess: FileAccess): void {
  const useCountsByUri = new Map<string, number>();
  const changeUseCount = (uri: string | null, difference: number): void => {
    if (uri === null) return;
    const useCount = (useCountsByUri.get(uri) ?? 0) + difference;
    if (useCount > 0) return void useCountsByUri.set(uri, useCount);
    useCountsByUri.delete(uri);
    fileAccess.releaseSource(uri).catch(ignoreError);
  };
  history.events.on('change', (transfer, previous) => {
    changeUseCount(getNeededSourceUri(transfer), 1);
    changeUseCount(getNeededSourceUri(previous), -1);
  });
  history.events.on('remove', (transfer) => changeUseCount(getNeededSourceUri(transfer), -1));
}
