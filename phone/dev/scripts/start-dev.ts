import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildCompanion, COMPANION_DIRECTORY } from '../../../companion/scripts/build-companion';
import { findFreeUdpPort } from '../../../test/support/free-port';
import { startPreviewServer } from './preview-server';
import { startSocketRelay } from './socket-relay';

const INSTRUCTIONS = `Open the Phone address in a browser, choose this PC and enter the pairing code.
Then choose "Open Android settings", and move the mouse off the right edge of the screen. Ctrl+C stops everything.
`;

/** Runs the phone preview and the companion's dev entry, which receives this script's arguments. */
async function startDev(): Promise<void> {
  const args = process.argv.slice(2);
  const { values } = parseArgs({ args, strict: false, options: { 'discovery-port': { type: 'string' } } });
  const discoveryPort = String(values['discovery-port'] ?? (await findFreeUdpPort()));
  const bundleDirectory = path.join(COMPANION_DIRECTORY, 'dist', 'dev');

  console.log('Building the companion and the phone preview. The first run takes a minute or two.');
  const [server, relay] = await Promise.all([
    startPreviewServer({ watchesFiles: true }),
    startSocketRelay(),
    buildCompanion(bundleDirectory, 'dev'),
  ]);
  console.log(`\n${INSTRUCTIONS}`);
  console.log(`Phone: ${server.origin}/phone.html?${new URLSearchParams({ relay: relay.url, discoveryPort })}`);

  const companion = spawn(
    process.execPath,
    [path.join(bundleDirectory, 'main.mjs'), '--port', '0', '--discovery-port', discoveryPort, ...args],
    { stdio: 'inherit' },
  );
  // Ctrl+C reaches the companion by itself. On Windows `kill` would end it before it deletes its temporary data.
  process.on('SIGINT', () => process.platform !== 'win32' && companion.kill('SIGINT'));
  process.on('SIGTERM', () => companion.kill());
  await once(companion, 'exit');
  relay.close();
  await server.stop();
  process.exitCode = companion.exitCode ?? 1;
}

void startDev();
