import { DEFAULT_DISCOVERY_PORT } from '@pc-mouse-control/protocol/limits';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { FakeFileSystem } from '@pc-mouse-control/protocol/testing/fake-file-system';
import type { SocketConnector } from '@pc-mouse-control/protocol/transport';
import type { DisplayMetrics } from '../../src/platform/device';
import type { PermissionName } from '../../src/platform/permissions';
import type { PhonePlatform } from '../../src/platform/phone-platform';
import { FakeAccessibilityService } from './fake-accessibility';
import { DEFAULT_DISPLAY_METRICS, FakeDevice } from './fake-device';
import { FakeFileAccess, FakeShareInbox } from './fake-files';
import { FakeAudioPlayer, FakeVideoDecoder } from './fake-media';
import { FakeDatagramNetwork, FakeNetworkMonitor, unreachableConnector } from './fake-network';
import { FakeDatabase, FakeSecretStore } from './fake-storage';
import { FakeForegroundService, FakePermissions } from './fake-system-services';
import { FakeFieldEditor, FakeInputConnection, FakeTextField } from './fake-text-field';

export interface FakePlatformOptions {
  scheduler: Scheduler;
  /** By default every connection times out. */
  connector?: SocketConnector;
  /** Defaults to `true`. */
  isServiceRunning?: boolean;
  /** `false` is a phone below Android 13, which types through node actions. Defaults to `true`. */
  hasInputConnection?: boolean;
  displayMetrics?: DisplayMetrics;
  deniedPermissions?: PermissionName[];
  /** The contents of an existing database file. */
  databaseBytes?: Uint8Array;
}

/** Passing the same object to `createStores` again is a restart of the app. */
export interface FakePlatform extends PhonePlatform {
  datagramNetwork: FakeDatagramNetwork;
  networkMonitor: FakeNetworkMonitor;
  database: FakeDatabase;
  secretStore: FakeSecretStore;
  device: FakeDevice;
  permissions: FakePermissions;
  foregroundService: FakeForegroundService;
  accessibility: FakeAccessibilityService;
  inputConnection: FakeInputConnection;
  fileSystem: FakeFileSystem;
  fileAccess: FakeFileAccess;
  shareInbox: FakeShareInbox;
  videoDecoder: FakeVideoDecoder;
  audioPlayer: FakeAudioPlayer;
  textField: FakeTextField;
}

export function createFakePlatform(options: FakePlatformOptions): FakePlatform {
  const { scheduler, isServiceRunning = true, hasInputConnection = true, deniedPermissions = [] } = options;
  const device = new FakeDevice(options.displayMetrics ?? DEFAULT_DISPLAY_METRICS);
  const textField = new FakeTextField(device);
  const fileSystem = new FakeFileSystem();
  return {
    scheduler,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    connector: options.connector ?? unreachableConnector,
    datagramNetwork: new FakeDatagramNetwork(),
    discoveryPorts: { listenPort: 0, probePort: DEFAULT_DISCOVERY_PORT },
    networkMonitor: new FakeNetworkMonitor(),
    database: new FakeDatabase(options.databaseBytes),
    secretStore: new FakeSecretStore(),
    device,
    permissions: new FakePermissions(deniedPermissions),
    foregroundService: new FakeForegroundService(),
    accessibility: new FakeAccessibilityService(scheduler, device, isServiceRunning),
    inputConnection: new FakeInputConnection(textField, hasInputConnection),
    fieldEditor: new FakeFieldEditor(textField),
    fileSystem,
    fileAccess: new FakeFileAccess(fileSystem),
    shareInbox: new FakeShareInbox(),
    videoDecoder: new FakeVideoDecoder(),
    audioPlayer: new FakeAudioPlayer(),
    textField,
  };
}
