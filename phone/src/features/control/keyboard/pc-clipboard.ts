import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { Message } from '@pc-mouse-control/protocol/messages/message';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { NoticeStore } from '../../notices/notice-store';

const REQUEST_TIMEOUT_MS = 3_000;

export interface PcClipboardDependencies {
  clientSession: Pick<ClientSession, 'link' | 'send'>;
  scheduler: Scheduler;
  notices: Pick<NoticeStore, 'showCode'>;
}

/** Reads and writes the connected PC's clipboard. */
export class PcClipboard {
  private resolveRequest: ((text: string | null) => void) | null = null;
  /** Requests that timed out. Their replies are dropped, because the focus may have moved since. */
  private overdueReplyCount = 0;
  private readonly requestTimer: Timer;

  constructor(private readonly dependencies: PcClipboardDependencies) {
    this.requestTimer = new Timer(dependencies.scheduler);
  }

  get isAvailable(): boolean {
    return this.dependencies.clientSession.link?.capabilities.hasClipboardRequests ?? false;
  }

  /** One request at a time. Resolves to `null` after a refusal, a timeout or `cancelRequest`. */
  requestText(): Promise<string | null> {
    const { clientSession, notices } = this.dependencies;
    return new Promise((resolve) => {
      this.resolveRequest = resolve;
      this.requestTimer.start(REQUEST_TIMEOUT_MS, () => {
        notices.showCode('clipboardTimeout');
        this.overdueReplyCount += 1;
        this.settleRequest(null);
      });
      clientSession.send({ t: 'clipboardRequest' });
    });
  }

  sendText(text: string): void {
    const { clientSession, notices } = this.dependencies;
    if (!this.isAvailable) return;
    if (text.length > MAX_TEXT_LENGTH) notices.showCode('clipboardTooLarge');
    else clientSession.send({ t: 'clipboardCopy', text });
  }

  /** Returns the text of a `clipboard` message that answers no request, and otherwise `null`. */
  handleMessage(message: Message): string | null {
    const isReply = message.t === 'clipboard' || message.t === 'clipboardRefused';
    if (isReply && this.resolveRequest === null && this.overdueReplyCount > 0) {
      this.overdueReplyCount -= 1;
    } else if (message.t === 'clipboardRefused') {
      this.dependencies.notices.showCode(message.reason === 'empty' ? 'pcClipboardEmpty' : 'clipboardTooLarge');
      this.settleRequest(null);
    } else if (message.t === 'clipboard') {
      if (this.resolveRequest === null) return message.text;
      this.settleRequest(message.text);
    }
    return null;
  }

  /** Call when the link has closed. */
  cancelRequest(): void {
    this.overdueReplyCount = 0;
    this.settleRequest(null);
  }

  private settleRequest(text: string | null): void {
    this.requestTimer.cancel();
    this.resolveRequest?.(text);
    this.resolveRequest = null;
  }
}
