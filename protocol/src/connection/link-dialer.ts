import { formatAddress } from '../address';
import { authenticateToServer, type ChannelKind } from '../handshake/authentication';
import type { ClientDependencies } from '../handshake/client-pairing';
import { getHandshakeParameters, type Credentials, type HandshakeParameters } from '../handshake/credentials';
import { HandshakeChannel } from '../handshake/handshake-channel';
import { getFailureReason, type Address, type ConnectionFailureReason, type MessageSocket } from '../transport';
import type { PeerCapabilities } from './peer-link';

/** Authenticated connections that have not been upgraded yet. */
export interface DialedLink {
  address: Address;
  capabilities: PeerCapabilities;
  sessionHandshake: HandshakeChannel;
  fileHandshake: HandshakeChannel | null;
}

export interface DialListener {
  onAuthenticating(): void;
  onSuccess(link: DialedLink): void;
  onFailure(address: Address, reason: ConnectionFailureReason): void;
}

/**
 * Connects to one PC at any number of candidate addresses until one succeeds. Sockets connect concurrently but
 * authenticate one at a time, because the PC replaces a device's connection with each new one.
 */
export class LinkDialer {
  readonly parameters: HandshakeParameters;
  private readonly attemptsByAddress = new Map<string, Promise<void>>();
  private handshakes: HandshakeChannel[] = [];
  private isFinished = false;

  constructor(
    private readonly dependencies: ClientDependencies,
    private readonly deviceId: string,
    credentials: Credentials,
    private readonly listener: DialListener,
  ) {
    this.parameters = getHandshakeParameters(credentials);
  }

  get attemptCount(): number {
    return this.attemptsByAddress.size;
  }

  /** Starts an attempt at `address` unless one is running, and resolves when that attempt has ended. */
  dialAddress(address: Address): Promise<void> {
    const key = formatAddress(address);
    const attempt =
      this.attemptsByAddress.get(key) ?? this.runAttempt(address).finally(() => this.attemptsByAddress.delete(key));
    this.attemptsByAddress.set(key, attempt);
    return attempt;
  }

  cancel(): void {
    this.isFinished = true;
    this.closeHandshakes();
  }

  private async runAttempt(address: Address): Promise<void> {
    let link: DialedLink;
    try {
      const socket = await this.dependencies.connector.connect(address, this.parameters.security);
      if (this.isFinished || this.handshakes.length > 0) return socket.close();
      link = await this.authenticateLink(address, socket);
    } catch (error) {
      if (!this.isFinished) this.listener.onFailure(address, getFailureReason(error));
      return;
    }
    if (this.isFinished) return;
    this.isFinished = true;
    this.handshakes = [];
    this.listener.onSuccess(link);
  }

  private async authenticateLink(address: Address, sessionSocket: MessageSocket): Promise<DialedLink> {
    const { capabilities, security } = this.parameters;
    try {
      const sessionHandshake = await this.authenticateSocket(sessionSocket, 'session');
      const fileHandshake = capabilities.hasFileChannel
        ? await this.authenticateSocket(await this.dependencies.connector.connect(address, security), 'file')
        : null;
      return { address, capabilities, sessionHandshake, fileHandshake };
    } catch (error) {
      this.closeHandshakes();
      throw error;
    }
  }

  private async authenticateSocket(socket: MessageSocket, channelKind: ChannelKind): Promise<HandshakeChannel> {
    const { scheduler, getRandomBytes } = this.dependencies;
    const handshake = new HandshakeChannel(socket, scheduler);
    this.handshakes.push(handshake);
    if (this.isFinished) handshake.close();
    else this.listener.onAuthenticating();
    await authenticateToServer(handshake, {
      deviceId: this.deviceId,
      key: this.parameters.key,
      channelKind,
      getRandomBytes,
    });
    return handshake;
  }

  private closeHandshakes(): void {
    for (const handshake of this.handshakes.splice(0)) handshake.close();
  }
}
