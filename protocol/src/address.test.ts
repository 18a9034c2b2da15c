import fc from 'fast-check';
import { formatAddress, isLocalHost, parseTypedAddress } from './address';

test.each([
  ['192.168.1.5', '', '192.168.1.5:47801'],
  ['  192.168.1.5 ', ' 5000 ', '192.168.1.5:5000'],
  ['192.168.1.5:5000', '47801', '192.168.1.5:5000'],
  ['192,168,1,5', '', '192.168.1.5:47801'],
  ['192.168.001.005', '', '192.168.1.5:47801'],
  ['wss://10.0.0.2:47801/', '', '10.0.0.2:47801'],
  ['\u200e１９２．１６８．１．５', '', '192.168.1.5:47801'],
])('host %j with port %j is %s', (hostText, portText, expectedAddress) => {
  expect(formatAddress(parseTypedAddress(hostText, portText).address)).toBe(expectedAddress);
});

test.each([
  ['', '', 'invalidHost'],
  ['192.168.1', '', 'invalidHost'],
  ['192.168.1.256', '', 'invalidHost'],
  ['office-pc', '', 'invalidHost'],
  ['192.168.1.5', '0', 'invalidPort'],
  ['192.168.1.5:65536', '', 'invalidPort'],
  ['192.168.1.5', '1e3', 'invalidPort'],
  ['203.0.113.7', '', 'notLocal'],
  ['172.32.0.1', '', 'notLocal'],
])('host %j with port %j has the problem %s', (hostText, portText, expectedProblem) => {
  expect(parseTypedAddress(hostText, portText).problem).toBe(expectedProblem);
});

test('any text gives a local address or a problem', () => {
  const hostText = fc.oneof(fc.string({ unit: 'binary' }), fc.ipV4());
  fc.assert(
    fc.property(hostText, fc.string(), (host, port) => {
      const { address, problem } = parseTypedAddress(host, port);
      expect(problem !== null || isLocalHost(address.host)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
