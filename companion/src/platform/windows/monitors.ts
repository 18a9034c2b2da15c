import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import type { Monitor } from '../desktop';
import { createMonitorId, type MonitorDevice } from './monitor-id';
import { convertRect, user32, type Handle, type Out, type Rect } from './win32';

const MONITORINFOF_PRIMARY = 0x1;
const EDD_GET_DEVICE_INTERFACE_NAME = 0x1;
const MDT_EFFECTIVE_DPI = 0;
const USER_DEFAULT_SCREEN_DPI = 96;

export interface WindowsMonitor extends Monitor {
  /** `bounds` without the taskbar. */
  workArea: Rectangle;
}

interface MonitorInfo {
  rcMonitor: Rect;
  rcWork: Rect;
  dwFlags: number;
  szDevice: string;
}

const MONITORINFOEXW = koffi.struct('MONITORINFOEXW', {
  cbSize: 'DWORD',
  rcMonitor: 'RECT',
  rcWork: 'RECT',
  dwFlags: 'DWORD',
  szDevice: koffi.array('char16_t', 32, 'String'),
});
const DISPLAY_DEVICEW = koffi.struct('DISPLAY_DEVICEW', {
  cb: 'DWORD',
  DeviceName: koffi.array('char16_t', 32, 'String'),
  DeviceString: koffi.array('char16_t', 128, 'String'),
  StateFlags: 'DWORD',
  DeviceID: koffi.array('char16_t', 128, 'String'),
  DeviceKey: koffi.array('char16_t', 128, 'String'),
});
koffi.proto('BOOL __stdcall MonitorEnumProc(HANDLE, HANDLE, RECT *, LPARAM)');

const shcore = koffi.load('shcore.dll');
const GetDpiForMonitor = shcore.func('LONG __stdcall GetDpiForMonitor(HANDLE, int, _Out_ UINT *, _Out_ UINT *)');
const EnumDisplayMonitors = user32.func(
  'BOOL __stdcall EnumDisplayMonitors(HANDLE, const RECT *, MonitorEnumProc *, LPARAM)',
);
const GetMonitorInfoW = user32.func('BOOL __stdcall GetMonitorInfoW(HANDLE, _Inout_ MONITORINFOEXW *)');
const EnumDisplayDevicesW = user32.func(
  'BOOL __stdcall EnumDisplayDevicesW(str16, DWORD, _Inout_ DISPLAY_DEVICEW *, DWORD)',
);

/** Returns `null` for a monitor that was unplugged meanwhile. */
export function getMonitorInfo(handle: Handle): MonitorInfo | null {
  const info = { cbSize: koffi.sizeof(MONITORINFOEXW) } as MonitorInfo & { cbSize: number };
  return GetMonitorInfoW(handle, info) ? info : null;
}

function listMonitorDevices(displayName: string): MonitorDevice[] {
  const devices: MonitorDevice[] = [];
  for (let index = 0; ; index++) {
    const device = { cb: koffi.sizeof(DISPLAY_DEVICEW), StateFlags: 0, DeviceID: '' };
    if (!EnumDisplayDevicesW(displayName, index, device, EDD_GET_DEVICE_INTERFACE_NAME)) return devices;
    devices.push(device);
  }
}

function getScaleFactor(handle: Handle): number {
  const dpi: Out<number> = [0];
  const result: number = GetDpiForMonitor(handle, MDT_EFFECTIVE_DPI, dpi, [0]);
  return result === 0 ? dpi[0] / USER_DEFAULT_SCREEN_DPI : 1;
}

/** Can be empty in the middle of a display change. */
export function listMonitors(): WindowsMonitor[] {
  const monitors: WindowsMonitor[] = [];
  function addMonitor(handle: Handle): number {
    const info = getMonitorInfo(handle);
    if (info === null) return 1;
    monitors.push({
      id: createMonitorId(info.szDevice, listMonitorDevices(info.szDevice)),
      name: `Display ${monitors.length + 1}`,
      bounds: convertRect(info.rcMonitor),
      workArea: convertRect(info.rcWork),
      scaleFactor: getScaleFactor(handle),
      isPrimary: (info.dwFlags & MONITORINFOF_PRIMARY) !== 0,
    });
    return 1;
  }
  EnumDisplayMonitors(null, null, addMonitor, 0);
  return monitors;
}
