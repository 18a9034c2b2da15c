import type { Point, Size } from '@pc-mouse-control/protocol/geometry';
import type { DeviceAxes, RawEvent } from './xinput';

/** Converts one device's raw axis values to pixels and wheel notches. */
export class PointerDevice {
  private readonly lastAbsoluteValues = new Map<number, number>();

  constructor(
    private readonly axes: DeviceAxes,
    private readonly screenSize: Size,
  ) {}

  /** An absolute device, such as the tablet of a virtual machine, moves by the distance from its last position. */
  readMove({ axisValues }: RawEvent): Point {
    return {
      x: this.readAxisMove(0, axisValues[0], this.screenSize.width),
      y: this.readAxisMove(1, axisValues[1], this.screenSize.height),
    };
  }

  /** Returns `null` when the event has no smooth scrolling. */
  readScroll({ axisValues, isEmulated }: RawEvent): Point | null {
    let scroll: Point | null = null;
    for (const { axisNumber, isVertical, increment } of this.axes.scrollAxes) {
      const value = axisValues[axisNumber];
      if (value === undefined || value === 0 || isEmulated) continue;
      scroll ??= { x: 0, y: 0 };
      scroll[isVertical ? 'y' : 'x'] += value / increment;
    }
    return scroll;
  }

  private readAxisMove(axisNumber: number, value: number | undefined, screenLength: number): number {
    const range = this.axes.absoluteRanges.get(axisNumber);
    if (value === undefined || range === undefined) return value ?? 0;
    const distance = value - (this.lastAbsoluteValues.get(axisNumber) ?? value);
    this.lastAbsoluteValues.set(axisNumber, value);
    // An axis without a range reports pixels.
    return range > 0 ? (distance * screenLength) / range : distance;
  }
}
