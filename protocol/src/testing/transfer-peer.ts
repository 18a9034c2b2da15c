import { randomBytes } from '@noble/hashes/utils.js';
import type { PeerCapabilities, PeerLink } from '../connection/peer-link';
import type { Scheduler } from '../scheduler';
import type { Transfer } from '../transfer/transfer';
import { TransferEngine } from '../transfer/transfer-engine';
import type { TransferRepository } from '../transfer/transfer-history';
import { FakeFileSystem } from './fake-file-system';
import { flushMicrotasks } from './fake-scheduler';
import { createLinkPair } from './memory-link';

export const PEER_ID = 'peer';
const MAX_FLUSH_COUNT = 20_000;

class MemoryTransferRepository implements TransferRepository {
  constructor(readonly transfersById = new Map<string, Transfer>()) {}

  async loadTransfers(): Promise<Transfer[]> {
    return [...this.transfersById.values()];
  }

  async saveChanges(updatedTransfers: Transfer[], removedIds: string[]): Promise<void> {
    for (const transfer of updatedTransfers) this.transfersById.set(transfer.id, transfer);
    for (const id of removedIds) this.transfersById.delete(id);
  }
}

/** Returns bytes that differ by position and by `seed`. */
export function createContent(byteCount: number, seed = 0): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = index + (index >> 8) + (index >> 16) + seed;
  return bytes;
}

/** Runs microtasks, which is all that in-memory peers need, until `isMet`. */
export async function flushUntil(isMet: () => unknown): Promise<void> {
  for (let flushCount = 0; !isMet(); flushCount++) {
    if (flushCount === MAX_FLUSH_COUNT) throw new Error(`condition is not met: ${isMet}`);
    await flushMicrotasks();
  }
}

/** One end of a transfer, in memory. It knows the other end as `PEER_ID`. */
export class TransferPeer {
  readonly fileSystem = new FakeFileSystem();
  repository = new MemoryTransferRepository();
  receiveDirectoryUri: string | null = null;
  engine: TransferEngine;

  constructor(private readonly scheduler: Scheduler) {
    this.engine = this.createEngine();
  }

  get transfers(): Transfer[] {
    return this.engine.history.listTransfers();
  }

  get states(): Transfer['state'][] {
    return this.transfers.map(({ state }) => state);
  }

  sendFile(name: string, bytes: Uint8Array): Transfer {
    return this.engine.sendFiles(PEER_ID, [this.fileSystem.addSource(name, bytes)])[0]!;
  }

  /** Returns this peer's end of the new link. */
  connectTo(other: TransferPeer, capabilities?: PeerCapabilities): PeerLink {
    const [link, otherLink] = createLinkPair(this.scheduler, capabilities);
    this.engine.attachLink(PEER_ID, link);
    other.engine.attachLink(PEER_ID, otherLink);
    return link;
  }

  /** Starts a new engine on what has been saved so far, as after a crash. The caller closes the link. */
  async restart(): Promise<void> {
    this.repository = new MemoryTransferRepository(new Map(this.repository.transfersById));
    await this.engine.close();
    this.engine = this.createEngine();
    await this.engine.load();
  }

  private createEngine(): TransferEngine {
    return new TransferEngine({
      scheduler: this.scheduler,
      getRandomBytes: randomBytes,
      repository: this.repository,
      fileSystem: this.fileSystem,
      getReceiveDirectoryUri: () => this.receiveDirectoryUri,
    });
  }
}
