import { createMonitorId } from './monitor-id';

const INACTIVE_PANEL = { StateFlags: 0x2, DeviceID: 'panel' };
const LEFT_MONITOR = { StateFlags: 0x3, DeviceID: 'left' };
const RIGHT_MONITOR = { StateFlags: 0x3, DeviceID: 'right' };

test('a monitor keeps its id under another display name', () => {
  expect(createMonitorId('DISPLAY2', [LEFT_MONITOR])).toBe(createMonitorId('DISPLAY1', [LEFT_MONITOR]));
});

test('two displays that list the same inactive monitor first have different ids', () => {
  const leftId = createMonitorId('DISPLAY1', [INACTIVE_PANEL, LEFT_MONITOR]);
  expect(createMonitorId('DISPLAY2', [INACTIVE_PANEL, RIGHT_MONITOR])).not.toBe(leftId);
});

test('two displays without a monitor device have different ids', () => {
  expect(createMonitorId('DISPLAY2', [])).not.toBe(createMonitorId('DISPLAY1', []));
});
