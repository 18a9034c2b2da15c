import { WindowClass } from './xcb/constants';
import { getWindowBounds, readProperty } from './xcb/windows';
import type { XConnection } from './xcb/x-connection';

/**
 * X11 has no notion of a locked screen. Lockers cover the whole root window with an override-redirect window, which
 * differs from a game's or a screenshot tool's by its class: it has none, or one that names a locker or screen saver.
 */
export function isLockWindow(connection: XConnection, window: number): boolean {
  // The Composite overlay window, which shows the panels of GNOME and Cinnamon, would pass the other checks.
  if (window <= connection.maxServerResourceId) return false;
  const attributes = connection.query(connection.xcb.getWindowAttributes, window);
  const isOverrideRedirect = attributes !== null && attributes.readUInt8(27) !== 0;
  if (!isOverrideRedirect || attributes.readUInt16LE(12) !== WindowClass.inputOutput) return false;

  const bounds = getWindowBounds(connection, window);
  const rootBounds = getWindowBounds(connection, connection.rootWindow);
  if (bounds === null || rootBounds === null) return false;
  if (bounds.width < rootBounds.width || bounds.height < rootBounds.height) return false;

  const windowClass = readProperty(connection, window, 'WM_CLASS');
  return windowClass === null || /lock|saver/i.test(windowClass.value.toString('latin1'));
}
