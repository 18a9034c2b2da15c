import { DEFAULT_SESSION_PORT, MAX_PORT } from './limits';
import type { Address } from './transport';

export type AddressProblem = 'invalidHost' | 'invalidPort' | 'notLocal';
export type ParsedAddress = { address: Address; problem: null } | { address: null; problem: AddressProblem };

function parseOctets(host: string): number[] | null {
  if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(host)) return null;
  const octets = host.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? octets : null;
}

/** Whether `host` is a loopback, private, link-local or shared (100.64/10) IPv4 address. */
export function isLocalHost(host: string): boolean {
  const [first, second = 0] = parseOctets(host) ?? [];
  return (
    first === 127 ||
    first === 10 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168) ||
    (first === 169 && second === 254) ||
    (first === 100 && second >= 64 && second <= 127)
  );
}

export function isLoopbackHost(host: string): boolean {
  return parseOctets(host)?.[0] === 127;
}

export function formatAddress({ host, port }: Address): string {
  return `${host}:${port}`;
}

function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

/**
 * Parses an address as people type or paste it: with spaces, commas for dots, a URL scheme, or the port after a colon
 * in `hostText`, which takes precedence over `portText`. Without a port it is `DEFAULT_SESSION_PORT`.
 */
export function parseTypedAddress(hostText: string, portText = ''): ParsedAddress {
  const [typedHost = '', inlinePort, ...extraParts] = normalizeTypedText(hostText)
    .replace(/^[a-z]+:\/\/|[/.]$/gi, '')
    .split(':');
  const host = parseOctets(typedHost.replace(/[,。]/g, '.'))?.join('.');
  if (host === undefined || extraParts.length > 0) return { address: null, problem: 'invalidHost' };
  if (!isLocalHost(host)) return { address: null, problem: 'notLocal' };

  const typedPort = inlinePort || normalizeTypedText(portText) || String(DEFAULT_SESSION_PORT);
  const port = Number(typedPort);
  if (!/^\d+$/.test(typedPort) || port < 1 || port > MAX_PORT) return { address: null, problem: 'invalidPort' };
  return { address: { host, port }, problem: null };
}
