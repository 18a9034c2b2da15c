import { waitForDelay, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { AUDIO_BLOCK_BYTES, AUDIO_SAMPLE_RATE_HZ, type AudioRecorder } from '../../../platform/screen-source';
import type { EncoderReport } from '../encoder-messages';

export const OPUS_PACKET_DURATION_MS = 20;
export const PACKET_INPUT_BYTES = (AUDIO_SAMPLE_RATE_HZ / 1000) * OPUS_PACKET_DURATION_MS * AUDIO_BLOCK_BYTES;
export const AUDIO_RETRY_DELAY_MS = 1_000;

export interface AudioEncoder {
  /** Encodes `PACKET_INPUT_BYTES` of samples into one packet. */
  encodeSamples(samples: Buffer): Uint8Array;
  close(): void;
}

export interface AudioPipelineDependencies {
  scheduler: Scheduler;
  openRecorder(): AudioRecorder;
  openEncoder(): Promise<AudioEncoder>;
  sendReport(report: EncoderReport): void;
}

/** Holds the recorder only while audio is on, and reopens it after a failure such as an unplugged output. */
export class AudioPipeline {
  private isEnabled = false;
  private isRunning = false;

  constructor(private readonly dependencies: AudioPipelineDependencies) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled && !this.isRunning) void this.recordWhileEnabled();
  }

  private async recordWhileEnabled(): Promise<void> {
    const { scheduler, openEncoder, sendReport } = this.dependencies;
    this.isRunning = true;
    while (this.isEnabled) {
      let encoder: AudioEncoder | undefined;
      try {
        encoder = await openEncoder();
        await this.recordPackets(encoder);
      } catch {
        sendReport({ kind: 'audioAvailability', isAvailable: false });
        await waitForDelay(scheduler, AUDIO_RETRY_DELAY_MS);
      } finally {
        encoder?.close();
      }
    }
    this.isRunning = false;
  }

  private async recordPackets(encoder: AudioEncoder): Promise<void> {
    const { scheduler, openRecorder, sendReport } = this.dependencies;
    const recorder = openRecorder();
    sendReport({ kind: 'audioAvailability', isAvailable: true });
    let samples = Buffer.alloc(0);
    let timestampUs = 0;
    try {
      while (this.isEnabled) {
        samples = Buffer.concat([samples, await recorder.readSamples()]);
        for (; samples.length >= PACKET_INPUT_BYTES; samples = samples.subarray(PACKET_INPUT_BYTES)) {
          timestampUs = Math.max(
            timestampUs + OPUS_PACKET_DURATION_MS * 1000,
            Math.round(scheduler.getMonotonicMs() * 1000),
          );
          sendReport({
            kind: 'audio',
            timestampUs,
            payload: encoder.encodeSamples(samples.subarray(0, PACKET_INPUT_BYTES)),
          });
        }
      }
    } finally {
      recorder.close();
    }
  }
}
