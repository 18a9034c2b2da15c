import type { PeerLink } from '../connection/peer-link';
import type { Message } from '../messages/message';
import type { ChunkPacer } from './chunk-pacer';
import { OutgoingFile, type SendDependencies } from './outgoing-file';
import { MAX_PRELOAD_BYTES, preloadSource, type FileSource } from './preloaded-source';
import { getTransferFailureReason, ignoreError, isTransferActive, parseFailureReason } from './transfer';
import type { Transfer, TransferFailureReason } from './transfer';

/** Without `fileCancel`, a `fileEnd` with a hash that cannot match makes the receiver discard the file. */
const ABORT_SHA256 = '0'.repeat(64);
const MAX_PRELOADED_FILE_COUNT = 8;

/** Marks a failed or cancelled send as queued. A failed one may resume; the receiver has deleted a cancelled one. */
export function requeueSend(transfer: Transfer, { history, unstartedIds }: SendDependencies): void {
  if (transfer.state === 'cancelled') unstartedIds.add(transfer.id);
  history.updateTransfer(transfer.id, { state: 'queued', failureReason: null, bytesDone: 0 });
}

/** Sends one peer's queued files over one link, each without waiting for the result of the previous one. */
export class FileSender {
  private readonly queuedIds = new Set<string>();
  private readonly preloadsById = new Map<string, Promise<FileSource>>();
  private outgoingFile: OutgoingFile | null = null;
  private isSending = false;

  constructor(
    private readonly peerId: string,
    private readonly link: PeerLink,
    private readonly pacer: ChunkPacer,
    private readonly dependencies: SendDependencies,
  ) {}

  enqueueFile(id: string): void {
    this.queuedIds.add(id);
    if (!this.isSending) void this.sendQueuedFiles();
  }

  /** Stops sending `transfer` and tells the receiver. `reason` is absent for a cancellation. */
  withdrawFile({ id, wireId }: Transfer, reason?: TransferFailureReason): void {
    const outgoingFile = this.outgoingFile?.transfer.id === id ? this.outgoingFile : null;
    if (this.link.capabilities.hasFileChannel) {
      this.link.fileChannel.send({ t: 'fileCancel', id: wireId, reason });
    } else if (outgoingFile?.isStarted && !outgoingFile.isAborted) {
      this.link.fileChannel.send({ t: 'fileEnd', id: wireId, sha256: ABORT_SHA256 });
    }
    outgoingFile?.abort();
  }

  close(): void {
    this.queuedIds.clear();
    this.outgoingFile?.abort();
  }

  handleMessage(message: Message): void {
    switch (message.t) {
      case 'fileResult':
        return this.handleResult(message.id, message.isSuccess, message.reason);
      case 'fileCancel':
        return this.handleCancel(message.id);
      case 'fileRetry':
        return this.handleRetry(message.id);
      case 'fileOffset':
        if (this.outgoingFile?.transfer.wireId === message.id) this.outgoingFile.acceptOffset(message.offsetBytes);
    }
  }

  private findTransfer(wireId: string): Transfer | undefined {
    return this.dependencies.history.findFile(this.peerId, 'send', wireId);
  }

  private handleResult(wireId: string, isSuccess: boolean, reason: string | undefined): void {
    const transfer = this.findTransfer(wireId);
    if (transfer === undefined || transfer.state === 'done') return;
    if (isSuccess) {
      this.settleByPeer(transfer, { state: 'done', failureReason: null, bytesDone: transfer.sizeBytes });
    } else if (transfer.state === 'running') {
      this.settleByPeer(transfer, { state: 'failed', failureReason: parseFailureReason(reason) });
    }
  }

  private handleCancel(wireId: string): void {
    const transfer = this.findTransfer(wireId);
    if (transfer === undefined || !isTransferActive(transfer)) return;
    this.settleByPeer(transfer, { state: 'cancelled', failureReason: 'cancelledByPeer', bytesDone: 0 });
  }

  private handleRetry(wireId: string): void {
    const transfer = this.findTransfer(wireId);
    if (transfer !== undefined && isTransferActive(transfer)) return;
    if (transfer?.state === 'failed' || transfer?.failureReason === 'cancelledByPeer') {
      requeueSend(transfer, this.dependencies);
      this.enqueueFile(transfer.id);
    } else {
      this.link.fileChannel.send({ t: 'fileCancel', id: wireId, reason: 'notOffered' });
    }
  }

  /** The peer's message may answer an earlier attempt, so the receiver is told when the current one stops. */
  private settleByPeer(
    transfer: Transfer,
    changes: Pick<Transfer, 'state' | 'failureReason'> & Partial<Transfer>,
  ): void {
    if (this.outgoingFile?.transfer.id === transfer.id) {
      this.withdrawFile(transfer, changes.state === 'failed' ? changes.failureReason! : undefined);
    }
    this.dependencies.history.updateTransfer(transfer.id, changes);
  }

  private async sendQueuedFiles(): Promise<void> {
    const { history, fileSystem } = this.dependencies;
    this.isSending = true;
    // A set's iterator also visits the entries that are added while it runs.
    for (const id of this.queuedIds) {
      // The receiver can resume a file only if this side still knows its `wireId` after a crash.
      if (history.isUnsaved(id)) await history.waitForSave();
      this.preloadNextFiles();
      const transfer = history.getTransfer(id);
      const source = this.preloadsById.get(id) ?? Promise.resolve(fileSystem);
      this.preloadsById.delete(id);
      if (this.queuedIds.delete(id) && transfer?.state === 'queued') await this.sendFile(transfer, source);
    }
    this.isSending = false;
  }

  /** Starts to load the small files at the front of the queue. */
  private preloadNextFiles(): void {
    const { history, fileSystem } = this.dependencies;
    for (const id of this.queuedIds) {
      const transfer = history.getTransfer(id);
      if (transfer?.state !== 'queued' || transfer.sizeBytes > MAX_PRELOAD_BYTES) return;
      if (this.preloadsById.size === MAX_PRELOADED_FILE_COUNT) return;
      if (this.preloadsById.has(id)) continue;
      const source = preloadSource(fileSystem, transfer.localUri!);
      // `sendFile` reports a failure when the file's turn comes.
      source.catch(ignoreError);
      this.preloadsById.set(id, source);
    }
  }

  private async sendFile(transfer: Transfer, source: Promise<FileSource>): Promise<void> {
    const { history } = this.dependencies;
    const outgoingFile = new OutgoingFile(transfer, this.link, this.pacer, this.dependencies);
    this.outgoingFile = outgoingFile;
    history.updateTransfer(transfer.id, { state: 'running' });
    try {
      const sha256 = await outgoingFile.sendContent(source);
      if (outgoingFile.isAborted) return;
      this.link.fileChannel.send({ t: 'fileEnd', id: outgoingFile.transfer.wireId, sha256 });
      if (this.link.capabilities.hasFileChannel) return;
      // No result will come, so the file counts as done once it has left this device.
      outgoingFile.isStarted = false;
      await this.link.fileChannel.socket.waitForDrain(0);
      if (!outgoingFile.isAborted) history.updateTransfer(transfer.id, { state: 'done' });
    } catch (error) {
      if (outgoingFile.isAborted) return;
      const failureReason = getTransferFailureReason(error);
      this.withdrawFile(outgoingFile.transfer, failureReason);
      history.updateTransfer(transfer.id, { state: 'failed', failureReason });
    } finally {
      this.outgoingFile = null;
    }
  }
}
