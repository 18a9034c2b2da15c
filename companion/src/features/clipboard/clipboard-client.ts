import type { MessageChannel } from '@pc-mouse-control/protocol/connection/message-channel';
import type { KeyMessage, Message } from '@pc-mouse-control/protocol/messages/message';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Clipboard } from '../../platform/desktop';
import type { NoticeLog } from '../notices/notice-log';
import { readClipboard } from './clipboard-server';

/** After a copy shortcut, the clipboard is checked at this interval until the focused app has set it. */
export const COPY_DELAY_MS = 150;
export const MAX_COPY_CHECKS = 6;
export const PASTE_TIMEOUT_MS = 1_000;

export interface ClipboardClientDependencies {
  clipboard: Clipboard;
  notices: NoticeLog;
  scheduler: Scheduler;
}

function getClipboardAction({ code, mods, down }: KeyMessage): 'copy' | 'paste' | null {
  if (down === false || mods.includes('alt')) return null;
  if (mods.includes('ctrl') && ['KeyC', 'KeyX', 'Insert'].includes(code)) return 'copy';
  const isPaste = mods.includes('ctrl') ? code === 'KeyV' : mods.includes('shift') && code === 'Insert';
  return isPaste ? 'paste' : null;
}

/**
 * Shares the clipboard with the PC that controls this one, on that PC's copy and paste shortcuts only. A paste uses
 * this PC's own clipboard, which may hold files or a picture, when that has the more recent content.
 */
export class ClipboardClient {
  /** The paste shortcut and the keys after it, while the other PC's clipboard is being fetched. */
  private delayedKeys: KeyMessage[] | null = null;
  /** The clipboard's change count when control began, or after the last text from the other PC. */
  private baselineChangeCount = 0;
  private lastExchangedText: string | null = null;
  private readonly copyTimer: Timer;
  private readonly pasteTimer: Timer;

  constructor(
    private readonly channel: MessageChannel,
    private readonly dependencies: ClipboardClientDependencies,
    private readonly applyKey: (key: KeyMessage) => void,
  ) {
    this.copyTimer = new Timer(dependencies.scheduler);
    this.pasteTimer = new Timer(dependencies.scheduler);
    channel.events.on('message', (message) => this.handleMessage(message));
  }

  beginControl(): void {
    this.baselineChangeCount = this.dependencies.clipboard.getChangeCount();
  }

  endControl(): void {
    this.pasteTimer.cancel();
    this.delayedKeys = null;
  }

  handleKey(key: KeyMessage): void {
    if (this.delayedKeys !== null) return void this.delayedKeys.push(key);
    const action = getClipboardAction(key);
    if (action === 'paste' && !this.hasLocalCopy()) {
      this.delayedKeys = [key];
      this.pasteTimer.start(PASTE_TIMEOUT_MS, () => this.applyDelayedKeys());
      return this.channel.send({ t: 'clipboardRequest' });
    }
    if (action === 'copy') this.watchForCopy(this.dependencies.clipboard.getChangeCount(), MAX_COPY_CHECKS);
    this.applyKey(key);
  }

  private hasLocalCopy(): boolean {
    return this.copyTimer.isPending || this.dependencies.clipboard.getChangeCount() !== this.baselineChangeCount;
  }

  /** A shortcut that copies nothing, such as a terminal's interrupt, leaves the other PC's clipboard alone. */
  private watchForCopy(changeCount: number, remainingCheckCount: number): void {
    this.copyTimer.start(COPY_DELAY_MS, () => {
      if (this.dependencies.clipboard.getChangeCount() !== changeCount) void this.sendCopiedText();
      else if (remainingCheckCount > 1) this.watchForCopy(changeCount, remainingCheckCount - 1);
    });
  }

  private handleMessage(message: Message): void {
    if (this.delayedKeys === null) return;
    if (message.t === 'clipboard') {
      void this.pasteText(message.text, this.delayedKeys);
    } else if (message.t === 'clipboardRefused') {
      // Pasting this PC's older text in place of the refused one would be a surprise.
      if (message.reason === 'tooLarge') this.delayedKeys[0] = { ...this.delayedKeys[0]!, down: false };
      this.applyDelayedKeys();
    }
  }

  private async pasteText(text: string, delayedKeys: KeyMessage[]): Promise<void> {
    const { clipboard, notices } = this.dependencies;
    if (text !== this.lastExchangedText) {
      await clipboard.writeText(text).catch(() => notices.addNotice('copyFailed'));
      this.lastExchangedText = text;
      this.baselineChangeCount = clipboard.getChangeCount();
    }
    if (this.delayedKeys === delayedKeys) this.applyDelayedKeys();
  }

  private applyDelayedKeys(): void {
    const [pasteKey, ...laterKeys] = this.delayedKeys ?? [];
    this.endControl();
    if (pasteKey !== undefined) this.applyKey(pasteKey);
    for (const key of laterKeys) this.handleKey(key);
  }

  private async sendCopiedText(): Promise<void> {
    const content = await readClipboard(this.dependencies.clipboard);
    if (content.kind === 'tooLarge') this.dependencies.notices.addNotice('clipboardTooLarge');
    if (content.kind !== 'text') return;
    this.lastExchangedText = content.text;
    this.channel.send({ t: 'clipboardCopy', text: content.text });
  }
}
