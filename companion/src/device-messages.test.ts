import { messageSchema } from '@pc-mouse-control/protocol/messages/message';
import { createSchemaArbitrary } from '@pc-mouse-control/protocol/testing/schema-arbitrary';
import fc from 'fast-check';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { MemoryNetwork } from '../dev/testing/memory-companion';
import { connectScriptedDevice } from '../dev/testing/scripted-device';

/** Runs `action` on a new companion with one connected device. */
async function runWithDevice(action) {
  const network = new MemoryNetwork();
  try {
    const companion = await network.addCompanion();
    await action({ companion, device: await connectScriptedDevice(network, companion), scheduler: network.scheduler });
  } finally {
    await network.close();
  }
}

const sendValue = (channel, value) => channel?.socket.sendText(JSON.stringify(value));

test('no messages of a device inject input without approval, or leave anything held or running', async () => {
  const message = createSchemaArbitrary(messageSchema);
  const step = fc.oneof(
    { arbitrary: fc.record({ channel: fc.constantFrom('sessionChannel', 'fileChannel'), message }), weight: 12 },
    fc.record({ channel: fc.constant('sessionChannel'), message: fc.constant({ t: 'viewRequest' }) }),
    fc.record({ isApproved: fc.boolean() }),
    fc.record({ dx: fc.constantFrom(2_000, -50) }),
    fc.record({ chunk: fc.uint8Array() }),
    fc.record({ delayMs: fc.nat(3_000) }),
  );
  const checkSteps = (steps) =>
    runWithDevice(async ({ companion, device, scheduler }) => {
      const { injector, capture, prompts } = companion.platform;
      for (const { channel, message, isApproved, dx, chunk, delayMs = 0 } of steps) {
        const wasSharing = prompts.sharingIndicator !== null;
        const injectorBefore = JSON.stringify([injector.actions, injector.position]);
        if (channel !== undefined) sendValue(device.session.link?.[channel], message);
        if (chunk !== undefined) device.session.link?.fileChannel.socket.sendBinary(chunk);
        if (isApproved !== undefined) prompts.approvalPrompt?.answer(isApproved);
        if (dx !== undefined) capture.moveMouse(dx, 0);
        await scheduler.advanceTimeAsync(delayMs);
        if (wasSharing || isApproved) continue;
        expect(prompts.sharingIndicator).toBeNull();
        expect(JSON.stringify([injector.actions, injector.position])).toBe(injectorBefore);
      }
      expect(device.session.state).toBe('connected');

      await device.disconnect();
      expect([...injector.heldButtons, ...injector.heldKeys]).toEqual([]);
      expect([capture.isCapturing, prompts.approvalPrompt, prompts.sharingIndicator]).toEqual([false, null, null]);
      await companion.stop();
      await waitForEventLoop();
      expect(scheduler.pendingTimeoutCount).toBe(0);
      await companion.start();
      expect([companion.getState().fileProblems, companion.platform.prompts.notices]).toEqual([[], []]);
    });
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 150, size: 'max' }), checkSteps), {
    seed: 1,
    numRuns: 25,
  });
});

test.each([
  ['texts', 'sessionChannel', { t: 'text', text: 'a' }],
  ['oversized files', 'fileChannel', { t: 'fileStart', id: 'a', name: 'a', size: 2 ** 53 - 1 }],
  ['refusals', 'sessionChannel', { t: 'controlUnavailable', reason: 'locked' }],
])('200 %s in 10 s show at most 10 notices', (_, channel, message) =>
  runWithDevice(async ({ companion, device, scheduler }) => {
    for (let index = 0; index < 200; index++) {
      sendValue(device.session.link[channel], message);
      await scheduler.advanceTimeAsync(50);
      await waitForEventLoop();
    }
    await scheduler.advanceTimeAsync(5_000);
    expect(companion.platform.prompts.notices.length).toBeLessThanOrEqual(10);
  }),
);
