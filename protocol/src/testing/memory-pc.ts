import { randomBytes } from '@noble/hashes/utils.js';
import { ProtocolServer } from '../connection/protocol-server';
import { PairingCodeIssuer } from '../handshake/pairing-code-issuer';
import type { DeviceRegistry, NewDevice } from '../handshake/server-pairing';
import { DEFAULT_SESSION_PORT } from '../limits';
import type { Scheduler } from '../scheduler';
import { ConnectionError } from '../transport';
import type { Address, MessageSocket, SocketConnector, TransportSecurity } from '../transport';
import { MemorySocket } from './memory-socket';

export class MemoryDeviceRegistry implements DeviceRegistry {
  readonly devicesById = new Map<string, NewDevice>();
  isReplacementAllowed = true;

  getSecret(deviceId: string): string | null {
    return this.devicesById.get(deviceId)?.secret ?? null;
  }

  confirmReplacement(): Promise<boolean> {
    return Promise.resolve(this.isReplacementAllowed);
  }

  saveDevice(device: NewDevice): Promise<void> {
    this.devicesById.set(device.deviceId, device);
    return Promise.resolve();
  }
}

/** A real `ProtocolServer` behind an in-memory `SocketConnector`. */
export class MemoryPc implements SocketConnector {
  readonly hostId = 'memory-pc';
  readonly registry = new MemoryDeviceRegistry();
  readonly codeIssuer: PairingCodeIssuer;
  readonly server: ProtocolServer;
  /** The server's end of every accepted connection. */
  readonly sockets: MemorySocket[] = [];
  address: Address = { host: '192.168.1.20', port: DEFAULT_SESSION_PORT };
  /** The certificate that clients see. Changing it simulates another machine or a relay at the address. */
  presentedFingerprint = 'ab'.repeat(32);
  isReachable = true;
  connectionAttemptCount = 0;

  constructor(scheduler: Scheduler) {
    this.codeIssuer = new PairingCodeIssuer(scheduler, randomBytes);
    this.server = new ProtocolServer({
      scheduler,
      getRandomBytes: randomBytes,
      codeIssuer: this.codeIssuer,
      registry: this.registry,
      identity: { hostId: this.hostId, certificateFingerprint: this.presentedFingerprint, getName: () => 'Office-PC' },
    });
  }

  /** Opens pairing and returns the new code. */
  issueCode(): string {
    this.codeIssuer.open();
    const { state } = this.codeIssuer;
    if (state.kind !== 'open') throw new Error(`pairing state is ${state.kind}, expected open`);
    return state.code;
  }

  async connect({ host, port }: Address, security: TransportSecurity): Promise<MessageSocket> {
    this.connectionAttemptCount += 1;
    if (!this.isReachable || host !== this.address.host || port !== this.address.port) {
      throw new ConnectionError('connectionRefused', `nothing listens on ${host}:${port}`);
    }
    if (security.kind === 'plaintext') throw new ConnectionError('protocolError', 'the server requires TLS');
    if (security.kind === 'pinned' && security.certificateFingerprint !== this.presentedFingerprint) {
      throw new ConnectionError('certificateChanged', `fingerprint is ${this.presentedFingerprint}`);
    }
    const [clientSocket, serverSocket] = MemorySocket.createPair(this.presentedFingerprint);
    this.sockets.push(serverSocket);
    this.server.acceptSocket(serverSocket);
    return clientSocket;
  }
}
