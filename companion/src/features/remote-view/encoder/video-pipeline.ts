import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { Timer, waitForDelay, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { ScreenGrabber } from '../../../platform/screen-source';
import { CongestionController } from './congestion-controller';
import type { QualityLevel } from './quality-levels';

/** Slightly above the nominal rate, so that capture catches up with a display of exactly that rate. */
const FRAME_INTERVAL_FACTOR = 0.92;
const REFINEMENT_DELAY_MS = 50;
/** Refinement ends after this many small frames in a row, which gives rate control time to refill its buffer. */
const SETTLED_FRAME_COUNT = 6;
const MAX_REFINEMENT_COUNT = 60;

export interface EncodeOptions {
  level: QualityLevel;
  bitsPerSecond: number;
  /** The time since the previous frame. */
  elapsedMs: number;
  isKeyFrameRequired: boolean;
}

export interface EncodedFrame {
  payload: Uint8Array;
  isKeyFrame: boolean;
  widthPx: number;
  heightPx: number;
}

export interface VideoPipelineDependencies<Image> {
  scheduler: Scheduler;
  grabber: ScreenGrabber<Image>;
  /** Never called concurrently. The first frame of each `level` must be a key frame. */
  encodeImage(image: Image, options: EncodeOptions): Promise<EncodedFrame>;
  sendFrame(header: MessageOfType<'videoFrame'>, payload: Uint8Array): void;
}

/**
 * Captures and encodes concurrently, with room for one image between the two, so that the newest image is always the
 * next one sent. Only an image that is replaced during congestion leaves a gap in the sequence numbers.
 */
export class VideoPipeline<Image extends { free(): void }> {
  /** From the start of a frame's encoding until the frame is sent. */
  isEncoding = false;
  private pendingImage: { image: Image; capturedAtMs: number } | null = null;
  /** Kept for key frames and refinement, because a static screen delivers no image. */
  private currentImage: Image | null = null;
  private isKeyFrameRequired = false;
  private isRefinementDue = false;
  private previousFrameAtMs = -Infinity;
  private refinementCount = 0;
  private smallFrameCount = 0;
  private resumeEncoding: (() => void) | null = null;
  private readonly congestion: CongestionController;
  private readonly refinementTimer: Timer;

  constructor(
    private readonly dependencies: VideoPipelineDependencies<Image>,
    private level: QualityLevel,
    private nextSequenceNumber: number,
  ) {
    this.congestion = new CongestionController(level.maxBitsPerSecond, dependencies.scheduler);
    this.refinementTimer = new Timer(dependencies.scheduler);
  }

  /** Settles only by rejecting, when capture or encoding fails. */
  streamFrames(): Promise<never> {
    return Promise.race([this.captureImages(), this.encodeImages()]);
  }

  setLevel(level: QualityLevel): void {
    if (level === this.level) return;
    this.level = level;
    this.congestion.setMaxBitrate(level.maxBitsPerSecond);
    this.requestKeyFrame();
  }

  requestKeyFrame(): void {
    this.isKeyFrameRequired = true;
    this.resumeEncoding?.();
  }

  acknowledgeFrame(sequenceNumber: number): void {
    this.congestion.recordAcknowledgement(sequenceNumber);
    this.resumeEncoding?.();
  }

  private async captureImages(): Promise<never> {
    const { grabber, scheduler } = this.dependencies;
    let nextCaptureAtMs = 0;
    for (;;) {
      const image = await grabber.readChangedImage();
      const capturedAtMs = scheduler.getMonotonicMs();
      if (this.pendingImage !== null && this.congestion.isCongested()) this.nextSequenceNumber++;
      this.pendingImage?.image.free();
      this.pendingImage = { image, capturedAtMs };
      this.resumeEncoding?.();

      const intervalMs = (FRAME_INTERVAL_FACTOR * 1000) / this.level.maxFramesPerSecond;
      // One interval of slack absorbs the duration of the read and the jitter of the display.
      nextCaptureAtMs = Math.max(nextCaptureAtMs, capturedAtMs - intervalMs) + intervalMs;
      if (nextCaptureAtMs > capturedAtMs) await waitForDelay(scheduler, nextCaptureAtMs - capturedAtMs);
    }
  }

  private async encodeImages(): Promise<never> {
    for (;;) {
      const isRepeatDue = this.currentImage !== null && (this.isKeyFrameRequired || this.isRefinementDue);
      if ((this.pendingImage !== null || isRepeatDue) && !this.congestion.isCongested()) await this.encodeNextFrame();
      else await new Promise<void>((resolve) => (this.resumeEncoding = resolve));
    }
  }

  private async encodeNextFrame(): Promise<void> {
    const { scheduler, encodeImage, sendFrame } = this.dependencies;
    const { pendingImage, level, isKeyFrameRequired } = this;
    if (pendingImage !== null) {
      this.currentImage?.free();
      this.currentImage = pendingImage.image;
    }
    this.refinementCount = pendingImage === null && !isKeyFrameRequired ? this.refinementCount + 1 : 0;
    this.pendingImage = null;
    this.isKeyFrameRequired = false;
    this.isRefinementDue = false;
    this.refinementTimer.cancel();

    const nowMs = scheduler.getMonotonicMs();
    const capturedAtMs = pendingImage?.capturedAtMs ?? nowMs;
    const { bitsPerSecond } = this.congestion;
    const options = { level, bitsPerSecond, isKeyFrameRequired, elapsedMs: nowMs - this.previousFrameAtMs };
    this.previousFrameAtMs = nowMs;
    this.isEncoding = true;
    const { payload, ...format } = await encodeImage(this.currentImage!, options);
    this.isEncoding = false;
    const sequenceNumber = this.nextSequenceNumber++;
    const timestampUs = Math.round(capturedAtMs * 1000);
    const encodeDurationMs = Math.round(scheduler.getMonotonicMs() - capturedAtMs);
    this.congestion.recordFrame(sequenceNumber, payload.length);
    sendFrame({ t: 'videoFrame', sequenceNumber, timestampUs, encodeDurationMs, ...format }, payload);
    this.scheduleRefinement(format.isKeyFrame || payload.length > bitsPerSecond / level.maxFramesPerSecond / 8 / 4);
  }

  /** Rate control may have blurred a large frame. Encoding the same image again adds the missing detail. */
  private scheduleRefinement(isLargeFrame: boolean): void {
    this.smallFrameCount = isLargeFrame ? 0 : this.smallFrameCount + 1;
    if (this.smallFrameCount >= SETTLED_FRAME_COUNT || this.refinementCount >= MAX_REFINEMENT_COUNT) return;
    this.refinementTimer.start(REFINEMENT_DELAY_MS, () => {
      this.isRefinementDue = true;
      this.resumeEncoding?.();
    });
  }
}
