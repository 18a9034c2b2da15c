import type { PeerLink } from '../connection/peer-link';
import type { Message, MessageOfType } from '../messages/message';
import { REPLACED_REASON } from '../messages/transfer';
import { FileCommitter } from './file-committer';
import { sanitizeFileName } from './file-name';
import { deletePartialFile, IncomingFile, type ReceiveDependencies } from './incoming-file';
import { ReceiveQueue } from './receive-queue';
import { getTransferFailureReason, ignoreError, isTransferActive, parseFailureReason } from './transfer';
import type { Transfer, TransferFailureReason } from './transfer';

/** Flushing takes longer than receiving a small file, so several files flush at once. */
const MAX_FINISHING_FILE_COUNT = 16;
/** The sender's user can make the same source available again, so the partial file is kept. */
const RESUMABLE_REASONS: TransferFailureReason[] = ['sourceMissing', 'windowClosed'];

function sendReply(link: PeerLink, message: Message): void {
  if (link.capabilities.hasFileChannel) link.fileChannel.send(message);
}

/** Receives one peer's files. It outlives links, and handles their events and the user's actions in one order. */
export class FileReceiver {
  private readonly queue = new ReceiveQueue();
  private readonly committer: FileCommitter;
  private incomingFile: IncomingFile | null = null;
  /** The files between `fileEnd` and their result, oldest first. Each finishes after the one before it. */
  private readonly finishesById = new Map<string, Promise<void>>();
  private lastFinish = Promise.resolve();

  constructor(
    private readonly peerId: string,
    private readonly dependencies: ReceiveDependencies,
  ) {
    this.committer = new FileCommitter(dependencies.fileSystem);
  }

  /** Asks for the interrupted files, so that none waits for a sender that has dropped it. */
  handleLinkOpen(link: PeerLink): void {
    void this.queue.runTask(async () => {
      await this.lastFinish;
      for (const transfer of this.dependencies.history.listTransfers()) {
        if (transfer.peerId !== this.peerId || transfer.direction !== 'receive') continue;
        if (transfer.state === 'queued') await this.sendRetryRequest(link, transfer);
      }
    });
  }

  handleLinkClose(link: PeerLink): void {
    void this.queue.runTask(async () => {
      if (!link.capabilities.hasFileChannel) return this.failIncomingFile(link, 'connectionLost');
      const id = this.incomingFile?.transfer.id;
      if (id === undefined) return;
      await this.closeIncomingFile();
      if (this.getState(id) === 'running') this.dependencies.history.updateTransfer(id, { state: 'queued' });
    });
  }

  handleChunk(link: PeerLink, bytes: Uint8Array): void {
    this.queue.enqueueMessage(link.fileChannel.socket, bytes.length, async () => {
      await this.incomingFile?.write(bytes).catch((error) => {
        return this.failIncomingFile(link, getTransferFailureReason(error));
      });
    });
  }

  handleMessage(link: PeerLink, message: Message): void {
    const { socket } = link.fileChannel;
    switch (message.t) {
      case 'fileStart':
        return this.queue.enqueueMessage(socket, message.name.length, () => this.startFile(link, message));
      case 'fileEnd':
        return this.queue.enqueueMessage(socket, message.sha256.length, () => this.endFile(link, message));
      case 'fileCancel':
        return this.queue.enqueueMessage(socket, message.reason?.length ?? 0, () => this.handleCancel(message));
      case 'fileResume':
        return this.queue.enqueueMessage(socket, 0, () => this.answerResume(link, message.id));
    }
  }

  requestRetry(link: PeerLink, transfer: Transfer): void {
    void this.queue.runTask(() => this.sendRetryRequest(link, transfer));
  }

  /** Stops writing transfer `id` and deletes its partial file. A file that has fully arrived is still stored. */
  discardFile(id: string): Promise<void> {
    return this.queue.runTask(async () => {
      await this.finishesById.get(id);
      if (this.incomingFile?.transfer.id === id) await this.closeIncomingFile();
      if (this.getState(id) === 'running') this.dependencies.history.updateTransfer(id, { state: 'cancelled' });
      await deletePartialFile(id, this.dependencies);
    });
  }

  /** Resolves when everything that has arrived is handled. */
  waitForIdle(): Promise<void> {
    return this.queue.runTask(() => this.lastFinish);
  }

  private getState(id: string): Transfer['state'] | undefined {
    return this.dependencies.history.getTransfer(id)?.state;
  }

  private async findFinishedTransfer(wireId: string): Promise<Transfer | undefined> {
    const { history } = this.dependencies;
    const id = history.findFile(this.peerId, 'receive', wireId)?.id;
    if (id === undefined) return undefined;
    await this.finishesById.get(id);
    return history.getTransfer(id);
  }

  private async sendRetryRequest(link: PeerLink, { id, wireId }: Transfer): Promise<void> {
    if (this.getState(id) !== 'queued') return;
    if (link.capabilities.hasFileChannel) return link.fileChannel.send({ t: 'fileRetry', id: wireId });
    this.dependencies.history.updateTransfer(id, { state: 'failed', failureReason: 'retryUnsupported' });
    await deletePartialFile(id, this.dependencies);
  }

  private async startFile(link: PeerLink, message: MessageOfType<'fileStart'>): Promise<void> {
    const { history } = this.dependencies;
    const { id: wireId, offsetBytes = 0 } = message;
    await this.failIncomingFile(link, 'sizeMismatch');
    const previous = await this.findFinishedTransfer(wireId);
    if (previous?.state === 'cancelled' && offsetBytes > 0) return sendReply(link, { t: 'fileCancel', id: wireId });

    const fields = {
      name: sanitizeFileName(message.name),
      sizeBytes: message.size,
      modifiedAtMs: message.modifiedAt ?? null,
      state: 'running',
      failureReason: null,
    } as const;
    let transfer: Transfer;
    if (previous === undefined || previous.state === 'done') {
      transfer = history.addTransfer({ ...fields, peerId: this.peerId, wireId, direction: 'receive', kind: 'file' });
    } else {
      transfer = { ...previous, ...fields };
      history.updateTransfer(transfer.id, fields);
    }
    this.incomingFile = new IncomingFile(transfer, this.dependencies);
    await this.incomingFile
      .open(offsetBytes)
      .catch((error) => this.failIncomingFile(link, getTransferFailureReason(error)));
  }

  private async endFile(link: PeerLink, message: MessageOfType<'fileEnd'>): Promise<void> {
    const file = this.incomingFile;
    if (file === null || (message.id ?? file.transfer.wireId) !== file.transfer.wireId) return;
    this.incomingFile = null;
    if (this.finishesById.size >= MAX_FINISHING_FILE_COUNT) await this.finishesById.values().next().value;
    const { id } = file.transfer;
    this.lastFinish = this.finishFile(link, file, message.sha256, this.lastFinish).finally(() =>
      this.finishesById.delete(id),
    );
    this.finishesById.set(id, this.lastFinish);
  }

  /** Files are committed in the order of their arrival, which decides which duplicate keeps the name. */
  private async finishFile(
    link: PeerLink,
    file: IncomingFile,
    sha256: string,
    previousFinish: Promise<void>,
  ): Promise<void> {
    const { history } = this.dependencies;
    const { id, wireId, sizeBytes } = file.transfer;
    try {
      await file.verify(sha256).finally(() => previousFinish);
      const { uri, name } = await this.committer.commitFile(file.partialUri, file.transfer);
      const changes = { name, localUri: uri, partialUri: null, bytesDone: sizeBytes, failureReason: null };
      history.updateTransfer(id, { ...changes, state: 'done' });
    } catch (error) {
      return this.reportFailure(link, file.transfer, getTransferFailureReason(error));
    }
    void history.waitForSave().then(() => sendReply(link, { t: 'fileResult', id: wireId, isSuccess: true }));
  }

  private async handleCancel({ id: wireId, reason }: MessageOfType<'fileCancel'>): Promise<void> {
    const { history } = this.dependencies;
    const transfer = await this.findFinishedTransfer(wireId);
    if (transfer === undefined || transfer.state === 'done') return;
    if (this.incomingFile?.transfer.id === transfer.id) await this.closeIncomingFile();
    const failureReason = reason === undefined ? 'cancelledByPeer' : parseFailureReason(reason);
    if (!RESUMABLE_REASONS.includes(failureReason)) await deletePartialFile(transfer.id, this.dependencies);
    if (reason === REPLACED_REASON) {
      history.removeTransfer(transfer.id);
    } else if (isTransferActive(history.getTransfer(transfer.id) ?? transfer)) {
      history.updateTransfer(transfer.id, { state: reason === undefined ? 'cancelled' : 'failed', failureReason });
    }
  }

  private async answerResume(link: PeerLink, wireId: string): Promise<void> {
    await this.failIncomingFile(link, 'sizeMismatch');
    const transfer = await this.findFinishedTransfer(wireId);
    if (transfer?.state === 'done') return sendReply(link, { t: 'fileResult', id: wireId, isSuccess: true });
    if (transfer?.state === 'cancelled') return sendReply(link, { t: 'fileCancel', id: wireId });
    const status = transfer?.partialUri
      ? await this.dependencies.fileSystem.getFileStatus(transfer.partialUri).catch(() => null)
      : null;
    sendReply(link, { t: 'fileOffset', id: wireId, offsetBytes: status?.sizeBytes ?? 0 });
  }

  private async closeIncomingFile(): Promise<void> {
    const file = this.incomingFile;
    this.incomingFile = null;
    await file?.closeWriter().catch(ignoreError);
  }

  /** Does nothing when no file is open. The rest of the failed file's chunks are discarded. */
  private async failIncomingFile(link: PeerLink, reason: TransferFailureReason): Promise<void> {
    const transfer = this.incomingFile?.transfer;
    if (transfer === undefined) return;
    await this.closeIncomingFile();
    await this.reportFailure(link, transfer, reason);
  }

  private async reportFailure(link: PeerLink, { id, wireId }: Transfer, reason: TransferFailureReason): Promise<void> {
    await deletePartialFile(id, this.dependencies);
    if (this.getState(id) === 'running') {
      this.dependencies.history.updateTransfer(id, { state: 'failed', failureReason: reason });
    }
    sendReply(link, { t: 'fileResult', id: wireId, isSuccess: false, reason });
  }
}
