import type { Size } from '@pc-mouse-control/protocol/geometry';
import type { VideoQuality } from '@pc-mouse-control/protocol/messages/remote-view';

export interface QualityLevel {
  maxLongSidePx: number;
  maxShortSidePx: number;
  maxFramesPerSecond: number;
  maxBitsPerSecond: number;
}

/** `high` stops at 1080p, the largest size that nearly every phone decodes in hardware. */
export const QUALITY_LEVELS: Record<VideoQuality, QualityLevel> = {
  low: { maxLongSidePx: 960, maxShortSidePx: 540, maxFramesPerSecond: 20, maxBitsPerSecond: 1_500_000 },
  medium: { maxLongSidePx: 1280, maxShortSidePx: 720, maxFramesPerSecond: 30, maxBitsPerSecond: 5_000_000 },
  high: { maxLongSidePx: 1920, maxShortSidePx: 1080, maxFramesPerSecond: 60, maxBitsPerSecond: 16_000_000 },
};

/** 4:2:0 chroma needs even dimensions. */
export function roundDownToEven(lengthPx: number): number {
  return Math.max(2, 2 * Math.floor(lengthPx / 2));
}

/** Returns the largest even size that fits `level` with the screen's aspect ratio. It never enlarges. */
export function getVideoSize({ width, height }: Size, level: QualityLevel): Size {
  const scale = Math.min(
    1,
    level.maxLongSidePx / Math.max(width, height),
    level.maxShortSidePx / Math.min(width, height),
  );
  return { width: roundDownToEven(Math.round(width * scale)), height: roundDownToEven(Math.round(height * scale)) };
}
