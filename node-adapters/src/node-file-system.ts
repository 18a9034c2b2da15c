import { FileError } from '@pc-mouse-control/protocol/transfer/file-system';
import type { FileFailureReason, FileSystem } from '@pc-mouse-control/protocol/transfer/file-system';
import { ignoreError } from '@pc-mouse-control/protocol/transfer/transfer';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { convertFileErrors, getErrorCode, NodeFileReader, NodeFileWriter } from './node-file-streams';

const PARTIAL_EXTENSION = '.pmc-partial';

function runFileOperation<Result>(missingReason: FileFailureReason, operation: () => Promise<Result>): Promise<Result> {
  return convertFileErrors(missingReason, operation());
}

/** Returns `false` when `finalPath` exists. A hard link cannot replace a file, which a rename can. */
async function moveWithoutReplacing(partialPath: string, finalPath: string): Promise<boolean> {
  try {
    await fs.link(partialPath, finalPath);
  } catch (error) {
    if (getErrorCode(error) === 'EEXIST') return false;
    // FAT, exFAT and some network shares have no hard links.
    const existingStatus = await fs.lstat(finalPath).catch((statusError) => {
      if (getErrorCode(statusError) !== 'ENOENT') throw statusError;
    });
    if (existingStatus !== undefined) return false;
    await fs.rename(partialPath, finalPath);
    return true;
  }
  await fs.unlink(partialPath).catch(ignoreError);
  return true;
}

/** A file system whose URIs are paths. `getDefaultDirectory` stands for a `directoryUri` of `null`. */
export function createNodeFileSystem(getDefaultDirectory: () => string): FileSystem {
  return {
    getFileStatus: (filePath) =>
      runFileOperation('sourceMissing', async () => {
        const status = await fs.stat(filePath);
        if (!status.isFile()) throw new FileError('sourceMissing', `${filePath} is not a regular file`);
        return { sizeBytes: status.size, modifiedAtMs: Math.round(status.mtimeMs) };
      }),

    openReader: (filePath, offsetBytes) => NodeFileReader.open(filePath, offsetBytes),

    async createWriter(directoryPath) {
      const directory = directoryPath ?? getDefaultDirectory();
      return NodeFileWriter.create(path.join(directory, `.${randomBytes(12).toString('hex')}${PARTIAL_EXTENSION}`));
    },

    reopenWriter: (partialPath) => NodeFileWriter.reopen(partialPath),

    commitPartialFile: (partialPath, name, modifiedAtMs) =>
      runFileOperation('directoryUnavailable', async () => {
        const finalPath = path.join(path.dirname(partialPath), name);
        if (modifiedAtMs !== null) await fs.utimes(partialPath, new Date(), new Date(modifiedAtMs)).catch(ignoreError);
        return (await moveWithoutReplacing(partialPath, finalPath)) ? { uri: finalPath, name } : null;
      }),

    deletePartialFile: (partialPath) =>
      runFileOperation('directoryUnavailable', () => fs.rm(partialPath, { force: true })),

    listPartialFiles: (directoryPath) =>
      runFileOperation('directoryUnavailable', async () => {
        const directory = directoryPath ?? getDefaultDirectory();
        const names = await fs.readdir(directory);
        return names
          .filter((name) => name.startsWith('.') && name.endsWith(PARTIAL_EXTENSION))
          .map((name) => path.join(directory, name));
      }),

    getFreeByteCount: (directoryPath) =>
      fs.statfs(directoryPath ?? getDefaultDirectory()).then(
        ({ bavail, bsize, blocks }) => (blocks === 0 ? null : bavail * bsize),
        () => null,
      ),
  };
}
