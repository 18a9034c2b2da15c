import { createNodeFileSystem } from '@pc-mouse-control/node-adapters/node-file-system';
import type { FileSystem } from '@pc-mouse-control/protocol/transfer/file-system';
import { ignoreError } from '@pc-mouse-control/protocol/transfer/transfer';
import fs from 'node:fs/promises';
import type { Shell } from '../../platform/shell';
import { isWindowUri, type WindowUploads } from './window-uploads';

/** Reads sources from the windows, and writes received files to disk with the mark of a download. */
export function createCompanionFileSystem(uploads: WindowUploads, shell: Shell): FileSystem {
  const disk = createNodeFileSystem(() => shell.getDownloadsDirectory());
  return {
    ...disk,
    getFileStatus: (uri) => (isWindowUri(uri) ? uploads : disk).getFileStatus(uri),
    openReader: (uri, offsetBytes) => uploads.openReader(uri, offsetBytes),

    async createWriter(directoryPath, name) {
      const writer = await disk.createWriter(directoryPath, name).catch(async () => {
        await fs.mkdir(directoryPath ?? shell.getDownloadsDirectory(), { recursive: true }).catch(ignoreError);
        return disk.createWriter(directoryPath, name);
      });
      // The mark moves with the file, so no file has its final name without it. FAT cannot store it.
      await shell.markAsDownloaded(writer.partialUri).catch(ignoreError);
      return writer;
    },
  };
}
