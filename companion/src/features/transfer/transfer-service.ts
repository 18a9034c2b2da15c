import { getBatchText } from '@pc-mouse-control/presentation/transfer-text';
import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import type { GetRandomBytes } from '@pc-mouse-control/protocol/random';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { BatchTracker } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import type { SourceFile } from '@pc-mouse-control/protocol/transfer/file-system';
import { isTransferActive, type Transfer, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { TransferEngine } from '@pc-mouse-control/protocol/transfer/transfer-engine';
import { parseLinkUrl, TransferRowFeed } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import type { TransferRowsChange } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import { createNanoEvents } from 'nanoevents';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Clipboard } from '../../platform/desktop';
import type { Prompts, Shell } from '../../platform/shell';
import { createCompanionFileSystem } from './companion-file-system';
import type { TransferCommand, WindowFile } from './transfer-commands';
import { TransferJournal } from './transfer-journal';
import { WindowUploads } from './window-uploads';

export const JOURNAL_FILE_NAME = 'transfers.jsonl';

export interface TransferServiceDependencies {
  scheduler: Scheduler;
  getRandomBytes: GetRandomBytes;
  shell: Shell;
  prompts: Prompts;
  clipboard: Clipboard;
  dataDirectory: string;
  getReceiveDirectory(): string;
  /** Returns `null` for a peer that is not paired. */
  getPeerName(peerId: string): string | null;
}

export interface TransferServiceEvents {
  rowsChange(change: TransferRowsChange): void;
  /** The window that holds the file with `uploadKey` should upload it now. */
  uploadRequest(uploadKey: string): void;
}

/** A command cannot be carried out. The message is for users. */
export class TransferCommandError extends Error {}

function getSourceKey({ name, sizeBytes, modifiedAtMs }: Transfer | SourceFile): string {
  return JSON.stringify([name, sizeBytes, modifiedAtMs]);
}

/** The companion's transfers with every peer, and the window's commands for them. */
export class TransferService {
  readonly events = createNanoEvents<TransferServiceEvents>();
  private readonly journal: TransferJournal;
  private readonly uploads: WindowUploads;
  private readonly engine: TransferEngine;
  private rowFeed!: TransferRowFeed;
  private batchTracker!: BatchTracker;

  private constructor(private readonly dependencies: TransferServiceDependencies) {
    const { scheduler, getRandomBytes, shell, dataDirectory } = dependencies;
    this.journal = new TransferJournal(path.join(dataDirectory, JOURNAL_FILE_NAME));
    this.uploads = new WindowUploads(scheduler, (key) => this.events.emit('uploadRequest', key));
    this.engine = new TransferEngine({
      scheduler,
      getRandomBytes,
      repository: this.journal,
      fileSystem: createCompanionFileSystem(this.uploads, shell),
      getReceiveDirectoryUri: () => dependencies.getReceiveDirectory(),
    });
  }

  static async open(dependencies: TransferServiceDependencies): Promise<TransferService> {
    const service = new TransferService(dependencies);
    await service.load();
    return service;
  }

  attachLink(peerId: string, link: PeerLink): void {
    this.engine.attachLink(peerId, link);
  }

  setPointerOnDevice(isOnDevice: boolean): void {
    this.engine.isPointerOnDevice = isOnDevice;
  }

  /** Oldest first. */
  getRows(): TransferRow[] {
    return this.rowFeed.getRows();
  }

  /** Rejects with a `TransferCommandError`. */
  async runCommand(command: TransferCommand): Promise<void> {
    const result = this.startCommand(command);
    this.rowFeed.flushChanges();
    await result;
  }

  /** Resolves when `stream`, the whole file with `uploadKey`, is no longer needed. */
  acceptUpload(uploadKey: string, stream: Readable): Promise<void> {
    return this.uploads.acceptUpload(uploadKey, stream);
  }

  removePeer(peerId: string): Promise<void> {
    return this.engine.removeTransfers((transfer) => transfer.peerId === peerId);
  }

  async close(): Promise<void> {
    this.rowFeed.close();
    this.batchTracker.close();
    const closing = this.engine.close();
    this.uploads.close();
    await closing;
  }

  private async load(): Promise<void> {
    const { scheduler, prompts } = this.dependencies;
    const { history } = this.engine;
    await this.engine.load();
    // The windows of the previous run cannot reach this one.
    for (const { id, direction, state } of history.listTransfers()) {
      if (direction !== 'send' || state !== 'queued') continue;
      history.updateTransfer(id, { state: 'failed', failureReason: 'windowClosed' });
    }
    if (this.journal.problem !== null) {
      prompts.showNotice(`The list of earlier transfers could not be read in full from ${this.journal.filePath}`);
    }

    this.rowFeed = new TransferRowFeed(history, scheduler);
    this.rowFeed.events.on('rowsChange', (change) => this.events.emit('rowsChange', change));
    this.batchTracker = new BatchTracker(history, scheduler);
    this.batchTracker.events.on('batchEnd', (batch) => {
      const peerName = batch && this.dependencies.getPeerName(batch.lastTransfer.peerId);
      if (batch && peerName) prompts.showNotice(getBatchText(batch, peerName));
    });
    history.events.on('saveFailure', () => {
      prompts.showNotice('The list of transfers could not be saved. Check that this PC has free disk space');
    });
    history.events.on('remove', ({ localUri }) => localUri !== null && this.uploads.removeFile(localUri));
  }

  private async startCommand(command: TransferCommand): Promise<void> {
    const { engine } = this;
    switch (command.type) {
      case 'sendFiles':
        return this.sendWindowFiles(this.requirePeer(command.peerId), command.windowId, command.files);
      case 'reportUnreadableFile':
        return this.uploads.reportUnreadableFile(command.key);
      case 'sendText':
        return void engine.sendText(this.requirePeer(command.peerId), command.text);
      case 'cancelTransfer':
        return engine.cancelTransfer(command.id);
      case 'retryTransfer':
        this.uploads.resetTimeouts();
        return engine.retryTransfer(command.id);
      case 'removeTransfer':
        return engine.removeTransfers(({ id }) => id === command.id);
      case 'cancelAllTransfers':
        return engine.cancelAllTransfers();
      case 'retryAllTransfers':
        this.uploads.resetTimeouts();
        return engine.retryAllTransfers();
      case 'clearTransfers':
        return engine.removeTransfers((transfer) => !isTransferActive(transfer));
      case 'showTransferInFolder':
        return this.showInFileManager(command.id);
      case 'copyTransferText':
        return this.dependencies.clipboard.writeText(this.requireText(command.id));
      case 'openTransferLink':
        return this.openLink(command.id);
    }
  }

  private requirePeer(peerId: string): string {
    if (this.dependencies.getPeerName(peerId) !== null) return peerId;
    throw new TransferCommandError('That device is no longer paired.');
  }

  private requireText(id: string): string {
    const text = this.engine.history.getTransfer(id)?.text;
    if (!text) throw new TransferCommandError('That text is no longer in the list.');
    return text;
  }

  /** A file that is dropped again continues the transfer that ended with its window. */
  private sendWindowFiles(peerId: string, windowId: string, files: WindowFile[]): void {
    const { history } = this.engine;
    const resumableIdsBySource = new Map(
      history
        .listTransfers()
        .filter((transfer) => transfer.peerId === peerId && transfer.direction === 'send')
        .filter(({ failureReason }) => failureReason === 'windowClosed')
        .map((transfer) => [getSourceKey(transfer), transfer.id]),
    );
    for (const file of files) {
      const source = this.uploads.addFile(windowId, file);
      const resumableId = resumableIdsBySource.get(getSourceKey(source));
      resumableIdsBySource.delete(getSourceKey(source));
      if (resumableId === undefined) {
        this.engine.sendFiles(peerId, [source]);
      } else {
        history.updateTransfer(resumableId, { localUri: source.uri });
        this.engine.retryTransfer(resumableId);
      }
    }
  }

  private async showInFileManager(id: string): Promise<void> {
    const transfer = this.engine.history.getTransfer(id);
    if (transfer?.direction !== 'receive' || transfer.localUri === null || !existsSync(transfer.localUri)) {
      throw new TransferCommandError('The file was moved or deleted.');
    }
    await this.dependencies.shell.showInFileManager(transfer.localUri);
  }

  private async openLink(id: string): Promise<void> {
    const url = parseLinkUrl(this.requireText(id));
    if (url === null) throw new TransferCommandError('That text is not a web address.');
    await this.dependencies.shell.openLink(url);
  }
}
