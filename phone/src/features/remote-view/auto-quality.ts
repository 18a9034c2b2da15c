import type { VideoQuality } from '@pc-mouse-control/protocol/messages/remote-view';
import { getLossPercent, getMeanLatencyMs, sumSamples, type StreamSample } from './stream-statistics';

const WINDOW_SAMPLE_COUNT = 5;
const STEP_DOWN_LOSS_PERCENT = 5;
const STEP_DOWN_LATENCY_MS = 150;
const HEALTHY_LOSS_PERCENT = 1;
const HEALTHY_LATENCY_MS = 100;
const INITIAL_HEALTHY_SAMPLE_COUNT = 10;
const MAX_HEALTHY_SAMPLE_COUNT = 80;

const LOWER_LEVEL: Record<VideoQuality, VideoQuality> = { high: 'medium', medium: 'low', low: 'low' };
const HIGHER_LEVEL: Record<VideoQuality, VideoQuality> = { low: 'medium', medium: 'high', high: 'high' };

/** Chooses the quality level from one sample a second. */
export class AutoQuality {
  level: VideoQuality = 'high';
  private samples: StreamSample[] = [];
  private healthySampleCount = 0;
  private requiredHealthySampleCount = INITIAL_HEALTHY_SAMPLE_COUNT;
  private wasLastStepUp = false;

  addSample(sample: StreamSample): void {
    this.samples = [...this.samples, sample].slice(-WINDOW_SAMPLE_COUNT);
    const total = sumSamples(this.samples);
    const isPoor = getLossPercent(total) > STEP_DOWN_LOSS_PERCENT || getMeanLatencyMs(total) > STEP_DOWN_LATENCY_MS;
    const isHealthy = getLossPercent(sample) <= HEALTHY_LOSS_PERCENT && getMeanLatencyMs(sample) <= HEALTHY_LATENCY_MS;
    this.healthySampleCount = isHealthy ? this.healthySampleCount + 1 : 0;

    if (isPoor && this.samples.length === WINDOW_SAMPLE_COUNT) {
      // Each step up that the link could not carry doubles the wait before the next one.
      if (this.wasLastStepUp) {
        this.requiredHealthySampleCount = Math.min(2 * this.requiredHealthySampleCount, MAX_HEALTHY_SAMPLE_COUNT);
      }
      this.stepTo(LOWER_LEVEL[this.level], false);
    } else if (this.healthySampleCount >= this.requiredHealthySampleCount && this.level !== 'high') {
      this.stepTo(HIGHER_LEVEL[this.level], true);
    }
  }

  private stepTo(level: VideoQuality, isStepUp: boolean): void {
    this.level = level;
    this.wasLastStepUp = isStepUp;
    this.samples = [];
    this.healthySampleCount = 0;
  }
}
