import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';
import type { Device } from '../device';
import { unescapeText } from './escaped-text';
import type { NativeModules } from './native-modules';

export function createDevice(native: NativeModules['AndroidDevice'], display: NativeModules['AndroidDisplay']): Device {
  const events: Device['events'] = createNanoEvents();
  let metrics = display.getMetrics();
  display.addListener('onChange', () => {
    // Android also reports changes of brightness and refresh rate.
    const newMetrics = display.getMetrics();
    if (JSON.stringify(newMetrics) === JSON.stringify(metrics)) return;
    metrics = newMetrics;
    events.emit('displayChange', metrics);
  });
  AppState.addEventListener('change', (state) => events.emit('foregroundChange', state === 'active'));

  return {
    events,
    getName: () => unescapeText(native.getName()),
    getDisplayMetrics: () => metrics,
    isInForeground: () => AppState.currentState === 'active',
    isLocked: () => native.isLocked(),
    isInteractive: () => native.isInteractive(),
    wakeScreen: () => native.wakeScreen(),
    setClipboardText: (text) => native.setClipboardText(text),
    showToast: (text) => native.showToast(text),
  };
}
