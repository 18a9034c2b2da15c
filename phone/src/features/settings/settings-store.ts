import { createRandomId, type GetRandomBytes } from '@pc-mouse-control/protocol/random';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { DEFAULT_SETTINGS, type Settings, type SettingsRepository } from '../../storage/settings-repository';
import type { NoticeStore } from '../notices/notice-store';

export interface SettingsStoreDependencies {
  repository: SettingsRepository;
  notices: NoticeStore;
  getRandomBytes: GetRandomBytes;
}

export class SettingsStore {
  values: Settings = DEFAULT_SETTINGS;

  constructor(private readonly dependencies: SettingsStoreDependencies) {
    makeObservable(this, { values: observableRef });
  }

  async load(): Promise<void> {
    this.setValues(await this.dependencies.repository.loadSettings());
  }

  /** Takes effect at once. A failed save shows a notice, and the values last until the app exits. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const { repository, notices } = this.dependencies;
    this.setValues(changes);
    await repository.saveSettings(changes).catch(() => notices.showCode('saveFailed'));
  }

  /** Rejects when a new ID cannot be stored, because a pairing under it would not survive a restart. */
  async getOrCreateDeviceId(): Promise<string> {
    if (this.values.deviceId !== null) return this.values.deviceId;
    const deviceId = createRandomId(this.dependencies.getRandomBytes);
    await this.dependencies.repository.saveSettings({ deviceId });
    this.setValues({ deviceId });
    return deviceId;
  }

  async deleteSettings(): Promise<void> {
    await this.dependencies.repository.deleteSettings();
    this.setValues(DEFAULT_SETTINGS);
  }

  private setValues(changes: Partial<Settings>): void {
    runInAction(() => (this.values = { ...this.values, ...changes }));
  }
}
