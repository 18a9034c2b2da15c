import type { NoticeCode } from '@pc-mouse-control/presentation/notice-text';
import type { FieldEditor, FocusedField } from '../../../platform/text-input';
import type { EditCommand } from './key-command';
import type { TextEditor } from './text-editor';
import { applyKeyPress, getSelectionRange, replaceSelection, type TextState } from './text-state';
import { UndoHistory } from './undo-history';

/** What node editing remembers between commands. It belongs to one field, so it ends whenever the focus may move. */
export class NodeEditingMemory {
  readonly history = new UndoHistory();
  /** The last selection that was set, whose direction Android does not keep. */
  selection: Pick<TextState, 'anchor' | 'caret'> | null = null;
  /** The text last written to a password field, which reads back masked. */
  password: string | null = null;
}

function readTextState(field: FocusedField, { selection }: NodeEditingMemory): TextState {
  const text = field.isShowingHint ? '' : field.text;
  const getIndex = (index: number): number => (index < 0 || index > text.length ? text.length : index);
  const anchor = getIndex(field.selectionStart);
  const caret = getIndex(field.selectionEnd);
  const isReversed = selection?.anchor === caret && selection.caret === anchor && caret > anchor;
  return isReversed ? { text, anchor: caret, caret: anchor } : { text, anchor, caret };
}

/** Edits through node actions, which can only replace a field's whole text and set its selection. */
export class NodeEditor implements TextEditor {
  private readonly state: TextState;
  /** `false` for a password whose characters are unknown: writing its mask back would corrupt it. */
  private readonly isTextKnown: boolean;

  constructor(
    private readonly fieldEditor: FieldEditor,
    private readonly field: FocusedField,
    private readonly memory: NodeEditingMemory,
    private readonly showNotice: (code: NoticeCode) => void,
  ) {
    const state = readTextState(field, memory);
    const knownText = field.isPassword && !field.isShowingHint ? (memory.password ?? '') : state.text;
    this.isTextKnown = knownText.length === state.text.length;
    this.state = this.isTextKnown ? { ...state, text: knownText } : state;
  }

  get isPassword(): boolean {
    return this.field.isPassword;
  }

  getSelectedText(): Promise<string | null> {
    return Promise.resolve(this.state.text.slice(...getSelectionRange(this.state)));
  }

  async applyCommand(command: EditCommand): Promise<void> {
    const { state, field } = this;
    switch (command.kind) {
      case 'insert':
        return this.applyEdit(replaceSelection(state, command.text), command.text);
      case 'key':
        if (command.key === 'Enter' && (!field.isMultiline || command.hasCtrl)) {
          return void (await this.fieldEditor.performAction('imeEnter'));
        }
        return this.applyEdit(applyKeyPress(state, command));
      case 'selectAll':
        if (!this.isTextKnown) this.memory.password = null;
        return this.writeState({ text: state.text, anchor: 0, caret: state.text.length });
      case 'undo':
        return this.isPassword ? undefined : this.writeState(this.memory.history.undoEdit(state));
      case 'redo':
        return this.isPassword ? undefined : this.writeState(this.memory.history.redoEdit(state));
      default:
        return this.performClipboardAction(command.kind);
    }
  }

  private async performClipboardAction(action: 'copy' | 'cut' | 'paste'): Promise<void> {
    if (!(await this.fieldEditor.performAction(action))) return this.showNotice('inputFailed');
    if (action === 'copy') return;
    this.memory.password = null;
    const field = this.isPassword ? null : await this.fieldEditor.getFocusedField();
    if (field !== null) this.memory.history.recordEdit(this.state, readTextState(field, this.memory));
  }

  private applyEdit(nextState: TextState, typedText?: string): Promise<void> {
    const { state } = this;
    if (!this.isTextKnown && (typedText !== undefined || nextState.text !== state.text)) {
      const [start, end] = getSelectionRange(state);
      const isWholeTextReplaced = end > start && end - start === state.text.length;
      const isCleared = nextState.text === '';
      if (!isWholeTextReplaced && !isCleared) return Promise.resolve(this.showNotice('passwordNotEditable'));
    }
    if (!this.isPassword) this.memory.history.recordEdit(state, nextState, typedText);
    return this.writeState(nextState);
  }

  private async writeState(nextState: TextState): Promise<void> {
    const { text, anchor, caret } = nextState;
    const hasTextChanged = text !== this.state.text;
    if (hasTextChanged) {
      if (!(await this.fieldEditor.setText(text))) return this.showNotice('inputFailed');
      this.memory.password = this.isPassword ? text : null;
    }
    this.memory.selection = { anchor, caret };
    // After `setText` the caret is at the end, which is also right when the app has reformatted the text.
    const isCaretInPlace = hasTextChanged && anchor === text.length && caret === text.length;
    if (!isCaretInPlace) await this.fieldEditor.setSelection(...getSelectionRange(nextState));
  }
}
