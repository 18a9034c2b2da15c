import fc from 'fast-check';
import { parsePairingCode } from './handshake/pairing-code';
import { MAX_DEVICE_NAME_LENGTH } from './limits';
import { sanitizeDeviceName } from './messages/fields';
import { createMutatedTextArbitrary, unusualString } from './testing/schema-arbitrary';
import { parseLinkUrl } from './transfer/transfer-row-feed';

const PARAMETERS = { seed: 1, numRuns: 500 };

test('any text is six ASCII digits or no code', () => {
  fc.assert(
    fc.property(createMutatedTextArbitrary('123 456'), (text) => {
      expect(parsePairingCode(text) ?? '000000').toMatch(/^[0-9]{6}$/);
    }),
    PARAMETERS,
  );
});

test('any device name becomes one bounded line of whole characters that a second pass leaves alone', () => {
  const longName = fc.array(unusualString, { maxLength: 30, size: 'max' }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(longName, (text) => {
      const name = sanitizeDeviceName(text);
      expect(name.length).toBeLessThanOrEqual(MAX_DEVICE_NAME_LENGTH);
      expect(name).not.toMatch(/[\p{Cc}\p{Cs}\u2028\u2029\u202e]/u);
      expect(sanitizeDeviceName(name)).toBe(name);
    }),
    PARAMETERS,
  );
});

test('any text is no link, or a web address without spaces, quotes or control characters', () => {
  fc.assert(
    fc.property(createMutatedTextArbitrary('https://host.example/a?b=c'), (text) => {
      expect(parseLinkUrl(text) ?? 'http://a').toMatch(/^[Hh][Tt]{2}[Pp][Ss]?:\/\/[^\s"<>\p{Cc}]+$/u);
    }),
    PARAMETERS,
  );
});
