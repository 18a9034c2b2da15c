import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { NodeMessageSocket, WEB_SOCKET_OPTIONS } from '@pc-mouse-control/node-adapters/node-message-socket';
import { nodeSocketConnector } from '@pc-mouse-control/node-adapters/socket-connector';
import { isLoopbackHost } from '@pc-mouse-control/protocol/address';
import { ConnectionError, getFailureReason } from '@pc-mouse-control/protocol/transport';
import type { MessageSocket } from '@pc-mouse-control/protocol/transport';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { LOOPBACK_HOST, type RelayDatagram, type RelayReply, type RelayRequest } from '../relay/relay-protocol';

const TOKEN_BYTES = 16;

export interface SocketRelay {
  /** Includes the token. */
  url: string;
  close(): void;
}

function sendReply(browserSocket: MessageSocket, reply: RelayReply): void {
  browserSocket.sendText(JSON.stringify(reply));
}

function forwardMessages(source: MessageSocket, destination: MessageSocket): void {
  source.events.on('text', (text) => destination.sendText(text));
  source.events.on('binary', (bytes) => destination.sendBinary(bytes));
  source.events.on('close', () => destination.close());
}

/** Returns the function that closes the relayed socket. */
async function openRequestedSocket(browserSocket: MessageSocket, request: RelayRequest): Promise<() => void> {
  if (request.kind === 'connect') {
    const { address, security } = request;
    if (!isLoopbackHost(address.host)) {
      throw new ConnectionError('networkUnreachable', `host ${address.host} is not loopback`);
    }
    const peerSocket = await nodeSocketConnector.connect(address, security);
    sendReply(browserSocket, { isOpen: true, certificateFingerprint: peerSocket.certificateFingerprint });
    forwardMessages(peerSocket, browserSocket);
    forwardMessages(browserSocket, peerSocket);
    return () => peerSocket.close();
  }

  const datagramSocket = await createDatagramNetwork(LOOPBACK_HOST).openSocket(request.port);
  sendReply(browserSocket, { isOpen: true, certificateFingerprint: null });
  datagramSocket.events.on('datagram', (text, address) =>
    browserSocket.sendText(JSON.stringify({ text, address } satisfies RelayDatagram)),
  );
  browserSocket.events.on('text', (json) => {
    const { text, address } = JSON.parse(json) as RelayDatagram;
    if (isLoopbackHost(address.host)) datagramSocket.send(text, address).catch(() => browserSocket.close());
  });
  return () => datagramSocket.close();
}

async function serveRequest(browserSocket: MessageSocket, searchParams: URLSearchParams): Promise<void> {
  const browserClose = new Promise<void>((resolve) => browserSocket.events.on('close', resolve));
  try {
    const request = JSON.parse(searchParams.get('request') ?? '') as RelayRequest;
    void browserClose.then(await openRequestedSocket(browserSocket, request));
  } catch (error) {
    sendReply(browserSocket, { isOpen: false, reason: getFailureReason(error) });
    browserSocket.close();
  }
}

/** Gives the browser preview UDP and pinned TLS, to loopback addresses only. It parses no protocol message. */
export async function startSocketRelay(): Promise<SocketRelay> {
  const tokenPath = `/${randomBytes(TOKEN_BYTES).toString('hex')}`;
  const server = new WebSocketServer({ ...WEB_SOCKET_OPTIONS, host: LOOPBACK_HOST, port: 0, path: tokenPath });
  await once(server, 'listening');
  const url = `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}${tokenPath}`;
  server.on('connection', (webSocket, request) => {
    void serveRequest(new NodeMessageSocket(webSocket, null), new URL(request.url ?? '', url).searchParams);
  });
  return {
    url,
    close() {
      for (const webSocket of server.clients) webSocket.terminate();
      server.close();
    },
  };
}
