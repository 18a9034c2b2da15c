import { getDistance, type Edge, type Point } from '@pc-mouse-control/protocol/geometry';
import { useId, useRef, useState, type KeyboardEvent, type PointerEvent, type ReactNode } from 'react';
import { useCompanion } from '../context';
import type { SelectionProps } from './device-panel';
import { DeviceTile } from './device-tile';
import { findArrowTarget, planDrop, previewDrop } from './layout-moves';
import { useCanvasProjection } from './use-canvas-projection';

const DRAG_THRESHOLD_PX = 4;
const DIRECTIONS_BY_KEY: Record<string, Edge> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'top',
  ArrowDown: 'bottom',
};

/** Points are canvas positions. `point` is `null` until the pointer has passed the threshold. */
interface Drag {
  deviceId: string;
  start: Point;
  point: Point | null;
}

export function LayoutEditor({ selectedId, onSelect }: SelectionProps): ReactNode {
  const { state, runCommand } = useCompanion();
  const { layout, devices } = state;
  const canvasRef = useRef<HTMLDivElement>(null);
  const hintId = useId();
  const projection = useCanvasProjection(
    canvasRef,
    layout.monitors.map(({ bounds }) => bounds),
  );
  const [drag, setDrag] = useState<Drag | null>(null);
  const zones = drag?.point
    ? previewDrop(layout, drag.deviceId, projection.convertToDesktop(drag.point))
    : layout.zones;

  const getCanvasPoint = ({ clientX, clientY }: PointerEvent): Point => {
    const { left, top } = canvasRef.current!.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  };
  const dropDevice = async (deviceId: string, desktopPoint: Point): Promise<void> => {
    await Promise.all(
      planDrop(layout, deviceId, desktopPoint).map((device) => runCommand({ type: 'placeDevice', ...device })),
    );
  };
  const startDrag = (event: PointerEvent, deviceId: string): void => {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ deviceId, start: getCanvasPoint(event), point: null });
  };
  const continueDrag = (event: PointerEvent): void => {
    if (drag === null || !event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const point = getCanvasPoint(event);
    if (drag.point !== null || getDistance(drag.start, point) > DRAG_THRESHOLD_PX) setDrag({ ...drag, point });
  };
  const finishDrag = async (): Promise<void> => {
    if (drag?.point) await dropDevice(drag.deviceId, projection.convertToDesktop(drag.point));
    setDrag(null);
  };
  const moveByKey = (event: KeyboardEvent, deviceId: string): void => {
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (direction === undefined) return;
    event.preventDefault();
    const target = findArrowTarget(layout, deviceId, direction);
    if (target !== null) void dropDevice(deviceId, target);
  };

  return (
    <section aria-label="Layout" className="layout-editor">
      <div ref={canvasRef} className="canvas">
        {layout.monitors.map(({ id, name, bounds, scaleFactor }) => {
          const { x, y } = projection.convertToCanvas(bounds);
          return (
            <div
              key={id}
              className="monitor"
              style={{
                left: x,
                top: y,
                width: bounds.width * projection.scale,
                height: bounds.height * projection.scale,
              }}
            >
              <strong className="truncated">{layout.monitors.length === 1 ? state.pc.name : name}</strong>
              <span className="truncated">
                {bounds.width} × {bounds.height}
                {scaleFactor !== 1 && ` · ${Math.round(scaleFactor * 100)}%`}
              </span>
            </div>
          );
        })}
        {devices.map((device) => {
          const { deviceId } = device;
          const zone = zones.find((candidate) => candidate.deviceId === deviceId);
          return (
            zone && (
              <DeviceTile
                key={deviceId}
                device={device}
                zone={zone}
                projection={projection}
                dragPoint={drag?.deviceId === deviceId ? drag.point : null}
                aria-pressed={deviceId === selectedId}
                aria-describedby={hintId}
                onFocus={() => onSelect(deviceId)}
                onPointerDown={(event) => startDrag(event, deviceId)}
                onPointerMove={continueDrag}
                onPointerUp={finishDrag}
                onPointerCancel={() => setDrag(null)}
                onKeyDown={(event) => moveByKey(event, deviceId)}
              />
            )
          );
        })}
      </div>
      <p id={hintId} className="secondary">
        {zones.length > 0
          ? 'Drag a device to where it sits on your desk, or use the arrow keys.'
          : 'Devices that you add appear here when they connect.'}
      </p>
    </section>
  );
}
