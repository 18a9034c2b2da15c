import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { replaceFile } from './storage/replace-file';
import { PRIVATE_FILE_MODE } from './storage/stored-file';
import { sendWindowCommand } from './window/send-window-command';

const INSTANCE_FILE_NAME = 'window-url.txt';
const WINDOW_URL_PATTERN = /^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]+\/$/;
const ANSWER_TIMEOUT_MS = 5_000;

/** Returns the window URL of the companion that runs on `dataDirectory`. A file left by a crash gives `null`. */
export async function findRunningInstance(dataDirectory: string): Promise<string | null> {
  try {
    const windowUrl = await readFile(path.join(dataDirectory, INSTANCE_FILE_NAME), 'utf8');
    if (!WINDOW_URL_PATTERN.test(windowUrl)) return null;
    const result = await sendWindowCommand(windowUrl, { type: 'ping' }, AbortSignal.timeout(ANSWER_TIMEOUT_MS));
    return result.isSuccess ? windowUrl : null;
  } catch {
    return null;
  }
}

/** Returns the function that removes the registration. */
export async function registerInstance(dataDirectory: string, windowUrl: string): Promise<() => Promise<void>> {
  const filePath = path.join(dataDirectory, INSTANCE_FILE_NAME);
  replaceFile(filePath, windowUrl, { mode: PRIVATE_FILE_MODE, fsync: false });
  return () => rm(filePath, { force: true });
}
