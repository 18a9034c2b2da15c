import type { Desktop, Monitor } from '../../desktop';
import type { Prompts } from '../../shell';
import type { EventLoopConnection } from '../xcb/event-loop-connection';
import { createApprovalView, createIndicatorView, createNoticeView } from './prompt-views';
import { PromptWindow } from './prompt-window';

const COUNTDOWN_INTERVAL_MS = 1_000;
const NOTICE_DURATION_MS = 5_000;

export class X11Prompts implements Prompts {
  private readonly closeController = new AbortController();
  private notice: { window: PromptWindow; timer: NodeJS.Timeout } | null = null;

  constructor(
    private readonly connection: EventLoopConnection,
    private readonly desktop: Desktop,
  ) {}

  requestViewApproval(deviceName: string, timeoutMs: number, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      const abortSignals = [signal, this.closeController.signal];
      if (abortSignals.some(({ aborted }) => aborted)) return resolve(false);
      const answer = (isApproved: boolean): void => {
        clearInterval(countdownTimer);
        clearTimeout(expiryTimer);
        for (const abortSignal of abortSignals) abortSignal.removeEventListener('abort', deny);
        window.close();
        resolve(isApproved);
      };
      const deny = (): void => answer(false);

      const monitor = this.getPrimaryMonitor();
      const deadlineMs = performance.now() + timeoutMs;
      const view = createApprovalView(deviceName, monitor.scaleFactor, () => deadlineMs - performance.now(), answer);
      const window = new PromptWindow(this.connection, view, { monitor, placement: 'center', onDismiss: deny });
      const countdownTimer = setInterval(() => window.redraw(), COUNTDOWN_INTERVAL_MS);
      const expiryTimer = setTimeout(deny, timeoutMs);
      for (const abortSignal of abortSignals) abortSignal.addEventListener('abort', deny);
    });
  }

  showSharingIndicator(deviceName: string, onStop: () => void): () => void {
    const openWindow = (): PromptWindow => {
      const monitor = this.getPrimaryMonitor();
      const view = createIndicatorView(deviceName, monitor.scaleFactor, onStop);
      return new PromptWindow(this.connection, view, { monitor, placement: 'top' });
    };
    let window = openWindow();
    // The indicator must stay visible when its monitor moves or is unplugged.
    const unsubscribe = this.desktop.events.on('monitorsChange', () => {
      window.close();
      window = openWindow();
    });
    return () => {
      unsubscribe();
      window.close();
    };
  }

  /** Replaces the previous notice. A notice that cannot be drawn is printed, because its caller must go on. */
  showNotice(text: string): void {
    this.hideNotice();
    const monitor = this.getPrimaryMonitor();
    try {
      const view = createNoticeView(text, monitor.scaleFactor);
      const window = new PromptWindow(this.connection, view, { monitor, placement: 'bottom' });
      this.notice = { window, timer: setTimeout(() => this.hideNotice(), NOTICE_DURATION_MS).unref() };
    } catch (error) {
      console.error(text, error);
    }
  }

  close(): void {
    this.closeController.abort();
    this.hideNotice();
  }

  private hideNotice(): void {
    clearTimeout(this.notice?.timer);
    this.notice?.window.close();
    this.notice = null;
  }

  private getPrimaryMonitor(): Monitor {
    return this.desktop.getMonitors().reduce((primary, monitor) => (monitor.isPrimary ? monitor : primary));
  }
}
