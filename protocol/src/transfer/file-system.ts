export const FILE_FAILURE_REASONS = [
  /** A file to read no longer exists, or may no longer be read. */
  'sourceMissing',
  /** The file was dropped on a companion window, and that window has closed. */
  'windowClosed',
  /** The receive directory no longer exists, is read-only, or its grant was revoked. */
  'directoryUnavailable',
  'diskFull',
  'ioError',
] as const;

export type FileFailureReason = (typeof FILE_FAILURE_REASONS)[number];

export class FileError extends Error {
  constructor(
    readonly reason: FileFailureReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export interface FileStatus {
  sizeBytes: number;
  /** Epoch milliseconds; `null` when the storage does not report it. */
  modifiedAtMs: number | null;
}

export interface NamedFile {
  /** A path on a PC, and a `content:` or `file:` URI on a phone. */
  uri: string;
  name: string;
}

/** A file that the user selected for sending. */
export type SourceFile = NamedFile & FileStatus;

/** Calls on one reader never overlap. */
export interface FileReader {
  /** Returns between 1 and `maxByteCount` bytes, which the caller owns, or none at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  /** Closes the file, and returns the lowercase hex SHA-256 of everything from byte 0 to the read position. */
  close(): Promise<string>;
}

/** Appends to a partial file. Calls on one writer never overlap. */
export interface FileWriter {
  readonly partialUri: string;
  /** The size of the partial file when it was opened. */
  readonly initialByteCount: number;
  /** `bytes` can be a view into a larger buffer. */
  write(bytes: Uint8Array): Promise<void>;
  /** Flushes the file to storage, closes it, and returns the lowercase hex SHA-256 of its whole content. */
  close(): Promise<string>;
}

/**
 * Streams and hashes files natively. Every method rejects with a `FileError`. A `directoryUri` of `null` is the
 * device's Downloads directory.
 */
export interface FileSystem {
  /** For a source or a partial file. The size is the open file's, not a cached one. */
  getFileStatus(uri: string): Promise<FileStatus>;
  /** Hashes the first `offsetBytes` bytes, and returns a reader that is positioned after them. */
  openReader(uri: string, offsetBytes: number): Promise<FileReader>;
  /** Creates an empty partial file, hidden or under a temporary name, that is to become `name`. */
  createWriter(directoryUri: string | null, name: string): Promise<FileWriter>;
  /** Hashes the content of a partial file, and returns a writer that appends to it. */
  reopenWriter(partialUri: string): Promise<FileWriter>;
  /**
   * Gives a closed partial file its final name in the same directory, and `modifiedAtMs` where the storage allows it.
   * It never replaces a file: when `name` is taken, it returns `null`, or the name that the storage chose instead.
   */
  commitPartialFile(partialUri: string, name: string, modifiedAtMs: number | null): Promise<NamedFile | null>;
  /** Succeeds when the file is already absent. */
  deletePartialFile(partialUri: string): Promise<void>;
  /** Returns the `partialUri` of every uncommitted file that `createWriter` made in the directory, in any run. */
  listPartialFiles(directoryUri: string | null): Promise<string[]>;
  /** Returns `null` when the storage does not report its free space. */
  getFreeByteCount(directoryUri: string | null): Promise<number | null>;
}
