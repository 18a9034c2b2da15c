import { clampNumber, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import { createEdgePoint, EDGE_AXES, getAxisRange } from './edge-segments';
import type { Zone } from './layout';

/** Keeps a returned pointer off the boundary, where the next outward pixel would cross again. */
const RETURN_INSET_PX = 1;

/** Returns the distance from `position` to the zone's boundary, or `Infinity` unless it is in front of the zone. */
export function getDistanceToZone(zone: Zone, position: Point): number {
  const { mainAxis, crossAxis, outwardSign } = EDGE_AXES[zone.edge];
  const distancePx = (zone.boundary - position[crossAxis]) * outwardSign;
  return distancePx >= 0 && position[mainAxis] >= zone.start && position[mainAxis] < zone.end ? distancePx : Infinity;
}

export function getOutwardDelta(zone: Zone, delta: Point): number {
  const { crossAxis, outwardSign } = EDGE_AXES[zone.edge];
  return delta[crossAxis] * outwardSign;
}

export function getDistanceToCorner(zone: Zone, monitorBounds: Rectangle, position: Point): number {
  const { mainAxis } = EDGE_AXES[zone.edge];
  const { start, end } = getAxisRange(monitorBounds, mainAxis);
  return Math.min(position[mainAxis] - start, end - 1 - position[mainAxis]);
}

/** Returns where the cursor enters the device, as fractions of its screen. */
export function getEntryFraction(zone: Zone, position: Point): Point {
  const { mainAxis, outwardSign } = EDGE_AXES[zone.edge];
  const fraction = (position[mainAxis] - zone.start) / Math.max(zone.end - 1 - zone.start, 1);
  return createEdgePoint(zone.edge, clampNumber(fraction, 0, 1), outwardSign > 0 ? 0 : 1);
}

/** Returns the desktop position that matches `exitFraction` on the device, or else `entryFraction`. */
export function getReturnPosition(zone: Zone, entryFraction: Point, exitFraction: Partial<Point>): Point {
  const { mainAxis, outwardSign } = EDGE_AXES[zone.edge];
  const fraction = exitFraction[mainAxis] ?? entryFraction[mainAxis];
  const mainCoordinate = zone.start + Math.round(fraction * (zone.end - 1 - zone.start));
  return createEdgePoint(zone.edge, mainCoordinate, zone.boundary - outwardSign * RETURN_INSET_PX);
}
