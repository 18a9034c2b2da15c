import { formatCount } from '@pc-mouse-control/presentation/formatters';
import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { Timer } from '@pc-mouse-control/protocol/scheduler';
import { ignoreError } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferEngine } from '@pc-mouse-control/protocol/transfer/transfer-engine';
import type { SharedItem } from '../../platform/files';
import type { PhonePlatform } from '../../platform/phone-platform';
import { TRANSFER_NOTICES } from './transfer-notices';

export const SHARE_CONNECTION_TIMEOUT_MS = 4_000;

export interface ShareEntryDependencies {
  platform: Pick<PhonePlatform, 'scheduler' | 'device' | 'fileAccess' | 'shareInbox'>;
  engine: TransferEngine;
  clientSession: ClientSession;
  getConnectedPc(): { id: string; name: string } | null;
}

/** Sends what other apps share. It answers with system toasts, because no screen of this app is open. */
export class ShareEntry {
  private readonly waitingItems: SharedItem[] = [];
  private readonly connectionTimer: Timer;
  private readonly unsubscribers: (() => void)[];

  constructor(private readonly dependencies: ShareEntryDependencies) {
    const { platform, clientSession } = dependencies;
    this.connectionTimer = new Timer(platform.scheduler);
    this.unsubscribers = [
      platform.shareInbox.events.on('itemsAvailable', () => void this.takeItems(false)),
      clientSession.events.on('stateChange', () => clientSession.state === 'connected' && this.sendWaitingItems()),
    ];
    void this.takeItems(true);
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.connectionTimer.cancel();
  }

  /** A share can be what started the app, so items wait briefly for a connection that may be about to open. */
  private async takeItems(isAppStarting: boolean): Promise<void> {
    const { platform, clientSession } = this.dependencies;
    this.waitingItems.push(...(await platform.shareInbox.takeItems()));
    if (this.waitingItems.length === 0) return;
    const { state } = clientSession;
    const isConnecting = state === 'idle' ? isAppStarting : state !== 'connected' && state !== 'failed';
    if (isConnecting) this.connectionTimer.start(SHARE_CONNECTION_TIMEOUT_MS, () => this.sendWaitingItems());
    else this.sendWaitingItems();
  }

  private sendWaitingItems(): void {
    this.connectionTimer.cancel();
    for (const item of this.waitingItems.splice(0)) this.dependencies.platform.device.showToast(this.sendItem(item));
  }

  /** Returns the toast's text. */
  private sendItem(item: SharedItem): string {
    const { platform, engine, getConnectedPc } = this.dependencies;
    const pc = getConnectedPc();
    if ((item.kind === 'text' ? item.text : item.files).length === 0) return TRANSFER_NOTICES.nothingShared.text;
    if (pc === null) {
      const files = item.kind === 'files' ? item.files : [];
      for (const { uri } of files) platform.fileAccess.releaseSource(uri).catch(ignoreError);
      return TRANSFER_NOTICES.notConnected.text;
    }
    if (item.kind === 'files') {
      engine.sendFiles(pc.id, item.files);
      return `Sending ${formatCount(item.files.length, 'file')} to ${pc.name}`;
    }
    if (item.text.length > MAX_TEXT_LENGTH) return TRANSFER_NOTICES.textTooLong.text;
    engine.sendText(pc.id, item.text);
    return `Sent to ${pc.name}`;
  }
}
