export const EDGES = ['left', 'right', 'top', 'bottom'] as const;
export type Edge = (typeof EDGES)[number];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Covers the pixels from `x` to `x + width - 1` and from `y` to `y + height - 1`. */
export interface Rectangle extends Point, Size {}

export const OPPOSITE_EDGE: Record<Edge, Edge> = { left: 'right', right: 'left', top: 'bottom', bottom: 'top' };

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint(point: Point, bounds: Rectangle): Point {
  return {
    x: clampNumber(point.x, bounds.x, bounds.x + bounds.width - 1),
    y: clampNumber(point.y, bounds.y, bounds.y + bounds.height - 1),
  };
}

export function containsPoint(bounds: Rectangle, { x, y }: Point): boolean {
  return x >= bounds.x && x < bounds.x + bounds.width && y >= bounds.y && y < bounds.y + bounds.height;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the smallest rectangle that contains all `rectangles`, which must not be empty. */
export function getBoundingRectangle(rectangles: readonly Rectangle[]): Rectangle {
  const x = Math.min(...rectangles.map((rectangle) => rectangle.x));
  const y = Math.min(...rectangles.map((rectangle) => rectangle.y));
  return {
    x,
    y,
    width: Math.max(...rectangles.map((rectangle) => rectangle.x + rectangle.width)) - x,
    height: Math.max(...rectangles.map((rectangle) => rectangle.y + rectangle.height)) - y,
  };
}

/** Maps fractions 0–1 to the first and last pixel of `bounds`. */
export function convertFractionToPixel(fraction: Point, bounds: Rectangle): Point {
  return {
    x: bounds.x + Math.round(fraction.x * (bounds.width - 1)),
    y: bounds.y + Math.round(fraction.y * (bounds.height - 1)),
  };
}

export function convertPixelToFraction(pixel: Point, bounds: Rectangle): Point {
  return {
    x: clampNumber((pixel.x - bounds.x) / Math.max(bounds.width - 1, 1), 0, 1),
    y: clampNumber((pixel.y - bounds.y) / Math.max(bounds.height - 1, 1), 0, 1),
  };
}
