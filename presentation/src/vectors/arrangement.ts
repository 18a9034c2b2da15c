import type { Edge } from '@pc-mouse-control/protocol/geometry';
import type { ColorRole } from '../tokens';
import { MONITOR, PHONE } from './devices';
import { createRectanglePath, transformShapes, type Drawing } from './drawing';

interface Arrangement {
  height: number;
  monitorOrigin: [x: number, y: number];
  phoneTransform: string;
  sharedEdgePath: string;
}

const WIDTH = 260;

const ARRANGEMENTS: Record<Edge, Arrangement> = {
  left: { height: 130, monitorOrigin: [88, 0], phoneTransform: 'translate(4 14)', sharedEdgePath: 'M76 26v66' },
  right: { height: 130, monitorOrigin: [4, 0], phoneTransform: 'translate(196 14)', sharedEdgePath: 'M184 26v66' },
  top: {
    height: 214,
    monitorOrigin: [46, 84],
    phoneTransform: 'translate(72 60) rotate(-90)',
    sharedEdgePath: 'M97 72h66',
  },
  bottom: {
    height: 214,
    monitorOrigin: [46, 0],
    phoneTransform: 'translate(72 214) rotate(-90)',
    sharedEdgePath: 'M97 142h66',
  },
};

/** The monitor with the phone at `edge`, and their shared edge in `edgeColor`. */
export function createArrangement(edge: Edge, edgeColor: ColorRole): Drawing {
  const { height, monitorOrigin, phoneTransform, sharedEdgePath } = ARRANGEMENTS[edge];
  return {
    width: WIDTH,
    height,
    shapes: [
      ...transformShapes(MONITOR.shapes, ...monitorOrigin),
      ...PHONE.shapes.map((shape) => ({ ...shape, transform: phoneTransform })),
      { d: sharedEdgePath, stroke: edgeColor, strokeWidth: 6 },
    ],
  };
}

type Box = [x: number, y: number, width: number, height: number];

const ICON_BOXES: Record<Edge, { monitor: Box; phone: Box }> = {
  left: { monitor: [15, 11, 27, 18], phone: [1, 11, 10, 18] },
  right: { monitor: [2, 11, 27, 18], phone: [33, 11, 10, 18] },
  top: { monitor: [8.5, 18, 27, 18], phone: [13, 4, 18, 10] },
  bottom: { monitor: [8.5, 4, 27, 18], phone: [13, 26, 18, 10] },
};

/** The arrangement reduced to two shapes, for icon sizes. */
export function createArrangementIcon(edge: Edge): Drawing {
  const { monitor, phone } = ICON_BOXES[edge];
  return {
    width: 44,
    height: 40,
    shapes: [
      { d: createRectanglePath(...monitor, 3), stroke: 'onSurfaceVariant', strokeWidth: 2 },
      { d: createRectanglePath(...phone, 3), fill: 'primary' },
    ],
  };
}
