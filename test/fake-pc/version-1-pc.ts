import type { Address } from '@pc-mouse-control/protocol/transport';
import { createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { LOOPBACK_HOST, type FakePc, type FakePcOptions, type WireMessage } from './fake-pc';
import { formatHello } from './send-hello';

const MAX_ATTEMPTS = 5;

interface Challenge {
  secret: string | undefined;
  clientNonce: string;
  serverNonce: string;
}

function computeMac(label: 'client' | 'server', { secret = '', clientNonce, serverNonce }: Challenge): string {
  return createHmac('sha256', secret).update(label).update(clientNonce, 'hex').update(serverNonce, 'hex').digest('hex');
}

/** Protocol version 1, scripted without any code of the protocol package so that it checks that code. */
export class Version1Pc implements FakePc {
  readonly protocolVersion = 1;
  readonly hostId = randomUUID();
  readonly name: string;
  readonly address: Address;
  readonly receivedMessages: WireMessage[] = [];
  readonly receivedChunks: Uint8Array[] = [];
  readonly link = null;
  private code: string | null = null;
  private attemptsLeft = MAX_ATTEMPTS;
  private readonly secretsByDeviceId = new Map<unknown, string>();
  private readonly pongResolvers: (() => void)[] = [];
  private sockets: { server: WebSocketServer; discovery: dgram.Socket } | null = null;
  private phone: WebSocket | null = null;

  constructor(private readonly options: FakePcOptions) {
    this.name = options.name ?? 'Office-PC';
    this.address = { host: LOOPBACK_HOST, port: options.port ?? 0 };
  }

  get isConnected(): boolean {
    return this.phone !== null && this.phone.readyState === this.phone.OPEN;
  }

  issueCode(): string {
    this.attemptsLeft = MAX_ATTEMPTS;
    this.code = String(randomInt(1_000_000)).padStart(6, '0');
    return this.code;
  }

  send(message: WireMessage): void {
    this.getPhone().send(JSON.stringify(message));
  }

  sendBinary(bytes: Uint8Array): void {
    this.getPhone().send(bytes);
  }

  pingPhone(): Promise<void> {
    this.send({ t: 'ping' });
    return new Promise((resolve) => this.pongResolvers.push(resolve));
  }

  async start(): Promise<void> {
    const server = new WebSocketServer(this.address);
    server.on('connection', (socket) => this.acceptSocket(socket));
    await once(server, 'listening');
    this.address.port = (server.address() as AddressInfo).port;

    const discovery = dgram.createSocket('udp4');
    discovery.on('message', (bytes, source) => {
      if (bytes.toString() === '{"t":"probe","v":1}') discovery.send(formatHello(this), source.port, source.address);
    });
    await once(discovery.bind(this.options.discoveryPort, LOOPBACK_HOST), 'listening');
    this.sockets = { server, discovery };
  }

  async stop(): Promise<void> {
    if (this.sockets === null) return;
    const { server, discovery } = this.sockets;
    this.sockets = null;
    discovery.close();
    for (const socket of server.clients) socket.terminate();
    await new Promise((resolve) => server.close(resolve));
  }

  private getPhone(): WebSocket {
    if (this.phone === null) throw new Error('no phone has connected');
    return this.phone;
  }

  private acceptSocket(socket: WebSocket): void {
    let challenge: Challenge | null = null;
    const sendReply = (message: WireMessage): void => socket.send(JSON.stringify(message));
    socket.on('error', () => socket.terminate());
    socket.on('message', (data: Buffer, isBinary) => {
      if (socket === this.phone) return this.handleSessionData(data, isBinary);
      const message = JSON.parse(data.toString()) as WireMessage;
      if (message.t === 'pair') {
        sendReply(this.checkCode(message));
      } else if (message.t === 'authStart') {
        const secret = this.secretsByDeviceId.get(message.deviceId);
        challenge = { secret, clientNonce: String(message.nonce), serverNonce: randomBytes(32).toString('hex') };
        sendReply({ t: 'authChallenge', nonce: challenge.serverNonce });
      } else if (challenge?.secret !== undefined && message.mac === computeMac('client', challenge)) {
        this.phone?.close();
        this.phone = socket;
        sendReply({ t: 'authAccepted', mac: computeMac('server', challenge) });
      } else {
        sendReply({ t: 'authRejected' });
        socket.close();
      }
    });
  }

  private checkCode({ code, deviceId }: WireMessage): WireMessage {
    if (this.code === null || this.attemptsLeft === 0) return { t: 'pairError', reason: 'expired', attemptsLeft: 0 };
    if (code !== this.code) return { t: 'pairError', reason: 'badCode', attemptsLeft: --this.attemptsLeft };
    this.code = null;
    const secret = randomUUID();
    this.secretsByDeviceId.set(deviceId, secret);
    return { t: 'paired', secret };
  }

  private handleSessionData(data: Buffer, isBinary: boolean): void {
    if (isBinary) return void this.receivedChunks.push(data);
    const message = JSON.parse(data.toString()) as WireMessage;
    if (message.t === 'ping') {
      this.send({ t: 'pong', id: message.id });
    } else if (message.t === 'pong') {
      this.pongResolvers.shift()?.();
    } else {
      this.receivedMessages.push(message);
      this.options.onMessage?.(message);
    }
  }
}
