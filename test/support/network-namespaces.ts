import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

const INTERFACE_NAME = 'eth0';
const PREFIX_LENGTH = 24;

function runIp(...ipArguments: string[]): void {
  execFileSync('ip', ipArguments, { stdio: 'pipe' });
}

/** One machine on a `NamespaceNetwork`. */
export class NamespaceHost {
  /** Runs a command inside this host when put before it. `ip` replaces itself, so the process id is the command's. */
  readonly commandPrefix: string[];

  constructor(
    readonly namespace: string,
    public host: string,
  ) {
    this.commandPrefix = ['ip', 'netns', 'exec', namespace];
  }

  runCommand(command: string, ...commandArguments: string[]): void {
    runIp('netns', 'exec', this.namespace, command, ...commandArguments);
  }

  setAddress(host: string): void {
    this.runCommand('ip', 'address', 'flush', 'dev', INTERFACE_NAME);
    this.runCommand('ip', 'address', 'add', `${host}/${PREFIX_LENGTH}`, 'broadcast', '+', 'dev', INTERFACE_NAME);
    this.host = host;
  }

  /** Limits what this host sends; `null` removes the limit. */
  setEgressRate(megabitsPerSecond: number | null): void {
    const discipline =
      megabitsPerSecond === null ? 'pfifo' : `tbf rate ${megabitsPerSecond}mbit burst 128kb latency 20ms`;
    this.runCommand('tc', 'qdisc', 'replace', 'dev', INTERFACE_NAME, 'root', ...discipline.split(' '));
  }

  /** Silently drops the incoming packets that match an nftables expression, such as `tcp dport 47801`. */
  dropIncomingPackets(match = ''): void {
    this.runCommand('nft', 'add table ip faults');
    this.runCommand('nft', 'add chain ip faults input { type filter hook input priority 0; }');
    this.runCommand('nft', `add rule ip faults input iifname ${INTERFACE_NAME} ${match} drop`);
  }

  acceptAllPackets(): void {
    this.runCommand('nft', 'flush ruleset');
  }
}

/** An isolated LAN on 10.77.0.0/24: a bridge in its own namespace, with no link to this machine's interfaces. Needs root. */
export class NamespaceNetwork {
  private readonly bridgeNamespace = `pmc-${randomBytes(4).toString('hex')}`;
  private readonly hosts: NamespaceHost[] = [];

  constructor() {
    runIp('netns', 'add', this.bridgeNamespace);
    runIp('-n', this.bridgeNamespace, 'link', 'add', 'bridge0', 'up', 'type', 'bridge');
  }

  /** Adds a host at 10.77.0.10, then 10.77.0.11, and so on. */
  addHost(): NamespaceHost {
    const index = this.hosts.length;
    const host = new NamespaceHost(`${this.bridgeNamespace}-${index}`, `10.77.0.${10 + index}`);
    const portName = `port${index}`;
    runIp('netns', 'add', host.namespace);
    this.hosts.push(host);
    runIp(
      '-n',
      this.bridgeNamespace,
      'link',
      'add',
      portName,
      'type',
      'veth',
      'peer',
      INTERFACE_NAME,
      'netns',
      host.namespace,
    );
    runIp('-n', this.bridgeNamespace, 'link', 'set', portName, 'master', 'bridge0', 'up');
    runIp('-n', host.namespace, 'link', 'set', 'lo', 'up');
    runIp('-n', host.namespace, 'link', 'set', INTERFACE_NAME, 'up');
    host.setAddress(host.host);
    return host;
  }

  /** Deletes the namespaces. Stop the processes in them first. */
  close(): void {
    for (const { namespace } of this.hosts.splice(0)) runIp('netns', 'delete', namespace);
    runIp('netns', 'delete', this.bridgeNamespace);
  }
}
