import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startCompanionProcess, type CompanionOptions, type CompanionProcess } from '../companion-process';
import { waitUntil } from '../wait-until';
import { PhoneProcess } from './phone-process';

const TRANSFER_TIMEOUT_MS = 60_000;

export async function hashFile(filePath: string): Promise<string> {
  return createHash('sha256')
    .update(await fs.readFile(filePath))
    .digest('hex');
}

/** Returns the SHA-256 of each file under a final name. Wine stores an alternate data stream as `NAME:STREAM`. */
export async function hashVisibleFiles(directory: string): Promise<Record<string, string>> {
  const names = (await fs.readdir(directory)).filter((name) => !name.startsWith('.') && !name.includes(':'));
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await hashFile(path.join(directory, name))])),
  );
}

/** The real companion and the real phone stores, paired, each in its own process and with its own directories. */
export class TransferSetup {
  private constructor(
    readonly directory: string,
    readonly companion: CompanionProcess,
    readonly phone: PhoneProcess,
  ) {}

  /** With `isPhoneDurable`, the phone's database and keychain survive `phone.kill`. */
  static async start(options: CompanionOptions & { isPhoneDurable?: boolean }): Promise<TransferSetup> {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'transfer-'));
    const stateFilePath = options.isPhoneDurable ? path.join(directory, 'phone.json') : undefined;
    const phone = new PhoneProcess(path.join(directory, 'phone'), stateFilePath);
    const companion = await startCompanionProcess(options);
    const setup = new TransferSetup(directory, companion, phone);
    try {
      await setup.emptyReceiveDirectories();
      await phone.start();
      await phone.callMethod('pairAndConnect', {
        address: companion.address,
        code: await companion.waitForPairingCode(),
      });
    } catch (error) {
      await setup.stop();
      throw error;
    }
    return setup;
  }

  /** Creates files of random bytes, and returns their paths and their SHA-256 by name. */
  async createSources(
    sizesByName: Record<string, number>,
  ): Promise<{ paths: string[]; hashes: Record<string, string> }> {
    const sourceDirectory = await fs.mkdtemp(path.join(this.directory, 'sources-'));
    const paths = Object.keys(sizesByName).map((name) => path.join(sourceDirectory, name));
    for (const filePath of paths) await fs.writeFile(filePath, randomBytes(sizesByName[path.basename(filePath)]!));
    return { paths, hashes: await hashVisibleFiles(sourceDirectory) };
  }

  /** Waits until both sides list at least `minRowCount` rows, and all are done. */
  waitUntilDone(minRowCount: number): Promise<void> {
    return waitUntil(async () => {
      for (const rows of [await this.companion.window.getTransferRows(), await this.phone.callMethod('getRows')]) {
        const unfinishedRows = rows.filter(({ state }) => state !== 'done');
        if (rows.length < minRowCount || unfinishedRows.length > 0) {
          throw new Error(
            `${rows.length} of ${minRowCount} rows; unfinished: ${JSON.stringify(unfinishedRows.slice(0, 5))}`,
          );
        }
      }
    }, TRANSFER_TIMEOUT_MS);
  }

  /** Clears both lists, and deletes the received files. */
  async clearTransfers(): Promise<void> {
    await this.companion.window.runCommand({ type: 'clearTransfers' });
    await this.phone.callMethod('clearRows');
    await waitUntil(async () => {
      if ((await this.companion.window.getTransferRows()).length > 0) throw new Error('the window still has rows');
    });
    await this.emptyReceiveDirectories();
  }

  async stop(): Promise<void> {
    if (this.phone.child) await this.phone.kill();
    await this.companion.stop();
    await fs.rm(this.directory, { recursive: true });
  }

  private async emptyReceiveDirectories(): Promise<void> {
    for (const directory of [this.companion.receiveDirectory, this.phone.receiveDirectory]) {
      await fs.rm(directory, { recursive: true, force: true });
      await fs.mkdir(directory);
    }
  }
}
