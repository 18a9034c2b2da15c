import { stubNativeModule } from '../../../../test/support/stub-native-module';
import type { FocusedNode } from './native-modules';
import { createFieldEditor, createInputConnection } from './text-input';

const KEYCODE_DPAD_LEFT = 21;
const KEYCODE_SHIFT_LEFT = 59;

async function recordKeyEvents(metaState: number) {
  const sendKeyEvent = jest.fn();
  const { native } = stubNativeModule<'AndroidInputConnection'>({ isSupported: () => true, sendKeyEvent });
  await createInputConnection(native).sendKey(KEYCODE_DPAD_LEFT, metaState);
  return sendKeyEvent.mock.calls;
}

function createEditor(fields: Partial<FocusedNode>) {
  const flags = { isEditable: true, isPassword: false, isShowingHint: false, isMultiline: false };
  const node: FocusedNode = { text: "'hello world", selectionStart: 6, selectionEnd: 11, ...flags, ...fields };
  return createFieldEditor(stubNativeModule<'AndroidFieldEditor'>({ getFocusedNode: async () => node }).native);
}

test('a key is a press and a release', async () => {
  expect(await recordKeyEvents(0)).toEqual([
    [true, KEYCODE_DPAD_LEFT, 0],
    [false, KEYCODE_DPAD_LEFT, 0],
  ]);
});

test('a key with Shift is sent between a press and a release of Shift', async () => {
  expect(await recordKeyEvents(0x41)).toEqual([
    [true, KEYCODE_SHIFT_LEFT, 0x41],
    [true, KEYCODE_DPAD_LEFT, 0x41],
    [false, KEYCODE_DPAD_LEFT, 0x41],
    [false, KEYCODE_SHIFT_LEFT, 0],
  ]);
});

test('the focused field has its text unescaped', async () => {
  expect(await createEditor({}).getFocusedField()).toMatchObject({ text: 'hello world', selectionStart: 6 });
});

test('a node that is not editable is no field, but has a selection', async () => {
  const editor = createEditor({ isEditable: false });
  expect([await editor.getFocusedField(), await editor.getSelectedText()]).toEqual([null, 'world']);
});

test('a backward selection is read in text order', async () => {
  expect(await createEditor({ selectionStart: 5, selectionEnd: 0 }).getSelectedText()).toBe('hello');
});

test.each([{ isPassword: true }, { isShowingHint: true }, { selectionStart: -1 }, { selectionStart: 11 }])(
  'a node with %j has no selected text',
  async (fields) => {
    expect(await createEditor(fields).getSelectedText()).toBeNull();
  },
);
