import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { DEFAULT_DISPLAY_METRICS, FakeDevice } from '../../../dev/fakes/fake-device';
import { NoticeStore } from './notice-store';

let scheduler;
let device;
let notices;

beforeEach(() => {
  scheduler = new FakeScheduler();
  device = new FakeDevice(DEFAULT_DISPLAY_METRICS);
  device.setForeground(false);
  notices = new NoticeStore({ device, scheduler });
});

test('in front, a notice is an event and no system toast', () => {
  const listener = jest.fn();
  notices.events.on('toast', listener);
  device.setForeground(true);
  notices.showCode('copiedFromPc');

  expect(listener.mock.calls).toEqual([[{ tone: 'success', text: 'Copied from PC' }]]);
  expect(device.toasts).toEqual([]);
});

test('a repeated text shows once in 5 s', () => {
  for (let second = 0; second <= 5; second++) {
    notices.showCode('copiedFromPc');
    scheduler.advanceTime(1_000);
  }

  expect(device.toasts).toEqual(['Copied from PC', 'Copied from PC']);
});

test('a flood of different texts shows three', () => {
  for (let index = 0; index < 100; index++) notices.showNotice({ tone: 'error', text: String(index) });

  expect(device.toasts).toEqual(['0', '1', '2']);
});
