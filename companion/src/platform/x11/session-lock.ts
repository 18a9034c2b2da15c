import { BooleanWatcher, type BooleanSource } from './dbus/boolean-watcher';

const DEFAULT_SYSTEM_BUS_ADDRESS = 'unix:path=/run/dbus/system_bus_socket';

/** GNOME sets this hint. Its own `GetActive` is also true for a blank screen that needs no password. */
const LOGIND_LOCKED_HINT: BooleanSource = {
  serviceName: 'org.freedesktop.login1',
  // `auto` is the caller's session, or else the user's graphical one. Signals come only from a session's own path.
  objectPath: '/org/freedesktop/login1/session/auto',
  interfaceName: 'org.freedesktop.DBus.Properties',
  methodName: 'Get',
  methodArguments: ['org.freedesktop.login1.Session', 'LockedHint'],
  isReplyVariant: true,
  signalMatch: "member='PropertiesChanged',arg0='org.freedesktop.login1.Session'",
};

/**
 * Cinnamon cannot be relied on to set logind's hint. Its built-in screen saver is active only while locked. The
 * separate cinnamon-screensaver is active whenever it shows, and counts as a lock like any screen saver's window.
 */
const CINNAMON_SCREEN_SAVER: BooleanSource = {
  serviceName: 'org.cinnamon.ScreenSaver',
  objectPath: '/org/cinnamon/ScreenSaver',
  interfaceName: 'org.cinnamon.ScreenSaver',
  methodName: 'GetActive',
  methodArguments: [],
  isReplyVariant: false,
  signalMatch: "member='ActiveChanged'",
};

/** Detects the lock screens that a compositor draws itself, which have no window, through D-Bus. */
export class SessionLock {
  private readonly watchers: BooleanWatcher[] = [];

  constructor(environment: NodeJS.ProcessEnv) {
    // Every desktop with such a lock screen has a session bus.
    if (!environment.DBUS_SESSION_BUS_ADDRESS) return;
    this.watchSource(environment.DBUS_SYSTEM_BUS_ADDRESS || DEFAULT_SYSTEM_BUS_ADDRESS, LOGIND_LOCKED_HINT);
    this.watchSource(environment.DBUS_SESSION_BUS_ADDRESS, CINNAMON_SCREEN_SAVER);
  }

  get isLocked(): boolean {
    return this.watchers.some((watcher) => watcher.value);
  }

  close(): void {
    for (const watcher of this.watchers) watcher.close();
  }

  /** The companion works without the bus or libsystemd. */
  private watchSource(busAddress: string, source: BooleanSource): void {
    try {
      this.watchers.push(new BooleanWatcher(busAddress, source));
    } catch (error) {
      console.error(`The lock state of ${source.serviceName} is unavailable: ${String(error)}`);
    }
  }
}
