import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { GetRandomBytes } from '../random';
import { computePublicShare, createScalar, deriveGenerator, deriveSessionKey } from './cpace';
import { computeMac, type Role } from './mac';

export interface PairingExchangeOptions {
  role: Role;
  code: string;
  certificateFingerprint: string;
  sessionId: string;
  getRandomBytes: GetRandomBytes;
}

/** One side of a CPace run over the pairing code, bound to the TLS certificate. All values are hex. */
export interface PairingExchange {
  publicShare: string;
  /** Throws when `peerShare` is invalid. */
  deriveConfirmationMacs(peerShare: string): Record<Role, string>;
}

export function startPairingExchange(options: PairingExchangeOptions): PairingExchange {
  const sessionId = hexToBytes(options.sessionId);
  const scalar = createScalar(options.getRandomBytes);
  const generator = deriveGenerator(utf8ToBytes(options.code), hexToBytes(options.certificateFingerprint), sessionId);
  const associatedData = new Uint8Array();
  const local = { publicShare: computePublicShare(generator, scalar), associatedData };

  return {
    publicShare: bytesToHex(local.publicShare),
    deriveConfirmationMacs(peerShare) {
      const peer = { publicShare: hexToBytes(peerShare), associatedData };
      const [initiator, responder] = options.role === 'client' ? [local, peer] : [peer, local];
      const key = deriveSessionKey(scalar, peer.publicShare, { sessionId, initiator, responder });
      return { client: computeMac(key, 'client'), server: computeMac(key, 'server') };
    },
  };
}
