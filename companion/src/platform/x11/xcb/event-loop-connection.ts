import { createNanoEvents } from 'nanoevents';
import { startDescriptorPoll } from '../descriptor-poll';
import { getEventType, XConnection } from './x-connection';

/** A connection whose events are dispatched by Node's event loop. */
export class EventLoopConnection extends XConnection {
  readonly events = createNanoEvents<{ event(type: number, event: Buffer): void; disconnect(): void }>();
  private readonly pollHandle = startDescriptorPoll(this.fileDescriptor, { readable: true }, () =>
    this.handleReadable(),
  );
  private isDispatchScheduled = false;

  override flush(): void {
    super.flush();
    this.scheduleDispatch();
  }

  override close(): void {
    if (!this.isClosed) this.pollHandle.close();
    super.close();
  }

  protected override waitForReply(sequenceNumber: number): Buffer | null {
    this.scheduleDispatch();
    return super.waitForReply(sequenceNumber);
  }

  private handleReadable(): void {
    this.dispatchEvents(this.readEvent());
    if (!this.isBroken) return;
    this.pollHandle.stop();
    this.events.emit('disconnect');
  }

  private scheduleDispatch(): void {
    if (this.isDispatchScheduled) return;
    this.isDispatchScheduled = true;
    queueMicrotask(() => {
      this.isDispatchScheduled = false;
      this.dispatchEvents(this.readQueuedEvent());
    });
  }

  private dispatchEvents(firstEvent: Buffer | null): void {
    for (let event = firstEvent; event !== null; event = this.readQueuedEvent()) {
      this.events.emit('event', getEventType(event), event);
    }
  }
}
