import type { GetRandomBytes } from '@pc-mouse-control/protocol/random';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { FileSystem } from '@pc-mouse-control/protocol/transfer/file-system';
import type { DatagramNetwork, SocketConnector } from '@pc-mouse-control/protocol/transport';
import type { AccessibilityService } from './accessibility';
import type { Device } from './device';
import type { FileAccess, ShareInbox } from './files';
import type { ForegroundService } from './foreground-service';
import type { AudioPlayer, VideoDecoder } from './media';
import type { NetworkMonitor } from './network-monitor';
import type { Permissions } from './permissions';
import type { SecretStore, SqlDatabase } from './storage';
import type { FieldEditor, InputConnection } from './text-input';

/** Everything that the stores need from the operating system. */
export interface PhonePlatform {
  scheduler: Scheduler;
  getRandomBytes: GetRandomBytes;
  connector: SocketConnector;
  datagramNetwork: DatagramNetwork;
  /** The UDP port that discovery listens on (0 for any), and the one that it sends probes to. */
  discoveryPorts: { listenPort: number; probePort: number };
  networkMonitor: NetworkMonitor;
  database: SqlDatabase;
  secretStore: SecretStore;
  device: Device;
  permissions: Permissions;
  foregroundService: ForegroundService;
  accessibility: AccessibilityService;
  inputConnection: InputConnection;
  fieldEditor: FieldEditor;
  fileSystem: FileSystem;
  fileAccess: FileAccess;
  shareInbox: ShareInbox;
  videoDecoder: VideoDecoder;
  audioPlayer: AudioPlayer;
}
