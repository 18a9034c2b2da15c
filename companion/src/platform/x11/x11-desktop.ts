import { createNanoEvents } from 'nanoevents';
import { isDeepStrictEqual } from 'node:util';
import { UnsupportedDesktopError } from '../companion-platform';
import type { Desktop, Monitor } from '../desktop';
import { isLockWindow } from './lock-window';
import type { SessionLock } from './session-lock';
import { EventMask, EventType, NONE } from './xcb/constants';
import type { EventLoopConnection } from './xcb/event-loop-connection';
import { getWindowBounds, queryPointer, readListProperty, readProperty, readRectangle } from './xcb/windows';
import { selectEvents } from './xcb/windows';
import { PACKET_BYTES, type Extension } from './xcb/x-connection';

// Values from randr.h and randrproto.h.
const RandrRequest = { queryVersion: 0, selectInput: 4, getMonitors: 42 } as const;
const SCREEN_CRTC_AND_OUTPUT_CHANGE_MASK = 0b111;
const RANDR_EVENT_COUNT = 2;
const MONITOR_INFO_BYTES = 24;
const UNSCALED_DPI = 96;

export class X11Desktop implements Desktop {
  readonly events = createNanoEvents<{ monitorsChange(): void }>();
  private readonly randr: Extension;
  private monitors: Monitor[];

  constructor(
    private readonly connection: EventLoopConnection,
    private readonly sessionLock: SessionLock,
  ) {
    this.randr = connection.requireExtension('RANDR');
    const version = connection.queryExtensionRequest(this.randr, RandrRequest.queryVersion, [1, 5]);
    if (version === null || version.readUInt32LE(12) < 5) {
      throw new UnsupportedDesktopError('The X server is too old: RandR 1.5 is required.');
    }
    const { rootWindow } = connection;
    connection.sendExtensionRequest(this.randr, RandrRequest.selectInput, [
      rootWindow,
      SCREEN_CRTC_AND_OUTPUT_CHANGE_MASK,
    ]);
    // `xrandr --setmonitor` announces itself only with a ConfigureNotify on the root window.
    selectEvents(connection, rootWindow, EventMask.structureNotify);
    connection.events.on('event', (type) => {
      const isRandrEvent = type >= this.randr.firstEvent && type < this.randr.firstEvent + RANDR_EVENT_COUNT;
      if (isRandrEvent || type === EventType.configureNotify) this.updateMonitors();
    });
    this.monitors = this.readMonitors();
  }

  getMonitors(): Monitor[] {
    return this.monitors;
  }

  isFullScreenAppInFront(): boolean {
    const { connection } = this;
    const [activeWindow = NONE] = readListProperty(connection, connection.rootWindow, '_NET_ACTIVE_WINDOW');
    if (activeWindow === NONE) return false;
    const states = readListProperty(connection, activeWindow, '_NET_WM_STATE');
    return states.includes(connection.getAtom('_NET_WM_STATE_FULLSCREEN'));
  }

  isScreenLocked(): boolean {
    return this.sessionLock.isLocked || isLockWindow(this.connection, queryPointer(this.connection).window);
  }

  private updateMonitors(): void {
    const monitors = this.readMonitors();
    if (isDeepStrictEqual(monitors, this.monitors)) return;
    this.monitors = monitors;
    this.events.emit('monitorsChange');
  }

  private readMonitors(): Monitor[] {
    const { connection } = this;
    const scaleFactor = this.readScaleFactor();
    const reply = connection.queryExtensionRequest(this.randr, RandrRequest.getMonitors, [connection.rootWindow, 1]);
    const monitors: Monitor[] = [];
    for (let offset = PACKET_BYTES; reply !== null && offset < reply.length;) {
      const name = this.readAtomName(reply.readUInt32LE(offset));
      const isPrimary = reply.readUInt8(offset + 4) !== 0;
      monitors.push({ id: name, name, bounds: readRectangle(reply, offset + 8), scaleFactor, isPrimary });
      offset += MONITOR_INFO_BYTES + 4 * reply.readUInt16LE(offset + 6);
    }
    const primaryMonitor = monitors.find((monitor) => monitor.isPrimary) ?? monitors[0];
    if (primaryMonitor !== undefined) {
      return monitors.map((monitor) => ({ ...monitor, isPrimary: monitor === primaryMonitor }));
    }
    // Every output is off.
    const bounds = getWindowBounds(connection, connection.rootWindow) ?? { x: 0, y: 0, width: 1, height: 1 };
    return [{ id: 'screen', name: 'Screen', bounds, scaleFactor, isPrimary: true }];
  }

  /** X11 desktops have one scale for all monitors, which they publish as `Xft.dpi`. */
  private readScaleFactor(): number {
    const resources = readProperty(this.connection, this.connection.rootWindow, 'RESOURCE_MANAGER');
    const dpi = Number(/^Xft\.dpi:\s*([\d.]+)/m.exec(resources?.value.toString() ?? '')?.[1]);
    return dpi > 0 ? dpi / UNSCALED_DPI : 1;
  }

  private readAtomName(atom: number): string {
    const reply = this.connection.query(this.connection.xcb.getAtomName, atom);
    return reply?.toString('latin1', PACKET_BYTES, PACKET_BYTES + reply.readUInt16LE(8)) ?? `${atom}`;
  }
}
