import type { DeviceKind } from '@pc-mouse-control/protocol/messages/fields';
import type { TransferBatch } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import { isTransferActive } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferFailureReason, TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { formatBytes, formatCount, formatDuration, formatSpeed } from './formatters';

const SEPARATOR = ' · ';
/** The extension and the end of the stem, which often holds a number or a date. */
const NAME_TAIL_LENGTH = 10;

/** Who is at the two ends of a transfer. */
export interface TransferContext {
  localKind: DeviceKind;
  peerName: string;
  isPeerConnected: boolean;
}

export interface TransferTotals {
  activeCount: number;
  sizeBytes: number;
  bytesDone: number;
  bytesPerSecond: number;
}

/** Returns a value from 0 to 1. */
export function getProgressFraction({ bytesDone, sizeBytes }: Pick<TransferRow, 'bytesDone' | 'sizeBytes'>): number {
  return sizeBytes === 0 ? 0 : Math.min(1, bytesDone / sizeBytes);
}

/** For example "12 MB of 1.2 GB · 24 MB/s · 50 s left". */
export function formatProgress(progress: Pick<TransferRow, 'bytesDone' | 'sizeBytes' | 'bytesPerSecond'>): string {
  const { bytesDone, sizeBytes, bytesPerSecond } = progress;
  const amount = `${formatBytes(bytesDone)} of ${formatBytes(sizeBytes)}`;
  if (!bytesPerSecond) return amount;
  const timeLeft = `${formatDuration(((sizeBytes - bytesDone) / bytesPerSecond) * 1000)} left`;
  return [amount, formatSpeed(bytesPerSecond), timeLeft].join(SEPARATOR);
}

/** Sums the queued and running rows. */
export function computeTotals(rows: readonly TransferRow[]): TransferTotals {
  const totals = { activeCount: 0, sizeBytes: 0, bytesDone: 0, bytesPerSecond: 0 };
  for (const row of rows.filter(isTransferActive)) {
    totals.activeCount += 1;
    totals.sizeBytes += row.sizeBytes;
    totals.bytesDone += row.bytesDone;
    totals.bytesPerSecond += row.bytesPerSecond ?? 0;
  }
  return totals;
}

/** Splits `name` so that a layout can shorten `head` and keep the extension visible. */
export function splitFileName(name: string): { head: string; tail: string } {
  const characters = [...name];
  if (characters.length <= 2 * NAME_TAIL_LENGTH) return { head: name, tail: '' };
  const lastCharacters = characters.slice(-NAME_TAIL_LENGTH).join('');
  const tail = lastCharacters.slice(lastCharacters.lastIndexOf(' ') + 1);
  // A layout would drop an ordinary space at the end of `head`.
  return { head: name.slice(0, name.length - tail.length).replace(/ $/, '\u00a0'), tail };
}

function getFailureText(reason: TransferFailureReason, isSend: boolean, context: TransferContext): string {
  const { peerName } = context;
  const receiverName = isSend ? peerName : context.localKind === 'android' ? 'this phone' : 'this PC';
  switch (reason) {
    case 'sourceMissing':
      return isSend
        ? 'The file was moved or deleted. Choose it again.'
        : `The file was moved or deleted on ${peerName}.`;
    case 'windowClosed':
      return isSend
        ? 'The window was closed. Drop the file here again to continue.'
        : `The window on ${peerName} was closed. Drop the file there again to continue.`;
    case 'directoryUnavailable':
      return `The receive folder on ${receiverName} can’t be used. Choose another in Settings.`;
    case 'diskFull':
      return `Not enough space on ${receiverName}.`;
    case 'ioError':
      return 'The file couldn’t be read or saved.';
    case 'hashMismatch':
      return 'The file was damaged on the way, so it wasn’t saved.';
    case 'sizeMismatch':
      return 'The file arrived with the wrong size, so it wasn’t saved.';
    case 'sourceChanged':
      return 'The file changed while it was being sent.';
    case 'notOffered':
      return `${peerName} no longer offers this file. Send it again from there.`;
    case 'retryUnsupported':
      return `The app on ${peerName} can’t repeat a file on request. Send it again from there.`;
    case 'connectionLost':
      return `The connection to ${peerName} was lost.`;
    case 'expired':
      return 'Not finished within 7 days.';
    case 'cancelledByPeer':
      return `Cancelled on ${peerName}`;
  }
}

/** The reason to show under a failed row; `null` in any other state. */
export function getTransferErrorText(row: TransferRow, context: TransferContext): string | null {
  if (row.state !== 'failed') return null;
  return getFailureText(row.failureReason ?? 'ioError', row.direction === 'send', context);
}

/** The line under a row's name: its size or kind, and its state in words. */
export function getTransferStatusText(row: TransferRow, context: TransferContext): string {
  const { peerName, isPeerConnected } = context;
  const isSend = row.direction === 'send';
  const size = row.kind === 'file' ? formatBytes(row.sizeBytes) : row.linkUrl === null ? 'Text' : 'Link';
  switch (row.state) {
    case 'queued':
      return [
        row.bytesDone > 0 ? formatProgress(row) : size,
        isPeerConnected ? 'Queued' : `Waiting for ${peerName}`,
      ].join(SEPARATOR);
    case 'running':
      return formatProgress(row);
    case 'done':
      return [size, isSend ? `Sent to ${peerName}` : `Received from ${peerName}`].join(SEPARATOR);
    case 'failed':
      return [size, 'Failed'].join(SEPARATOR);
    case 'cancelled':
      return [size, row.failureReason ? getFailureText(row.failureReason, isSend, context) : 'Cancelled'].join(
        SEPARATOR,
      );
  }
}

/** For example "Received a.pdf from Office-PC", or "Sent 12 items to Office-PC, 1 item failed". */
export function getBatchText(batch: TransferBatch, peerName: string): string {
  const { sentCount, receivedCount, failedCount, lastTransfer } = batch;
  const doneCount = sentCount + receivedCount;
  const isSingle = doneCount + failedCount === 1;
  const singleName = lastTransfer.kind === 'text' ? 'text' : lastTransfer.name;
  if (doneCount === 0) return `Couldn’t transfer ${isSingle ? singleName : formatCount(failedCount, 'item')}`;
  const subject = isSingle ? singleName : formatCount(doneCount, 'item');
  const failures = failedCount > 0 ? `, ${formatCount(failedCount, 'item')} failed` : '';
  if (sentCount === 0) return `Received ${subject} from ${peerName}${failures}`;
  return receivedCount === 0 ? `Sent ${subject} to ${peerName}${failures}` : `Transferred ${subject}${failures}`;
}
