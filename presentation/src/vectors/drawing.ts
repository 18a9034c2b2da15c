import type { ColorRole, Colors } from '../tokens';

/** An SVG path whose colours are roles, so that one drawing serves both colour schemes. */
export interface Shape {
  d: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export interface PathAttributes extends Omit<Shape, 'fill' | 'stroke'> {
  fill: string;
  stroke: string;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
}

/** Returns the props for React DOM's `<path>` and for react-native-svg's `<Path>`. */
export function getPathAttributes({ fill, stroke, ...geometry }: Shape, colors: Colors): PathAttributes {
  return {
    ...geometry,
    fill: fill ? colors[fill] : 'none',
    stroke: stroke ? colors[stroke] : 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export function createRectanglePath(x: number, y: number, width: number, height: number, radius: number): string {
  const createArc = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${createArc(radius, radius)}v${innerHeight}${createArc(-radius, radius)}` +
    `h${-innerWidth}${createArc(-radius, -radius)}v${-innerHeight}${createArc(radius, -radius)}z`
  );
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return createRectanglePath(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}

/** Scales `shapes` about the origin, then moves the origin to `x`, `y`. */
export function transformShapes(shapes: Shape[], x: number, y: number, scale = 1): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: `translate(${x} ${y}) scale(${scale}) ${shape.transform ?? ''}`.trim(),
  }));
}
