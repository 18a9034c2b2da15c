import { clampNumber } from '@pc-mouse-control/protocol/geometry';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';

/** Queueing delay of the oldest unacknowledged frame above which no frame is encoded. */
const MAX_QUEUE_DELAY_MS = 80;
/** Queueing delay above which an acknowledgement counts as late. */
const TARGET_QUEUE_DELAY_MS = 25;
const BASE_DELAY_WINDOW_MS = 10_000;
const MIN_BITS_PER_SECOND = 300_000;

const MIN_MEASUREMENT_DURATION_MS = 200;
/** The delay of a smaller frame shows the link's latency, not its capacity. */
const MIN_MEASURED_FRAME_BYTES = 2_000;
const CAPACITY_SHARE = 0.85;
const MAX_DECREASE_FACTOR = 4;
const INCREASE_INTERVAL_MS = 500;
const INCREASE_FACTOR = 1.1;

interface SentFrame {
  sequenceNumber: number;
  sentAtMs: number;
  byteCount: number;
}

/**
 * Reads the link's state from the delay of acknowledgements, which includes the socket buffers that the sender cannot
 * see. A run of late acknowledgements means that the link is saturated, so their rate is its capacity.
 */
export class CongestionController {
  bitsPerSecond: number;
  private readonly unacknowledgedFrames: SentFrame[] = [];
  private minDelays = { previousWindowMs: Infinity, currentWindowMs: Infinity, windowStartMs: 0 };
  private lateRun: { byteCount: number; busyDurationMs: number } | null = null;
  private acknowledgedAtMs = 0;
  private adjustedAtMs = 0;

  constructor(
    private maxBitsPerSecond: number,
    private readonly scheduler: Scheduler,
  ) {
    this.bitsPerSecond = maxBitsPerSecond;
  }

  setMaxBitrate(maxBitsPerSecond: number): void {
    const isLimitedByLink = this.bitsPerSecond < this.maxBitsPerSecond;
    this.maxBitsPerSecond = maxBitsPerSecond;
    this.setBitrate(isLimitedByLink ? this.bitsPerSecond : maxBitsPerSecond);
  }

  isCongested(): boolean {
    const oldestFrame = this.unacknowledgedFrames[0];
    if (oldestFrame === undefined) return false;
    return this.scheduler.getMonotonicMs() - oldestFrame.sentAtMs > this.getBaseDelayMs() + MAX_QUEUE_DELAY_MS;
  }

  recordFrame(sequenceNumber: number, byteCount: number): void {
    this.unacknowledgedFrames.push({ sequenceNumber, byteCount, sentAtMs: this.scheduler.getMonotonicMs() });
  }

  /** Acknowledges every frame up to `sequenceNumber`. */
  recordAcknowledgement(sequenceNumber: number): void {
    while (
      this.unacknowledgedFrames[0] !== undefined &&
      this.unacknowledgedFrames[0].sequenceNumber <= sequenceNumber
    ) {
      this.measureFrame(this.unacknowledgedFrames.shift()!);
    }
  }

  private getBaseDelayMs(): number {
    const baseDelayMs = Math.min(this.minDelays.previousWindowMs, this.minDelays.currentWindowMs);
    return Number.isFinite(baseDelayMs) ? baseDelayMs : 0;
  }

  private updateBaseDelay(delayMs: number, nowMs: number): void {
    const { currentWindowMs, windowStartMs } = this.minDelays;
    if (nowMs - windowStartMs < BASE_DELAY_WINDOW_MS)
      this.minDelays.currentWindowMs = Math.min(currentWindowMs, delayMs);
    else this.minDelays = { previousWindowMs: currentWindowMs, currentWindowMs: delayMs, windowStartMs: nowMs };
  }

  private measureFrame({ sentAtMs, byteCount }: SentFrame): void {
    const nowMs = this.scheduler.getMonotonicMs();
    this.updateBaseDelay(nowMs - sentAtMs, nowMs);
    const dueAtMs = sentAtMs + this.getBaseDelayMs();
    if (nowMs - dueAtMs <= TARGET_QUEUE_DELAY_MS) {
      this.lateRun = null;
      if (nowMs - this.adjustedAtMs >= INCREASE_INTERVAL_MS) this.setBitrate(this.bitsPerSecond * INCREASE_FACTOR);
    } else if (byteCount >= MIN_MEASURED_FRAME_BYTES) {
      this.extendLateRun(byteCount, nowMs - Math.max(dueAtMs, this.acknowledgedAtMs));
    }
    this.acknowledgedAtMs = nowMs;
  }

  /** The first late frame only opens the run: after a brief Wi-Fi stall, it alone carries the delay. */
  private extendLateRun(byteCount: number, busyDurationMs: number): void {
    if (this.lateRun === null) {
      this.lateRun = { byteCount: 0, busyDurationMs: 0 };
      return;
    }
    this.lateRun.byteCount += byteCount;
    this.lateRun.busyDurationMs += busyDurationMs;
    if (this.lateRun.busyDurationMs < MIN_MEASUREMENT_DURATION_MS) return;
    const capacity = (this.lateRun.byteCount * 8_000) / this.lateRun.busyDurationMs;
    this.lateRun = null;
    this.setBitrate(
      clampNumber(capacity * CAPACITY_SHARE, this.bitsPerSecond / MAX_DECREASE_FACTOR, this.bitsPerSecond),
    );
  }

  private setBitrate(bitsPerSecond: number): void {
    this.bitsPerSecond = Math.round(clampNumber(bitsPerSecond, MIN_BITS_PER_SECOND, this.maxBitsPerSecond));
    this.adjustedAtMs = this.scheduler.getMonotonicMs();
  }
}
