import { MAX_FILE_CHUNK_BYTES } from '../limits';
import type { FileReader, FileStatus, FileSystem } from './file-system';
import { TransferError } from './transfer';

export const MAX_PRELOAD_BYTES = MAX_FILE_CHUNK_BYTES;

export type FileSource = Pick<FileSystem, 'getFileStatus' | 'openReader'>;

export function isSameVersion(first: FileStatus, second: FileStatus): boolean {
  return first.sizeBytes === second.sizeBytes && first.modifiedAtMs === second.modifiedAtMs;
}

/** Closes `reader` and returns its hash. Rejects when the file no longer has `expectedStatus`. */
export async function finishReading(
  source: FileSource,
  uri: string,
  reader: FileReader,
  expectedStatus: FileStatus,
): Promise<string> {
  const [sha256, status] = await Promise.all([reader.close(), source.getFileStatus(uri)]);
  if (!isSameVersion(status, expectedStatus)) throw new TransferError('sourceChanged', `${uri} was modified`);
  return sha256;
}

/**
 * Reads a small file into memory, and returns a source that serves it from there. Opening such a file takes longer
 * than sending it, so the next few load at once. Returns `fileSystem` for a file that does not fit in one read.
 */
export async function preloadSource(fileSystem: FileSystem, uri: string): Promise<FileSource> {
  const status = await fileSystem.getFileStatus(uri);
  if (status.sizeBytes === 0 || status.sizeBytes > MAX_PRELOAD_BYTES) return fileSystem;
  const reader = await fileSystem.openReader(uri, 0);
  const bytes = await reader.read(status.sizeBytes).catch(async (error: unknown) => {
    await reader.close();
    throw error;
  });
  const sha256 = await finishReading(fileSystem, uri, reader, status);
  if (bytes.length < status.sizeBytes) return fileSystem;
  return {
    getFileStatus: async () => status,
    openReader: async (_uri, offsetBytes) => ({
      read: async () => bytes.subarray(offsetBytes),
      close: async () => sha256,
    }),
  };
}
