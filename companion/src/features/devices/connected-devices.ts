import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import type { ControlUnavailableReason } from '@pc-mouse-control/protocol/messages/input';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import { isDeepStrictEqual } from 'node:util';
import type { Desktop } from '../../platform/desktop';
import { computeZones, createDefaultPlacement, type Zone } from '../layout/layout';
import type { DeviceChanges, PairedDevices } from './paired-devices';

export interface ConnectedDevice {
  readonly session: ServerSession;
  /** `null` until the first `deviceInfo`. */
  info: MessageOfType<'deviceInfo'> | null;
  /** The reason of the last refusal, until the device reports a change. */
  refusalReason: ControlUnavailableReason | null;
  sentLayout: MessageOfType<'layout'> | null;
}

export interface ConnectedDevicesDependencies {
  pairedDevices: PairedDevices;
  desktop: Desktop;
  scheduler: Scheduler;
  getPcName(): string;
}

/** The devices that are connected now. It keeps their zones current, and each of them informed of the layout. */
export class ConnectedDevices {
  readonly events = createNanoEvents<{ change(): void }>();
  /** Offline devices have no zone here, so their share of a segment goes to the connected ones. */
  zones: Zone[] = [];
  private readonly devicesById = new Map<string, ConnectedDevice>();

  constructor(private readonly dependencies: ConnectedDevicesDependencies) {
    const { pairedDevices, desktop } = dependencies;
    desktop.events.on('monitorsChange', () => this.updateLayout());
    pairedDevices.events.on('change', () => this.updateLayout());
    pairedDevices.events.on('pairingRevoked', (deviceId) => this.getDevice(deviceId)?.session.close());
  }

  get deviceCount(): number {
    return this.devicesById.size;
  }

  getDevice(deviceId: string): ConnectedDevice | undefined {
    return this.devicesById.get(deviceId);
  }

  attachSession(session: ServerSession): void {
    const device: ConnectedDevice = { session, info: null, refusalReason: null, sentLayout: null };
    this.devicesById.set(session.deviceId, device);
    session.events.on('message', (message) => this.handleMessage(device, message));
    session.events.on('roundTrip', () => this.events.emit('change'));
    session.events.on('close', () => {
      this.devicesById.delete(session.deviceId);
      this.updateLayout();
    });
    this.events.emit('change');
  }

  updateLayout(): void {
    const { pairedDevices, desktop, getPcName } = this.dependencies;
    const placedDevices = pairedDevices.getPlacedDevices();
    const readyDevices = placedDevices.filter(({ deviceId }) => this.getDevice(deviceId)?.info);
    this.zones = computeZones(desktop.getMonitors(), readyDevices);
    for (const { deviceId, placement } of readyDevices) {
      const peers = placedDevices
        .filter((peer) => peer.deviceId !== deviceId)
        .map((peer) => ({ hostId: peer.deviceId, name: peer.name, kind: peer.kind, position: peer.placement.edge }));
      this.sendChangedLayout(deviceId, { t: 'layout', edge: placement.edge, peers, name: getPcName() });
    }
    this.events.emit('change');
  }

  private sendChangedLayout(deviceId: string, layout: MessageOfType<'layout'>): void {
    const device = this.getDevice(deviceId);
    if (device === undefined || isDeepStrictEqual(layout, device.sentLayout)) return;
    device.sentLayout = layout;
    device.session.send(layout);
  }

  private handleMessage(device: ConnectedDevice, message: Message): void {
    if (message.t === 'deviceInfo') {
      this.applyDeviceInfo(device, message);
    } else if (message.t === 'controlUnavailable') {
      device.refusalReason = message.reason ?? null;
      this.events.emit('change');
    }
  }

  private applyDeviceInfo(device: ConnectedDevice, info: MessageOfType<'deviceInfo'>): void {
    const { pairedDevices, scheduler } = this.dependencies;
    const storedDevice = pairedDevices.getDevice(device.session.deviceId);
    if (storedDevice === undefined) return;
    const isFirstInfo = device.info === null;
    device.info = info;
    if (info.isControlAvailable) device.refusalReason = null;

    const changes: DeviceChanges = {};
    if (isFirstInfo) changes.lastConnectedAtEpochMs = scheduler.getEpochMs();
    if (info.name !== undefined && info.name !== storedDevice.name) changes.name = info.name;
    // The first edge is only what the device remembers; a later, different one is its user's request to move.
    if (storedDevice.placement === null || (!isFirstInfo && info.edge !== storedDevice.placement.edge)) {
      changes.placement = createDefaultPlacement(info.edge);
    }
    if (Object.keys(changes).length > 0) pairedDevices.updateDevice(storedDevice.deviceId, changes);
    else this.events.emit('change');
    if (isFirstInfo) device.session.sendPing();
  }
}
