import type { Edge, Point } from '@pc-mouse-control/protocol/geometry';
import { createEdgePoint, EDGE_AXES, findExposedSegments } from '../../src/features/layout/edge-segments';
import {
  computeZones,
  getSegmentCenter,
  snapToEdge,
  type PlacedDevice,
  type Zone,
} from '../../src/features/layout/layout';
import type { WindowState } from '../../src/window/window-api';

type Layout = WindowState['layout'];

/** How much a sideways offset counts against a position, relative to its distance in the arrow's direction. */
const SIDEWAYS_WEIGHT = 2;

/** Returns the zones after dropping the device at `point`, in desktop pixels. Devices keep the order in which they are drawn. */
export function previewDrop({ monitors, zones }: Layout, deviceId: string, point: Point): Zone[] {
  const devices = zones.map((zone) => ({
    deviceId: zone.deviceId,
    placement: snapToEdge(monitors, zone.deviceId === deviceId ? point : getSegmentCenter(zone)),
  }));
  return computeZones(monitors, devices);
}

/** Returns the placements to store for a drop: those of the device and of its new neighbours, which fix their order. */
export function planDrop(layout: Layout, deviceId: string, point: Point): PlacedDevice[] {
  const zones = previewDrop(layout, deviceId, point);
  const target = zones.find((zone) => zone.deviceId === deviceId);
  return zones
    .filter(({ monitorId, edge }) => monitorId === target?.monitorId && edge === target.edge)
    .map((zone) => ({ deviceId: zone.deviceId, placement: snapToEdge(layout.monitors, getSegmentCenter(zone)) }));
}

/** Returns the drop point of the nearest position in `direction`, or `null` when there is none. */
export function findArrowTarget(layout: Layout, deviceId: string, direction: Edge): Point | null {
  const getCenter = (zones: Zone[]): Point => getSegmentCenter(zones.find((zone) => zone.deviceId === deviceId)!);
  const origin = getCenter(layout.zones);
  const { mainAxis, crossAxis, outwardSign } = EDGE_AXES[direction];
  const candidates = [...findExposedSegments(layout.monitors), ...layout.zones]
    .flatMap(({ edge, start, end, boundary }) =>
      [start + 1, end - 2].map((coordinate) => createEdgePoint(edge, coordinate, boundary)),
    )
    .map((point) => {
      const center = getCenter(previewDrop(layout, deviceId, point));
      const progress = (center[crossAxis] - origin[crossAxis]) * outwardSign;
      return { point, progress, cost: progress + SIDEWAYS_WEIGHT * Math.abs(center[mainAxis] - origin[mainAxis]) };
    })
    .filter(({ progress }) => progress > 1);
  return candidates.toSorted((first, second) => first.cost - second.cost)[0]?.point ?? null;
}
