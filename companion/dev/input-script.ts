import type { Point } from '@pc-mouse-control/protocol/geometry';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { FakeInputCapture } from './fakes/fake-input';

export const SCRIPT_TEXT = 'Hello from the PC';

const FRAME_INTERVAL_MS = 16;
const STEP_PX = 20;
const PAUSE_MS = 300;
const CLICK_DURATION_MS = 60;
const KEY_INTERVAL_MS = 50;
/** The device may sit on any edge, and its cursor speed may be as low as 0.5. */
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
const INWARD_STEP_COUNT = 20;
const MAX_RETURN_STEP_COUNT = 200;

async function moveMouse(capture: FakeInputCapture, direction: Point, stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount && capture.isCapturing; index++) {
    capture.moveMouse(direction.x * STEP_PX, direction.y * STEP_PX);
    await waitForTimeout(FRAME_INTERVAL_MS);
  }
}

/** Pushes the pointer from the centre against each edge until it crosses, and returns that direction. */
function crossEdge(capture: FakeInputCapture, center: Point): Point | undefined {
  return DIRECTIONS.find((direction) => {
    capture.position = center;
    // The second push covers any push-through distance.
    for (let index = 0; index < 2 && !capture.isCapturing; index++) {
      capture.moveMouse(direction.x * center.x, direction.y * center.y);
    }
    return capture.isCapturing;
  });
}

async function typeText(capture: FakeInputCapture, text: string): Promise<void> {
  for (const character of text) {
    const code = character === ' ' ? 'Space' : `Key${character.toUpperCase()}`;
    capture.sendInput({ t: 'key', code, text: character, mods: [], down: true });
    capture.sendInput({ t: 'key', code, text: '', mods: [], down: false });
    await waitForTimeout(KEY_INTERVAL_MS);
  }
}

/** Crosses onto a device, clicks, types and comes back. Returns `false` when no device took the pointer. */
export async function playInputScript(capture: FakeInputCapture, screenCenter: Point): Promise<boolean> {
  const direction = crossEdge(capture, screenCenter);
  if (direction === undefined) return false;
  await moveMouse(capture, direction, INWARD_STEP_COUNT);
  await waitForTimeout(PAUSE_MS);
  if (!capture.isCapturing) return false;
  capture.sendInput({ t: 'button', b: 'left', down: true });
  await waitForTimeout(CLICK_DURATION_MS);
  capture.sendInput({ t: 'button', b: 'left', down: false });
  await waitForTimeout(PAUSE_MS);
  await typeText(capture, SCRIPT_TEXT);
  await waitForTimeout(PAUSE_MS);
  await moveMouse(capture, { x: -direction.x, y: -direction.y }, MAX_RETURN_STEP_COUNT);
  return true;
}
