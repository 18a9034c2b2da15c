import type { Emitter } from 'nanoevents';

export interface NotificationContent {
  title: string;
  text: string;
}

export interface TransferNotification extends NotificationContent {
  /** 0–100 while transfers run; `null` for a dismissible result. */
  progressPercent: number | null;
}

/** The `connectedDevice` foreground service and its notifications. */
export interface ForegroundService {
  /** `disconnectRequest` is the notification's Disconnect action. */
  readonly events: Emitter<{ disconnectRequest(): void }>;
  /** Starts the service or updates its notification. Resolves to `false` when Android refuses a background start. */
  start(content: NotificationContent): Promise<boolean>;
  stop(): void;
  /** Otherwise the CPU suspends between packets while the screen is off, which stops the scheduler and its clock. */
  setKeepCpuAwake(isAwake: boolean): void;
  showTransferNotification(notification: TransferNotification): void;
  hideTransferNotification(): void;
}
