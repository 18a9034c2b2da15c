import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';
import { waitUntil } from '../../../test/support/wait-until';
import { LOOPBACK_HOST } from '../relay/relay-protocol';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const START_TIMEOUT_MS = 180_000;

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
  NODE_ENV: 'development' as const,
};

export interface PreviewServer {
  origin: string;
  stop(): Promise<void>;
}

async function findFreeTcpPort(): Promise<number> {
  const server = net.createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Builds the bundle, so that the first page load is fast and a build error is reported here. */
async function buildBundle(origin: string): Promise<void> {
  const html = await waitUntil(async () => (await fetch(origin)).text(), START_TIMEOUT_MS);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`the page at ${origin} has no script: ${html}`);
  const response = await fetch(new URL(bundlePath, origin));
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body}`);
}

/** Serves the dev entry with Expo on loopback, and resolves when its bundle is built. */
export async function startPreviewServer({ watchesFiles = false } = {}): Promise<PreviewServer> {
  const port = await findFreeTcpPort();
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, CI: String(!watchesFiles) },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  let errorOutput = '';
  expo.stderr.on('data', (text) => (errorOutput += text));
  const exit = once(expo, 'exit');
  process.once('exit', () => expo.kill());
  const stop = async (): Promise<void> => {
    expo.kill();
    await exit;
  };
  const origin = `http://localhost:${port}`;
  try {
    await Promise.race([
      buildBundle(origin),
      exit.then(([exitCode]) => Promise.reject(new Error(`expo exited with code ${exitCode}: ${errorOutput}`))),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { origin, stop };
}
