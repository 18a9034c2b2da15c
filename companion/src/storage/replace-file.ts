import { setTimeout as waitForTimeout } from 'node:timers/promises';
import writeFileAtomic from 'write-file-atomic';

const RETRY_DELAYS_MS = [5, 10, 20, 40, 80, 160];
/** How Windows refuses a rename while a virus scanner, the search indexer or a backup has either file open. */
const LOCK_ERROR_CODES = ['EPERM', 'EACCES', 'EBUSY'];

function isLockError(error: unknown): boolean {
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return syscall === 'rename' && LOCK_ERROR_CODES.includes(code);
}

/** Replaces the file atomically. Blocks for at most the sum of `RETRY_DELAYS_MS` while another process holds it. */
export function replaceFile(filePath: string, text: string, options: writeFileAtomic.Options): void {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return writeFileAtomic.sync(filePath, text, options);
    } catch (error) {
      if (!isLockError(error)) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT)), 0, 0, delayMs);
    }
  }
  writeFileAtomic.sync(filePath, text, options);
}

/** `replaceFile` for a large `text`, whose write would delay the pointer. */
export async function replaceFileAsync(
  filePath: string,
  text: string,
  options: writeFileAtomic.Options,
): Promise<void> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await writeFileAtomic(filePath, text, options);
    } catch (error) {
      if (!isLockError(error)) throw error;
      await waitForTimeout(delayMs);
    }
  }
  await writeFileAtomic(filePath, text, options);
}
