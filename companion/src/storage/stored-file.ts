import { parseJson } from '@pc-mouse-control/protocol/messages/message';
import { createNanoEvents } from 'nanoevents';
import { readFileSync, renameSync } from 'node:fs';
import * as z from 'zod/mini';
import { replaceFile } from './replace-file';

const STORED_FORMAT_VERSION = 1;
export const PRIVATE_FILE_MODE = 0o600;

const envelopeSchema = z.object({ version: z.int().check(z.gte(1)), data: z.unknown() });

export type StoredFileProblem = 'damaged' | 'newerVersion' | 'unreadable';

export class StorageError extends Error {}

/**
 * One versioned JSON file, replaced atomically. A file that cannot be loaded is never written to: `value` then starts
 * from the default and changes in memory only, until `moveAside`.
 */
export class StoredFile<Value> {
  readonly events = createNanoEvents<{ change(): void; saveFailure(): void }>();
  problem: StoredFileProblem | null = null;
  value: Value;

  /** `schema` decodes the stored data and encodes `value`. */
  constructor(
    readonly filePath: string,
    private readonly schema: z.ZodMiniType<Value>,
    defaultValue: Value,
  ) {
    this.value = defaultValue;
    try {
      this.loadText(readFileSync(filePath, 'utf8'));
    } catch (error) {
      const { code, syscall } = error as NodeJS.ErrnoException;
      if (code !== 'ENOENT') this.problem = syscall === undefined ? 'damaged' : 'unreadable';
    }
  }

  /** Throws a `StorageError`, and keeps the previous value, when the file cannot be written. */
  saveValue(value: Value): void {
    if (this.problem === null) {
      const envelope = { version: STORED_FORMAT_VERSION, data: z.encode(this.schema, value) };
      const text = `${JSON.stringify(envelope, null, 2)}\n`;
      this.runFileOperation(() => replaceFile(this.filePath, text, { mode: PRIVATE_FILE_MODE }));
    }
    this.value = value;
    this.events.emit('change');
  }

  /** For changes that no user waits for: `value` applies even when the file cannot be written. */
  saveValueOrKeepInMemory(value: Value): void {
    try {
      this.saveValue(value);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      this.value = value;
      this.events.emit('saveFailure');
      this.events.emit('change');
    }
  }

  /** Keeps a file with a problem under another name, and saves `value` from now on. */
  moveAside(epochMs: number): void {
    if (this.problem === null) return;
    this.runFileOperation(() => renameSync(this.filePath, `${this.filePath}.${epochMs}.bak`));
    this.problem = null;
    this.saveValue(this.value);
  }

  private loadText(text: string): void {
    // Notepad can add a byte order mark.
    const { version, data } = envelopeSchema.parse(parseJson(text.replace(/^\uFEFF/, '')));
    if (version > STORED_FORMAT_VERSION) this.problem = 'newerVersion';
    else this.value = this.schema.parse(data);
  }

  private runFileOperation(operation: () => void): void {
    try {
      operation();
    } catch (error) {
      throw new StorageError(`cannot write ${this.filePath}: ${(error as Error).message}`, { cause: error });
    }
  }
}
