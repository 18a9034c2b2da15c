import { isLocalHost } from '@pc-mouse-control/protocol/address';
import { ConnectionError, type DatagramNetwork, type DatagramSocket } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import { unescapeText } from './escaped-text';
import type { NativeFailure, NativeModules } from './native-modules';

function throwOnFailure(failure: NativeFailure | null): void {
  if (failure) throw new ConnectionError(failure.reason, failure.detail);
}

export function createDatagramNetwork(
  native: NativeModules['AndroidDatagramSockets'],
  getBroadcastHosts: () => string[],
): DatagramNetwork {
  const eventsBySocketId = new Map<number, DatagramSocket['events']>();
  let nextSocketId = 1;
  native.addListener('onDatagram', ({ socketId, text, host, port }) =>
    eventsBySocketId.get(socketId)?.emit('datagram', unescapeText(text), { host, port }),
  );
  native.addListener('onCheckpoint', ({ socketId }) => native.acknowledgeCheckpoint(socketId));

  return {
    getBroadcastHosts: async () => getBroadcastHosts(),
    async openSocket(listenPort) {
      const socketId = nextSocketId++;
      throwOnFailure(await native.open(socketId, listenPort));
      const events: DatagramSocket['events'] = createNanoEvents();
      eventsBySocketId.set(socketId, events);
      return {
        events,
        async send(text, { host, port }) {
          if (!isLocalHost(host)) throw new ConnectionError('networkUnreachable', `host ${host} is not local`);
          throwOnFailure(await native.send(socketId, text, host, port));
        },
        close() {
          eventsBySocketId.delete(socketId);
          native.close(socketId);
        },
      };
    },
  };
}
