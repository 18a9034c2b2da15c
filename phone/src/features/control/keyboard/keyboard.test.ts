import { startControlledPhone } from '../../../../dev/fakes/memory-phone';

let phone;
let field;

async function startPhone(hasInputConnection, fieldOptions = {}) {
  phone = await startControlledPhone({ hasInputConnection });
  field = phone.platform.textField;
  field.focus(fieldOptions);
}

/** Presses and releases each chord, such as `ctrl+shift+ArrowLeft`. */
async function pressKeys(...chords) {
  for (const chord of chords) {
    const mods = chord.split('+');
    const key = { t: 'key', code: mods.pop(), text: '', mods };
    await phone.sendFromPc({ ...key, down: true }, { ...key, down: false });
  }
}

function typeText(text, mods = [], code = '') {
  return phone.sendFromPc(...[...text].map((character) => ({ t: 'key', code, text: character, mods })));
}

describe.each([
  ['the input connection', true],
  ['node actions', false],
])('through %s', (_name, hasInputConnection) => {
  beforeEach(() => startPhone(hasInputConnection));

  test('text arrives once and in order, without the hint', async () => {
    field.focus({ hint: 'Search' });
    await typeText('Größe Übung ê^ 🙂');

    expect(field.text).toBe('Größe Übung ê^ 🙂');
  });

  test('a burst of 5,000 characters loses none', async () => {
    await typeText('abcde'.repeat(1_000));

    expect(field.text).toBe('abcde'.repeat(1_000));
  });

  test('AltGr reported as Ctrl+Alt types its character and fires no shortcut', async () => {
    await typeText('@', ['ctrl', 'alt'], 'KeyQ');
    await typeText('€', ['ctrl', 'alt'], 'KeyE');
    await typeText('{', ['ctrl', 'alt'], 'Digit7');
    await typeText('ą', ['ctrl', 'alt'], 'KeyA');

    expect(field.state).toEqual({ text: '@€{ą', anchor: 4, caret: 4 });
  });

  test('typing in the middle keeps the caret', async () => {
    field.focus({ text: 'ad' });
    await pressKeys('ArrowLeft');
    await typeText('b');
    await typeText('c');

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
    await typeText('a', [], 'KeyA');

    expect(field.text).toBe('a');
  });

  test('Backspace and Delete remove a whole emoji', async () => {
    field.focus({ text: '🇩🇪a👨‍👩‍👧' });
    await pressKeys('Backspace', 'Home', 'Delete');

    expect(field.text).toBe('a');
  });

  test('Shift extends the selection in both directions, and typing replaces it', async () => {
    field.focus({ text: 'one two three' });
    await pressKeys('ctrl+shift+ArrowLeft', 'ctrl+shift+ArrowLeft', 'shift+ArrowRight');
    await typeText('en');

    expect(field.text).toBe('one ten');
  });

  test('Ctrl+A selects everything', async () => {
    field.focus({ text: 'old' });
    await pressKeys('ctrl+KeyA');
    await typeText('new');

    expect(field.text).toBe('new');
  });

  test('Ctrl+Z undoes by the letter of the PC layout, not by the key position', async () => {
    field.focus({ text: 'keep this' });
    await pressKeys('ctrl+Backspace');
    expect(field.text).toBe('keep ');
    await typeText('z', ['ctrl'], 'KeyY');

    expect(field.text).toBe('keep this');
  });

  test('a shortcut on a non-Latin layout uses the key position', async () => {
    field.focus({ text: 'текст' });
    await typeText('ф', ['ctrl'], 'KeyA');

    expect(field.selectedText).toBe('текст');
  });

  test('the keypad types digits with Num Lock, and moves the caret without it', async () => {
    await typeText('4', [], 'Numpad4');
    await pressKeys('Numpad4');
    await typeText('1', [], 'Numpad1');

    expect(field.text).toBe('14');
  });

  test.each(['Enter', 'NumpadEnter'])('%s performs the action of a single-line field', async (code) => {
    await pressKeys(code);

    expect(field).toMatchObject({ editorActionCount: 1, text: '' });
  });

  test('Enter breaks the line in a multi-line field', async () => {
    field.focus({ isMultiline: true });
    await pressKeys('Enter');

    expect(field).toMatchObject({ editorActionCount: 0, text: '\n' });
  });

  test('Tab and Shift+Tab move the focus', async () => {
    await pressKeys('Tab', 'shift+Tab');

    expect(field.focusMoves).toEqual(['forward', 'backward']);
  });

  test('a password is typed and corrected intact', async () => {
    field.focus({ isPassword: true, hint: 'Password' });
    for (const character of 'hunterx') await typeText(character);
    await pressKeys('Backspace');
    await typeText('2');

    expect(field.text).toBe('hunter2');
  });

  test('unknown keys and shortcuts are ignored', async () => {
    await pressKeys('F13', 'constructor', 'ShiftLeft');
    await typeText('q', ['ctrl'], 'KeyQ');
    await typeText('f', ['alt'], 'KeyF');
    await typeText('d', ['meta'], 'KeyD');
    await typeText('\u0007');

    expect(field.text).toBe('');
    expect(phone.toasts).toEqual([]);
  });

  test('a failed call shows a notice, and later keys still arrive', async () => {
    const { inputConnection, fieldEditor } = phone.platform;
    const [adapter, methodName] = hasInputConnection ? [inputConnection, 'commitText'] : [fieldEditor, 'setText'];
    jest.spyOn(adapter, methodName).mockRejectedValueOnce(new Error('window is gone'));
    await typeText('a');
    await typeText('b');

    expect(field.text).toBe('b');
    expect(phone.toasts).toEqual(['This app did not accept input from the PC']);
  });

  describe('clipboard', () => {
    test('Ctrl+C sends the selection to the PC', async () => {
      field.focus({ text: 'copy me' });
      await pressKeys('ctrl+shift+ArrowLeft', 'ctrl+KeyC');

      expect(phone.getReceivedMessages('clipboardCopy')).toEqual([{ t: 'clipboardCopy', text: 'me' }]);
      expect(phone.platform.device.clipboardText).toBe('me');
    });

    test('Ctrl+X also removes it', async () => {
      field.focus({ text: 'cut me' });
      await pressKeys('ctrl+shift+ArrowLeft', 'ctrl+KeyX');

      expect(phone.getReceivedMessages('clipboardCopy')).toMatchObject([{ text: 'me' }]);
      expect(field.text).toBe('cut ');
    });

    test('Ctrl+C copies a selection in text that is not editable', async () => {
      field.blur();
      field.staticSelection = 'an article';
      await pressKeys('ctrl+KeyC');

      expect(phone.getReceivedMessages('clipboardCopy')).toMatchObject([{ text: 'an article' }]);
    });

    test('a password is never copied', async () => {
      field.focus({ isPassword: true });
      await typeText('secret');
      await pressKeys('ctrl+KeyA', 'ctrl+KeyC');

      expect(phone.getReceivedMessages('clipboardCopy')).toEqual([]);
      expect(phone.platform.device.clipboardText).toBe('');
    });

    test('a selection over the limit is refused with a notice', async () => {
      field.focus({ text: 'x'.repeat(100_001) });
      await pressKeys('ctrl+KeyA', 'ctrl+KeyC');

      expect(phone.getReceivedMessages('clipboardCopy')).toEqual([]);
      expect(phone.toasts).toEqual([expect.stringContaining('100,000')]);
    });

    test('keys typed after Ctrl+V wait for the pasted text', async () => {
      await typeText('(');
      await pressKeys('ctrl+KeyV');
      await typeText(')');
      expect(phone.getReceivedMessages('clipboardRequest')).toHaveLength(1);
      await phone.sendFromPc({ t: 'clipboard', text: 'pasted' });

      expect(field.text).toBe('(pasted)');
    });

    test.each([
      ['is empty', () => phone.sendFromPc({ t: 'clipboardRefused', reason: 'empty' }), 'no text'],
      ['is too large', () => phone.sendFromPc({ t: 'clipboardRefused', reason: 'tooLarge' }), 'Too much text'],
      ['does not arrive', () => phone.advanceTime(3_000), 'did not send'],
    ])('when the PC clipboard %s, a notice says so and typing continues', async (_case, respond, expectedText) => {
      await pressKeys('ctrl+KeyV');
      await typeText('a');
      await respond();

      expect(field.text).toBe('a');
      expect(phone.toasts).toEqual([expect.stringContaining(expectedText)]);
    });

    test('two lines survive 100 round trips, and nothing echoes', async () => {
      field.focus({ isMultiline: true });
      let text = 'A\r\nB';
      for (let tripIndex = 0; tripIndex < 100; tripIndex++) {
        await phone.sendFromPc({ t: 'clipboard', text });
        await pressKeys('ctrl+KeyA', 'ctrl+KeyC');
        text = phone.getReceivedMessages('clipboardCopy').at(-1).text;
      }

      expect(text).toBe('A\r\nB');
      expect(phone.getReceivedMessages('clipboardCopy')).toHaveLength(100);
    });

    test('"Paste PC clipboard" without a focused field copies and says so', async () => {
      field.blur();
      phone.stores.control.pastePcClipboard();
      await phone.sendFromPc({ t: 'clipboard', text: 'hello' });

      expect(phone.platform.device.clipboardText).toBe('hello');
      expect(phone.toasts).toEqual(['Copied from PC']);
    });

    test('nothing is pasted into the lock screen', async () => {
      phone.platform.device.isLockScreenActive = true;
      await phone.sendFromPc({ t: 'clipboard', text: 'hello' });

      expect(field.text).toBe('');
    });

    test('typed and pasted text reach neither the database nor the console', async () => {
      const consoleSpies = ['log', 'info', 'warn', 'error', 'debug'].map((name) => jest.spyOn(console, name));
      await typeText('typedsecret');
      await phone.sendFromPc({ t: 'clipboard', text: 'pastedsecret' });

      expect(field.text).toBe('typedsecretpastedsecret');
      expect(Buffer.from(await phone.platform.database.exportBytes()).includes('secret')).toBe(false);
      expect(consoleSpies.flatMap((consoleSpy) => consoleSpy.mock.calls)).toEqual([]);
      jest.restoreAllMocks();
    });
  });
});

describe('system shortcuts', () => {
  beforeEach(() => startPhone(true));

  test('Esc is Back and Alt+Home is Home', async () => {
    await pressKeys('Escape', 'alt+Home', 'Escape');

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
    await pressKeys('Backspace', 'ctrl+shift+ArrowLeft', 'ctrl+KeyY');

    expect(phone.platform.inputConnection.sentKeys).toEqual([
      { keyCode: 67, metaState: 0 },
      { keyCode: 21, metaState: 0x3041 },
      { keyCode: 54, metaState: 0x3041 },
    ]);
  });

  test('in a chat field Enter sends and Shift+Enter breaks the line', async () => {
    field.focus({ isMultiline: true, imeOptions: 4 });
    await pressKeys('shift+Enter', 'Enter');

    expect(field).toMatchObject({ editorActionCount: 1, text: '\n' });
  });

  test('an editor without a connection is edited through its node', async () => {
    jest.spyOn(phone.platform.inputConnection, 'getEditorInfo').mockResolvedValue(null);
    await typeText('ab');

    expect(field.text).toBe('ab');
  });
});

describe('only node actions', () => {
  beforeEach(() => startPhone(false));

  test('undo goes back a word at a time, and redo forward', async () => {
    for (const character of 'one two') await typeText(character);
    await pressKeys('ctrl+KeyZ');
    expect(field.text).toBe('one ');
    await pressKeys('ctrl+KeyZ', 'ctrl+KeyY');

    expect(field.text).toBe('one ');
  });

  test('undo reverts a paste', async () => {
    field.focus({ text: 'a' });
    await phone.sendFromPc({ t: 'clipboard', text: 'bc' });
    await pressKeys('ctrl+KeyZ');

    expect(field.text).toBe('a');
  });

  test('undo leaves text alone that the app has changed since', async () => {
    await typeText('draft');
    field.focus({ text: 'another field' });
    await pressKeys('ctrl+KeyZ');

    expect(field.text).toBe('another field');
  });

  test('a password that was there before is not edited, and a notice says what to do', async () => {
    field.focus({ isPassword: true, text: 'secret' });
    await typeText('x');
    await pressKeys('Backspace');

    expect(field.text).toBe('secret');
    expect(phone.toasts).toEqual([expect.stringContaining('Ctrl+A')]);
  });

  test('that password can be replaced after Ctrl+A', async () => {
    field.focus({ isPassword: true, text: 'secret' });
    await pressKeys('ctrl+KeyA');
    await typeText('n');
    await typeText('ew');

    expect(field.text).toBe('new');
  });

  test('a typed password never reaches another field of the same length', async () => {
    field.focus({ isPassword: true });
    await typeText('aaaa');
    await pressKeys('Tab');
    field.focus({ isPassword: true, text: 'bbbb' });
    await typeText('c');

    expect(field.text).toBe('bbbb');
  });

  test('a password field that hides its length is not overwritten by the next key', async () => {
    field.focus({ isPassword: true });
    const emptyField = await phone.platform.fieldEditor.getFocusedField();
    jest.spyOn(phone.platform.fieldEditor, 'getFocusedField').mockResolvedValue(emptyField);
    await typeText('a');
    await typeText('b');

    expect(field.text).toBe('a');
  });
});
