import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { Modifier } from '@pc-mouse-control/protocol/messages/input';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { makeAutoObservable } from 'mobx';
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Gives Backspace something to delete, since a soft keyboard reports only changes to the text. */
const FIELD_PADDING = ' '.repeat(64);
const MIN_FIELD_LENGTH = 8;
const MAX_FIELD_LENGTH = 2_000;

/** The hidden field's `maxLength`, which keeps a paste within one message. */
export const FIELD_LENGTH_LIMIT = MAX_TEXT_LENGTH;

const MODIFIER_CODES: Record<Modifier, string> = {
  shift: 'ShiftLeft',
  ctrl: 'ControlLeft',
  alt: 'AltLeft',
  meta: 'MetaLeft',
};

interface TextEdit {
  deletedText: string;
  insertedText: string;
}

function computeEdit(oldText: string, newText: string): TextEdit {
  const oldCharacters = [...oldText];
  const newCharacters = [...newText];
  let commonCount = 0;
  while (commonCount < oldCharacters.length && oldCharacters[commonCount] === newCharacters[commonCount]) commonCount++;
  return {
    deletedText: oldCharacters.slice(commonCount).join(''),
    insertedText: newCharacters.slice(commonCount).join(''),
  };
}

function getEditLength({ deletedText, insertedText }: TextEdit): number {
  return deletedText.length + insertedText.length;
}

/** Turns edits of a hidden text field, and the keys of the extra row, into the PC's key input. */
export class RemoteKeyboard {
  /** The hidden field's value. Its caret stays at the end. */
  fieldText = FIELD_PADDING;
  /** These apply to the next key, click or drag only. */
  latchedModifiers: Modifier[] = [];
  /** The latched modifiers that are down on the PC for the current click or drag. */
  private heldModifiers: Modifier[] = [];
  /** The text of the field's last change, which differs from `fieldText` just after the padding was restored. */
  private reportedText = FIELD_PADDING;

  constructor(private readonly sendMessage: (message: Message) => void) {
    makeAutoObservable(this);
  }

  reset(): void {
    this.fieldText = FIELD_PADDING;
    this.reportedText = FIELD_PADDING;
    this.latchedModifiers = [];
  }

  /** A second tap on Win presses that key alone, which opens the Start menu. */
  toggleModifier(modifier: Modifier): void {
    const wasLatched = this.latchedModifiers.includes(modifier);
    this.latchedModifiers = wasLatched
      ? this.latchedModifiers.filter((other) => other !== modifier)
      : [...this.latchedModifiers, modifier];
    if (wasLatched && modifier === 'meta') this.pressKey('MetaLeft');
  }

  /** `code` is a W3C `KeyboardEvent.code`. */
  pressKey(code: string): void {
    this.sendKey(code, '');
  }

  setFieldText(text: string): void {
    // Android discards a new value that a keystroke overtakes, so `text` can be an edit of either text.
    const valueEdit = computeEdit(this.fieldText, text);
    const reportedEdit = computeEdit(this.reportedText, text);
    const { deletedText, insertedText } =
      getEditLength(reportedEdit) < getEditLength(valueEdit) ? reportedEdit : valueEdit;
    this.reportedText = text;

    const deletedCount = countGraphemes(deletedText);
    for (let index = 0; index < deletedCount; index++) this.pressKey('Backspace');
    const isShiftOnly = this.latchedModifiers.length === 1 && this.latchedModifiers[0] === 'shift';
    if (insertedText !== '')
      this.sendKey('', isShiftOnly && insertedText.length === 1 ? insertedText.toUpperCase() : insertedText);
    this.fieldText = text.length < MIN_FIELD_LENGTH || text.length > MAX_FIELD_LENGTH ? FIELD_PADDING : text;
  }

  /** Sends a `button` message, holding the latched modifiers from its press to its release. */
  sendButton(message: MessageOfType<'button'>): void {
    if (message.down) {
      this.heldModifiers = this.latchedModifiers;
      this.latchedModifiers = [];
    }
    const keys = this.heldModifiers.map((modifier): Message => ({
      t: 'key',
      code: MODIFIER_CODES[modifier],
      text: '',
      mods: [],
      down: message.down,
    }));
    for (const nextMessage of message.down ? [...keys, message] : [message, ...keys]) this.sendMessage(nextMessage);
  }

  private sendKey(code: string, text: string): void {
    this.sendMessage({ t: 'key', code, text, mods: [...this.latchedModifiers] });
    this.latchedModifiers = [];
  }
}
