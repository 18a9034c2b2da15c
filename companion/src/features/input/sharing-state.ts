import { createNanoEvents } from 'nanoevents';

export type PointerOwner =
  | { kind: 'local' }
  /** This PC's pointer is on a device. */
  | { kind: 'device'; deviceId: string }
  /** A joined PC's pointer is on this PC. */
  | { kind: 'joinedPc'; hostId: string };

/** A PC never sends and receives input at once, so PCs that are paired both ways cannot form a loop. */
export class SharingState {
  readonly events = createNanoEvents<{ pauseChange(): void; ownerChange(): void }>();
  isPaused = false;
  pointerOwner: PointerOwner = { kind: 'local' };

  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    this.events.emit('pauseChange');
  }

  setPointerOwner(pointerOwner: PointerOwner): void {
    this.pointerOwner = pointerOwner;
    this.events.emit('ownerChange');
  }
}
