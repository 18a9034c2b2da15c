import type { Emitter } from 'nanoevents';

export interface DisplayMetrics {
  /** The full display in the current rotation, including system bars and cutouts. */
  widthPx: number;
  heightPx: number;
  /** Pixels per dp. */
  density: number;
}

export interface Device {
  readonly events: Emitter<{
    displayChange(metrics: DisplayMetrics): void;
    foregroundChange(isInForeground: boolean): void;
  }>;
  getName(): string;
  getDisplayMetrics(): DisplayMetrics;
  /** Whether one of this app's activities is resumed. */
  isInForeground(): boolean;
  /** Whether a lock screen that needs a PIN, pattern or password is active. */
  isLocked(): boolean;
  /** Whether the screen is on. */
  isInteractive(): boolean;
  /** Asks Android to turn the screen on, which some phones ignore. */
  wakeScreen(): void;
  setClipboardText(text: string): Promise<void>;
  /** Shows a system toast, which is visible over other apps. */
  showToast(text: string): void;
}
