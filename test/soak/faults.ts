import assert from 'node:assert/strict';
import type { HeldInput } from './activities';
import type { FileBatch } from './file-batch';
import type { Station } from './station';

type Fault = (station: Station, input: HeldInput, batch: FileBatch) => Promise<void>;

/** Starts the stopped companion, and lets the phone reach it once the unfinished files are offered again. */
async function startCompanionAgain({ companion, proxy }: Station, batch: FileBatch): Promise<void> {
  proxy.isRefusing = true;
  await companion.start();
  await batch.dropUnfinishedFiles();
  proxy.isRefusing = false;
}

/** Each fault checks that the held input is released, and then lets the two sides find each other again. */
export const FAULTS = {
  async cut({ proxy }, input) {
    proxy.cutConnections();
    await input.waitForRelease();
  },
  stall: ({ proxy }, input) => proxy.stallDuring(input.waitForRelease),
  stallThenCut: ({ proxy }, input) =>
    proxy.stallDuring(async () => {
      await input.waitForRelease();
      proxy.cutConnections();
    }),
  /** The cut comes first, so that the PC gets no farewell, as when Android kills the app. */
  async restartPhone({ proxy, phone }, input) {
    proxy.cutConnections();
    await phone.restart();
    await input.waitForRelease();
  },
  async quitCompanion(station, input, batch) {
    assert.equal(await station.companion.quit(), 0);
    await input.waitForRelease();
    await startCompanionAgain(station, batch);
  },
  /** The X server keeps what a killed process has injected, until the next start releases it. */
  async killCompanion(station, input, batch) {
    await station.companion.kill();
    await startCompanionAgain(station, batch);
    await input.waitForRelease();
  },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;
