import { createNanoEvents } from 'nanoevents';
import type { RawMessage } from '../connection/message-channel';
import type { AcceptedSocket, MessageSocketEvents } from '../transport';

/** One end of an in-memory connection. Messages arrive in a microtask, and count as buffered until then. */
export class MemorySocket implements AcceptedSocket {
  readonly events = createNanoEvents<MessageSocketEvents>();
  readonly remoteHost = '127.0.0.1';
  isOpen = true;
  isAuthenticated = false;
  /** While set, what this end sends is lost, its close included. */
  isDroppingPackets = false;
  private peer!: MemorySocket;
  private isReadPaused = false;
  private bufferedByteCount = 0;
  private readonly sendQueue: RawMessage[] = [];
  private drainWaiters: { maxByteCount: number; resolve: () => void }[] = [];

  private constructor(readonly certificateFingerprint: string | null) {}

  static createPair(certificateFingerprint: string | null = null): [MemorySocket, MemorySocket] {
    const first = new MemorySocket(certificateFingerprint);
    const second = new MemorySocket(certificateFingerprint);
    first.peer = second;
    second.peer = first;
    return [first, second];
  }

  sendText(text: string): void {
    this.enqueueMessage(text);
  }

  sendBinary(bytes: Uint8Array): void {
    this.enqueueMessage(bytes);
  }

  getBufferedByteCount(): number {
    return this.bufferedByteCount;
  }

  waitForDrain(maxByteCount: number): Promise<void> {
    return new Promise((resolve) => {
      this.drainWaiters.push({ maxByteCount, resolve });
      this.resolveDrainWaiters();
    });
  }

  pauseReads(): void {
    this.isReadPaused = true;
  }

  resumeReads(): void {
    this.isReadPaused = false;
    this.peer.scheduleDelivery();
  }

  markAuthenticated(): void {
    this.isAuthenticated = true;
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.resolveDrainWaiters();
    this.events.emit('close');
    if (!this.isDroppingPackets) void Promise.resolve().then(() => this.peer.close());
  }

  private enqueueMessage(message: RawMessage): void {
    if (!this.isOpen || this.isDroppingPackets) return;
    this.sendQueue.push(message);
    this.bufferedByteCount += message.length;
    this.scheduleDelivery();
  }

  private scheduleDelivery(): void {
    void Promise.resolve().then(() => {
      while (this.peer.isOpen && !this.peer.isReadPaused && this.sendQueue.length > 0) {
        const message = this.sendQueue.shift()!;
        this.bufferedByteCount -= message.length;
        if (typeof message === 'string') this.peer.events.emit('text', message);
        else this.peer.events.emit('binary', message);
      }
      this.resolveDrainWaiters();
    });
  }

  private resolveDrainWaiters(): void {
    this.drainWaiters = this.drainWaiters.filter(({ maxByteCount, resolve }) => {
      const isDrained = !this.isOpen || this.bufferedByteCount <= maxByteCount;
      if (isDrained) resolve();
      return !isDrained;
    });
  }
}
