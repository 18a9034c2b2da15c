import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getMemoryMegabytes } from '../../benchmarks/src/support/process-usage';
import type { Station } from './station';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const PROBE_ENVIRONMENT = {
  NODE_OPTIONS: `--expose-gc --require ${JSON.stringify(path.join(__dirname, 'resource-probe.js'))}`,
};

/** How far each measure may rise. Heaps hold compiled code, which keeps growing slowly as rare paths run. */
const GROWTH_LIMITS = {
  companionHeapMegabytes: 2,
  companionResidentMegabytes: 20,
  companionDescriptorCount: 0,
  companionThreadCount: 0,
  companionTimerCount: 0,
  companionHandleCount: 0,
  xWindowCount: 0,
  phoneHeapMegabytes: 3,
  phoneDescriptorCount: 0,
  phoneTimerCount: 0,
};

export type ResourceUsage = Record<keyof typeof GROWTH_LIMITS, number>;

export interface Growth {
  name: string;
  early: number;
  late: number;
  limit: number;
}

function getHeapMegabytes({ heapUsed, external }: NodeJS.MemoryUsage): number {
  return (heapUsed + external) / BYTES_PER_MEGABYTE;
}

/** The phone's heap and descriptors are those of this process, and so include the other station and the harness. */
export async function measureResourceUsage({ companion, display, phoneTimers }: Station): Promise<ResourceUsage> {
  const pid = companion.process.pid!;
  const outputLength = companion.readOutput().length;
  companion.process.sendSignal('SIGUSR2');
  const [, json] = await companion.waitForOutput(new RegExp(`^.{${outputLength}}.*^Resources: ([^\\n]+)\\n`, 'ms'));
  const report: NodeJS.MemoryUsage & { types: string[] } = JSON.parse(json!);
  const timerCount = report.types.filter((type) => type === 'Timeout').length;
  const xWindowCount = (await display.runTool('xwininfo', '-root', '-tree')).split('\n').length;
  // Buffers are freed in the background, and the second collection waits for that.
  globalThis.gc!();
  globalThis.gc!();
  return {
    companionHeapMegabytes: getHeapMegabytes(report),
    companionResidentMegabytes: getMemoryMegabytes(pid),
    companionDescriptorCount: readdirSync(`/proc/${pid}/fd`).length,
    companionThreadCount: readdirSync(`/proc/${pid}/task`).length,
    companionTimerCount: timerCount,
    companionHandleCount: report.types.length - timerCount,
    xWindowCount,
    phoneHeapMegabytes: getHeapMegabytes(process.memoryUsage()),
    phoneDescriptorCount: readdirSync('/proc/self/fd').length,
    phoneTimerCount: phoneTimers.size,
  };
}

/**
 * Compares the minimum of the second quarter of `samples` with that of the last. The first quarter is warm-up, and a
 * minimum ignores what was only in use at the time of a sample.
 */
export function computeGrowth(samples: ResourceUsage[]): Growth[] {
  const quarterLength = Math.floor(samples.length / 4);
  if (quarterLength === 0) throw new RangeError(`${samples.length} samples are too few; expected at least 4`);
  return Object.entries(GROWTH_LIMITS).map(([name, limit]) => {
    const values = samples.map((sample) => sample[name as keyof ResourceUsage]);
    const early = Math.min(...values.slice(quarterLength, 2 * quarterLength));
    return { name, early, late: Math.min(...values.slice(-quarterLength)), limit };
  });
}
