import { makeObservable, observable, runInAction } from 'mobx';
import type { SqlDatabase } from '../platform/storage';
import { migrateDatabase, NewerDatabaseError } from './migrations';

export type StorageFailureReason = 'newerVersion' | 'unreadable';

export interface StorageStoreDependencies {
  database: SqlDatabase;
  /** Reads the migrated database into the other stores. */
  loadStores(): Promise<void>;
}

/** Opens the database. After a failure nothing is written, so the stored data stays as it is. */
export class StorageStore {
  loadState: 'loading' | 'ready' | 'failed' = 'loading';
  failureReason: StorageFailureReason | null = null;

  constructor(private readonly dependencies: StorageStoreDependencies) {
    makeObservable(this, { loadState: observable, failureReason: observable });
  }

  /** Never rejects. Call it again to retry from `failed`. */
  async load(): Promise<void> {
    this.setLoadState('loading', null);
    try {
      await migrateDatabase(this.dependencies.database);
      await this.dependencies.loadStores();
      this.setLoadState('ready', null);
    } catch (error) {
      this.setLoadState('failed', error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable');
    }
  }

  private setLoadState(loadState: StorageStore['loadState'], failureReason: StorageFailureReason | null): void {
    runInAction(() => {
      this.loadState = loadState;
      this.failureReason = failureReason;
    });
  }
}
