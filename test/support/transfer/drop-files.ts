import { randomUUID } from 'node:crypto';
import { createReadStream, readFileSync, statSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { MAX_SOCKET_UPLOAD_BYTES, UPLOAD_PATH_PREFIX } from '../../../companion/src/window/window-api';
import type { WindowClient } from '../window-client';

const UPLOAD_BLOCK_BYTES = 1024 * 1024;

function uploadFile(window: WindowClient, key: string, filePath: string): void {
  const { size } = statSync(filePath);
  if (size <= MAX_SOCKET_UPLOAD_BYTES) return window.sendSocketUpload(key, readFileSync(filePath));
  const url = new URL(UPLOAD_PATH_PREFIX + key, window.url);
  const headers = { Origin: url.origin, 'Content-Length': size };
  const request = http.request(url, { method: 'POST', headers }, (response) => response.resume());
  // The window ignores upload errors too: the transfer's row reports them.
  request.on('error', () => undefined);
  pipeline(createReadStream(filePath, { highWaterMark: UPLOAD_BLOCK_BYTES }), request, () => undefined);
}

/** Does what the companion's window does with dropped files, for the first paired device. */
export async function dropFiles(window: WindowClient, filePaths: string[]): Promise<void> {
  const { transferPeers } = await window.waitForState((state) => state.transferPeers.length > 0);
  const pathsByKey = new Map<string, string>(filePaths.map((filePath) => [randomUUID(), filePath]));
  window.events.on('event', (event) => {
    if (event.type === 'uploadRequest' && pathsByKey.has(event.uploadKey)) {
      uploadFile(window, event.uploadKey, pathsByKey.get(event.uploadKey)!);
    }
  });
  const files = [...pathsByKey].map(([key, filePath]) => {
    const { size, mtimeMs } = statSync(filePath);
    return { key, name: path.basename(filePath), sizeBytes: size, modifiedAtMs: Math.round(mtimeMs) };
  });
  await window.runCommand({ type: 'sendFiles', peerId: transferPeers[0]!.peerId, windowId: randomUUID(), files });
}
