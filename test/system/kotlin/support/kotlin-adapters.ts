import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { AndroidSocketConnector } from '../../../../phone/src/platform/android/android-socket-connector';
import { createDatagramNetwork } from '../../../../phone/src/platform/android/datagram-network';
import { createFileSystem } from '../../../../phone/src/platform/android/file-system';
import type { NativeModules } from '../../../../phone/src/platform/android/native-modules';
import { startJvmBridge } from './jvm-bridge';

const PARTIAL_SUFFIX = '.part';

/** Stands in for the calls that name files, which need Android. Every byte still passes through the Kotlin streams. */
function createDirectoryStorage(directory: string): Partial<NativeModules['AndroidFileSystem']> {
  const isPartialFile = (uri: string) => uri.endsWith(PARTIAL_SUFFIX);
  return {
    getFileStatus: async (uri) => ({ sizeBytes: (await stat(uri)).size, modifiedAtMs: null }),
    createPartialFile: async () => path.join(directory, randomUUID() + PARTIAL_SUFFIX),
    isPartialFile: async (uri) => isPartialFile(uri),
    async commitPartialFile(uri, fileName) {
      await rename(uri, path.join(directory, fileName));
      return { uri: path.join(directory, fileName), name: `'${fileName}` };
    },
    deletePartialFile: (uri) => rm(uri, { force: true }),
    listPartialFiles: async () =>
      (await readdir(directory)).filter(isPartialFile).map((name) => path.join(directory, name)),
    getDownloadsFreeByteCount: async () => Number.MAX_SAFE_INTEGER,
  };
}

/** The phone's own TypeScript adapters on its own Kotlin classes. A file's URI is its path. */
export async function startKotlinAdapters() {
  const bridge = await startJvmBridge();
  const directory = mkdtempSync(path.join(os.tmpdir(), 'kotlin-files-'));
  const isAsyncDatagramFunction = (name: string) => name === 'open' || name === 'send';
  const storage = createDirectoryStorage(directory);
  return {
    bridge,
    storage,
    directory,
    connector: new AndroidSocketConnector(
      bridge.createModule('webSockets', () => false),
      nodeScheduler,
    ),
    datagramNetwork: createDatagramNetwork(bridge.createModule('datagrams', isAsyncDatagramFunction), () => [
      '127.0.0.1',
    ]),
    fileSystem: createFileSystem(bridge.createModule('files', () => true, storage)),
    async stop() {
      await bridge.stop();
      rmSync(directory, { recursive: true });
    },
  };
}

export type KotlinAdapters = Awaited<ReturnType<typeof startKotlinAdapters>>;
