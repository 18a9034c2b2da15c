/** CPace (draft-irtf-cfrg-cpace) with ristretto255 and SHA-512, in the initiator-responder setting. */
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { GetRandomBytes } from '../random';

const DOMAIN = 'CPaceRistretto255';
const HASH_BLOCK_BYTES = 128;
const { Point } = ristretto255;

type GroupElement = InstanceType<typeof Point>;

export interface CpaceParty {
  publicShare: Uint8Array;
  associatedData: Uint8Array;
}

export interface CpaceTranscript {
  sessionId: Uint8Array;
  initiator: CpaceParty;
  responder: CpaceParty;
}

/** Concatenates `values`, each prefixed with its LEB128 length, which is one byte below 128. */
function encodeWithLengths(...values: Uint8Array[]): Uint8Array {
  return concatBytes(
    ...values.flatMap((value) => {
      if (value.length >= 128) throw new RangeError(`value length ${value.length} exceeds 127 bytes`);
      return [Uint8Array.of(value.length), value];
    }),
  );
}

export function deriveGenerator(password: Uint8Array, channelId: Uint8Array, sessionId: Uint8Array): GroupElement {
  const domain = utf8ToBytes(DOMAIN);
  const padding = new Uint8Array(Math.max(0, HASH_BLOCK_BYTES - encodeWithLengths(domain, password).length - 1));
  return ristretto255_hasher.deriveToCurve!(sha512(encodeWithLengths(domain, password, padding, channelId, sessionId)));
}

/** Returns a scalar from 1 to the group order minus 1; reducing 512 bits leaves a negligible bias. */
export function createScalar(getRandomBytes: GetRandomBytes): bigint {
  return (bytesToNumberLE(getRandomBytes(64)) % (Point.Fn.ORDER - 1n)) + 1n;
}

export function computePublicShare(generator: GroupElement, scalar: bigint): Uint8Array {
  return generator.multiply(scalar).toBytes();
}

/** Returns the ISK. Throws when `peerShare` is the identity or not a valid encoding. */
export function deriveSessionKey(scalar: bigint, peerShare: Uint8Array, transcript: CpaceTranscript): Uint8Array {
  const peerElement = Point.fromBytes(peerShare);
  if (peerElement.is0()) throw new RangeError('peerShare is the identity element');
  const { sessionId, initiator, responder } = transcript;
  return sha512(
    concatBytes(
      encodeWithLengths(utf8ToBytes(`${DOMAIN}_ISK`), sessionId, peerElement.multiply(scalar).toBytes()),
      encodeWithLengths(initiator.publicShare, initiator.associatedData),
      encodeWithLengths(responder.publicShare, responder.associatedData),
    ),
  );
}
