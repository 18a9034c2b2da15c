import { getBoundingRectangle, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import { useLayoutEffect, useState, type RefObject } from 'react';

/** Room around the monitors for the devices, in CSS pixels. */
const MARGIN = { x: 112, y: 108 };
const MAX_SCALE = 0.2;
const MIN_SCALE = 0.01;

export interface CanvasProjection {
  scale: number;
  convertToCanvas(desktopPoint: Point): Point;
  convertToDesktop(canvasPoint: Point): Point;
}

/** Fits `monitorBounds` into the centre of the element. */
export function useCanvasProjection(
  canvasRef: RefObject<HTMLElement | null>,
  monitorBounds: Rectangle[],
): CanvasProjection {
  const [size, setSize] = useState({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const canvas = canvasRef.current!;
    const measureCanvas = (): void => setSize({ width: canvas.clientWidth, height: canvas.clientHeight });
    const observer = new ResizeObserver(measureCanvas);
    observer.observe(canvas);
    measureCanvas();
    return () => observer.disconnect();
  }, [canvasRef]);

  const desktop = getBoundingRectangle(monitorBounds);
  const fittingScale = Math.min(
    (size.width - 2 * MARGIN.x) / desktop.width,
    (size.height - 2 * MARGIN.y) / desktop.height,
  );
  const scale = Math.max(MIN_SCALE, Math.min(MAX_SCALE, fittingScale));
  const originX = size.width / 2 - (desktop.x + desktop.width / 2) * scale;
  const originY = size.height / 2 - (desktop.y + desktop.height / 2) * scale;
  return {
    scale,
    convertToCanvas: ({ x, y }) => ({ x: originX + x * scale, y: originY + y * scale }),
    convertToDesktop: ({ x, y }) => ({ x: (x - originX) / scale, y: (y - originY) / scale }),
  };
}
