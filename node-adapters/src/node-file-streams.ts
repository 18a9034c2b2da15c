import { FileError } from '@pc-mouse-control/protocol/transfer/file-system';
import type { FileFailureReason, FileReader, FileWriter } from '@pc-mouse-control/protocol/transfer/file-system';
import { ignoreError } from '@pc-mouse-control/protocol/transfer/transfer';
import { createHash, type Hash } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';

const HASH_BLOCK_BYTES = 1024 * 1024;
/** One batch is written while the next arrives. A write for each chunk would make the two take turns. */
const WRITE_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_LENGTH = 256;
/** Flushing while the file arrives keeps the final flush short. */
const BACKGROUND_FLUSH_BYTES = 32 * 1024 * 1024;
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];
const MISSING_PATH_CODES = ['ENOENT', 'ENOTDIR', 'EISDIR', 'EACCES', 'EPERM', 'EROFS'];

export function getErrorCode(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

/** Rejects with a `FileError`, whose reason for a missing or forbidden path is `missingReason`. */
export async function convertFileErrors<Result>(
  missingReason: FileFailureReason,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FileError) throw error;
    const code = getErrorCode(error);
    const otherReason = MISSING_PATH_CODES.includes(code) ? missingReason : 'ioError';
    throw new FileError(FULL_DISK_CODES.includes(code) ? 'diskFull' : otherReason, (error as Error).message);
  }
}

/** Hashes up to `maxByteCount` bytes from the current position, and returns their count. Closes `file` on an error. */
async function hashPrefix(file: FileHandle, hash: Hash, maxByteCount: number): Promise<number> {
  const buffer = Buffer.allocUnsafeSlow(Math.min(HASH_BLOCK_BYTES, maxByteCount));
  let byteCount = 0;
  try {
    while (byteCount < maxByteCount) {
      const { bytesRead } = await file.read(buffer, 0, Math.min(buffer.length, maxByteCount - byteCount), null);
      if (bytesRead === 0) break;
      hash.update(buffer.subarray(0, bytesRead));
      byteCount += bytesRead;
    }
  } catch (error) {
    await file.close().catch(ignoreError);
    throw error;
  }
  return byteCount;
}

export class NodeFileReader implements FileReader {
  private readonly hash = createHash('sha256');

  private constructor(private readonly file: FileHandle) {}

  static async open(filePath: string, offsetBytes: number): Promise<NodeFileReader> {
    const reader = new NodeFileReader(await convertFileErrors('sourceMissing', fs.open(filePath, 'r')));
    await convertFileErrors('sourceMissing', hashPrefix(reader.file, reader.hash, offsetBytes));
    return reader;
  }

  async read(maxByteCount: number): Promise<Uint8Array> {
    const buffer = Buffer.allocUnsafeSlow(maxByteCount);
    const { bytesRead } = await convertFileErrors('sourceMissing', this.file.read(buffer, 0, maxByteCount, null));
    const bytes = buffer.subarray(0, bytesRead);
    this.hash.update(bytes);
    return bytes;
  }

  async close(): Promise<string> {
    await convertFileErrors('sourceMissing', this.file.close());
    return this.hash.digest('hex');
  }
}

export class NodeFileWriter implements FileWriter {
  initialByteCount = 0;
  private readonly hash = createHash('sha256');
  private batch: Uint8Array[] = [];
  private batchByteCount = 0;
  private lastWrite = Promise.resolve();
  private unflushedByteCount = 0;
  private isFlushing = false;
  /** The kernel reports a write-back error only once, so `close` has to see this result. */
  private backgroundFlush = Promise.resolve();

  private constructor(
    readonly partialUri: string,
    private readonly file: FileHandle,
  ) {}

  static async create(partialPath: string): Promise<NodeFileWriter> {
    return new NodeFileWriter(partialPath, await convertFileErrors('directoryUnavailable', fs.open(partialPath, 'wx')));
  }

  static async reopen(partialPath: string): Promise<NodeFileWriter> {
    const file = await convertFileErrors('directoryUnavailable', fs.open(partialPath, 'r+'));
    const writer = new NodeFileWriter(partialPath, file);
    writer.initialByteCount = await convertFileErrors('directoryUnavailable', hashPrefix(file, writer.hash, Infinity));
    return writer;
  }

  /** A failure can surface in a later `write` or in `close`. */
  async write(bytes: Uint8Array): Promise<void> {
    this.hash.update(bytes);
    this.batch.push(bytes);
    this.batchByteCount += bytes.length;
    if (this.batchByteCount < WRITE_BATCH_BYTES && this.batch.length < MAX_BATCH_LENGTH) return;
    await convertFileErrors('directoryUnavailable', this.lastWrite);
    if (this.unflushedByteCount >= BACKGROUND_FLUSH_BYTES && !this.isFlushing) this.startBackgroundFlush();
    this.lastWrite = this.writeBatch();
    this.lastWrite.catch(ignoreError);
  }

  async close(): Promise<string> {
    const flushing = this.lastWrite
      .then(() => this.writeBatch())
      .then(() => this.backgroundFlush)
      .then(() => this.file.sync())
      .finally(() => this.file.close());
    await convertFileErrors('directoryUnavailable', flushing);
    return this.hash.digest('hex');
  }

  private async writeBatch(): Promise<void> {
    const { batch, batchByteCount } = this;
    this.batch = [];
    this.batchByteCount = 0;
    this.unflushedByteCount += batchByteCount;
    if (batchByteCount === 0) return;
    const { bytesWritten } = await this.file.writev(batch);
    // After a short write, writing the rest either completes it or reports the cause.
    if (bytesWritten < batchByteCount) await this.file.writeFile(Buffer.concat(batch).subarray(bytesWritten));
  }

  private startBackgroundFlush(): void {
    this.isFlushing = true;
    this.unflushedByteCount = 0;
    this.backgroundFlush = this.file.datasync();
    this.backgroundFlush.then(() => (this.isFlushing = false), ignoreError);
  }
}
