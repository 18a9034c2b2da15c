import { PermissionsAndroid, Platform } from 'react-native';
import type { PermissionName, Permissions } from '../permissions';
import type { NativeModules } from './native-modules';

const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function requestNotifications(native: NativeModules['AndroidPermissions']): Promise<void> {
  if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
    // A second refusal has the same result as a request that Android no longer shows.
    const wasRefusedOnce = native.shouldShowRationale(NOTIFICATION_PERMISSION);
    const result = await PermissionsAndroid.request(NOTIFICATION_PERMISSION);
    if (result !== 'never_ask_again' || wasRefusedOnce) return;
  }
  native.openNotificationSettings();
}

export function createPermissions(native: NativeModules['AndroidPermissions']): Permissions {
  const handlers: Record<PermissionName, { isGranted(): boolean; request(): Promise<void> | void }> = {
    notifications: { isGranted: () => native.areNotificationsEnabled(), request: () => requestNotifications(native) },
    batteryExemption: { isGranted: () => native.isBatteryExempt(), request: () => native.requestBatteryExemption() },
    // Android grants it implicitly to an app that targets API level 36 or lower.
    localNetwork: { isGranted: () => true, request: () => native.openAppSettings() },
  };
  return {
    isGranted: async (name) => handlers[name].isGranted(),
    requestPermission: async (name) => handlers[name].request(),
    openAppSettings: () => native.openAppSettings(),
    openWifiSettings: () => native.openWifiSettings(),
  };
}
