import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';

export const SAMPLE_INTERVAL_MS = 1_000;
const WINDOW_SAMPLE_COUNT = 5;
/** The fastest transit of the last minute stands for an empty queue. A longer span would include clock drift. */
const BASELINE_SAMPLE_COUNT = 60;
const MAX_UNRENDERED_FRAMES = 120;

export interface ViewStatistics {
  latencyMs: number;
  fps: number;
  kbps: number;
  lossPct: number;
}

/** The totals of one or more sample intervals. */
export interface StreamSample {
  receivedFrameCount: number;
  missingFrameCount: number;
  /** Received, but overtaken on the screen by a later frame. */
  lateFrameCount: number;
  latencySumMs: number;
}

function createEmptySample(): StreamSample {
  return { receivedFrameCount: 0, missingFrameCount: 0, lateFrameCount: 0, latencySumMs: 0 };
}

export function sumSamples(samples: readonly StreamSample[]): StreamSample {
  return samples.reduce(
    (sum, sample) => ({
      receivedFrameCount: sum.receivedFrameCount + sample.receivedFrameCount,
      missingFrameCount: sum.missingFrameCount + sample.missingFrameCount,
      lateFrameCount: sum.lateFrameCount + sample.lateFrameCount,
      latencySumMs: sum.latencySumMs + sample.latencySumMs,
    }),
    createEmptySample(),
  );
}

export function getLossPercent({ receivedFrameCount, missingFrameCount, lateFrameCount }: StreamSample): number {
  const expectedFrameCount = receivedFrameCount + missingFrameCount;
  return expectedFrameCount === 0
    ? 0
    : Math.min(100, (100 * (missingFrameCount + lateFrameCount)) / expectedFrameCount);
}

export function getMeanLatencyMs({ receivedFrameCount, latencySumMs }: StreamSample): number {
  return receivedFrameCount === 0 ? 0 : latencySumMs / receivedFrameCount;
}

/**
 * Measures a video stream. The two clocks are unrelated, so a frame's latency is the sum of its encoding time, half the
 * shortest round trip, its transit time beyond the fastest transit, and the decoder's time.
 */
export class StreamStatistics {
  private sample = createEmptySample();
  private recentSamples: StreamSample[] = [];
  private byteCount = 0;
  private renderedFrameCount = 0;
  private lastSequenceNumber: number | null = null;
  private shortestRoundTripMs: number | null = null;
  private fastestTransitsMs = [Infinity];
  private decodeDurationMs = 0;
  private latencyMs = 0;
  private readonly arrivalMsByTimestampUs = new Map<number, number>();

  recordRoundTrip(roundTripMs: number): void {
    this.shortestRoundTripMs = Math.min(this.shortestRoundTripMs ?? Infinity, roundTripMs);
  }

  recordAudio(byteCount: number): void {
    this.byteCount += byteCount;
  }

  recordFrame(header: MessageOfType<'videoFrame'>, byteCount: number, arrivalMs: number): void {
    const { sequenceNumber, timestampUs, encodeDurationMs = 0 } = header;
    const transitMs = arrivalMs - (timestampUs / 1000 + encodeDurationMs);
    this.fastestTransitsMs[0] = Math.min(this.fastestTransitsMs[0]!, transitMs);
    const queueDelayMs = transitMs - Math.min(...this.fastestTransitsMs);

    this.byteCount += byteCount;
    this.sample.receivedFrameCount += 1;
    this.sample.missingFrameCount += Math.max(0, sequenceNumber - (this.lastSequenceNumber ?? sequenceNumber) - 1);
    this.sample.latencySumMs +=
      encodeDurationMs + (this.shortestRoundTripMs ?? 0) / 2 + queueDelayMs + this.decodeDurationMs;
    this.lastSequenceNumber = sequenceNumber;
    if (this.arrivalMsByTimestampUs.size >= MAX_UNRENDERED_FRAMES) this.forgetUnrenderedFrames();
    this.arrivalMsByTimestampUs.set(timestampUs, arrivalMs);
  }

  recordRender(timestampUs: number, renderMs: number): void {
    if (!this.arrivalMsByTimestampUs.has(timestampUs)) return;
    this.renderedFrameCount += 1;
    for (const [frameTimestampUs, arrivalMs] of this.arrivalMsByTimestampUs) {
      this.arrivalMsByTimestampUs.delete(frameTimestampUs);
      if (frameTimestampUs === timestampUs) {
        this.decodeDurationMs = renderMs - arrivalMs;
        return;
      }
      this.sample.lateFrameCount += 1;
    }
  }

  /** Frames that a new decoder discards say nothing about the link. */
  forgetUnrenderedFrames(): void {
    this.arrivalMsByTimestampUs.clear();
  }

  /** Ends the current interval. Loss covers the last 5 intervals; latency keeps its value while no frame arrives. */
  takeSample(): { sample: StreamSample; statistics: ViewStatistics } {
    const { sample } = this;
    this.recentSamples = [...this.recentSamples, sample].slice(-WINDOW_SAMPLE_COUNT);
    this.fastestTransitsMs = [Infinity, ...this.fastestTransitsMs].slice(0, BASELINE_SAMPLE_COUNT);
    if (sample.receivedFrameCount > 0) this.latencyMs = getMeanLatencyMs(sample);
    const statistics = {
      latencyMs: Math.round(this.latencyMs),
      fps: Math.round((this.renderedFrameCount * 1000) / SAMPLE_INTERVAL_MS),
      kbps: Math.round((this.byteCount * 8) / SAMPLE_INTERVAL_MS),
      lossPct: getLossPercent(sumSamples(this.recentSamples)),
    };
    this.sample = createEmptySample();
    this.byteCount = 0;
    this.renderedFrameCount = 0;
    return { sample, statistics };
  }
}
