import type { Point } from '@pc-mouse-control/protocol/geometry';
import { waitUntil } from '../../../support/wait-until';
import type { XvfbDisplay } from '../../../support/xvfb';

type GetCursor = () => Point | null | Promise<Point>;

/**
 * Pushes the mouse from `start` by `push` across an edge, and waits until the device's cursor is at `expectedEntry` and
 * the PC's own pointer no longer follows the mouse.
 */
export async function crossEdge(
  display: XvfbDisplay,
  { start, push, expectedEntry }: Record<'start' | 'push' | 'expectedEntry', Point>,
  getCursor: GetCursor,
): Promise<void> {
  const waitForCursor = (expected: Point): Promise<void> =>
    waitUntil(async () => expect(await getCursor()).toEqual(expected));
  await display.warpPointer(start.x, start.y);
  await display.movePointerBy(push.x, push.y);
  await waitForCursor(expectedEntry);
  await waitUntil(async () => {
    const positionBefore = await display.getPointerPosition();
    await display.movePointerBy(0, 1);
    await waitForCursor({ ...expectedEntry, y: expectedEntry.y + 1 });
    const positionAfter = await display.getPointerPosition();
    await display.movePointerBy(0, -1);
    await waitForCursor(expectedEntry);
    expect(positionAfter).toEqual(positionBefore);
  });
}

export function waitForPointer(display: XvfbDisplay, expected: Point): Promise<void> {
  return waitUntil(async () => expect(await display.getPointerPosition()).toEqual(expected));
}
