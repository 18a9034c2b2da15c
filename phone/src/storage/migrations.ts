import type { SqlDatabase } from '../platform/storage';

/** The statements at index N take the schema from version N to N + 1. Never edit a released entry. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (name TEXT PRIMARY KEY, json_value TEXT NOT NULL)`,
    `CREATE TABLE paired_pcs (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      alias TEXT,
      host_id TEXT NOT NULL UNIQUE,
      last_ip TEXT NOT NULL,
      port INTEGER NOT NULL,
      protocol_version INTEGER NOT NULL,
      paired_at INTEGER NOT NULL,
      last_connected_at INTEGER,
      edge TEXT NOT NULL,
      cursor_speed REAL NOT NULL
    )`,
    `CREATE TABLE transfers (
      id TEXT PRIMARY KEY NOT NULL,
      pc_id TEXT NOT NULL,
      wire_id TEXT NOT NULL,
      direction TEXT NOT NULL,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      bytes_done INTEGER NOT NULL,
      state TEXT NOT NULL,
      failure_reason TEXT,
      local_uri TEXT,
      partial_uri TEXT,
      text TEXT,
      modified_at_ms REAL,
      created_at_ms INTEGER NOT NULL,
      updated_at_ms INTEGER NOT NULL
    )`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`database user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
}

/** Applies the missing migrations in one transaction. Rejects without writing when the database is newer. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version === SCHEMA_VERSION) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${SCHEMA_VERSION}`];
  await database.executeBatch(statements.map((sql) => ({ sql })));
}
