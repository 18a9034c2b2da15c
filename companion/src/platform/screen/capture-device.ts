import { Codec, CodecContext, Dictionary, FFmpegError, FormatContext, Frame, InputFormat, Packet } from 'node-av/lib';
import type { ScreenGrabber } from '../screen-source';

export interface CaptureDevice {
  /** The caller frees the image. */
  readImage(): Promise<Frame>;
}

/** Opens an FFmpeg input device, such as `x11grab`. */
export async function openCaptureDevice(
  formatName: string,
  url: string,
  options: Record<string, string | number> = {},
): Promise<CaptureDevice> {
  const format = InputFormat.findInputFormat(formatName);
  if (format === null) throw new Error(`FFmpeg has no input device ${formatName}`);
  const input = new FormatContext();
  FFmpegError.throwIfError(await input.openInput(url, format, Dictionary.fromObject(options)), `open ${formatName}`);

  const { codecpar: parameters } = input.streams[0]!;
  const codec = Codec.findDecoder(parameters.codecId);
  const decoder = new CodecContext();
  decoder.allocContext3(codec);
  decoder.parametersToContext(parameters);
  FFmpegError.throwIfError(await decoder.open2(codec), `open the decoder of ${formatName}`);
  const packet = new Packet();
  packet.alloc();

  return {
    async readImage() {
      FFmpegError.throwIfError(await input.readFrame(packet), `read from ${formatName}`);
      FFmpegError.throwIfError(decoder.sendPacketSync(packet), `decode from ${formatName}`);
      packet.unref();
      const image = new Frame();
      image.alloc();
      FFmpegError.throwIfError(decoder.receiveFrameSync(image), `decode from ${formatName}`);
      return image;
    },
  };
}

/**
 * A reusable copy of an image's pixels. Reading `Frame.data` of every image instead would count megabytes as external
 * memory each time, and cause a full garbage collection every few frames.
 */
class PixelCopy {
  private readonly frame = new Frame();
  private readonly pixels: Buffer;

  constructor({ width, height, format }: Frame) {
    this.frame.alloc();
    Object.assign(this.frame, { width, height, format });
    FFmpegError.throwIfError(this.frame.getBuffer(), 'allocate an image');
    // Row padding is compared too.
    this.pixels = this.frame.data![0]!.fill(0);
  }

  copyImage(image: Frame): void {
    FFmpegError.throwIfError(this.frame.copy(image), 'copy an image');
  }

  isEqual(other: PixelCopy): boolean {
    return this.pixels.equals(other.pixels);
  }
}

/**
 * Returns a grabber that drops images with unchanged pixels. `device` must deliver packed pixels.
 * `waitForPossibleChange` precedes every read but the first, and receives the count of consecutive unchanged images.
 */
export function createGrabber(
  device: CaptureDevice,
  waitForPossibleChange?: (unchangedImageCount: number) => Promise<void>,
): ScreenGrabber {
  let copies: [previous: PixelCopy, spare: PixelCopy] | null = null;
  return {
    async readChangedImage() {
      for (let unchangedImageCount = 0; ; unchangedImageCount++) {
        const isFirstImage = copies === null;
        if (!isFirstImage) await waitForPossibleChange?.(unchangedImageCount);
        const image = await device.readImage();
        const [previous, current] = copies ?? [new PixelCopy(image), new PixelCopy(image)];
        current.copyImage(image);
        copies = [current, previous];
        if (isFirstImage || !current.isEqual(previous)) return image;
        image.free();
      }
    },
  };
}
