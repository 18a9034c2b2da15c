import { createNanoEvents } from 'nanoevents';
import type { Device, DisplayMetrics } from '../../src/platform/device';

export const DEFAULT_DISPLAY_METRICS: DisplayMetrics = { widthPx: 1080, heightPx: 2400, density: 2.625 };

export class FakeDevice implements Device {
  readonly events: Device['events'] = createNanoEvents();
  readonly activity = createNanoEvents<{ toast(text: string): void }>();
  name = 'Pixel 8';
  isScreenOn = true;
  canWakeScreen = true;
  isLockScreenActive = false;
  clipboardText = '';
  readonly toasts: string[] = [];
  private isAppInForeground = true;

  constructor(private metrics: DisplayMetrics) {}

  setForeground(isInForeground: boolean): void {
    this.isAppInForeground = isInForeground;
    this.events.emit('foregroundChange', isInForeground);
  }

  rotateDisplay(): void {
    this.metrics = { ...this.metrics, widthPx: this.metrics.heightPx, heightPx: this.metrics.widthPx };
    this.events.emit('displayChange', this.metrics);
  }

  getName(): string {
    return this.name;
  }

  getDisplayMetrics(): DisplayMetrics {
    return this.metrics;
  }

  isInForeground(): boolean {
    return this.isAppInForeground;
  }

  isLocked(): boolean {
    return this.isLockScreenActive;
  }

  isInteractive(): boolean {
    return this.isScreenOn;
  }

  wakeScreen(): void {
    if (this.canWakeScreen) this.isScreenOn = true;
  }

  async setClipboardText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  showToast(text: string): void {
    this.toasts.push(text);
    this.activity.emit('toast', text);
  }
}
