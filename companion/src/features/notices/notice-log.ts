import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { Prompts } from '../../platform/shell';
import { getNoticeText, type Notice, type NoticeReason } from './notice';

const MAX_NOTICES = 20;
const NOTICE_REPEAT_INTERVAL_MS = 5_000;
/** These answer the user's own key press, so no peer can cause them. */
const UNLIMITED_REASONS: NoticeReason[] = ['paused', 'resumed'];

/** Shows notices on the desktop, and keeps the latest ones for the window. */
export class NoticeLog {
  readonly events = createNanoEvents<{ change(): void }>();
  /** Newest first. */
  notices: Notice[] = [];
  private nextNoticeId = 1;
  private readonly shownAtMsByReason = new Map<NoticeReason, number>();

  constructor(
    private readonly prompts: Prompts,
    private readonly scheduler: Scheduler,
  ) {}

  /** Drops a notice whose reason was shown within `NOTICE_REPEAT_INTERVAL_MS`. */
  addNotice(reason: NoticeReason, peerName = ''): void {
    const nowMs = this.scheduler.getMonotonicMs();
    const isRepeat = nowMs - (this.shownAtMsByReason.get(reason) ?? -Infinity) < NOTICE_REPEAT_INTERVAL_MS;
    if (isRepeat && !UNLIMITED_REASONS.includes(reason)) return;
    this.shownAtMsByReason.set(reason, nowMs);
    const text = getNoticeText(reason, peerName);
    const notice = { noticeId: this.nextNoticeId++, reason, text, createdAtEpochMs: this.scheduler.getEpochMs() };
    this.notices = [notice, ...this.notices].slice(0, MAX_NOTICES);
    this.prompts.showNotice(text);
    this.events.emit('change');
  }

  dismissNotice(noticeId: number): void {
    this.notices = this.notices.filter((notice) => notice.noticeId !== noticeId);
    this.events.emit('change');
  }
}
