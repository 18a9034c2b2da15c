import dgram from 'node:dgram';
import { once } from 'node:events';

export async function findFreeUdpPort(): Promise<number> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { port } = socket.address();
  await new Promise<void>((resolve) => socket.close(resolve));
  return port;
}
