import type { HeadlessPhone } from '../../../support/headless-phone';
import { waitUntil } from '../../../support/wait-until';
import { CAPTURE_WINDOW_CLASS, SCREEN, type WindowsDesktop } from './windows-desktop';

/** Half way down the right edge. */
export const EDGE_POSITION = { x: SCREEN.width - 1, y: 400 };
export const PHONE_ENTRY = { x: 0, y: 1200 };

/** Pushes the mouse across the right edge, again if the companion is not yet ready for a crossing. */
export function crossToPhone(desktop: WindowsDesktop, phone: HeadlessPhone): Promise<void> {
  return waitUntil(async () => {
    await desktop.driver.warpPointer({ x: EDGE_POSITION.x - 5, y: EDGE_POSITION.y });
    await desktop.moveMouseBy(20, 0);
    await waitUntil(() => expect(phone.platform.accessibility.cursor).not.toBeNull(), 3_000);
  }, 30_000).then(async () => void (await desktop.waitForWindows(CAPTURE_WINDOW_CLASS, 1)));
}
