import type { PeerLink, ProtocolVersion } from '@pc-mouse-control/protocol/connection/peer-link';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Address } from '@pc-mouse-control/protocol/transport';

export const LOOPBACK_HOST = '127.0.0.1';

/** A JSON message, valid or not. */
export type WireMessage = { t: string } & Record<string, unknown>;

export interface FakePcOptions {
  scheduler: Scheduler;
  /** The UDP port on loopback where probes are answered. */
  discoveryPort: number;
  /** Defaults to a free port. */
  port?: number;
  name?: string;
  onMessage?(message: WireMessage): void;
}

/** A stand-in for the PC on loopback. It pairs, authenticates and answers pings; a test scripts the rest. */
export interface FakePc {
  readonly protocolVersion: ProtocolVersion;
  readonly hostId: string;
  readonly name: string;
  readonly address: Address;
  /** The JSON messages of authenticated connections on both channels, without pings and pongs. */
  readonly receivedMessages: WireMessage[];
  readonly receivedChunks: Uint8Array[];
  /** The connected phone's link in version 2; always `null` in version 1. */
  readonly link: PeerLink | null;
  readonly isConnected: boolean;
  /** Opens pairing and returns the new code. */
  issueCode(): string;
  /** Sends without validation. Version 1 has one connection for both channels. */
  send(message: WireMessage, channel?: 'session' | 'file'): void;
  sendBinary(bytes: Uint8Array, channel?: 'session' | 'file'): void;
  /** Resolves at the pong, when the phone has received every earlier message of the session channel. */
  pingPhone(): Promise<void>;
  /** Closes every socket, and keeps the pairings and the port for `start`. */
  stop(): Promise<void>;
  start(): Promise<void>;
}
