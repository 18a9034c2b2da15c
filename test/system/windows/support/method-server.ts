import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Methods = Record<string, (...args: never[]) => unknown>;

/** Lets the test process call `methods` of a program that runs under Wine, which has no usable stdin. */
export function serveMethods(methods: Methods): void {
  const server = http.createServer(async (request, response) => {
    const { method, args } = (await json(request)) as { method: string; args: never[] };
    response.setHeader('Connection', 'close');
    try {
      response.end(JSON.stringify({ result: await methods[method]!(...args) }));
    } catch (error) {
      response.end(JSON.stringify({ error: String(error) }));
    }
  });
  server.listen(0, '127.0.0.1', () => console.log(`Port: ${(server.address() as AddressInfo).port}.`));
}
