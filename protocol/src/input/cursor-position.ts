import { clampPoint, containsPoint, convertFractionToPixel, convertPixelToFraction } from '../geometry';
import { getBoundingRectangle, getDistance, type Edge, type Point, type Rectangle } from '../geometry';

function roundPoint({ x, y }: Point): Point {
  // Adding 0 turns -0 into 0.
  return { x: Math.round(x) + 0, y: Math.round(y) + 0 };
}

/** Returns the point of `screens` that is nearest to `point`. */
export function clampToScreens(point: Point, screens: readonly Rectangle[]): Point {
  return screens
    .map((screen) => clampPoint(point, screen))
    .reduce((nearest, candidate) =>
      getDistance(point, candidate) < getDistance(point, nearest) ? candidate : nearest,
    );
}

/** A cursor on one or more screens. It keeps fractions of a pixel, so that slow moves add up. */
export class CursorPosition {
  private exactPosition: Point;

  /** `fraction` is relative to the bounding rectangle of `screens`. */
  constructor(
    private readonly screens: readonly Rectangle[],
    fraction: Point,
  ) {
    this.exactPosition = clampToScreens(convertFractionToPixel(fraction, getBoundingRectangle(screens)), screens);
  }

  get pixel(): Point {
    return roundPoint(this.exactPosition);
  }

  get fraction(): Point {
    return convertPixelToFraction(this.pixel, getBoundingRectangle(this.screens));
  }

  /** Moves within the screens, and returns the screen edges that stopped the move. */
  moveBy(dx: number, dy: number): Edge[] {
    this.exactPosition = { x: this.exactPosition.x + dx, y: this.exactPosition.y + dy };
    const target = this.pixel;
    if (this.screens.some((screen) => containsPoint(screen, target))) return [];

    const clamped = clampToScreens(target, this.screens);
    const edges: Edge[] = [];
    if (target.x !== clamped.x) {
      this.exactPosition.x = clamped.x;
      edges.push(target.x < clamped.x ? 'left' : 'right');
    }
    if (target.y !== clamped.y) {
      this.exactPosition.y = clamped.y;
      edges.push(target.y < clamped.y ? 'top' : 'bottom');
    }
    return edges;
  }
}
