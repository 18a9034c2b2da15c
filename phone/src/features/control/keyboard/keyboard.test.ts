import { startControlledPhone } from '../../../../dev/fakes/memory-phone';

let phone;
let field;

async function startPhone(hasInputConnection) {
  phone = await startControlledPhone({ hasInputConnection });
  field = phone.platform.textField;
  field.focus();
}

describe.each([
  ['the input connection', true],
  ['node actions', false],
])('through %s', (_name, hasInputConnection) => {
  beforeEach(() => startPhone(hasInputConnection));

  test('text arrives once and in order, without the hint', async () => {
    field.focus({ hint: 'Search' });
    await phone.typeText('Größe Übung ê^ 🙂');

    expect(field.text).toBe('Größe Übung ê^ 🙂');
  });

  test('a burst of 5,000 characters loses none', async () => {
    await phone.typeText('abcde'.repeat(1_000));

    expect(field.text).toBe('abcde'.repeat(1_000));
  });

  test('AltGr reported as Ctrl+Alt types its character and fires no shortcut', async () => {
    await phone.typeText('@', ['ctrl', 'alt'], 'KeyQ');
    await phone.typeText('€', ['ctrl', 'alt'], 'KeyE');
    await phone.typeText('{', ['ctrl', 'alt'], 'Digit7');
    await phone.typeText('ą', ['ctrl', 'alt'], 'KeyA');

    expect(field.state).toEqual({ text: '@€{ą', anchor: 4, caret: 4 });
  });

  test('typing in the middle keeps the caret', async () => {
    field.focus({ text: 'ad' });
    await phone.pressKeys('ArrowLeft');
    await phone.typeText('b');
    await phone.typeText('c');

    expect(field.state).toEqual({ text: 'abcd', anchor: 3, caret: 3 });
  });

  test('a held key repeats, and its release types nothing', async () => {
    const press = { t: 'key', code: 'KeyA', text: 'a', mods: [], down: true };
    await phone.sendFromPc(press, press, press, { ...press, down: false });

    expect(field.text).toBe('aaa');
  });

  test('a modifier that was held across a crossing leaves no trace', async () => {
    await phone.sendFromPc(
      { t: 'key', code: 'ControlLeft', text: '', mods: ['ctrl'], down: true },
      { t: 'edgeLeave' },
      { t: 'edgeEnter', x: 0.5, y: 0.5 },
    );
    await phone.typeText('a', [], 'KeyA');

    expect(field.text).toBe('a');
  });

  test('Backspace and Delete remove a whole emoji', async () => {
    field.focus({ text: '🇩🇪a👨‍👩‍👧' });
    await phone.pressKeys('Backspace', 'Home', 'Delete');

    expect(field.text).toBe('a');
  });

  test('Shift extends the selection in both directions, and typing replaces it', async () => {
    field.focus({ text: 'one two three' });
    await phone.pressKeys('ctrl+shift+ArrowLeft', 'ctrl+shift+ArrowLeft', 'shift+ArrowRight');
    await phone.typeText('en');

    expect(field.text).toBe('one ten');
  });

  test('Ctrl+A selects everything', async () => {
    field.focus({ text: 'old' });
    await phone.pressKeys('ctrl+KeyA');
    await phone.typeText('new');

    expect(field.text).toBe('new');
  });

  test('Ctrl+Z undoes by the letter of the PC layout, not by the key position', async () => {
    field.focus({ text: 'keep this' });
    await phone.pressKeys('ctrl+Backspace');
    expect(field.text).toBe('keep ');
    await phone.typeText('z', ['ctrl'], 'KeyY');

    expect(field.text).toBe('keep this');
  });

  test('a shortcut on a non-Latin layout uses the key position', async () => {
    field.focus({ text: 'текст' });
    await phone.typeText('ф', ['ctrl'], 'KeyA');

    expect(field.selectedText).toBe('текст');
  });

  test('the keypad types digits with Num Lock, and moves the caret without it', async () => {
    await phone.typeText('4', [], 'Numpad4');
    await phone.pressKeys('Numpad4');
    await phone.typeText('1', [], 'Numpad1');

    expect(field.text).toBe('14');
  });

  test.each(['Enter', 'NumpadEnter'])('%s performs the action of a single-line field', async (code) => {
    await phone.pressKeys(code);

    expect(field).toMatchObject({ editorActionCount: 1, text: '' });
  });

  test('Enter breaks the line in a multi-line field', async () => {
    field.focus({ isMultiline: true });
    await phone.pressKeys('Enter');

    expect(field).toMatchObject({ editorActionCount: 0, text: '\n' });
  });

  test('Tab and Shift+Tab move the focus', async () => {
    await phone.pressKeys('Tab', 'shift+Tab');

    expect(field.focusMoves).toEqual(['forward', 'backward']);
  });

  test('a password is typed and corrected intact', async () => {
    field.focus({ isPassword: true, hint: 'Password' });
    for (const character of 'hunterx') await phone.typeText(character);
    await phone.pressKeys('Backspace');
    await phone.typeText('2');

    expect(field.text).toBe('hunter2');
  });

  test('unknown keys and shortcuts are ignored', async () => {
    await phone.pressKeys('F13', 'constructor', 'ShiftLeft');
    await phone.typeText('q', ['ctrl'], 'KeyQ');
    await phone.typeText('f', ['alt'], 'KeyF');
    await phone.typeText('d', ['meta'], 'KeyD');
    await phone.typeText('\u0007');

    expect(field.text).toBe('');
    expect(phone.toasts).toEqual([]);
  });

  test('a failed call shows a notice, and later keys still arrive', async () => {
    const { inputConnection, fieldEditor } = phone.platform;
    const [adapter, methodName] = hasInputConnection ? [inputConnection, 'commitText'] : [fieldEditor, 'setText'];
    jest.spyOn(adapter, methodName).mockRejectedValueOnce(new Error('window is gone'));
    await phone.typeText('a');
    await phone.typeText('b');

    expect(field.text).toBe('b');
    expect(phone.toasts).toEqual(['This app did not accept input from the PC']);
  });
});

describe('system shortcuts', () => {
  beforeEach(() => startPhone(true));

  test('Esc is Back and Alt+Home is Home', async () => {
    await phone.pressKeys('Escape', 'alt+Home', 'Escape');

    expect(phone.platform.accessibility.globalActions).toEqual(['back', 'home', 'back']);
  });

  test('a held Esc goes back once', async () => {
    await phone.sendFromPc(...Array(5).fill({ t: 'key', code: 'Escape', text: '', mods: [], down: true }));

    expect(phone.platform.accessibility.globalActions).toEqual(['back']);
  });
});

describe('only the input connection', () => {
  beforeEach(() => startPhone(true));

  test('keys carry their Android key code and meta state', async () => {
    await phone.pressKeys('Backspace', 'ctrl+shift+ArrowLeft', 'ctrl+KeyY');

    expect(phone.platform.inputConnection.sentKeys).toEqual([
      { keyCode: 67, metaState: 0 },
      { keyCode: 21, metaState: 0x3041 },
      { keyCode: 54, metaState: 0x3041 },
    ]);
  });

  test('in a chat field Enter sends and Shift+Enter breaks the line', async () => {
    field.focus({ isMultiline: true, imeOptions: 4 });
    await phone.pressKeys('shift+Enter', 'Enter');

    expect(field).toMatchObject({ editorActionCount: 1, text: '\n' });
  });

  test('an editor without a connection is edited through its node', async () => {
    jest.spyOn(phone.platform.inputConnection, 'getEditorInfo').mockResolvedValue(null);
    await phone.typeText('ab');

    expect(field.text).toBe('ab');
  });
});

describe('only node actions', () => {
  beforeEach(() => startPhone(false));

  test('undo goes back a word at a time, and redo forward', async () => {
    for (const character of 'one two') await phone.typeText(character);
    await phone.pressKeys('ctrl+KeyZ');
    expect(field.text).toBe('one ');
    await phone.pressKeys('ctrl+KeyZ', 'ctrl+KeyY');

    expect(field.text).toBe('one ');
  });

  test('undo reverts a paste', async () => {
    field.focus({ text: 'a' });
    await phone.sendFromPc({ t: 'clipboard', text: 'bc' });
    await phone.pressKeys('ctrl+KeyZ');

    expect(field.text).toBe('a');
  });

  test('undo leaves text alone that the app has changed since', async () => {
    await phone.typeText('draft');
    field.focus({ text: 'another field' });
    await phone.pressKeys('ctrl+KeyZ');

    expect(field.text).toBe('another field');
  });

  test('a password that was there before is not edited, and a notice says what to do', async () => {
    field.focus({ isPassword: true, text: 'secret' });
    await phone.typeText('x');
    await phone.pressKeys('Backspace');

    expect(field.text).toBe('secret');
    expect(phone.toasts).toEqual([expect.stringContaining('Ctrl+A')]);
  });

  test('that password can be replaced after Ctrl+A', async () => {
    field.focus({ isPassword: true, text: 'secret' });
    await phone.pressKeys('ctrl+KeyA');
    await phone.typeText('n');
    await phone.typeText('ew');

    expect(field.text).toBe('new');
  });

  test('after the app has cleared a password, Ctrl+A lets it be typed again', async () => {
    field.focus({ isPassword: true });
    await phone.typeText('1111');
    field.focus({ isPassword: true });
    await phone.pressKeys('ctrl+KeyA');
    await phone.typeText('2222');

    expect(field.text).toBe('2222');
  });

  test('a typed password never reaches another field of the same length', async () => {
    field.focus({ isPassword: true });
    await phone.typeText('aaaa');
    await phone.pressKeys('Tab');
    field.focus({ isPassword: true, text: 'bbbb' });
    await phone.typeText('c');

    expect(field.text).toBe('bbbb');
  });

  test('a password field that hides its length is not overwritten by the next key', async () => {
    field.focus({ isPassword: true });
    const emptyField = await phone.platform.fieldEditor.getFocusedField();
    jest.spyOn(phone.platform.fieldEditor, 'getFocusedField').mockResolvedValue(emptyField);
    await phone.typeText('a');
    await phone.typeText('b');

    expect(field.text).toBe('a');
  });
});
