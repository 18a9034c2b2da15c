import { DEFAULT_DISCOVERY_PORT, DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startCompanionProcess, type CompanionProcess } from '../../support/companion-process';
import { NamespaceNetwork, type NamespaceHost } from '../../support/network-namespaces';
import { stopProcess } from '../../support/xvfb';
import type { AgentMethods } from './host-agent';

/** The test's end of `host-agent.ts`. Calls must not overlap. */
export class HostAgent {
  private readonly child: ChildProcess;

  constructor(readonly host: NamespaceHost) {
    const agentPath = path.join(__dirname, 'host-agent.ts');
    const [command, ...commandArguments] = [...host.commandPrefix, process.execPath, '--import', 'tsx', agentPath];
    this.child = spawn(command!, commandArguments, { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] });
  }

  async call<Name extends keyof AgentMethods>(
    name: Name,
    ...[argument]: Parameters<AgentMethods[Name]>
  ): Promise<Awaited<ReturnType<AgentMethods[Name]>>> {
    this.child.send({ name, argument });
    const [{ result, errorMessage }] = await once(this.child, 'message');
    if (errorMessage !== undefined) throw new Error(`${name} failed: ${errorMessage}`);
    return result;
  }

  stop(): Promise<void> {
    return stopProcess(this.child);
  }
}

export interface LanPc {
  host: NamespaceHost;
  companion: CompanionProcess;
}

/** PCs and phones, each in its own network namespace, on the default ports and with real broadcasts. */
export class TestLan {
  private readonly network = new NamespaceNetwork();
  private readonly programs: { stop(): Promise<void> }[] = [];

  async addPc(display: string, prepareHost?: (host: NamespaceHost) => void): Promise<LanPc> {
    const host = this.network.addHost();
    prepareHost?.(host);
    const companion = await startCompanionProcess({
      display,
      commandPrefix: host.commandPrefix,
      host: '0.0.0.0',
      port: DEFAULT_SESSION_PORT,
      discoveryPort: DEFAULT_DISCOVERY_PORT,
    });
    this.programs.push(companion);
    return { host, companion };
  }

  async addPhone(prepareHost?: (host: NamespaceHost) => void): Promise<HostAgent> {
    const host = this.network.addHost();
    prepareHost?.(host);
    const agent = this.startAgent(host);
    await agent.call('startPhone');
    return agent;
  }

  async openWindow({ host, companion }: LanPc): Promise<HostAgent> {
    const agent = this.startAgent(host);
    await agent.call('openWindow', companion.window.url);
    await agent.call('getWindowState');
    return agent;
  }

  async close(): Promise<void> {
    await Promise.all(this.programs.map((program) => program.stop()));
    this.network.close();
  }

  private startAgent(host: NamespaceHost): HostAgent {
    const agent = new HostAgent(host);
    this.programs.push(agent);
    return agent;
  }
}
