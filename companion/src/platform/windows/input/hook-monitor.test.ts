import { HookMonitor } from './hook-monitor';

function createMonitor() {
  const dependencies = { setRawInputEnabled: jest.fn(), startTimeout: jest.fn(), restoreHooks: jest.fn() };
  const monitor = new HookMonitor(dependencies);
  monitor.start();
  return { monitor, ...dependencies };
}

test('no timer runs while the mouse is still', () => {
  expect(createMonitor().startTimeout).not.toHaveBeenCalled();
});

test('a burst of raw input starts one check, and turns raw input off meanwhile', () => {
  const { monitor, startTimeout, setRawInputEnabled } = createMonitor();
  for (let count = 0; count < 10; count++) monitor.handleRawInput();
  expect(startTimeout).toHaveBeenCalledTimes(1);
  expect(setRawInputEnabled).toHaveBeenLastCalledWith(false);
});

test('hooks that see the activity are left alone', () => {
  const { monitor, restoreHooks } = createMonitor();
  monitor.handleRawInput();
  monitor.handleHookCall();
  monitor.handleTimeout();
  expect(restoreHooks).not.toHaveBeenCalled();
});

test('hooks that worked before and then miss the activity are restored', () => {
  const { monitor, restoreHooks } = createMonitor();
  monitor.handleHookCall();
  for (let checkCount = 0; checkCount < 2; checkCount++) {
    monitor.handleRawInput();
    monitor.handleTimeout();
  }
  expect(restoreHooks).toHaveBeenCalledTimes(1);
});
