import { createNanoEvents } from 'nanoevents';
import path from 'node:path';
import type {
  Autostart,
  Firewall,
  FirewallProblem,
  Prompts,
  SecretProtector,
  Shell,
  Tray,
} from '../../src/platform/shell';

const PROTECTED_PREFIX = 'protected:';

export class FakeShell implements Shell {
  readonly openedWindowUrls: string[] = [];
  readonly openedLinks: string[] = [];
  readonly shownPaths: string[] = [];
  readonly markedPaths: string[] = [];

  constructor(private readonly homeDirectory: string) {}

  async openWindow(url: string): Promise<void> {
    this.openedWindowUrls.push(url);
  }

  async openLink(url: string): Promise<void> {
    this.openedLinks.push(url);
  }

  async showInFileManager(filePath: string): Promise<void> {
    this.shownPaths.push(filePath);
  }

  getDownloadsDirectory(): string {
    return path.join(this.homeDirectory, 'Downloads');
  }

  getDefaultDataDirectory(): string {
    return path.join(this.homeDirectory, 'data');
  }

  async markAsDownloaded(filePath: string): Promise<void> {
    this.markedPaths.push(filePath);
  }
}

export class FakePrompts implements Prompts {
  readonly events = createNanoEvents<{ notice(text: string): void }>();
  readonly notices: string[] = [];
  approvalPromptCount = 0;
  /** The prompt on screen. */
  approvalPrompt: { deviceName: string; answer(isApproved: boolean): void } | null = null;
  sharingIndicator: { deviceName: string; stop(): void } | null = null;

  requestViewApproval(deviceName: string, _timeoutMs: number, signal: AbortSignal): Promise<boolean> {
    this.approvalPromptCount += 1;
    return new Promise((resolve) => {
      const answer = (isApproved: boolean): void => {
        if (this.approvalPrompt?.answer === answer) this.approvalPrompt = null;
        resolve(isApproved);
      };
      this.approvalPrompt = { deviceName, answer };
      signal.addEventListener('abort', () => answer(false));
    });
  }

  showSharingIndicator(deviceName: string, onStop: () => void): () => void {
    this.sharingIndicator = { deviceName, stop: onStop };
    return () => (this.sharingIndicator = null);
  }

  showNotice(text: string): void {
    this.notices.push(text);
    this.events.emit('notice', text);
  }
}

/** An encoding, not encryption: it only lets tests see whether a secret passed through the protector. */
export class FakeSecretProtector implements SecretProtector {
  protectSecret(plaintext: string): string {
    return PROTECTED_PREFIX + Buffer.from(plaintext).toString('base64');
  }

  unprotectSecret(protectedText: string): string {
    if (!protectedText.startsWith(PROTECTED_PREFIX))
      throw new Error(`protectedText lacks the prefix ${PROTECTED_PREFIX}`);
    return Buffer.from(protectedText.slice(PROTECTED_PREFIX.length), 'base64').toString();
  }
}

export class FakeTray implements Tray {
  readonly events: Tray['events'] = createNanoEvents();
  status: Parameters<Tray['setStatus']>[0] | null = null;

  setStatus(status: Parameters<Tray['setStatus']>[0]): void {
    this.status = status;
  }
}

export class FakeAutostart implements Autostart {
  private isRegistered = false;

  async isEnabled(): Promise<boolean> {
    return this.isRegistered;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isRegistered = isEnabled;
  }
}

export class FakeFirewall implements Firewall {
  problems: FirewallProblem[] = [];
  readonly openedSettings: FirewallProblem[] = [];

  async findProblems(): Promise<FirewallProblem[]> {
    return this.problems;
  }

  async openSettings(problem: FirewallProblem): Promise<void> {
    this.openedSettings.push(problem);
  }
}
