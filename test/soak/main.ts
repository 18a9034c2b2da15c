/** Usage: `npm run soak -- [MINUTES] [SEED]`. Needs Xvfb, xdotool and x11-utils. */
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { printTable } from '../../benchmarks/src/support/table';
import { waitUntil } from '../support/wait-until';
import { ACTIVITIES, checkLocalInput, type ActivityName } from './activities';
import { FAULTS, type FaultName } from './faults';
import { FileBatch } from './file-batch';
import { computeGrowth, measureResourceUsage, PROBE_ENVIRONMENT, type ResourceUsage } from './resource-usage';
import { Station, STEP_TIMEOUT_MS } from './station';

const DEFAULT_MINUTES = 20;
const MAX_FAULT_DELAY_MS = 800;
const NETWORK_FAULTS: FaultName[] = ['cut', 'stall', 'stallThenCut'];
const RESTART_FAULTS: FaultName[] = ['restartPhone', 'quitCompanion', 'killCompanion'];
/** Any other line is a warning or a stack trace. */
const EXPECTED_OUTPUT_LINE = /^(Listening:|Address:|Window:|Pairing code:|Paired with|Resources:|$)/;

interface Round {
  activity: ActivityName;
  fault: FaultName;
  faultDelayMs: number;
  sizesBytes: number[];
}

const countsByName = new Map<string, number>();

function addCount(name: string, count = 1): void {
  countsByName.set(name, (countsByName.get(name) ?? 0) + count);
}

function createRound(faults: FaultName[], seed: number): Round {
  const round = fc.record({
    activity: fc.constantFrom<ActivityName>('control', 'view'),
    fault: fc.constantFrom(...faults),
    faultDelayMs: fc.nat(MAX_FAULT_DELAY_MS),
    sizesBytes: fc.tuple(fc.nat(20_000), fc.nat(4_000_000), fc.constant(0), fc.nat(1_000_000)),
  });
  return fc.sample(fc.noBias(round), { seed, numRuns: 1 })[0]!;
}

async function runRound(station: Station, round: Round): Promise<void> {
  const { activity, fault, faultDelayMs, sizesBytes } = round;
  const { companion, phone } = station;
  try {
    const input = await ACTIVITIES[activity](station);
    const batch = new FileBatch(station, sizesBytes);
    await batch.sendFiles();
    await waitForTimeout(faultDelayMs);
    if (batch.isInTransit()) addCount('faults with files in transit');
    const earlierProcess = companion.process;
    await FAULTS[fault](station, input, batch);
    await input.finish();
    await batch.checkArrival(fault === 'killCompanion');
    await batch.deleteFiles();
    await waitUntil(() => assert.equal(phone.stores.session.state, 'connected'), STEP_TIMEOUT_MS);
    await companion.window.waitForState(({ devices }) => devices[0]?.state === 'connected', STEP_TIMEOUT_MS);
    await checkLocalInput(station);
    for (const line of earlierProcess.readOutput().split('\n')) assert.match(line, EXPECTED_OUTPUT_LINE);
  } catch (cause) {
    const output = companion.readOutput().replace(/^Resources: .*\n/gm, '');
    throw new Error(`round ${JSON.stringify(round)} failed; companion output:\n${output}`, { cause });
  }
  station.clearRecordings();
  addCount(`${fault} during ${activity}`);
  addCount('files verified', 2 * sizesBytes.length);
}

function printProgress(rounds: Round[], samples: ResourceUsage[]): void {
  const { companionHeapMegabytes, phoneHeapMegabytes } = samples.at(-1)!;
  const faultText = rounds.map(({ fault, activity }) => `${fault} during ${activity}`).join(', ');
  const heapText = `companion ${companionHeapMegabytes.toFixed(1)} MB, phone ${phoneHeapMegabytes.toFixed(1)} MB`;
  console.log(`Round ${samples.length}: ${faultText}; heaps: ${heapText}`);
}

function checkGrowth(samples: ResourceUsage[]): void {
  const growth = computeGrowth(samples);
  printTable('Resources of the pair that never restarts', [
    ['Measure', 'Second quarter', 'Last quarter', 'Allowed growth'],
    ...growth.map(({ name, early, late, limit }) => [name, early.toFixed(1), late.toFixed(1), String(limit)]),
  ]);
  assert.deepEqual(
    growth.filter(({ early, late, limit }) => late - early > limit),
    [],
  );
}

/** A restart hides growth, so one station gets only network faults, and the other the restarts. */
async function runSoak(minutes: number, seed: number): Promise<void> {
  if (!(minutes > 0) || !Number.isInteger(seed)) throw new RangeError('MINUTES must be positive and SEED an integer');
  const stations = [new Station(), new Station()] as const;
  const samples: ResourceUsage[] = [];
  try {
    await stations[0].start(PROBE_ENVIRONMENT);
    await stations[1].start();
    const endMs = performance.now() + minutes * 60_000;
    while (performance.now() < endMs) {
      const roundSeed = seed * 1_000_000 + 2 * samples.length;
      const rounds = [createRound(NETWORK_FAULTS, roundSeed), createRound(RESTART_FAULTS, roundSeed + 1)];
      const results = await Promise.allSettled(stations.map((station, index) => runRound(station, rounds[index]!)));
      for (const result of results) if (result.status === 'rejected') throw result.reason;
      samples.push(await measureResourceUsage(stations[0]));
      printProgress(rounds, samples);
    }
  } finally {
    for (const station of stations) await station.stop();
  }
  const countRows = [...countsByName].map(([name, count]) => [name, String(count)]);
  printTable(`${minutes} minutes with seed ${seed}`, [['Event', 'Count'], ...countRows.sort()]);
  checkGrowth(samples);
  for (const { phoneTimers } of stations) assert.equal(phoneTimers.size, 0, 'the stopped phone has pending timers');
}

const [minutes = DEFAULT_MINUTES, seed = 1] = process.argv.slice(2).map(Number);
runSoak(minutes, seed).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
