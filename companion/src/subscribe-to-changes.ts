import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Services } from './create-services';

export const CHANGE_THROTTLE_MS = 100;

/** Calls `listener` shortly after anything that the window or tray shows has changed, and never on the input path. */
export function subscribeToChanges(services: Services, scheduler: Scheduler, listener: () => void): () => void {
  const timer = new Timer(scheduler);
  const scheduleListener = (): void => {
    if (!timer.isPending) timer.start(CHANGE_THROTTLE_MS, listener);
  };
  const subscriptions = [
    ...services.data.allFiles.map((file) => file.events.on('change', scheduleListener)),
    services.settingsStore.events.on('change', scheduleListener),
    services.notices.events.on('change', scheduleListener),
    services.sharingState.events.on('pauseChange', scheduleListener),
    services.sharingState.events.on('ownerChange', scheduleListener),
    services.codeIssuer.events.on('change', scheduleListener),
    services.replacementPrompt.events.on('change', scheduleListener),
    services.connectedDevices.events.on('change', scheduleListener),
    services.joinedPcs.events.on('change', scheduleListener),
    services.diagnostics.events.on('change', scheduleListener),
    services.remoteView.events.on('change', scheduleListener),
  ];
  return () => {
    timer.cancel();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
