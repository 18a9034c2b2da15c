import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { createAccessibilityService } from './accessibility';

const POINTS = [
  { x: 1, y: 2 },
  { x: 3, y: 4 },
];
const STROKE = { points: POINTS, durationMs: 16.4, isContinuation: false, willContinue: true };

function createFixture() {
  const functions = { dispatchStroke: jest.fn().mockResolvedValue(true), setKeepScreenOn: jest.fn() };
  const { native, emit } = stubNativeModule<'AndroidAccessibility'>(functions);
  return { ...functions, emit, service: createAccessibilityService(native, jest.fn()) };
}

test('a stroke crosses as alternating coordinates and whole milliseconds', async () => {
  const { service, dispatchStroke } = createFixture();
  expect(await service.dispatchStroke(STROKE)).toBe(true);
  expect(dispatchStroke).toHaveBeenCalledWith([1, 2, 3, 4], 17, false, true);
});

test('a stroke that Android rejects counts as cancelled', async () => {
  const { service, dispatchStroke } = createFixture();
  dispatchStroke.mockRejectedValue(new Error('java.lang.IllegalArgumentException'));
  expect(await service.dispatchStroke(STROKE)).toBe(false);
});

test('a service that starts later is told to keep the screen on', () => {
  const { service, setKeepScreenOn, emit } = createFixture();
  service.setKeepScreenOn(true);
  emit('onRunningChange', { isRunning: true });
  expect(setKeepScreenOn.mock.calls).toEqual([[true], [true]]);
});
