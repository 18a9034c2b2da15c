import { SCREEN_ENCODER_FILE_NAME } from './features/remote-view/encoder-process';
import { createPlatform } from './platform/create-platform';
import { runCompanion } from './run-companion';

const bundleDirectory = import.meta.dirname;

process.exit(
  await runCompanion({
    args: process.argv.slice(2),
    bundleDirectory,
    openDesktop: async () => ({
      platform: await createPlatform(bundleDirectory),
      encoderFileName: SCREEN_ENCODER_FILE_NAME,
    }),
  }),
);
