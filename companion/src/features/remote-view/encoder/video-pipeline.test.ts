import { waitForDelay } from '@pc-mouse-control/protocol/scheduler';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { QUALITY_LEVELS } from './quality-levels';
import { VideoPipeline } from './video-pipeline';

const DISPLAY_INTERVAL_MS = 1000 / 60;

/** A 60 Hz display, an encoder that fills its bitrate with each new image, and a link with an unlimited queue. */
function startSimulation({ level = QUALITY_LEVELS.high, megabitsPerSecond = 100, roundTripMs = 4, encodeMs = 8 } = {}) {
  const scheduler = new FakeScheduler();
  const state = { isAnimating: true, megabitsPerSecond, stalledUntilMs: 0, shownImageIndex: 0, liveImageCount: 0 };
  const frames = [];
  let readImageIndex = -1;
  let encoded = { imageIndex: -1 };
  let linkIdleAtMs = 0;

  async function readChangedImage() {
    for (;;) {
      const displayIndex = Math.floor(scheduler.getMonotonicMs() / DISPLAY_INTERVAL_MS);
      if (state.isAnimating) state.shownImageIndex = displayIndex;
      if (state.shownImageIndex !== readImageIndex) break;
      await waitForDelay(scheduler, (displayIndex + 1) * DISPLAY_INTERVAL_MS - scheduler.getMonotonicMs() + 0.01);
    }
    readImageIndex = state.shownImageIndex;
    state.liveImageCount++;
    return { index: readImageIndex, free: () => state.liveImageCount-- };
  }

  async function encodeImage(image, options) {
    const byteCount =
      image.index === encoded.imageIndex ? 50 : options.bitsPerSecond / options.level.maxFramesPerSecond / 8;
    encoded = { imageIndex: image.index, ...options };
    await waitForDelay(scheduler, encodeMs);
    return { payload: new Uint8Array(byteCount), isKeyFrame: options.isKeyFrameRequired, widthPx: 2, heightPx: 2 };
  }

  function sendFrame(header, payload) {
    const nowMs = scheduler.getMonotonicMs();
    linkIdleAtMs =
      Math.max(linkIdleAtMs, nowMs, state.stalledUntilMs) + (payload.length * 8) / state.megabitsPerSecond / 1000;
    frames.push({ ...header, ...encoded, sentAtMs: nowMs, linkDelayMs: linkIdleAtMs - nowMs });
    scheduler.scheduleTimeout(linkIdleAtMs + roundTripMs - nowMs, () =>
      pipeline.acknowledgeFrame(header.sequenceNumber),
    );
  }

  const pipeline = new VideoPipeline({ scheduler, grabber: { readChangedImage }, encodeImage, sendFrame }, level, 0);
  void pipeline.streamFrames();
  /** Returns the frames that were sent during `durationMs`. */
  async function runFor(durationMs) {
    const startIndex = frames.length;
    await scheduler.advanceTimeAsync(durationMs);
    return frames.slice(startIndex);
  }
  return { scheduler, pipeline, state, runFor };
}

function countMissingFrames(frames) {
  return frames.at(-1).sequenceNumber - frames[0].sequenceNumber + 1 - frames.length;
}

test('a fast link carries every image of a 60 Hz display', async () => {
  const frames = await startSimulation().runFor(2_000);

  expect(frames.map(({ imageIndex }) => imageIndex)).toEqual([...Array(120).keys()]);
  expect(countMissingFrames(frames)).toBe(0);
});

test('the frame rate cap leaves no gap in the sequence numbers', async () => {
  const frames = await startSimulation({ level: QUALITY_LEVELS.medium }).runFor(2_000);

  expect(frames.length).toBeGreaterThanOrEqual(60);
  expect(frames.length).toBeLessThanOrEqual(67);
  expect(countMissingFrames(frames)).toBe(0);
});

test('a slow encoder gets the newest image and leaves no gap', async () => {
  const frames = await startSimulation({ encodeMs: 50 }).runFor(2_000);

  expect(countMissingFrames(frames)).toBe(0);
  expect(Math.max(...frames.map(({ encodeDurationMs }) => encodeDurationMs))).toBeLessThan(
    50 + DISPLAY_INTERVAL_MS + 1,
  );
});

test('a static screen is refined briefly and then sends nothing', async () => {
  const { state, runFor } = startSimulation();
  await runFor(500);
  state.isAnimating = false;

  const refinements = await runFor(1_000);
  expect(refinements.length).toBeGreaterThan(0);
  expect(countMissingFrames(refinements)).toBe(0);
  expect(await runFor(10_000)).toEqual([]);
});

test('a key frame request is answered on a static screen', async () => {
  const { pipeline, state, runFor } = startSimulation();
  state.isAnimating = false;
  await runFor(2_000);
  pipeline.requestKeyFrame();

  expect(await runFor(20)).toMatchObject([{ isKeyFrame: true }]);
});

test('a new level applies at once on a static screen', async () => {
  const { pipeline, state, runFor } = startSimulation();
  state.isAnimating = false;
  await runFor(2_000);
  pipeline.setLevel(QUALITY_LEVELS.low);

  expect(await runFor(20)).toMatchObject([
    { level: QUALITY_LEVELS.low, bitsPerSecond: QUALITY_LEVELS.low.maxBitsPerSecond },
  ]);
});

test('a stalled link gets few frames, then a gap and the current image', async () => {
  const { scheduler, state, runFor } = startSimulation();
  await runFor(1_000);
  state.stalledUntilMs = scheduler.getMonotonicMs() + 3_000;

  const stalledFrames = await runFor(3_000);
  expect(stalledFrames.length).toBeLessThanOrEqual(7);
  const [nextFrame] = await runFor(100);
  expect(nextFrame.sequenceNumber - stalledFrames.at(-1).sequenceNumber).toBeGreaterThan(150);
  expect(nextFrame.imageIndex).toBeGreaterThanOrEqual(240);
  expect(state.liveImageCount).toBeLessThanOrEqual(2);
});

test('the last image of a congested period is still sent', async () => {
  const { scheduler, state, runFor } = startSimulation();
  state.stalledUntilMs = scheduler.getMonotonicMs() + 1_000;
  await runFor(500);
  state.isAnimating = false;

  expect((await runFor(1_000)).at(-1).imageIndex).toBe(state.shownImageIndex);
});

test('a brief stall does not lower the bitrate', async () => {
  const { scheduler, state, runFor } = startSimulation();
  await runFor(1_000);
  state.stalledUntilMs = scheduler.getMonotonicMs() + 400;

  expect(Math.min(...(await runFor(2_000)).map(({ bitsPerSecond }) => bitsPerSecond))).toBe(
    QUALITY_LEVELS.high.maxBitsPerSecond,
  );
});

test('a long round trip is not mistaken for congestion', async () => {
  const { runFor } = startSimulation({ roundTripMs: 200 });
  await runFor(1_000);

  const frames = await runFor(2_000);
  expect(frames).toHaveLength(120);
  expect(frames.at(-1).bitsPerSecond).toBe(QUALITY_LEVELS.high.maxBitsPerSecond);
});

test.each([1, 4, 10])(
  'on a %d Mbit/s link the bitrate settles near the capacity and delay does not build up',
  async (megabitsPerSecond) => {
    const { runFor } = startSimulation({ megabitsPerSecond });
    await runFor(8_000);

    const frames = await runFor(30_000);
    const meanBitsPerSecond = frames.reduce((sum, { bitsPerSecond }) => sum + bitsPerSecond, 0) / frames.length;
    expect(meanBitsPerSecond).toBeGreaterThan(0.75 * megabitsPerSecond * 1e6);
    expect(Math.max(...frames.map(({ linkDelayMs }) => linkDelayMs))).toBeLessThan(120);
    expect(countMissingFrames(frames) / frames.length).toBeLessThan(0.01);
  },
);

test('the bitrate recovers when the link does', async () => {
  const { state, runFor } = startSimulation({ megabitsPerSecond: 3 });
  await runFor(5_000);
  state.megabitsPerSecond = 100;

  expect((await runFor(12_000)).at(-1).bitsPerSecond).toBe(QUALITY_LEVELS.high.maxBitsPerSecond);
});

test('a capture error ends the stream', async () => {
  const grabber = { readChangedImage: () => Promise.reject(new Error('display lost')) };
  const dependencies = { scheduler: new FakeScheduler(), grabber, encodeImage: jest.fn(), sendFrame: jest.fn() };

  await expect(new VideoPipeline(dependencies, QUALITY_LEVELS.high, 0).streamFrames()).rejects.toThrow('display lost');
});
