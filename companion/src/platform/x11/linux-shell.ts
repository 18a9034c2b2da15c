import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import type { Shell } from '../shell';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'microsoft-edge'];
const APP_WINDOW_SIZE = '960,640';

/** Opens things through the XDG tools, and finds directories by the XDG specifications. */
export class LinuxShell implements Shell {
  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  async openWindow(url: string): Promise<void> {
    for (const command of CHROMIUM_COMMANDS) {
      try {
        return await this.launchProgram(command, [`--app=${url}`, `--window-size=${APP_WINDOW_SIZE}`]);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      }
    }
    await this.openLink(url);
  }

  async openLink(url: string): Promise<void> {
    const { protocol, href } = new URL(url);
    if (protocol !== 'http:' && protocol !== 'https:') throw new RangeError(`protocol ${protocol} is not http(s)`);
    await this.launchProgram('xdg-open', [href]);
  }

  /** Opens the parent directory, because `xdg-open` would open the file itself. */
  showInFileManager(filePath: string): Promise<void> {
    return this.launchProgram('xdg-open', [path.dirname(path.resolve(filePath))]);
  }

  getDownloadsDirectory(): string {
    const userDirectoriesPath = path.join(this.getConfigDirectory(), 'user-dirs.dirs');
    const userDirectories = existsSync(userDirectoriesPath) ? readFileSync(userDirectoriesPath, 'utf8') : '';
    const directory = /^XDG_DOWNLOAD_DIR="(.+)"$/m.exec(userDirectories)?.[1] ?? '$HOME/Downloads';
    return path.resolve(directory.replace(/^\$HOME/, () => homedir()));
  }

  getDefaultDataDirectory(): string {
    return path.join(this.getConfigDirectory(), 'pc-mouse-control');
  }

  /** Linux desktops have no such mark. */
  markAsDownloaded(): Promise<void> {
    return Promise.resolve();
  }

  private getConfigDirectory(): string {
    return this.environment.XDG_CONFIG_HOME || path.join(homedir(), '.config');
  }

  private async launchProgram(command: string, commandArguments: string[]): Promise<void> {
    const child = spawn(command, commandArguments, { env: this.environment, detached: true, stdio: 'ignore' });
    await once(child, 'spawn');
    child.unref();
  }
}
