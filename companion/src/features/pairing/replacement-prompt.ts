import { REPLACEMENT_CONFIRMATION_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';

export interface PendingReplacement {
  deviceId: string;
  oldName: string;
  newName: string;
  expiresAtEpochMs: number;
}

/** Asks the user whether a new pairing may replace a stored one. No answer means no. */
export class ReplacementPrompt {
  readonly events = createNanoEvents<{ change(): void }>();
  pendingReplacement: PendingReplacement | null = null;
  private resolveAnswer: ((isAllowed: boolean) => void) | null = null;
  private readonly timer: Timer;

  constructor(private readonly scheduler: Scheduler) {
    this.timer = new Timer(scheduler);
  }

  /** Declines any earlier request. */
  requestConfirmation(request: Omit<PendingReplacement, 'expiresAtEpochMs'>): Promise<boolean> {
    this.resolveAnswer?.(false);
    const expiresAtEpochMs = this.scheduler.getEpochMs() + REPLACEMENT_CONFIRMATION_TIMEOUT_MS;
    this.pendingReplacement = { ...request, expiresAtEpochMs };
    this.timer.start(REPLACEMENT_CONFIRMATION_TIMEOUT_MS, () => this.answerRequest(request.deviceId, false));
    return new Promise((resolve) => {
      this.resolveAnswer = resolve;
      this.events.emit('change');
    });
  }

  answerRequest(deviceId: string, isAllowed: boolean): void {
    if (this.pendingReplacement?.deviceId !== deviceId) return;
    this.timer.cancel();
    this.resolveAnswer?.(isAllowed);
    this.resolveAnswer = null;
    this.pendingReplacement = null;
    this.events.emit('change');
  }
}
