import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { FileError } from '../transfer/file-system';
import type { FileReader, FileStatus, FileSystem, FileWriter, NamedFile, SourceFile } from '../transfer/file-system';

const DOWNLOADS_URI = 'fake://Downloads';
const SOURCES_URI = 'fake://Documents';

interface FakeFile {
  directoryUri: string;
  /** `null` for a partial file. */
  name: string | null;
  chunks: Uint8Array[];
  modifiedAtMs: number | null;
}

function getSizeBytes(file: FakeFile): number {
  return file.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

export function computeSha256(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

/** Files in memory. */
export class FakeFileSystem implements FileSystem {
  readonly filesByUri = new Map<string, FakeFile>();
  readonly unavailableDirectoryUris = new Set<string | null>();
  /** What `getFreeByteCount` reports. */
  freeByteCount: number | null = null;
  isCaseInsensitive = false;
  openStreamCount = 0;
  readByteCount = 0;
  writtenByteCount = 0;
  /** Awaited before each write; it can delay the write or make it fail. */
  beforeWrite: (() => Promise<void>) | null = null;
  private nextPartialIndex = 0;

  /** Creates or replaces a file that can be selected for sending. */
  addSource(name: string, bytes: Uint8Array, modifiedAtMs: number | null = Date.UTC(2026, 5, 1)): SourceFile {
    const uri = `${SOURCES_URI}/${name}`;
    this.filesByUri.set(uri, { directoryUri: SOURCES_URI, name, chunks: [bytes], modifiedAtMs });
    return { uri, name, sizeBytes: bytes.length, modifiedAtMs };
  }

  /** Returns the SHA-256 of each committed file in a directory, by name. */
  hashDirectory(directoryUri: string | null = null): Record<string, string> {
    const files = [...this.filesByUri.values()].filter((file) => file.directoryUri === (directoryUri ?? DOWNLOADS_URI));
    return Object.fromEntries(
      files.flatMap(({ name, chunks }) => (name ? [[name, computeSha256(concatBytes(...chunks))]] : [])),
    );
  }

  async getFileStatus(uri: string): Promise<FileStatus> {
    const file = this.getFile(uri);
    return { sizeBytes: getSizeBytes(file), modifiedAtMs: file.modifiedAtMs };
  }

  async openReader(uri: string, offsetBytes: number): Promise<FileReader> {
    const content = concatBytes(...this.getFile(uri).chunks);
    let position = offsetBytes;
    this.openStreamCount += 1;
    return {
      read: async (maxByteCount) => {
        const bytes = content.subarray(position, position + maxByteCount);
        position += bytes.length;
        this.readByteCount += bytes.length;
        return bytes;
      },
      close: async () => {
        this.openStreamCount -= 1;
        return computeSha256(content.subarray(0, position));
      },
    };
  }

  async createWriter(directoryUri: string | null): Promise<FileWriter> {
    if (this.unavailableDirectoryUris.has(directoryUri)) {
      throw new FileError('directoryUnavailable', `no grant for ${directoryUri}`);
    }
    const partialUri = `fake://partial/${this.nextPartialIndex++}`;
    const file = { directoryUri: directoryUri ?? DOWNLOADS_URI, name: null, chunks: [], modifiedAtMs: null };
    this.filesByUri.set(partialUri, file);
    return this.reopenWriter(partialUri);
  }

  async reopenWriter(partialUri: string): Promise<FileWriter> {
    const file = this.getFile(partialUri);
    this.openStreamCount += 1;
    return {
      partialUri,
      initialByteCount: getSizeBytes(file),
      write: async (bytes) => {
        await this.beforeWrite?.();
        file.chunks.push(bytes);
        this.writtenByteCount += bytes.length;
      },
      close: async () => {
        this.openStreamCount -= 1;
        return computeSha256(concatBytes(...file.chunks));
      },
    };
  }

  async commitPartialFile(partialUri: string, name: string, modifiedAtMs: number | null): Promise<NamedFile | null> {
    const file = this.getFile(partialUri);
    const uri = `${file.directoryUri}/${this.isCaseInsensitive ? name.toLowerCase() : name}`;
    if (this.filesByUri.has(uri)) return null;
    this.filesByUri.delete(partialUri);
    this.filesByUri.set(uri, { ...file, name, modifiedAtMs });
    return { uri, name };
  }

  async deletePartialFile(partialUri: string): Promise<void> {
    this.filesByUri.delete(partialUri);
  }

  async listPartialFiles(directoryUri: string | null = null): Promise<string[]> {
    return [...this.filesByUri]
      .filter(([, file]) => file.name === null && file.directoryUri === (directoryUri ?? DOWNLOADS_URI))
      .map(([uri]) => uri);
  }

  async getFreeByteCount(): Promise<number | null> {
    return this.freeByteCount;
  }

  private getFile(uri: string): FakeFile {
    const file = this.filesByUri.get(uri);
    if (file === undefined) throw new FileError('sourceMissing', `${uri} does not exist`);
    return file;
  }
}
