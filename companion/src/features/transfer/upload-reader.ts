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
    const parts = [this.remainder];
    let byteCount = this.remainder.length;
    // The last read also waits for the end of the request, so that its connection can be reused.
    while (byteCount < maxByteCount || byteCount === this.remainingByteCount) {
      const result = await this.iterator.next().catch((error: Error) => {
        throw new FileError('windowClosed', `the upload ended early: ${error.message}`);
      });
      if (result.done) break;
      parts.push(result.value);
      byteCount += result.value.length;
    }
    const buffer = Buffer.concat(parts, byteCount);
    const bytes = buffer.subarray(0, maxByteCount);
    this.remainder = buffer.subarray(maxByteCount);
    this.remainingByteCount -= bytes.length;
    this.hash.update(bytes);
    return bytes;
  }

  async close(): Promise<string> {
    await this.iterator.return?.();
    this.onClose();
    return this.hash.digest('hex');
  }
}
