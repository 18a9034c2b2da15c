import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

const DISPLAY_NUMBER_FD = 3;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
  if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
  const exit = once(child, 'exit');
  child.kill(signal);
  await exit;
}

/** A virtual X display, and the programs that were started on it. */
export class XvfbDisplay {
  /** This process's environment, changed to select this display. */
  readonly environment: NodeJS.ProcessEnv;
  private readonly programs = new Set<ChildProcess>();

  /** `name` is the value of `DISPLAY`, such as `:1`. */
  constructor(
    readonly name: string,
    private readonly server: ChildProcess,
  ) {
    const overrides = {
      DISPLAY: name,
      XDG_SESSION_TYPE: 'x11',
      WAYLAND_DISPLAY: undefined,
      // The companion would follow the lock state of the developer's own desktop.
      DBUS_SESSION_BUS_ADDRESS: undefined,
      LC_ALL: 'C.UTF-8',
    };
    this.environment = { ...process.env, ...overrides };
  }

  /** Runs `command` to its end and returns its stdout. Rejects on a non-zero exit code. */
  async runTool(command: string, ...commandArguments: string[]): Promise<string> {
    const options = { env: this.environment, maxBuffer: MAX_OUTPUT_BYTES };
    return (await promisify(execFile)(command, commandArguments, options)).stdout;
  }

  runXdotool(...commandArguments: (string | number)[]): Promise<string> {
    return this.runTool('xdotool', ...commandArguments.map(String));
  }

  /** Starts a program that runs until `stop()`, with piped stdin and stdout. */
  startProgram(command: string, ...commandArguments: string[]): ChildProcess {
    const program = spawn(command, commandArguments, { env: this.environment, stdio: ['pipe', 'pipe', 'ignore'] });
    this.programs.add(program);
    program.once('exit', () => this.programs.delete(program));
    return program;
  }

  async getPointerPosition(): Promise<{ x: number; y: number }> {
    const [, x, y] = /x:(\d+) y:(\d+)/.exec(await this.runXdotool('getmouselocation')) ?? [];
    return { x: Number(x), y: Number(y) };
  }

  /** Sets the position without a device event, so no edge is crossed. */
  async warpPointer(x: number, y: number): Promise<void> {
    await this.runXdotool('mousemove', x, y);
  }

  /** Moves the pointer as a mouse does. */
  async movePointerBy(dx: number, dy: number): Promise<void> {
    await this.runXdotool('mousemove_relative', '--', dx, dy);
  }

  async stop(): Promise<void> {
    await Promise.all([...this.programs].map((program) => stopProcess(program)));
    // SIGTERM lets the server remove its socket file.
    await stopProcess(this.server, 'SIGTERM');
  }
}

/** Starts Xvfb on a free display number. It listens on Unix sockets only. */
export async function startXvfb({ width = 1920, height = 1080 } = {}): Promise<XvfbDisplay> {
  const server = spawn(
    'Xvfb',
    ['-displayfd', `${DISPLAY_NUMBER_FD}`, '-screen', '0', `${width}x${height}x24`, '-nolisten', 'tcp', '-noreset'],
    { stdio: ['ignore', 'ignore', 'ignore', 'pipe'] },
  );
  const displayNumber = await new Promise<string>((resolve, reject) => {
    let output = '';
    (server.stdio[DISPLAY_NUMBER_FD] as Readable).on('data', (bytes: Buffer) => {
      output += bytes.toString();
      if (output.endsWith('\n')) resolve(output.trim());
    });
    server.once('error', reject);
    server.once('exit', (exitCode) => reject(new Error(`Xvfb exited with exitCode ${exitCode} during startup`)));
  });
  return new XvfbDisplay(`:${displayNumber}`, server);
}
