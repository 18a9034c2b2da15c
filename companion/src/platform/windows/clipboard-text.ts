import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { ClipboardContent } from '../desktop';

/** The size of the longest acceptable `CF_UNICODETEXT`: nothing but CRLF line ends, and the terminator. */
export const MAX_CLIPBOARD_BYTES = (2 * MAX_TEXT_LENGTH + 1) * 2;

/** `bytes` is at most the first `MAX_CLIPBOARD_BYTES` of the clipboard's block, which can be longer than its text. */
export function decodeClipboardText(bytes: Buffer): ClipboardContent {
  const [terminatedText = ''] = bytes.toString('utf16le').split('\0', 1);
  const text = terminatedText.replaceAll('\r\n', '\n');
  if (text.length > MAX_TEXT_LENGTH) return { kind: 'tooLarge' };
  return text === '' ? { kind: 'empty' } : { kind: 'text', text };
}

/** Drops NUL characters, which would end the text early. */
export function encodeClipboardText(text: string): Buffer {
  return Buffer.from(`${text.replaceAll('\0', '').replace(/\r?\n/g, '\r\n')}\0`, 'utf16le');
}
