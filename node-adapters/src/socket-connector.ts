import { formatAddress, isLocalHost } from '@pc-mouse-control/protocol/address';
import { CONNECT_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import type { Address, MessageSocket, SocketConnector, TransportSecurity } from '@pc-mouse-control/protocol/transport';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { WebSocket } from 'ws';
import { computeFingerprint } from './certificate';
import { convertToConnectionError } from './connection-error';
import { NodeMessageSocket, WEB_SOCKET_OPTIONS } from './node-message-socket';

async function verifyCertificate(socket: tls.TLSSocket, security: TransportSecurity): Promise<string> {
  await once(socket, 'secureConnect');
  const fingerprint = computeFingerprint(socket.getPeerCertificate().raw);
  if (security.kind === 'pinned' && fingerprint !== security.certificateFingerprint) {
    throw new ConnectionError('certificateChanged', `fingerprint ${fingerprint} is not the pinned one`);
  }
  return fingerprint;
}

async function upgradeSocket(
  socket: net.Socket,
  address: Address,
  security: TransportSecurity,
): Promise<MessageSocket> {
  const fingerprint = socket instanceof tls.TLSSocket ? await verifyCertificate(socket, security) : null;
  const webSocket = new WebSocket(`${fingerprint === null ? 'ws' : 'wss'}://${formatAddress(address)}`, {
    ...WEB_SOCKET_OPTIONS,
    createConnection: () => socket,
    // Masking protects proxies, and none can read inside TLS. With a zero mask, `ws` skips a pass over every byte.
    generateMask: fingerprint === null ? undefined : (mask) => void mask.fill(0),
  });
  // A frame that arrives with the response is parsed before `once` resolves, and its error needs a listener.
  webSocket.on('error', () => undefined);
  await once(webSocket, 'open');
  if (webSocket.readyState !== WebSocket.OPEN) throw new ConnectionError('protocolError', 'the first frame is invalid');
  return new NodeMessageSocket(webSocket, fingerprint);
}

export const nodeSocketConnector: SocketConnector = {
  async connect(address, security) {
    if (!isLocalHost(address.host))
      throw new ConnectionError('networkUnreachable', `host ${address.host} is not local`);
    // The certificate is self-signed: `verifyCertificate` replaces the chain check, before any byte is sent.
    const socket =
      security.kind === 'plaintext'
        ? net.connect(address)
        : tls.connect({ ...address, minVersion: 'TLSv1.3', rejectUnauthorized: false });
    // A corrupt TLS record emits an error even after `destroy`, when nothing else listens.
    socket.on('error', () => undefined);
    const timeout = setTimeout(
      () => socket.destroy(new ConnectionError('timeout', `no answer from ${formatAddress(address)}`)),
      CONNECT_TIMEOUT_MS,
    );
    try {
      return await upgradeSocket(socket, address, security);
    } catch (error) {
      socket.destroy();
      throw convertToConnectionError(error as Error);
    } finally {
      clearTimeout(timeout);
    }
  },
};
