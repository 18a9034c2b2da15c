import type { DeviceRegistry, NewDevice } from '@pc-mouse-control/protocol/handshake/server-pairing';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import type { StoredDevice } from '../../storage/companion-data';
import type { StoredFile } from '../../storage/stored-file';
import type { PlacedDevice, Placement } from '../layout/layout';
import type { ReplacementPrompt } from '../pairing/replacement-prompt';

export type DeviceChanges = Partial<Pick<StoredDevice, 'name' | 'placement' | 'lastConnectedAtEpochMs'>>;

export interface PairedDevicesEvents {
  change(): void;
  /** The pairing was removed or replaced, so nothing may stay associated with `deviceId`. */
  pairingRevoked(deviceId: string): void;
}

/** The devices that may connect to this PC. The user's changes throw a `StorageError` when they cannot be saved. */
export class PairedDevices implements DeviceRegistry {
  readonly events = createNanoEvents<PairedDevicesEvents>();

  constructor(
    private readonly file: StoredFile<StoredDevice[]>,
    private readonly replacementPrompt: ReplacementPrompt,
    private readonly scheduler: Scheduler,
  ) {
    file.events.on('change', () => this.events.emit('change'));
  }

  getDevices(): readonly StoredDevice[] {
    return this.file.value;
  }

  getDevice(deviceId: string): StoredDevice | undefined {
    return this.file.value.find((device) => device.deviceId === deviceId);
  }

  getPlacedDevices(): (StoredDevice & PlacedDevice)[] {
    return this.file.value.filter((device): device is StoredDevice & PlacedDevice => device.placement !== null);
  }

  getSecret(deviceId: string): string | null {
    return this.getDevice(deviceId)?.secret ?? null;
  }

  confirmReplacement(deviceId: string, newName: string): Promise<boolean> {
    const oldName = this.getDevice(deviceId)?.name ?? newName;
    return this.replacementPrompt.requestConfirmation({ deviceId, oldName, newName });
  }

  async saveDevice(device: NewDevice): Promise<void> {
    const isReplacement = this.getDevice(device.deviceId) !== undefined;
    this.file.saveValue([
      ...this.getOtherDevices(device.deviceId),
      { ...device, pairedAtEpochMs: this.scheduler.getEpochMs(), lastConnectedAtEpochMs: null, placement: null },
    ]);
    if (isReplacement) this.events.emit('pairingRevoked', device.deviceId);
  }

  removeDevice(deviceId: string): void {
    this.file.saveValue(this.getOtherDevices(deviceId));
    this.events.emit('pairingRevoked', deviceId);
  }

  placeDevice(deviceId: string, placement: Placement): void {
    this.file.saveValue(this.applyChanges(deviceId, { placement }));
  }

  /** Records what the device reported. Never throws. */
  updateDevice(deviceId: string, changes: DeviceChanges): void {
    this.file.saveValueOrKeepInMemory(this.applyChanges(deviceId, changes));
  }

  private getOtherDevices(deviceId: string): StoredDevice[] {
    return this.file.value.filter((device) => device.deviceId !== deviceId);
  }

  private applyChanges(deviceId: string, changes: DeviceChanges): StoredDevice[] {
    return this.file.value.map((device) => (device.deviceId === deviceId ? { ...device, ...changes } : device));
  }
}
