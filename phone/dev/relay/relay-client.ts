import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import type { DatagramNetwork, DatagramSocket } from '@pc-mouse-control/protocol/transport';
import type { MessageSocket, MessageSocketEvents, SocketConnector } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import { LOOPBACK_HOST, type RelayDatagram, type RelayReply, type RelayRequest } from './relay-protocol';

const DRAIN_POLL_INTERVAL_MS = 5;

class RelayedSocket implements MessageSocket {
  readonly events = createNanoEvents<MessageSocketEvents>();
  private isOpen = true;
  private isPaused = false;
  /** A browser cannot stop reading, so messages wait here while reads are paused. */
  private readonly pendingMessages: (string | ArrayBuffer)[] = [];

  constructor(
    private readonly webSocket: WebSocket,
    readonly certificateFingerprint: string | null,
  ) {
    webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      this.pendingMessages.push(data);
      this.emitPendingMessages();
    };
    webSocket.onclose = () => this.close();
  }

  sendText(text: string): void {
    if (this.isOpen) this.webSocket.send(text);
  }

  sendBinary(bytes: Uint8Array): void {
    if (this.isOpen) this.webSocket.send(new Uint8Array(bytes));
  }

  getBufferedByteCount(): number {
    return this.webSocket.bufferedAmount;
  }

  async waitForDrain(maxByteCount: number): Promise<void> {
    while (this.isOpen && this.getBufferedByteCount() > maxByteCount) {
      await new Promise((resolve) => setTimeout(resolve, DRAIN_POLL_INTERVAL_MS));
    }
  }

  pauseReads(): void {
    this.isPaused = true;
  }

  resumeReads(): void {
    this.isPaused = false;
    queueMicrotask(() => this.emitPendingMessages());
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.webSocket.close();
    this.events.emit('close');
  }

  private emitPendingMessages(): void {
    while (this.isOpen && !this.isPaused) {
      const message = this.pendingMessages.shift();
      if (message === undefined) return;
      if (typeof message === 'string') this.events.emit('text', message);
      else this.events.emit('binary', new Uint8Array(message));
    }
  }
}

function openRelayedSocket(relayUrl: string, request: RelayRequest): Promise<MessageSocket> {
  return new Promise((resolve, reject) => {
    const webSocket = new WebSocket(`${relayUrl}?${new URLSearchParams({ request: JSON.stringify(request) })}`);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onclose = () => reject(new ConnectionError('networkUnreachable', 'the socket relay is not running'));
    webSocket.onmessage = ({ data }: MessageEvent<string>) => {
      const reply = JSON.parse(data) as RelayReply;
      if (reply.isOpen) resolve(new RelayedSocket(webSocket, reply.certificateFingerprint));
      else reject(new ConnectionError(reply.reason, `relayed ${request.kind} failed`));
    };
  });
}

export function createRelayedConnector(relayUrl: string): SocketConnector {
  return { connect: (address, security) => openRelayedSocket(relayUrl, { kind: 'connect', address, security }) };
}

export function createRelayedDatagramNetwork(relayUrl: string): DatagramNetwork {
  return {
    getBroadcastHosts: () => Promise.resolve([LOOPBACK_HOST]),
    async openSocket(port) {
      const socket = await openRelayedSocket(relayUrl, { kind: 'datagram', port });
      const events: DatagramSocket['events'] = createNanoEvents();
      socket.events.on('text', (json) => {
        const { text, address } = JSON.parse(json) as RelayDatagram;
        events.emit('datagram', text, address);
      });
      return {
        events,
        send: async (text, address) => socket.sendText(JSON.stringify({ text, address } satisfies RelayDatagram)),
        close: () => socket.close(),
      };
    },
  };
}
