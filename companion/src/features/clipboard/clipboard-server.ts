import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import type { Clipboard, ClipboardContent, Desktop } from '../../platform/desktop';
import type { NoticeLog } from '../notices/notice-log';

export interface ClipboardServerDependencies {
  clipboard: Clipboard;
  desktop: Desktop;
  notices: NoticeLog;
}

/** Another app can hold the clipboard; that counts as empty. */
export function readClipboard(clipboard: Clipboard): Promise<ClipboardContent> {
  return clipboard.readText().catch(() => ({ kind: 'empty' }));
}

/** Answers a device's `clipboardRequest` and `clipboardCopy`. Nothing is sent unasked, or read on a locked PC. */
export function serveClipboard(session: ServerSession, dependencies: ClipboardServerDependencies): void {
  const { clipboard, desktop, notices } = dependencies;
  let pendingRead: Promise<ClipboardContent> | null = null;

  async function answerRequest(): Promise<void> {
    if (desktop.isScreenLocked()) return session.send({ t: 'clipboardRefused', reason: 'empty' });
    pendingRead ??= readClipboard(clipboard).finally(() => (pendingRead = null));
    const content = await pendingRead;
    if (content.kind === 'text') return session.send({ t: 'clipboard', text: content.text });
    session.send({ t: 'clipboardRefused', reason: content.kind });
    if (content.kind === 'tooLarge') notices.addNotice('clipboardTooLarge');
  }

  session.events.on('message', (message) => {
    if (message.t === 'clipboardRequest') void answerRequest();
    if (message.t === 'clipboardCopy') clipboard.writeText(message.text).catch(() => notices.addNotice('copyFailed'));
  });
}
