import { EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { MONITOR, PHONE } from '@pc-mouse-control/presentation/vectors/devices';
import type { Point } from '@pc-mouse-control/protocol/geometry';
import type { ComponentProps, ReactNode } from 'react';
import { createEdgePoint, EDGE_AXES } from '../../src/features/layout/edge-segments';
import { getSegmentCenter, type Zone } from '../../src/features/layout/layout';
import type { WindowDevice } from '../../src/window/window-api';
import { DrawingView } from '../components/graphics';
import { DEVICE_STATE_TEXT } from './device-status';
import type { CanvasProjection } from './use-canvas-projection';

const TILE_SIZE = 88;
/** The least length of edge on which a tile is still readable. */
const MIN_TILE_SIZE = 32;
const EDGE_GAP = 12;
const ZONE_INSET = 8;

interface DeviceTileProps extends ComponentProps<'button'> {
  device: WindowDevice;
  zone: Zone;
  projection: CanvasProjection;
  /** The canvas position while the tile is dragged. */
  dragPoint: Point | null;
}

/** A device beside its zone, and the zone's highlight on the monitor's edge. */
export function DeviceTile({ device, zone, projection, dragPoint, ...buttonProps }: DeviceTileProps): ReactNode {
  const { crossAxis, outwardSign } = EDGE_AXES[zone.edge];
  const zoneLength = (zone.end - zone.start) * projection.scale;
  const size = Math.max(MIN_TILE_SIZE, Math.min(TILE_SIZE, zoneLength - 2));
  const center = projection.convertToCanvas(getSegmentCenter(zone));
  const position = dragPoint ?? { ...center, [crossAxis]: center[crossAxis] + outwardSign * (EDGE_GAP + size / 2) };
  const zoneSize = createEdgePoint(zone.edge, Math.max(4, zoneLength - 2 * ZONE_INSET), 6);
  const isCompact = size < 64;
  const drawingWidth = (device.kind === 'pc' ? 0.74 : 0.3) * (isCompact ? size * 1.2 : size);

  return (
    <>
      <div
        className={`zone ${device.state}`}
        style={{ left: center.x, top: center.y, width: zoneSize.x, height: zoneSize.y }}
      />
      <button
        {...buttonProps}
        aria-label={`${device.name}, ${EDGE_LABELS[zone.edge].toLowerCase()} edge, ${DEVICE_STATE_TEXT[device.state].label}`}
        title={device.name}
        className={`device-tile ${device.state} ${dragPoint ? 'dragged' : ''}`}
        style={{ left: position.x, top: position.y, width: size, height: size }}
      >
        <DrawingView drawing={device.kind === 'pc' ? MONITOR : PHONE} width={drawingWidth} />
        {!isCompact && <span className="truncated">{device.name}</span>}
      </button>
    </>
  );
}
