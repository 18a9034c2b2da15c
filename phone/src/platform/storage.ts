export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<Record<string, SqlValue>[]>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

/** The keychain. */
export interface SecretStore {
  /** Resolves to `null` when `key` is absent. Rejects when the value cannot be decrypted. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}
