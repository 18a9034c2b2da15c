import type { EditorInfo, InputConnection } from '../../../platform/text-input';
import * as android from './android-input-constants';
import type { EditCommand, KeyPress } from './key-command';
import type { TextEditor } from './text-editor';

/** Edits through the accessibility input connection of Android 13+, where the app applies each key itself. */
export class InputConnectionEditor implements TextEditor {
  constructor(
    private readonly connection: InputConnection,
    private readonly editorInfo: EditorInfo,
  ) {}

  get isPassword(): boolean {
    return android.PASSWORD_INPUT_TYPES.includes(this.editorInfo.inputType & android.TYPE_MASK_CLASS_AND_VARIATION);
  }

  getSelectedText(): Promise<string | null> {
    return this.connection.getSelectedText();
  }

  applyCommand(command: EditCommand): Promise<void> {
    switch (command.kind) {
      case 'insert':
        return this.connection.commitText(command.text);
      case 'key':
        return command.key === 'Enter' ? this.pressEnter(command) : this.sendKey(command.key, command);
      case 'undo':
      case 'redo':
        return this.sendKey('KeyZ', { hasCtrl: true, hasShift: command.kind === 'redo' });
      default:
        return this.connection.performContextMenuAction(command.kind);
    }
  }

  private pressEnter(press: KeyPress): Promise<void> {
    const { inputType, imeOptions } = this.editorInfo;
    const actionId = imeOptions & android.IME_MASK_ACTION;
    const hasAction = actionId !== android.IME_ACTION_UNSPECIFIED && actionId !== android.IME_ACTION_NONE;
    const isEnterAction = hasAction && (imeOptions & android.IME_FLAG_NO_ENTER_ACTION) === 0;
    if (press.hasShift && (inputType & android.TYPE_TEXT_FLAG_MULTI_LINE) !== 0) {
      return this.connection.commitText('\n');
    }
    return isEnterAction ? this.connection.performEditorAction(actionId) : this.sendKey('Enter', press);
  }

  private sendKey(key: keyof typeof android.KEY_CODES, mods: Pick<KeyPress, 'hasShift' | 'hasCtrl'>): Promise<void> {
    const metaState = (mods.hasShift ? android.META_SHIFT : 0) | (mods.hasCtrl ? android.META_CTRL : 0);
    return this.connection.sendKey(android.KEY_CODES[key], metaState);
  }
}
