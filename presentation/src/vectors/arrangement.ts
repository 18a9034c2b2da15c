import type { Edge } from '@pc-mouse-control/protocol/geometry';
import type { ColorRole } from '../tokens';
import { MONITOR, PHONE } from './devices';
import { transformShapes, type Drawing } from './drawing';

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
