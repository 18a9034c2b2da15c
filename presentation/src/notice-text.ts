import type { ConnectionState } from '@pc-mouse-control/protocol/connection/client-session';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';

export interface Notice {
  tone: 'info' | 'success' | 'error';
  text: string;
}

/** The phone's toasts. A system toast shows two lines at most. */
export const NOTICES = {
  copiedFromPc: { tone: 'success', text: 'Copied from PC' },
  pcClipboardEmpty: { tone: 'info', text: 'There is no text on the PC clipboard' },
  clipboardTooLarge: {
    tone: 'error',
    text: `Too much text to copy. The limit is ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
  },
  clipboardTimeout: { tone: 'error', text: 'The PC did not send its clipboard. Try again.' },
  clipboardUnsupported: { tone: 'info', text: 'This PC app cannot send its clipboard on request' },
  nothingToCopy: { tone: 'info', text: 'Nothing copied. Select text first, or use Send to PC.' },
  passwordNotEditable: { tone: 'info', text: 'To change this password, press Ctrl+A and type it again' },
  inputFailed: { tone: 'error', text: 'This app did not accept input from the PC' },
  serviceOff: { tone: 'error', text: 'Turn on the accessibility service to use your PC mouse here' },
  phoneLocked: { tone: 'info', text: 'Unlock your phone to use your PC mouse here' },
  networkLost: { tone: 'error', text: 'Not on the same network' },
  connectionLost: { tone: 'error', text: 'Lost the connection to your PC' },
  deviceRemoved: { tone: 'error', text: 'Your PC removed this phone. Pair again to connect.' },
  saveFailed: { tone: 'error', text: 'Could not save that change. Free up some space and try again.' },
  deleteFailed: { tone: 'error', text: 'Could not delete everything. Try again.' },
} as const satisfies Record<string, Notice>;

export type NoticeCode = keyof typeof NOTICES;

const CONNECTING_TEXT = 'Keep both devices on the same network';

/** The ongoing notification of the foreground service. */
export function getConnectionNotification(
  state: Exclude<ConnectionState, 'idle'>,
  pcName: string,
): { title: string; text: string } {
  switch (state) {
    case 'connected':
      return { title: `Connected to ${pcName}`, text: 'Move your mouse off the edge of your PC screen' };
    case 'reconnecting':
      return { title: `Reconnecting to ${pcName}`, text: CONNECTING_TEXT };
    case 'failed':
      return { title: `Waiting for ${pcName}`, text: 'Not connected. Tap for details.' };
    default:
      return { title: `Connecting to ${pcName}`, text: CONNECTING_TEXT };
  }
}
