import { formatBytes, formatCount, formatCountdown, formatDuration, formatLastConnected } from './formatters';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1536, '1.5 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [150.4 * 1024 * 1024, '150 MB'],
  [2 ** 32 + 1, '4 GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [-5, '0 s'],
  [1, '1 s'],
  [59_001, '1 min'],
  [3_599_000, '1 h'],
  [3_900_000, '1 h 5 min'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [60_000, '1:00'],
  [6_001, '0:07'],
  [-1, '0:00'],
])('formatCountdown(%d) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [null, 'Not connected yet'],
  ['2027-03-10T15:00:30', 'Last connected just now'],
  ['2027-03-10T14:55:00', 'Last connected 5 min ago'],
  ['2027-03-10T09:30:00', 'Last connected today at 09:30'],
  ['2027-03-09T23:59:00', 'Last connected yesterday at 23:59'],
  ['2027-01-03T08:00:00', 'Last connected 3 Jan'],
  ['2026-12-31T08:00:00', 'Last connected 31 Dec 2026'],
])('formatLastConnected(%s) is %s', (localTime, expected) => {
  const epochMs = localTime === null ? null : Date.parse(localTime);
  expect(formatLastConnected(epochMs, Date.parse('2027-03-10T15:00:00'))).toBe(expected);
});

test('formatCount uses the singular only for 1', () => {
  expect([0, 1, 2000].map((count) => formatCount(count, 'file'))).toEqual(['0 files', '1 file', '2,000 files']);
});
