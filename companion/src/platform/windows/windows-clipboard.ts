import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { Clipboard } from '../desktop';
import type { UiThread } from './ui/ui-thread';
import { user32 } from './win32';

const GetClipboardSequenceNumber = user32.func('DWORD __stdcall GetClipboardSequenceNumber()');

/** Clipboard history and clipboard managers hold the clipboard for a moment after each change. */
const RETRY_DELAYS_MS = [10, 20, 40, 80, 160, 320, 640];

async function retryWhileBusy<Result>(accessClipboard: () => Promise<Result | 'busy'>): Promise<Result> {
  let result = await accessClipboard();
  for (const delayMs of RETRY_DELAYS_MS) {
    if (result !== 'busy') break;
    await waitForTimeout(delayMs);
    result = await accessClipboard();
  }
  if (result === 'busy')
    throw new Error(`the clipboard stayed open in another process for ${RETRY_DELAYS_MS.length} retries`);
  return result;
}

/** Access runs on the UI thread, because a read blocks while the clipboard's owner renders its data. */
export function createWindowsClipboard(uiThread: UiThread): Clipboard {
  return {
    getChangeCount: () => GetClipboardSequenceNumber(),
    readText: () => retryWhileBusy(() => uiThread.call('readClipboard')),
    async writeText(text) {
      await retryWhileBusy(() => uiThread.call('writeClipboard', text));
    },
  };
}
