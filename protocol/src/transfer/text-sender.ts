import type { PeerLink } from '../connection/peer-link';
import type { Message } from '../messages/message';
import type { Transfer } from './transfer';
import type { TransferHistory } from './transfer-history';

/**
 * Sends texts over one link. A text counts as done at once, and fails if the link closes before the peer has answered
 * the ping that follows it: a link to a sleeping PC stays open for several ping intervals.
 */
export class TextSender {
  private readonly unconfirmedIdsByPingId = new Map<number, string>();
  /** Negative, to differ from the IDs of the heartbeat. */
  private nextPingId = -1;

  constructor(
    private readonly link: PeerLink,
    private readonly history: TransferHistory,
  ) {}

  sendText({ id, wireId, sizeBytes }: Transfer, text: string): void {
    const { sessionChannel, capabilities } = this.link;
    sessionChannel.send({ t: 'text', id: wireId, text });
    if (!sessionChannel.isOpen) return this.failText(id);
    this.history.updateTransfer(id, { state: 'done', failureReason: null, bytesDone: sizeBytes });
    // A version 1 pong need not echo the `id`.
    if (!capabilities.hasFileChannel) return;
    const pingId = this.nextPingId--;
    this.unconfirmedIdsByPingId.set(pingId, id);
    sessionChannel.send({ t: 'ping', id: pingId });
  }

  handleMessage(message: Message): void {
    if (message.t === 'pong' && message.id !== undefined) this.unconfirmedIdsByPingId.delete(message.id);
  }

  close(): void {
    for (const id of this.unconfirmedIdsByPingId.values()) this.failText(id);
  }

  private failText(id: string): void {
    this.history.updateTransfer(id, { state: 'failed', failureReason: 'connectionLost', bytesDone: 0 });
  }
}
