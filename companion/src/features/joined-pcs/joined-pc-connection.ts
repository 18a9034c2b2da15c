import { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import { getBoundingRectangle } from '@pc-mouse-control/protocol/geometry';
import type { ClientDependencies } from '@pc-mouse-control/protocol/handshake/client-pairing';
import { InputReceiver } from '@pc-mouse-control/protocol/input/input-receiver';
import type { Message } from '@pc-mouse-control/protocol/messages/message';
import type { Address } from '@pc-mouse-control/protocol/transport';
import { isDeepStrictEqual } from 'node:util';
import type { StoredJoinedPc } from '../../storage/companion-data';
import { DesktopInputSink, type DesktopInputSinkDependencies } from './desktop-input-sink';

export interface JoinedPcDependencies extends ClientDependencies, DesktopInputSinkDependencies {
  /** This PC's `hostId`, which is its `deviceId` on the PCs that it joins. */
  ownHostId: string;
  getPcName(): string;
}

/** The connection to one joined PC, whose input it receives. */
export class JoinedPcConnection {
  readonly session: ClientSession;
  private receiver: InputReceiver | null = null;

  /** `onRecordChange` is called after `record` changed. */
  constructor(
    public record: StoredJoinedPc,
    private readonly dependencies: JoinedPcDependencies,
    private readonly onRecordChange: () => void,
  ) {
    this.session = new ClientSession(dependencies);
    this.session.events.on('linkOpen', (link, address) => this.handleLinkOpen(link, address));
    this.session.events.on('message', (message) => this.handleMessage(message));
  }

  /** Whether discovery could help: a PC that removed this one is not dialed again. */
  get isSeeking(): boolean {
    const { state, failureReason } = this.session;
    return (state === 'reconnecting' || state === 'failed') && failureReason !== 'deviceRemoved';
  }

  connect(): void {
    const { address, credentials } = this.record;
    this.session.connect({ deviceId: this.dependencies.ownHostId, address, credentials });
  }

  updateRecord(changes: Partial<StoredJoinedPc>): void {
    const record = { ...this.record, ...changes };
    if (isDeepStrictEqual(record, this.record)) return;
    this.record = record;
    this.onRecordChange();
  }

  sendDeviceInfo(): void {
    const { desktop, getPcName } = this.dependencies;
    const { width, height } = getBoundingRectangle(desktop.getMonitors().map(({ bounds }) => bounds));
    this.session.send({
      t: 'deviceInfo',
      edge: this.record.edge,
      widthPx: width,
      heightPx: height,
      isControlAvailable: true,
      name: getPcName(),
    });
  }

  handleMonitorsChange(): void {
    this.receiver?.updateScreens();
    this.sendDeviceInfo();
  }

  private handleLinkOpen(link: PeerLink, address: Address): void {
    this.sendDeviceInfo();
    const { hostId } = this.record;
    const sink = new DesktopInputSink(hostId, link.sessionChannel, () => this.record.edge, this.dependencies);
    this.receiver = new InputReceiver(link, sink, this.dependencies.scheduler);
    this.updateRecord({ address });
  }

  private handleMessage(message: Message): void {
    if (message.t === 'layout') this.updateRecord({ edge: message.edge, name: message.name ?? this.record.name });
    // A lock screen raises no event, so it is checked, along with the pause, at each control ping.
    else if (message.t === 'ping' && this.receiver?.hasPointer) this.receiver.checkAvailability();
  }
}
