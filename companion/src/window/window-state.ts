import { formatAddress } from '@pc-mouse-control/protocol/address';
import type { Services } from '../create-services';
import { getDevicePeerId, getJoinedPcPeerId } from '../features/devices/peer-ids';
import { diagnoseConnectionFailure } from '../features/diagnostics/diagnosis';
import type { JoinedPcConnection } from '../features/joined-pcs/joined-pc-connection';
import { computeZones } from '../features/layout/layout';
import type { StoredDevice } from '../storage/companion-data';
import type { TransferPeer, WindowDevice, WindowJoinedPc, WindowState } from './window-api';

export interface ListeningPorts {
  port: number;
  discoveryPort: number;
}

function getDeviceState(services: Services, deviceId: string): WindowDevice['state'] {
  const { pointerOwner } = services.sharingState;
  if (services.connectedDevices.getDevice(deviceId) === undefined) return 'offline';
  if (pointerOwner.kind === 'device' && pointerOwner.deviceId === deviceId) return 'controlling';
  return services.remoteView.isViewing(deviceId) ? 'viewing' : 'connected';
}

function describeDevice(services: Services, storedDevice: StoredDevice): WindowDevice {
  const { deviceId, name, kind, placement, pairedAtEpochMs, lastConnectedAtEpochMs } = storedDevice;
  const { session, info, refusalReason } = services.connectedDevices.getDevice(deviceId) ?? {};
  return {
    deviceId,
    name,
    kind,
    placement,
    pairedAtEpochMs,
    lastConnectedAtEpochMs,
    state: getDeviceState(services, deviceId),
    controlProblem: info?.isControlAvailable === false ? (refusalReason ?? 'controlUnavailable') : null,
    host: session?.remoteHost ?? null,
    roundTripMs: session?.roundTripMs ?? null,
    screenSize: info ? { width: info.widthPx, height: info.heightPx } : null,
  };
}

function describeJoinedPc(services: Services, { record, session }: JoinedPcConnection): WindowJoinedPc {
  const isDiscovered = services.joinedPcs.getDiscoveredPcs().some(({ hostId }) => hostId === record.hostId);
  const hasLocalNetwork = services.diagnostics.hosts.length > 0;
  return {
    hostId: record.hostId,
    name: record.name,
    address: formatAddress(record.address),
    edge: record.edge,
    state: session.state,
    problem:
      session.failureReason && diagnoseConnectionFailure(session.failureReason, { hasLocalNetwork, isDiscovered }),
    isDiscovered,
    roundTripMs: session.roundTripMs,
  };
}

function listTransferPeers(devices: WindowDevice[], joinedPcs: WindowJoinedPc[]): TransferPeer[] {
  return [
    ...devices.map(({ deviceId, name, kind, state }) => ({
      peerId: getDevicePeerId(deviceId),
      name,
      kind,
      isConnected: state !== 'offline',
      isDestination: true,
    })),
    ...joinedPcs.map(({ hostId, name, state }) => ({
      peerId: getJoinedPcPeerId(hostId),
      name,
      kind: 'pc' as const,
      isConnected: state === 'connected',
      isDestination: !devices.some((device) => device.deviceId === hostId && device.state !== 'offline'),
    })),
  ];
}

export function createWindowState(services: Services, { port, discoveryPort }: ListeningPorts): WindowState {
  const { platform, data, settingsStore, pairedDevices, joinedPcs, diagnostics, sharingState } = services;
  const { settings, isAutostartEnabled } = settingsStore;
  const monitors = platform.desktop.getMonitors();
  const devices = pairedDevices.getDevices().map((device) => describeDevice(services, device));
  const pcs = joinedPcs.getConnections().map((connection) => describeJoinedPc(services, connection));
  const isAutostartOffered =
    !isAutostartEnabled && !settings.isAutostartOfferAnswered && devices.length + pcs.length > 0;
  return {
    pc: { name: settingsStore.pcName, hosts: diagnostics.hosts, port },
    pairing: services.codeIssuer.state,
    pendingReplacement: services.replacementPrompt.pendingReplacement,
    devices,
    layout: { monitors, zones: computeZones(monitors, pairedDevices.getPlacedDevices()) },
    isPaused: sharingState.isPaused,
    pointerOwner: sharingState.pointerOwner,
    notices: services.notices.notices,
    discoveredPcs: joinedPcs
      .getDiscoveredPcs()
      .filter(({ hostId }) => joinedPcs.getConnection(hostId) === undefined)
      .map((pc) => ({ hostId: pc.hostId, name: pc.name, address: formatAddress({ host: pc.ip, port: pc.port }) })),
    joinedPcs: pcs,
    joinStep: joinedPcs.joinStep,
    diagnostics: { problems: diagnostics.getProblems(), discoveryPort, isFirewallChecked: platform.firewall !== null },
    settings,
    receiveDirectory: settingsStore.receiveDirectory,
    autostart: isAutostartEnabled === null ? null : { isEnabled: isAutostartEnabled, isOffered: isAutostartOffered },
    fileProblems: data.allFiles.flatMap(({ filePath, problem }) => (problem === null ? [] : [{ filePath, problem }])),
    ...services.remoteView.getState(),
    transferPeers: listTransferPeers(devices, pcs),
  };
}
