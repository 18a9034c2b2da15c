import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { formatProgress, getBatchText, getProgressFraction } from '@pc-mouse-control/presentation/transfer-text';
import type { TransferTotals } from '@pc-mouse-control/presentation/transfer-text';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { BatchTracker, type TransferBatch } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import type { TransferHistory } from '@pc-mouse-control/protocol/transfer/transfer-history';
import type { Device } from '../../platform/device';
import type { ForegroundService } from '../../platform/foreground-service';
import type { NoticeStore } from '../notices/notice-store';

/** Android drops notification updates that come faster than a few a second. */
const NOTIFICATION_INTERVAL_MS = 1_000;

export interface TransferNotifierDependencies {
  history: TransferHistory;
  scheduler: Scheduler;
  device: Device;
  foregroundService: ForegroundService;
  notices: NoticeStore;
  getTotals(): TransferTotals;
  getPcName(pcId: string): string;
}

/** Shows one progress notification while transfers run, and then their result. */
export class TransferNotifier {
  private readonly batchTracker: BatchTracker;
  private readonly updateTimer: Timer;

  constructor(private readonly dependencies: TransferNotifierDependencies) {
    this.updateTimer = new Timer(dependencies.scheduler);
    this.batchTracker = new BatchTracker(dependencies.history, dependencies.scheduler);
    this.batchTracker.events.on('runStart', () => this.updateTimer.isPending || this.showProgress());
    this.batchTracker.events.on('batchEnd', (batch) => this.showResult(batch));
  }

  hideNotification(): void {
    this.updateTimer.cancel();
    this.batchTracker.discardBatch();
    this.dependencies.foregroundService.hideTransferNotification();
  }

  close(): void {
    this.batchTracker.close();
    if (this.updateTimer.isPending) this.hideNotification();
  }

  private showProgress(): void {
    const { history, foregroundService, getTotals, getPcName } = this.dependencies;
    this.updateTimer.start(NOTIFICATION_INTERVAL_MS, () => this.showProgress());
    const [runningId = ''] = this.batchTracker.runningIds;
    const transfer = history.getTransfer(runningId);
    if (transfer === undefined) return;

    const totals = getTotals();
    const doneByteCount = this.batchTracker.batch?.doneByteCount ?? 0;
    const progress = {
      sizeBytes: Math.max(totals.sizeBytes, transfer.sizeBytes) + doneByteCount,
      bytesDone: totals.bytesDone + doneByteCount,
      bytesPerSecond: totals.bytesPerSecond,
    };
    const subject = totals.activeCount > 1 ? formatCount(totals.activeCount, 'file') : transfer.name;
    const pcName = getPcName(transfer.peerId);
    foregroundService.showTransferNotification({
      title: transfer.direction === 'send' ? `Sending ${subject} to ${pcName}` : `Receiving ${subject} from ${pcName}`,
      text: formatProgress(progress),
      progressPercent: Math.floor(getProgressFraction(progress) * 100),
    });
  }

  private showResult(batch: TransferBatch | null): void {
    const { device, foregroundService, notices, getPcName } = this.dependencies;
    this.hideNotification();
    if (batch === null) return;
    const text = getBatchText(batch, getPcName(batch.lastTransfer.peerId));
    if (device.isInForeground()) notices.showNotice({ tone: batch.failedCount > 0 ? 'error' : 'success', text });
    else foregroundService.showTransferNotification({ title: text, text: 'Tap to view', progressPercent: null });
  }
}
