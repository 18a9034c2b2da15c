import type { MessageChannel } from '@pc-mouse-control/protocol/connection/message-channel';
import type { KeyMessage, Message } from '@pc-mouse-control/protocol/messages/message';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Clipboard, ClipboardContent } from '../../platform/desktop';
import type { NoticeLog } from '../notices/notice-log';
import { readClipboard } from './clipboard-server';
import { isDeepStrictEqual } from 'node:util';

/** The time that the focused app gets to act on a copy shortcut. */
export const COPY_DELAY_MS = 150;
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
  private contentBeforeClick: Promise<ClipboardContent> | null = null;
  private hasLocalCopy = false;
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
    this.hasLocalCopy = false;
    this.contentBeforeClick = null;
  }

  /** A menu can copy too, so the content from before the first click is what a later paste compares with. */
  handleClick(): void {
    this.contentBeforeClick ??= readClipboard(this.dependencies.clipboard);
  }

  endControl(): void {
    this.pasteTimer.cancel();
    this.delayedKeys = null;
  }

  handleKey(key: KeyMessage): void {
    if (this.delayedKeys !== null) return void this.delayedKeys.push(key);
    const action = getClipboardAction(key);
    if (action === 'paste' && !this.hasLocalCopy) {
      this.delayedKeys = [key];
      this.pasteTimer.start(PASTE_TIMEOUT_MS, () => this.applyDelayedKeys());
      return this.channel.send({ t: 'clipboardRequest' });
    }
    this.applyKey(key);
    if (action === 'copy') {
      this.hasLocalCopy = true;
      this.copyTimer.start(COPY_DELAY_MS, () => void this.sendCopiedText());
    }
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
    if (text !== this.lastExchangedText && !(await this.hasContentChanged())) {
      await clipboard.writeText(text).catch(() => notices.addNotice('copyFailed'));
      this.lastExchangedText = text;
      this.contentBeforeClick = null;
    }
    if (this.delayedKeys === delayedKeys) this.applyDelayedKeys();
  }

  private async hasContentChanged(): Promise<boolean> {
    if (this.contentBeforeClick === null) return false;
    return !isDeepStrictEqual(await this.contentBeforeClick, await readClipboard(this.dependencies.clipboard));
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
