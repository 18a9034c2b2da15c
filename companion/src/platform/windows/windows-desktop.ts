import { createNanoEvents } from 'nanoevents';
import { isDeepStrictEqual } from 'node:util';
import { UnsupportedDesktopError } from '../companion-platform';
import type { Desktop, Monitor } from '../desktop';
import { isFullScreenAppInFront } from './foreground-window';
import { listMonitors } from './monitors';
import { isScreenLocked } from './screen-lock';

function readMonitors(): Monitor[] {
  return listMonitors().map(({ id, name, bounds, scaleFactor, isPrimary }) => ({
    id,
    name,
    bounds,
    scaleFactor,
    isPrimary,
  }));
}

export class WindowsDesktop implements Desktop {
  readonly events: Desktop['events'] = createNanoEvents();
  readonly isFullScreenAppInFront = isFullScreenAppInFront;
  readonly isScreenLocked = isScreenLocked;
  private monitors = readMonitors();

  constructor() {
    if (this.monitors.length === 0) throw new UnsupportedDesktopError('Windows reports no display for this session.');
  }

  getMonitors(): Monitor[] {
    return this.monitors;
  }

  /** Rereads the monitors, and emits `monitorsChange` if they differ. */
  refreshMonitors(): void {
    const monitors = readMonitors();
    if (monitors.length === 0 || isDeepStrictEqual(monitors, this.monitors)) return;
    this.monitors = monitors;
    this.events.emit('monitorsChange');
  }
}
