import path from 'node:path';
import { parseFlags } from './flags';

test('the defaults listen on all interfaces and open the window', () => {
  expect(parseFlags([])).toEqual({
    host: '0.0.0.0',
    port: 47801,
    discoveryPort: 47800,
    dataDirectory: null,
    receiveDirectory: null,
    shouldOpenWindow: true,
    shouldShowHelp: false,
    join: null,
  });
});

test('a relative directory becomes absolute', () => {
  expect(parseFlags(['--data-directory=data']).dataDirectory).toBe(path.resolve('data'));
});

test('--pair-with takes a code and an edge', () => {
  const { join } = parseFlags(['--pair-with', '192.168.1.5:47801', '--pairing-code', '012345', '--edge', 'left']);
  expect(join).toEqual({ address: '192.168.1.5:47801', code: '012345', edge: 'left' });
});

test.each([
  ['--verbose', '--verbose'],
  ['extra', 'extra'],
  ['--port', '--port'],
  ['--port 65536', '--port must be a number'],
  ['--discovery-port 1.5', '--discovery-port must be a number'],
  ['--host example.test', '--host must be a local IPv4 address'],
  ['--host 8.8.8.8', '--host must be a local IPv4 address'],
  ['--receive-directory=', '--receive-directory must not be empty'],
  ['--edge left', 'need --pair-with'],
  ['--pair-with 8.8.8.8:1 --pairing-code 123456', '--pair-with must be a local address'],
  ['--pair-with 10.0.0.2', 'needs --pairing-code'],
  ['--pair-with 10.0.0.2 --pairing-code 12345', 'needs --pairing-code'],
  ['--pair-with 10.0.0.2 --pairing-code 123456 --edge up', '--edge must be one of'],
])('"%s" is refused with "%s"', (args, expectedMessage) => {
  expect(() => parseFlags(args.split(' '))).toThrow(expectedMessage);
});
