import type { Clipboard, Desktop } from './desktop';
import type { InputCapture, InputInjector } from './input';
import type { Autostart, Firewall, Prompts, SecretProtector, Shell, Tray } from './shell';

/** Everything that the companion needs from the desktop. `null` marks a capability that the desktop lacks. */
export interface CompanionPlatform {
  desktop: Desktop;
  capture: InputCapture;
  injector: InputInjector;
  clipboard: Clipboard;
  shell: Shell;
  prompts: Prompts;
  secretProtector: SecretProtector;
  tray: Tray | null;
  autostart: Autostart | null;
  firewall: Firewall | null;
  /** Ends any capture and releases every native resource. */
  close(): Promise<void>;
}

/** The desktop cannot run the companion. The message is for users and names the cause. */
export class UnsupportedDesktopError extends Error {}
