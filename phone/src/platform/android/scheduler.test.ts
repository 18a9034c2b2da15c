import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { createScheduler } from './scheduler';

function createFixture() {
  const [startTimer, cancelTimer, callback] = [jest.fn(), jest.fn(), jest.fn()];
  const { native, emit } = stubNativeModule<'AndroidScheduler'>({ startTimer, cancelTimer });
  const cancel = createScheduler(native).scheduleTimeout(10.2, callback);
  const [timerId, delayMs] = startTimer.mock.calls[0];
  return { cancel, cancelTimer, callback, timerId, delayMs, emitTimeout: () => emit('onTimeout', { timerId }) };
}

test('a fractional delay is rounded up, so that a timeout is never early', () => {
  expect(createFixture().delayMs).toBe(11);
});

test('the native timeout runs the callback once', () => {
  const { callback, emitTimeout } = createFixture();
  emitTimeout();
  emitTimeout();
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timeout ignores an event that was already on its way', () => {
  const { cancel, cancelTimer, callback, timerId, emitTimeout } = createFixture();
  cancel();
  emitTimeout();
  expect(cancelTimer).toHaveBeenCalledWith(timerId);
  expect(callback).not.toHaveBeenCalled();
});
