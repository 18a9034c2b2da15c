import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createNanoEvents } from 'nanoevents';
import { MAX_JSON_MESSAGE_BYTES, MAX_QUEUE_BYTES } from '../limits';
import { messageSchema, parseJson, parseWithSchema } from '../messages/message';
import type { MediaHeader, Message, MessageOfType } from '../messages/message';
import type { Scheduler } from '../scheduler';
import type { MessageSocket } from '../transport';

/** A full queue plus one message of the maximum size. More means that the peer has stopped reading. */
const MAX_SEND_BUFFER_BYTES = 2 * MAX_QUEUE_BYTES;

export type RawMessage = string | Uint8Array;

export interface MessageChannelEvents {
  message(message: Message): void;
  media(header: MediaHeader, payload: Uint8Array): void;
  /** A binary message that follows no media header. */
  chunk(bytes: Uint8Array): void;
  close(): void;
}

/** A UTF-16 unit takes at most 3 bytes, so only a long text has to be encoded. */
function isWithinJsonLimit(text: string): boolean {
  return 3 * text.length <= MAX_JSON_MESSAGE_BYTES || utf8ToBytes(text).length <= MAX_JSON_MESSAGE_BYTES;
}

function isMediaHeader(value: unknown): boolean {
  const type = (value as { t?: unknown } | null | undefined)?.t;
  return type === 'videoFrame' || type === 'audioFrame';
}

/** An authenticated connection: validates incoming messages, drops malformed ones, and merges outgoing moves. */
export class MessageChannel {
  readonly events = createNanoEvents<MessageChannelEvents>();
  isOpen = true;
  /** The monotonic time of the last incoming message, valid or not. */
  lastReceivedAtMs: number;
  private pendingMove: MessageOfType<'move'> | null = null;
  private pendingHeader: MediaHeader | 'invalid' | null = null;

  constructor(
    readonly socket: MessageSocket,
    private readonly scheduler: Scheduler,
  ) {
    this.lastReceivedAtMs = scheduler.getMonotonicMs();
    socket.events.on('text', (text) => this.receiveRawMessage(text));
    socket.events.on('binary', (bytes) => this.receiveRawMessage(bytes));
    socket.events.on('close', () => this.close());
  }

  send(message: Message): void {
    if (message.t === 'move') {
      this.sendMove(message);
      return;
    }
    this.flushPendingMove();
    if (this.socket.getBufferedByteCount() > MAX_SEND_BUFFER_BYTES) this.close();
    else this.socket.sendText(JSON.stringify(message));
  }

  sendMedia(header: MediaHeader, payload: Uint8Array): void {
    this.send(header);
    this.socket.sendBinary(payload);
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.flushPendingMove();
    this.socket.close();
    this.events.emit('close');
  }

  receiveRawMessage(rawMessage: RawMessage): void {
    if (!this.isOpen) return;
    this.lastReceivedAtMs = this.scheduler.getMonotonicMs();
    if (typeof rawMessage === 'string') this.receiveText(rawMessage);
    else this.receiveBinary(rawMessage);
  }

  private receiveText(text: string): void {
    const value = isWithinJsonLimit(text) ? parseJson(text) : undefined;
    const message = parseWithSchema(messageSchema, value);
    this.pendingHeader = null;
    if (message === null) {
      if (isMediaHeader(value)) this.pendingHeader = 'invalid';
    } else if (message.t === 'videoFrame' || message.t === 'audioFrame') {
      this.pendingHeader = message;
    } else {
      this.events.emit('message', message);
    }
  }

  private receiveBinary(bytes: Uint8Array): void {
    const header = this.pendingHeader;
    this.pendingHeader = null;
    if (header === null) this.events.emit('chunk', bytes);
    else if (header !== 'invalid') this.events.emit('media', header, bytes);
  }

  private sendMove(move: MessageOfType<'move'>): void {
    if (this.pendingMove !== null) {
      this.pendingMove.dx += move.dx;
      this.pendingMove.dy += move.dy;
    } else if (this.socket.getBufferedByteCount() > 0) {
      this.pendingMove = { ...move };
      void this.socket.waitForDrain(0).then(() => this.flushPendingMove());
    } else {
      this.socket.sendText(JSON.stringify(move));
    }
  }

  private flushPendingMove(): void {
    if (this.pendingMove === null) return;
    const text = JSON.stringify(this.pendingMove);
    this.pendingMove = null;
    this.socket.sendText(text);
  }
}
