import { getDistance, type Point } from '@pc-mouse-control/protocol/geometry';
import { InputSignal, isSamePoint, TouchContact, type Gesture, type GestureContext } from './gesture';
import { getLongPressDurationMs, SEGMENT_DURATION_MS, SETTLE_DURATION_MS } from './gesture';

export const CLICK_MAX_DISTANCE_PX = 8;

/** A finger that follows the cursor while the button is held. Moves that arrive during a stroke are coalesced. */
export class DragGesture implements Gesture {
  private target: Point;
  private hasMoved = false;
  private ending: 'released' | 'aborted' | null = null;
  private readonly signal = new InputSignal();

  constructor(
    private readonly context: GestureContext,
    private readonly start: Point,
  ) {
    this.target = start;
  }

  moveTo(target: Point): void {
    this.target = target;
    this.hasMoved ||= getDistance(this.start, target) > CLICK_MAX_DISTANCE_PX;
    this.signal.notifyInput();
  }

  release(): void {
    this.ending = 'released';
    this.signal.notifyInput();
  }

  /** Lifts the finger where it is, without a fling. */
  abort(): void {
    this.ending = 'aborted';
    this.signal.notifyInput();
  }

  async perform(): Promise<void> {
    const { accessibility, scheduler } = this.context;
    const contact = new TouchContact(accessibility, this.start);
    const touchedAtMs = scheduler.getMonotonicMs();
    await contact.moveTo(this.start, 1);
    while (this.ending === null && !contact.isCancelled) {
      // Android cancels a continuation that neither moves nor lifts.
      if (isSamePoint(contact.position, this.target)) await this.signal.waitForInput();
      else await contact.moveTo(this.target, SEGMENT_DURATION_MS);
    }

    // A finger that has not moved would tap if it lifted before the long-press timeout.
    const heldMs = scheduler.getMonotonicMs() - touchedAtMs;
    const remainingHoldMs = this.hasMoved ? 0 : getLongPressDurationMs(accessibility) - heldMs;
    if (this.ending === 'aborted')
      await contact.liftAt(contact.position, Math.max(SETTLE_DURATION_MS, remainingHoldMs));
    else await contact.liftAt(this.target, Math.max(SEGMENT_DURATION_MS, remainingHoldMs));
  }
}
