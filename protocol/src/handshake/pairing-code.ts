import { PAIRING_CODE_LENGTH } from '../limits';
import type { GetRandomBytes } from '../random';

/** The largest multiple of 10 that fits in a byte; larger bytes would bias the digit. */
const UNBIASED_BYTE_LIMIT = 250;

export function createPairingCode(getRandomBytes: GetRandomBytes): string {
  let code = '';
  while (code.length < PAIRING_CODE_LENGTH) {
    for (const byte of getRandomBytes(PAIRING_CODE_LENGTH)) {
      if (byte < UNBIASED_BYTE_LIMIT) code += byte % 10;
    }
  }
  return code.slice(0, PAIRING_CODE_LENGTH);
}

/** Returns the digits of `text`, such as `123456` for `123 456`. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Returns `null` unless `text` holds exactly `PAIRING_CODE_LENGTH` digits and no letter. */
export function parsePairingCode(text: string): string | null {
  const digits = extractCodeDigits(text);
  return digits.length === PAIRING_CODE_LENGTH && !/\p{L}/u.test(text) ? digits : null;
}
