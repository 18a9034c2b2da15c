import { FileError } from '@pc-mouse-control/protocol/transfer/file-system';
import type { FileFailureReason, FileSystem, FileWriter } from '@pc-mouse-control/protocol/transfer/file-system';
import { unescapeText } from './escaped-text';
import type { NativeModules } from './native-modules';

/** A rejection's message holds the Java exception's class and message, which includes the `errno` text. */
const DISK_FULL_MESSAGE = /No space left|Quota exceeded|SQLiteFullException/i;
/** Providers throw `IllegalArgumentException` for a document or volume that is gone. */
const ACCESS_LOST_MESSAGE = /FileNotFoundException|SecurityException|IllegalArgumentException|Read-only file system/;

async function mapFailure<Result>(accessLostReason: FileFailureReason, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const detail = String(error);
    if (DISK_FULL_MESSAGE.test(detail)) throw new FileError('diskFull', detail);
    throw new FileError(ACCESS_LOST_MESSAGE.test(detail) ? accessLostReason : 'ioError', detail);
  }
}

function mapSourceFailure<Result>(operation: Promise<Result>): Promise<Result> {
  return mapFailure('sourceMissing', operation);
}

function mapTargetFailure<Result>(operation: Promise<Result>): Promise<Result> {
  return mapFailure('directoryUnavailable', operation);
}

export function createFileSystem(native: NativeModules['AndroidFileSystem']): FileSystem {
  let nextStreamId = 1;

  const createWriter = (streamId: number, partialUri: string, initialByteCount: number): FileWriter => ({
    partialUri,
    initialByteCount,
    write: (bytes) => mapTargetFailure(native.write(streamId, bytes)),
    close: () => mapTargetFailure(native.closeWriter(streamId)),
  });

  // A committed file can have the URI of its partial file, and must never be appended to or deleted.
  const isPartialFile = (uri: string): Promise<boolean> => mapTargetFailure(native.isPartialFile(uri));

  return {
    getFileStatus: (uri) => mapSourceFailure(native.getFileStatus(uri)),
    async openReader(uri, offsetBytes) {
      const streamId = nextStreamId++;
      await mapSourceFailure(native.openReader(streamId, uri, offsetBytes));
      return {
        read: (maxByteCount) => mapSourceFailure(native.read(streamId, maxByteCount)),
        close: () => mapSourceFailure(native.closeReader(streamId)),
      };
    },
    async createWriter(directoryUri, name) {
      const streamId = nextStreamId++;
      const partialUri = await mapTargetFailure(native.createPartialFile(directoryUri, name));
      await mapTargetFailure(native.openEmptyWriter(streamId, partialUri));
      return createWriter(streamId, partialUri, 0);
    },
    async reopenWriter(partialUri) {
      if (!(await isPartialFile(partialUri))) throw new FileError('ioError', `${partialUri} is not a partial file`);
      const streamId = nextStreamId++;
      return createWriter(streamId, partialUri, await mapTargetFailure(native.reopenWriter(streamId, partialUri)));
    },
    async commitPartialFile(partialUri, name, modifiedAtMs) {
      const file = await mapTargetFailure(native.commitPartialFile(partialUri, name, modifiedAtMs));
      return file && { uri: file.uri, name: unescapeText(file.name) };
    },
    async deletePartialFile(partialUri) {
      if (await isPartialFile(partialUri)) await mapTargetFailure(native.deletePartialFile(partialUri));
    },
    listPartialFiles: (directoryUri) => mapTargetFailure(native.listPartialFiles(directoryUri)),
    async getFreeByteCount(directoryUri) {
      if (directoryUri !== null) return null;
      const freeByteCount = await mapTargetFailure(native.getDownloadsFreeByteCount());
      // `File.getUsableSpace` returns 0 when it fails. A volume that is full still fails the first write.
      return freeByteCount === 0 ? null : freeByteCount;
    },
  };
}
