import { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import {
  pairWithPc,
  type ClientDependencies,
  type PairingResult,
} from '@pc-mouse-control/protocol/handshake/client-pairing';
import type { Credentials } from '@pc-mouse-control/protocol/handshake/credentials';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { randomBytes } from 'node:crypto';
import type { MemoryCompanion, MemoryNetwork } from './memory-companion';

export interface ScriptedDeviceOptions {
  deviceId?: string;
  name?: string;
  edge?: Edge;
}

/** A device that answers pings, records every other message and sends only what a test tells it to. */
export class ScriptedDevice {
  readonly deviceId: string;
  readonly name: string;
  readonly session: ClientSession;
  readonly messages: Message[] = [];
  pingCount = 0;
  private readonly edge: Edge;
  private readonly dependencies: ClientDependencies;
  private credentials: Credentials | null = null;

  constructor(
    network: MemoryNetwork,
    private readonly companion: MemoryCompanion,
    { deviceId = 'phone', name = 'Pixel', edge = 'right' }: ScriptedDeviceOptions = {},
  ) {
    this.deviceId = deviceId;
    this.name = name;
    this.edge = edge;
    this.dependencies = { connector: network, scheduler: network.scheduler, getRandomBytes: randomBytes };
    this.session = new ClientSession(this.dependencies);
    this.session.events.on('linkOpen', () => void this.sendDeviceInfo());
    this.session.events.on('message', (message) => {
      if (message.t === 'ping') this.pingCount += 1;
      else if (message.t !== 'pong') this.messages.push(message);
    });
  }

  async pair(): Promise<PairingResult> {
    const result = await pairWithPc(this.dependencies, {
      address: this.companion.address,
      protocolVersion: 2,
      code: this.companion.issueCode(),
      device: { deviceId: this.deviceId, deviceName: this.name, kind: 'android' },
    });
    if (result.kind === 'paired') this.credentials = result.credentials;
    return result;
  }

  connect(): Promise<void> {
    if (this.credentials === null) throw new Error(`device ${this.deviceId} is not paired`);
    this.session.connect({ deviceId: this.deviceId, address: this.companion.address, credentials: this.credentials });
    return flushMicrotasks();
  }

  disconnect(): Promise<void> {
    this.session.disconnect();
    return flushMicrotasks();
  }

  send(message: Message): Promise<void> {
    this.session.send(message);
    return flushMicrotasks();
  }

  sendDeviceInfo(changes: Partial<MessageOfType<'deviceInfo'>> = {}): Promise<void> {
    return this.send({
      t: 'deviceInfo',
      edge: this.edge,
      widthPx: 1080,
      heightPx: 2400,
      isControlAvailable: true,
      ...changes,
    });
  }

  getMessages<Type extends Message['t']>(type: Type): MessageOfType<Type>[] {
    return this.messages.filter((message): message is MessageOfType<Type> => message.t === type);
  }
}

export async function connectScriptedDevice(
  network: MemoryNetwork,
  companion: MemoryCompanion,
  options?: ScriptedDeviceOptions,
): Promise<ScriptedDevice> {
  const device = new ScriptedDevice(network, companion, options);
  await device.pair();
  await device.connect();
  return device;
}
