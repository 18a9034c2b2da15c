import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import { sanitizeDeviceName } from '@pc-mouse-control/protocol/messages/fields';
import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { LayoutPeer } from '@pc-mouse-control/protocol/messages/session';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { Device } from '../../platform/device';
import type { DevicesStore } from '../devices/devices-store';
import type { SessionStore } from './session-store';

const FALLBACK_DEVICE_NAME = 'Android phone';

export function getDeviceName(device: Device): string {
  return sanitizeDeviceName(device.getName()) || FALLBACK_DEVICE_NAME;
}

export interface LayoutStoreDependencies {
  clientSession: ClientSession;
  device: Device;
  session: SessionStore;
  devices: DevicesStore;
  /** Reads observables only. */
  isControlAvailable(): boolean;
  disposables: Disposables;
}

/** Sends `deviceInfo` and applies `layout`. The PC owns the layout; the phone only asks to be moved. */
export class LayoutStore {
  /** The other devices in the connected PC's layout. */
  peers: readonly LayoutPeer[] = [];
  /** PCs whose edge was chosen while disconnected. The choice is requested after their first `layout`. */
  private readonly pcIdsWithUnsentEdge = new Set<string>();

  constructor(private readonly dependencies: LayoutStoreDependencies) {
    const { clientSession, device, isControlAvailable, disposables } = dependencies;
    makeObservable<this, 'applyLayout'>(this, { peers: observableRef, applyLayout: action });
    disposables.add(
      clientSession.events.on('linkOpen', () => this.sendDeviceInfo()),
      clientSession.events.on('message', (message) => message.t === 'layout' && this.applyLayout(message)),
      clientSession.events.on(
        'linkClose',
        action(() => (this.peers = [])),
      ),
      device.events.on('displayChange', () => this.sendDeviceInfo()),
      reaction(isControlAvailable, () => this.sendDeviceInfo()),
    );
  }

  setEdge(pcId: string, edge: Edge): void {
    const { session, devices } = this.dependencies;
    void devices.updatePc(pcId, { edge });
    if (session.pcId === pcId && session.isConnected) this.sendDeviceInfo();
    else this.pcIdsWithUnsentEdge.add(pcId);
  }

  private sendDeviceInfo(): void {
    const { clientSession, device, session, isControlAvailable } = this.dependencies;
    if (session.pc === null) return;
    const { widthPx, heightPx } = device.getDisplayMetrics();
    clientSession.send({
      t: 'deviceInfo',
      edge: session.pc.edge,
      widthPx,
      heightPx,
      isControlAvailable: isControlAvailable(),
      name: getDeviceName(device),
    });
  }

  /** Does not echo the edge: two changes in flight would otherwise alternate forever. */
  private applyLayout(layout: MessageOfType<'layout'>): void {
    const { session, devices } = this.dependencies;
    const { pc } = session;
    if (pc === null) return;
    this.peers = layout.peers;
    if (layout.name !== undefined && layout.name !== pc.name) void devices.updatePc(pc.id, { name: layout.name });
    if (this.pcIdsWithUnsentEdge.delete(pc.id)) this.sendDeviceInfo();
    else if (layout.edge !== pc.edge) void devices.updatePc(pc.id, { edge: layout.edge });
  }
}
