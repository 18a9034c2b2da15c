import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeUiPlatform } from '../../../dev/fakes/fake-ui-platform';
import { startControlledPhone } from '../../../dev/fakes/memory-phone';
import { App } from '../../app';

const MOVES_PER_MS = 8;
const DURATION_MS = 10_000;
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

afterEach(() => jest.useRealTimers());

test('8,000 moves a second for 10 s end at the exact position, with no growing queue and no React render', async () => {
  const phone = await startControlledPhone();
  const { accessibility } = phone.platform;
  const { socket } = phone.pcSession.channel;
  await phone.stores.settings.updateSettings({ onboardingDone: true });
  // Lists and animations render on global timers of their own, which must not fire during the moves.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const onRender = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App stores={phone.stores} uiPlatform={new FakeUiPlatform()} />
      </Profiler>
    </SafeAreaProvider>,
  );
  // Lets the first search for PCs end, which changes the screen.
  await act(() => phone.advanceTime(5_000));
  await phone.sendFromPc({ t: 'button', b: 'left', down: true });
  onRender.mockClear();

  const expectedPosition = { ...accessibility.cursor };
  let maxTimeoutCount = 0;
  let lateMsCount = 0;
  await act(async () => {
    for (let elapsedMs = 0; elapsedMs < DURATION_MS; elapsedMs++) {
      // A zigzag with a slow downward drift, in fractions of a pixel. The raw socket keeps the moves from merging.
      const move = { t: 'move', dx: elapsedMs % 200 < 100 ? 0.25 : -0.25, dy: 1 / 128 };
      for (let moveIndex = 0; moveIndex < MOVES_PER_MS; moveIndex++) socket.sendText(JSON.stringify(move));
      expectedPosition.x += MOVES_PER_MS * move.dx;
      expectedPosition.y += MOVES_PER_MS * move.dy;
      await phone.scheduler.advanceTimeAsync(1);
      if (accessibility.cursor.x !== expectedPosition.x) lateMsCount += 1;
      maxTimeoutCount = Math.max(maxTimeoutCount, phone.scheduler.pendingTimeoutCount);
    }
    await phone.sendFromPc({ t: 'button', b: 'left', down: false });
    await phone.advanceTime(32);
  });

  expect(accessibility.cursor).toEqual({ x: 540, y: 1825 });
  expect(lateMsCount).toBe(0);
  expect(maxTimeoutCount).toBeLessThan(12);
  // The drag has caught up two frames after the last move.
  expect(accessibility.touches).toMatchObject([{ kind: 'swipe', end: { x: 540, y: 1825 } }]);
  expect(onRender).not.toHaveBeenCalled();

  // The profiler does see a change of state.
  await act(() => phone.sendFromPc({ t: 'edgeLeave' }));
  expect(onRender).toHaveBeenCalled();
});
