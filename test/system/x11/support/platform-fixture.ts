import path from 'node:path';
import { bundleNodePrograms } from '../../../../companion/scripts/build-companion';
import type { CompanionPlatform } from '../../../../companion/src/platform/companion-platform';
import { createX11Platform } from '../../../../companion/src/platform/x11/x11-platform';
import { startXvfb, type XvfbDisplay } from '../../../support/xvfb';

const COMPANION_DIRECTORY = path.resolve(__dirname, '../../../../companion');
const BUNDLE_DIRECTORY = path.join(COMPANION_DIRECTORY, 'dist/test-x11-platform');

export interface PlatformFixture {
  display: XvfbDisplay;
  platform: CompanionPlatform;
}

export function createPlatform({ environment }: Pick<XvfbDisplay, 'environment'>): Promise<CompanionPlatform> {
  return createX11Platform({ bundleDirectory: BUNDLE_DIRECTORY, environment });
}

export async function startPlatform(environmentOverrides: NodeJS.ProcessEnv = {}): Promise<PlatformFixture> {
  const workerPath = path.join(COMPANION_DIRECTORY, 'src/platform/x11/input/x11-capture.worker.ts');
  const [display] = await Promise.all([startXvfb(), bundleNodePrograms([workerPath], BUNDLE_DIRECTORY)]);
  try {
    const platform = await createPlatform({ environment: { ...display.environment, ...environmentOverrides } });
    return { display, platform };
  } catch (error) {
    await display.stop();
    throw error;
  }
}

export async function stopPlatform({ display, platform }: PlatformFixture): Promise<void> {
  await platform.close();
  await display.stop();
}
