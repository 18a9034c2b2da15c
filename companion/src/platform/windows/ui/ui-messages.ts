import type { ClipboardContent } from '../../desktop';
import type { Tray } from '../../shell';

export type TrayStatus = Parameters<Tray['setStatus']>[0];
export type TrayCommand = 'open' | 'togglePause' | 'quit';

/** The UI thread's window receives this message after each request: `WM_APP`. */
export const WAKE_MESSAGE = 0x8000;

/** What the main thread can call on the UI thread. */
export interface UiMethods {
  readClipboard(): ClipboardContent | 'busy';
  writeClipboard(text: string): 'written' | 'busy';
  openUri(uri: string): void;
  setTrayStatus(status: TrayStatus): void;
  showApproval(promptId: number, deviceName: string, timeoutMs: number): void;
  showIndicator(promptId: number, deviceName: string): void;
  closePrompt(promptId: number): void;
  showNotice(text: string): void;
  quitThread(): void;
}

export interface UiRequest {
  requestId: number;
  method: keyof UiMethods;
  args: unknown[];
}

export type UiReport =
  | { type: 'ready'; windowHandle: bigint }
  | { type: 'result'; requestId: number; result: unknown }
  | { type: 'error'; requestId: number; error: unknown }
  | { type: 'displayChange' }
  | { type: 'trayCommand'; command: TrayCommand }
  /** Stop on the sharing indicator is an answer too. The prompt stays open until `closePrompt`. */
  | { type: 'promptAnswer'; promptId: number; isAllowed: boolean };
