import { randomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { FakeScheduler } from '../testing/fake-scheduler';
import { PairingCodeIssuer } from './pairing-code-issuer';

const MINUTE_MS = 60_000;

test('under any use, a code takes 5 guesses and lasts 2 minutes, a lockout 60 s, and pairing 10 minutes', () => {
  const step = fc.oneof(fc.constantFrom('open', 'close', 'guess', 'guessFiveTimes'), fc.nat(3 * MINUTE_MS));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const scheduler = new FakeScheduler();
      const issuer = new PairingCodeIssuer(scheduler, randomBytes);
      let [openedAtMs, issuedAtMs, lockedAtMs, guessCount] = [0, 0, -Infinity, 0];
      issuer.events.on('change', ({ kind }) => {
        if (kind === 'open') [issuedAtMs, guessCount] = [scheduler.getMonotonicMs(), 0];
      });
      const guessCode = () => {
        if (issuer.state.kind !== 'open') return;
        const expectedAttemptsLeft = 5 - ++guessCount;
        if (expectedAttemptsLeft === 0) lockedAtMs = scheduler.getMonotonicMs();
        expect(issuer.recordFailedAttempt()).toBe(expectedAttemptsLeft);
      };
      const actions = {
        open() {
          openedAtMs = scheduler.getMonotonicMs();
          issuer.open();
        },
        close: () => issuer.close(),
        guess: guessCode,
        guessFiveTimes: () => Array.from({ length: 5 }, guessCode),
      };

      for (const step of steps) {
        if (typeof step === 'number') scheduler.advanceTime(step);
        else actions[step]();
        expect(scheduler.pendingTimeoutCount).toBe(issuer.state.kind === 'closed' ? 0 : 1);
        if (issuer.state.kind !== 'open') continue;
        const nowMs = scheduler.getMonotonicMs();
        expect(guessCount).toBeLessThan(5);
        expect(nowMs - issuedAtMs).toBeLessThan(2 * MINUTE_MS);
        expect(nowMs - lockedAtMs).toBeGreaterThanOrEqual(MINUTE_MS);
        expect(nowMs - openedAtMs).toBeLessThan(10 * MINUTE_MS);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
