import os from 'node:os';
import { computeBroadcastHost, getLocalInterfaces } from './local-interfaces';

test.each([
  ['192.168.1.20', '255.255.255.0', '192.168.1.255'],
  ['172.20.17.3', '255.255.240.0', '172.20.31.255'],
])('%s with netmask %s broadcasts to %s', (host, netmask, expectedHost) => {
  expect(computeBroadcastHost(host, netmask)).toBe(expectedHost);
});

test('a loopback host has no broadcast address', () => {
  expect(getLocalInterfaces('127.0.0.1').map(({ broadcastHost }) => broadcastHost)).toEqual(['127.0.0.1']);
});

test('a failed interface query counts as no interface', () => {
  jest.spyOn(os, 'networkInterfaces').mockImplementationOnce(() => {
    throw new Error('uv_interface_addresses returned EMFILE');
  });
  expect(getLocalInterfaces('0.0.0.0')).toEqual([]);
});
