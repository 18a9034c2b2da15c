import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { COMMAND_PATH, STATE_PATH } from '../../src/window/window-api';
import type { CommandResult, WindowCommand, WindowEvent, WindowState } from '../../src/window/window-api';
import { FileUploads } from './file-uploads';

const RECONNECT_DELAY_MS = 1_000;

export interface CompanionSnapshot {
  /** `null` until the first state arrives. */
  state: WindowState | null;
  /** Oldest first. */
  transferRows: TransferRow[];
  /** `false` from a failed connection attempt until a successful one. */
  isConnected: boolean;
}

/** The page's link to the companion: an external store for React, and the sender of commands. */
export class CompanionConnection {
  snapshot: CompanionSnapshot = { state: null, transferRows: [], isConnected: true };
  readonly uploads = new FileUploads((command) => this.sendCommand(command));
  private readonly rowsById = new Map<string, TransferRow>();
  private readonly listeners = new Set<() => void>();

  constructor() {
    this.openSocket();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async sendCommand(command: WindowCommand): Promise<CommandResult> {
    try {
      const response = await fetch(COMMAND_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(command),
      });
      return (await response.json()) as CommandResult;
    } catch {
      return { isSuccess: false, reason: 'unexpectedError' };
    }
  }

  /** A browser can close the socket while the companion keeps running, such as when the PC sleeps. */
  private openSocket(): void {
    const socket = new WebSocket(new URL(STATE_PATH, location.href.replace('http', 'ws')));
    let hasOpened = false;
    socket.onopen = () => {
      hasOpened = true;
      this.rowsById.clear();
      this.updateSnapshot({ isConnected: true });
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => this.handleEvent(JSON.parse(data) as WindowEvent, socket);
    socket.onclose = () => {
      if (!hasOpened) this.updateSnapshot({ isConnected: false });
      setTimeout(() => this.openSocket(), RECONNECT_DELAY_MS);
    };
  }

  private handleEvent(event: WindowEvent, socket: WebSocket): void {
    switch (event.type) {
      case 'state':
        return this.updateSnapshot({ state: event.state });
      case 'uploadRequest':
        return void this.uploads.uploadFile(event.uploadKey, socket);
      case 'transferRows':
        for (const row of event.updatedRows) this.rowsById.set(row.id, row);
        for (const id of event.removedIds) this.rowsById.delete(id);
        this.updateSnapshot({ transferRows: [...this.rowsById.values()] });
    }
  }

  private updateSnapshot(changes: Partial<CompanionSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    for (const listener of this.listeners) listener();
  }
}
