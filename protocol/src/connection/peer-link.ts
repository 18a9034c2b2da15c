import type { MessageChannel } from './message-channel';

export type ProtocolVersion = 1 | 2;

/** What the peer's protocol version supports. Only the handshake reads the version itself. */
export interface PeerCapabilities {
  /** Files use their own connection, with `fileResult`, `fileCancel`, `fileResume` and `fileRetry`. */
  hasFileChannel: boolean;
  /** The PC pings every `CONTROL_PING_INTERVAL_MS` while the client has the pointer. */
  hasControlPings: boolean;
  /** The PC answers `clipboardRequest`, and accepts `clipboardCopy`. */
  hasClipboardRequests: boolean;
}

/** The authenticated connections to one peer, from either end. The link ends when `fileChannel` closes. */
export interface PeerLink {
  readonly capabilities: PeerCapabilities;
  readonly sessionChannel: MessageChannel;
  /** The same object as `sessionChannel` unless `capabilities.hasFileChannel`. */
  readonly fileChannel: MessageChannel;
}
