import { createNanoEvents } from 'nanoevents';
import { VERSION_2_CAPABILITIES } from '../handshake/credentials';
import { CONTROL_PING_INTERVAL_MS } from '../limits';
import type { Message } from '../messages/message';
import { scheduleInterval, type CancelTimer, type Scheduler } from '../scheduler';
import { Heartbeat } from './heartbeat';
import type { MessageChannel } from './message-channel';
import type { PeerLink } from './peer-link';

export interface ServerSessionEvents {
  /** Every valid message on the session channel, pings and pongs included. */
  message(message: Message): void;
  /** The client opened its file channel, or replaced it. */
  linkOpen(link: PeerLink): void;
  roundTrip(roundTripMs: number): void;
  close(): void;
}

/** The PC's side of one authenticated device. It ends with its session channel. */
export class ServerSession {
  readonly events = createNanoEvents<ServerSessionEvents>();
  roundTripMs: number | null = null;
  private fileChannel: MessageChannel | null = null;
  private cancelControlPings: CancelTimer | null = null;
  private readonly heartbeat: Heartbeat;

  constructor(
    readonly deviceId: string,
    readonly remoteHost: string,
    readonly channel: MessageChannel,
    private readonly scheduler: Scheduler,
  ) {
    this.heartbeat = new Heartbeat(channel, scheduler, (roundTripMs) => {
      this.roundTripMs = roundTripMs;
      this.events.emit('roundTrip', roundTripMs);
    });
    channel.events.on('message', (message) => this.events.emit('message', message));
    channel.events.on('close', () => {
      this.setControlPings(false);
      this.fileChannel?.close();
      this.events.emit('close');
    });
  }

  send(message: Message): void {
    this.channel.send(message);
  }

  sendPing(): void {
    this.heartbeat.sendPing();
  }

  /** Control pings feed both watchdogs, and keep the phone's Wi-Fi out of power save. */
  setControlPings(isEnabled: boolean): void {
    if (isEnabled && this.channel.isOpen) {
      this.cancelControlPings ??= scheduleInterval(this.scheduler, CONTROL_PING_INTERVAL_MS, () => this.sendPing());
    } else {
      this.cancelControlPings?.();
      this.cancelControlPings = null;
    }
  }

  attachFileChannel(fileChannel: MessageChannel): void {
    this.fileChannel?.close();
    this.fileChannel = fileChannel;
    this.events.emit('linkOpen', { capabilities: VERSION_2_CAPABILITIES, sessionChannel: this.channel, fileChannel });
  }

  close(): void {
    this.channel.close();
  }
}
