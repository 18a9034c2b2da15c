import { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { Disposables } from './disposables';
import { ControlStore } from './features/control/control-store';
import { DevicesStore, getDisplayName } from './features/devices/devices-store';
import { DiscoveryStore } from './features/devices/discovery-store';
import { DiagnosticsStore } from './features/diagnostics/diagnostics-store';
import { NoticeStore } from './features/notices/notice-store';
import { PairingStore } from './features/pairing/pairing-store';
import { RemoteViewStore } from './features/remote-view/remote-view-store';
import { AutoConnector } from './features/session/auto-connector';
import { manageBackgroundExecution } from './features/session/background-execution';
import { LayoutStore } from './features/session/layout-store';
import { SessionStore } from './features/session/session-store';
import { SettingsStore } from './features/settings/settings-store';
import { NetworkStore } from './features/setup/network-store';
import { SetupStore } from './features/setup/setup-store';
import { TransferStore } from './features/transfer/transfer-store';
import type { PhonePlatform } from './platform/phone-platform';
import { PairedPcRepository } from './storage/paired-pc-repository';
import { SettingsRepository } from './storage/settings-repository';
import { StorageStore } from './storage/storage-store';

export interface Stores {
  storage: StorageStore;
  notices: NoticeStore;
  settings: SettingsStore;
  network: NetworkStore;
  setup: SetupStore;
  devices: DevicesStore;
  discovery: DiscoveryStore;
  pairing: PairingStore;
  session: SessionStore;
  layout: LayoutStore;
  control: ControlStore;
  diagnostics: DiagnosticsStore;
  transfers: TransferStore;
  remoteView: RemoteViewStore;
  /** Resolves when the first load has ended, with `storage.loadState` either `ready` or `failed`. */
  ready: Promise<void>;
  /** Returns the app to its first launch. Resolves to `false`, with a notice, when something could not be deleted. */
  deleteAllData(): Promise<boolean>;
  /** Closes the connection and ends every timer and subscription. Stored data stays. */
  dispose(): Promise<void>;
}

/** Creates the app's state outside React, so that it works without an Activity, and starts loading it. */
export function createStores(platform: PhonePlatform): Stores {
  const { database, secretStore, getRandomBytes } = platform;
  const disposables = new Disposables();
  const clientSession = new ClientSession(platform);
  const notices = new NoticeStore(platform);
  const settings = new SettingsStore({ repository: new SettingsRepository(database), notices, getRandomBytes });
  const devices = new DevicesStore({ repository: new PairedPcRepository(database, secretStore), notices });
  const network = new NetworkStore({ ...platform, disposables });
  const setup = new SetupStore({ ...platform, disposables });
  const base = { ...platform, disposables, clientSession, notices, settings, devices, network, setup };

  const discovery = new DiscoveryStore(base);
  const session = new SessionStore({ ...base, discovery });
  const dependencies = { ...base, discovery, session };
  const remoteView = new RemoteViewStore(dependencies);
  // `deviceInfo` must be a link's first message, so `layout` subscribes before the stores that send on `linkOpen`.
  const layout = new LayoutStore({
    ...dependencies,
    isControlAvailable: () => setup.isServiceRunning && !remoteView.isViewing,
  });
  const control = new ControlStore({ ...dependencies, isViewing: () => remoteView.isViewing });
  const pairing = new PairingStore(dependencies);

  const transfers = new TransferStore({
    platform,
    clientSession,
    notices,
    getSessionPcId: () => session.pcId,
    getPcName(pcId) {
      const pc = devices.getPc(pcId);
      return pc && getDisplayName(pc);
    },
    getReceiveDirectoryUri: () => settings.values.receiveDirectoryUri,
    saveReceiveDirectoryUri: (receiveDirectoryUri) => settings.updateSettings({ receiveDirectoryUri }),
  });
  manageBackgroundExecution({ ...dependencies, transfers });
  devices.events.on('pcRemove', (pcId) => {
    transfers.removePcTransfers(pcId).catch(() => notices.showCode('deleteFailed'));
  });

  const storage = new StorageStore({
    database,
    async loadStores() {
      await settings.load();
      await devices.load();
      await transfers.load();
      pairing.lockout.resumeLockout();
      new AutoConnector(dependencies).start();
    },
  });
  const ready = storage.load();

  async function deleteAllData(): Promise<boolean> {
    pairing.cancelPairing();
    session.endSession();
    try {
      await devices.deleteAllPcs();
      await transfers.deleteAllData();
      await settings.deleteSettings();
      // Deleted rows stay readable in the file's free pages until it is rebuilt.
      await database.execute('VACUUM');
      return true;
    } catch {
      notices.showCode('deleteFailed');
      return false;
    }
  }

  async function dispose(): Promise<void> {
    await ready;
    remoteView.dispose();
    disposables.dispose();
    await transfers.dispose();
  }

  return {
    storage,
    notices,
    settings,
    network,
    setup,
    devices,
    discovery,
    pairing,
    session,
    layout,
    control,
    diagnostics: new DiagnosticsStore(dependencies),
    transfers,
    remoteView,
    ready,
    deleteAllData,
    dispose,
  };
}
