import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import type { PeerCapabilities } from '../connection/peer-link';
import { createHexField } from '../messages/fields';
import type { TransportSecurity } from '../transport';

/** What a client keeps secret about a paired PC. */
export const credentialsSchema = z.discriminatedUnion('protocolVersion', [
  z.object({ protocolVersion: z.literal(1), secret: z.string() }),
  z.object({ protocolVersion: z.literal(2), secret: createHexField(32), certificateFingerprint: createHexField(32) }),
]);

export type Credentials = z.infer<typeof credentialsSchema>;

export const VERSION_2_CAPABILITIES: PeerCapabilities = {
  hasFileChannel: true,
  hasControlPings: true,
  hasClipboardRequests: true,
};

export const VERSION_1_CAPABILITIES: PeerCapabilities = {
  hasFileChannel: false,
  hasControlPings: false,
  hasClipboardRequests: false,
};

export interface HandshakeParameters {
  security: TransportSecurity;
  key: Uint8Array;
  capabilities: PeerCapabilities;
}

export function getHandshakeParameters(credentials: Credentials): HandshakeParameters {
  if (credentials.protocolVersion === 1) {
    return {
      security: { kind: 'plaintext' },
      key: utf8ToBytes(credentials.secret),
      capabilities: VERSION_1_CAPABILITIES,
    };
  }
  return {
    security: { kind: 'pinned', certificateFingerprint: credentials.certificateFingerprint },
    key: hexToBytes(credentials.secret),
    capabilities: VERSION_2_CAPABILITIES,
  };
}
