import { createNanoEvents } from 'nanoevents';
import type { ForegroundService } from '../foreground-service';
import type { NativeModules } from './native-modules';

export function createForegroundService(native: NativeModules['AndroidForegroundService']): ForegroundService {
  const events: ForegroundService['events'] = createNanoEvents();
  native.addListener('onDisconnectRequest', () => events.emit('disconnectRequest'));
  return {
    events,
    start: ({ title, text }) => native.start(title, text),
    stop: () => native.stop(),
    setKeepCpuAwake: (isAwake) => native.setKeepCpuAwake(isAwake),
    showTransferNotification: ({ title, text, progressPercent }) =>
      native.showTransferNotification(title, text, progressPercent),
    hideTransferNotification: () => native.hideTransferNotification(),
  };
}
