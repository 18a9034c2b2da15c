import { FileError, type FileReader } from '@pc-mouse-control/protocol/transfer/file-system';
import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';

const SKIP_BLOCK_BYTES = 1024 * 1024;

/** Reads a file from the body of an HTTP request, which stalls while nobody reads. */
export class UploadReader implements FileReader {
  private readonly hash = createHash('sha256');
  private readonly iterator: AsyncIterator<Buffer>;
  private remainder: Buffer = Buffer.alloc(0);

  constructor(
    stream: Readable,
    private remainingByteCount: number,
    private readonly onClose: () => void,
  ) {
    this.iterator = stream.iterator({ destroyOnReturn: false });
  }

  /** Hashes and discards the next `byteCount` bytes. */
  async skipBytes(byteCount: number): Promise<void> {
    for (let remainingCount = byteCount; remainingCount > 0;) {
      const { length } = await this.read(Math.min(remainingCount, SKIP_BLOCK_BYTES));
      if (length === 0) return;
      remainingCount -= length;
    }
  }

  async read(maxByteCount: number): Promise<Uint8Array> {
    if (this.remainder.length === 0) this.remainder = await this.readBuffer();
    const bytes = this.remainder.subarray(0, maxByteCount);
    this.remainder = this.remainder.subarray(bytes.length);
    this.remainingByteCount -= bytes.length;
    this.hash.update(bytes);
    // The last read also waits for the end of the request, so that its connection can be reused.
    if (this.remainingByteCount === 0 && this.remainder.length === 0) this.remainder = await this.readBuffer();
    return bytes;
  }

  async close(): Promise<string> {
    await this.iterator.return?.();
    this.onClose();
    return this.hash.digest('hex');
  }

  /** Returns what has arrived, or no bytes at the end of the request. */
  private async readBuffer(): Promise<Buffer> {
    const result = await this.iterator.next().catch((error: Error) => {
      throw new FileError('windowClosed', `the upload ended early: ${error.message}`);
    });
    return result.done ? Buffer.alloc(0) : result.value;
  }
}
