import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { mkdir } from 'node:fs/promises';
import { connectTray } from './features/tray/connect-tray';
import { HELP_TEXT, parseFlags, type Flags } from './flags';
import { UnsupportedDesktopError, type CompanionPlatform } from './platform/companion-platform';
import { findRunningInstance, registerInstance } from './single-instance';
import { startCompanion, type CompanionOptions, type RunningCompanion } from './start-companion';
import { StartupError } from './startup-error';
import { StorageError } from './storage/stored-file';
import { getFileProblemText, getJoinResultText } from './terminal-text';
import { requestLaunchUrl, sendWindowCommand } from './window/send-window-command';

const PRIVATE_DIRECTORY_MODE = 0o700;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type DesktopSetup = Pick<CompanionOptions, 'platform' | 'encoderFileName'>;

export interface RunOptions {
  args: string[];
  bundleDirectory: string;
  openDesktop(): Promise<DesktopSetup>;
}

async function createDirectory(directory: string, mode?: number): Promise<void> {
  await mkdir(directory, { recursive: true, mode }).catch((error: Error) => {
    throw new StartupError(`Cannot use the directory ${directory}: ${error.message}`);
  });
}

function openWindow(platform: CompanionPlatform, windowUrl: string): Promise<void> {
  return requestLaunchUrl(windowUrl)
    .then((launchUrl) => platform.shell.openWindow(launchUrl))
    .catch(() => console.error('No browser could be started. Open the Window address in your browser.'));
}

async function useRunningInstance(windowUrl: string, platform: CompanionPlatform, flags: Flags): Promise<void> {
  console.log('The companion is already running.');
  console.log(`Window: ${windowUrl}`);
  if (flags.shouldOpenWindow) await openWindow(platform, windowUrl);
  if (flags.join === null) return;
  const result = await sendWindowCommand(windowUrl, { type: 'joinPc', ...flags.join });
  const text = getJoinResultText(flags.join.address, result);
  if (!result.isSuccess) throw new StartupError(text);
  console.log(text);
}

function reportToTerminal({ services, port, windowUrl }: RunningCompanion, flags: Flags): void {
  const { data, diagnostics, codeIssuer, server, pairedDevices } = services;
  for (const { filePath, problem } of data.allFiles) {
    if (problem !== null) console.error(getFileProblemText(filePath, problem));
  }
  if (!diagnostics.isDiscoveryAvailable) {
    console.error(
      `Discovery port ${flags.discoveryPort} is in use or blocked, so devices will not find this PC by themselves. Use Add by IP, or free the port and start again.`,
    );
  }
  if (diagnostics.hosts.length === 0) console.error('This PC is not on a local network yet.');
  console.log(`Listening: ${flags.host}:${port}`);
  for (const host of diagnostics.hosts) console.log(`Address: ${host}:${port}`);
  console.log(`Window: ${windowUrl}`);
  codeIssuer.events.on('change', (state) => {
    if (state.kind === 'open') console.log(`Pairing code: ${state.code}`);
  });
  server.events.on('devicePaired', (deviceId) =>
    console.log(`Paired with "${pairedDevices.getDevice(deviceId)?.name}"`),
  );
}

/** `requested` resolves after `quit` or a termination signal, and rejects after an uncaught error. */
function createQuitRequest(): { quit(): void; requested: Promise<void> } {
  let quit!: () => void;
  const requested = new Promise<void>((resolve, reject) => {
    // Deferred, so that the window receives the result of its command.
    quit = () => void setImmediate(resolve);
    // npm forwards a signal that the terminal has already sent, so a repeat must not interrupt the shutdown.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, quit);
    process.once('uncaughtException', reject);
  }).finally(() => setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref());
  return { quit, requested };
}

async function serveUntilQuit(options: Omit<CompanionOptions, 'quit'>): Promise<void> {
  const { flags, platform, dataDirectory } = options;
  const { quit, requested: quitRequest } = createQuitRequest();
  const companion = await startCompanion({ ...options, quit });
  const { services, windowUrl } = companion;
  const unregisterInstance = await registerInstance(dataDirectory, windowUrl).catch((error: Error) => {
    console.error(`Cannot write to ${dataDirectory}, so changes may not be saved: ${error.message}`);
  });
  const trayActions = { openWindow: () => void openWindow(platform, windowUrl), quit };
  const disconnectTray = platform.tray && connectTray(platform.tray, services, nodeScheduler, trayActions);
  try {
    reportToTerminal(companion, flags);
    if (services.pairedDevices.getDevices().length === 0) services.codeIssuer.open();
    if (flags.shouldOpenWindow) void openWindow(platform, windowUrl);
    const { join } = flags;
    if (join !== null) {
      void companion
        .runCommand({ type: 'joinPc', ...join })
        .then((result) => console.log(getJoinResultText(join.address, result)));
    }
    await quitRequest;
  } finally {
    disconnectTray?.();
    await companion.close();
    await unregisterInstance?.();
  }
}

async function runWithFlags(flags: Flags, { bundleDirectory, openDesktop }: RunOptions): Promise<void> {
  const { platform, encoderFileName } = await openDesktop();
  try {
    const dataDirectory = flags.dataDirectory ?? platform.shell.getDefaultDataDirectory();
    const runningWindowUrl = await findRunningInstance(dataDirectory);
    if (runningWindowUrl !== null) return await useRunningInstance(runningWindowUrl, platform, flags);
    await createDirectory(dataDirectory, PRIVATE_DIRECTORY_MODE);
    if (flags.receiveDirectory !== null) await createDirectory(flags.receiveDirectory);
    await serveUntilQuit({ flags, platform, dataDirectory, bundleDirectory, encoderFileName });
  } finally {
    await platform.close();
  }
}

/** Runs the companion as a command-line program, and returns its exit code. */
export async function runCompanion(options: RunOptions): Promise<number> {
  // The companion outlives a terminal or pipe that closes.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
  try {
    const flags = parseFlags(options.args);
    if (flags.shouldShowHelp) console.log(HELP_TEXT);
    else await runWithFlags(flags, options);
    return 0;
  } catch (error) {
    const isExpected = [StartupError, UnsupportedDesktopError, StorageError].some((type) => error instanceof type);
    console.error(isExpected ? (error as Error).message : error);
    return 1;
  }
}
