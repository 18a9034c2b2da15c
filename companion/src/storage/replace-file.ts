import writeFileAtomic from 'write-file-atomic';

const RETRY_DELAYS_MS = [5, 10, 20, 40, 80, 160];
/** How Windows refuses a rename while a virus scanner, the search indexer or a backup has either file open. */
const LOCK_ERROR_CODES = ['EPERM', 'EACCES', 'EBUSY'];

/** Replaces the file atomically. Blocks for at most the sum of `RETRY_DELAYS_MS` while another process holds it. */
export function replaceFile(filePath: string, text: string, options: writeFileAtomic.Options): void {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return writeFileAtomic.sync(filePath, text, options);
    } catch (error) {
      const { code = '', syscall } = error as NodeJS.ErrnoException;
      if (syscall !== 'rename' || !LOCK_ERROR_CODES.includes(code)) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT)), 0, 0, delayMs);
    }
  }
  writeFileAtomic.sync(filePath, text, options);
}
