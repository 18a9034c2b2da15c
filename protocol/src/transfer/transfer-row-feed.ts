import { createNanoEvents } from 'nanoevents';
import { Timer, type Scheduler } from '../scheduler';
import type { Transfer, TransferRow } from './transfer';
import type { TransferHistory } from './transfer-history';

export const ROW_CHANGE_INTERVAL_MS = 100;
const RATE_SAMPLE_INTERVAL_MS = 500;
const RATE_SAMPLE_WEIGHT = 0.3;
const MAX_LINK_LENGTH = 2_000;
const LINK_PATTERN = /^https?:\/\/[^\s/\\"<>\p{C}][^\s"<>\p{C}]*$/iu;

export interface TransferRowsChange {
  /** New rows are in creation order, and belong after all others. */
  updatedRows: TransferRow[];
  removedIds: string[];
}

interface RateSample {
  atMs: number;
  bytesDone: number;
  bytesPerSecond: number | null;
}

/** Returns `text` when it is one `http:` or `https:` URL, and otherwise `null`. */
export function parseLinkUrl(text: string | null): string | null {
  if (text === null || text.length > MAX_LINK_LENGTH) return null;
  return LINK_PATTERN.test(text.trim()) ? text.trim() : null;
}

/** Presents the history as rows with a measured rate, and reports changes at most every `ROW_CHANGE_INTERVAL_MS`. */
export class TransferRowFeed {
  readonly events = createNanoEvents<{ rowsChange(change: TransferRowsChange): void }>();
  private readonly changedIds = new Set<string>();
  private readonly rateSamplesById = new Map<string, RateSample>();
  private readonly throttleTimer: Timer;
  private readonly unsubscribers: (() => void)[];

  constructor(
    private readonly history: TransferHistory,
    private readonly scheduler: Scheduler,
  ) {
    this.throttleTimer = new Timer(scheduler);
    this.unsubscribers = [
      history.events.on('change', (transfer, previous) => {
        this.measureRate(transfer, previous);
        this.markChanged(transfer.id);
      }),
      history.events.on('remove', ({ id }) => {
        this.rateSamplesById.delete(id);
        this.markChanged(id);
      }),
    ];
  }

  /** Oldest first. */
  getRows(): TransferRow[] {
    return this.history.listTransfers().map((transfer) => this.createRow(transfer));
  }

  /** Reports the pending changes now, for a user's action that should show at once. */
  flushChanges(): void {
    if (this.changedIds.size === 0) return;
    const change: TransferRowsChange = { updatedRows: [], removedIds: [] };
    for (const id of this.changedIds) {
      const transfer = this.history.getTransfer(id);
      if (transfer === undefined) change.removedIds.push(id);
      else change.updatedRows.push(this.createRow(transfer));
    }
    this.changedIds.clear();
    this.throttleTimer.start(ROW_CHANGE_INTERVAL_MS, () => this.flushChanges());
    this.events.emit('rowsChange', change);
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.throttleTimer.cancel();
  }

  private markChanged(id: string): void {
    this.changedIds.add(id);
    if (!this.throttleTimer.isPending) this.flushChanges();
  }

  private measureRate({ id, state, bytesDone }: Transfer, previous: Transfer | undefined): void {
    if (state !== 'running') return void this.rateSamplesById.delete(id);
    if (bytesDone === previous?.bytesDone) return;
    const atMs = this.scheduler.getMonotonicMs();
    const sample = this.rateSamplesById.get(id);
    // The first change can be the jump to a resume offset, so it only starts the measurement.
    if (sample === undefined || bytesDone < sample.bytesDone) {
      this.rateSamplesById.set(id, { atMs, bytesDone, bytesPerSecond: null });
    } else if (atMs - sample.atMs >= RATE_SAMPLE_INTERVAL_MS) {
      const currentRate = ((bytesDone - sample.bytesDone) * 1000) / (atMs - sample.atMs);
      const previousRate = sample.bytesPerSecond ?? currentRate;
      const bytesPerSecond = previousRate + (currentRate - previousRate) * RATE_SAMPLE_WEIGHT;
      this.rateSamplesById.set(id, { atMs, bytesDone, bytesPerSecond });
    }
  }

  private createRow(transfer: Transfer): TransferRow {
    const { id, peerId, direction, kind, name, sizeBytes, bytesDone, state, failureReason, createdAtMs } = transfer;
    return {
      id,
      peerId,
      direction,
      kind,
      name,
      sizeBytes,
      bytesDone,
      state,
      failureReason,
      createdAtMs,
      bytesPerSecond: this.rateSamplesById.get(id)?.bytesPerSecond ?? null,
      linkUrl: parseLinkUrl(transfer.text),
    };
  }
}
