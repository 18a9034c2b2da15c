import type { Notice } from '@pc-mouse-control/presentation/notice-text';
import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';

export const TRANSFER_NOTICES = {
  notConnected: { tone: 'error', text: 'No PC is connected. Connect one in Pc Mouse Control first.' },
  textTooLong: { tone: 'error', text: `Too much text. The limit is ${formatCount(MAX_TEXT_LENGTH, 'character')}.` },
  nothingShared: { tone: 'error', text: 'There was nothing to send' },
  pickerFailed: { tone: 'error', text: 'Could not use what you chose. Try another file or folder.' },
  openFileFailed: { tone: 'error', text: 'The file was moved, or no app on this phone can open it' },
  openLinkFailed: { tone: 'error', text: 'No app on this phone can open the link' },
  textCopied: { tone: 'success', text: 'Copied' },
  copyFailed: { tone: 'error', text: 'Could not copy the text' },
} as const satisfies Record<string, Notice>;
