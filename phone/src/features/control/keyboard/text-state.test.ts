import fc from 'fast-check';
import { applyKeyPress } from './text-state';

/** `|` marks the caret, and `^` the anchor of a selection. */
function parseState(marked) {
  const caret = marked.replace('^', '').indexOf('|');
  const anchor = marked.replace('|', '').indexOf('^');
  return { text: marked.replace(/[|^]/g, ''), anchor: anchor === -1 ? caret : anchor, caret };
}

function parseChord(chord) {
  return {
    kind: 'key',
    key: chord.split('+').at(-1),
    hasShift: chord.includes('shift'),
    hasCtrl: chord.includes('ctrl'),
  };
}

test.each([
  ['|a', 'Backspace', '|a'],
  ['a|', 'Delete', 'a|'],
  ['a^bc|d', 'Backspace', 'a|d'],
  ['e\u0301|', 'Backspace', '|'],
  ['👍🏽|', 'Backspace', '|'],
  ['🇩🇪🇫🇷|', 'Backspace', '🇩🇪|'],
  ['a\r\n|b', 'Backspace', 'a|b'],
  ['one two |', 'ctrl+Backspace', 'one |'],
  ['|one two', 'ctrl+Delete', '| two'],
  ['🙂|', 'ArrowLeft', '|🙂'],
  ['a^bc|d', 'ArrowLeft', 'a|bcd'],
  ['a|bc^d', 'ArrowRight', 'abc|d'],
  ['ab|', 'shift+ArrowLeft', 'a|b^'],
  ["Größe, it's|", 'ctrl+ArrowLeft', "Größe, |it's"],
  ['|Größe, Übung', 'ctrl+ArrowRight', 'Größe|, Übung'],
  ['ab\nc|d', 'Home', 'ab\n|cd'],
  ['a|b\r\ncd', 'End', 'ab|\r\ncd'],
  ['ab\nc|d', 'ctrl+Home', '|ab\ncd'],
  ['a|b\ncd', 'ctrl+shift+End', 'a^b\ncd|'],
  ['🙂b\nc|d', 'ArrowUp', '🙂|b\ncd'],
  ['\na|', 'ArrowUp', '|\na'],
  ['abc|\nd\nefg', 'ArrowDown', 'abc\nd|\nefg'],
  ['a|b', 'ArrowUp', '|ab'],
  ['a|b', 'ArrowDown', 'ab|'],
])('%j after %s is %j', (before, chord, after) => {
  expect(applyKeyPress(parseState(before), parseChord(chord))).toEqual(parseState(after));
});

test('no key sequence leaves the text or splits a surrogate pair', () => {
  const keys = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown', 'Home', 'End', 'Backspace', 'Delete', 'Enter'];
  const presses = fc.array(fc.record({ key: fc.constantFrom(...keys), hasShift: fc.boolean(), hasCtrl: fc.boolean() }));
  const texts = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '🙂', '👨‍👩‍👧', '𝒜'.repeat(150) + 'b'), maxLength: 12 });

  fc.assert(
    fc.property(texts, presses, (text, keyPresses) => {
      const state = keyPresses.reduce(applyKeyPress, { text, anchor: text.length, caret: text.length });
      for (const index of [state.anchor, state.caret]) {
        expect(index).toBeGreaterThanOrEqual(0);
        expect(index).toBeLessThanOrEqual(state.text.length);
        expect(state.text.slice(0, index).isWellFormed()).toBe(true);
      }
      expect(state.text.isWellFormed()).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
