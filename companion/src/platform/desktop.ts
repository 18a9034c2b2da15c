import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Emitter } from 'nanoevents';

export interface Monitor {
  /** Stable across restarts while the monitor stays on its connector. */
  id: string;
  name: string;
  /** Physical pixels in desktop coordinates, which can be negative. */
  bounds: Rectangle;
  /** 1 at 100%. */
  scaleFactor: number;
  isPrimary: boolean;
}

export interface Desktop {
  readonly events: Emitter<{ monitorsChange(): void }>;
  /** Never empty. */
  getMonitors(): Monitor[];
  isFullScreenAppInFront(): boolean;
  /** Whether a lock screen or secure desktop has the input. */
  isScreenLocked(): boolean;
}

export type ClipboardContent = { kind: 'text'; text: string } | { kind: 'empty' } | { kind: 'tooLarge' };

/** Text only. Lines end in `\n` on this side of the interface. */
export interface Clipboard {
  /** Text over `MAX_TEXT_LENGTH` is `tooLarge`; any other format is `empty`. */
  readText(): Promise<ClipboardContent>;
  writeText(text: string): Promise<void>;
  /** Changes whenever another program sets the clipboard, to any format and even to equal content. */
  getChangeCount(): number;
}
