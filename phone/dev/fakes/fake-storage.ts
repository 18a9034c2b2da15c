import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SecretStore, SqlDatabase, SqlStatement, SqlValue } from '../../src/platform/storage';

/** Real SQLite in memory. The inline build needs no file or URL, so it loads alike in Node, Jest and the browser. */
export class FakeDatabase implements SqlDatabase {
  /** While set, every call rejects with it. */
  failure: Error | null = null;
  private readonly database: Promise<Database>;

  constructor(fileBytes?: Uint8Array) {
    this.database = initSqlJs().then((sqlJs) => new sqlJs.Database(fileBytes));
  }

  async execute(sql: string, parameters: SqlValue[] = []): Promise<Record<string, SqlValue>[]> {
    const [result] = (await this.openDatabase()).exec(sql, parameters);
    if (result === undefined) return [];
    return result.values.map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index] as SqlValue])),
    );
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const database = await this.openDatabase();
    database.run('BEGIN');
    try {
      for (const { sql, parameters = [] } of statements) database.run(sql, parameters);
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  /** Returns the contents of the database file. */
  async exportBytes(): Promise<Uint8Array> {
    return (await this.database).export();
  }

  private async openDatabase(): Promise<Database> {
    const database = await this.database;
    if (this.failure !== null) throw this.failure;
    return database;
  }
}

export class FakeSecretStore implements SecretStore {
  readonly secretsByKey = new Map<string, string>();
  /** While set, reads and writes reject with it. */
  failure: Error | null = null;

  async getSecret(key: string): Promise<string | null> {
    if (this.failure !== null) throw this.failure;
    return this.secretsByKey.get(key) ?? null;
  }

  async setSecret(key: string, value: string): Promise<void> {
    if (this.failure !== null) throw this.failure;
    this.secretsByKey.set(key, value);
  }

  async deleteSecret(key: string): Promise<void> {
    this.secretsByKey.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return [...this.secretsByKey.keys()];
  }
}
