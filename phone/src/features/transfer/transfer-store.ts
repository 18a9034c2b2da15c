import type { TransferContext, TransferTotals } from '@pc-mouse-control/presentation/transfer-text';
import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import { ignoreError, isTransferActive, type Transfer } from '@pc-mouse-control/protocol/transfer/transfer';
import { TransferEngine } from '@pc-mouse-control/protocol/transfer/transfer-engine';
import { parseLinkUrl, TransferRowFeed } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { Disposables } from '../../disposables';
import type { PhonePlatform } from '../../platform/phone-platform';
import type { NoticeStore } from '../notices/notice-store';
import { ShareEntry } from './share-entry';
import { releaseUnusedSources } from './source-grants';
import { SqlTransferRepository } from './sql-transfer-repository';
import { TransferList } from './transfer-list';
import { TRANSFER_NOTICES } from './transfer-notices';
import { TransferNotifier } from './transfer-notifier';

export type ReceiveDirectory = { kind: 'downloads' } | { kind: 'custom'; name: string } | { kind: 'unavailable' };

export interface TransferStoreDependencies {
  platform: PhonePlatform;
  clientSession: ClientSession;
  notices: NoticeStore;
  /** The PC that `clientSession` connects to. */
  getSessionPcId(): string | null;
  getPcName(pcId: string): string | null;
  getReceiveDirectoryUri(): string | null;
  saveReceiveDirectoryUri(uri: string | null): Promise<void>;
}

/** The phone's transfers, the receive directory and the share entry. */
export class TransferStore {
  readonly list = new TransferList();
  receiveDirectory: ReceiveDirectory = { kind: 'downloads' };
  /** The text in the Send text sheet, which is kept when the sheet closes. */
  draftText = '';
  private connectedPcId: string | null = null;
  private readonly repository: SqlTransferRepository;
  private readonly engine: TransferEngine;
  private readonly disposables = new Disposables();
  private rowFeed: TransferRowFeed | null = null;
  private notifier: TransferNotifier | null = null;

  constructor(private readonly dependencies: TransferStoreDependencies) {
    const { platform, notices } = dependencies;
    this.repository = new SqlTransferRepository(platform.database);
    this.engine = new TransferEngine({
      scheduler: platform.scheduler,
      getRandomBytes: platform.getRandomBytes,
      fileSystem: platform.fileSystem,
      repository: this.repository,
      getReceiveDirectoryUri: () => dependencies.getReceiveDirectoryUri(),
    });
    releaseUnusedSources(this.engine.history, platform.fileAccess);
    this.engine.history.events.on('saveFailure', () => notices.showCode('saveFailed'));
    this.engine.history.events.on('change', ({ failureReason, direction }) => {
      if (failureReason === 'directoryUnavailable' && direction === 'receive' && this.rowFeed !== null) {
        void this.refreshReceiveDirectory();
      }
    });
    makeObservable<this, 'connectedPcId' | 'handleLinkChange'>(this, {
      receiveDirectory: observableRef,
      draftText: observable,
      connectedPcId: observable,
      setDraftText: action,
      handleLinkChange: action,
    });
  }

  /** Where files and text go; `null` without a connection. */
  get connectedPc(): { id: string; name: string } | null {
    return this.connectedPcId === null ? null : { id: this.connectedPcId, name: this.getPcName(this.connectedPcId) };
  }

  get totals(): TransferTotals {
    return this.list.totals;
  }

  /** Call it before the first connection. Does nothing after it has succeeded. */
  async load(): Promise<void> {
    if (this.rowFeed !== null) return;
    const { platform, clientSession, notices } = this.dependencies;
    const { engine } = this;
    await engine.load();
    const rowFeed = new TransferRowFeed(engine.history, platform.scheduler);
    this.list.applyChange({ updatedRows: rowFeed.getRows(), removedIds: [] });
    rowFeed.events.on('rowsChange', (change) => this.list.applyChange(change));
    const notifier = new TransferNotifier({
      ...platform,
      history: engine.history,
      notices,
      getTotals: () => this.totals,
      getPcName: (pcId) => this.getPcName(pcId),
    });
    const shareEntry = new ShareEntry({ platform, engine, clientSession, getConnectedPc: () => this.connectedPc });
    this.rowFeed = rowFeed;
    this.notifier = notifier;
    this.disposables.add(
      () => rowFeed.close(),
      () => notifier.close(),
      () => shareEntry.close(),
      clientSession.events.on('linkOpen', (link) => this.handleLinkChange(link)),
      clientSession.events.on('linkClose', () => this.handleLinkChange(null)),
      platform.device.events.on('foregroundChange', (isInForeground) => {
        if (isInForeground) void this.refreshReceiveDirectory();
      }),
    );
    void this.refreshReceiveDirectory();
  }

  getContext(pcId: string): TransferContext {
    return { localKind: 'android', peerName: this.getPcName(pcId), isPeerConnected: pcId === this.connectedPcId };
  }

  getText(id: string): string | null {
    return this.engine.history.getTransfer(id)?.text ?? null;
  }

  /** Shows the picker. The files wait in the queue if the connection is lost meanwhile. */
  async pickAndSendFiles(): Promise<void> {
    const { platform, notices } = this.dependencies;
    const pcId = this.connectedPcId;
    if (pcId === null) return notices.showNotice(TRANSFER_NOTICES.notConnected);
    try {
      const files = await platform.fileAccess.pickFiles();
      this.runUserAction(() => this.engine.sendFiles(pcId, files));
    } catch {
      notices.showNotice(TRANSFER_NOTICES.pickerFailed);
    }
  }

  setDraftText(text: string): void {
    this.draftText = text;
  }

  /** Sends `draftText`, which must be within the limits. Returns `false`, and keeps it, without a connection. */
  sendDraftText(): boolean {
    const pcId = this.connectedPcId;
    if (pcId === null) return false;
    this.runUserAction(() => this.engine.sendText(pcId, this.draftText));
    this.setDraftText('');
    return true;
  }

  cancelTransfer(id: string): void {
    this.runUserAction(() => this.engine.cancelTransfer(id));
  }

  retryTransfer(id: string): void {
    this.runUserAction(() => this.engine.retryTransfer(id));
  }

  cancelAllTransfers(): void {
    this.runUserAction(() => this.engine.cancelAllTransfers());
  }

  retryAllTransfers(): void {
    this.runUserAction(() => this.engine.retryAllTransfers());
  }

  removeTransfer(id: string): Promise<void> {
    return this.removeTransfers((transfer) => transfer.id === id);
  }

  /** Removes the finished rows. Received files stay. */
  clearEarlierTransfers(): Promise<void> {
    return this.removeTransfers((transfer) => !isTransferActive(transfer));
  }

  removePcTransfers(pcId: string): Promise<void> {
    return this.removeTransfers(({ peerId }) => peerId === pcId);
  }

  async openFile(id: string): Promise<void> {
    const { platform, notices } = this.dependencies;
    const uri = this.engine.history.getTransfer(id)?.localUri;
    const isOpened = uri && (await platform.fileAccess.openFile(uri).catch(() => false));
    if (!isOpened) notices.showNotice(TRANSFER_NOTICES.openFileFailed);
  }

  async openLink(id: string): Promise<void> {
    const { platform, notices } = this.dependencies;
    const url = parseLinkUrl(this.getText(id));
    const isOpened = url && (await platform.fileAccess.openLink(url).catch(() => false));
    if (!isOpened) notices.showNotice(TRANSFER_NOTICES.openLinkFailed);
  }

  async copyText(id: string): Promise<void> {
    const { platform, notices } = this.dependencies;
    await platform.device.setClipboardText(this.getText(id) ?? '').then(
      () => notices.showNotice(TRANSFER_NOTICES.textCopied),
      () => notices.showNotice(TRANSFER_NOTICES.copyFailed),
    );
  }

  async chooseReceiveDirectory(): Promise<void> {
    try {
      const uri = await this.dependencies.platform.fileAccess.pickDirectory();
      if (uri !== null) await this.setReceiveDirectoryUri(uri);
    } catch {
      this.dependencies.notices.showNotice(TRANSFER_NOTICES.pickerFailed);
    }
  }

  /** Returns to Downloads. */
  resetReceiveDirectory(): Promise<void> {
    return this.setReceiveDirectoryUri(null);
  }

  /** Deletes every row, partial file and grant. Call it without a connection, before the settings are reset. */
  async deleteAllData(): Promise<void> {
    await this.engine.close();
    await this.removeTransfers(() => true);
    await this.engine.deleteOrphanedFiles();
    await this.repository.deleteAllRows();
    await this.dependencies.platform.fileAccess.releaseAll();
    this.notifier?.hideNotification();
    this.setDraftText('');
    runInAction(() => (this.receiveDirectory = { kind: 'downloads' }));
  }

  async dispose(): Promise<void> {
    this.disposables.dispose();
    await this.engine.close();
  }

  private getPcName(pcId: string): string {
    return this.dependencies.getPcName(pcId) ?? 'your PC';
  }

  private handleLinkChange(link: PeerLink | null): void {
    this.connectedPcId = link && this.dependencies.getSessionPcId();
    if (link !== null && this.connectedPcId !== null) this.engine.attachLink(this.connectedPcId, link);
  }

  private runUserAction(runAction: () => void): void {
    runAction();
    this.rowFeed?.flushChanges();
  }

  private async removeTransfers(isMatch: (transfer: Transfer) => boolean): Promise<void> {
    await this.engine.removeTransfers(isMatch);
    this.rowFeed?.flushChanges();
  }

  private async setReceiveDirectoryUri(uri: string | null): Promise<void> {
    const { platform, getReceiveDirectoryUri, saveReceiveDirectoryUri } = this.dependencies;
    const previousUri = getReceiveDirectoryUri();
    await saveReceiveDirectoryUri(uri);
    await this.refreshReceiveDirectory();
    if (previousUri !== null && previousUri !== getReceiveDirectoryUri()) {
      await platform.fileAccess.releaseDirectory(previousUri).catch(ignoreError);
    }
  }

  private async refreshReceiveDirectory(): Promise<void> {
    const { platform, getReceiveDirectoryUri } = this.dependencies;
    const uri = getReceiveDirectoryUri();
    const name = uri && (await platform.fileAccess.getDirectoryName(uri).catch(() => null));
    if (uri !== getReceiveDirectoryUri()) return;
    runInAction(() => {
      if (uri === null) this.receiveDirectory = { kind: 'downloads' };
      else this.receiveDirectory = name === null ? { kind: 'unavailable' } : { kind: 'custom', name };
    });
  }
}
