/** Raw input can arrive before the hook call of the same event. It also limits the checks to one per interval. */
const CHECK_DELAY_MS = 1_000;

export interface HookMonitorDependencies {
  setRawInputEnabled(isEnabled: boolean): void;
  /** Requests one call of `handleTimeout`. */
  startTimeout(delayMs: number): void;
  restoreHooks(): void;
}

/**
 * Windows removes a hook that answered too slowly, and tells nobody. Raw input does not depend on hooks, so mouse
 * activity that only raw input saw reveals the removal. Nothing runs while the mouse is still.
 */
export class HookMonitor {
  private isWaitingForRawInput = false;
  private hasHookRun = false;

  constructor(private readonly dependencies: HookMonitorDependencies) {}

  start(): void {
    this.hasHookRun = false;
    this.isWaitingForRawInput = true;
    this.dependencies.setRawInputEnabled(true);
  }

  handleHookCall(): void {
    this.hasHookRun = true;
  }

  handleRawInput(): void {
    if (!this.isWaitingForRawInput) return;
    this.isWaitingForRawInput = false;
    this.dependencies.setRawInputEnabled(false);
    this.dependencies.startTimeout(CHECK_DELAY_MS);
  }

  handleTimeout(): void {
    if (!this.hasHookRun) this.dependencies.restoreHooks();
    this.start();
  }
}
