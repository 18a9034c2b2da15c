import { getCertificateFingerprint, type TlsIdentity } from '@pc-mouse-control/node-adapters/certificate';
import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { listenForDevices, type DeviceListener } from '@pc-mouse-control/node-adapters/device-listener';
import type { MessageChannel } from '@pc-mouse-control/protocol/connection/message-channel';
import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import { ProtocolServer } from '@pc-mouse-control/protocol/connection/protocol-server';
import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { startDiscoveryResponder } from '@pc-mouse-control/protocol/discovery/discovery-responder';
import { PairingCodeIssuer } from '@pc-mouse-control/protocol/handshake/pairing-code-issuer';
import { MemoryDeviceRegistry } from '@pc-mouse-control/protocol/testing/memory-pc';
import type { Address } from '@pc-mouse-control/protocol/transport';
import { randomBytes, randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, type FakePc, type FakePcOptions, type WireMessage } from './fake-pc';

/** The protocol package's server over real TLS. */
export class Version2Pc implements FakePc {
  readonly protocolVersion = 2;
  readonly hostId = randomUUID();
  readonly name: string;
  readonly address: Address;
  readonly receivedMessages: WireMessage[] = [];
  readonly receivedChunks: Uint8Array[] = [];
  link: PeerLink | null = null;
  private readonly codeIssuer: PairingCodeIssuer;
  private readonly server: ProtocolServer;
  /** Negative, to differ from the IDs of the session's own pings. */
  private nextPingId = -1;
  private listener: DeviceListener | null = null;
  private stopResponder: (() => void) | null = null;

  constructor(
    private readonly options: FakePcOptions,
    private readonly identity: TlsIdentity,
  ) {
    const { scheduler, port = 0, name = 'Office-PC' } = options;
    this.name = name;
    this.address = { host: LOOPBACK_HOST, port };
    this.codeIssuer = new PairingCodeIssuer(scheduler, randomBytes);
    const certificateFingerprint = getCertificateFingerprint(identity);
    this.server = new ProtocolServer({
      scheduler,
      getRandomBytes: randomBytes,
      codeIssuer: this.codeIssuer,
      registry: new MemoryDeviceRegistry(),
      identity: { hostId: this.hostId, certificateFingerprint, getName: () => name },
    });
    this.server.events.on('sessionOpen', (session) => this.attachSession(session));
  }

  get isConnected(): boolean {
    return this.link?.sessionChannel.isOpen ?? false;
  }

  issueCode(): string {
    this.codeIssuer.open();
    const { state } = this.codeIssuer;
    if (state.kind !== 'open') throw new Error(`pairing state is ${state.kind}, expected open`);
    return state.code;
  }

  send(message: WireMessage, channel: 'session' | 'file' = 'session'): void {
    this.getChannel(channel).socket.sendText(JSON.stringify(message));
  }

  sendBinary(bytes: Uint8Array, channel: 'session' | 'file' = 'session'): void {
    this.getChannel(channel).socket.sendBinary(bytes);
  }

  pingPhone(): Promise<void> {
    const channel = this.getChannel('session');
    const id = this.nextPingId--;
    return new Promise((resolve) => {
      const unsubscribe = channel.events.on('message', (message) => {
        if (message.t !== 'pong' || message.id !== id) return;
        unsubscribe();
        resolve();
      });
      channel.send({ t: 'ping', id });
    });
  }

  async start(): Promise<void> {
    const { scheduler, discoveryPort } = this.options;
    this.listener = await listenForDevices({
      address: this.address,
      identity: this.identity,
      scheduler,
      onSocket: (socket) => this.server.acceptSocket(socket),
    });
    this.address.port = this.listener.port;
    this.stopResponder = await startDiscoveryResponder({
      network: createDatagramNetwork(LOOPBACK_HOST),
      scheduler,
      discoveryPort,
      hostId: this.hostId,
      sessionPort: this.address.port,
      getName: () => this.name,
    });
  }

  async stop(): Promise<void> {
    const { listener, stopResponder } = this;
    this.listener = null;
    this.stopResponder = null;
    stopResponder?.();
    this.codeIssuer.close();
    this.server.closeSessions();
    await listener?.close();
  }

  private getChannel(channel: 'session' | 'file'): MessageChannel {
    if (this.link === null) throw new Error('no phone has connected');
    return channel === 'file' ? this.link.fileChannel : this.link.sessionChannel;
  }

  private attachSession(session: ServerSession): void {
    this.recordChannel(session.channel);
    session.events.on('linkOpen', (link) => {
      this.link = link;
      this.recordChannel(link.fileChannel);
    });
  }

  private recordChannel(channel: MessageChannel): void {
    channel.events.on('chunk', (bytes) => this.receivedChunks.push(bytes));
    channel.events.on('message', (message) => {
      if (message.t === 'ping' || message.t === 'pong') return;
      this.receivedMessages.push(message);
      this.options.onMessage?.(message);
    });
  }
}
