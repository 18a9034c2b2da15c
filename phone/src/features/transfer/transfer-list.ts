import { computeTotals, type TransferTotals } from '@pc-mouse-control/presentation/transfer-text';
import { isTransferActive, isTransferRetryable, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferRowsChange } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';

/** The rows of the Transfer screen. Progress changes one row and the totals, and never the lists of ids. */
export class TransferList {
  /** Running first, then queued in their order. */
  activeIds: string[] = [];
  /** Newest first. */
  earlierIds: string[] = [];
  retryableCount = 0;
  private readonly rowsById = observable.map<string, TransferRow>(undefined, { deep: false });

  constructor() {
    makeObservable(this, {
      activeIds: observableRef,
      earlierIds: observableRef,
      retryableCount: observable,
      totals: computed,
      applyChange: action,
    });
  }

  get totals(): TransferTotals {
    return computeTotals(this.activeIds.map((id) => this.rowsById.get(id)!));
  }

  getRow(id: string): TransferRow | undefined {
    return this.rowsById.get(id);
  }

  applyChange({ updatedRows, removedIds }: TransferRowsChange): void {
    const hasStateChange = updatedRows.some(({ id, state }) => this.rowsById.get(id)?.state !== state);
    for (const row of updatedRows) this.rowsById.set(row.id, row);
    for (const id of removedIds) this.rowsById.delete(id);
    if (!hasStateChange && removedIds.length === 0) return;

    const rows = [...this.rowsById.values()];
    const selectIds = (isMatch: (row: TransferRow) => boolean): string[] => rows.filter(isMatch).map(({ id }) => id);
    this.activeIds = selectIds(({ state }) => state === 'running').concat(selectIds(({ state }) => state === 'queued'));
    this.earlierIds = selectIds((row) => !isTransferActive(row)).reverse();
    this.retryableCount = rows.filter(isTransferRetryable).length;
  }
}
