import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export type Role = 'client' | 'server';

/** Returns the hex HMAC-SHA256 over the `role` label followed by the decoded `hexNonces`. */
export function computeMac(key: Uint8Array, role: Role, ...hexNonces: string[]): string {
  const nonces = hexNonces.map((nonce) => hexToBytes(nonce));
  return bytesToHex(hmac(sha256, key, concatBytes(utf8ToBytes(role), ...nonces)));
}

/** Compares in constant time. */
export function isMacEqual(receivedMac: string | undefined, expectedMac: string): boolean {
  return receivedMac !== undefined && equalBytes(hexToBytes(receivedMac), hexToBytes(expectedMac));
}
