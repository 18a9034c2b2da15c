import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../storage/settings-repository';
import { PairingLockout } from './pairing-lockout';

test('whatever a PC claims, it gets 5 guesses before each lockout of 60 s, and cannot lock the phone for longer', () => {
  const optionalCount = (max) => fc.option(fc.nat(max), { nil: undefined });
  const refusal = fc.tuple(optionalCount(9), optionalCount(200_000), fc.nat(30_000));
  fc.assert(
    fc.property(fc.array(refusal, { maxLength: 60, size: 'max' }), (refusals) => {
      const scheduler = new FakeScheduler();
      const values = { ...DEFAULT_SETTINGS };
      const lockout = new PairingLockout(scheduler, {
        values,
        updateSettings: async (changes) => void Object.assign(values, changes),
      });
      const guessTimesMs = [];
      for (const [attemptsLeft, retryAfterMs, delayMs] of refusals) {
        scheduler.advanceTime(delayMs);
        if (lockout.remainingSeconds > 0) continue;
        guessTimesMs.push(scheduler.getMonotonicMs());
        lockout.recordFailedAttempt(attemptsLeft, retryAfterMs);
        expect(lockout.remainingSeconds).toBeLessThanOrEqual(60);
      }
      for (let index = 5; index < guessTimesMs.length; index += 5) {
        expect(guessTimesMs[index] - guessTimesMs[index - 1]).toBeGreaterThanOrEqual(60_000);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
