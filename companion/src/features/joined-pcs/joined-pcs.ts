import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import type { DiscoveredPc, DiscoveryClient } from '@pc-mouse-control/protocol/discovery/discovery-client';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import { pairWithPc, type PairingResult } from '@pc-mouse-control/protocol/handshake/client-pairing';
import { getHandshakeParameters } from '@pc-mouse-control/protocol/handshake/credentials';
import type { Address } from '@pc-mouse-control/protocol/transport';
import { createNanoEvents } from 'nanoevents';
import { isDeepStrictEqual } from 'node:util';
import type { StoredJoinedPc } from '../../storage/companion-data';
import type { StoredFile } from '../../storage/stored-file';
import { JoinedPcConnection, type JoinedPcDependencies } from './joined-pc-connection';

export interface JoinedPcsDependencies extends JoinedPcDependencies {
  file: StoredFile<StoredJoinedPc[]>;
  discovery: DiscoveryClient;
}

export interface JoinedPcsEvents {
  change(): void;
  linkOpen(hostId: string, link: PeerLink): void;
  pcLeft(hostId: string): void;
}

export type JoinStep = 'idle' | 'pairing' | 'confirming';

export type JoinResult =
  | { kind: 'joined' }
  | { kind: 'rejected'; reason: 'joinInProgress' | 'alreadyJoined' }
  | Exclude<PairingResult, { kind: 'paired' }>;

/** The PCs that this one has joined as a device. Discovery runs only while it is browsing or seeking one of them. */
export class JoinedPcs {
  readonly events = createNanoEvents<JoinedPcsEvents>();
  joinStep: JoinStep = 'idle';
  private isBrowsing = false;
  private readonly connectionsByHostId = new Map<string, JoinedPcConnection>();

  constructor(private readonly dependencies: JoinedPcsDependencies) {
    const { desktop, discovery } = dependencies;
    discovery.events.on('change', () => this.events.emit('change'));
    discovery.events.on('hello', ({ hostId, ip, port }) => {
      this.getConnection(hostId)?.session.tryAddress({ host: ip, port });
    });
    desktop.events.on('monitorsChange', () => {
      for (const connection of this.getConnections()) connection.handleMonitorsChange();
    });
  }

  connectStoredPcs(): void {
    for (const record of this.dependencies.file.value) this.openConnection(record);
  }

  getConnections(): JoinedPcConnection[] {
    return [...this.connectionsByHostId.values()];
  }

  getConnection(hostId: string): JoinedPcConnection | undefined {
    return this.connectionsByHostId.get(hostId);
  }

  /** Other companions only: they never speak version 1. */
  getDiscoveredPcs(): DiscoveredPc[] {
    const { discovery, ownHostId } = this.dependencies;
    return discovery.getPcs().filter((pc) => pc.hostId !== ownHostId && pc.protocolVersion === 2);
  }

  setBrowsing(isBrowsing: boolean): void {
    this.isBrowsing = isBrowsing;
    this.updateDiscovery();
  }

  /** Throws a `StorageError` when the pairing cannot be saved. */
  async joinPc(address: Address, code: string, edge: Edge): Promise<JoinResult> {
    if (this.joinStep !== 'idle') return { kind: 'rejected', reason: 'joinInProgress' };
    const { ownHostId, getPcName } = this.dependencies;
    this.setJoinStep('pairing');
    const result = await pairWithPc(this.dependencies, {
      address,
      protocolVersion: 2,
      code,
      device: { deviceId: ownHostId, deviceName: getPcName(), kind: 'pc' },
      onConfirmationPending: () => this.setJoinStep('confirming'),
    });
    this.setJoinStep('idle');
    if (result.kind !== 'paired') return result;
    const { hostId, name, credentials } = result;
    if (hostId === undefined || name === undefined) return { kind: 'failed', reason: 'protocolError' };
    return this.addPc({ hostId, name, address, credentials, edge });
  }

  /** Throws a `StorageError` when the change cannot be saved. */
  leavePc(hostId: string): void {
    this.dependencies.file.saveValue(this.getOtherRecords(hostId));
    this.closeConnection(hostId);
    this.events.emit('pcLeft', hostId);
  }

  close(): void {
    this.isBrowsing = false;
    for (const hostId of [...this.connectionsByHostId.keys()]) this.closeConnection(hostId);
    this.updateDiscovery();
  }

  private addPc(record: StoredJoinedPc): JoinResult {
    const getSecurity = ({ credentials }: StoredJoinedPc): unknown => getHandshakeParameters(credentials).security;
    const storedRecord = this.getConnection(record.hostId)?.record;
    // A claimed `hostId` is not identity: only the same certificate renews a pairing.
    if (storedRecord !== undefined && !isDeepStrictEqual(getSecurity(storedRecord), getSecurity(record))) {
      return { kind: 'rejected', reason: 'alreadyJoined' };
    }
    this.dependencies.file.saveValue([...this.getOtherRecords(record.hostId), record]);
    this.closeConnection(record.hostId);
    this.openConnection(record);
    return { kind: 'joined' };
  }

  private getOtherRecords(hostId: string): StoredJoinedPc[] {
    return this.dependencies.file.value.filter((record) => record.hostId !== hostId);
  }

  private openConnection(record: StoredJoinedPc): void {
    const connection = new JoinedPcConnection(record, this.dependencies, () => {
      this.dependencies.file.saveValueOrKeepInMemory(this.getConnections().map((joinedPc) => joinedPc.record));
    });
    this.connectionsByHostId.set(record.hostId, connection);
    const { events } = connection.session;
    events.on('linkOpen', (link) => this.events.emit('linkOpen', record.hostId, link));
    events.on('roundTrip', () => this.events.emit('change'));
    events.on('stateChange', () => {
      this.updateDiscovery();
      this.events.emit('change');
    });
    connection.connect();
  }

  private closeConnection(hostId: string): void {
    const connection = this.getConnection(hostId);
    this.connectionsByHostId.delete(hostId);
    connection?.session.disconnect();
  }

  private updateDiscovery(): void {
    const { discovery } = this.dependencies;
    if (this.isBrowsing || this.getConnections().some((connection) => connection.isSeeking)) discovery.start();
    else discovery.stop();
  }

  private setJoinStep(joinStep: JoinStep): void {
    this.joinStep = joinStep;
    this.events.emit('change');
  }
}
