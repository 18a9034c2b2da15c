import { MAX_MISSED_PINGS, PING_INTERVAL_MS } from '../limits';
import type { Message } from '../messages/message';
import { scheduleInterval, type Scheduler } from '../scheduler';
import type { MessageChannel } from './message-channel';

const MAX_TRACKED_PINGS = 64;

/** Answers pings, measures the round trip, and closes `channel` after `MAX_MISSED_PINGS` intervals of silence. */
export class Heartbeat {
  private nextPingId = 1;
  private missedPingCount = 0;
  private readonly sentAtMsByPingId = new Map<number, number>();

  constructor(
    private readonly channel: MessageChannel,
    private readonly scheduler: Scheduler,
    private readonly onRoundTrip: (roundTripMs: number) => void,
  ) {
    const cancelInterval = scheduleInterval(scheduler, PING_INTERVAL_MS, () => this.checkLiveness());
    channel.events.on('close', cancelInterval);
    channel.events.on('message', (message) => this.handleMessage(message));
    channel.events.on('media', () => (this.missedPingCount = 0));
    channel.events.on('chunk', () => (this.missedPingCount = 0));
  }

  sendPing(): void {
    const id = this.nextPingId++;
    this.sentAtMsByPingId.delete(id - MAX_TRACKED_PINGS);
    this.sentAtMsByPingId.set(id, this.scheduler.getMonotonicMs());
    this.channel.send({ t: 'ping', id });
  }

  private checkLiveness(): void {
    if (this.missedPingCount >= MAX_MISSED_PINGS) {
      this.channel.close();
      return;
    }
    this.missedPingCount += 1;
    this.sendPing();
  }

  private handleMessage(message: Message): void {
    this.missedPingCount = 0;
    if (message.t === 'ping') {
      this.channel.send({ t: 'pong', id: message.id });
    } else if (message.t === 'pong' && message.id !== undefined) {
      const sentAtMs = this.sentAtMsByPingId.get(message.id);
      this.sentAtMsByPingId.delete(message.id);
      if (sentAtMs !== undefined) this.onRoundTrip(this.scheduler.getMonotonicMs() - sentAtMs);
    }
  }
}
