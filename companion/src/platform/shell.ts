import type { Emitter } from 'nanoevents';

/** The desktop's launchers. No argument passes through a command interpreter. */
export interface Shell {
  /** Opens `url` as an app window of Edge or Chromium, or else in the default browser. */
  openWindow(url: string): Promise<void>;
  /** Opens an `http:` or `https:` URL in the default browser. */
  openLink(url: string): Promise<void>;
  showInFileManager(path: string): Promise<void>;
  getDownloadsDirectory(): string;
  getDefaultDataDirectory(): string;
  /** Records that the file came from another device (Mark-of-the-Web), where the desktop has such a mark. */
  markAsDownloaded(path: string): Promise<void>;
}

/** Native topmost windows and notifications, which work while the companion's window is closed. */
export interface Prompts {
  /** Resolves to `false` on Deny, on close and when `signal` aborts. Deny has the initial focus. */
  requestViewApproval(deviceName: string, timeoutMs: number, signal: AbortSignal): Promise<boolean>;
  /** Shows an amber strip with a Stop button, and returns the function that hides it. */
  showSharingIndicator(deviceName: string, onStop: () => void): () => void;
  /** Shows a short notice that takes no focus. */
  showNotice(text: string): void;
}

/** Encrypts stored secrets for the signed-in user, where the desktop offers that. */
export interface SecretProtector {
  protectSecret(plaintext: string): string;
  /** Throws when `protectedText` belongs to another user or is damaged. */
  unprotectSecret(protectedText: string): string;
}

export interface Tray {
  readonly events: Emitter<{ open(): void; togglePause(): void; quit(): void }>;
  setStatus(status: { text: string; isPaused: boolean; isControlling: boolean }): void;
}

export interface Autostart {
  isEnabled(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export type FirewallProblem = 'publicProfile' | 'blockRule';

export interface Firewall {
  findProblems(): Promise<FirewallProblem[]>;
  openSettings(problem: FirewallProblem): Promise<void>;
}
