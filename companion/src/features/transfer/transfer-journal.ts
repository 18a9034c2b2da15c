import { parseJson, parseWithSchema } from '@pc-mouse-control/protocol/messages/message';
import { transferSchema, type Transfer } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferRepository } from '@pc-mouse-control/protocol/transfer/transfer-history';
import fs from 'node:fs/promises';
import * as z from 'zod/mini';
import { replaceFileAsync } from '../../storage/replace-file';
import { PRIVATE_FILE_MODE, type StoredFileProblem } from '../../storage/stored-file';

const JOURNAL_VERSION = 1;
const MAX_OUTDATED_LINE_COUNT = 10_000;

const headerSchema = z.object({ version: z.int() });

function formatLines(values: object[]): string {
  return values.map((value) => `${JSON.stringify(value)}\n`).join('');
}

/**
 * The history as JSON lines: a header with the version, then one transfer a line, of which the last with an `id`
 * counts. A change appends a line, so a crash can cut off only that line. A removal rewrites the file atomically.
 */
export class TransferJournal implements TransferRepository {
  /** A damaged file is copied to `filePath.bak` first. With any other problem, the file is never written. */
  problem: StoredFileProblem | null = null;
  private readonly transfersById = new Map<string, Transfer>();
  private lineCount = 0;
  private needsRewrite = true;

  constructor(readonly filePath: string) {}

  async loadTransfers(): Promise<Transfer[]> {
    try {
      this.parseText(await fs.readFile(this.filePath, 'utf8'));
      if (this.problem === 'damaged') await fs.copyFile(this.filePath, `${this.filePath}.bak`);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') this.problem = 'unreadable';
    }
    return [...this.transfersById.values()];
  }

  async saveChanges(updatedTransfers: Transfer[], removedIds: string[]): Promise<void> {
    if (this.problem === 'newerVersion' || this.problem === 'unreadable') return;
    for (const transfer of updatedTransfers) this.transfersById.set(transfer.id, transfer);
    for (const id of removedIds) this.transfersById.delete(id);
    this.lineCount += updatedTransfers.length;
    const isCompact = this.lineCount - this.transfersById.size <= MAX_OUTDATED_LINE_COUNT;
    const canAppend = !this.needsRewrite && removedIds.length === 0 && isCompact;
    // A failed write can leave half a line.
    this.needsRewrite = true;
    if (canAppend)
      await fs.appendFile(this.filePath, formatLines(updatedTransfers), {
        flag: fs.constants.O_WRONLY | fs.constants.O_APPEND,
      });
    else await this.rewriteFile();
    this.needsRewrite = false;
  }

  private parseText(text: string): void {
    const [headerLine = '', ...lines] = text.split('\n');
    const version = parseWithSchema(headerSchema, parseJson(headerLine))?.version;
    if (version !== JOURNAL_VERSION) {
      this.problem = version !== undefined && version > JOURNAL_VERSION ? 'newerVersion' : 'damaged';
      return;
    }
    const unterminatedLine = lines.pop();
    for (const line of lines) {
      const transfer = parseWithSchema(transferSchema, parseJson(line));
      if (transfer === null) this.problem = 'damaged';
      else this.transfersById.set(transfer.id, transfer);
    }
    this.lineCount = lines.length;
    this.needsRewrite = unterminatedLine !== '' || this.problem !== null;
  }

  private async rewriteFile(): Promise<void> {
    const text = formatLines([{ version: JOURNAL_VERSION }, ...this.transfersById.values()]);
    await replaceFileAsync(this.filePath, text, { mode: PRIVATE_FILE_MODE });
    this.lineCount = this.transfersById.size;
  }
}
