import { RemoteKeyboard } from './remote-keyboard';

let keyboard, keys;

beforeEach(() => {
  keys = [];
  keyboard = new RemoteKeyboard(({ code, text, mods }) => keys.push([...mods, code || text].join('+')));
});

const appendText = (text) => keyboard.setFieldText(keyboard.fieldText + text);
const replaceEnd = (length, text = '') => keyboard.setFieldText(keyboard.fieldText.slice(0, -length) + text);

test('typed text is sent as text', () => {
  appendText('Größe 🙂');
  expect(keys).toEqual(['Größe 🙂']);
});

test('Backspace keeps working with nothing typed', () => {
  for (let index = 0; index < 200; index++) replaceEnd(1);
  expect(keys).toEqual(Array(200).fill('Backspace'));
});

test('Backspace repeats once for each deletion when the field discards the restored padding', () => {
  const initialText = keyboard.fieldText;
  for (let count = 1; count <= 60; count++) keyboard.setFieldText(initialText.slice(0, -count));
  expect(keys).toEqual(Array(60).fill('Backspace'));
});

test('a long text is not typed again when the field discards the restored padding', () => {
  const longText = keyboard.fieldText + 'a'.repeat(3_000);
  keyboard.setFieldText(longText);
  keyboard.setFieldText(`${longText}b`);
  expect(keys.slice(1)).toEqual(['b']);
});

test('a corrected word is deleted and typed again', () => {
  appendText('teh');
  replaceEnd(2, 'he');
  expect(keys.slice(1)).toEqual(['Backspace', 'Backspace', 'he']);
});

test('a deleted emoji is one Backspace', () => {
  appendText('👍🏽');
  replaceEnd('👍🏽'.length);
  expect(keys.slice(1)).toEqual(['Backspace']);
});

test('a latched modifier applies to the next key only', () => {
  keyboard.toggleModifier('ctrl');
  appendText('c');
  appendText('c');
  expect(keys).toEqual(['ctrl+c', 'c']);
});

test('latched Shift capitalizes the next letter', () => {
  keyboard.toggleModifier('shift');
  appendText('ü');
  expect(keys).toEqual(['shift+Ü']);
});

test('a latched modifier is held around the next click', () => {
  const events = [];
  keyboard = new RemoteKeyboard(({ code, b, down }) => events.push(`${down ? 'down' : 'up'} ${code ?? b}`));
  keyboard.toggleModifier('ctrl');
  for (const down of [true, false, true]) keyboard.sendButton({ t: 'button', b: 'left', down });
  expect(events).toEqual(['down ControlLeft', 'down left', 'up left', 'up ControlLeft', 'down left']);
});

test('Win twice presses that key alone', () => {
  keyboard.toggleModifier('meta');
  keyboard.toggleModifier('meta');
  expect(keys).toEqual(['MetaLeft']);
});
