import type { SourceFile } from '@pc-mouse-control/protocol/transfer/file-system';
import type { Emitter } from 'nanoevents';

/** The system's pickers and viewers, and the grants that they hand out. */
export interface FileAccess {
  /**
   * Shows the multi-select picker and persists a read grant for each file; empty when the user cancels. A file is
   * copied to the cache only when its provider reports no size.
   */
  pickFiles(): Promise<SourceFile[]>;
  /** Releases the grant or deletes the cached copy of a picked or shared file. Never deletes the user's file. */
  releaseSource(uri: string): Promise<void>;
  /** Shows the directory picker and persists a write grant. Resolves to `null` when the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Resolves to `null` when the directory is gone or its grant was revoked. */
  getDirectoryName(directoryUri: string): Promise<string | null>;
  releaseDirectory(directoryUri: string): Promise<void>;
  /** Releases every persisted grant and deletes every cached copy. */
  releaseAll(): Promise<void>;
  /** Opens a received file in another app. Resolves to `false` when the file is gone or no app can open it. */
  openFile(uri: string): Promise<boolean>;
  /** Opens an `http:` or `https:` URL in the browser. Resolves to `false` when there is none. */
  openLink(url: string): Promise<boolean>;
}

/** Shared files stay readable after the share activity has finished, until `FileAccess.releaseSource`. */
export type SharedItem = { kind: 'text'; text: string } | { kind: 'files'; files: SourceFile[] };

/** Holds what arrives through the share sheet and "Send to PC", which can be before JavaScript runs. */
export interface ShareInbox {
  readonly events: Emitter<{ itemsAvailable(): void }>;
  /** Removes and returns the waiting items, oldest first. */
  takeItems(): Promise<SharedItem[]>;
}
