import type { FakeFileSystem } from '@pc-mouse-control/protocol/testing/fake-file-system';
import type { SourceFile } from '@pc-mouse-control/protocol/transfer/file-system';
import { createNanoEvents } from 'nanoevents';
import type { FileAccess, SharedItem, ShareInbox } from '../../src/platform/files';

export class FakeFileAccess implements FileAccess {
  /** What the file picker returns; `null` selects one sample file. */
  filesToPick: SourceFile[] | null = null;
  /** What the directory picker returns; `null` cancels it. */
  directoryToPick: string | null = 'fake://From PC';
  readonly grantedUris = new Set<string>();
  readonly openedUris: string[] = [];
  hasViewer = true;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickFiles(): Promise<SourceFile[]> {
    const files = this.filesToPick ?? [
      this.fileSystem.addSource('Notes from the phone.txt', new TextEncoder().encode('Hello from the phone\n')),
    ];
    for (const { uri } of files) this.grantedUris.add(uri);
    return files;
  }

  async releaseSource(uri: string): Promise<void> {
    this.grantedUris.delete(uri);
  }

  async pickDirectory(): Promise<string | null> {
    if (this.directoryToPick === null) return null;
    this.grantedUris.add(this.directoryToPick);
    this.fileSystem.unavailableDirectoryUris.delete(this.directoryToPick);
    return this.directoryToPick;
  }

  async getDirectoryName(directoryUri: string): Promise<string | null> {
    return this.fileSystem.unavailableDirectoryUris.has(directoryUri) ? null : directoryUri.split('/').at(-1)!;
  }

  async releaseDirectory(directoryUri: string): Promise<void> {
    this.grantedUris.delete(directoryUri);
  }

  async releaseAll(): Promise<void> {
    this.grantedUris.clear();
  }

  openFile(uri: string): Promise<boolean> {
    return this.openLink(uri);
  }

  async openLink(url: string): Promise<boolean> {
    if (this.hasViewer) this.openedUris.push(url);
    return this.hasViewer;
  }
}

export class FakeShareInbox implements ShareInbox {
  readonly events = createNanoEvents<{ itemsAvailable(): void }>();
  private readonly items: SharedItem[] = [];

  /** Simulates the share sheet or "Send to PC". */
  shareItem(item: SharedItem): void {
    this.items.push(item);
    this.events.emit('itemsAvailable');
  }

  async takeItems(): Promise<SharedItem[]> {
    return this.items.splice(0);
  }
}
