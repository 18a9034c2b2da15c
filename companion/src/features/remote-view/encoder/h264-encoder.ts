import type { Frame } from 'node-av/lib';
import type { H264Codec } from './h264-codecs';
import { H264Context } from './h264-context';
import { getVideoSize, roundDownToEven } from './quality-levels';
import type { EncodedFrame, EncodeOptions } from './video-pipeline';

/** Reopening costs a key frame, so a codec with a fixed bitrate ignores changes between these ratios. */
const MIN_TOLERATED_BITRATE_RATIO = 0.9;
const MAX_TOLERATED_BITRATE_RATIO = 1.5;

/** Encodes with the first of `codecs` that works on this PC, and reopens it when the options require that. */
export class H264Encoder {
  private current: { context: H264Context; openedWith: EncodeOptions } | null = null;

  constructor(private codecs: H264Codec[]) {}

  encodeImage(image: Frame, options: EncodeOptions): Promise<EncodedFrame> {
    // Cropping an odd row or column keeps text sharp, which scaling by one pixel would not.
    image.width = roundDownToEven(image.width);
    image.height = roundDownToEven(image.height);
    const context = this.getReusableContext(options);
    if (context === null) return this.encodeWithNewContext(image, options);
    if (context.codec.isReconfigurable) context.setBitrate(options.bitsPerSecond, options.elapsedMs);
    return context.encodeImage(image, options.isKeyFrameRequired);
  }

  private getReusableContext({ level, bitsPerSecond }: EncodeOptions): H264Context | null {
    if (this.current?.openedWith.level !== level) return null;
    const { context, openedWith } = this.current;
    const ratio = bitsPerSecond / openedWith.bitsPerSecond;
    const isTolerated = ratio > MIN_TOLERATED_BITRATE_RATIO && ratio < MAX_TOLERATED_BITRATE_RATIO;
    return context.codec.isReconfigurable || isTolerated ? context : null;
  }

  private async encodeWithNewContext(image: Frame, options: EncodeOptions): Promise<EncodedFrame> {
    this.current?.context.close();
    for (;;) {
      const context = new H264Context(this.codecs[0]!, getVideoSize(image, options.level));
      try {
        await context.open(options.level.maxFramesPerSecond, options.bitsPerSecond);
        const frame = await context.encodeImage(image, true);
        this.current = { context, openedWith: options };
        return frame;
      } catch (error) {
        context.close();
        this.codecs = this.codecs.slice(1);
        if (this.codecs.length === 0) throw error;
      }
    }
  }
}
