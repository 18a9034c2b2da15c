import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MessageChannel, type RawMessage } from '../connection/message-channel';
import { HANDSHAKE_TIMEOUT_MS, MAX_HANDSHAKE_MESSAGE_BYTES, MAX_QUEUE_BYTES } from '../limits';
import { handshakeMessageSchema, type HandshakeMessage } from '../messages/handshake';
import { parseJson, parseWithSchema } from '../messages/message';
import { Timer, type Scheduler } from '../scheduler';
import { ConnectionError, type MessageSocket } from '../transport';

export type HandshakeMessageOfType<Type extends HandshakeMessage['t']> = Extract<HandshakeMessage, { t: Type }>;

function parseHandshakeMessage(rawMessage: RawMessage): HandshakeMessage | null {
  if (typeof rawMessage !== 'string' || utf8ToBytes(rawMessage).length > MAX_HANDSHAKE_MESSAGE_BYTES) return null;
  return parseWithSchema(handshakeMessageSchema, parseJson(rawMessage));
}

/** A connection before authentication. Messages are read one at a time, and any unexpected one closes it. */
export class HandshakeChannel {
  private readonly queue: RawMessage[] = [];
  private receivedByteCount = 0;
  private failure: ConnectionError | null = null;
  private notifyReader: (() => void) | null = null;
  private readonly deadline: Timer;
  private readonly unsubscribers: (() => void)[];

  constructor(
    readonly socket: MessageSocket,
    private readonly scheduler: Scheduler,
  ) {
    this.deadline = new Timer(scheduler);
    this.setDeadline(HANDSHAKE_TIMEOUT_MS);
    this.unsubscribers = [
      socket.events.on('text', (text) => this.enqueueMessage(text)),
      socket.events.on('binary', (bytes) => this.enqueueMessage(bytes)),
      socket.events.on('close', () => this.close()),
    ];
  }

  get isOpen(): boolean {
    return this.failure === null;
  }

  setDeadline(timeoutMs: number): void {
    this.deadline.start(timeoutMs, () =>
      this.fail(new ConnectionError('timeout', `handshake exceeded ${timeoutMs} ms`)),
    );
  }

  send(message: HandshakeMessage): void {
    this.socket.sendText(JSON.stringify(message));
  }

  /** Rejects with a `ConnectionError` unless the next message has one of `expectedTypes`. */
  async receive<Type extends HandshakeMessage['t']>(...expectedTypes: Type[]): Promise<HandshakeMessageOfType<Type>> {
    let rawMessage: RawMessage | undefined;
    while ((rawMessage = this.queue.shift()) === undefined) {
      if (this.failure !== null) throw this.failure;
      await new Promise<void>((resolve) => (this.notifyReader = resolve));
    }
    const message = parseHandshakeMessage(rawMessage);
    if (message === null || !expectedTypes.includes(message.t as Type)) {
      const error = new ConnectionError('protocolError', `expected ${expectedTypes.join(' or ')}, got ${message?.t}`);
      this.fail(error);
      throw error;
    }
    return message as HandshakeMessageOfType<Type>;
  }

  /** Ends the handshake. Attach the channel's listeners, then call `deliverEarlyEvents` in the same task. */
  upgradeChannel(): MessageChannel {
    this.deadline.cancel();
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    return new MessageChannel(this.socket, this.scheduler);
  }

  /** Passes on the messages, and the close, that arrived after the last handshake message. */
  deliverEarlyEvents(channel: MessageChannel): void {
    for (const rawMessage of this.queue.splice(0)) channel.receiveRawMessage(rawMessage);
    if (!this.isOpen) channel.close();
  }

  close(): void {
    this.fail(new ConnectionError('connectionLost', 'socket closed during the handshake'));
  }

  private enqueueMessage(rawMessage: RawMessage): void {
    if (!this.isOpen) return;
    this.receivedByteCount += Math.max(rawMessage.length, 1);
    if (this.receivedByteCount > MAX_QUEUE_BYTES) {
      this.fail(new ConnectionError('protocolError', `handshake queue exceeds ${MAX_QUEUE_BYTES} bytes`));
      return;
    }
    this.queue.push(rawMessage);
    this.notifyReader?.();
  }

  private fail(error: ConnectionError): void {
    if (!this.isOpen) return;
    this.failure = error;
    this.deadline.cancel();
    this.socket.close();
    this.notifyReader?.();
  }
}
