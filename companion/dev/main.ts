import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { convertFractionToPixel } from '@pc-mouse-control/protocol/geometry';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SCREEN_ENCODER_FILE_NAME } from '../src/features/remote-view/encoder-process';
import { UnsupportedDesktopError } from '../src/platform/companion-platform';
import { createPlatform } from '../src/platform/create-platform';
import { runCompanion, type DesktopSetup } from '../src/run-companion';
import { createFakePlatform } from './fakes/fake-platform';
import { playInputScript } from './input-script';

/** Uses the fake desktop even where the real one is supported. */
const FAKE_DESKTOP_FLAG = '--fake-desktop';

const args = process.argv.slice(2);
const bundleDirectory = import.meta.dirname;
const homeDirectory = mkdtempSync(path.join(tmpdir(), 'pc-mouse-control-dev-'));

function openFakeDesktop(): DesktopSetup {
  const platform = createFakePlatform(nodeScheduler, homeDirectory);
  platform.clipboard.text = 'Copied on the PC';
  platform.prompts.events.on('notice', (text) => console.log(`Notice: ${text}`));
  const screenCenter = convertFractionToPixel({ x: 0.5, y: 0.5 }, platform.desktop.getMonitors()[0]!.bounds);
  let isPlaying = false;
  createInterface({ input: process.stdin }).on('line', async () => {
    if (isPlaying) return;
    isPlaying = true;
    const hasCrossed = await playInputScript(platform.capture, screenCenter);
    console.log(hasCrossed ? 'The pointer crossed, clicked, typed and came back.' : 'No device took the pointer.');
    isPlaying = false;
  });
  console.log('Using a fake desktop. Pair the phone, then press Enter here to move the mouse onto it, click and type.');
  return { platform, encoderFileName: 'test-pattern-encoder.process.mjs' };
}

async function openDesktop(): Promise<DesktopSetup> {
  if (args.includes(FAKE_DESKTOP_FLAG)) return openFakeDesktop();
  try {
    const platform = await createPlatform(bundleDirectory);
    // A throwaway companion must not register itself to start at sign-in.
    return { platform: { ...platform, autostart: null }, encoderFileName: SCREEN_ENCODER_FILE_NAME };
  } catch (error) {
    if (!(error instanceof UnsupportedDesktopError)) throw error;
    console.log(error.message);
    return openFakeDesktop();
  }
}

const exitCode = await runCompanion({
  args: [
    ...['--data-directory', path.join(homeDirectory, 'data')],
    ...['--receive-directory', path.join(homeDirectory, 'Downloads')],
    ...args.filter((argument) => argument !== FAKE_DESKTOP_FLAG),
    ...['--host', '127.0.0.1', '--no-open'],
  ],
  bundleDirectory,
  openDesktop,
});
rmSync(homeDirectory, { recursive: true, force: true });
process.exit(exitCode);
