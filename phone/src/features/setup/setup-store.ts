import { action, makeObservable, observable, observableStruct, runInAction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { PermissionName } from '../../platform/permissions';
import type { PhonePlatform } from '../../platform/phone-platform';

export interface SetupStoreDependencies extends Pick<
  PhonePlatform,
  'accessibility' | 'permissions' | 'device' | 'inputConnection'
> {
  disposables: Disposables;
}

/** The accessibility service and the permissions, checked again whenever the app returns to the front. */
export class SetupStore {
  isInForeground: boolean;
  isServiceRunning: boolean;
  /** The user came back from Android's settings with the service still off: show the restricted-settings steps. */
  isServiceRestricted = false;
  /** `true` until the first check has finished, so that no permission card flashes. */
  isGranted: Record<PermissionName, boolean> = { notifications: true, batteryExemption: true, localNetwork: true };
  /**
   * `false` below Android 13. There, a password can only be typed from its start, undo covers only the edits made
   * from the PC, Up and Down move by paragraph, and editors without an editable node receive nothing.
   */
  readonly hasFullKeyboard: boolean;
  private isAwaitingSettingsResult = false;

  constructor(private readonly dependencies: SetupStoreDependencies) {
    const { accessibility, device, inputConnection, disposables } = dependencies;
    this.isInForeground = device.isInForeground();
    this.isServiceRunning = accessibility.isRunning();
    this.hasFullKeyboard = inputConnection.isSupported;
    makeObservable<this, 'setServiceRunning' | 'setForeground'>(this, {
      isInForeground: observable,
      isServiceRunning: observable,
      isServiceRestricted: observable,
      isGranted: observableStruct,
      setServiceRunning: action,
      setForeground: action,
    });
    disposables.add(
      accessibility.events.on('runningChange', (isRunning) => this.setServiceRunning(isRunning)),
      device.events.on('foregroundChange', (isInForeground) => this.setForeground(isInForeground)),
    );
    void this.checkPermissions();
  }

  openAccessibilitySettings(): void {
    this.isAwaitingSettingsResult = true;
    this.dependencies.accessibility.openSettings();
  }

  /** Opens App info, where "Allow restricted settings" is. */
  openAppSettings(): void {
    this.dependencies.permissions.openAppSettings();
  }

  /** Keeps the pairings and the connection. */
  turnServiceOff(): void {
    this.dependencies.accessibility.disableService();
  }

  async requestPermission(name: PermissionName): Promise<void> {
    await this.dependencies.permissions.requestPermission(name);
    await this.checkPermissions();
  }

  private async checkPermissions(): Promise<void> {
    const { permissions } = this.dependencies;
    const [notifications, batteryExemption, localNetwork] = await Promise.all([
      permissions.isGranted('notifications'),
      permissions.isGranted('batteryExemption'),
      permissions.isGranted('localNetwork'),
    ]);
    runInAction(() => (this.isGranted = { notifications, batteryExemption, localNetwork }));
  }

  private setServiceRunning(isRunning: boolean): void {
    this.isServiceRunning = isRunning;
    if (isRunning) this.isServiceRestricted = false;
  }

  private setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (!isInForeground) return;
    this.setServiceRunning(this.dependencies.accessibility.isRunning());
    if (this.isAwaitingSettingsResult) this.isServiceRestricted = !this.isServiceRunning;
    this.isAwaitingSettingsResult = false;
    void this.checkPermissions();
  }
}
