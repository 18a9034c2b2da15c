import { MAX_FILES_PER_COMMAND } from '../../src/features/transfer/transfer-commands';
import {
  MAX_SOCKET_UPLOAD_BYTES,
  UPLOAD_PATH_PREFIX,
  type CommandResult,
  type WindowCommand,
} from '../../src/window/window-api';

/** The files that the user chose in this page. A browser gives no path, so the companion requests each one when it is due. */
export class FileUploads {
  private readonly windowId = crypto.randomUUID();
  private readonly filesByKey = new Map<string, File>();

  constructor(private readonly sendCommand: (command: WindowCommand) => Promise<CommandResult>) {}

  get hasOfferedFiles(): boolean {
    return this.filesByKey.size > 0;
  }

  async offerFiles(peerId: string, chosenFiles: File[]): Promise<CommandResult> {
    for (let index = 0; index < chosenFiles.length; index += MAX_FILES_PER_COMMAND) {
      const files = chosenFiles.slice(index, index + MAX_FILES_PER_COMMAND).map((file) => {
        const key = crypto.randomUUID();
        this.filesByKey.set(key, file);
        return { key, name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified };
      });
      const result = await this.sendCommand({ type: 'sendFiles', peerId, windowId: this.windowId, files });
      if (!result.isSuccess) return result;
    }
    return { isSuccess: true };
  }

  /** Ignores a `key` that belongs to another window. */
  async uploadFile(key: string, socket: WebSocket): Promise<void> {
    const file = this.filesByKey.get(key);
    if (file === undefined) return;
    try {
      if (file.size <= MAX_SOCKET_UPLOAD_BYTES) socket.send(await new Blob([`${key}\n`, file]).arrayBuffer());
      else await fetch(UPLOAD_PATH_PREFIX + key, { method: 'POST', body: file });
    } catch {
      // The companion also aborts an upload to cancel or pause it, so only a failed read is the file's fault.
      await file
        .slice(0, 1)
        .arrayBuffer()
        .catch(() => this.sendCommand({ type: 'reportUnreadableFile', key }));
    }
  }
}
