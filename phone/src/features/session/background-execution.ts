import { getConnectionNotification } from '@pc-mouse-control/presentation/notice-text';
import { compareStructural, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { NotificationContent } from '../../platform/foreground-service';
import type { PhonePlatform } from '../../platform/phone-platform';
import { getDisplayName } from '../devices/devices-store';
import type { SettingsStore } from '../settings/settings-store';
import type { SetupStore } from '../setup/setup-store';
import type { TransferStore } from '../transfer/transfer-store';
import type { SessionStore } from './session-store';

export interface BackgroundExecutionDependencies extends Pick<PhonePlatform, 'foregroundService' | 'accessibility'> {
  session: SessionStore;
  settings: SettingsStore;
  setup: SetupStore;
  transfers: TransferStore;
  disposables: Disposables;
}

function getNotificationContent({ pc, connectionState }: SessionStore): NotificationContent | null {
  if (pc === null || connectionState === 'idle') return null;
  return getConnectionNotification(connectionState, getDisplayName(pc));
}

/** An idle connection needs no wake lock, because packets resume the CPU. Control keeps the screen on by itself. */
function isCpuNeeded({ connectionState }: SessionStore, { list }: TransferStore): boolean {
  if (connectionState === 'connected') return list.activeIds.some((id) => list.getRow(id)?.state === 'running');
  return connectionState !== 'idle' && connectionState !== 'failed';
}

/** Runs the foreground service from Connect until Disconnect, and keeps the CPU and the screen awake when needed. */
export function manageBackgroundExecution(dependencies: BackgroundExecutionDependencies): void {
  const { foregroundService, accessibility, session, settings, setup, transfers, disposables } = dependencies;
  disposables.add(
    () => {
      foregroundService.stop();
      foregroundService.setKeepCpuAwake(false);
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
      () => isCpuNeeded(session, transfers),
      (isAwake) => foregroundService.setKeepCpuAwake(isAwake),
    ),
    reaction(
      () => session.isConnected && settings.values.keepAwake && setup.isServiceRunning,
      (isKeptOn) => accessibility.setKeepScreenOn(isKeptOn),
    ),
  );
}
