import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { FileError } from '@pc-mouse-control/protocol/transfer/file-system';
import type { FileReader, FileStatus, SourceFile } from '@pc-mouse-control/protocol/transfer/file-system';
import type { Readable } from 'node:stream';
import type { WindowFile } from './transfer-commands';
import { UploadReader } from './upload-reader';

export const UPLOAD_TIMEOUT_MS = 15_000;
const URI_PREFIX = 'window:';

interface UploadRequest {
  key: string;
  sizeBytes: number;
  settle(result: UploadReader | FileError): void;
}

/**
 * The files that were dropped on a window. A browser reveals no path, so the window keeps each file and uploads it
 * on request, from its first byte. Nothing is copied to disk.
 */
export class WindowUploads {
  private readonly filesByUri = new Map<string, WindowFile & { windowId: string }>();
  /** The files of these windows fail at once, instead of after a timeout each. */
  private readonly unresponsiveWindowIds = new Set<string>();
  private readonly requests = new Set<UploadRequest>();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly requestUpload: (key: string) => void,
  ) {}

  addFile(windowId: string, file: WindowFile): SourceFile {
    const uri = URI_PREFIX + file.key;
    this.filesByUri.set(uri, { ...file, windowId });
    this.unresponsiveWindowIds.delete(windowId);
    return { uri, name: file.name, sizeBytes: file.sizeBytes, modifiedAtMs: file.modifiedAtMs };
  }

  removeFile(uri: string): void {
    this.filesByUri.delete(uri);
  }

  /** Lets the next request reach every window again. */
  resetTimeouts(): void {
    this.unresponsiveWindowIds.clear();
  }

  async getFileStatus(uri: string): Promise<FileStatus> {
    return this.getFile(uri);
  }

  async openReader(uri: string, offsetBytes: number): Promise<FileReader> {
    const reader = await this.waitForUpload(this.getFile(uri));
    try {
      await reader.skipBytes(offsetBytes);
    } catch (error) {
      await reader.close();
      throw error;
    }
    return reader;
  }

  /** Resolves when `stream` is no longer needed, which is at once unless `key` was requested. */
  acceptUpload(key: string, stream: Readable): Promise<void> {
    return new Promise((resolve) => {
      const request = this.findRequest(key);
      if (request === undefined) resolve();
      else request.settle(new UploadReader(stream, request.sizeBytes, resolve));
    });
  }

  reportUnreadableFile(key: string): void {
    this.findRequest(key)?.settle(new FileError('sourceMissing', `the window cannot read ${key}`));
  }

  close(): void {
    for (const request of this.requests) request.settle(new FileError('windowClosed', 'the companion is closing'));
  }

  private findRequest(key: string): UploadRequest | undefined {
    return [...this.requests].find((request) => request.key === key);
  }

  private getFile(uri: string): WindowFile & { windowId: string } {
    const file = this.filesByUri.get(uri);
    if (file === undefined || this.unresponsiveWindowIds.has(file.windowId)) {
      throw new FileError('windowClosed', `no window holds ${uri}`);
    }
    return file;
  }

  private waitForUpload({ key, sizeBytes, windowId }: WindowFile & { windowId: string }): Promise<UploadReader> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.scheduler.scheduleTimeout(UPLOAD_TIMEOUT_MS, () => {
        this.unresponsiveWindowIds.add(windowId);
        request.settle(new FileError('windowClosed', `no upload of ${key} within ${UPLOAD_TIMEOUT_MS} ms`));
      });
      const request: UploadRequest = {
        key,
        sizeBytes,
        settle: (result) => {
          cancelTimeout();
          this.requests.delete(request);
          if (result instanceof FileError) reject(result);
          else resolve(result);
        },
      };
      this.requests.add(request);
      this.requestUpload(key);
    });
  }
}

export function isWindowUri(uri: string): boolean {
  return uri.startsWith(URI_PREFIX);
}
