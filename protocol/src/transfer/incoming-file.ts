import { MAX_FILE_CHUNK_BYTES } from '../limits';
import { FileError, type FileSystem, type FileWriter } from './file-system';
import { ignoreError, TransferError, type Transfer } from './transfer';
import type { TransferHistory } from './transfer-history';

export interface ReceiveDependencies {
  history: TransferHistory;
  fileSystem: FileSystem;
  getReceiveDirectoryUri(): string | null;
}

/** Deletes the partial file of transfer `id`, if it has one. No writer may be open on it. */
export async function deletePartialFile(id: string, { history, fileSystem }: ReceiveDependencies): Promise<void> {
  const transfer = history.getTransfer(id);
  if (!transfer?.partialUri) return;
  await fileSystem.deletePartialFile(transfer.partialUri).catch(ignoreError);
  history.updateTransfer(id, { partialUri: null, bytesDone: 0 });
}

/** Writes one incoming stream to a partial file, and verifies it. Each method rejects when the file has failed. */
export class IncomingFile {
  partialUri = '';
  private writer: FileWriter | null = null;
  private bytesDone = 0;

  constructor(
    readonly transfer: Transfer,
    private readonly dependencies: ReceiveDependencies,
  ) {}

  async open(offsetBytes: number): Promise<void> {
    const { id, sizeBytes } = this.transfer;
    this.writer = offsetBytes === 0 ? await this.createWriter() : await this.reopenWriter(offsetBytes);
    this.partialUri = this.writer.partialUri;
    this.bytesDone = this.writer.initialByteCount;
    this.dependencies.history.updateTransfer(id, { partialUri: this.partialUri, bytesDone: this.bytesDone });
    if (this.bytesDone !== offsetBytes || offsetBytes > sizeBytes) {
      throw new TransferError('sizeMismatch', `offsetBytes is ${offsetBytes} with ${this.bytesDone} bytes stored`);
    }
  }

  async write(bytes: Uint8Array): Promise<void> {
    const { id, sizeBytes } = this.transfer;
    if (bytes.length > sizeBytes - this.bytesDone) {
      throw new TransferError('sizeMismatch', `the stream exceeds sizeBytes ${sizeBytes}`);
    }
    await this.writer!.write(bytes);
    this.bytesDone += bytes.length;
    this.dependencies.history.setProgress(id, this.bytesDone);
  }

  /** Flushes and closes the partial file, and checks its size and hash. */
  async verify(expectedSha256: string): Promise<void> {
    const sha256 = await this.closeWriter();
    if (this.bytesDone !== this.transfer.sizeBytes) {
      throw new TransferError('sizeMismatch', `the stream ended at ${this.bytesDone} of ${this.transfer.sizeBytes}`);
    }
    if (sha256 !== expectedSha256.toLowerCase()) throw new TransferError('hashMismatch', `sha256 is ${sha256}`);
  }

  /** Returns the hash of the stored bytes, or `null` when the writer is not open. */
  async closeWriter(): Promise<string | null> {
    const { writer } = this;
    this.writer = null;
    return writer?.close() ?? null;
  }

  private async createWriter(): Promise<FileWriter> {
    const { id, name, sizeBytes } = this.transfer;
    const { fileSystem } = this.dependencies;
    await deletePartialFile(id, this.dependencies);
    const directoryUri = this.dependencies.getReceiveDirectoryUri();
    // A file of one chunk has already arrived, so an early refusal would save nothing.
    const freeByteCount = sizeBytes > MAX_FILE_CHUNK_BYTES ? await fileSystem.getFreeByteCount(directoryUri) : null;
    if (freeByteCount !== null && sizeBytes > freeByteCount) {
      throw new FileError('diskFull', `sizeBytes ${sizeBytes} exceeds freeByteCount ${freeByteCount}`);
    }
    return fileSystem.createWriter(directoryUri, name);
  }

  private async reopenWriter(offsetBytes: number): Promise<FileWriter> {
    const { partialUri } = this.transfer;
    if (partialUri === null) throw new TransferError('sizeMismatch', `offsetBytes is ${offsetBytes} with none stored`);
    return this.dependencies.fileSystem.reopenWriter(partialUri);
  }
}
