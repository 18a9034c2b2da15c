import type { FieldEditor, InputConnection } from '../text-input';
import { unescapeText } from './escaped-text';
import type { NativeModules } from './native-modules';

const KEYCODE_SHIFT_LEFT = 59;
const META_SHIFT_ON = 0x1;

export function createInputConnection(native: NativeModules['AndroidInputConnection']): InputConnection {
  return {
    isSupported: native.isSupported(),
    getEditorInfo: () => native.getEditorInfo(),
    commitText: (text) => native.commitText(text),
    async sendKey(keyCode, metaState) {
      // A TextView extends its selection only while it has seen Shift go down; the meta state alone is not enough.
      const hasShift = (metaState & META_SHIFT_ON) !== 0;
      await Promise.all([
        hasShift && native.sendKeyEvent(true, KEYCODE_SHIFT_LEFT, metaState),
        native.sendKeyEvent(true, keyCode, metaState),
        native.sendKeyEvent(false, keyCode, metaState),
        hasShift && native.sendKeyEvent(false, KEYCODE_SHIFT_LEFT, 0),
      ]);
    },
    performEditorAction: (actionId) => native.performEditorAction(actionId),
    performContextMenuAction: (action) => native.performContextMenuAction(action),
    async getSelectedText() {
      const text = await native.getSelectedText();
      return text === null ? null : unescapeText(text);
    },
  };
}

export function createFieldEditor(native: NativeModules['AndroidFieldEditor']): FieldEditor {
  return {
    async getFocusedField() {
      const node = await native.getFocusedNode();
      if (node === null) return null;
      const { isEditable, text, ...field } = node;
      return isEditable ? { ...field, text: unescapeText(text) } : null;
    },
    setText: (text) => native.setText(text),
    setSelection: (start, end) => native.setSelection(start, end),
    performAction: (action) => native.performAction(action),
    moveFocus: (direction) => native.moveFocus(direction === 'forward'),
    async getSelectedText() {
      const node = await native.getFocusedNode();
      if (node === null || node.isPassword || node.isShowingHint) return null;
      const start = Math.min(node.selectionStart, node.selectionEnd);
      const end = Math.max(node.selectionStart, node.selectionEnd);
      return start >= 0 && start < end ? unescapeText(node.text).slice(start, end) : null;
    },
  };
}
