import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Frame } from 'node-av/lib';

export const AUDIO_SAMPLE_RATE_HZ = 48_000;
export const AUDIO_CHANNEL_COUNT = 2;
/** One 16-bit sample for each channel. */
export const AUDIO_BLOCK_BYTES = 2 * AUDIO_CHANNEL_COUNT;

export interface ScreenGrabber<Image = Frame> {
  /**
   * Resolves with the monitor's image, pointer included: at once on the first call, and then as soon as it differs from
   * the previous one. The caller frees the image. Rejects when the monitor can no longer be captured.
   */
  readChangedImage(): Promise<Image>;
}

export interface AudioRecorder {
  /** Resolves with the next interleaved 16-bit samples, which may be none while nothing plays. */
  readSamples(): Promise<Buffer>;
  /** Must not be called while a read is pending. */
  close(): void;
}

/** What the encoder process captures. It exists only in that process, whose exit releases the grabber. */
export interface ScreenSource {
  /** `bounds` is in desktop pixels. With `isHardwareAllowed`, capture may use the graphics adapter. */
  openGrabber(bounds: Rectangle, isHardwareAllowed: boolean): Promise<ScreenGrabber>;
  /** Records what the PC plays. Throws when there is no audio output. */
  openAudioRecorder(): AudioRecorder;
}
