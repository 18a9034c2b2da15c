import { KEYPAD_NAVIGATION_CODES } from '@pc-mouse-control/protocol/input/keypad';
import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';

const CARET_KEYS = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown', 'Home', 'End', 'PageUp', 'PageDown'] as const;
const EDITING_KEYS = [...CARET_KEYS, 'Backspace', 'Delete', 'Enter', 'Tab'] as const;

export type CaretKey = (typeof CARET_KEYS)[number];
export type EditingKey = (typeof EDITING_KEYS)[number];

export interface KeyPress {
  kind: 'key';
  key: EditingKey;
  hasShift: boolean;
  hasCtrl: boolean;
}

/** What a text editor can apply. `paste` uses the phone's clipboard. */
export type EditCommand =
  { kind: 'insert'; text: string } | KeyPress | { kind: 'selectAll' | 'copy' | 'cut' | 'paste' | 'undo' | 'redo' };

export type KeyCommand = EditCommand | { kind: 'globalAction'; action: 'back' | 'home' };

const KEYS_BY_CODE = new Map<string, EditingKey>([
  ...EDITING_KEYS.map((key) => [key, key] as const),
  ['NumpadEnter', 'Enter'],
]);

/** Control characters other than tab and the line breaks. */
const UNPRINTABLE_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;

/** The letter that the PC's layout gives the key, so that Ctrl+Z is undo on a German keyboard; else its US letter. */
function getShortcutLetter({ code, text }: KeyMessage): string | undefined {
  return (/^[a-z]$/i.exec(text)?.[0] ?? /^Key([A-Z])$/.exec(code)?.[1])?.toLowerCase();
}

function planShortcut(message: KeyMessage, hasShift: boolean): KeyCommand | null {
  switch (message.code === 'Insert' ? 'c' : getShortcutLetter(message)) {
    case 'a':
      return { kind: 'selectAll' };
    case 'c':
      return { kind: 'copy' };
    case 'x':
      return { kind: 'cut' };
    case 'v':
      return { kind: 'paste' };
    case 'z':
      return { kind: hasShift ? 'redo' : 'undo' };
    case 'y':
      return { kind: 'redo' };
    default:
      return null;
  }
}

/** Returns what a key press does on the phone, or `null` when it does nothing. */
export function planKeyCommand(message: KeyMessage): KeyCommand | null {
  const { code, mods } = message;
  const text = message.text.replace(UNPRINTABLE_CHARACTERS, '');
  const hasShift = mods.includes('shift');
  const hasCtrl = mods.includes('ctrl');
  const key = KEYS_BY_CODE.get(text === '' ? (KEYPAD_NAVIGATION_CODES.get(code) ?? code) : code);

  if (mods.includes('meta')) return null;
  if (mods.includes('alt')) {
    if (!hasCtrl) return key === 'Home' ? { kind: 'globalAction', action: 'home' } : null;
    // Windows reports AltGr as Ctrl+Alt, and no layout puts an ASCII letter or digit on that level.
    return key === undefined && /[^a-z\d]/i.test(text) ? { kind: 'insert', text } : null;
  }
  if (code === 'Escape' || code === 'BrowserBack') return { kind: 'globalAction', action: 'back' };
  if (code === 'Insert' && hasShift) return { kind: 'paste' };
  if (key !== undefined) return { kind: 'key', key, hasShift, hasCtrl };
  if (hasCtrl) return planShortcut(message, hasShift);
  return text === '' ? null : { kind: 'insert', text };
}
