import { parseWithSchema } from '@pc-mouse-control/protocol/messages/message';
import { transferSchema, type Transfer } from '@pc-mouse-control/protocol/transfer/transfer';
import type { TransferRepository } from '@pc-mouse-control/protocol/transfer/transfer-history';
import type { SqlDatabase } from '../../platform/storage';

const COLUMNS_BY_FIELD: Record<keyof Transfer, string> = {
  id: 'id',
  peerId: 'pc_id',
  wireId: 'wire_id',
  direction: 'direction',
  kind: 'kind',
  name: 'name',
  sizeBytes: 'size_bytes',
  bytesDone: 'bytes_done',
  state: 'state',
  failureReason: 'failure_reason',
  localUri: 'local_uri',
  partialUri: 'partial_uri',
  text: 'text',
  modifiedAtMs: 'modified_at_ms',
  createdAtMs: 'created_at_ms',
  updatedAtMs: 'updated_at_ms',
};
const FIELDS = Object.keys(COLUMNS_BY_FIELD) as (keyof Transfer)[];
const COLUMNS = Object.values(COLUMNS_BY_FIELD);

const SELECT_SQL = `SELECT ${FIELDS.map((field) => `${COLUMNS_BY_FIELD[field]} AS ${field}`).join(', ')}
  FROM transfers ORDER BY rowid`;
const UPSERT_SQL = `INSERT INTO transfers (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`;

export class SqlTransferRepository implements TransferRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Skips invalid rows, which must not keep the app from starting. */
  async loadTransfers(): Promise<Transfer[]> {
    const rows = await this.database.execute(SELECT_SQL);
    return rows.flatMap((row) => parseWithSchema(transferSchema, row) ?? []);
  }

  saveChanges(updatedTransfers: Transfer[], removedIds: string[]): Promise<void> {
    return this.database.executeBatch([
      ...updatedTransfers.map((transfer) => ({ sql: UPSERT_SQL, parameters: FIELDS.map((field) => transfer[field]) })),
      ...removedIds.map((id) => ({ sql: 'DELETE FROM transfers WHERE id = ?', parameters: [id] })),
    ]);
  }

  async deleteAllRows(): Promise<void> {
    await this.database.execute('DELETE FROM transfers');
  }
}
