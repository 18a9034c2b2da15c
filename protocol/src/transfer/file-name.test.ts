import fc from 'fast-check';
import { getDuplicateName, sanitizeFileName } from './file-name';

test.each([
  ['a|b:c?.txt', 'a_b_c_.txt'],
  ['CON.txt', '_CON.txt'],
  ['lpt1', '_lpt1'],
  ['console.txt', 'console.txt'],
  ['x.', 'x'],
  ['x . .', 'x'],
  ['../x', 'x'],
  ['C:\\Windows\\x.dll', 'x.dll'],
  ['..', 'file'],
  ['', 'file'],
  ['.bashrc', '_.bashrc'],
  ['a\u0000b\n.txt', 'a_b_.txt'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  ['Größe 🙂.pdf', 'Größe 🙂.pdf'],
])('the label %j is saved as %j', (label, expectedName) => {
  expect(sanitizeFileName(label)).toBe(expectedName);
});

test('a 300-byte name keeps its extension and whole characters', () => {
  expect(sanitizeFileName(`${'🙂'.repeat(74)}.pdf`)).toBe(`${'🙂'.repeat(53)}.pdf`);
});

test('a label of a million dots and spaces is shortened', () => {
  expect(sanitizeFileName(`${'. '.repeat(500_000)}x`).length).toBeLessThanOrEqual(220);
});

test.each([
  ['a.pdf', 'a (1).pdf'],
  ['README', 'README (1)'],
])('the first duplicate of %s is %s', (name, expectedName) => {
  expect(getDuplicateName(name, 1)).toBe(expectedName);
});

test('any label becomes one visible path component that fits with a duplicate number', () => {
  const unit = fc.oneof(
    fc.constantFrom('.', '..', ' ', '/', '\\', ':', 'CON', 'nul', '\ud800', '🙂'.repeat(30)),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (label) => {
      const name = sanitizeFileName(label);
      expect(name).toMatch(/^[^<>:"/\\|?*\p{Cc}\p{Cs}]+$/u);
      expect(name).not.toMatch(/^\.|[. ]$|^(con|nul) *(\.|$)/i);
      expect(Buffer.byteLength(getDuplicateName(name, 99_999))).toBeLessThanOrEqual(255);
    }),
    { seed: 4, numRuns: 2_000 },
  );
});
