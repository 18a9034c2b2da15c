/** Usage: `node phone.process.mjs RECEIVE_DIRECTORY [STATE_FILE]`, with an IPC channel. See `PhoneProcess`. */
import { createNodeFileSystem } from '@pc-mouse-control/node-adapters/node-file-system';
import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { FakeDatabase, FakeSecretStore } from '../../../phone/dev/fakes/fake-storage';
import type { SqlDatabase } from '../../../phone/src/platform/storage';
import { HeadlessPhone, type PairingOptions } from '../headless-phone';

interface StoredState {
  databaseBase64: string;
  secrets: [string, string][];
}

const [receiveDirectory = '', stateFilePath] = process.argv.slice(2);
const storedState =
  stateFilePath && existsSync(stateFilePath) ? (JSON.parse(readFileSync(stateFilePath, 'utf8')) as StoredState) : null;
const memoryDatabase = new FakeDatabase(storedState ? Buffer.from(storedState.databaseBase64, 'base64') : undefined);
const secretStore = new FakeSecretStore();
for (const [key, value] of storedState?.secrets ?? []) secretStore.secretsByKey.set(key, value);

/** Makes each statement survive a SIGKILL by the time that it resolves, as SQLite on a phone does. */
async function saveState<Result>(result: Result): Promise<Result> {
  if (stateFilePath === undefined) return result;
  const databaseBase64 = Buffer.from(await memoryDatabase.exportBytes()).toString('base64');
  const state: StoredState = { databaseBase64, secrets: [...secretStore.secretsByKey] };
  writeFileAtomic.sync(stateFilePath, JSON.stringify(state), { fsync: false });
  return result;
}

const database: SqlDatabase = {
  execute: (sql, parameters) => memoryDatabase.execute(sql, parameters).then(saveState),
  executeBatch: (statements) => memoryDatabase.executeBatch(statements).then(saveState),
};
const fileSystem = createNodeFileSystem(() => receiveDirectory);
const phone = new HeadlessPhone({ overrides: { database, secretStore, fileSystem } });
const { session, devices, transfers, ready } = phone.stores;

function getRows(): TransferRow[] {
  return [...transfers.list.activeIds, ...transfers.list.earlierIds].map((id) => transfers.list.getRow(id)!);
}

const rowsAtStart = ready.then(getRows);

const methods = {
  getRows,
  /** The rows before the first connection. */
  getRowsAtStart: () => rowsAtStart,
  pairAndConnect: (options: PairingOptions) => phone.pairAndConnect(options),
  disconnect: () => session.disconnect(),
  connect(): Promise<void> {
    session.connect(devices.pairedPcs[0]!.id);
    return phone.waitUntilConnected();
  },
  async sendFiles(filePaths: string[]): Promise<void> {
    phone.platform.fileAccess.filesToPick = await Promise.all(
      filePaths.map(async (uri) => ({ uri, name: path.basename(uri), ...(await fileSystem.getFileStatus(uri)) })),
    );
    await transfers.pickAndSendFiles();
    await database.execute('SELECT 1');
  },
  shareText: (text: string) => phone.platform.shareInbox.shareItem({ kind: 'text', text }),
  clearRows: () => transfers.clearEarlierTransfers(),
};

export type PhoneMethods = typeof methods;

process.on('message', async ({ name, argument }: { name: keyof PhoneMethods; argument: never }) => {
  await ready;
  process.send!({ result: await methods[name](argument) });
});
process.on('disconnect', () => process.exit());
