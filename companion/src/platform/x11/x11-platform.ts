import path from 'node:path';
import { WorkerInputCapture } from '../capture/worker-input-capture';
import { UnsupportedDesktopError, type CompanionPlatform } from '../companion-platform';
import type { SecretProtector } from '../shell';
import { CaptureSignalSender, type X11CaptureData } from './input/capture-signal';
import { X11InputInjector } from './input/x11-input-injector';
import { requireXinput } from './input/xinput';
import { LinuxShell } from './linux-shell';
import { X11Prompts } from './prompts/x11-prompts';
import { SessionLock } from './session-lock';
import { X11Clipboard } from './x11-clipboard';
import { X11Desktop } from './x11-desktop';
import { EventLoopConnection } from './xcb/event-loop-connection';

/** The bindings assume 64-bit pointers and little-endian integers. */
const SUPPORTED_ARCHITECTURES = ['x64', 'arm64'];

/** On Linux the mode of the data files protects the secrets. */
const PLAINTEXT_PROTECTOR: SecretProtector = {
  protectSecret: (plaintext) => plaintext,
  unprotectSecret: (protectedText) => protectedText,
};

export interface X11PlatformOptions {
  bundleDirectory: string;
  environment?: NodeJS.ProcessEnv;
}

function openDisplay(environment: NodeJS.ProcessEnv): EventLoopConnection {
  if (!SUPPORTED_ARCHITECTURES.includes(process.arch)) {
    throw new UnsupportedDesktopError(`On Linux, Node must be x64 or arm64, but it is ${process.arch}.`);
  }
  if (!environment.DISPLAY) {
    if (environment.WAYLAND_DISPLAY) throw createWaylandError();
    throw new UnsupportedDesktopError('No display was found: DISPLAY is not set. Start from an X11 desktop session.');
  }
  return new EventLoopConnection(environment.DISPLAY);
}

function createWaylandError(): UnsupportedDesktopError {
  return new UnsupportedDesktopError('Wayland is not supported. Sign out and choose an X11 (Xorg) session.');
}

async function assemblePlatform(
  connection: EventLoopConnection,
  sessionLock: SessionLock,
  bundleDirectory: string,
  environment: NodeJS.ProcessEnv,
): Promise<CompanionPlatform> {
  // Xwayland accepts every request, but sees input only while the pointer is over one of its windows.
  if (environment.XDG_SESSION_TYPE === 'wayland' || connection.findExtension('XWAYLAND') !== null) {
    throw createWaylandError();
  }
  // An error from the capture thread loses its class, so this thread checks that thread's requirement.
  requireXinput(connection);

  const signals = new CaptureSignalSender(connection);
  const injector = new X11InputInjector(connection, signals);
  const desktop = new X11Desktop(connection, sessionLock);
  const prompts = new X11Prompts(connection, desktop);
  const platformData: X11CaptureData = {
    displayName: connection.displayName,
    locale: environment.LC_ALL || environment.LC_CTYPE || environment.LANG || 'C',
    signalWindow: signals.window,
  };
  const capture = await WorkerInputCapture.create({
    workerPath: path.join(bundleDirectory, 'x11-capture.worker.mjs'),
    platformData,
    wakeWorker: () => signals.wakeCaptureThread(),
  });
  connection.events.on('disconnect', () => {
    console.error('The connection to the X server was lost.');
    process.kill(process.pid, 'SIGTERM');
  });

  return {
    desktop,
    capture,
    injector,
    clipboard: new X11Clipboard(connection),
    shell: new LinuxShell(environment),
    prompts,
    secretProtector: PLAINTEXT_PROTECTOR,
    tray: null,
    autostart: null,
    firewall: null,
    async close() {
      await capture.close();
      prompts.close();
      injector.close();
      sessionLock.close();
      connection.close();
    },
  };
}

/** Rejects with `UnsupportedDesktopError` on Wayland, without a display, and for a missing library or extension. */
export async function createX11Platform(options: X11PlatformOptions): Promise<CompanionPlatform> {
  const { bundleDirectory, environment = process.env } = options;
  const connection = openDisplay(environment);
  const sessionLock = new SessionLock(environment);
  try {
    return await assemblePlatform(connection, sessionLock, bundleDirectory, environment);
  } catch (error) {
    sessionLock.close();
    connection.close();
    throw error;
  }
}
