import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { CompanionPlatform } from '../../src/platform/companion-platform';
import { FakeClipboard, FakeDesktop } from './fake-desktop';
import { FakeInputCapture, FakeInputInjector } from './fake-input';
import { FakeAutostart, FakeFirewall, FakePrompts, FakeSecretProtector, FakeShell, FakeTray } from './fake-shell';

export interface FakePlatform extends CompanionPlatform {
  desktop: FakeDesktop;
  capture: FakeInputCapture;
  injector: FakeInputInjector;
  clipboard: FakeClipboard;
  shell: FakeShell;
  prompts: FakePrompts;
  tray: FakeTray;
  autostart: FakeAutostart;
  firewall: FakeFirewall;
}

/** The default data directory and Downloads are inside `homeDirectory`. */
export function createFakePlatform(scheduler: Scheduler, homeDirectory: string): FakePlatform {
  const desktop = new FakeDesktop();
  const capture = new FakeInputCapture(desktop, scheduler);
  return {
    desktop,
    capture,
    injector: new FakeInputInjector(),
    clipboard: new FakeClipboard(),
    shell: new FakeShell(homeDirectory),
    prompts: new FakePrompts(),
    secretProtector: new FakeSecretProtector(),
    tray: new FakeTray(),
    autostart: new FakeAutostart(),
    firewall: new FakeFirewall(),
    close: async () => capture.stopCapture(capture.position),
  };
}
