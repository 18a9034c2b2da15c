import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { dropFiles } from '../support/transfer/drop-files';
import { hashVisibleFiles } from '../support/transfer/transfer-setup';
import { waitUntil } from '../support/wait-until';
import { STEP_TIMEOUT_MS, type Station } from './station';

/** The same files, sent in both directions at once. */
export class FileBatch {
  private readonly sourceDirectory: string;
  private readonly paths: string[];

  constructor(
    private readonly station: Station,
    private readonly sizesBytes: number[],
  ) {
    this.sourceDirectory = path.join(station.directory, 'sources');
    this.paths = sizesBytes.map((_, index) => path.join(this.sourceDirectory, `file-${index}`));
  }

  async sendFiles(): Promise<void> {
    const { companion, phone, fileSystem } = this.station;
    await fs.mkdir(this.sourceDirectory);
    await Promise.all(this.paths.map((uri, index) => fs.writeFile(uri, randomBytes(this.sizesBytes[index]!))));
    await dropFiles(companion.window, this.paths);
    phone.platform.fileAccess.filesToPick = await Promise.all(
      this.paths.map(async (uri) => ({ uri, name: path.basename(uri), ...(await fileSystem.getFileStatus(uri)) })),
    );
    await phone.stores.transfers.pickAndSendFiles();
  }

  /** A window's files end with the companion, so its user drops the unfinished ones again. */
  async dropUnfinishedFiles(): Promise<void> {
    const { window } = this.station.companion;
    const doneRows = (await window.getTransferRows()).filter((row) => row.direction === 'send' && row.state === 'done');
    const isDone = (filePath: string): boolean => doneRows.some(({ name }) => name === path.basename(filePath));
    await dropFiles(
      window,
      this.paths.filter((filePath) => !isDone(filePath)),
    );
  }

  isInTransit(): boolean {
    return this.station.phone.stores.transfers.list.activeIds.length > 0;
  }

  /** A kill between a commit and its record makes a file arrive again under a numbered name, as `mayRepeat` allows. */
  async checkArrival(mayRepeat: boolean): Promise<void> {
    const { companion, phoneReceiveDirectory } = this.station;
    await waitUntil(async () => {
      for (const rows of [await companion.window.getTransferRows(), this.getPhoneRows()]) {
        assert.deepEqual(
          rows.filter(({ state }) => state !== 'done'),
          [],
        );
        assert.ok(rows.length >= 2 * this.paths.length, `only ${rows.length} rows exist`);
      }
    }, STEP_TIMEOUT_MS);

    const expectedHashes = await hashVisibleFiles(this.sourceDirectory);
    for (const directory of [companion.receiveDirectory, phoneReceiveDirectory]) {
      const hashes = await hashVisibleFiles(directory);
      for (const name of new Set([...Object.keys(expectedHashes), ...(await fs.readdir(directory))])) {
        const sourceName = mayRepeat ? name.replace(/ \(\d+\)$/, '') : name;
        assert.ok(sourceName in expectedHashes, `${directory} has the unexpected file ${name}`);
        assert.equal(hashes[name], expectedHashes[sourceName], `${name} in ${directory} is missing or wrong`);
      }
    }
  }

  /** Clears both transfer lists, and deletes the sources and the received files. */
  async deleteFiles(): Promise<void> {
    const { companion, phone, phoneReceiveDirectory } = this.station;
    await companion.window.runCommand({ type: 'clearTransfers' });
    await phone.stores.transfers.clearEarlierTransfers();
    await waitUntil(async () => assert.deepEqual(await companion.window.getTransferRows(), []));
    await fs.rm(this.sourceDirectory, { recursive: true });
    for (const directory of [companion.receiveDirectory, phoneReceiveDirectory]) {
      for (const name of await fs.readdir(directory)) await fs.rm(path.join(directory, name));
    }
  }

  private getPhoneRows(): TransferRow[] {
    const { list } = this.station.phone.stores.transfers;
    return [...list.activeIds, ...list.earlierIds].map((id) => list.getRow(id)!);
  }
}
