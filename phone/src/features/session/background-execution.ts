import { getConnectionNotification } from '@pc-mouse-control/presentation/notice-text';
import { compareStructural, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { NotificationContent } from '../../platform/foreground-service';
import type { PhonePlatform } from '../../platform/phone-platform';
import { getDisplayName } from '../devices/devices-store';
import type { SettingsStore } from '../settings/settings-store';
import type { SetupStore } from '../setup/setup-store';
import type { SessionStore } from './session-store';

export interface BackgroundExecutionDependencies extends Pick<PhonePlatform, 'foregroundService' | 'accessibility'> {
  session: SessionStore;
  settings: SettingsStore;
  setup: SetupStore;
  disposables: Disposables;
}

function getNotificationContent({ pc, connectionState }: SessionStore): NotificationContent | null {
  if (pc === null || connectionState === 'idle') return null;
  return getConnectionNotification(connectionState, getDisplayName(pc));
}

/** Runs the foreground service from Connect until Disconnect, and keeps the screen awake when that is set. */
export function manageBackgroundExecution(dependencies: BackgroundExecutionDependencies): void {
  const { foregroundService, accessibility, session, settings, setup, disposables } = dependencies;
  disposables.add(
    () => {
      foregroundService.stop();
      accessibility.setKeepScreenOn(false);
    },
    foregroundService.events.on('disconnectRequest', () => session.disconnect()),
    reaction(
      () => {
        const content = getNotificationContent(session);
        // Android can refuse a start from the background, and hides a notification that was posted without
        // permission, so a change to either starts the service again.
        return content && { content, isInForeground: setup.isInForeground, isGranted: setup.isGranted };
      },
      (request) => (request === null ? foregroundService.stop() : void foregroundService.start(request.content)),
      { equals: compareStructural },
    ),
    reaction(
      () => session.isConnected && settings.values.keepAwake && setup.isServiceRunning,
      (isKeptOn) => accessibility.setKeepScreenOn(isKeptOn),
    ),
  );
}
