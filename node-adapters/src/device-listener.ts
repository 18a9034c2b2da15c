import { isLocalHost } from '@pc-mouse-control/protocol/address';
import { MAX_HANDSHAKE_MESSAGE_BYTES } from '@pc-mouse-control/protocol/limits';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { AcceptedSocket, Address } from '@pc-mouse-control/protocol/transport';
import { once } from 'node:events';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { getCertificateFingerprint, type TlsIdentity } from './certificate';
import { convertToConnectionError } from './connection-error';
import { NodeMessageSocket, WEB_SOCKET_OPTIONS } from './node-message-socket';
import { UnauthenticatedConnections } from './unauthenticated-connections';

/** A handshake has two client messages; the third share covers the frame headers and the close frame. */
const MAX_HANDSHAKE_TOTAL_BYTES = 3 * MAX_HANDSHAKE_MESSAGE_BYTES;

export interface DeviceListenerOptions {
  /** Port 0 selects a free port. */
  address: Address;
  identity: TlsIdentity;
  scheduler: Scheduler;
  onSocket(socket: AcceptedSocket): void;
}

export interface DeviceListener {
  port: number;
  /** Stops listening and destroys every connection. */
  close(): Promise<void>;
}

/** Accepts the WebSocket connections of devices over TLS 1.3. Rejects with a `ConnectionError`. */
export async function listenForDevices({
  address,
  identity,
  scheduler,
  onSocket,
}: DeviceListenerOptions): Promise<DeviceListener> {
  const fingerprint = getCertificateFingerprint(identity);
  const unauthenticatedConnections = new UnauthenticatedConnections(scheduler);
  const tcpSockets = new Set<Socket>();
  const webSocketServer = new WebSocketServer({ ...WEB_SOCKET_OPTIONS, noServer: true, clientTracking: false });
  const server = https.createServer({
    cert: identity.certificatePem,
    key: identity.privateKeyPem,
    minVersion: 'TLSv1.3',
    maxHeaderSize: MAX_HANDSHAKE_MESSAGE_BYTES,
  });

  // `ws` has one payload limit for a connection's lifetime, so the lower one before authentication counts raw bytes.
  const createAcceptedSocket = (webSocket: WebSocket, tlsSocket: Socket): AcceptedSocket => {
    let receivedByteCount = 0;
    const countBytes = (bytes: Buffer): void => {
      receivedByteCount += bytes.length;
      if (receivedByteCount > MAX_HANDSHAKE_TOTAL_BYTES) tlsSocket.destroy();
    };
    tlsSocket.on('data', countBytes);
    return Object.assign(new NodeMessageSocket(webSocket, fingerprint), {
      remoteHost: tlsSocket.remoteAddress ?? '',
      markAuthenticated(): void {
        tlsSocket.off('data', countBytes);
        unauthenticatedConnections.removeConnection(tlsSocket);
      },
    });
  };

  server.on('connection', (socket: Socket) => {
    if (!isLocalHost(socket.remoteAddress ?? '')) return void socket.destroy();
    tcpSockets.add(socket);
    socket.once('close', () => tcpSockets.delete(socket));
    unauthenticatedConnections.addConnection(socket);
  });
  server.on('request', (_request, response) => response.writeHead(426, { Connection: 'close' }).end());
  server.on('upgrade', (request, socket, head) => {
    // Browsers always send Origin, and devices never do.
    if (request.headers.origin !== undefined) return void socket.destroy();
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
      onSocket(createAcceptedSocket(webSocket, request.socket)),
    );
  });

  await once(server.listen(address), 'listening').catch((error: Error) => {
    throw convertToConnectionError(error);
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        for (const socket of tcpSockets) socket.destroy();
      }),
  };
}
