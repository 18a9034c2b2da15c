import type { PeerLink } from '../connection/peer-link';
import { MAX_FILE_CHUNK_BYTES } from '../limits';
import { REPLACED_REASON } from '../messages/transfer';
import { createRandomId, type GetRandomBytes } from '../random';
import type { ChunkPacer } from './chunk-pacer';
import type { FileReader, FileStatus, FileSystem } from './file-system';
import { finishReading, isSameVersion, type FileSource } from './preloaded-source';
import { ignoreError, TransferError, type Transfer } from './transfer';
import type { TransferHistory } from './transfer-history';

const READ_BLOCK_BYTES = 4 * MAX_FILE_CHUNK_BYTES;

export interface SendDependencies {
  history: TransferHistory;
  fileSystem: FileSystem;
  getRandomBytes: GetRandomBytes;
  /** The transfers of which the receiver is known to hold nothing, which need no `fileResume`. */
  unstartedIds: Set<string>;
}

/** One attempt to send one file. After `abort` it sends nothing more, even if a read never returns. */
export class OutgoingFile {
  /** Whether `fileStart` has been sent. */
  isStarted = false;
  isAborted = false;
  private interruptWait: (() => void) | null = null;
  private resolveOffset: ((offsetBytes: number) => void) | null = null;
  private lastRead: Promise<unknown> = Promise.resolve();

  constructor(
    public transfer: Transfer,
    private readonly link: PeerLink,
    private readonly pacer: ChunkPacer,
    private readonly dependencies: SendDependencies,
  ) {}

  /** Resolves once `fileEnd` may be sent, with its hash. Rejects on a failure and after `abort`. */
  async sendContent(pendingSource: Promise<FileSource>): Promise<string> {
    const source = await this.waitFor(pendingSource);
    const uri = this.transfer.localUri!;
    const status = await this.waitFor(source.getFileStatus(uri));
    if (!isSameVersion(status, this.transfer)) this.replaceWireId(status);
    const offsetBytes = await this.requestOffset();
    this.throwIfAborted();

    const opening = source.openReader(uri, offsetBytes);
    let reader: FileReader;
    try {
      reader = await this.waitFor(opening);
      await this.sendBlocks(reader, offsetBytes);
    } catch (error) {
      void Promise.all([opening, this.lastRead])
        .then(([openedReader]) => openedReader.close())
        .catch(ignoreError);
      throw error;
    }
    return this.waitFor(finishReading(source, uri, reader, status));
  }

  acceptOffset(offsetBytes: number): void {
    this.resolveOffset?.(offsetBytes <= this.transfer.sizeBytes ? offsetBytes : 0);
  }

  abort(): void {
    this.isAborted = true;
    this.interruptWait?.();
  }

  private replaceWireId({ sizeBytes, modifiedAtMs }: FileStatus): void {
    const { history, getRandomBytes, unstartedIds } = this.dependencies;
    this.throwIfAborted();
    if (this.link.capabilities.hasFileChannel) {
      this.link.fileChannel.send({ t: 'fileCancel', id: this.transfer.wireId, reason: REPLACED_REASON });
    }
    const changes = { wireId: createRandomId(getRandomBytes), sizeBytes, modifiedAtMs, bytesDone: 0 };
    this.transfer = { ...this.transfer, ...changes };
    history.updateTransfer(this.transfer.id, changes);
    unstartedIds.add(this.transfer.id);
  }

  private async requestOffset(): Promise<number> {
    this.throwIfAborted();
    const isUnstarted = this.dependencies.unstartedIds.delete(this.transfer.id);
    if (isUnstarted || !this.link.capabilities.hasFileChannel) return 0;
    this.link.fileChannel.send({ t: 'fileResume', id: this.transfer.wireId });
    return this.waitFor(new Promise<number>((resolve) => (this.resolveOffset = resolve)));
  }

  private async sendBlocks(reader: FileReader, offsetBytes: number): Promise<void> {
    const { id, wireId, name, sizeBytes, modifiedAtMs } = this.transfer;
    await this.waitFor(this.pacer.waitForCapacity());
    this.throwIfAborted();
    this.isStarted = true;
    this.link.fileChannel.send({
      t: 'fileStart',
      id: wireId,
      name,
      size: sizeBytes,
      modifiedAt: modifiedAtMs ?? undefined,
      offsetBytes: offsetBytes || undefined,
    });

    let bytesDone = offsetBytes;
    this.dependencies.history.setProgress(id, bytesDone);
    let nextBlock = this.readBlock(reader, bytesDone);
    while (nextBlock !== null) {
      let block = await this.waitFor(nextBlock);
      if (block.length === 0) throw new TransferError('sourceChanged', `ended at ${bytesDone} of ${sizeBytes} bytes`);
      nextBlock = this.readBlock(reader, bytesDone + block.length);
      while (block.length > 0) {
        await this.waitFor(this.pacer.waitForCapacity());
        this.throwIfAborted();
        const chunkByteCount = this.pacer.sendChunk(block);
        block = block.subarray(chunkByteCount);
        bytesDone += chunkByteCount;
        this.dependencies.history.setProgress(id, bytesDone);
      }
    }
  }

  /** Returns `null` when `positionBytes` is the announced end. */
  private readBlock(reader: FileReader, positionBytes: number): Promise<Uint8Array> | null {
    const remainingByteCount = this.transfer.sizeBytes - positionBytes;
    if (remainingByteCount === 0) return null;
    const block = reader.read(Math.min(remainingByteCount, READ_BLOCK_BYTES));
    this.lastRead = block.catch(ignoreError);
    return block;
  }

  /** A `Promise.race` with one long-lived promise would retain every block until the file ends. */
  private waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.interruptWait = () => reject(this.createAbortError());
      if (this.isAborted) this.interruptWait();
      promise.then(resolve, reject);
    });
  }

  private throwIfAborted(): void {
    if (this.isAborted) throw this.createAbortError();
  }

  private createAbortError(): Error {
    return new Error(`transfer ${this.transfer.id} was aborted`);
  }
}
