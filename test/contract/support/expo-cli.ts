import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PHONE_DIRECTORY } from './android-paths';

export const EXPO_TIMEOUT_MS = 600_000;

/** It is inside the checkout, where the dependencies resolve, and ignored by Git. */
export function createOutputDirectory(prefix: string): string {
  mkdirSync(path.join(PHONE_DIRECTORY, 'dist'), { recursive: true });
  return mkdtempSync(path.join(PHONE_DIRECTORY, 'dist', prefix));
}

export async function runExpoTool(
  toolName: 'cli' | 'autolinking',
  toolArguments: string[],
  projectDirectory = PHONE_DIRECTORY,
): Promise<string> {
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  const { stdout } = await promisify(execFile)(process.execPath, [toolPath, ...toolArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return stdout;
}
