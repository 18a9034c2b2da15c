import { createNanoEvents } from 'nanoevents';
import { Timer, type Scheduler } from '../scheduler';
import type { Transfer } from './transfer';
import type { TransferHistory } from './transfer-history';

export const BATCH_END_DELAY_MS = 1_000;

export interface TransferBatch {
  sentCount: number;
  receivedCount: number;
  failedCount: number;
  doneByteCount: number;
  lastTransfer: Transfer;
}

/** Groups the results of consecutive transfers, so that 500 files cause one notification. */
export class BatchTracker {
  /** `batch` is `null` when every transfer was cancelled or interrupted. */
  readonly events = createNanoEvents<{ runStart(): void; batchEnd(batch: TransferBatch | null): void }>();
  readonly runningIds = new Set<string>();
  /** The results so far. */
  batch: TransferBatch | null = null;
  private readonly endTimer: Timer;
  private readonly unsubscribers: (() => void)[];

  /** Create it after `history` has loaded. */
  constructor(history: TransferHistory, scheduler: Scheduler) {
    this.endTimer = new Timer(scheduler);
    this.unsubscribers = [
      history.events.on('change', (transfer, previous) => {
        if (transfer.state !== previous?.state) this.handleStateChange(transfer, previous);
      }),
      history.events.on('remove', ({ id }) => {
        if (this.runningIds.delete(id)) this.scheduleEnd();
      }),
    ];
  }

  /** Forgets the results so far. */
  discardBatch(): void {
    this.batch = null;
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.endTimer.cancel();
  }

  private handleStateChange(transfer: Transfer, previous: Transfer | undefined): void {
    const { id, state, kind, direction } = transfer;
    if (state === 'running') {
      this.runningIds.add(id);
      if (this.runningIds.size === 1) this.events.emit('runStart');
      return;
    }
    // The sender of a text sees its result at once, unless it fails after it was shown as done.
    const isAlreadyShown = kind === 'text' && direction === 'send' && previous?.state !== 'done';
    const isResult = (state === 'done' || state === 'failed') && !isAlreadyShown;
    if (isResult) this.countResult(transfer);
    if (this.runningIds.delete(id) || isResult) this.scheduleEnd();
  }

  private countResult(transfer: Transfer): void {
    const batch = this.batch ?? { sentCount: 0, receivedCount: 0, failedCount: 0, doneByteCount: 0 };
    if (transfer.state === 'failed') batch.failedCount += 1;
    else if (transfer.direction === 'send') batch.sentCount += 1;
    else batch.receivedCount += 1;
    if (transfer.state === 'done') batch.doneByteCount += transfer.sizeBytes;
    this.batch = { ...batch, lastTransfer: transfer };
  }

  private scheduleEnd(): void {
    if (this.runningIds.size > 0) return;
    this.endTimer.start(BATCH_END_DELAY_MS, () => {
      if (this.runningIds.size > 0) return;
      const { batch } = this;
      this.batch = null;
      this.events.emit('batchEnd', batch);
    });
  }
}
