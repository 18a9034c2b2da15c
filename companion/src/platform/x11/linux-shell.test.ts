import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LinuxShell } from './linux-shell';

jest.mock('node:child_process');

const WINDOW_URL = 'http://127.0.0.1:4000/token/';
let launches, configDirectory, shell;

function installPrograms(...commands) {
  spawn.mockImplementation((command, commandArguments) => {
    const child = Object.assign(new EventEmitter(), { unref() {} });
    const isInstalled = commands.includes(command);
    if (isInstalled) launches.push([command, ...commandArguments]);
    setImmediate(() => (isInstalled ? child.emit('spawn') : child.emit('error', { code: 'ENOENT' })));
    return child;
  });
}

beforeEach(() => {
  launches = [];
  configDirectory = mkdtempSync(path.join(os.tmpdir(), 'config-'));
  shell = new LinuxShell({ XDG_CONFIG_HOME: configDirectory });
  installPrograms('xdg-open');
});

afterEach(() => rmSync(configDirectory, { recursive: true }));

test('the window opens as an app window of an installed Chromium', async () => {
  installPrograms('google-chrome', 'xdg-open');
  await shell.openWindow(WINDOW_URL);
  expect(launches).toEqual([['google-chrome', `--app=${WINDOW_URL}`, '--window-size=960,640']]);
});

test('the window opens in the default browser without Chromium', async () => {
  await shell.openWindow(WINDOW_URL);
  expect(launches).toEqual([['xdg-open', WINDOW_URL]]);
});

test.each(['file:///tmp/a.desktop', '--help'])('the link %s is refused', async (link) => {
  await expect(shell.openLink(link)).rejects.toThrow();
  expect(launches).toEqual([]);
});

test('showing a file opens its directory and never the file', async () => {
  await shell.showInFileManager(path.join(configDirectory, 'a; b.sh'));
  expect(launches).toEqual([['xdg-open', configDirectory]]);
});

test('the downloads directory follows user-dirs.dirs', () => {
  expect(shell.getDownloadsDirectory()).toBe(path.join(os.homedir(), 'Downloads'));
  writeFileSync(path.join(configDirectory, 'user-dirs.dirs'), 'XDG_DOWNLOAD_DIR="$HOME/Téléchargements"\n');
  expect(shell.getDownloadsDirectory()).toBe(path.join(os.homedir(), 'Téléchargements'));
});
