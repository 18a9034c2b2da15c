import { createNanoEvents } from 'nanoevents';
import { formatAddress } from '../address';
import type { ClientDependencies } from '../handshake/client-pairing';
import type { Credentials } from '../handshake/credentials';
import { RECONNECT_DELAYS_MS } from '../limits';
import type { MediaHeader, Message } from '../messages/message';
import { Timer } from '../scheduler';
import type { Address, ConnectionFailureReason } from '../transport';
import { Heartbeat } from './heartbeat';
import { LinkDialer, type DialedLink } from './link-dialer';
import type { PeerLink } from './peer-link';

/** Interval of the silent attempts in `failed`, which find the PC again where discovery is blocked. */
const FAILED_RETRY_INTERVAL_MS = 30_000;
const MAX_CONCURRENT_ATTEMPTS = 8;

export type ConnectionState = 'idle' | 'connecting' | 'authenticating' | 'connected' | 'reconnecting' | 'failed';

export interface SessionTarget {
  deviceId: string;
  address: Address;
  credentials: Credentials;
}

export interface ClientSessionEvents {
  /** `state` or `failureReason` changed. */
  stateChange(): void;
  /** Both channels are authenticated at `address`. Send `deviceInfo` first, and only now store `address`. */
  linkOpen(link: PeerLink, address: Address): void;
  linkClose(): void;
  /** Every valid message on the session channel, pings and pongs included. */
  message(message: Message): void;
  media(header: MediaHeader, payload: Uint8Array): void;
  roundTrip(roundTripMs: number): void;
}

/** The connection of a phone, or of a joining PC, to one PC at a time, with its liveness and reconnection. */
export class ClientSession {
  readonly events = createNanoEvents<ClientSessionEvents>();
  state: ConnectionState = 'idle';
  /** Why the last attempt failed; `null` while connected or idle. */
  failureReason: ConnectionFailureReason | null = null;
  roundTripMs: number | null = null;
  link: PeerLink | null = null;
  private heartbeat: Heartbeat | null = null;
  private dialing: { dialer: LinkDialer; savedAddress: Address } | null = null;
  private readonly retryTimer: Timer;

  constructor(private readonly dependencies: ClientDependencies) {
    this.retryTimer = new Timer(dependencies.scheduler);
  }

  /** Replaces any current connection. If this first attempt fails, the state is `failed` at once. */
  connect(target: SessionTarget): void {
    this.releaseConnection();
    const dialer = this.createDialer(target);
    this.setState('connecting', null);
    void this.makeLastAttempt(dialer, target.address);
  }

  disconnect(): void {
    this.releaseConnection();
    this.setState('idle', null);
  }

  /**
   * Tries `address`, by default the saved one, now if a connection is being sought. Call it when discovery reports
   * the PC or the network changes. A failure leaves the state and the retry schedule as they are.
   */
  tryAddress(address = this.dialing?.savedAddress): void {
    const dialer = this.dialing?.dialer;
    if (dialer && address && dialer.attemptCount < MAX_CONCURRENT_ATTEMPTS) void dialer.dialAddress(address);
  }

  /** Does nothing unless connected. */
  send(message: Message): void {
    this.link?.sessionChannel.send(message);
  }

  /** Measures the round trip now, in addition to the periodic pings. */
  sendPing(): void {
    this.heartbeat?.sendPing();
  }

  private createDialer(target: SessionTarget): LinkDialer {
    const dialer: LinkDialer = new LinkDialer(this.dependencies, target.deviceId, target.credentials, {
      onAuthenticating: () => {
        if (this.state === 'connecting') this.setState('authenticating', null);
      },
      onSuccess: (dialedLink) => this.openLink({ ...target, address: dialedLink.address }, dialedLink),
      onFailure: (address, reason) => {
        // Only a PC that holds the pinned certificate can end the retries.
        if (reason === 'deviceRemoved' && dialer.parameters.security.kind === 'pinned') {
          this.releaseConnection();
          this.setState('failed', reason);
        } else if (formatAddress(address) === formatAddress(target.address)) {
          this.setState(this.state, reason);
        }
      },
    });
    this.dialing = { dialer, savedAddress: target.address };
    return dialer;
  }

  private openLink(target: SessionTarget, { capabilities, sessionHandshake, fileHandshake }: DialedLink): void {
    this.dialing = null;
    this.retryTimer.cancel();
    const sessionChannel = sessionHandshake.upgradeChannel();
    const link = { capabilities, sessionChannel, fileChannel: fileHandshake?.upgradeChannel() ?? sessionChannel };
    this.link = link;
    this.heartbeat = new Heartbeat(sessionChannel, this.dependencies.scheduler, (roundTripMs) => {
      this.roundTripMs = roundTripMs;
      this.events.emit('roundTrip', roundTripMs);
    });
    sessionChannel.events.on('message', (message) => this.events.emit('message', message));
    sessionChannel.events.on('media', (header, payload) => this.events.emit('media', header, payload));
    const handleClose = (): void => {
      if (this.link === link) this.startReconnecting(target);
    };
    sessionChannel.events.on('close', handleClose);
    link.fileChannel.events.on('close', handleClose);

    this.events.emit('linkOpen', link, target.address);
    if (this.link === link) this.setState('connected', null);
    this.sendPing();
    sessionHandshake.deliverEarlyEvents(sessionChannel);
    fileHandshake?.deliverEarlyEvents(link.fileChannel);
  }

  private startReconnecting(target: SessionTarget): void {
    this.releaseConnection();
    this.scheduleRetry(this.createDialer(target), target.address, 0);
    this.setState('reconnecting', 'connectionLost');
  }

  /** The delays do not include the duration of the attempts, so `failed` follows after their sum. */
  private scheduleRetry(dialer: LinkDialer, address: Address, retryIndex: number): void {
    this.retryTimer.start(RECONNECT_DELAYS_MS[retryIndex]!, () => {
      if (retryIndex === RECONNECT_DELAYS_MS.length - 1) {
        void this.makeLastAttempt(dialer, address);
      } else {
        this.scheduleRetry(dialer, address, retryIndex + 1);
        void dialer.dialAddress(address);
      }
    });
  }

  private async makeLastAttempt(dialer: LinkDialer, address: Address): Promise<void> {
    await dialer.dialAddress(address);
    if (this.dialing?.dialer !== dialer) return;
    this.retryTimer.start(FAILED_RETRY_INTERVAL_MS, () => void this.makeLastAttempt(dialer, address));
    this.setState('failed', this.failureReason ?? 'connectionLost');
  }

  private releaseConnection(): void {
    this.retryTimer.cancel();
    this.dialing?.dialer.cancel();
    this.dialing = null;
    const { link } = this;
    if (link === null) return;
    this.link = null;
    this.heartbeat = null;
    this.roundTripMs = null;
    link.sessionChannel.close();
    link.fileChannel.close();
    this.events.emit('linkClose');
  }

  private setState(state: ConnectionState, failureReason: ConnectionFailureReason | null): void {
    if (state === this.state && failureReason === this.failureReason) return;
    this.state = state;
    this.failureReason = failureReason;
    this.events.emit('stateChange');
  }
}
