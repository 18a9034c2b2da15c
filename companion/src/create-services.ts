import { getCertificateFingerprint } from '@pc-mouse-control/node-adapters/certificate';
import { ProtocolServer } from '@pc-mouse-control/protocol/connection/protocol-server';
import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { DiscoveryClient } from '@pc-mouse-control/protocol/discovery/discovery-client';
import type { ClientDependencies } from '@pc-mouse-control/protocol/handshake/client-pairing';
import { PairingCodeIssuer } from '@pc-mouse-control/protocol/handshake/pairing-code-issuer';
import type { DatagramNetwork } from '@pc-mouse-control/protocol/transport';
import { serveClipboard } from './features/clipboard/clipboard-server';
import { ConnectedDevices } from './features/devices/connected-devices';
import { PairedDevices } from './features/devices/paired-devices';
import { getDevicePeerId, getJoinedPcPeerId } from './features/devices/peer-ids';
import { HostDiagnostics } from './features/diagnostics/host-diagnostics';
import { InputRouter } from './features/input/input-router';
import { SharingState } from './features/input/sharing-state';
import { JoinedPcs } from './features/joined-pcs/joined-pcs';
import { NoticeLog } from './features/notices/notice-log';
import { ReplacementPrompt } from './features/pairing/replacement-prompt';
import type { EncoderProcess } from './features/remote-view/encoder-process';
import { RemoteViewService } from './features/remote-view/remote-view-service';
import type { Settings } from './features/settings/settings';
import { SettingsStore } from './features/settings/settings-store';
import { TransferService } from './features/transfer/transfer-service';
import type { CompanionPlatform } from './platform/companion-platform';
import { openCompanionData, type CompanionData } from './storage/companion-data';

export interface ServiceDependencies extends ClientDependencies {
  platform: CompanionPlatform;
  network: DatagramNetwork;
  discoveryPort: number;
  dataDirectory: string;
  receiveDirectoryOverride: string | null;
  hostName: string;
  getLocalHosts(): string[];
  startEncoder(): EncoderProcess;
}

/** The companion without its listening sockets. */
export interface Services {
  platform: CompanionPlatform;
  data: CompanionData;
  settingsStore: SettingsStore;
  notices: NoticeLog;
  sharingState: SharingState;
  codeIssuer: PairingCodeIssuer;
  replacementPrompt: ReplacementPrompt;
  pairedDevices: PairedDevices;
  connectedDevices: ConnectedDevices;
  router: InputRouter;
  server: ProtocolServer;
  joinedPcs: JoinedPcs;
  diagnostics: HostDiagnostics;
  remoteView: RemoteViewService;
  transfers: TransferService;
}

function findPeerName({ devices, joinedPcs }: CompanionData, peerId: string): string | null {
  const peer =
    devices.value.find(({ deviceId }) => getDevicePeerId(deviceId) === peerId) ??
    joinedPcs.value.find(({ hostId }) => getJoinedPcPeerId(hostId) === peerId);
  return peer?.name ?? null;
}

function attachSession(services: Services, session: ServerSession): void {
  const { platform, pairedDevices, connectedDevices, router, remoteView, notices, transfers } = services;
  const getName = (): string => pairedDevices.getDevice(session.deviceId)?.name ?? 'The removed device';
  connectedDevices.attachSession(session);
  router.attachSession(session, getName);
  remoteView.attachSession(session, getName);
  serveClipboard(session, { ...platform, notices });
  session.events.on('linkOpen', (link) => transfers.attachLink(getDevicePeerId(session.deviceId), link));
}

function connectTransfers({ transfers, pairedDevices, joinedPcs, sharingState }: Services): void {
  joinedPcs.events.on('linkOpen', (hostId, link) => transfers.attachLink(getJoinedPcPeerId(hostId), link));
  joinedPcs.events.on('pcLeft', (hostId) => void transfers.removePeer(getJoinedPcPeerId(hostId)));
  pairedDevices.events.on('pairingRevoked', (deviceId) => void transfers.removePeer(getDevicePeerId(deviceId)));
  sharingState.events.on('ownerChange', () => transfers.setPointerOnDevice(sharingState.pointerOwner.kind !== 'local'));
}

function connectServices(services: Services): void {
  const { platform, data, settingsStore, notices, sharingState, connectedDevices, joinedPcs } = services;
  services.server.events.on('sessionOpen', (session) => attachSession(services, session));
  services.remoteView.events.on('change', () => services.router.checkViewing());
  settingsStore.events.on('pcNameChange', () => {
    connectedDevices.updateLayout();
    for (const connection of joinedPcs.getConnections()) connection.sendDeviceInfo();
  });
  platform.capture.events.on('pauseHotkey', () => {
    sharingState.setPaused(!sharingState.isPaused);
    notices.addNotice(sharingState.isPaused ? 'paused' : 'resumed');
  });
  for (const file of data.allFiles) file.events.on('saveFailure', () => notices.addNotice('saveFailed'));
}

export async function createServices(dependencies: ServiceDependencies): Promise<Services> {
  const { platform, scheduler, getRandomBytes, dataDirectory } = dependencies;
  const data = await openCompanionData(dataDirectory, platform.secretProtector);
  const settingsStore = new SettingsStore({
    ...dependencies,
    file: data.settings,
    autostart: platform.autostart,
    downloadsDirectory: platform.shell.getDownloadsDirectory(),
  });
  const notices = new NoticeLog(platform.prompts, scheduler);
  const sharingState = new SharingState();
  const getPcName = (): string => settingsStore.pcName;
  const getSettings = (): Settings => settingsStore.settings;
  const common = { ...dependencies, ...platform, notices, sharingState, getPcName, getSettings };

  const codeIssuer = new PairingCodeIssuer(scheduler, getRandomBytes);
  const replacementPrompt = new ReplacementPrompt(scheduler);
  const pairedDevices = new PairedDevices(data.devices, replacementPrompt, scheduler);
  const connectedDevices = new ConnectedDevices({ ...common, pairedDevices });
  const remoteView = new RemoteViewService(common);
  const { hostId } = data.identity;
  const discovery = new DiscoveryClient({
    ...dependencies,
    listenPort: 0,
    probePort: dependencies.discoveryPort,
    getSavedHosts: () => data.joinedPcs.value.map(({ address }) => address.host),
  });

  const services: Services = {
    platform,
    data,
    settingsStore,
    notices,
    sharingState,
    codeIssuer,
    replacementPrompt,
    pairedDevices,
    connectedDevices,
    remoteView,
    router: new InputRouter({ ...common, connectedDevices, isViewing: (deviceId) => remoteView.isViewing(deviceId) }),
    server: new ProtocolServer({
      ...dependencies,
      codeIssuer,
      registry: pairedDevices,
      identity: { hostId, certificateFingerprint: getCertificateFingerprint(data.identity), getName: getPcName },
    }),
    joinedPcs: new JoinedPcs({ ...common, file: data.joinedPcs, discovery, ownHostId: hostId }),
    diagnostics: new HostDiagnostics(common),
    transfers: await TransferService.open({
      ...common,
      getReceiveDirectory: () => settingsStore.receiveDirectory.path,
      getPeerName: (peerId) => findPeerName(data, peerId),
    }),
  };
  connectServices(services);
  connectTransfers(services);
  await settingsStore.loadAutostart();
  return services;
}

/** Returns the pointer, releases injected input and ends every connection. */
export async function closeServices(services: Services): Promise<void> {
  services.router.recallPointer();
  services.remoteView.close();
  services.codeIssuer.close();
  services.diagnostics.setWatched(false);
  services.joinedPcs.close();
  services.server.closeSessions();
  await services.transfers.close();
}
