import { createNanoEvents } from 'nanoevents';
import * as android from '../../src/features/control/keyboard/android-input-constants';
import type { EditingKey } from '../../src/features/control/keyboard/key-command';
import { applyKeyPress, getSelectionRange, replaceSelection } from '../../src/features/control/keyboard/text-state';
import type { TextState } from '../../src/features/control/keyboard/text-state';
import type { EditorInfo, FieldEditor, FocusedField, InputConnection } from '../../src/platform/text-input';
import type { FakeDevice } from './fake-device';

const IME_ACTION_DONE = 6;
const TYPE_CLASS_TEXT = 0x1;
const TYPE_TEXT_PASSWORD = 0x81;

export interface FieldOptions {
  text?: string;
  hint?: string;
  isPassword?: boolean;
  isMultiline?: boolean;
  /** Defaults to Done, which a multi-line field does not bind to Enter. */
  imeOptions?: number;
}

/** A text field in another app, behind both `FakeInputConnection` and `FakeFieldEditor`. It starts without focus. */
export class FakeTextField {
  readonly activity = createNanoEvents<{ change(): void }>();
  state: TextState = { text: '', anchor: 0, caret: 0 };
  /** `null` while no field has focus. */
  options: FieldOptions | null = null;
  /** A selection in text that is not editable. */
  staticSelection: string | null = null;
  editorActionCount = 0;
  readonly focusMoves: ('forward' | 'backward')[] = [];
  private readonly undoStates: TextState[] = [];

  constructor(private readonly device: FakeDevice) {}

  get text(): string {
    return this.state.text;
  }

  get selectedText(): string {
    return this.text.slice(...getSelectionRange(this.state));
  }

  /** Focuses a new field, with the caret at the end of its text. */
  focus(options: FieldOptions = {}): void {
    const { text = '' } = options;
    this.options = options;
    this.setState({ text, anchor: text.length, caret: text.length });
    this.undoStates.length = 0;
  }

  blur(): void {
    this.options = null;
    this.activity.emit('change');
  }

  setSelection(anchor: number, caret = anchor): void {
    this.setState({ text: this.text, anchor, caret });
  }

  /** Does nothing without focus. */
  setState(state: TextState): void {
    if (this.options === null) return;
    if (state.text !== this.text) this.undoStates.push(this.state);
    this.state = state;
    this.activity.emit('change');
  }

  undoEdit(): void {
    this.state = this.undoStates.pop() ?? this.state;
    this.activity.emit('change');
  }

  performClipboardAction(action: 'copy' | 'cut' | 'paste'): void {
    if (action === 'paste') return this.setState(replaceSelection(this.state, this.device.clipboardText));
    this.device.clipboardText = this.selectedText;
    if (action === 'cut') this.setState(replaceSelection(this.state, ''));
  }
}

export class FakeInputConnection implements InputConnection {
  readonly sentKeys: { keyCode: number; metaState: number }[] = [];

  constructor(
    private readonly field: FakeTextField,
    readonly isSupported: boolean,
  ) {}

  async getEditorInfo(): Promise<EditorInfo | null> {
    if (!this.isSupported || this.field.options === null) return null;
    const { isPassword, isMultiline, imeOptions } = this.field.options;
    const inputType = isPassword ? TYPE_TEXT_PASSWORD : TYPE_CLASS_TEXT;
    return {
      inputType: inputType | (isMultiline ? android.TYPE_TEXT_FLAG_MULTI_LINE : 0),
      imeOptions: imeOptions ?? IME_ACTION_DONE | (isMultiline ? android.IME_FLAG_NO_ENTER_ACTION : 0),
    };
  }

  async commitText(text: string): Promise<void> {
    this.field.setState(replaceSelection(this.field.state, text));
  }

  /** Redo is recorded in `sentKeys` only. */
  async sendKey(keyCode: number, metaState: number): Promise<void> {
    const { field } = this;
    this.sentKeys.push({ keyCode, metaState });
    const key = Object.entries(android.KEY_CODES).find(([, code]) => code === keyCode)?.[0];
    const hasShift = (metaState & android.META_SHIFT) !== 0;
    const hasCtrl = (metaState & android.META_CTRL) !== 0;
    if (key === 'KeyZ') {
      if (hasCtrl && !hasShift) field.undoEdit();
    } else if (key === 'Tab') {
      field.focusMoves.push(hasShift ? 'backward' : 'forward');
    } else if (key !== undefined && (key !== 'Enter' || field.options?.isMultiline)) {
      field.setState(applyKeyPress(field.state, { kind: 'key', key: key as EditingKey, hasShift, hasCtrl }));
    }
  }

  async performEditorAction(): Promise<void> {
    this.field.editorActionCount += 1;
  }

  async performContextMenuAction(action: 'selectAll' | 'copy' | 'cut' | 'paste'): Promise<void> {
    if (action === 'selectAll') this.field.setSelection(0, this.field.text.length);
    else this.field.performClipboardAction(action);
  }

  async getSelectedText(): Promise<string | null> {
    return this.field.options === null ? null : this.field.selectedText;
  }
}

/** Reports the field as Android does: the hint in place of empty text, a password masked, the selection ordered. */
export class FakeFieldEditor implements FieldEditor {
  constructor(private readonly field: FakeTextField) {}

  async getFocusedField(): Promise<FocusedField | null> {
    const { options, text, state } = this.field;
    if (options === null) return null;
    const { hint = '', isPassword = false, isMultiline = false } = options;
    const isShowingHint = text === '' && hint !== '';
    const [selectionStart, selectionEnd] = text === '' ? [-1, -1] : getSelectionRange(state);
    const visibleText = isPassword ? '•'.repeat(text.length) : text;
    return {
      text: isShowingHint ? hint : visibleText,
      selectionStart,
      selectionEnd,
      isShowingHint,
      isPassword,
      isMultiline,
    };
  }

  async setText(text: string): Promise<boolean> {
    this.field.setState({ text, anchor: text.length, caret: text.length });
    return this.field.options !== null;
  }

  async setSelection(start: number, end: number): Promise<boolean> {
    const isValid = this.field.options !== null && start >= 0 && start <= end && end <= this.field.text.length;
    if (isValid) this.field.setSelection(start, end);
    return isValid;
  }

  async performAction(action: 'imeEnter' | 'copy' | 'cut' | 'paste'): Promise<boolean> {
    if (this.field.options === null) return false;
    if (action === 'imeEnter') this.field.editorActionCount += 1;
    else this.field.performClipboardAction(action);
    return true;
  }

  async moveFocus(direction: 'forward' | 'backward'): Promise<boolean> {
    this.field.focusMoves.push(direction);
    return true;
  }

  async getSelectedText(): Promise<string | null> {
    const { options, selectedText, staticSelection } = this.field;
    if (options === null) return staticSelection;
    return options.isPassword ? null : selectedText || null;
  }
}
