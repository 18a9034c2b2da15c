import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import type { Address, DatagramNetwork, DatagramSocket, SocketConnector } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import type { NetworkMonitor, NetworkState } from '../../src/platform/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly events: NetworkMonitor['events'] = createNanoEvents();
  private state: NetworkState = { localHosts: ['192.168.1.50'], isVpnActive: false };

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    this.events.emit('change', this.state);
  }

  getState(): NetworkState {
    return this.state;
  }
}

export interface FakeAnnouncement {
  hostId: string;
  name: string;
  ip: string;
  port: number;
  protocolVersion: 1 | 2;
}

/** UDP in memory: each of `pcs` answers every probe. */
export class FakeDatagramNetwork implements DatagramNetwork {
  pcs: FakeAnnouncement[] = [];
  /** While set, sends reject with it. */
  failure: ConnectionError | null = null;
  readonly openSockets = new Set<DatagramSocket>();

  /** Lists `pcs` from now on, and broadcasts their `hello` at once. */
  announcePcs(pcs: FakeAnnouncement[]): void {
    this.pcs = pcs;
    this.sendHellos();
  }

  deliverDatagram(text: string, source: Address): void {
    for (const socket of this.openSockets) socket.events.emit('datagram', text, source);
  }

  async openSocket(): Promise<DatagramSocket> {
    const socket: DatagramSocket = {
      events: createNanoEvents(),
      send: async () => {
        if (this.failure !== null) throw this.failure;
        this.sendHellos();
      },
      close: () => void this.openSockets.delete(socket),
    };
    this.openSockets.add(socket);
    return socket;
  }

  async getBroadcastHosts(): Promise<string[]> {
    return ['192.168.1.255'];
  }

  private sendHellos(): void {
    for (const { hostId, name, ip, port, protocolVersion } of this.pcs) {
      this.deliverDatagram(JSON.stringify({ t: 'hello', v: protocolVersion, hostId, name, port }), { host: ip, port });
    }
  }
}

export const unreachableConnector: SocketConnector = {
  connect: ({ host }) => Promise.reject(new ConnectionError('timeout', `no answer from ${host}`)),
};
