import { EDGES, type Edge, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Monitor } from '../../platform/desktop';

/** Shorter remainders, such as those between slightly misaligned monitors, are too small to aim at. */
const MIN_SEGMENT_LENGTH_PX = 64;

/** Covers the pixels from `start` to `end - 1`. */
export interface PixelRange {
  start: number;
  end: number;
}

/** A part of a monitor's edge with no monitor behind it. Its range runs along the edge, in desktop pixels. */
export interface EdgeSegment extends PixelRange {
  monitorId: string;
  edge: Edge;
  /** The coordinate, across the edge, of the monitor's outermost pixels. */
  boundary: number;
}

/** `outwardSign` is the direction, on `crossAxis`, that leaves the monitor. */
export const EDGE_AXES: Record<Edge, { mainAxis: keyof Point; crossAxis: keyof Point; outwardSign: 1 | -1 }> = {
  left: { mainAxis: 'y', crossAxis: 'x', outwardSign: -1 },
  right: { mainAxis: 'y', crossAxis: 'x', outwardSign: 1 },
  top: { mainAxis: 'x', crossAxis: 'y', outwardSign: -1 },
  bottom: { mainAxis: 'x', crossAxis: 'y', outwardSign: 1 },
};

export function getAxisRange(bounds: Rectangle, axis: keyof Point): PixelRange {
  return { start: bounds[axis], end: bounds[axis] + (axis === 'x' ? bounds.width : bounds.height) };
}

export function createEdgePoint(edge: Edge, mainCoordinate: number, crossCoordinate: number): Point {
  return EDGE_AXES[edge].mainAxis === 'x'
    ? { x: mainCoordinate, y: crossCoordinate }
    : { x: crossCoordinate, y: mainCoordinate };
}

function getBoundary(bounds: Rectangle, edge: Edge): number {
  const { crossAxis, outwardSign } = EDGE_AXES[edge];
  const { start, end } = getAxisRange(bounds, crossAxis);
  return outwardSign > 0 ? end - 1 : start;
}

function subtractRange(range: PixelRange, removedRange: PixelRange): PixelRange[] {
  return [
    { start: range.start, end: Math.min(range.end, removedRange.start) },
    { start: Math.max(range.start, removedRange.end), end: range.end },
  ].filter(({ start, end }) => end > start);
}

function findSegmentsOfEdge(monitor: Monitor, edge: Edge, monitorsByArea: readonly Monitor[]): EdgeSegment[] {
  const { mainAxis, crossAxis, outwardSign } = EDGE_AXES[edge];
  const boundary = getBoundary(monitor.bounds, edge);
  const fullRange = getAxisRange(monitor.bounds, mainAxis);
  const monitorIndex = monitorsByArea.indexOf(monitor);
  let ranges = [fullRange];
  monitorsByArea.forEach(({ bounds }, index) => {
    const { start, end } = getAxisRange(bounds, crossAxis);
    const isBehindEdge = boundary + outwardSign >= start && boundary + outwardSign < end;
    // Mirrored monitors have edges in common, which belong to the largest one.
    const ownsSharedEdge = index < monitorIndex && getBoundary(bounds, edge) === boundary;
    if (isBehindEdge || ownsSharedEdge) {
      ranges = ranges.flatMap((range) => subtractRange(range, getAxisRange(bounds, mainAxis)));
    }
  });
  const minLengthPx = Math.min(MIN_SEGMENT_LENGTH_PX, fullRange.end - fullRange.start);
  return ranges
    .filter(({ start, end }) => end - start >= minLengthPx)
    .map((range) => ({ monitorId: monitor.id, edge, boundary, ...range }));
}

/** Returns at least one segment for each of the four edges, unless `monitors` is empty. */
export function findExposedSegments(monitors: readonly Monitor[]): EdgeSegment[] {
  const getArea = ({ bounds }: Monitor): number => bounds.width * bounds.height;
  const monitorsByArea = monitors.toSorted((first, second) => getArea(second) - getArea(first));
  return monitorsByArea.flatMap((monitor) =>
    EDGES.flatMap((edge) => findSegmentsOfEdge(monitor, edge, monitorsByArea)),
  );
}
