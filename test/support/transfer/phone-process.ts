import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { bundleNodePrograms, COMPANION_DIRECTORY } from '../../../companion/scripts/build-companion';
import { stopProcess } from '../xvfb';
import type { PhoneMethods } from './phone.process';

const OUTPUT_DIRECTORY = path.join(COMPANION_DIRECTORY, 'dist', 'test-phone');
let build: Promise<void> | undefined;

/** The real phone stores on real files, in a process that can be killed. Without `stateFilePath` it keeps nothing. */
export class PhoneProcess {
  child!: ChildProcess;

  constructor(
    readonly receiveDirectory: string,
    private readonly stateFilePath?: string,
  ) {}

  async start(): Promise<void> {
    await (build ??= bundleNodePrograms([path.join(__dirname, 'phone.process.ts')], OUTPUT_DIRECTORY));
    const args = [this.receiveDirectory, ...(this.stateFilePath ? [this.stateFilePath] : [])];
    this.child = fork(path.join(OUTPUT_DIRECTORY, 'phone.process.mjs'), args, { execArgv: [] });
  }

  /** Calls must not overlap. */
  async callMethod<Name extends keyof PhoneMethods>(
    name: Name,
    ...[argument]: Parameters<PhoneMethods[Name]>
  ): Promise<Awaited<ReturnType<PhoneMethods[Name]>>> {
    const controller = new AbortController();
    const abortCall = (): void => controller.abort(`the phone process exited during ${name}`);
    this.child.once('exit', abortCall).send({ name, argument });
    const [{ result }] = await once(this.child, 'message', { signal: controller.signal });
    this.child.off('exit', abortCall);
    return result;
  }

  kill(): Promise<void> {
    return stopProcess(this.child);
  }
}
