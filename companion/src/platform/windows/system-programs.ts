import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Returns an absolute path, because a bare program name is also searched for in the working directory. */
export function getSystemProgramPath(relativePath: string): string {
  return path.win32.join(process.env.SystemRoot ?? 'C:\\Windows', relativePath);
}

/** Starts a program that outlives the companion, and resolves once it runs. */
export async function launchProgram(programPath: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(programPath, args, { ...options, detached: true, stdio: 'ignore' });
  child.unref();
  await once(child, 'spawn');
}
