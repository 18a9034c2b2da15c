import { createPairingCode, parsePairingCode } from './pairing-code';

test.each(['123456', '123 456', ' 123-456\n', '１２３４５６'])('%j is the code 123456', (text) => {
  expect(parsePairingCode(text)).toBe('123456');
});

test.each(['', '12345', '1234567', '123a456'])('%j is not a code', (text) => {
  expect(parsePairingCode(text)).toBeNull();
});

test('random bytes that would bias a digit are skipped', () => {
  expect(createPairingCode(() => Uint8Array.of(250, 255, 0, 11, 249, 252))).toBe('019019');
});
