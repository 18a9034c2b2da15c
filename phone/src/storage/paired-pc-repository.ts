import { EDGES } from '@pc-mouse-control/protocol/geometry';
import { credentialsSchema, type Credentials } from '@pc-mouse-control/protocol/handshake/credentials';
import { MAX_CURSOR_SPEED, MIN_CURSOR_SPEED } from '@pc-mouse-control/protocol/limits';
import { createRangeField, portField } from '@pc-mouse-control/protocol/messages/fields';
import { parseJson, parseWithSchema } from '@pc-mouse-control/protocol/messages/message';
import * as z from 'zod/mini';
import type { SecretStore, SqlDatabase } from '../platform/storage';

const pairedPcSchema = z.object({
  id: z.string(),
  name: z.string(),
  alias: z.nullable(z.string()),
  hostId: z.string(),
  lastIp: z.string(),
  port: portField,
  protocolVersion: z.literal([1, 2]),
  pairedAt: z.number(),
  lastConnectedAt: z.nullable(z.number()),
  edge: z.enum(EDGES),
  cursorSpeed: createRangeField(MIN_CURSOR_SPEED, MAX_CURSOR_SPEED),
});

/** Times are epoch milliseconds. The credentials are in the keychain only. */
export type PairedPc = z.infer<typeof pairedPcSchema>;
export type PairedPcChanges = Partial<Omit<PairedPc, 'id' | 'hostId' | 'protocolVersion' | 'pairedAt'>>;

const FIELD_NAMES = Object.keys(pairedPcSchema.shape) as (keyof PairedPc)[];

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function getSecretKey(pcId: string): string {
  return `paired-pc.${pcId}`;
}

export class PairedPcRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly secretStore: SecretStore,
  ) {}

  /** Rejects when a row is invalid. */
  async loadPcs(): Promise<PairedPc[]> {
    const columns = FIELD_NAMES.map((name) => `${getColumnName(name)} AS ${name}`);
    const rows = await this.database.execute(`SELECT ${columns.join(', ')} FROM paired_pcs ORDER BY paired_at`);
    return rows.map((row) => pairedPcSchema.parse(row));
  }

  /** Resolves to `null` when the credentials are missing or cannot be decrypted. */
  async loadCredentials(pcId: string): Promise<Credentials | null> {
    const secret = await this.secretStore.getSecret(getSecretKey(pcId)).catch(() => null);
    return secret === null ? null : parseWithSchema(credentialsSchema, parseJson(secret));
  }

  /** Stores both the row and the credentials, or neither. */
  async insertPc(pc: PairedPc, credentials: Credentials, replacedPcId: string | null): Promise<void> {
    await this.secretStore.setSecret(getSecretKey(pc.id), JSON.stringify(credentials));
    try {
      await this.database.executeBatch([
        { sql: 'DELETE FROM paired_pcs WHERE id = ?', parameters: [replacedPcId] },
        {
          sql: `INSERT INTO paired_pcs (${FIELD_NAMES.map(getColumnName).join(', ')})
                VALUES (${FIELD_NAMES.map(() => '?').join(', ')})`,
          parameters: FIELD_NAMES.map((name) => pc[name]),
        },
      ]);
    } catch (error) {
      await this.secretStore.deleteSecret(getSecretKey(pc.id));
      throw error;
    }
    if (replacedPcId !== null) await this.secretStore.deleteSecret(getSecretKey(replacedPcId));
  }

  async updatePc(pcId: string, changes: PairedPcChanges): Promise<void> {
    const assignments = Object.keys(changes).map((name) => `${getColumnName(name)} = ?`);
    await this.database.execute(`UPDATE paired_pcs SET ${assignments.join(', ')} WHERE id = ?`, [
      ...Object.values(changes),
      pcId,
    ]);
  }

  /** Deletes the credentials first: after a failure, the remaining row lets the user try again. */
  async deletePc(pcId: string): Promise<void> {
    await this.secretStore.deleteSecret(getSecretKey(pcId));
    await this.database.execute('DELETE FROM paired_pcs WHERE id = ?', [pcId]);
  }

  /** Also deletes keychain entries that have no row. */
  async deleteAllPcs(): Promise<void> {
    for (const key of await this.secretStore.listKeys()) await this.secretStore.deleteSecret(key);
    await this.database.execute('DELETE FROM paired_pcs');
  }
}
