import type { MessageChannel } from '../connection/message-channel';
import type { PeerLink } from '../connection/peer-link';
import { MAX_FILE_CHUNK_BYTES } from '../limits';
import type { MessageOfType } from '../messages/message';
import type { Scheduler } from '../scheduler';

interface PacingMode {
  /** The delay that the chunks in flight may add to the lowest round trip. */
  queueDelayMs: number;
  minWindowBytes: number;
}

const PACED_MODE: PacingMode = { queueDelayMs: 1, minWindowBytes: 32 * 1024 };
/** Keeps the link full, and bounds the backlog that a crossing or a cancel has to wait for. */
const UNPACED_MODE: PacingMode = { queueDelayMs: 100, minWindowBytes: 4 * MAX_FILE_CHUNK_BYTES };
const MAX_WINDOW_BYTES = 64 * MAX_FILE_CHUNK_BYTES;
const MAX_SOCKET_BUFFER_BYTES = 2 * MAX_FILE_CHUNK_BYTES;
const MIN_CHUNK_BYTES = 16 * 1024;
const CHUNKS_PER_WINDOW = 4;
const RATE_SAMPLE_WEIGHT = 0.25;
/** Keeps the rate finite on a coarse clock. */
const MIN_ROUND_TRIP_MS = 0.1;

interface SentChunk {
  /** The connection's sent byte count, this chunk included. */
  endByteCount: number;
  inFlightByteCount: number;
  sentAtMs: number;
}

/**
 * Acknowledges incoming chunks, and limits the unacknowledged outgoing ones to what the link delivers within its
 * round trip plus a queue delay. Kernel and router buffers hide their backlog from the socket, and input waits behind
 * that backlog. A peer that sends no `fileAck` is limited by the socket's buffer alone.
 */
export class ChunkPacer {
  private readonly channel: MessageChannel;
  private readonly sentChunks: SentChunk[] = [];
  private sentByteCount = 0;
  private acknowledgedByteCount: number | null = null;
  private isPacedByPeer = false;
  private mode = UNPACED_MODE;
  private bytesPerMs = 0;
  private minRoundTripMs = Infinity;
  private notifyAcknowledgement: (() => void) | null = null;

  constructor(
    link: PeerLink,
    private readonly scheduler: Scheduler,
    private readonly isPointerOnDevice: () => boolean,
  ) {
    this.channel = link.fileChannel;
    if (!link.capabilities.hasFileChannel) return;
    let receivedByteCount = 0;
    const acknowledgeBytes = (byteCount: number): void => {
      receivedByteCount += byteCount;
      this.channel.send({ t: 'fileAck', byteCount: receivedByteCount, isPaced: isPointerOnDevice() });
    };
    this.channel.events.on('chunk', (bytes) => acknowledgeBytes(bytes.length));
    this.channel.events.on('message', (message) => {
      if (message.t === 'fileAck') this.handleAcknowledgement(message);
    });
    acknowledgeBytes(0);
  }

  /** Resolves when another chunk may be sent. Only the latest call resolves, and none once the link has closed. */
  async waitForCapacity(): Promise<void> {
    await this.channel.socket.waitForDrain(MAX_SOCKET_BUFFER_BYTES);
    this.updateMode();
    while (this.getInFlightByteCount() >= this.getWindowBytes()) {
      await new Promise<void>((resolve) => (this.notifyAcknowledgement = resolve));
      this.updateMode();
    }
  }

  /** Sends the start of `bytes` as one chunk, and returns its size. */
  sendChunk(bytes: Uint8Array): number {
    const windowShare = Math.floor(this.getWindowBytes() / CHUNKS_PER_WINDOW / MIN_CHUNK_BYTES) * MIN_CHUNK_BYTES;
    const chunk = bytes.subarray(0, Math.min(Math.max(windowShare, MIN_CHUNK_BYTES), MAX_FILE_CHUNK_BYTES));
    this.sentByteCount += chunk.length;
    if (this.acknowledgedByteCount !== null) {
      this.sentChunks.push({
        endByteCount: this.sentByteCount,
        inFlightByteCount: this.getInFlightByteCount(),
        sentAtMs: this.scheduler.getMonotonicMs(),
      });
    }
    this.channel.socket.sendBinary(chunk);
    return chunk.length;
  }

  private getInFlightByteCount(): number {
    return this.acknowledgedByteCount === null ? 0 : this.sentByteCount - this.acknowledgedByteCount;
  }

  /** Pacing starts from the smallest window, because only an empty queue shows the lowest round trip. */
  private updateMode(): void {
    const mode = this.isPacedByPeer || this.isPointerOnDevice() ? PACED_MODE : UNPACED_MODE;
    if (mode === PACED_MODE && this.mode !== PACED_MODE) {
      this.sentChunks.length = 0;
      this.bytesPerMs = 0;
      this.minRoundTripMs = Infinity;
    }
    this.mode = mode;
  }

  private getWindowBytes(): number {
    const { queueDelayMs, minWindowBytes } = this.mode;
    if (this.bytesPerMs === 0) return minWindowBytes;
    return Math.min(Math.max(this.bytesPerMs * (this.minRoundTripMs + queueDelayMs), minWindowBytes), MAX_WINDOW_BYTES);
  }

  private handleAcknowledgement({ byteCount, isPaced }: MessageOfType<'fileAck'>): void {
    this.isPacedByPeer = isPaced;
    this.acknowledgedByteCount = Math.min(byteCount, this.sentByteCount);
    while (this.sentChunks[0] !== undefined && this.sentChunks[0].endByteCount <= byteCount) {
      const { inFlightByteCount, sentAtMs } = this.sentChunks.shift()!;
      const roundTripMs = Math.max(this.scheduler.getMonotonicMs() - sentAtMs, MIN_ROUND_TRIP_MS);
      this.minRoundTripMs = Math.min(this.minRoundTripMs, roundTripMs);
      this.bytesPerMs += (inFlightByteCount / roundTripMs - this.bytesPerMs) * RATE_SAMPLE_WEIGHT;
    }
    this.notifyAcknowledgement?.();
  }
}
