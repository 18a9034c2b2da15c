import type { Edge } from '@pc-mouse-control/protocol/geometry';
import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import { computeZones, createDefaultPlacement } from '../../src/features/layout/layout';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settings';
import type { Monitor } from '../../src/platform/desktop';
import type { WindowDevice, WindowState } from '../../src/window/window-api';

/** The page's clock stands still at this time. */
export const NOW_EPOCH_MS = Date.UTC(2027, 0, 1, 12);

export const MAIN_MONITOR: Monitor = {
  id: 'main',
  name: 'Display 1',
  bounds: { x: 0, y: 0, width: 2560, height: 1600 },
  scaleFactor: 1.5,
  isPrimary: true,
};
export const SIDE_MONITOR: Monitor = {
  id: 'side',
  name: 'Display 2',
  bounds: { x: -1920, y: 520, width: 1920, height: 1080 },
  scaleFactor: 1,
  isPrimary: false,
};

export function createDevice(name: string, edge: Edge, changes: Partial<WindowDevice> = {}): WindowDevice {
  const isOffline = changes.state === 'offline';
  return {
    deviceId: name,
    name,
    kind: 'android',
    state: 'connected',
    controlProblem: null,
    host: isOffline ? null : '192.168.1.34',
    roundTripMs: isOffline ? null : 4,
    screenSize: isOffline ? null : { width: 1080, height: 2400 },
    placement: createDefaultPlacement(edge),
    pairedAtEpochMs: NOW_EPOCH_MS - 86_400_000,
    lastConnectedAtEpochMs: NOW_EPOCH_MS - 1_500_000,
    ...changes,
  };
}

export function createState(changes: Partial<WindowState> = {}, monitors = [MAIN_MONITOR]): WindowState {
  const { devices = [createDevice('Pixel 9', 'right')] } = changes;
  const placedDevices = devices.flatMap(({ deviceId, placement }) => (placement ? [{ deviceId, placement }] : []));
  return {
    pc: { name: 'Office-PC', hosts: ['192.168.1.20'], port: 47801 },
    pairing: { kind: 'closed' },
    pendingReplacement: null,
    devices,
    layout: { monitors, zones: computeZones(monitors, placedDevices) },
    isPaused: false,
    pointerOwner: { kind: 'local' },
    notices: [],
    discoveredPcs: [],
    joinedPcs: [],
    joinStep: 'idle',
    diagnostics: { problems: [], discoveryPort: 47800, isFirewallChecked: true },
    settings: DEFAULT_SETTINGS,
    receiveDirectory: { path: 'D:\\Downloads', isSetByFlag: false },
    autostart: { isEnabled: false, isOffered: false },
    fileProblems: [],
    pendingApproval: null,
    activeShare: null,
    transferPeers: devices.map(({ deviceId, name, kind, state }) => ({
      peerId: deviceId,
      name,
      kind,
      isConnected: state !== 'offline',
      isDestination: true,
    })),
    ...changes,
  };
}

export function createRow(name: string, changes: Partial<TransferRow> = {}): TransferRow {
  return {
    id: name,
    peerId: 'Pixel 9',
    direction: 'receive',
    kind: 'file',
    name,
    sizeBytes: 4_400_000,
    bytesDone: 0,
    state: 'done',
    failureReason: null,
    createdAtMs: NOW_EPOCH_MS,
    bytesPerSecond: null,
    linkUrl: null,
    ...changes,
  };
}
