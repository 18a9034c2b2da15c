import { MAX_BINARY_MESSAGE_BYTES } from '@pc-mouse-control/protocol/limits';
import type { MessageSocket, MessageSocketEvents } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import type { WebSocket } from 'ws';

/** The `ws` options for both ends. */
export const WEB_SOCKET_OPTIONS = {
  maxPayload: MAX_BINARY_MESSAGE_BYTES,
  perMessageDeflate: false,
  closeTimeout: 1_000,
};

interface DrainWaiter {
  maxByteCount: number;
  resolve(): void;
}

export class NodeMessageSocket implements MessageSocket {
  readonly events = createNanoEvents<MessageSocketEvents>();
  private isOpen = true;
  private drainWaiters: DrainWaiter[] = [];

  constructor(
    private readonly webSocket: WebSocket,
    readonly certificateFingerprint: string | null,
  ) {
    webSocket.on('message', (data: Buffer, isBinary) => {
      if (!this.isOpen) return;
      if (isBinary) this.events.emit('binary', data);
      else this.events.emit('text', data.toString());
    });
    webSocket.on('error', () => this.close());
    webSocket.on('close', () => this.close());
  }

  sendText(text: string): void {
    if (this.isOpen) this.webSocket.send(text, this.resolveDrainWaiters);
  }

  sendBinary(bytes: Uint8Array): void {
    if (this.isOpen) this.webSocket.send(bytes, this.resolveDrainWaiters);
  }

  getBufferedByteCount(): number {
    return this.webSocket.bufferedAmount;
  }

  waitForDrain(maxByteCount: number): Promise<void> {
    return new Promise((resolve) => {
      this.drainWaiters.push({ maxByteCount, resolve });
      this.resolveDrainWaiters();
    });
  }

  pauseReads(): void {
    this.webSocket.pause();
  }

  resumeReads(): void {
    this.webSocket.resume();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.webSocket.close();
    // A paused socket would not read the peer's close frame.
    this.webSocket.resume();
    this.resolveDrainWaiters();
    this.events.emit('close');
  }

  private readonly resolveDrainWaiters = (): void => {
    if (this.drainWaiters.length === 0) return;
    const bufferedByteCount = this.isOpen ? this.getBufferedByteCount() : 0;
    this.drainWaiters = this.drainWaiters.filter((waiter) => {
      const isDrained = bufferedByteCount <= waiter.maxByteCount;
      if (isDrained) waiter.resolve();
      return !isDrained;
    });
  };
}
