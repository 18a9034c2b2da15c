import { clampNumber, EDGES, getDistance, type Edge, type Point } from '@pc-mouse-control/protocol/geometry';
import { fractionField } from '@pc-mouse-control/protocol/messages/fields';
import * as z from 'zod/mini';
import type { Monitor } from '../../platform/desktop';
import { createEdgePoint, EDGE_AXES, findExposedSegments, getAxisRange, type EdgeSegment } from './edge-segments';

/** Where the user put a device. It is kept while its monitor is unplugged, so that it applies again afterwards. */
export const placementSchema = z.object({
  /** `null`, like an unknown monitor, selects the desktop's outermost segment on `edge`. */
  monitorId: z.nullable(z.string().check(z.maxLength(512))),
  edge: z.enum(EDGES),
  /** Position along the monitor's edge, 0–1. It selects the segment, and orders the devices that share one. */
  offset: fractionField,
});

export type Placement = z.infer<typeof placementSchema>;

export interface PlacedDevice {
  deviceId: string;
  placement: Placement;
}

/** The part of a segment that leads to one device. */
export interface Zone extends EdgeSegment {
  deviceId: string;
}

export function createDefaultPlacement(edge: Edge): Placement {
  return { monitorId: null, edge, offset: 0.5 };
}

function findNearestSegment(segments: readonly EdgeSegment[], point: Point): EdgeSegment | undefined {
  const getSegmentDistance = ({ edge, start, end, boundary }: EdgeSegment): number =>
    getDistance(point, createEdgePoint(edge, clampNumber(point[EDGE_AXES[edge].mainAxis], start, end - 1), boundary));
  return segments.toSorted((first, second) => getSegmentDistance(first) - getSegmentDistance(second))[0];
}

/** Prefers the outermost segment, then the primary monitor, then the largest monitor. */
function findDefaultSegment(monitors: readonly Monitor[], segments: readonly EdgeSegment[]): EdgeSegment {
  const primaryId = monitors.find((monitor) => monitor.isPrimary)?.id;
  return segments.toSorted(
    (first, second) =>
      (second.boundary - first.boundary) * EDGE_AXES[first.edge].outwardSign ||
      Number(second.monitorId === primaryId) - Number(first.monitorId === primaryId),
  )[0]!;
}

function resolvePlacement(
  monitors: readonly Monitor[],
  segments: readonly EdgeSegment[],
  { monitorId, edge, offset }: Placement,
): EdgeSegment {
  const edgeSegments = segments.filter((segment) => segment.edge === edge);
  const monitorSegments = edgeSegments.filter((segment) => segment.monitorId === monitorId);
  const monitor = monitors.find(({ id }) => id === monitorId);
  if (monitor === undefined || monitorSegments[0] === undefined) return findDefaultSegment(monitors, edgeSegments);
  const { start, end } = getAxisRange(monitor.bounds, EDGE_AXES[edge].mainAxis);
  const point = createEdgePoint(edge, start + offset * (end - start), monitorSegments[0].boundary);
  return findNearestSegment(monitorSegments, point)!;
}

/**
 * Returns one zone for each device. Devices on one segment divide it equally, so zones never overlap, and a device
 * whose monitor is gone or whose edge became a seam moves to a live segment on the same side.
 */
export function computeZones(monitors: readonly Monitor[], devices: readonly PlacedDevice[]): Zone[] {
  const segments = findExposedSegments(monitors);
  const deviceIdsBySegment = new Map<EdgeSegment, string[]>();
  const orderedDevices = devices.toSorted((first, second) => first.placement.offset - second.placement.offset);
  for (const { deviceId, placement } of orderedDevices) {
    const segment = resolvePlacement(monitors, segments, placement);
    deviceIdsBySegment.set(segment, [...(deviceIdsBySegment.get(segment) ?? []), deviceId]);
  }
  return [...deviceIdsBySegment].flatMap(([segment, deviceIds]) => {
    const getDivider = (index: number): number =>
      segment.start + Math.round(((segment.end - segment.start) * index) / deviceIds.length);
    return deviceIds.map((deviceId, index) => ({
      ...segment,
      deviceId,
      start: getDivider(index),
      end: getDivider(index + 1),
    }));
  });
}

/** Returns the placement on the exposed edge that is nearest to `point`, in desktop pixels. */
export function snapToEdge(monitors: readonly Monitor[], point: Point): Placement {
  const { monitorId, edge, start, end } = findNearestSegment(findExposedSegments(monitors), point)!;
  const { mainAxis } = EDGE_AXES[edge];
  const monitorRange = getAxisRange(monitors.find(({ id }) => id === monitorId)!.bounds, mainAxis);
  const coordinate = clampNumber(point[mainAxis], start, end - 1);
  return { monitorId, edge, offset: (coordinate - monitorRange.start) / (monitorRange.end - monitorRange.start) };
}

export function getSegmentCenter({ edge, start, end, boundary }: EdgeSegment): Point {
  return createEdgePoint(edge, (start + end - 1) / 2, boundary);
}
