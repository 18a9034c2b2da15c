import type { Scheduler } from '../scheduler';
import { getDuplicateName } from './file-name';
import { FileError, type FileSystem, type NamedFile } from './file-system';
import type { Transfer } from './transfer';

const MAX_DUPLICATE_INDEX = 99_999;
/** After a pause the user may have deleted files, so the numbering starts from the plain name again. */
export const DUPLICATE_INDEX_LIFETIME_MS = 2_000;

/** Gives verified files their first free name. Consecutive files with one name continue the numbering. */
export class FileCommitter {
  private readonly nextIndexesByName = new Map<string, number>();
  private lastCommitAtMs = 0;

  constructor(private readonly dependencies: { fileSystem: FileSystem; scheduler: Scheduler }) {}

  async commitFile(partialUri: string, { name, modifiedAtMs }: Transfer): Promise<NamedFile> {
    const { fileSystem, scheduler } = this.dependencies;
    if (scheduler.getMonotonicMs() - this.lastCommitAtMs >= DUPLICATE_INDEX_LIFETIME_MS) this.nextIndexesByName.clear();
    for (let index = this.nextIndexesByName.get(name) ?? 0; index <= MAX_DUPLICATE_INDEX; index++) {
      const file = await fileSystem.commitPartialFile(partialUri, getDuplicateName(name, index), modifiedAtMs);
      if (file === null) continue;
      if (index > 0) this.nextIndexesByName.set(name, index + 1);
      this.lastCommitAtMs = scheduler.getMonotonicMs();
      return file;
    }
    throw new FileError('ioError', `more than ${MAX_DUPLICATE_INDEX} duplicates of ${name}`);
  }
}
