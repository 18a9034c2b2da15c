import {
  AV_PIX_FMT_NV12,
  AV_PIX_FMT_YUV420P,
  FF_ENCODER_H264_AMF,
  FF_ENCODER_H264_NVENC,
  FF_ENCODER_H264_QSV,
  FF_ENCODER_LIBX264,
  type AVPixelFormat,
  type FFEncoderCodec,
} from 'node-av/constants';

/** Each codec's options select one packet for each frame, one reference frame, and an IDR frame on request. */
export interface H264Codec {
  name: FFEncoderCodec;
  pixelFormat: AVPixelFormat;
  options: Record<string, string | number>;
  /** Whether an open context follows a change of its bitrate without a reset and a key frame. */
  isReconfigurable: boolean;
}

const TARGET_QUANTIZER = 23;

export const HARDWARE_CODECS: H264Codec[] = [
  {
    name: FF_ENCODER_H264_NVENC,
    pixelFormat: AV_PIX_FMT_NV12,
    options: {
      preset: 'p1',
      tune: 'ull',
      rc: 'vbr',
      qmin: TARGET_QUANTIZER,
      qmax: 51,
      zerolatency: 1,
      delay: 0,
      dpb_size: 1,
      'forced-idr': 1,
    },
    isReconfigurable: false,
  },
  {
    name: FF_ENCODER_H264_AMF,
    pixelFormat: AV_PIX_FMT_NV12,
    options: {
      usage: 'ultralowlatency',
      quality: 'speed',
      rc: 'vbr_latency',
      qmin: TARGET_QUANTIZER,
      async_depth: 1,
      forced_idr: 1,
    },
    isReconfigurable: false,
  },
  {
    name: FF_ENCODER_H264_QSV,
    pixelFormat: AV_PIX_FMT_NV12,
    options: {
      preset: 'veryfast',
      qmin: TARGET_QUANTIZER,
      qmax: 51,
      async_depth: 1,
      low_delay_brc: 1,
      max_dec_frame_buffering: 1,
      forced_idr: 1,
    },
    isReconfigurable: false,
  },
];

export const SOFTWARE_CODEC: H264Codec = {
  name: FF_ENCODER_LIBX264,
  pixelFormat: AV_PIX_FMT_YUV420P,
  options: {
    preset: 'ultrafast',
    tune: 'zerolatency',
    crf: TARGET_QUANTIZER,
    'forced-idr': 1,
    // qcomp=1 stops rate control from blurring text because it moves; the wide search follows fast scrolling.
    'x264-params': 'qcomp=1:cabac=1:me=umh:merange=64',
  },
  isReconfigurable: true,
};
