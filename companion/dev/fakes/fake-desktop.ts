import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { createNanoEvents } from 'nanoevents';
import type { Clipboard, ClipboardContent, Desktop, Monitor } from '../../src/platform/desktop';

/** The monitor at the origin is the primary one. */
export function createMonitor(id: string, bounds: Rectangle, scaleFactor = 1): Monitor {
  return { id, name: id, bounds, scaleFactor, isPrimary: bounds.x === 0 && bounds.y === 0 };
}

export class FakeDesktop implements Desktop {
  readonly events: Desktop['events'] = createNanoEvents();
  isFullScreen = false;
  isLocked = false;
  private monitors = [createMonitor('Display 1', { x: 0, y: 0, width: 1920, height: 1080 })];

  getMonitors(): Monitor[] {
    return this.monitors;
  }

  setMonitors(monitors: Monitor[]): void {
    this.monitors = monitors;
    this.events.emit('monitorsChange');
  }

  isFullScreenAppInFront(): boolean {
    return this.isFullScreen;
  }

  isScreenLocked(): boolean {
    return this.isLocked;
  }
}

export class FakeClipboard implements Clipboard {
  readCount = 0;
  private content = '';
  private changeCount = 0;

  get text(): string {
    return this.content;
  }

  set text(text: string) {
    this.content = text;
    this.changeCount += 1;
  }

  getChangeCount(): number {
    return this.changeCount;
  }

  async readText(): Promise<ClipboardContent> {
    this.readCount += 1;
    if (this.text === '') return { kind: 'empty' };
    return this.text.length > MAX_TEXT_LENGTH ? { kind: 'tooLarge' } : { kind: 'text', text: this.text };
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}
