import { DEFAULT_DISCOVERY_PORT } from '@pc-mouse-control/protocol/limits';
import { getRandomValues } from 'expo-crypto';
import type { PhonePlatform } from '../phone-platform';
import { createAccessibilityService } from './accessibility';
import { AndroidNetworkMonitor } from './android-network-monitor';
import { AndroidSocketConnector } from './android-socket-connector';
import { createDatagramNetwork } from './datagram-network';
import { createDevice } from './device';
import { createFileAccess, createShareInbox } from './file-access';
import { createFileSystem } from './file-system';
import { createForegroundService } from './foreground-service';
import { getNativeModule } from './get-native-module';
import { createAudioPlayer, createVideoDecoder } from './media';
import { createPermissions } from './permissions';
import { createScheduler } from './scheduler';
import { createDatabase, secretStore } from './storage';
import { createFieldEditor, createInputConnection } from './text-input';

/** Needs no Activity. Call it once. */
export function createAndroidPlatform(): PhonePlatform {
  const scheduler = createScheduler(getNativeModule('AndroidScheduler'));
  const networkMonitor = new AndroidNetworkMonitor(getNativeModule('AndroidNetwork'), scheduler);
  const nativePermissions = getNativeModule('AndroidPermissions');
  return {
    scheduler,
    // expo-crypto's `getRandomBytes` can fall back to `Math.random` in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    connector: new AndroidSocketConnector(getNativeModule('AndroidWebSockets'), scheduler),
    datagramNetwork: createDatagramNetwork(getNativeModule('AndroidDatagramSockets'), () =>
      networkMonitor.getBroadcastHosts(),
    ),
    discoveryPorts: { listenPort: DEFAULT_DISCOVERY_PORT, probePort: DEFAULT_DISCOVERY_PORT },
    networkMonitor,
    database: createDatabase(),
    secretStore,
    device: createDevice(getNativeModule('AndroidDevice'), getNativeModule('AndroidDisplay')),
    permissions: createPermissions(nativePermissions),
    foregroundService: createForegroundService(getNativeModule('AndroidForegroundService')),
    accessibility: createAccessibilityService(getNativeModule('AndroidAccessibility'), () =>
      nativePermissions.openAccessibilitySettings(),
    ),
    inputConnection: createInputConnection(getNativeModule('AndroidInputConnection')),
    fieldEditor: createFieldEditor(getNativeModule('AndroidFieldEditor')),
    fileSystem: createFileSystem(getNativeModule('AndroidFileSystem')),
    fileAccess: createFileAccess(getNativeModule('AndroidFileAccess')),
    shareInbox: createShareInbox(getNativeModule('AndroidShareInbox')),
    videoDecoder: createVideoDecoder(getNativeModule('AndroidVideo')),
    audioPlayer: createAudioPlayer(getNativeModule('AndroidAudio')),
  };
}
