import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { mkdtempSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stopProcess } from '../../../support/xvfb';
import { compileJvmPackage, getToolPath } from './kotlin-tools';

const SYNCHRONOUS_CALL_ID = 0;
const MAX_REPLY_BYTES = 64 * 1024;

type Target = 'recorder' | 'webSockets' | 'datagrams' | 'files';

interface Reply {
  result?: unknown;
  error?: string;
}

function encodeArgument(value: unknown): string {
  if (value === null) return '-';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return Buffer.from(value as string).toString('base64');
}

function parseLine(line: string) {
  return JSON.parse(line, (_key, value) =>
    value?.base64 === undefined ? value : new Uint8Array(Buffer.from(value.base64, 'base64')),
  );
}

function unwrapReply({ result, error }: Reply): unknown {
  if (error !== undefined) throw new Error(error);
  return result;
}

/** Calls the compiled `jvm` package as Expo would: synchronously through named pipes, or with a promise. */
export class JvmBridge {
  private readonly emitter = new EventEmitter();
  private readonly replyBuffer = Buffer.alloc(MAX_REPLY_BYTES);
  private nextCallId = 1;

  constructor(
    private readonly child: ChildProcess,
    private readonly requestPipe: FileHandle,
    private readonly replyPipe: FileHandle,
  ) {
    createInterface(child.stdout!).on('line', (line) => {
      const message = parseLine(line);
      this.emitter.emit(message.event ?? message.callId, message.body ?? message);
    });
  }

  callSync(target: Target, functionName: string, ...values: unknown[]): unknown {
    this.writeRequest(SYNCHRONOUS_CALL_ID, target, functionName, values);
    let line = '';
    while (!line.endsWith('\n')) {
      const byteCount = readSync(this.replyPipe.fd, this.replyBuffer);
      if (byteCount === 0) throw new Error(`the JVM exited during ${target}.${functionName}`);
      line += this.replyBuffer.toString('ascii', 0, byteCount);
    }
    return unwrapReply(parseLine(line));
  }

  callAsync(target: Target, functionName: string, ...values: unknown[]): Promise<unknown> {
    const callId = this.nextCallId++;
    this.writeRequest(callId, target, functionName, values);
    return new Promise<Reply>((resolve) => this.emitter.once(String(callId), resolve)).then(unwrapReply);
  }

  /** Returns `target` in the shape of its Expo module. `members` replace what only Android implements. */
  createModule<Module>(target: Target, isAsync: (functionName: string) => boolean, members = {}): Module {
    const addListener = (name: string, listener: () => void) => this.emitter.on(`${target}.${name}`, listener);
    const createFunction = (name: string) => (isAsync(name) ? this.callAsync : this.callSync).bind(this, target, name);
    return new Proxy(members, {
      get: (_, name: string) =>
        Reflect.get(members, name) ?? (name === 'addListener' ? addListener : createFunction(name)),
    }) as Module;
  }

  async stop(): Promise<void> {
    this.emitter.removeAllListeners();
    await stopProcess(this.child);
    await Promise.all([this.requestPipe.close(), this.replyPipe.close()]);
  }

  private writeRequest(callId: number, target: Target, functionName: string, values: unknown[]): void {
    writeFileSync(this.requestPipe.fd, `${[callId, target, functionName, ...values.map(encodeArgument)].join('\t')}\n`);
  }
}

export async function startJvmBridge(): Promise<JvmBridge> {
  const classPath = await compileJvmPackage();
  const pipeDirectory = mkdtempSync(path.join(os.tmpdir(), 'jvm-bridge-'));
  const requestPath = path.join(pipeDirectory, 'requests');
  const replyPath = path.join(pipeDirectory, 'replies');
  execFileSync('mkfifo', [requestPath, replyPath]);
  const child = spawn(
    getToolPath('java'),
    ['-classpath', classPath, 'app.pcmousecontrol.test.JvmBridgeKt', requestPath, replyPath],
    // Failure reasons are read from `strerror` texts, which Android does not translate.
    { stdio: ['ignore', 'pipe', 'inherit'], env: { ...process.env, LC_ALL: 'C.UTF-8' } },
  );
  const bridge = new JvmBridge(child, await open(requestPath, 'w'), await open(replyPath, 'r'));
  rmSync(pipeDirectory, { recursive: true });
  return bridge;
}
