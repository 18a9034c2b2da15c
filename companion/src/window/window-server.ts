import { parseJson } from '@pc-mouse-control/protocol/messages/message';
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import {
  COMMAND_PATH,
  LAUNCH_URL_PATH,
  MAX_SOCKET_UPLOAD_BYTES,
  STATE_PATH,
  UPLOAD_PATH_PREFIX,
  type CommandResult,
} from './window-api';

const WINDOW_HOST = '127.0.0.1';
const TOKEN_BYTES = 24;
const LAUNCH_URL_LIFETIME_MS = 60_000;
export const MAX_COMMAND_BYTES = 4 * 1024 * 1024;
const MAX_UPLOAD_KEY_BYTES = 128;
/** Spares an upload a pause and a resume of its socket for every read. */
const REQUEST_BUFFER_BYTES = 1024 * 1024;

const CONTENT_TYPES = new Map([
  ['.html', 'text/html; charset=utf-8'],
  ['.js', 'text/javascript; charset=utf-8'],
  ['.css', 'text/css; charset=utf-8'],
  ['.svg', 'image/svg+xml'],
]);

const SECURITY_HEADERS = new Map([
  [
    'Content-Security-Policy',
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  ],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Cache-Control', 'no-store'],
]);

export interface WindowServerOptions {
  uiDirectory: string;
  runCommand(input: unknown): Promise<CommandResult>;
  acceptUpload(uploadKey: string, content: Readable): Promise<void>;
  onConnection(webSocket: WebSocket): void;
}

export interface WindowServer {
  /** Holds this run's token. */
  url: string;
  close(): Promise<void>;
}

/** Returns the path below the token, or `null` unless the request is from the window or a local program with the URL. */
function authorizeRequest(request: IncomingMessage, token: string): string | null {
  const host = `${WINDOW_HOST}:${request.socket.localPort}`;
  const { origin, upgrade } = request.headers;
  // Browsers omit Origin only when they load the page and its files.
  const isOriginValid = origin === undefined ? request.method === 'GET' && !upgrade : origin === `http://${host}`;
  const expectedPrefix = Buffer.from(`/${token}/`);
  const target = Buffer.from(request.url ?? '');
  const hasToken =
    target.length >= expectedPrefix.length &&
    timingSafeEqual(target.subarray(0, expectedPrefix.length), expectedPrefix);
  if (request.headers.host !== host || !isOriginValid || !hasToken) return null;
  return target.subarray(expectedPrefix.length).toString().replace(/\?.*/, '');
}

function sendStatus(response: ServerResponse, statusCode: number): void {
  response.writeHead(statusCode, response.req.complete ? {} : { Connection: 'close' }).end();
}

function sendJson(response: ServerResponse, value: unknown): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
}

async function serveFile(uiDirectory: string, fileName: string, response: ServerResponse): Promise<void> {
  const contentType = /^[\w-]+\.\w+$/.test(fileName) ? CONTENT_TYPES.get(path.extname(fileName)) : undefined;
  const content = contentType && (await readFile(path.join(uiDirectory, fileName)).catch(() => undefined));
  if (content) response.writeHead(200, { 'Content-Type': contentType }).end(content);
  else sendStatus(response, 404);
}

async function serveRequest(options: WindowServerOptions, route: string, response: ServerResponse): Promise<void> {
  const request = response.req;
  if (request.method === 'GET') return serveFile(options.uiDirectory, route || 'index.html', response);
  if (request.method !== 'POST') return sendStatus(response, 405);
  if (route.startsWith(UPLOAD_PATH_PREFIX)) {
    await options.acceptUpload(decodeURIComponent(route.slice(UPLOAD_PATH_PREFIX.length)), request);
    return sendStatus(response, 204);
  }
  if (route !== COMMAND_PATH) return sendStatus(response, 404);
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_COMMAND_BYTES) return sendStatus(response, 413);
  sendJson(response, await options.runCommand(parseJson(await readText(request))));
}

function acceptSocketUpload(options: WindowServerOptions, message: Buffer): void {
  const keyEndIndex = message.indexOf('\n');
  if (keyEndIndex === -1) return;
  void options.acceptUpload(message.toString('utf8', 0, keyEndIndex), Readable.from(message.subarray(keyEndIndex + 1)));
}

/** Serves the window on a free loopback port. */
export async function startWindowServer(options: WindowServerOptions): Promise<WindowServer> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_UPLOAD_KEY_BYTES + MAX_SOCKET_UPLOAD_BYTES,
  });
  const launchPaths = new Set<string>();
  const getOrigin = (): string => `http://${WINDOW_HOST}:${(server.address() as AddressInfo).port}`;
  const createLaunchUrl = (): string => {
    const launchPath = `/launch-${randomBytes(TOKEN_BYTES).toString('hex')}`;
    launchPaths.add(launchPath);
    setTimeout(() => launchPaths.delete(launchPath), LAUNCH_URL_LIFETIME_MS).unref();
    return getOrigin() + launchPath;
  };
  // An upload lasts as long as its transfer.
  const server = http.createServer({ requestTimeout: 0, highWaterMark: REQUEST_BUFFER_BYTES }, (request, response) => {
    response.setHeaders(SECURITY_HEADERS);
    if (launchPaths.delete(request.url ?? '')) return void response.writeHead(303, { Location: `/${token}/` }).end();
    const route = authorizeRequest(request, token);
    if (route === null) return sendStatus(response, 403);
    if (route === LAUNCH_URL_PATH && request.method === 'POST') return sendJson(response, createLaunchUrl());
    serveRequest(options, route, response).catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket, head) => {
    if (authorizeRequest(request, token) !== STATE_PATH) return void socket.destroy();
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on('error', () => webSocket.terminate());
      webSocket.on('message', (message: Buffer) => acceptSocketUpload(options, message));
      options.onConnection(webSocket);
    });
  });

  await once(server.listen(0, WINDOW_HOST), 'listening');
  return {
    url: `${getOrigin()}/${token}/`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
        for (const webSocket of webSocketServer.clients) webSocket.terminate();
      }),
  };
}
