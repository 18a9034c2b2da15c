import { UnsupportedDesktopError, type CompanionPlatform } from './companion-platform';

/** Each desktop's module loads that desktop's libraries, so only the matching one is imported. */
export async function createPlatform(bundleDirectory: string): Promise<CompanionPlatform> {
  if (process.platform === 'win32') {
    const { createWindowsPlatform } = await import('./windows/windows-platform');
    return createWindowsPlatform({ bundleDirectory });
  }
  if (process.platform === 'linux') {
    const { createX11Platform } = await import('./x11/x11-platform');
    return createX11Platform({ bundleDirectory });
  }
  const systemName = process.platform === 'darwin' ? 'macOS' : process.platform;
  throw new UnsupportedDesktopError(`The companion runs on Windows and on Linux with X11, not on ${systemName}.`);
}
