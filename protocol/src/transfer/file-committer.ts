import { getDuplicateName } from './file-name';
import { FileError, type FileSystem, type NamedFile } from './file-system';
import type { Transfer } from './transfer';

const MAX_DUPLICATE_INDEX = 99_999;

/** Gives a verified file its name if that is free, and otherwise the next free number for that name. */
export class FileCommitter {
  /** Without it, N files with one name would take N² attempts. */
  private readonly lastIndexesByName = new Map<string, number>();

  constructor(private readonly fileSystem: FileSystem) {}

  async commitFile(partialUri: string, { name, modifiedAtMs }: Transfer): Promise<NamedFile> {
    const lastIndex = this.lastIndexesByName.get(name) ?? 0;
    for (let index = 0; index <= MAX_DUPLICATE_INDEX; index = Math.max(index, lastIndex) + 1) {
      const file = await this.fileSystem.commitPartialFile(partialUri, getDuplicateName(name, index), modifiedAtMs);
      if (file === null) continue;
      if (index === 0) this.lastIndexesByName.delete(name);
      else this.lastIndexesByName.set(name, index);
      return file;
    }
    throw new FileError('ioError', `more than ${MAX_DUPLICATE_INDEX} duplicates of ${name}`);
  }
}
