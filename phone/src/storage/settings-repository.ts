import { EDGES } from '@pc-mouse-control/protocol/geometry';
import { MAX_PAIRING_ATTEMPTS } from '@pc-mouse-control/protocol/limits';
import { parseJson } from '@pc-mouse-control/protocol/messages/message';
import * as z from 'zod/mini';
import type { SqlDatabase } from '../platform/storage';

export const MIN_SCROLL_SPEED = 1;
export const MAX_SCROLL_SPEED = 10;

/** A missing or invalid value falls back to its default. */
const settingsSchema = z.object({
  defaultEdge: z.catch(z.enum(EDGES), 'right'),
  cursorSize: z.catch(z.enum(['s', 'm', 'l']), 'm'),
  scrollSpeed: z.catch(z.int().check(z.gte(MIN_SCROLL_SPEED), z.lte(MAX_SCROLL_SPEED)), 5),
  keepAwake: z.catch(z.boolean(), false),
  receiveDirectoryUri: z.catch(z.nullable(z.string()), null),
  onboardingDone: z.catch(z.boolean(), false),
  allowUnencryptedPairing: z.catch(z.boolean(), false),
  /** How PCs identify this phone; created by the first pairing attempt. */
  deviceId: z.catch(z.nullable(z.string()), null),
  /** The PC that automatic connection prefers; `null` after the user's Disconnect. */
  preferredPcId: z.catch(z.nullable(z.string()), null),
  failedPairingCount: z.catch(z.int().check(z.gte(0), z.lt(MAX_PAIRING_ATTEMPTS)), 0),
  pairingUnlocksAtEpochMs: z.catch(z.number(), 0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CursorSize = Settings['cursorSize'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export class SettingsRepository {
  constructor(private readonly database: SqlDatabase) {}

  async loadSettings(): Promise<Settings> {
    const rows = await this.database.execute('SELECT name, json_value FROM settings');
    return settingsSchema.parse(Object.fromEntries(rows.map((row) => [row.name, parseJson(String(row.json_value))])));
  }

  saveSettings(changes: Partial<Settings>): Promise<void> {
    return this.database.executeBatch(
      Object.entries(changes).map(([name, value]) => ({
        sql: 'INSERT OR REPLACE INTO settings (name, json_value) VALUES (?, ?)',
        parameters: [name, JSON.stringify(value)],
      })),
    );
  }

  async deleteSettings(): Promise<void> {
    await this.database.execute('DELETE FROM settings');
  }
}
