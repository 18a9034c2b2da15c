import type { MessageSocket, MessageSocketEvents } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import type { NativeModules } from './native-modules';

interface DrainWaiter {
  maxByteCount: number;
  resolve(): void;
}

/** Pauses reads by withholding the acknowledgements that the native reader waits for. */
export class AndroidMessageSocket implements MessageSocket {
  readonly events = createNanoEvents<MessageSocketEvents>();
  private isOpen = true;
  private isPaused = false;
  private unacknowledgedCheckpointCount = 0;
  private drainWaiters: DrainWaiter[] = [];

  constructor(
    private readonly native: NativeModules['AndroidWebSockets'],
    private readonly socketId: number,
    readonly certificateFingerprint: string | null,
  ) {}

  sendText(text: string): void {
    this.native.sendText(this.socketId, text);
  }

  sendBinary(bytes: Uint8Array): void {
    this.native.sendBinary(this.socketId, bytes);
  }

  getBufferedByteCount(): number {
    return this.native.getBufferedByteCount(this.socketId);
  }

  async waitForDrain(maxByteCount: number): Promise<void> {
    if (!this.isOpen || this.getBufferedByteCount() <= maxByteCount) return;
    await new Promise<void>((resolve) => {
      this.drainWaiters.push({ maxByteCount, resolve });
      this.native.requestDrain(this.socketId, maxByteCount);
    });
  }

  pauseReads(): void {
    this.isPaused = true;
  }

  resumeReads(): void {
    this.isPaused = false;
    this.acknowledgeCheckpoints();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.native.close(this.socketId);
    this.handleDrain(0);
    this.events.emit('close');
  }

  handleCheckpoint(): void {
    this.unacknowledgedCheckpointCount += 1;
    if (!this.isPaused) this.acknowledgeCheckpoints();
  }

  /** At most `byteCount` bytes are buffered. */
  handleDrain(byteCount: number): void {
    const drainedWaiters = this.drainWaiters.filter(({ maxByteCount }) => byteCount <= maxByteCount);
    this.drainWaiters = this.drainWaiters.filter((waiter) => !drainedWaiters.includes(waiter));
    for (const waiter of drainedWaiters) waiter.resolve();
  }

  private acknowledgeCheckpoints(): void {
    for (; this.unacknowledgedCheckpointCount > 0; this.unacknowledgedCheckpointCount--) {
      this.native.acknowledgeCheckpoint(this.socketId);
    }
  }
}
