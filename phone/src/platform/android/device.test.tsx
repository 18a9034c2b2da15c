import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { createDevice } from './device';

test('a display event is passed on only when the metrics have changed', () => {
  let metrics = { widthPx: 1080, heightPx: 2400, density: 2.625 };
  const display = stubNativeModule<'AndroidDisplay'>({ getMetrics: () => ({ ...metrics }) });
  const device = createDevice(stubNativeModule<'AndroidDevice'>({}).native, display.native);
  const onChange = jest.fn();
  device.events.on('displayChange', onChange);

  display.emit('onChange');
  metrics = { ...metrics, widthPx: 2400, heightPx: 1080 };
  display.emit('onChange');

  expect(onChange.mock.calls).toEqual([[metrics]]);
  expect(device.getDisplayMetrics()).toEqual(metrics);
});
