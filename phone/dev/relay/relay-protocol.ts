import type { Address, ConnectionFailureReason, TransportSecurity } from '@pc-mouse-control/protocol/transport';

/** Each WebSocket to the relay stands for one socket. The URL's `request` parameter holds this as JSON. */
export type RelayRequest =
  { kind: 'connect'; address: Address; security: TransportSecurity } | { kind: 'datagram'; port: number };

/** The relay's first message. After it, `connect` messages pass unchanged and `datagram` ones are `RelayDatagram`s. */
export type RelayReply =
  { isOpen: true; certificateFingerprint: string | null } | { isOpen: false; reason: ConnectionFailureReason };

export interface RelayDatagram {
  text: string;
  /** The source of a received datagram, or the destination of one to send. */
  address: Address;
}

export const LOOPBACK_HOST = '127.0.0.1';
