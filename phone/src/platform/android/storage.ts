import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import * as Keychain from 'react-native-keychain';
import type { SecretStore, SqlDatabase, SqlValue } from '../storage';

const DATABASE_NAME = 'pc-mouse-control.sqlite';

/** Opens the file at the first statement, so that a failure rejects it instead of ending the app's start. */
export function createDatabase(): SqlDatabase {
  let database: DB | undefined;
  const getDatabase = (): DB => (database ??= open({ name: DATABASE_NAME }));
  return {
    async execute(sql, parameters) {
      const { rows } = await getDatabase().execute(sql, parameters);
      return rows as Record<string, SqlValue>[];
    },
    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) return;
      await getDatabase().executeBatch(
        statements.map(({ sql, parameters }): SQLBatchTuple => (parameters?.length ? [sql, parameters] : [sql])),
      );
    },
  };
}

/** Each key is a keychain service. Its cipher needs no user authentication, so it also works in the background. */
export const secretStore: SecretStore = {
  async getSecret(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const options = { service: key, storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await Keychain.setGenericPassword(key, value, options))) throw new Error(`keychain refused key ${key}`);
  },
  async deleteSecret(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
  listKeys: () => Keychain.getAllGenericPasswordServices(),
};
