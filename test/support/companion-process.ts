import type { Address } from '@pc-mouse-control/protocol/transport';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildCompanion, COMPANION_DIRECTORY } from '../../companion/scripts/build-companion';
import { findFreeUdpPort } from './free-port';
import { waitUntil } from './wait-until';
import { WindowClient } from './window-client';
import { toWindowsPath, type Wine, type WineProcess } from './wine';

const START_TIMEOUT_MS = 60_000;
const STOP_TIMEOUT_MS = 5_000;

type Variant = 'src' | 'dev';

export interface LaunchOptions {
  /** The X display, such as `:1`. Without it, and without `wine`, the companion has no desktop. */
  display?: string;
  /** Runs the companion as a Windows program. */
  wine?: Wine;
  /** Such as `NamespaceHost.commandPrefix`. */
  commandPrefix?: string[];
  /** Not for `wine`, whose environment is set by `startWine`. */
  environment?: NodeJS.ProcessEnv;
  /** `dev` is the dev entry, which uses its fake desktop when there is no `display`. */
  variant?: Variant;
}

export interface CompanionOptions extends LaunchOptions {
  /** Defaults to loopback. Pass another one only inside a network namespace. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  discoveryPort?: number;
  /** Each defaults to a temporary directory that `stop` deletes. */
  dataDirectory?: string;
  receiveDirectory?: string;
  /** Further flags. */
  args?: string[];
}

export interface LaunchedProcess extends WineProcess {
  /** Not available under Wine. */
  pid?: number;
  writeInput?(text: string): void;
}

const buildsByVariant = new Map<Variant, Promise<string>>();

/** Builds at most once for each test file, and returns the path of `main.mjs`. */
export function buildCompanionOnce(variant: Variant = 'src'): Promise<string> {
  const outputDirectory = path.join(COMPANION_DIRECTORY, 'dist', `test-${variant}`);
  const build =
    buildsByVariant.get(variant) ??
    buildCompanion(outputDirectory, variant).then(() => path.join(outputDirectory, 'main.mjs'));
  buildsByVariant.set(variant, build);
  return build;
}

/** Starts the companion with exactly `args`, and does not wait for it. */
export async function launchCompanion(args: string[], options: LaunchOptions = {}): Promise<LaunchedProcess> {
  const programPath = await buildCompanionOnce(options.variant);
  if (options.wine) return options.wine.startNode(programPath, args);

  const desktopArgs = options.variant === 'dev' && options.display === undefined ? ['--fake-desktop'] : [];
  const [command, ...commandArguments] = [
    ...(options.commandPrefix ?? []),
    process.execPath,
    programPath,
    ...desktopArgs,
    ...args,
  ];
  const desktopVariables = { DISPLAY: options.display, WAYLAND_DISPLAY: undefined, XDG_SESSION_TYPE: undefined };
  const child = spawn(command!, commandArguments, {
    env: { ...process.env, ...desktopVariables, ...options.environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(() => child.exitCode);
  return {
    pid: child.pid,
    exitCode,
    readOutput: () => output,
    writeInput: (text) => void child.stdin.write(text),
    sendSignal: (signal) => void child.kill(signal),
    async stop() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}

type ResolvedOptions = CompanionOptions &
  Required<Pick<CompanionOptions, 'host' | 'discoveryPort' | 'dataDirectory' | 'receiveDirectory'>>;

/** The real companion in its own process. `window` reaches it only from the same network namespace. */
export class CompanionProcess {
  process!: LaunchedProcess;
  window!: WindowClient;
  address!: Address;
  readonly discoveryPort: number;
  readonly dataDirectory: string;
  readonly receiveDirectory: string;

  constructor(
    private readonly options: ResolvedOptions,
    private readonly temporaryDirectory: string,
  ) {
    this.discoveryPort = options.discoveryPort;
    this.dataDirectory = options.dataDirectory;
    this.receiveDirectory = options.receiveDirectory;
  }

  /** Starts the process, again after `kill` or `quit`, with the same directories and ports. */
  async start(extraArgs: string[] = []): Promise<void> {
    const { host, wine } = this.options;
    const convertPath = wine ? toWindowsPath : String;
    this.process = await launchCompanion(
      [
        ...['--host', host, '--port', String(this.address?.port ?? this.options.port ?? 0), '--no-open'],
        ...['--discovery-port', String(this.discoveryPort)],
        ...['--data-directory', convertPath(this.dataDirectory)],
        ...['--receive-directory', convertPath(this.receiveDirectory)],
        ...extraArgs,
      ],
      this.options,
    );
    this.window = new WindowClient((await this.waitForOutput(/^Window: (\S+)\r?\n/m, START_TIMEOUT_MS))[1]!);
    this.address = { host, port: Number((await this.waitForOutput(/^Listening: \S+:(\d+)/m))[1]) };
  }

  readOutput(): string {
    return this.process.readOutput();
  }

  /** Rejects at once when the process exits without printing a match. */
  async waitForOutput(pattern: RegExp, timeoutMs?: number): Promise<RegExpExecArray> {
    let hasExited = false;
    void this.process.exitCode.then(() => (hasExited = true));
    const createError = (): Error => new Error(`companion output does not match ${pattern}:\n${this.readOutput()}`);
    const match = await waitUntil(() => {
      const candidate = pattern.exec(this.readOutput());
      if (candidate === null && !hasExited) throw createError();
      return candidate;
    }, timeoutMs);
    if (match === null) throw createError();
    return match;
  }

  /** Returns the code printed last, such as the one that a companion with no device prints at start. */
  async waitForPairingCode(): Promise<string> {
    return (await this.waitForOutput(/.*^Pairing code: (\d{6})/ms))[1]!;
  }

  /** Chooses "Add device", and returns the new code. */
  async openPairing(): Promise<string> {
    const outputLength = this.readOutput().length;
    await this.window.runCommand({ type: 'openPairing' });
    return (await this.waitForOutput(new RegExp(`^.{${outputLength}}.*^Pairing code: (\\d{6})`, 'ms')))[1]!;
  }

  /** Ends the process as a crash would. */
  async kill(): Promise<void> {
    this.window?.close();
    await this.process?.stop();
  }

  /** Asks the process to shut down, kills it if it does not, and returns its exit code. */
  async quit(): Promise<number | null> {
    if (this.options.wine) await this.window.sendCommand({ type: 'quit' }).catch(() => undefined);
    else this.process.sendSignal('SIGTERM');
    const timeout = setTimeout(() => this.process.sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    const exitCode = await this.process.exitCode;
    clearTimeout(timeout);
    this.window.close();
    return exitCode;
  }

  /** Ends the process and deletes its temporary directories. */
  async stop(): Promise<void> {
    await (this.address ? this.quit() : this.kill());
    await rm(this.temporaryDirectory, { recursive: true, force: true });
  }
}

export async function startCompanionProcess(options: CompanionOptions = {}): Promise<CompanionProcess> {
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'companion-'));
  const companion = new CompanionProcess(
    {
      ...options,
      host: options.host ?? '127.0.0.1',
      discoveryPort: options.discoveryPort ?? (await findFreeUdpPort()),
      dataDirectory: options.dataDirectory ?? path.join(temporaryDirectory, 'data'),
      receiveDirectory: options.receiveDirectory ?? path.join(temporaryDirectory, 'received'),
    },
    temporaryDirectory,
  );
  try {
    await companion.start(options.args);
  } catch (error) {
    await companion.stop();
    throw error;
  }
  return companion;
}
