import { HANDSHAKE_TIMEOUT_MS, MAX_UNAUTHENTICATED_CONNECTIONS } from '@pc-mouse-control/protocol/limits';
import type { CancelTimer, Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Socket } from 'node:net';

interface PendingConnection {
  socket: Socket;
  host: string;
  cancelDeadline: CancelTimer;
}

/** A TLS socket and the TCP socket below it are different objects with the same endpoints. */
function getConnectionKey(socket: Socket): string {
  return `${socket.remoteAddress}:${socket.remotePort}>${socket.localAddress}`;
}

/** Limits the count and lifetime of connections from TCP accept until authentication. */
export class UnauthenticatedConnections {
  private readonly connectionsByKey = new Map<string, PendingConnection>();

  constructor(private readonly scheduler: Scheduler) {}

  addConnection(socket: Socket): void {
    if (this.connectionsByKey.size >= MAX_UNAUTHENTICATED_CONNECTIONS) this.closeOldestOfBusiestHost();
    const key = getConnectionKey(socket);
    const cancelDeadline = this.scheduler.scheduleTimeout(HANDSHAKE_TIMEOUT_MS, () => socket.destroy());
    this.connectionsByKey.set(key, { socket, host: socket.remoteAddress ?? '', cancelDeadline });
    socket.once('close', () => {
      cancelDeadline();
      if (this.connectionsByKey.get(key)?.socket === socket) this.connectionsByKey.delete(key);
    });
  }

  removeConnection(socket: Socket): void {
    const key = getConnectionKey(socket);
    this.connectionsByKey.get(key)?.cancelDeadline();
    this.connectionsByKey.delete(key);
  }

  private closeOldestOfBusiestHost(): void {
    const countsByHost = new Map<string, number>();
    for (const { host } of this.connectionsByKey.values()) countsByHost.set(host, (countsByHost.get(host) ?? 0) + 1);
    const highestCount = Math.max(...countsByHost.values());
    for (const [key, { socket, host }] of this.connectionsByKey) {
      if (countsByHost.get(host) !== highestCount) continue;
      this.connectionsByKey.delete(key);
      socket.destroy();
      return;
    }
  }
}
