import { isLoopbackHost } from '@pc-mouse-control/protocol/address';
import type { DatagramNetwork, DatagramSocket } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { convertToConnectionError } from './connection-error';
import { ALL_INTERFACES_HOST, getLocalInterfaces } from './local-interfaces';

async function openDatagramSocket(host: string, port: number): Promise<DatagramSocket> {
  const isLoopback = isLoopbackHost(host);
  const socket = dgram.createSocket('udp4');
  const events: DatagramSocket['events'] = createNanoEvents();
  let isOpen = true;
  try {
    // A socket that is bound to one interface's address receives no broadcasts.
    await once(socket.bind(port, isLoopback ? host : ALL_INTERFACES_HOST), 'listening');
  } catch (error) {
    socket.close();
    throw convertToConnectionError(error as Error);
  }
  socket.setBroadcast(!isLoopback);
  socket.on('message', (bytes, source) =>
    events.emit('datagram', bytes.toString(), { host: source.address, port: source.port }),
  );
  // A receive error, such as an ICMP report for an earlier datagram, leaves the socket usable.
  socket.on('error', () => undefined);

  return {
    events,
    send: (text, destination) =>
      new Promise((resolve, reject) => {
        socket.send(text, destination.port, destination.host, (error) =>
          error ? reject(convertToConnectionError(error)) : resolve(),
        );
      }),
    close() {
      if (isOpen) socket.close();
      isOpen = false;
    },
  };
}

/** UDP on the interface of `host`, or on all for `0.0.0.0`. A loopback `host` keeps all traffic on loopback. */
export function createDatagramNetwork(host: string): DatagramNetwork {
  return {
    openSocket: (port) => openDatagramSocket(host, port),
    getBroadcastHosts: () => Promise.resolve(getLocalInterfaces(host).map(({ broadcastHost }) => broadcastHost)),
  };
}
