import { createNanoEvents } from 'nanoevents';
import { MAX_FILE_CHUNK_BYTES } from '../limits';
import { createRandomId, type GetRandomBytes } from '../random';
import type { Scheduler } from '../scheduler';
import type { Transfer } from './transfer';

export interface TransferRepository {
  /** Returns the transfers in the order in which they were first saved. */
  loadTransfers(): Promise<Transfer[]>;
  /** Calls never overlap. */
  saveChanges(updatedTransfers: Transfer[], removedIds: string[]): Promise<void>;
}

export interface TransferHistoryDependencies {
  repository: TransferRepository;
  scheduler: Scheduler;
  getRandomBytes: GetRandomBytes;
}

export interface TransferHistoryEvents {
  /** `previous` is `undefined` for a new or loaded transfer. */
  change(transfer: Transfer, previous: Transfer | undefined): void;
  remove(transfer: Transfer): void;
  /** Emitted once until a save succeeds. The changes stay in memory, and are saved with the next one. */
  saveFailure(): void;
}

type NewTransfer = Pick<Transfer, 'peerId' | 'direction' | 'kind' | 'name' | 'sizeBytes' | 'state'> & Partial<Transfer>;

function getWireKey({ peerId, direction, wireId }: Pick<Transfer, 'peerId' | 'direction' | 'wireId'>): string {
  return JSON.stringify([peerId, direction, wireId]);
}

/** Every transfer, oldest first. Changes other than progress are saved in the background. */
export class TransferHistory {
  readonly events = createNanoEvents<TransferHistoryEvents>();
  private readonly transfersById = new Map<string, Transfer>();
  private readonly fileIdsByWireKey = new Map<string, string>();
  private unsavedIds = new Set<string>();
  private lastSave = Promise.resolve();
  private isSaveScheduled = false;
  private hasSaveFailed = false;

  constructor(private readonly dependencies: TransferHistoryDependencies) {}

  /** A transfer that was running when the previous process ended becomes queued. */
  async load(): Promise<void> {
    for (const transfer of await this.dependencies.repository.loadTransfers()) {
      this.storeTransfer(transfer.state === 'running' ? { ...transfer, state: 'queued' } : transfer);
    }
  }

  getTransfer(id: string): Transfer | undefined {
    return this.transfersById.get(id);
  }

  listTransfers(): Transfer[] {
    return [...this.transfersById.values()];
  }

  /** Returns the newest file with `wireId`. */
  findFile(peerId: string, direction: Transfer['direction'], wireId: string): Transfer | undefined {
    const id = this.fileIdsByWireKey.get(getWireKey({ peerId, direction, wireId }));
    return id === undefined ? undefined : this.transfersById.get(id);
  }

  addTransfer(fields: NewTransfer): Transfer {
    const id = createRandomId(this.dependencies.getRandomBytes);
    const nowMs = this.dependencies.scheduler.getEpochMs();
    const transfer: Transfer = {
      id,
      wireId: id,
      bytesDone: 0,
      failureReason: null,
      localUri: null,
      partialUri: null,
      text: null,
      modifiedAtMs: null,
      createdAtMs: nowMs,
      updatedAtMs: nowMs,
      ...fields,
    };
    this.applyChange(transfer);
    return transfer;
  }

  /** Does nothing when the transfer has been removed. */
  updateTransfer(id: string, changes: Partial<Transfer>): void {
    const previous = this.transfersById.get(id);
    if (previous === undefined) return;
    this.applyChange({ ...previous, updatedAtMs: this.dependencies.scheduler.getEpochMs(), ...changes });
  }

  /** Does nothing unless the transfer is running. */
  setProgress(id: string, bytesDone: number): void {
    const previous = this.transfersById.get(id);
    if (previous?.state === 'running') this.storeTransfer({ ...previous, bytesDone });
  }

  removeTransfer(id: string): void {
    const transfer = this.transfersById.get(id);
    if (transfer === undefined) return;
    this.transfersById.delete(id);
    this.removeWireKey(transfer);
    this.scheduleSave(id);
    this.events.emit('remove', transfer);
  }

  isUnsaved(id: string): boolean {
    return this.unsavedIds.has(id);
  }

  /** Resolves once saving every change so far has succeeded or failed. */
  waitForSave(): Promise<void> {
    return this.lastSave;
  }

  /** A running file of one chunk has nothing to resume, so only its result is saved. */
  private applyChange(transfer: Transfer): void {
    if (transfer.state !== 'running' || transfer.sizeBytes > MAX_FILE_CHUNK_BYTES) this.scheduleSave(transfer.id);
    this.storeTransfer(transfer);
  }

  private storeTransfer(transfer: Transfer): void {
    const previous = this.transfersById.get(transfer.id);
    this.transfersById.set(transfer.id, transfer);
    if (transfer.kind === 'file' && transfer.wireId !== previous?.wireId) {
      if (previous !== undefined) this.removeWireKey(previous);
      this.fileIdsByWireKey.set(getWireKey(transfer), transfer.id);
    }
    this.events.emit('change', transfer, previous);
  }

  private removeWireKey(transfer: Transfer): void {
    const wireKey = getWireKey(transfer);
    if (this.fileIdsByWireKey.get(wireKey) === transfer.id) this.fileIdsByWireKey.delete(wireKey);
  }

  private scheduleSave(id: string): void {
    this.unsavedIds.add(id);
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    this.lastSave = this.lastSave.then(() => this.saveChanges());
  }

  private async saveChanges(): Promise<void> {
    const ids = [...this.unsavedIds];
    this.unsavedIds.clear();
    this.isSaveScheduled = false;
    try {
      await this.dependencies.repository.saveChanges(
        ids.flatMap((id) => this.transfersById.get(id) ?? []),
        ids.filter((id) => !this.transfersById.has(id)),
      );
      this.hasSaveFailed = false;
    } catch {
      this.unsavedIds = new Set([...ids, ...this.unsavedIds]);
      if (!this.hasSaveFailed) this.events.emit('saveFailure');
      this.hasSaveFailed = true;
    }
  }
}
