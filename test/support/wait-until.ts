import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Retries `assertion` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 10_000,
): Promise<Result> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
