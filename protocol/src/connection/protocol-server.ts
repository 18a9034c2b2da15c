import { hexToBytes } from '@noble/hashes/utils.js';
import { createNanoEvents } from 'nanoevents';
import { authenticateClient } from '../handshake/authentication';
import { HandshakeChannel, type HandshakeMessageOfType } from '../handshake/handshake-channel';
import { pairWithClient, type ServerPairingDependencies } from '../handshake/server-pairing';
import type { Scheduler } from '../scheduler';
import type { AcceptedSocket } from '../transport';
import type { MessageChannel } from './message-channel';
import { ServerSession } from './server-session';

export interface ProtocolServerDependencies extends ServerPairingDependencies {
  scheduler: Scheduler;
}

export interface ProtocolServerEvents {
  /** Emitted before the session's first message. The device's previous session has closed by then. */
  sessionOpen(session: ServerSession): void;
  devicePaired(deviceId: string): void;
}

/** Runs the version 2 handshakes on accepted sockets, and keeps one session for each device. */
export class ProtocolServer {
  readonly events = createNanoEvents<ProtocolServerEvents>();
  private readonly sessionsByDeviceId = new Map<string, ServerSession>();

  constructor(private readonly dependencies: ProtocolServerDependencies) {}

  getSession(deviceId: string): ServerSession | undefined {
    return this.sessionsByDeviceId.get(deviceId);
  }

  acceptSocket(socket: AcceptedSocket): void {
    const handshake = new HandshakeChannel(socket, this.dependencies.scheduler);
    void this.runHandshake(socket, handshake).then(
      (start) => {
        if (start === null) return handshake.close();
        const channel = handshake.upgradeChannel();
        this.registerChannel(start, socket, channel);
        handshake.deliverEarlyEvents(channel);
      },
      // Anyone on the network can cause a failed handshake, so it is not logged.
      () => handshake.close(),
    );
  }

  closeSessions(): void {
    for (const session of [...this.sessionsByDeviceId.values()]) session.close();
  }

  /** Returns the `authStart` of an authenticated client, or `null` when the connection has served its purpose. */
  private async runHandshake(
    socket: AcceptedSocket,
    handshake: HandshakeChannel,
  ): Promise<HandshakeMessageOfType<'authStart'> | null> {
    const { registry, getRandomBytes } = this.dependencies;
    const start = await handshake.receive('pairStart', 'authStart');
    if (start.t === 'authStart') {
      const getKey = (): Uint8Array | null => {
        const secret = registry.getSecret(start.deviceId);
        return secret === null ? null : hexToBytes(secret);
      };
      return (await authenticateClient(handshake, start, getKey, getRandomBytes)) ? start : null;
    }

    const device = await pairWithClient(handshake, start, this.dependencies, () => socket.markAuthenticated());
    if (device !== null) {
      this.getSession(device.deviceId)?.close();
      this.events.emit('devicePaired', device.deviceId);
    }
    return null;
  }

  private registerChannel(
    start: HandshakeMessageOfType<'authStart'>,
    socket: AcceptedSocket,
    channel: MessageChannel,
  ): void {
    socket.markAuthenticated();
    const existingSession = this.getSession(start.deviceId);
    if (start.channel === 'file') {
      if (existingSession === undefined) channel.close();
      else existingSession.attachFileChannel(channel);
      return;
    }
    existingSession?.close();
    const session = new ServerSession(start.deviceId, socket.remoteHost, channel, this.dependencies.scheduler);
    this.sessionsByDeviceId.set(start.deviceId, session);
    session.events.on('close', () => this.sessionsByDeviceId.delete(start.deviceId));
    this.events.emit('sessionOpen', session);
  }
}
