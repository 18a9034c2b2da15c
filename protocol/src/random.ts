import { bytesToHex } from '@noble/hashes/utils.js';

/** A cryptographically secure random source. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

/** Returns a version 4 UUID. */
export function createRandomId(getRandomBytes: GetRandomBytes): string {
  const hex = bytesToHex(getRandomBytes(16));
  const variant = (8 + (parseInt(hex.charAt(16), 16) % 4)).toString(16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
