import { MAX_PAIRING_ATTEMPTS, PAIRING_LOCKOUT_MS } from '@pc-mouse-control/protocol/limits';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { action, makeObservable, observable } from 'mobx';
import type { SettingsStore } from '../settings/settings-store';

const SECOND_MS = 1_000;

/** The phone's own limit on failed attempts, across all PCs. It also bounds the guesses of a machine posing as one. */
export class PairingLockout {
  /** Counts down once a second; 0 when not locked. */
  remainingSeconds = 0;
  private readonly timer: Timer;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly settings: Pick<SettingsStore, 'values' | 'updateSettings'>,
  ) {
    this.timer = new Timer(scheduler);
    makeObservable<this, 'updateCountdown'>(this, { remainingSeconds: observable, updateCountdown: action });
  }

  /** Continues a lockout from before a restart. Call it after the settings have loaded. */
  resumeLockout(): void {
    // The limit covers a clock that was set back.
    const remainingMs = Math.min(
      this.settings.values.pairingUnlocksAtEpochMs - this.scheduler.getEpochMs(),
      PAIRING_LOCKOUT_MS,
    );
    this.updateCountdown(this.scheduler.getMonotonicMs() + remainingMs);
  }

  /** Returns the attempts left: the lower of the phone's count and the PC's. At 0 the lockout starts. */
  recordFailedAttempt(pcAttemptsLeft = Infinity, pcRetryAfterMs = PAIRING_LOCKOUT_MS): number {
    const failedPairingCount = this.settings.values.failedPairingCount + 1;
    const ownAttemptsLeft = MAX_PAIRING_ATTEMPTS - failedPairingCount;
    if (ownAttemptsLeft === 0) {
      this.startLockout(PAIRING_LOCKOUT_MS, 0);
    } else if (pcAttemptsLeft === 0) {
      // The phone's count stays, so that a short `pcRetryAfterMs` cannot renew the attempts.
      this.startLockout(Math.min(pcRetryAfterMs, PAIRING_LOCKOUT_MS), failedPairingCount);
    } else {
      void this.settings.updateSettings({ failedPairingCount });
    }
    return Math.min(ownAttemptsLeft, pcAttemptsLeft);
  }

  resetAttempts(): void {
    if (this.settings.values.failedPairingCount > 0) void this.settings.updateSettings({ failedPairingCount: 0 });
  }

  dispose(): void {
    this.timer.cancel();
  }

  private startLockout(durationMs: number, failedPairingCount: number): void {
    const pairingUnlocksAtEpochMs = this.scheduler.getEpochMs() + durationMs;
    void this.settings.updateSettings({ failedPairingCount, pairingUnlocksAtEpochMs });
    this.updateCountdown(this.scheduler.getMonotonicMs() + durationMs);
  }

  private updateCountdown(endsAtMs: number): void {
    const remainingMs = Math.max(0, endsAtMs - this.scheduler.getMonotonicMs());
    this.remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
    if (remainingMs > 0) this.timer.start(remainingMs % SECOND_MS || SECOND_MS, () => this.updateCountdown(endsAtMs));
  }
}
