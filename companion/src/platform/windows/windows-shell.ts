import koffi from 'koffi';
import { existsSync } from 'node:fs';
import { stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Shell } from '../shell';
import { HKEY_CURRENT_USER, HKEY_LOCAL_MACHINE, readRegistryString } from './registry';
import { getSystemProgramPath, launchProgram } from './system-programs';
import type { UiThread } from './ui/ui-thread';
import { createWin32Error, ole32, shell32, type Handle, type Out } from './win32';

const FOLDERID_Downloads = {
  Data1: 0x374de290,
  Data2: 0x123f,
  Data3: 0x4565,
  Data4: [0x91, 0x64, 0x39, 0xc4, 0x92, 0x5e, 0x46, 0x7b],
};
const FOLDERID_LocalAppData = {
  Data1: 0xf1b32785,
  Data2: 0x6fba,
  Data3: 0x4fcf,
  Data4: [0x9d, 0x55, 0x7b, 0x8e, 0x7f, 0x15, 0x70, 0x91],
};
const KF_FLAG_DONT_VERIFY = 0x4000;
const APP_PATHS_KEY = 'Software\\Microsoft\\Windows\\CurrentVersion\\App Paths';
const APP_WINDOW_BROWSERS = ['msedge.exe', 'chrome.exe'];
const INTERNET_ZONE_MARK = '[ZoneTransfer]\r\nZoneId=3\r\n';
/** How FAT, exFAT and some network shares reject an alternate data stream. */
const UNSUPPORTED_STREAM_ERROR_CODES = ['ENOENT', 'EINVAL', 'ENOTSUP'];

const SHGetKnownFolderPath = shell32.func(
  'LONG __stdcall SHGetKnownFolderPath(const GUID *, DWORD, HANDLE, _Out_ void **)',
);
const CoTaskMemFree = ole32.func('void __stdcall CoTaskMemFree(void *)');

function getKnownFolderPath(folderId: typeof FOLDERID_Downloads): string {
  const buffer: Out<Handle> = [null];
  const result: number = SHGetKnownFolderPath(folderId, KF_FLAG_DONT_VERIFY, null, buffer);
  try {
    if (result !== 0) throw createWin32Error('SHGetKnownFolderPath', result);
    return koffi.decode.string16(buffer[0]);
  } finally {
    CoTaskMemFree(buffer[0]);
  }
}

function findAppWindowBrowser(): string | undefined {
  return APP_WINDOW_BROWSERS.flatMap((fileName) =>
    [HKEY_CURRENT_USER, HKEY_LOCAL_MACHINE].map(
      (root) => readRegistryString({ root, key: `${APP_PATHS_KEY}\\${fileName}`, name: '' })?.replaceAll('"', '') ?? '',
    ),
  ).find((programPath) => existsSync(programPath));
}

/** `ShellExecuteW` runs whatever else it is given. */
function normalizeWebUrl(url: string): string {
  const { protocol, href } = new URL(url);
  if (protocol !== 'http:' && protocol !== 'https:') throw new TypeError(`url has the unsupported scheme ${protocol}`);
  return href;
}

async function showInFileManager(filePath: string): Promise<void> {
  if (filePath.includes('"')) throw new TypeError('filePath contains a double quote');
  // Explorer parses its own command line, and needs the quotes around the path alone.
  await launchProgram(getSystemProgramPath('explorer.exe'), [`/select,"${path.resolve(filePath)}"`], {
    windowsVerbatimArguments: true,
  });
}

async function markAsDownloaded(filePath: string): Promise<void> {
  const { atime, mtime } = await stat(filePath);
  try {
    await writeFile(`${filePath}:Zone.Identifier`, INTERNET_ZONE_MARK);
  } catch (error) {
    if (UNSUPPORTED_STREAM_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) return;
    throw error;
  }
  // Writing any stream of a file changes the file's modification time.
  await utimes(filePath, atime, mtime);
}

export function createWindowsShell(uiThread: UiThread): Shell {
  async function openLink(url: string): Promise<void> {
    await uiThread.call('openUri', normalizeWebUrl(url));
  }
  return {
    openLink,
    async openWindow(url) {
      const browserPath = findAppWindowBrowser();
      if (browserPath === undefined) await openLink(url);
      else await launchProgram(browserPath, [`--app=${normalizeWebUrl(url)}`, '--window-size=960,640']);
    },
    showInFileManager,
    markAsDownloaded,
    getDownloadsDirectory: () => getKnownFolderPath(FOLDERID_Downloads),
    getDefaultDataDirectory: () => path.join(getKnownFolderPath(FOLDERID_LocalAppData), 'Pc Mouse Control'),
  };
}
