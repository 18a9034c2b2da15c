import { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { FakeScheduler, flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { MemoryPc } from '@pc-mouse-control/protocol/testing/memory-pc';
import { createNanoEvents } from 'nanoevents';
import { randomBytes as getRandomBytes } from 'node:crypto';
import { FakeAudioPlayer, FakeVideoDecoder } from '../../../dev/fakes/fake-media';
import { RemoteViewStore } from './remote-view-store';

const FRAME_INTERVAL_MS = 40;
let scheduler, serverSession, messages, store, videoDecoder, audioPlayer, device, sequenceNumber;

beforeEach(async () => {
  scheduler = new FakeScheduler();
  const pc = new MemoryPc(scheduler);
  const secret = '33'.repeat(32);
  await pc.registry.saveDevice({ deviceId: 'phone', name: 'Pixel', kind: 'android', secret });
  const clientSession = new ClientSession({ connector: pc, scheduler, getRandomBytes });
  const credentials = { protocolVersion: 2, secret, certificateFingerprint: pc.presentedFingerprint };
  clientSession.connect({ deviceId: 'phone', address: pc.address, credentials });
  await flushMicrotasks();

  serverSession = pc.server.getSession('phone');
  messages = [];
  serverSession.events.on('message', (message) => messages.push(message));
  videoDecoder = new FakeVideoDecoder();
  audioPlayer = new FakeAudioPlayer();
  device = { events: createNanoEvents(), isInForeground: () => true };
  sequenceNumber = 0;
  store = new RemoteViewStore({ clientSession, scheduler, getRandomBytes, videoDecoder, audioPlayer, device });
  store.requestControl();
  await flushMicrotasks();
});

const findLastMessage = (type) => messages.findLast((message) => message.t === type);

async function answerRequest(type, requestId = findLastMessage('viewRequest').requestId) {
  serverSession.send({ t: type, requestId });
  await flushMicrotasks();
}

/** Streams 25 frames a second of 5,000 bytes each. */
async function streamVideo(seconds, { lostFramesPerSecond = 0, queueDelayMs = 0 } = {}) {
  for (let index = 0; index < seconds * 25; index++) {
    const timestampUs = Math.max(0, scheduler.getMonotonicMs() - 10 - queueDelayMs + 5_000) * 1000;
    const header = {
      t: 'videoFrame',
      sequenceNumber: sequenceNumber++,
      timestampUs,
      encodeDurationMs: 10,
      isKeyFrame: index === 0,
      widthPx: 1920,
      heightPx: 1080,
    };
    const isLost = index % 25 >= 10 && index % 25 < 10 + lostFramesPerSecond;
    if (!isLost) serverSession.channel.sendMedia(header, new Uint8Array(5_000));
    await scheduler.advanceTimeAsync(FRAME_INTERVAL_MS);
  }
}

test('a request times out after 60 s and is withdrawn', async () => {
  await scheduler.advanceTimeAsync(60_000);
  expect(store.approval).toBe('timedOut');
  expect(findLastMessage('viewStop')).toBeDefined();
});

test('a late approval starts nothing', async () => {
  store.stopView();
  await answerRequest('viewApproved');
  expect(store.isViewing).toBe(false);
});

test('the approval of an earlier request does not approve a new one', async () => {
  const { requestId } = findLastMessage('viewRequest');
  store.stopView();
  store.requestControl();
  await answerRequest('viewApproved', requestId);
  expect(store.approval).toBe('pending');
});

test('frames are not decoded before approval', async () => {
  await streamVideo(1);
  expect(videoDecoder.frames).toEqual([]);
});

test('no input is sent before approval', async () => {
  store.keyboard.pressKey('Enter');
  await flushMicrotasks();
  expect(findLastMessage('key')).toBeUndefined();
});

describe('while viewing', () => {
  beforeEach(() => answerRequest('viewApproved'));

  test('every frame is acknowledged', async () => {
    await streamVideo(1);
    expect(messages.filter(({ t }) => t === 'videoAck')).toHaveLength(25);
  });

  test('the statistics are measured from the frames', async () => {
    await streamVideo(2, { lostFramesPerSecond: 1 });
    expect(store.stats).toEqual({ latencyMs: 10, fps: 24, kbps: 960, lossPct: 4 });
  });

  test('frames that the decoder skips count as loss', async () => {
    const decodeFrame = videoDecoder.decodeFrame.bind(videoDecoder);
    videoDecoder.decodeFrame = (header, bytes) => header.sequenceNumber !== 3 && decodeFrame(header, bytes);
    await streamVideo(1);
    expect(store.stats.lossPct).toBe(4);
  });

  test('Auto keeps the level at 4% loss', async () => {
    await streamVideo(10, { lostFramesPerSecond: 1 });
    expect(store.activeQuality).toBe('high');
  });

  test('Auto steps down when latency exceeds 150 ms over 5 s', async () => {
    await streamVideo(1);
    await streamVideo(5, { queueDelayMs: 160 });
    expect(findLastMessage('viewConfig').quality).toBe('medium');
  });

  test('Auto steps up after 10 healthy seconds', async () => {
    await streamVideo(5, { lostFramesPerSecond: 2 });
    expect(store.activeQuality).toBe('medium');
    await streamVideo(10);
    expect(findLastMessage('viewConfig').quality).toBe('high');
  });

  test('a step up that the link could not carry doubles the wait', async () => {
    await streamVideo(5, { lostFramesPerSecond: 2 });
    await streamVideo(10);
    await streamVideo(5, { lostFramesPerSecond: 2 });
    await streamVideo(19);
    expect(store.activeQuality).toBe('medium');
  });

  test('a chosen quality holds under loss', async () => {
    store.setQuality('high');
    await streamVideo(6, { lostFramesPerSecond: 5 });
    expect(findLastMessage('viewConfig').quality).toBe('high');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with audioOn %s, %i packets are played', async (audioOn, expectedCount) => {
    store.setAudioOn(audioOn);
    serverSession.channel.sendMedia({ t: 'audioFrame', sequenceNumber: 0, timestampUs: 0 }, new Uint8Array(80));
    await flushMicrotasks();
    expect(audioPlayer.packets).toHaveLength(expectedCount);
  });

  test('a decoder reset requests a key frame', async () => {
    videoDecoder.events.emit('keyFrameNeeded');
    await flushMicrotasks();
    expect(findLastMessage('keyFrameRequest')).toBeDefined();
  });

  test('a decoder that never shows a frame ends the view with its reason', () => {
    for (let index = 0; index < 8; index++) videoDecoder.events.emit('keyFrameNeeded');
    expect(store).toMatchObject({ isViewing: false, endReason: 'decoderFailed', quality: 'low' });
  });

  test('the stream pauses in the background and resumes in front', async () => {
    for (const isInForeground of [false, true]) {
      device.isInForeground = () => isInForeground;
      device.events.emit('foregroundChange', isInForeground);
      await flushMicrotasks();
      expect(findLastMessage('viewConfig').isPaused).toBe(!isInForeground);
    }
  });

  test('a lost connection ends the view with its reason', async () => {
    serverSession.close();
    await flushMicrotasks();
    expect(store).toMatchObject({ isViewing: false, endReason: 'connectionLost' });
  });

  test('Stop on the PC ends the view and releases the decoder', async () => {
    await answerRequest('viewStop');
    expect(store.endReason).toBe('stoppedOnPc');
    expect(videoDecoder.releaseCount).toBe(1);
  });
});
