import type { PeerLink } from '../connection/peer-link';
import { OPPOSITE_EDGE, type Edge, type Point, type Rectangle } from '../geometry';
import { RECEIVER_SILENCE_TIMEOUT_MS } from '../limits';
import type { ControlUnavailableReason, MouseButton } from '../messages/input';
import type { KeyMessage, Message, MessageOfType } from '../messages/message';
import { Timer, type Scheduler } from '../scheduler';
import { CursorPosition } from './cursor-position';

/** The device that the PC's mouse and keyboard control: the phone, or a PC that joined. Positions are pixels. */
export interface InputSink {
  getUnavailableReason(): ControlUnavailableReason | null;
  /** The PC screen edge where this device sits. */
  getEdge(): Edge;
  getScreens(): Rectangle[];
  getCursorSpeed(): number;
  /** An `edgeEnter` was answered with `controlUnavailable`. */
  handleRefusal(reason: ControlUnavailableReason): void;
  beginControl(position: Point): void;
  /** Must release every held key and button. Follows each `beginControl` exactly once. */
  endControl(): void;
  moveCursor(position: Point): void;
  /** Presses and releases of one button alternate. */
  setButton(button: MouseButton, isDown: boolean): void;
  scrollWheel(dx: number, dy: number): void;
  /** Outside control, only a key without `down` arrives, which holds nothing. */
  handleKey(key: KeyMessage): void;
  performAction(action: 'back' | 'home'): void;
}

interface Crossing {
  crossingId: MessageOfType<'edgeEnter'>['crossingId'];
  cursor: CursorPosition;
  heldButtons: Set<MouseButton>;
}

/** Applies one link's input to `sink`, and owns the crossing: entry, cursor bounds, exit and the silence timeout. */
export class InputReceiver {
  private crossing: Crossing | null = null;
  /** Set by the silence timeout: input that was delayed in the network is stale until the next `edgeEnter`. */
  private isDroppingInput = false;
  private readonly silenceTimer: Timer;

  constructor(
    private readonly link: PeerLink,
    private readonly sink: InputSink,
    private readonly scheduler: Scheduler,
  ) {
    this.silenceTimer = new Timer(scheduler);
    link.sessionChannel.events.on('message', (message) => this.handleMessage(message));
    link.sessionChannel.events.on('close', () => this.endCrossing());
  }

  get hasPointer(): boolean {
    return this.crossing !== null;
  }

  /** Call when `sink.getUnavailableReason()` may have changed: returns the pointer if there is a reason. */
  checkAvailability(): void {
    const reason = this.sink.getUnavailableReason();
    if (this.crossing === null || reason === null) return;
    this.link.sessionChannel.send({ t: 'controlUnavailable', reason, crossingId: this.crossing.crossingId });
    this.endCrossing();
  }

  /** Call when `sink.getScreens()` changed: the cursor keeps its relative position. */
  updateScreens(): void {
    if (this.crossing === null) return;
    this.crossing.cursor = new CursorPosition(this.sink.getScreens(), this.crossing.cursor.fraction);
    this.sink.moveCursor(this.crossing.cursor.pixel);
  }

  private handleMessage(message: Message): void {
    if (message.t === 'edgeEnter') this.beginCrossing(message);
    else if (this.crossing !== null) this.handleCrossingMessage(this.crossing, message);
    else if (!this.isDroppingInput) this.handleStatelessInput(message);
  }

  private handleCrossingMessage(crossing: Crossing, message: Message): void {
    switch (message.t) {
      case 'move':
        return this.moveCursor(crossing, message.dx, message.dy);
      case 'button':
        if (crossing.heldButtons.has(message.b) === message.down) return;
        if (message.down) crossing.heldButtons.add(message.b);
        else crossing.heldButtons.delete(message.b);
        return this.sink.setButton(message.b, message.down);
      case 'scroll':
        return this.sink.scrollWheel(message.dx ?? 0, message.dy);
      case 'key':
        return this.sink.handleKey(message);
      case 'action':
        return this.sink.performAction(message.a);
      case 'edgeLeave':
        if (message.crossingId === undefined || message.crossingId === crossing.crossingId) this.endCrossing();
    }
  }

  private handleStatelessInput(message: Message): void {
    const isStateless = message.t === 'action' || (message.t === 'key' && message.down === undefined);
    if (!isStateless || this.refuseIfUnavailable(undefined)) return;
    if (message.t === 'action') this.sink.performAction(message.a);
    else this.sink.handleKey(message);
  }

  private refuseIfUnavailable(crossingId: Crossing['crossingId']): boolean {
    const reason = this.sink.getUnavailableReason();
    if (reason === null) return false;
    this.link.sessionChannel.send({ t: 'controlUnavailable', reason, crossingId });
    this.sink.handleRefusal(reason);
    return true;
  }

  private beginCrossing({ x, y, crossingId }: MessageOfType<'edgeEnter'>): void {
    this.endCrossing();
    this.isDroppingInput = false;
    if (this.refuseIfUnavailable(crossingId)) return;
    const cursor = new CursorPosition(this.sink.getScreens(), { x, y });
    this.crossing = { crossingId, cursor, heldButtons: new Set() };
    if (this.link.capabilities.hasControlPings) this.checkSilence(this.crossing);
    this.sink.beginControl(cursor.pixel);
  }

  private moveCursor(crossing: Crossing, dx: number, dy: number): void {
    const speed = this.sink.getCursorSpeed();
    const blockingEdges = crossing.cursor.moveBy(dx * speed, dy * speed);
    const isAtExit = blockingEdges.length > 0 && blockingEdges.includes(OPPOSITE_EDGE[this.sink.getEdge()]);
    if (isAtExit && crossing.heldButtons.size === 0) this.returnPointer(crossing);
    else this.sink.moveCursor(crossing.cursor.pixel);
  }

  private checkSilence(crossing: Crossing): void {
    const silenceMs = this.scheduler.getMonotonicMs() - this.link.sessionChannel.lastReceivedAtMs;
    if (silenceMs < RECEIVER_SILENCE_TIMEOUT_MS) {
      this.silenceTimer.start(RECEIVER_SILENCE_TIMEOUT_MS - silenceMs, () => this.checkSilence(crossing));
    } else {
      this.isDroppingInput = true;
      this.returnPointer(crossing);
    }
  }

  private returnPointer({ cursor, crossingId }: Crossing): void {
    this.link.sessionChannel.send({ t: 'edgeLeave', ...cursor.fraction, crossingId });
    this.endCrossing();
  }

  private endCrossing(): void {
    if (this.crossing === null) return;
    this.crossing = null;
    this.silenceTimer.cancel();
    this.sink.endControl();
  }
}
