import { NOTICES, type Notice, type NoticeCode } from '@pc-mouse-control/presentation/notice-text';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { Device } from '../../platform/device';

const RATE_LIMIT_WINDOW_MS = 5_000;
const MAX_NOTICES_PER_WINDOW = 3;

/** Shows notices as a `toast` event while the app is in front, and as a system toast otherwise. */
export class NoticeStore {
  readonly events = createNanoEvents<{ toast(notice: Notice): void }>();
  private recentNotices: { text: string; shownAtMs: number }[] = [];

  constructor(private readonly dependencies: { device: Device; scheduler: Scheduler }) {}

  showCode(code: NoticeCode): void {
    this.showNotice(NOTICES[code]);
  }

  /** Drops `notice` when it repeats a text within `RATE_LIMIT_WINDOW_MS` or exceeds `MAX_NOTICES_PER_WINDOW`. */
  showNotice(notice: Notice): void {
    const { device, scheduler } = this.dependencies;
    const nowMs = scheduler.getMonotonicMs();
    this.recentNotices = this.recentNotices.filter(({ shownAtMs }) => nowMs - shownAtMs < RATE_LIMIT_WINDOW_MS);
    const isRepeated = this.recentNotices.some(({ text }) => text === notice.text);
    if (isRepeated || this.recentNotices.length >= MAX_NOTICES_PER_WINDOW) return;
    this.recentNotices.push({ text: notice.text, shownAtMs: nowMs });
    if (device.isInForeground()) this.events.emit('toast', notice);
    else device.showToast(notice.text);
  }
}
