import { isLocalHost, isLoopbackHost } from '@pc-mouse-control/protocol/address';
import os from 'node:os';

export const ALL_INTERFACES_HOST = '0.0.0.0';

export interface LocalInterface {
  name: string;
  host: string;
  /** For a loopback interface, `host` itself: nothing is broadcast there. */
  broadcastHost: string;
}

export function computeBroadcastHost(host: string, netmask: string): string {
  const maskOctets = netmask.split('.').map(Number);
  return host
    .split('.')
    .map((octet, index) => Number(octet) | (255 - (maskOctets[index] ?? 255)))
    .join('.');
}

/** Timers poll this, so a failed system call, such as with no file descriptor left, must not throw. */
function queryInterfaces(): ReturnType<typeof os.networkInterfaces> {
  try {
    return os.networkInterfaces();
  } catch {
    return {};
  }
}

/** Returns the local IPv4 interfaces that a server bound to `boundHost` is reachable on. */
export function getLocalInterfaces(boundHost: string): LocalInterface[] {
  if (isLoopbackHost(boundHost)) return [{ name: 'loopback', host: boundHost, broadcastHost: boundHost }];
  return Object.entries(queryInterfaces()).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ address, internal }) => !internal && isLocalHost(address))
      .filter(({ address }) => boundHost === ALL_INTERFACES_HOST || address === boundHost)
      .map(({ address, netmask }) => ({ name, host: address, broadcastHost: computeBroadcastHost(address, netmask) })),
  );
}
