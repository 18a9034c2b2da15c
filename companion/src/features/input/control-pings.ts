import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';

/** A pointer that rests near an edge for longer no longer keeps the phone's radio awake. */
export const PING_LINGER_MS = 5_000;

/** Runs one device's control pings while it has the pointer, and while the pointer moves near its zone. */
export class ControlPings {
  private hasPointer = false;
  private lastActivityAtMs = -Infinity;
  private readonly lingerTimer: Timer;

  constructor(
    private readonly session: ServerSession,
    private readonly scheduler: Scheduler,
  ) {
    this.lingerTimer = new Timer(scheduler);
    session.events.on('close', () => this.lingerTimer.cancel());
  }

  recordNearbyMotion(): void {
    this.lastActivityAtMs = this.scheduler.getMonotonicMs();
    if (!this.lingerTimer.isPending) this.updatePings();
  }

  setHasPointer(hasPointer: boolean): void {
    this.hasPointer = hasPointer;
    this.recordNearbyMotion();
  }

  private updatePings(): void {
    const remainingMs = this.lastActivityAtMs + PING_LINGER_MS - this.scheduler.getMonotonicMs();
    const isLingering = remainingMs > 0 && this.session.channel.isOpen;
    this.session.setControlPings(this.hasPointer || isLingering);
    if (isLingering) this.lingerTimer.start(remainingMs, () => this.updatePings());
  }
}
