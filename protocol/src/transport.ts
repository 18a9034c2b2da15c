import type { Emitter } from 'nanoevents';

export interface Address {
  host: string;
  port: number;
}

export interface MessageSocketEvents {
  text(text: string): void;
  /** The listener owns `bytes`. */
  binary(bytes: Uint8Array): void;
  /** Emitted once, for a local or remote close and for an error. */
  close(): void;
}

/** An open WebSocket. After `close`, sends are ignored. */
export interface MessageSocket {
  readonly events: Emitter<MessageSocketEvents>;
  /** Lowercase hex SHA-256 of the server certificate's DER; `null` without TLS. */
  readonly certificateFingerprint: string | null;
  sendText(text: string): void;
  /** The caller must not modify `bytes` afterwards. */
  sendBinary(bytes: Uint8Array): void;
  /** Bytes that were sent but not yet handed to the operating system. */
  getBufferedByteCount(): number;
  /** Resolves once at most `maxByteCount` bytes are buffered, or the socket has closed. */
  waitForDrain(maxByteCount: number): Promise<void>;
  /** Stops reading from the network. Messages that were already read may still be emitted. */
  pauseReads(): void;
  resumeReads(): void;
  /** Sends the buffered messages, then closes. A peer that does not respond is cut off within a few seconds. */
  close(): void;
}

/** A server-side socket. Until `markAuthenticated`, it is subject to the handshake's time, size and count limits. */
export interface AcceptedSocket extends MessageSocket {
  readonly remoteHost: string;
  markAuthenticated(): void;
}

export type TransportSecurity =
  /** TLS 1.3; any other certificate is refused. */
  | { kind: 'pinned'; certificateFingerprint: string }
  /** TLS 1.3 with any certificate, for pairing only: CPace authenticates the fingerprint. */
  | { kind: 'unpinned' }
  /** Protocol version 1. */
  | { kind: 'plaintext' };

export interface SocketConnector {
  /** Settles within `CONNECT_TIMEOUT_MS`. Rejects with a `ConnectionError`. */
  connect(address: Address, security: TransportSecurity): Promise<MessageSocket>;
}

export interface DatagramSocket {
  readonly events: Emitter<{ datagram(text: string, source: Address): void }>;
  /** Rejects with a `ConnectionError`. */
  send(text: string, destination: Address): Promise<void>;
  close(): void;
}

export interface DatagramNetwork {
  /** Binds a broadcast-capable UDP socket; `port` 0 selects a free port. Rejects with a `ConnectionError`. */
  openSocket(port: number): Promise<DatagramSocket>;
  /** Returns the directed broadcast address of each local IPv4 interface. */
  getBroadcastHosts(): Promise<string[]>;
}

export type ConnectionFailureReason =
  /** No route to the address. */
  | 'networkUnreachable'
  /** The operating system denied local network access. */
  | 'permissionDenied'
  /** The host answered, but nothing listens on the port. */
  | 'connectionRefused'
  /** No answer: the host is off, or a firewall or the router drops the packets. */
  | 'timeout'
  /** A local port is in use. */
  | 'portInUse'
  /** The certificate differs from the pinned one. */
  | 'certificateChanged'
  /** The peer does not speak this protocol version, or failed to prove its identity. */
  | 'protocolError'
  /** The PC answered `authRejected`. */
  | 'deviceRemoved'
  | 'connectionLost';

export class ConnectionError extends Error {
  constructor(
    readonly reason: ConnectionFailureReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export function getFailureReason(error: unknown): ConnectionFailureReason {
  return error instanceof ConnectionError ? error.reason : 'protocolError';
}
