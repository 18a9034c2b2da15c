import { waitForDelay } from '@pc-mouse-control/protocol/scheduler';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { AUDIO_RETRY_DELAY_MS, AudioPipeline, PACKET_INPUT_BYTES } from './audio-pipeline';

/** The recorder delivers three quarters of a packet every 15 ms. */
function createFixture() {
  const scheduler = new FakeScheduler();
  const device = { isConnected: true, openCount: 0 };
  const reports = [];
  const pipeline = new AudioPipeline({
    scheduler,
    openRecorder() {
      if (!device.isConnected) throw new Error('no output');
      device.openCount++;
      return {
        async readSamples() {
          await waitForDelay(scheduler, 15);
          if (!device.isConnected) throw new Error('unplugged');
          return Buffer.alloc(0.75 * PACKET_INPUT_BYTES);
        },
        close: () => device.openCount--,
      };
    },
    openEncoder: async () => ({ encodeSamples: (samples) => samples, close() {} }),
    sendReport: (report) => reports.push(report),
  });
  return { scheduler, device, reports, pipeline };
}

test('reads of any size become whole packets with increasing timestamps', async () => {
  const { scheduler, reports, pipeline } = createFixture();
  pipeline.setEnabled(true);
  await scheduler.advanceTimeAsync(60);

  const packets = reports.filter(({ kind }) => kind === 'audio');
  expect(packets.map(({ payload }) => payload.length)).toEqual(Array(3).fill(PACKET_INPUT_BYTES));
  expect(packets.map(({ timestampUs }) => timestampUs)).toEqual([30_000, 50_000, 70_000]);
});

test('the recorder is open only while audio is on', async () => {
  const { scheduler, device, pipeline } = createFixture();
  for (const isEnabled of [true, false, true]) pipeline.setEnabled(isEnabled);
  await scheduler.advanceTimeAsync(100);
  expect(device.openCount).toBe(1);

  pipeline.setEnabled(false);
  await scheduler.advanceTimeAsync(100);
  expect(device.openCount).toBe(0);
});

test('an unplugged output is reported, and recording resumes when it returns', async () => {
  const { scheduler, device, reports, pipeline } = createFixture();
  pipeline.setEnabled(true);
  await scheduler.advanceTimeAsync(100);
  device.isConnected = false;
  await scheduler.advanceTimeAsync(100);
  expect(reports.at(-1)).toEqual({ kind: 'audioAvailability', isAvailable: false });

  device.isConnected = true;
  await scheduler.advanceTimeAsync(AUDIO_RETRY_DELAY_MS);
  expect(reports).toContainEqual({ kind: 'audioAvailability', isAvailable: true });
  expect(reports.at(-1).kind).toBe('audio');
  expect(device.openCount).toBe(1);
});
