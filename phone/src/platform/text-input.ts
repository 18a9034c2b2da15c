/** The `EditorInfo` fields of the focused editor. */
export interface EditorInfo {
  inputType: number;
  imeOptions: number;
}

/** The accessibility input connection. Calls apply in order, and do nothing without a focused editor. */
export interface InputConnection {
  /** `false` below Android 13. */
  readonly isSupported: boolean;
  /** Resolves to `null` when no editor is connected. */
  getEditorInfo(): Promise<EditorInfo | null>;
  commitText(text: string): Promise<void>;
  /** Sends a press and a release of a `KeyEvent.KEYCODE_*` with `KeyEvent.META_*` flags. */
  sendKey(keyCode: number, metaState: number): Promise<void>;
  /** `actionId` is an `EditorInfo.IME_ACTION_*`. */
  performEditorAction(actionId: number): Promise<void>;
  performContextMenuAction(action: 'selectAll' | 'copy' | 'cut' | 'paste'): Promise<void>;
  /** Resolves to `null` when the editor does not report its selection. */
  getSelectedText(): Promise<string | null>;
}

/** The values of the focused editable node as Android reports them. */
export interface FocusedField {
  /** The hint when `isShowingHint`, and masked when `isPassword`. */
  text: string;
  /** -1 when unknown. */
  selectionStart: number;
  selectionEnd: number;
  isShowingHint: boolean;
  isPassword: boolean;
  isMultiline: boolean;
}

/** Node actions on the node with input focus. Each resolves to `false` when Android refuses it. */
export interface FieldEditor {
  /** Resolves to `null` when no editable node has input focus. */
  getFocusedField(): Promise<FocusedField | null>;
  /** Replaces the whole text and moves the caret to its end. */
  setText(text: string): Promise<boolean>;
  setSelection(start: number, end: number): Promise<boolean>;
  performAction(action: 'imeEnter' | 'copy' | 'cut' | 'paste'): Promise<boolean>;
  moveFocus(direction: 'forward' | 'backward'): Promise<boolean>;
  /** The selection in the focused node, editable or not; `null` when there is none or it is a password. */
  getSelectedText(): Promise<string | null>;
}
