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

  test('Ctrl+C sends the selection to the PC', async () => {
    field.focus({ text: 'copy me' });
    await phone.pressKeys('ctrl+shift+ArrowLeft', 'ctrl+KeyC');

    expect(phone.getReceivedMessages('clipboardCopy')).toEqual([{ t: 'clipboardCopy', text: 'me' }]);
    expect(phone.platform.device.clipboardText).toBe('me');
  });

  test('Ctrl+X also removes it', async () => {
    field.focus({ text: 'cut me' });
    await phone.pressKeys('ctrl+shift+ArrowLeft', 'ctrl+KeyX');

    expect(phone.getReceivedMessages('clipboardCopy')).toMatchObject([{ text: 'me' }]);
    expect(field.text).toBe('cut ');
  });

  test('Ctrl+C copies a selection in text that is not editable', async () => {
    field.blur();
    field.staticSelection = 'an article';
    await phone.pressKeys('ctrl+KeyC');

    expect(phone.getReceivedMessages('clipboardCopy')).toMatchObject([{ text: 'an article' }]);
  });

  test('a password is never copied', async () => {
    field.focus({ isPassword: true });
    await phone.typeText('secret');
    await phone.pressKeys('ctrl+KeyA', 'ctrl+KeyC');

    expect(phone.getReceivedMessages('clipboardCopy')).toEqual([]);
    expect(phone.platform.device.clipboardText).toBe('');
  });

  test('a selection over the limit is refused with a notice', async () => {
    field.focus({ text: 'x'.repeat(100_001) });
    await phone.pressKeys('ctrl+KeyA', 'ctrl+KeyC');

    expect(phone.getReceivedMessages('clipboardCopy')).toEqual([]);
    expect(phone.toasts).toEqual([expect.stringContaining('100,000')]);
  });

  test('keys typed after Ctrl+V wait for the pasted text', async () => {
    await phone.typeText('(');
    await phone.pressKeys('ctrl+KeyV');
    await phone.typeText(')');
    expect(phone.getReceivedMessages('clipboardRequest')).toHaveLength(1);
    await phone.sendFromPc({ t: 'clipboard', text: 'pasted' });

    expect(field.text).toBe('(pasted)');
  });

  test.each([
    ['is empty', () => phone.sendFromPc({ t: 'clipboardRefused', reason: 'empty' }), 'no text'],
    ['is too large', () => phone.sendFromPc({ t: 'clipboardRefused', reason: 'tooLarge' }), 'Too much text'],
    ['does not arrive', () => phone.advanceTime(3_000), 'did not send'],
  ])('when the PC clipboard %s, a notice says so and typing continues', async (_case, respond, expectedText) => {
    await phone.pressKeys('ctrl+KeyV');
    await phone.typeText('a');
    await respond();

    expect(field.text).toBe('a');
    expect(phone.toasts).toEqual([expect.stringContaining(expectedText)]);
  });

  test('a reply that arrives after the timeout is not pasted into the field that has the focus by then', async () => {
    await phone.pressKeys('ctrl+KeyV');
    await phone.advanceTime(3_000);
    field.focus({ text: 'another field' });

    await phone.sendFromPc({ t: 'clipboard', text: 'secret' });

    expect(field.text).toBe('another field');
  });

  test("pastes that a disconnect interrupts do not insert the phone's own clipboard", async () => {
    phone.platform.device.clipboardText = 'stale';
    await phone.pressKeys('ctrl+KeyV', 'ctrl+KeyV');
    phone.stores.session.disconnect();
    await phone.advanceTime();

    expect(field.text).toBe('');
  });

  test('two lines survive 100 round trips, and nothing echoes', async () => {
    field.focus({ isMultiline: true });
    let text = 'A\r\nB';
    for (let tripIndex = 0; tripIndex < 100; tripIndex++) {
      await phone.sendFromPc({ t: 'clipboard', text });
      await phone.pressKeys('ctrl+KeyA', 'ctrl+KeyC');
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
    await phone.typeText('typedsecret');
    await phone.sendFromPc({ t: 'clipboard', text: 'pastedsecret' });

    expect(field.text).toBe('typedsecretpastedsecret');
    expect(Buffer.from(await phone.platform.database.exportBytes()).includes('secret')).toBe(false);
    expect(consoleSpies.flatMap((consoleSpy) => consoleSpy.mock.calls)).toEqual([]);
    jest.restoreAllMocks();
  });
});
