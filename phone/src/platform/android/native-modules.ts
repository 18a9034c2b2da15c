/** The Kotlin modules in `modules/android-platform`. A contract test compares these declarations with them. */
import type { NamedFile, SourceFile, FileStatus } from '@pc-mouse-control/protocol/transfer/file-system';
import type { ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import type { DisplayMetrics } from '../device';
import type { EditorInfo, FocusedField } from '../text-input';
import type { EscapedText } from './escaped-text';

export interface NativeEmitter<Events> {
  addListener<Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void): void;
}

type Escaped<Value, Key extends keyof Value> = Omit<Value, Key> & Record<Key, EscapedText>;

export interface NativeFailure {
  reason: ConnectionFailureReason;
  detail: string;
}

export interface InterfaceAddress {
  interfaceName: string;
  host: string;
  broadcastHost: string | null;
  /** Whether the interface belongs to a Wi-Fi or Ethernet network that Android has reported so far. */
  isWifiOrEthernet: boolean;
}

export type NativeSourceFile = Escaped<SourceFile, 'name'>;
export type NativeSharedItem = { kind: 'text'; text: EscapedText } | { kind: 'files'; files: NativeSourceFile[] };
export type FocusedNode = Escaped<FocusedField, 'text'> & { isEditable: boolean };

interface SocketEvent {
  socketId: number;
}

export interface NativeModules {
  AndroidScheduler: NativeEmitter<{ onTimeout: { timerId: number } }> & {
    startTimer(timerId: number, delayMs: number): void;
    cancelTimer(timerId: number): void;
  };

  AndroidWebSockets: NativeEmitter<{
    onOpen: SocketEvent & { certificateFingerprint: string | null };
    onText: SocketEvent & { text: EscapedText };
    onBinary: SocketEvent & { bytes: Uint8Array };
    /** Reading stops while a few checkpoints are unacknowledged. */
    onCheckpoint: SocketEvent;
    onDrain: SocketEvent & { maxByteCount: number };
    onClose: SocketEvent & NativeFailure;
  }> & {
    connect(socketId: number, host: string, port: number, isEncrypted: boolean, fingerprint: string | null): void;
    sendText(socketId: number, text: string): void;
    sendBinary(socketId: number, bytes: Uint8Array): void;
    getBufferedByteCount(socketId: number): number;
    requestDrain(socketId: number, maxByteCount: number): void;
    acknowledgeCheckpoint(socketId: number): void;
    close(socketId: number): void;
  };

  AndroidDatagramSockets: NativeEmitter<{
    onDatagram: SocketEvent & { text: EscapedText; host: string; port: number };
    onCheckpoint: SocketEvent;
  }> & {
    open(socketId: number, port: number): Promise<NativeFailure | null>;
    send(socketId: number, text: string, host: string, port: number): Promise<NativeFailure | null>;
    acknowledgeCheckpoint(socketId: number): void;
    close(socketId: number): void;
  };

  AndroidNetwork: NativeEmitter<{ onChange: void }> & {
    getInterfaceAddresses(): InterfaceAddress[];
    isVpnActive(): boolean;
  };

  AndroidDevice: {
    getName(): EscapedText;
    isLocked(): boolean;
    isInteractive(): boolean;
    wakeScreen(): void;
    showToast(text: string): void;
    setClipboardText(text: string): Promise<void>;
  };

  AndroidDisplay: NativeEmitter<{ onChange: void }> & {
    getMetrics(): DisplayMetrics;
    setImmersiveMode(isImmersive: boolean): void;
  };

  AndroidPermissions: {
    areNotificationsEnabled(): boolean;
    isBatteryExempt(): boolean;
    shouldShowRationale(permission: string): boolean;
    openAccessibilitySettings(): void;
    openWifiSettings(): void;
    openAppSettings(): void;
    openNotificationSettings(): void;
    requestBatteryExemption(): void;
  };

  AndroidForegroundService: NativeEmitter<{ onDisconnectRequest: void }> & {
    start(title: string, text: string): Promise<boolean>;
    stop(): void;
    setKeepCpuAwake(isAwake: boolean): void;
    showTransferNotification(title: string, text: string, progressPercent: number | null): void;
    hideTransferNotification(): void;
  };

  AndroidAccessibility: NativeEmitter<{ onRunningChange: { isRunning: boolean } }> & {
    isRunning(): boolean;
    getLongPressTimeoutMs(): number;
    disableService(): void;
    showCursor(x: number, y: number, sizeDp: number): void;
    moveCursor(x: number, y: number): void;
    hideCursor(): void;
    performGlobalAction(actionId: number): void;
    setSoftKeyboardHidden(isHidden: boolean): void;
    setKeepScreenOn(isKeptOn: boolean): void;
    /** `coordinates` alternates x and y. */
    dispatchStroke(
      coordinates: number[],
      durationMs: number,
      isContinuation: boolean,
      willContinue: boolean,
    ): Promise<boolean>;
  };

  AndroidInputConnection: {
    isSupported(): boolean;
    getEditorInfo(): Promise<EditorInfo | null>;
    commitText(text: string): Promise<void>;
    sendKeyEvent(isDown: boolean, keyCode: number, metaState: number): Promise<void>;
    performEditorAction(actionId: number): Promise<void>;
    performContextMenuAction(action: string): Promise<void>;
    getSelectedText(): Promise<EscapedText | null>;
  };

  AndroidFieldEditor: {
    getFocusedNode(): Promise<FocusedNode | null>;
    setText(text: string): Promise<boolean>;
    setSelection(start: number, end: number): Promise<boolean>;
    performAction(action: string): Promise<boolean>;
    moveFocus(isForward: boolean): Promise<boolean>;
  };

  /** A `treeUri` of `null` is Downloads. */
  AndroidFileSystem: {
    getFileStatus(uri: string): Promise<FileStatus>;
    openReader(streamId: number, uri: string, offsetBytes: number): Promise<void>;
    read(streamId: number, maxByteCount: number): Promise<Uint8Array>;
    closeReader(streamId: number): Promise<string>;
    openEmptyWriter(streamId: number, uri: string): Promise<void>;
    reopenWriter(streamId: number, uri: string): Promise<number>;
    write(streamId: number, bytes: Uint8Array): Promise<void>;
    closeWriter(streamId: number): Promise<string>;
    createPartialFile(treeUri: string | null, fileName: string): Promise<string>;
    isPartialFile(uri: string): Promise<boolean>;
    commitPartialFile(
      uri: string,
      fileName: string,
      modifiedAtMs: number | null,
    ): Promise<Escaped<NamedFile, 'name'> | null>;
    deletePartialFile(uri: string): Promise<void>;
    listPartialFiles(treeUri: string | null): Promise<string[]>;
    getDownloadsFreeByteCount(): Promise<number>;
  };

  AndroidFileAccess: {
    showFilePicker(): Promise<string[]>;
    showDirectoryPicker(): Promise<string[]>;
    retainFiles(uris: string[]): Promise<NativeSourceFile[]>;
    releaseFile(uri: string): Promise<void>;
    retainDirectory(treeUri: string): Promise<void>;
    releaseDirectory(treeUri: string): Promise<void>;
    releaseAll(): Promise<void>;
    getDirectoryName(treeUri: string): Promise<EscapedText | null>;
    openFile(uri: string): Promise<void>;
  };

  AndroidShareInbox: NativeEmitter<{ onItemsAvailable: void }> & {
    takeItems(): Promise<NativeSharedItem[]>;
  };

  AndroidVideo: NativeEmitter<{ onFrameRender: { timestampUs: number }; onKeyFrameNeeded: void }> & {
    decodeFrame(bytes: Uint8Array, timestampUs: number, isKeyFrame: boolean, width: number, height: number): void;
    releaseDecoder(): void;
  };

  AndroidAudio: {
    playPacket(packet: Uint8Array, timestampUs: number): void;
    releasePlayer(): void;
  };
}
