import type * as Constants from 'node-av/constants';
import type * as Library from 'node-av/lib';

// node-av is an ES module with a native addon, which Jest's module loader cannot load but Node's own can.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
const constants = requireNatively('node-av/constants') as typeof Constants;
const { Codec, CodecContext, FFmpegError, Frame, Packet, SoftwareScaleContext } = requireNatively(
  'node-av/lib',
) as typeof Library;

/** Decodes with FFmpeg, in place of the phone's MediaCodec. Each packet must yield its frame at once. */
class PacketDecoder {
  private readonly context = new CodecContext();
  private readonly packet = new Packet();
  private readonly frame = new Frame();

  constructor(codecId: Constants.AVCodecID) {
    const codec = Codec.findDecoder(codecId);
    this.context.allocContext3(codec);
    this.context.threadType = constants.FF_THREAD_SLICE;
    this.context.threadCount = 0;
    FFmpegError.throwIfError(this.context.open2Sync(codec), 'open the decoder');
    this.packet.alloc();
    this.frame.alloc();
  }

  /** The frame is valid until the next call. */
  decodePacket(payload: Uint8Array): Library.Frame {
    this.packet.data = Buffer.from(payload.buffer, payload.byteOffset, payload.length);
    FFmpegError.throwIfError(this.context.sendPacketSync(this.packet), 'send a packet');
    FFmpegError.throwIfError(this.context.receiveFrameSync(this.frame), 'receive a frame');
    return this.frame;
  }
}

export interface BgrxImage {
  width: number;
  height: number;
  bytesPerRow: number;
  pixels: Buffer;
}

export class H264Decoder extends PacketDecoder {
  private readonly scaler = new SoftwareScaleContext();
  private readonly imageFrame = new Frame();
  private image: BgrxImage | null = null;

  constructor() {
    super(constants.AV_CODEC_ID_H264);
    this.scaler.allocContext();
    this.imageFrame.alloc();
  }

  /** Converts with the matrix and range that the stream signals. The image is valid until the next call. */
  convertFrame(frame: Library.Frame): BgrxImage {
    const { imageFrame } = this;
    const { width, height } = frame;
    if (this.image?.width !== width || this.image.height !== height) {
      imageFrame.unref();
      Object.assign(imageFrame, { width, height, format: constants.AV_PIX_FMT_BGR0 });
      FFmpegError.throwIfError(imageFrame.getBuffer(), 'allocate an image');
      this.image = { width, height, bytesPerRow: imageFrame.linesize[0]!, pixels: imageFrame.data![0]! };
    }
    FFmpegError.throwIfError(this.scaler.scaleFrameSync(imageFrame, frame), 'convert a frame');
    return this.image;
  }
}

/** Returns the left channel, from -1 to 1. */
export function decodeOpus(packets: Uint8Array[]): number[] {
  const decoder = new PacketDecoder(constants.AV_CODEC_ID_OPUS);
  return packets.flatMap((packet) => {
    const frame = decoder.decodePacket(packet);
    const plane = frame.data![0]!;
    return Array.from({ length: frame.nbSamples }, (_, index) => plane.readFloatLE(4 * index));
  });
}
