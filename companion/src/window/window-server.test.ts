import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { requestLaunchUrl, sendWindowCommand } from './send-window-command';
import { COMMAND_PATH, STATE_PATH, UPLOAD_PATH_PREFIX } from './window-api';
import { MAX_COMMAND_BYTES, startWindowServer, type WindowServer } from './window-server';

let bundleDirectory: string;
let server: WindowServer;
let url: URL;
let effects: unknown[];

function startServer() {
  return startWindowServer({
    uiDirectory: path.join(bundleDirectory, 'ui'),
    runCommand: async (input) => (effects.push(input), { isSuccess: true }),
    acceptUpload: async (uploadKey, request) => void effects.push([uploadKey, await readText(request)]),
    onConnection: () => effects.push('connection'),
  });
}

beforeEach(async () => {
  bundleDirectory = mkdtempSync(path.join(tmpdir(), 'window-server-'));
  mkdirSync(path.join(bundleDirectory, 'ui'));
  writeFileSync(path.join(bundleDirectory, 'ui/index.html'), '<title>Window</title>');
  writeFileSync(path.join(bundleDirectory, 'outside.js'), 'private');
  effects = [];
  server = await startServer();
  url = new URL(server.url);
});

afterEach(async () => {
  await server.close();
  rmSync(bundleDirectory, { recursive: true });
});

async function sendRequest(method: string, target: string, headers: Record<string, string> = {}, body?: string) {
  const request = http.request({ host: url.hostname, port: url.port, method, path: target, headers, agent: false });
  const [response] = (await once(request.end(body), 'response')) as [IncomingMessage];
  return { statusCode: response.statusCode, headers: response.headers, body: await readText(response) };
}

async function openWebSocket(target: string, origin?: string) {
  await once(new WebSocket(`ws://${url.host}${target}`, { origin }), 'open');
}

test('the page is served with a policy that allows only its own files', async () => {
  const { body, headers } = await sendRequest('GET', url.pathname);
  expect(body).toBe('<title>Window</title>');
  expect(headers['content-security-policy']).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
});

test('a small file can be uploaded over the WebSocket', async () => {
  const webSocket = new WebSocket(`ws://${url.host}${url.pathname}${STATE_PATH}`, { origin: url.origin });
  await once(webSocket, 'open');
  webSocket.send(Buffer.from('key\nline 1\nline 2'));
  webSocket.close();
  await once(webSocket, 'close');
  expect(effects).toEqual(['connection', ['key', 'line 1\nline 2']]);
});

test('a launch URL leads to the window once', async () => {
  const { pathname } = new URL(await requestLaunchUrl(server.url));
  expect(pathname).not.toContain(url.pathname);
  expect((await sendRequest('GET', pathname)).headers.location).toBe(url.pathname);
  expect((await sendRequest('GET', pathname)).statusCode).toBe(403);
});

test('the window can send a command, upload a file and open its WebSocket', async () => {
  await sendWindowCommand(server.url, { type: 'ping' });
  await sendRequest('POST', `${url.pathname}${UPLOAD_PATH_PREFIX}key`, { Origin: url.origin }, 'bytes');
  await openWebSocket(url.pathname + STATE_PATH, url.origin);
  expect(effects).toEqual([{ type: 'ping' }, ['key', 'bytes'], 'connection']);
});

test('each run has its own token', async () => {
  const otherServer = await startServer();
  await otherServer.close();
  expect((await sendRequest('GET', new URL(otherServer.url).pathname)).statusCode).toBe(403);
});

describe.each([COMMAND_PATH, `${UPLOAD_PATH_PREFIX}key`])('POST %s', (route) => {
  test('is refused without the token', async () => {
    expect((await sendRequest('POST', `/${route}`, { Origin: url.origin }, '{}')).statusCode).toBe(403);
    expect(effects).toEqual([]);
  });

  test.each<Record<string, string>>([
    {},
    { Origin: 'null' },
    { Origin: 'https://example.test' },
    { Origin: 'http://127.0.0.1:1' },
  ])('is refused with the headers %j', async (headers) => {
    expect((await sendRequest('POST', url.pathname + route, headers, '{}')).statusCode).toBe(403);
    expect(effects).toEqual([]);
  });
});

test('another Host is refused, so DNS rebinding gains nothing', async () => {
  expect((await sendRequest('GET', url.pathname, { Host: `example.test:${url.port}` })).statusCode).toBe(403);
});

test('a WebSocket needs both the token and the Origin', async () => {
  await expect(openWebSocket(`/${STATE_PATH}`, url.origin)).rejects.toThrow();
  await expect(openWebSocket(url.pathname + STATE_PATH, 'https://example.test')).rejects.toThrow();
  await expect(openWebSocket(url.pathname + STATE_PATH)).rejects.toThrow();
  expect(effects).toEqual([]);
});

test.each(['../outside.js', '..%2Foutside.js', '..\\outside.js', 'missing.js'])('%s is not served', async (target) => {
  expect((await sendRequest('GET', url.pathname + target)).statusCode).toBe(404);
});

test('an oversized command is refused before it is read', async () => {
  const headers = { Origin: url.origin, 'Content-Length': String(MAX_COMMAND_BYTES + 1) };
  expect((await sendRequest('POST', url.pathname + COMMAND_PATH, headers)).statusCode).toBe(413);
});
