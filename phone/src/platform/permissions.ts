export type PermissionName = 'notifications' | 'batteryExemption' | 'localNetwork';

export interface Permissions {
  /** `true` also when this Android version does not require the permission. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows Android's prompt, or the settings page when Android no longer prompts. Check again on return. */
  requestPermission(name: PermissionName): Promise<void>;
  /** Opens App info, where "Allow restricted settings" is. */
  openAppSettings(): void;
  openWifiSettings(): void;
}
