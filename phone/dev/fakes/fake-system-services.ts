import { createNanoEvents } from 'nanoevents';
import type {
  ForegroundService,
  NotificationContent,
  TransferNotification,
} from '../../src/platform/foreground-service';
import type { PermissionName, Permissions } from '../../src/platform/permissions';

export class FakeForegroundService implements ForegroundService {
  readonly events: ForegroundService['events'] = createNanoEvents();
  /** `null` while the service is stopped. */
  notification: NotificationContent | null = null;
  transferNotification: TransferNotification | null = null;
  isCpuKeptAwake = false;
  /** While set, a stopped service refuses to start. */
  isStartRefused = false;

  async start(content: NotificationContent): Promise<boolean> {
    if (this.isStartRefused && this.notification === null) return false;
    this.notification = content;
    return true;
  }

  stop(): void {
    this.notification = null;
  }

  setKeepCpuAwake(isAwake: boolean): void {
    this.isCpuKeptAwake = isAwake;
  }

  showTransferNotification(notification: TransferNotification): void {
    this.transferNotification = notification;
  }

  hideTransferNotification(): void {
    this.transferNotification = null;
  }
}

/** The user grants every permission that is requested. */
export class FakePermissions implements Permissions {
  readonly deniedNames: Set<PermissionName>;
  readonly openedSettings: ('app' | 'wifi')[] = [];

  constructor(deniedNames: PermissionName[]) {
    this.deniedNames = new Set(deniedNames);
  }

  async isGranted(name: PermissionName): Promise<boolean> {
    return !this.deniedNames.has(name);
  }

  async requestPermission(name: PermissionName): Promise<void> {
    this.deniedNames.delete(name);
  }

  openAppSettings(): void {
    this.openedSettings.push('app');
  }

  openWifiSettings(): void {
    this.openedSettings.push('wifi');
  }
}
