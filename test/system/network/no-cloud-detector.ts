import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { NamespaceHost } from '../../support/network-namespaces';

/** No host has these addresses. A fixed neighbour entry lets packets be routed to them all the same. */
const GATEWAY_IPV4 = '10.77.0.1';
const GATEWAY_IPV6 = 'fd77::1';
const GATEWAY_MAC = '02:00:00:00:00:01';

/** The kernel's own neighbour discovery uses the link-local IPv6 ranges. */
const RULESET = `table inet detector {
  counter dns {}
  counter nonLocal {}
  chain output {
    type filter hook output priority 0;
    meta l4proto { tcp, udp } th dport { 53, 853, 5353 } counter name dns drop
    ip daddr { 127.0.0.0/8, 10.77.0.0/24 } accept
    ip6 daddr { ::1, fe80::/10, ff02::/16 } accept
    counter name nonLocal drop
  }
}`;

export type PacketCounts = Record<'dns' | 'nonLocal', number>;

/** Makes a host believe that it has Internet access, and counts and drops every packet that tries to use it. */
export class OutboundDetector {
  /** `ip netns exec` mounts the files in here over those in /etc. */
  private readonly etcDirectory: string;

  constructor(private readonly host: NamespaceHost) {
    host.runCommand('nft', RULESET);
    host.runCommand('ip', 'address', 'add', `fd77::${host.host.split('.')[3]}/64`, 'dev', 'eth0', 'nodad');
    for (const gateway of [GATEWAY_IPV4, GATEWAY_IPV6]) {
      host.runCommand('ip', 'neighbour', 'add', gateway, 'lladdr', GATEWAY_MAC, 'dev', 'eth0');
      host.runCommand('ip', 'route', 'add', 'default', 'via', gateway);
    }
    this.etcDirectory = path.join('/etc/netns', host.namespace);
    mkdirSync(this.etcDirectory, { recursive: true });
    writeFileSync(path.join(this.etcDirectory, 'resolv.conf'), `nameserver ${GATEWAY_IPV4}\n`);
    writeFileSync(path.join(this.etcDirectory, 'nsswitch.conf'), 'hosts: files dns\n');
  }

  getPacketCounts(): PacketCounts {
    const json = execFileSync('ip', ['netns', 'exec', this.host.namespace, 'nft', '--json', 'list', 'counters']);
    const entries: { counter?: { name: string; packets: number } }[] = JSON.parse(String(json)).nftables;
    const counts = entries.flatMap(({ counter }) => (counter ? [[counter.name, counter.packets]] : []));
    return Object.fromEntries(counts);
  }

  close(): void {
    rmSync(this.etcDirectory, { recursive: true });
  }
}
