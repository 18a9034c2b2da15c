import { ALL_INTERFACES_HOST } from '@pc-mouse-control/node-adapters/local-interfaces';
import { isLocalHost, parseTypedAddress } from '@pc-mouse-control/protocol/address';
import { EDGES, type Edge } from '@pc-mouse-control/protocol/geometry';
import { parsePairingCode } from '@pc-mouse-control/protocol/handshake/pairing-code';
import { DEFAULT_DISCOVERY_PORT, DEFAULT_SESSION_PORT, MAX_PORT } from '@pc-mouse-control/protocol/limits';
import { isIPv4 } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { StartupError } from './startup-error';

export const HELP_TEXT = `Pc Mouse Control companion

Usage: npm start -- [options]

  --host ADDRESS             Listen on one local IPv4 address (default: all). A loopback address sends no broadcasts
  --port PORT                TCP port for devices (default: ${DEFAULT_SESSION_PORT}; 0 selects a free port)
  --discovery-port PORT      UDP port for discovery (default: ${DEFAULT_DISCOVERY_PORT})
  --data-directory PATH      Where pairings and settings are stored
  --receive-directory PATH   Where received files are saved, in place of the folder in Settings
  --no-open                  Do not open the window
  --help                     Show this text

To let another PC's mouse and keyboard control this PC:

  --pair-with HOST:PORT      The address in that PC's window
  --pairing-code CODE        The 6-digit code in that PC's window
  --edge EDGE                The side of that PC where this PC sits: ${EDGES.join(', ')} (default: right)`;

const FLAG_OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string' },
  'discovery-port': { type: 'string' },
  'data-directory': { type: 'string' },
  'receive-directory': { type: 'string' },
  'no-open': { type: 'boolean' },
  help: { type: 'boolean' },
  'pair-with': { type: 'string' },
  'pairing-code': { type: 'string' },
  edge: { type: 'string' },
} as const;

type FlagValues = ReturnType<typeof parseArgs<{ options: typeof FLAG_OPTIONS }>>['values'];

export interface Flags {
  host: string;
  port: number;
  discoveryPort: number;
  dataDirectory: string | null;
  receiveDirectory: string | null;
  shouldOpenWindow: boolean;
  shouldShowHelp: boolean;
  join: { address: string; code: string; edge: Edge } | null;
}

function createFlagError(problem: string): StartupError {
  return new StartupError(`${problem}\nRun with --help to see the options.`);
}

function parseHost(host = ALL_INTERFACES_HOST): string {
  if (host === ALL_INTERFACES_HOST || (isIPv4(host) && isLocalHost(host))) return host;
  throw createFlagError(`--host must be a local IPv4 address, such as 192.168.1.5, not "${host}".`);
}

function parsePort(values: FlagValues, name: 'port' | 'discovery-port', defaultPort: number): number {
  const text = values[name] ?? String(defaultPort);
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text);
  throw createFlagError(`--${name} must be a number from 0 to ${MAX_PORT}, not "${text}".`);
}

function parseDirectory(values: FlagValues, name: 'data-directory' | 'receive-directory'): string | null {
  const text = values[name];
  if (text === '') throw createFlagError(`--${name} must not be empty.`);
  return text === undefined ? null : path.resolve(text);
}

function parseJoin({ 'pair-with': address, 'pairing-code': code, edge: edgeText }: FlagValues): Flags['join'] {
  if (address === undefined) {
    if (code === undefined && edgeText === undefined) return null;
    throw createFlagError('--pairing-code and --edge need --pair-with.');
  }
  if (parseTypedAddress(address).problem !== null) {
    throw createFlagError(`--pair-with must be a local address, such as 192.168.1.5:47801, not "${address}".`);
  }
  if (code === undefined || parsePairingCode(code) === null) {
    throw createFlagError('--pair-with needs --pairing-code with the 6 digits that the other PC shows.');
  }
  const edge = EDGES.find((candidate) => candidate === (edgeText ?? 'right'));
  if (edge === undefined) throw createFlagError(`--edge must be one of ${EDGES.join(', ')}, not "${edgeText}".`);
  return { address, code, edge };
}

function readFlagValues(args: string[]): FlagValues {
  try {
    return parseArgs({ args, options: FLAG_OPTIONS }).values;
  } catch (error) {
    throw createFlagError((error as Error).message);
  }
}

/** Throws a `StartupError` that names the wrong flag. A repeated flag takes its last value. */
export function parseFlags(args: string[]): Flags {
  const values = readFlagValues(args);
  return {
    host: parseHost(values.host),
    port: parsePort(values, 'port', DEFAULT_SESSION_PORT),
    discoveryPort: parsePort(values, 'discovery-port', DEFAULT_DISCOVERY_PORT),
    dataDirectory: parseDirectory(values, 'data-directory'),
    receiveDirectory: parseDirectory(values, 'receive-directory'),
    shouldOpenWindow: values['no-open'] !== true,
    shouldShowHelp: values.help === true,
    join: parseJoin(values),
  };
}
