import dgram from 'node:dgram';
import { once } from 'node:events';
import { LOOPBACK_HOST, type FakePc } from './fake-pc';

export function formatHello({ protocolVersion, hostId, name, address }: FakePc): string {
  return JSON.stringify({ t: 'hello', v: protocolVersion, hostId, name, port: address.port });
}

/** Sends an unsolicited `hello` to a UDP `port` on loopback, where a real PC would broadcast it. */
export async function sendHello(pc: FakePc, port: number): Promise<void> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  await new Promise((resolve) => socket.send(formatHello(pc), port, LOOPBACK_HOST, resolve));
  socket.close();
}
