import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { createNanoEvents } from 'nanoevents';
import { WebSocket } from 'ws';
import { sendWindowCommand } from '../../companion/src/window/send-window-command';
import { STATE_PATH } from '../../companion/src/window/window-api';
import type { CommandResult, WindowCommand, WindowEvent, WindowState } from '../../companion/src/window/window-api';
import { waitUntil } from './wait-until';

/** Uses the window's API as the window does. It counts as an open window from the first read until `close`. */
export class WindowClient {
  readonly events = createNanoEvents<{ event(event: WindowEvent): void }>();
  private webSocket: WebSocket | null = null;
  private state: WindowState | null = null;
  private readonly rowsById = new Map<string, TransferRow>();

  constructor(readonly url: string) {}

  sendCommand(command: WindowCommand): Promise<CommandResult> {
    return sendWindowCommand(this.url, command);
  }

  /** Like `sendCommand`, and throws on failure. */
  async runCommand(command: WindowCommand): Promise<void> {
    const result = await this.sendCommand(command);
    if (!result.isSuccess) throw new Error(`command ${command.type} failed: ${JSON.stringify(result)}`);
  }

  /** Returns the latest pushed state, which can be about 100 ms old. */
  getState(): Promise<WindowState> {
    return this.waitForState(() => true);
  }

  waitForState(predicate: (state: WindowState) => unknown, timeoutMs?: number): Promise<WindowState> {
    this.webSocket ??= this.openWebSocket();
    return waitUntil(() => {
      if (this.state !== null && predicate(this.state)) return this.state;
      throw new Error(`window state does not match ${predicate}: ${JSON.stringify(this.state)}`);
    }, timeoutMs);
  }

  /** Oldest first. */
  async getTransferRows(): Promise<TransferRow[]> {
    await this.getState();
    return [...this.rowsById.values()];
  }

  /** Needs an earlier `getState`. */
  sendSocketUpload(key: string, bytes: Buffer): void {
    this.webSocket?.send(Buffer.concat([Buffer.from(`${key}\n`), bytes]));
  }

  close(): void {
    this.webSocket?.terminate();
    this.webSocket = null;
    this.state = null;
    this.rowsById.clear();
  }

  private openWebSocket(): WebSocket {
    const url = new URL(STATE_PATH, this.url);
    const webSocket = new WebSocket(url, { origin: url.origin });
    // A missing state is reported by `waitForState`.
    webSocket.on('error', () => undefined);
    webSocket.on('message', (data) => this.handleEvent(JSON.parse(data.toString()) as WindowEvent));
    return webSocket;
  }

  private handleEvent(event: WindowEvent): void {
    if (event.type === 'state') this.state = event.state;
    if (event.type === 'transferRows') {
      for (const row of event.updatedRows) this.rowsById.set(row.id, row);
      for (const id of event.removedIds) this.rowsById.delete(id);
    }
    this.events.emit('event', event);
  }
}
