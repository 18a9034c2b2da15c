import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';

export const MAX_PROMPTS_PER_WINDOW = 3;
export const PROMPT_WINDOW_MS = 60_000;

/** Limits the unapproved prompts that one device can raise, across its connections. */
export class PromptLimiter {
  private readonly promptTimesByDeviceId = new Map<string, number[]>();

  constructor(private readonly scheduler: Scheduler) {}

  /** Counts a prompt and returns `true`, unless the device is over the limit. */
  admitPrompt(deviceId: string): boolean {
    const nowMs = this.scheduler.getMonotonicMs();
    const promptTimesMs = this.promptTimesByDeviceId.get(deviceId) ?? [];
    const recentTimesMs = promptTimesMs.filter((timeMs) => nowMs - timeMs < PROMPT_WINDOW_MS);
    if (recentTimesMs.length >= MAX_PROMPTS_PER_WINDOW) return false;
    this.promptTimesByDeviceId.set(deviceId, [...recentTimesMs, nowMs]);
    return true;
  }

  resetDevice(deviceId: string): void {
    this.promptTimesByDeviceId.delete(deviceId);
  }
}
