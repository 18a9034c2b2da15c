import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import fc from 'fast-check';
import { decodeClipboardText, encodeClipboardText, MAX_CLIPBOARD_BYTES } from './clipboard-text';

function copyAndPaste(text: string) {
  return decodeClipboardText(encodeClipboardText(text).subarray(0, MAX_CLIPBOARD_BYTES));
}

test('LF and CRLF both become one CRLF', () => {
  expect(encodeClipboardText('A\nB\r\nC').toString('utf16le')).toBe('A\r\nB\r\nC\0');
});

test('a round trip keeps the lines', () => {
  expect(copyAndPaste('A 🙂\n\nB')).toEqual({ kind: 'text', text: 'A 🙂\n\nB' });
});

test('the rest of the block after the terminator is ignored', () => {
  expect(decodeClipboardText(Buffer.from('A\0stale', 'utf16le'))).toEqual({ kind: 'text', text: 'A' });
});

test('a NUL character does not cut the text short', () => {
  expect(copyAndPaste('A\0B')).toEqual({ kind: 'text', text: 'AB' });
});

test.each(['x', '\n'])('the limit applies to %j after line ends are converted', (character) => {
  expect(copyAndPaste(character.repeat(MAX_TEXT_LENGTH)).kind).toBe('text');
  expect(copyAndPaste(character.repeat(MAX_TEXT_LENGTH + 1)).kind).toBe('tooLarge');
});

test('any text with LF line ends survives a round trip', () => {
  const line = fc.string({ unit: 'grapheme', minLength: 1 });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      expect(copyAndPaste(lines.join('\n'))).toEqual({ kind: 'text', text: lines.join('\n') });
    }),
    { seed: 1, numRuns: 300 },
  );
});
