import { sanitizeDeviceName } from '@pc-mouse-control/protocol/messages/fields';
import { createNanoEvents } from 'nanoevents';
import { mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import type { Autostart } from '../../platform/shell';
import type { StoredFile } from '../../storage/stored-file';
import type { Settings } from './settings';

export interface SettingsStoreDependencies {
  file: StoredFile<Settings>;
  autostart: Autostart | null;
  hostName: string;
  downloadsDirectory: string;
  /** From `--receive-directory`; it takes precedence over the setting. */
  receiveDirectoryOverride: string | null;
}

/** Tries a write, because `access` ignores Windows access control lists. */
export async function isWritableDirectory(directory: string): Promise<boolean> {
  if (!path.isAbsolute(directory)) return false;
  try {
    await rmdir(await mkdtemp(path.join(directory, '.write-test-')));
    return true;
  } catch {
    return false;
  }
}

/** The user's settings, and the values that they resolve to. */
export class SettingsStore {
  readonly events = createNanoEvents<{ change(): void; pcNameChange(): void }>();
  /** `null` where the desktop has no autostart. */
  isAutostartEnabled: boolean | null = null;

  constructor(private readonly dependencies: SettingsStoreDependencies) {}

  get settings(): Settings {
    return this.dependencies.file.value;
  }

  get pcName(): string {
    return this.settings.pcName ?? (sanitizeDeviceName(this.dependencies.hostName) || 'PC');
  }

  get receiveDirectory(): { path: string; isSetByFlag: boolean } {
    const { receiveDirectoryOverride, downloadsDirectory } = this.dependencies;
    return {
      path: receiveDirectoryOverride ?? this.settings.receiveDirectory ?? downloadsDirectory,
      isSetByFlag: receiveDirectoryOverride !== null,
    };
  }

  /** Throws a `StorageError` when the settings cannot be saved. */
  updateSettings(changes: Partial<Settings>): void {
    const previousName = this.pcName;
    this.dependencies.file.saveValue({ ...this.settings, ...changes });
    if (this.pcName !== previousName) this.events.emit('pcNameChange');
  }

  async loadAutostart(): Promise<void> {
    this.isAutostartEnabled = (await this.dependencies.autostart?.isEnabled().catch(() => false)) ?? null;
    this.events.emit('change');
  }

  async setAutostart(isEnabled: boolean): Promise<void> {
    await this.dependencies.autostart?.setEnabled(isEnabled);
    await this.loadAutostart();
    this.updateSettings({ isAutostartOfferAnswered: true });
  }
}
