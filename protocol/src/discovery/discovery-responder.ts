import { isLoopbackHost } from '../address';
import { PROBE_INTERVAL_MS } from '../limits';
import type { DiscoveryMessage } from '../messages/discovery';
import { scheduleInterval, type Scheduler } from '../scheduler';
import type { DatagramNetwork } from '../transport';
import { sendToHosts, subscribeToDiscoveryMessages } from './datagrams';

export interface DiscoveryResponderOptions {
  network: DatagramNetwork;
  scheduler: Scheduler;
  discoveryPort: number;
  hostId: string;
  sessionPort: number;
  getName(): string;
}

/** Broadcasts `hello` and answers probes until the returned function is called. Rejects when the port is in use. */
export async function startDiscoveryResponder(options: DiscoveryResponderOptions): Promise<() => void> {
  const { network, scheduler, discoveryPort, hostId, sessionPort } = options;
  const socket = await network.openSocket(discoveryPort);
  const createHello = (): DiscoveryMessage => ({
    t: 'hello',
    v: 2,
    hostId,
    name: options.getName(),
    port: sessionPort,
  });
  const broadcastHello = async (): Promise<void> => {
    const hosts = (await network.getBroadcastHosts()).filter((host) => !isLoopbackHost(host));
    await sendToHosts(socket, createHello(), hosts, discoveryPort);
  };

  subscribeToDiscoveryMessages(socket, (message, source) => {
    if (message.t === 'probe') void sendToHosts(socket, createHello(), [source.host], source.port);
  });
  const cancelInterval = scheduleInterval(scheduler, PROBE_INTERVAL_MS, () => void broadcastHello());
  await broadcastHello();

  return () => {
    cancelInterval();
    socket.close();
  };
}
