import { formatAddress, isLocalHost } from '@pc-mouse-control/protocol/address';
import { CONNECT_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { CancelTimer, Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import type { Address, MessageSocket, SocketConnector, TransportSecurity } from '@pc-mouse-control/protocol/transport';
import { AndroidMessageSocket } from './android-message-socket';
import { unescapeText } from './escaped-text';
import type { NativeFailure, NativeModules } from './native-modules';

interface Attempt {
  resolve(socket: MessageSocket): void;
  reject(error: ConnectionError): void;
  cancelTimeout: CancelTimer;
}

export class AndroidSocketConnector implements SocketConnector {
  private readonly attemptsBySocketId = new Map<number, Attempt>();
  private readonly socketsById = new Map<number, AndroidMessageSocket>();
  private nextSocketId = 1;

  constructor(
    private readonly native: NativeModules['AndroidWebSockets'],
    private readonly scheduler: Scheduler,
  ) {
    const sockets = this.socketsById;
    native.addListener('onOpen', (event) => this.handleOpen(event.socketId, event.certificateFingerprint));
    native.addListener('onText', ({ socketId, text }) =>
      sockets.get(socketId)?.events.emit('text', unescapeText(text)),
    );
    native.addListener('onBinary', ({ socketId, bytes }) => sockets.get(socketId)?.events.emit('binary', bytes));
    native.addListener('onCheckpoint', ({ socketId }) => sockets.get(socketId)?.handleCheckpoint());
    native.addListener('onDrain', ({ socketId, maxByteCount }) => sockets.get(socketId)?.handleDrain(maxByteCount));
    native.addListener('onClose', (event) => {
      sockets.get(event.socketId)?.close();
      this.failAttempt(event.socketId, event);
    });
  }

  async connect(address: Address, security: TransportSecurity): Promise<MessageSocket> {
    const { host, port } = address;
    if (!isLocalHost(host)) throw new ConnectionError('networkUnreachable', `host ${host} is not local`);
    const socketId = this.nextSocketId++;
    const fingerprint = security.kind === 'pinned' ? security.certificateFingerprint : null;
    this.native.connect(socketId, host, port, security.kind !== 'plaintext', fingerprint);
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.scheduler.scheduleTimeout(CONNECT_TIMEOUT_MS, () =>
        this.failAttempt(socketId, { reason: 'timeout', detail: `no answer from ${formatAddress(address)}` }),
      );
      this.attemptsBySocketId.set(socketId, { resolve, reject, cancelTimeout });
    });
  }

  private handleOpen(socketId: number, certificateFingerprint: string | null): void {
    const attempt = this.takeAttempt(socketId);
    if (!attempt) return;
    const socket = new AndroidMessageSocket(this.native, socketId, certificateFingerprint);
    this.socketsById.set(socketId, socket);
    socket.events.on('close', () => this.socketsById.delete(socketId));
    attempt.resolve(socket);
  }

  private failAttempt(socketId: number, { reason, detail }: NativeFailure): void {
    const attempt = this.takeAttempt(socketId);
    if (!attempt) return;
    this.native.close(socketId);
    attempt.reject(new ConnectionError(reason, detail));
  }

  private takeAttempt(socketId: number): Attempt | undefined {
    const attempt = this.attemptsBySocketId.get(socketId);
    this.attemptsBySocketId.delete(socketId);
    attempt?.cancelTimeout();
    return attempt;
  }
}
