import { createHash } from 'node:crypto';

const DISPLAY_DEVICE_ACTIVE = 0x1;
const MONITOR_ID_LENGTH = 16;

/** The fields of a monitor's `DISPLAY_DEVICEW`. `DeviceID` is its device interface path. */
export interface MonitorDevice {
  StateFlags: number;
  DeviceID: string;
}

/**
 * The device interface path names the monitor and its connector, while a `displayName` such as `\\.\DISPLAY1` can
 * change at each boot. A display's `devices` include inactive monitors, such as the panel of a closed laptop.
 */
export function createMonitorId(displayName: string, devices: MonitorDevice[]): string {
  const activeDevice = devices.find((device) => (device.StateFlags & DISPLAY_DEVICE_ACTIVE) !== 0);
  return createHash('sha256')
    .update(activeDevice?.DeviceID || displayName)
    .digest('hex')
    .slice(0, MONITOR_ID_LENGTH);
}
