import { isLocalHost } from '../address';
import { MAX_HANDSHAKE_MESSAGE_BYTES } from '../limits';
import { discoveryMessageSchema, type DiscoveryMessage } from '../messages/discovery';
import { parseJson, parseWithSchema } from '../messages/message';
import type { Address, DatagramSocket } from '../transport';

/** Calls `listener` for each valid discovery message from a local address. */
export function subscribeToDiscoveryMessages(
  socket: DatagramSocket,
  listener: (message: DiscoveryMessage, source: Address) => void,
): void {
  socket.events.on('datagram', (text, source) => {
    if (text.length > MAX_HANDSHAKE_MESSAGE_BYTES || !isLocalHost(source.host)) return;
    const message = parseWithSchema(discoveryMessageSchema, parseJson(text));
    if (message !== null) listener(message, source);
  });
}

/** Sends `message` to each host; one unreachable interface does not stop the others. */
export function sendToHosts(
  socket: DatagramSocket,
  message: DiscoveryMessage,
  hosts: readonly string[],
  port: number,
): Promise<PromiseSettledResult<void>[]> {
  const text = JSON.stringify(message);
  return Promise.allSettled([...new Set(hosts)].map((host) => socket.send(text, { host, port })));
}
