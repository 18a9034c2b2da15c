import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { isDeepStrictEqual } from 'node:util';
import type { Services } from '../../create-services';
import type { Tray } from '../../platform/shell';
import { subscribeToChanges } from '../../subscribe-to-changes';

type TrayStatus = Parameters<Tray['setStatus']>[0];

function getStatusText({ sharingState, pairedDevices, connectedDevices, joinedPcs, remoteView }: Services): string {
  const { pointerOwner: owner, isPaused } = sharingState;
  const { activeShare } = remoteView.getState();
  if (activeShare !== null) return `Sharing the screen with ${activeShare.deviceName}`;
  if (isPaused) return 'Paused';
  if (owner.kind === 'device') return `Controlling ${pairedDevices.getDevice(owner.deviceId)?.name}`;
  if (owner.kind === 'joinedPc') return `Controlled by ${joinedPcs.getConnection(owner.hostId)?.record.name}`;
  const joinedCount = joinedPcs.getConnections().filter(({ session }) => session.state === 'connected').length;
  const count = connectedDevices.deviceCount + joinedCount;
  return count === 0 ? 'No device connected' : `${count} ${count === 1 ? 'device' : 'devices'} connected`;
}

/** Keeps `tray` current and serves its menu, until the returned function is called. */
export function connectTray(
  tray: Tray,
  services: Services,
  scheduler: Scheduler,
  actions: { openWindow(): void; quit(): void },
): () => void {
  const { sharingState } = services;
  let shownStatus: TrayStatus | null = null;
  const updateStatus = (): void => {
    const isControlling = sharingState.pointerOwner.kind !== 'local';
    const status = { text: getStatusText(services), isPaused: sharingState.isPaused, isControlling };
    if (!isDeepStrictEqual(status, shownStatus)) tray.setStatus(status);
    shownStatus = status;
  };
  tray.events.on('open', actions.openWindow);
  tray.events.on('quit', actions.quit);
  tray.events.on('togglePause', () => sharingState.setPaused(!sharingState.isPaused));
  updateStatus();
  return subscribeToChanges(services, scheduler, updateStatus);
}
