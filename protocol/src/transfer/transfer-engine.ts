import type { PeerLink } from '../connection/peer-link';
import { MAX_TEXT_LENGTH } from '../limits';
import { sanitizeDeviceName } from '../messages/fields';
import { Timer } from '../scheduler';
import { ChunkPacer } from './chunk-pacer';
import { FileReceiver } from './file-receiver';
import { FileSender, requeueSend } from './file-sender';
import type { FileSystem, SourceFile } from './file-system';
import type { ReceiveDependencies } from './incoming-file';
import type { SendDependencies } from './outgoing-file';
import { TextSender } from './text-sender';
import { ignoreError, isTransferActive, isTransferRetryable, type Transfer } from './transfer';
import { TransferHistory, type TransferHistoryDependencies } from './transfer-history';

export const TRANSFER_EXPIRY_MS = 7 * 24 * 60 * 60_000;
export const MAX_FINISHED_TRANSFER_COUNT = 10_000;

export interface TransferEngineDependencies extends TransferHistoryDependencies {
  fileSystem: FileSystem;
  getReceiveDirectoryUri(): string | null;
}

interface Connection {
  link: PeerLink;
  sender: FileSender;
  textSender: TextSender;
  unsubscribers: (() => void)[];
}

function describeText(text: string): Pick<Transfer, 'kind' | 'name' | 'sizeBytes' | 'text'> {
  return { kind: 'text', name: sanitizeDeviceName(text.replace(/\s+/g, ' ')), sizeBytes: text.length, text };
}

/** Sends and receives files and text with any number of peers, at either end of their links. */
export class TransferEngine {
  readonly history: TransferHistory;
  /** While set, files in both directions yield to input. */
  isPointerOnDevice = false;
  private readonly sharedDependencies: SendDependencies & ReceiveDependencies;
  private readonly connectionsByPeerId = new Map<string, Connection>();
  private readonly receiversByPeerId = new Map<string, FileReceiver>();
  private readonly expiryTimer: Timer;

  constructor(private readonly dependencies: TransferEngineDependencies) {
    this.history = new TransferHistory(dependencies);
    this.sharedDependencies = { ...dependencies, history: this.history, unstartedIds: new Set() };
    this.expiryTimer = new Timer(dependencies.scheduler);
  }

  /** Call it once, before `attachLink`. */
  async load(): Promise<void> {
    await this.history.load();
    await this.deleteOrphanedFiles();
    this.expireTransfers();
  }

  /** Replaces the peer's previous link, continues its queued transfers, and detaches when `link` ends. */
  attachLink(peerId: string, link: PeerLink): void {
    this.detachLink(peerId);
    if (!link.fileChannel.isOpen) return;
    this.expireTransfers();
    const pacer = new ChunkPacer(link, this.dependencies.scheduler, () => this.isPointerOnDevice);
    const sender = new FileSender(peerId, link, pacer, this.sharedDependencies);
    const textSender = new TextSender(link, this.history);
    const receiver = this.getReceiver(peerId);
    const unsubscribers = [
      link.sessionChannel.events.on('message', (message) => {
        if (message.t === 'text') this.receiveText(peerId, message.text);
        else textSender.handleMessage(message);
      }),
      link.fileChannel.events.on('message', (message) => {
        sender.handleMessage(message);
        receiver.handleMessage(link, message);
      }),
      link.fileChannel.events.on('chunk', (bytes) => receiver.handleChunk(link, bytes)),
      link.fileChannel.events.on('close', () => {
        this.detachLink(peerId);
        this.expireTransfers();
      }),
    ];
    this.connectionsByPeerId.set(peerId, { link, sender, textSender, unsubscribers });
    receiver.handleLinkOpen(link);
    for (const { id } of this.listSends(peerId, 'queued')) sender.enqueueFile(id);
  }

  isConnected(peerId: string): boolean {
    return this.connectionsByPeerId.has(peerId);
  }

  /** Queues `files`; they wait while the peer is not connected. */
  sendFiles(peerId: string, files: SourceFile[]): Transfer[] {
    return files.map(({ uri, name, sizeBytes, modifiedAtMs }) => {
      const fields = { peerId, name, sizeBytes, modifiedAtMs, localUri: uri };
      const transfer = this.history.addTransfer({ ...fields, direction: 'send', kind: 'file', state: 'queued' });
      this.sharedDependencies.unstartedIds.add(transfer.id);
      this.connectionsByPeerId.get(peerId)?.sender.enqueueFile(transfer.id);
      return transfer;
    });
  }

  /** Without a connection the text is kept as a failed transfer. */
  sendText(peerId: string, text: string): Transfer {
    if (text.length === 0 || text.length > MAX_TEXT_LENGTH) {
      throw new RangeError(`text length ${text.length} is outside 1 to ${MAX_TEXT_LENGTH}`);
    }
    const { id } = this.history.addTransfer({ ...describeText(text), peerId, direction: 'send', state: 'failed' });
    this.retryTransfer(id);
    return this.history.getTransfer(id)!;
  }

  cancelTransfer(id: string): void {
    const transfer = this.history.getTransfer(id);
    if (transfer === undefined || !isTransferActive(transfer)) return;
    this.history.updateTransfer(id, { state: 'cancelled', failureReason: null, bytesDone: 0 });
    const connection = this.connectionsByPeerId.get(transfer.peerId);
    if (transfer.direction === 'send') return connection?.sender.withdrawFile(transfer);
    if (connection?.link.capabilities.hasFileChannel) {
      connection.link.fileChannel.send({ t: 'fileCancel', id: transfer.wireId });
    }
    void this.getReceiver(transfer.peerId).discardFile(id);
  }

  retryTransfer(id: string): void {
    const transfer = this.history.getTransfer(id);
    if (transfer === undefined || !isTransferRetryable(transfer)) return;
    const connection = this.connectionsByPeerId.get(transfer.peerId);
    if (transfer.text !== null) {
      if (connection === undefined) this.history.updateTransfer(id, { failureReason: 'connectionLost' });
      else connection.textSender.sendText(transfer, transfer.text);
    } else if (transfer.direction === 'send') {
      requeueSend(transfer, this.sharedDependencies);
      connection?.sender.enqueueFile(id);
    } else {
      this.history.updateTransfer(id, { state: 'queued', failureReason: null });
      if (connection !== undefined) this.getReceiver(transfer.peerId).requestRetry(connection.link, transfer);
    }
  }

  cancelAllTransfers(): void {
    for (const { id } of this.history.listTransfers()) this.cancelTransfer(id);
  }

  /** Retries every failed or cancelled transfer. */
  retryAllTransfers(): void {
    for (const { id } of this.history.listTransfers()) this.retryTransfer(id);
  }

  /** Cancels the matching transfers, and deletes their rows and partial files. Received files stay. */
  async removeTransfers(isMatch: (transfer: Transfer) => boolean): Promise<void> {
    const transfers = this.history.listTransfers().filter(isMatch);
    await Promise.all(transfers.map((transfer) => this.removeTransfer(transfer)));
    await this.history.waitForSave();
  }

  /** Deletes the partial files in the receive directory that belong to no transfer, as after a crash. */
  async deleteOrphanedFiles(): Promise<void> {
    const { fileSystem } = this.dependencies;
    const partialUris = await fileSystem.listPartialFiles(this.dependencies.getReceiveDirectoryUri()).catch(() => []);
    const usedUris = new Set(this.history.listTransfers().map(({ partialUri }) => partialUri));
    for (const uri of partialUris) if (!usedUris.has(uri)) await fileSystem.deletePartialFile(uri).catch(ignoreError);
  }

  /** Detaches every link, and resolves when what has arrived is stored. */
  async close(): Promise<void> {
    for (const peerId of [...this.connectionsByPeerId.keys()]) this.detachLink(peerId);
    this.expiryTimer.cancel();
    await Promise.all([...this.receiversByPeerId.values()].map((receiver) => receiver.waitForIdle()));
    await this.history.waitForSave();
  }

  private getReceiver(peerId: string): FileReceiver {
    const receiver = this.receiversByPeerId.get(peerId) ?? new FileReceiver(peerId, this.sharedDependencies);
    this.receiversByPeerId.set(peerId, receiver);
    return receiver;
  }

  private listSends(peerId: string, state: Transfer['state']): Transfer[] {
    return this.history
      .listTransfers()
      .filter((transfer) => transfer.peerId === peerId && transfer.direction === 'send' && transfer.state === state);
  }

  private detachLink(peerId: string): void {
    const connection = this.connectionsByPeerId.get(peerId);
    if (connection === undefined) return;
    this.connectionsByPeerId.delete(peerId);
    for (const unsubscribe of connection.unsubscribers) unsubscribe();
    connection.sender.close();
    connection.textSender.close();
    this.getReceiver(peerId).handleLinkClose(connection.link);
    for (const { id } of this.listSends(peerId, 'running')) this.history.updateTransfer(id, { state: 'queued' });
  }

  private receiveText(peerId: string, text: string): void {
    if (text === '') return;
    const fields = { ...describeText(text), peerId, bytesDone: text.length };
    this.history.addTransfer({ ...fields, direction: 'receive', state: 'done' });
  }

  private async removeTransfer(transfer: Transfer): Promise<void> {
    const { id, peerId, direction, partialUri } = transfer;
    this.cancelTransfer(id);
    if (direction === 'receive' && (isTransferActive(transfer) || partialUri !== null)) {
      await this.getReceiver(peerId).discardFile(id);
    }
    this.sharedDependencies.unstartedIds.delete(id);
    this.history.removeTransfer(id);
  }

  /** Ends what has waited for `TRANSFER_EXPIRY_MS`, and trims the oldest finished rows. */
  private expireTransfers(): void {
    const nowMs = this.dependencies.scheduler.getEpochMs();
    let nextExpiryMs = Infinity;
    for (const { id, peerId, state, partialUri, updatedAtMs } of this.history.listTransfers()) {
      if (state !== 'queued' && partialUri === null) continue;
      if (this.isConnected(peerId) && isTransferActive({ state })) continue;
      // A file whose link has just closed is still running, and is about to be updated.
      const remainingMs = TRANSFER_EXPIRY_MS - (state === 'running' ? 0 : Math.max(nowMs - updatedAtMs, 0));
      if (remainingMs > 0) {
        nextExpiryMs = Math.min(nextExpiryMs, remainingMs);
        continue;
      }
      if (state === 'queued') this.history.updateTransfer(id, { state: 'failed', failureReason: 'expired' });
      if (partialUri !== null) void this.getReceiver(peerId).discardFile(id);
    }
    if (nextExpiryMs === Infinity) this.expiryTimer.cancel();
    else this.expiryTimer.start(nextExpiryMs, () => this.expireTransfers());

    const finishedTransfers = this.history.listTransfers().filter((transfer) => !isTransferActive(transfer));
    for (const transfer of finishedTransfers.slice(0, -MAX_FINISHED_TRANSFER_COUNT)) void this.removeTransfer(transfer);
  }
}
