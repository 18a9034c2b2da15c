import { clampNumber } from '@pc-mouse-control/protocol/geometry';
import type { Credentials } from '@pc-mouse-control/protocol/handshake/credentials';
import { MAX_CURSOR_SPEED, MIN_CURSOR_SPEED } from '@pc-mouse-control/protocol/limits';
import { sanitizeDeviceName } from '@pc-mouse-control/protocol/messages/fields';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { createNanoEvents } from 'nanoevents';
import type { PairedPc, PairedPcChanges, PairedPcRepository } from '../../storage/paired-pc-repository';
import type { NoticeStore } from '../notices/notice-store';

export function getDisplayName(pc: PairedPc): string {
  return pc.alias ?? pc.name;
}

/** The paired PCs, oldest first. Each record is immutable. */
export class DevicesStore {
  /** `pcRemove` follows Forget and a replacement. */
  readonly events = createNanoEvents<{ pcRemove(pcId: string): void }>();
  pairedPcs: readonly PairedPc[] = [];

  constructor(private readonly dependencies: { repository: PairedPcRepository; notices: NoticeStore }) {
    makeObservable(this, { pairedPcs: observableRef });
  }

  async load(): Promise<void> {
    this.setPcs(await this.dependencies.repository.loadPcs());
  }

  getPc(pcId: string | null): PairedPc | null {
    return this.pairedPcs.find((pc) => pc.id === pcId) ?? null;
  }

  getPcByHostId(hostId: string): PairedPc | null {
    return this.pairedPcs.find((pc) => pc.hostId === hostId) ?? null;
  }

  loadCredentials(pcId: string): Promise<Credentials | null> {
    return this.dependencies.repository.loadCredentials(pcId);
  }

  /** Replaces any record with `newPc.hostId`. Rejects when it cannot be stored. */
  async addPc(newPc: PairedPc, credentials: Credentials): Promise<void> {
    const replacedPcId = this.getPcByHostId(newPc.hostId)?.id ?? null;
    await this.dependencies.repository.insertPc(newPc, credentials, replacedPcId);
    this.setPcs([...this.pairedPcs.filter((pc) => pc.id !== replacedPcId), newPc]);
    if (replacedPcId !== null) this.events.emit('pcRemove', replacedPcId);
  }

  /** Takes effect at once; a failed save shows a notice. */
  async updatePc(pcId: string, changes: PairedPcChanges): Promise<void> {
    const { repository, notices } = this.dependencies;
    this.setPcs(this.pairedPcs.map((pc) => (pc.id === pcId ? { ...pc, ...changes } : pc)));
    await repository.updatePc(pcId, changes).catch(() => notices.showCode('saveFailed'));
  }

  /** A blank `alias` restores the PC's own name. */
  renamePc(pcId: string, alias: string): Promise<void> {
    return this.updatePc(pcId, { alias: sanitizeDeviceName(alias) || null });
  }

  setCursorSpeed(pcId: string, cursorSpeed: number): Promise<void> {
    return this.updatePc(pcId, { cursorSpeed: clampNumber(cursorSpeed, MIN_CURSOR_SPEED, MAX_CURSOR_SPEED) });
  }

  /** Deletes the record and its credentials, which ends its session. A failure shows a notice. */
  async forgetPc(pcId: string): Promise<void> {
    try {
      await this.dependencies.repository.deletePc(pcId);
      this.setPcs(this.pairedPcs.filter((pc) => pc.id !== pcId));
      this.events.emit('pcRemove', pcId);
    } catch {
      this.dependencies.notices.showCode('deleteFailed');
    }
  }

  async deleteAllPcs(): Promise<void> {
    await this.dependencies.repository.deleteAllPcs();
    this.setPcs([]);
  }

  private setPcs(pairedPcs: readonly PairedPc[]): void {
    runInAction(() => (this.pairedPcs = pairedPcs));
  }
}
