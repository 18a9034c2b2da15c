import { createNanoEvents } from 'nanoevents';
import {
  MAX_PAIRING_ATTEMPTS,
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_LOCKOUT_MS,
  PAIRING_OPEN_DURATION_MS,
} from '../limits';
import type { GetRandomBytes } from '../random';
import { Timer, type Scheduler } from '../scheduler';
import { createPairingCode } from './pairing-code';

/** Times are epoch milliseconds. Each code has its own state object, so identity tells whether it is still valid. */
export type PairingCodeState =
  { kind: 'closed' } | { kind: 'open'; code: string; expiresAt: number } | { kind: 'locked'; unlocksAt: number };

/** The PC's pairing code: its expiry, its attempt count across all connections, and the lockout. */
export class PairingCodeIssuer {
  readonly events = createNanoEvents<{ change(state: PairingCodeState): void }>();
  state: PairingCodeState = { kind: 'closed' };
  private failedAttemptCount = 0;
  private closesAtMs = -Infinity;
  private lockoutEndsAtMs = -Infinity;
  private readonly timer: Timer;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly getRandomBytes: GetRandomBytes,
  ) {
    this.timer = new Timer(scheduler);
  }

  get remainingLockoutMs(): number {
    return Math.max(0, Math.ceil(this.lockoutEndsAtMs - this.scheduler.getMonotonicMs()));
  }

  /** Issues a new code, and renews it for `PAIRING_OPEN_DURATION_MS`. A lockout runs to its end first. */
  open(): void {
    this.closesAtMs = this.scheduler.getMonotonicMs() + PAIRING_OPEN_DURATION_MS;
    this.advanceState();
  }

  close(): void {
    this.timer.cancel();
    this.setState({ kind: 'closed' });
  }

  /** Returns the attempts left for the current code. */
  recordFailedAttempt(): number {
    const attemptsLeft = MAX_PAIRING_ATTEMPTS - ++this.failedAttemptCount;
    if (attemptsLeft === 0) {
      this.lockoutEndsAtMs = this.scheduler.getMonotonicMs() + PAIRING_LOCKOUT_MS;
      this.advanceState();
    }
    return attemptsLeft;
  }

  private advanceState(): void {
    const lockoutMs = this.remainingLockoutMs;
    const lifetimeMs = Math.min(PAIRING_CODE_LIFETIME_MS, this.closesAtMs - this.scheduler.getMonotonicMs());
    const epochMs = this.scheduler.getEpochMs();
    if (lockoutMs > 0) {
      this.timer.start(lockoutMs, () => this.advanceState());
      this.setState({ kind: 'locked', unlocksAt: epochMs + lockoutMs });
    } else if (lifetimeMs > 0) {
      this.failedAttemptCount = 0;
      this.timer.start(lifetimeMs, () => this.advanceState());
      this.setState({ kind: 'open', code: createPairingCode(this.getRandomBytes), expiresAt: epochMs + lifetimeMs });
    } else {
      this.close();
    }
  }

  private setState(state: PairingCodeState): void {
    this.state = state;
    this.events.emit('change', state);
  }
}
