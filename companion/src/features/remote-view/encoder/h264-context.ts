import type { Size } from '@pc-mouse-control/protocol/geometry';
import {
  AV_PICTURE_TYPE_I,
  AV_PICTURE_TYPE_NONE,
  AVCOL_PRI_BT709,
  AVCOL_RANGE_MPEG,
  AVCOL_SPC_BT709,
  AVCOL_TRC_BT709,
  FF_THREAD_SLICE,
} from 'node-av/constants';
import {
  Codec,
  CodecContext,
  Dictionary,
  FFmpegError,
  Frame,
  Packet,
  Rational,
  SoftwareScaleContext,
} from 'node-av/lib';
import { availableParallelism } from 'node:os';
import type { H264Codec } from './h264-codecs';
import type { EncodedFrame } from './video-pipeline';

const THREAD_COUNT = Math.min(availableParallelism(), 4);
/** The transport loses nothing, so key frames are only needed on request. Quick Sync stores this in 16 bits. */
const KEY_FRAME_INTERVAL = 65_535;
/** No frame takes longer than this to send at the current bitrate. */
const RATE_BUFFER_SECONDS = 0.1;
const AVERAGE_BITRATE_SHARE = 0.75;

/** Converts RGB images to limited-range BT.709 of one size, and encodes them with one codec. */
export class H264Context {
  private readonly context = new CodecContext();
  private readonly scaler = new SoftwareScaleContext();
  private readonly picture = new Frame();
  private readonly packet = new Packet();
  private frameCount = 0n;

  constructor(
    readonly codec: H264Codec,
    private readonly size: Size,
  ) {}

  async open(framesPerSecond: number, bitsPerSecond: number): Promise<void> {
    const { context, codec, size } = this;
    const implementation = Codec.findEncoderByName(codec.name);
    if (implementation === null) throw new Error(`FFmpeg has no encoder ${codec.name}`);
    context.allocContext3(implementation);
    context.width = size.width;
    context.height = size.height;
    context.pixelFormat = codec.pixelFormat;
    context.colorRange = AVCOL_RANGE_MPEG;
    context.colorSpace = AVCOL_SPC_BT709;
    context.colorPrimaries = AVCOL_PRI_BT709;
    context.colorTrc = AVCOL_TRC_BT709;
    context.timeBase = new Rational(1, framesPerSecond);
    context.framerate = new Rational(framesPerSecond, 1);
    context.gopSize = KEY_FRAME_INTERVAL;
    context.maxBFrames = 0;
    context.threadCount = THREAD_COUNT;
    context.threadType = FF_THREAD_SLICE;
    this.setBitrate(bitsPerSecond, 0);
    const options = Dictionary.fromObject({ ...codec.options, refs: 1 });
    FFmpegError.throwIfError(await context.open2(implementation, options), `open ${codec.name}`);

    this.packet.alloc();
    this.scaler.allocContext();
    this.scaler.setOption('sws_flags', 'area');
    this.scaler.setOption('threads', THREAD_COUNT);
    this.allocatePicture();
  }

  /** Rate control assumes the nominal frame rate, so a frame that follows a longer interval is granted its bits. */
  setBitrate(bitsPerSecond: number, elapsedMs: number): void {
    const intervalCount = Math.min(elapsedMs / 1000, RATE_BUFFER_SECONDS) * this.context.framerate.num;
    const maxRate = bitsPerSecond * Math.max(1, intervalCount);
    this.context.bitRate = BigInt(Math.round(maxRate * AVERAGE_BITRATE_SHARE));
    this.context.rcMaxRate = BigInt(Math.round(maxRate));
    this.context.rcBufferSize = Math.round(bitsPerSecond * RATE_BUFFER_SECONDS);
  }

  /** Throws if the codec holds the frame back, since no further frame may come to push it out. */
  async encodeImage(image: Frame, isKeyFrameRequired: boolean): Promise<EncodedFrame> {
    const { context, picture, packet, codec, size } = this;
    FFmpegError.throwIfError(picture.makeWritable(), 'allocate a picture');
    FFmpegError.throwIfError(await this.scaler.scaleFrame(picture, image), 'convert an image');
    picture.pts = this.frameCount++;
    picture.pictType = isKeyFrameRequired ? AV_PICTURE_TYPE_I : AV_PICTURE_TYPE_NONE;
    FFmpegError.throwIfError(await context.sendFrame(picture), `send a frame to ${codec.name}`);
    FFmpegError.throwIfError(context.receivePacketSync(packet), `receive a packet from ${codec.name}`);
    const frame = { payload: packet.data!, isKeyFrame: packet.isKeyframe, widthPx: size.width, heightPx: size.height };
    packet.unref();
    return frame;
  }

  close(): void {
    this.context.freeContext();
    this.scaler.freeContext();
    this.picture.free();
    this.packet.free();
  }

  private allocatePicture(): void {
    const { picture, size } = this;
    picture.alloc();
    picture.width = size.width;
    picture.height = size.height;
    picture.format = this.codec.pixelFormat;
    picture.colorRange = AVCOL_RANGE_MPEG;
    picture.colorSpace = AVCOL_SPC_BT709;
    FFmpegError.throwIfError(picture.getBuffer(), 'allocate a picture');
  }
}
