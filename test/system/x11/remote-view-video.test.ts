import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { HEARTBEAT_TIMEOUT_MS } from '../../../companion/src/features/remote-view/encoder-supervisor';
import { H264Decoder } from '../../support/media-decoder';
import { clickPromptButton } from './support/prompt-buttons';
import { showColorWindow } from '../../support/remote-viewer';
import { waitUntil } from '../../support/wait-until';
import { RemoteViewFixture } from './support/remote-view-fixture';

const SCREEN_SIZE = { width: 1365, height: 767 };
const RED = [230, 20, 20];
const GREEN = [20, 220, 40];
const BLUE = [30, 40, 235];
const BACKGROUND_POINT = { x: 100, y: 700 };

let fixture;
let viewer;
beforeEach(async () => {
  fixture = new RemoteViewFixture();
  await fixture.start(SCREEN_SIZE);
  viewer = fixture.viewer;
  await setBackground(BLUE);
});
afterEach(() => fixture.stop());

function setBackground(color) {
  return fixture.display.runTool('xsetroot', '-solid', `#${Buffer.from(color).toString('hex')}`);
}

function getEncoderProcessIds() {
  const { pid } = fixture.companion.process;
  return readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(Boolean).map(Number);
}

function waitUntilNoFrameArrives() {
  return waitUntil(async () => {
    const frameCount = viewer.frames.length;
    await waitForTimeout(1_500);
    expect(viewer.frames).toHaveLength(frameCount);
  }, 30_000);
}

test('Deny sends no frame and starts no encoder', async () => {
  viewer.store.requestControl();
  await clickPromptButton(fixture.display, 'deny');

  await waitUntil(() => expect(viewer.store.approval).toBe('denied'));
  expect(viewer.frames).toEqual([]);
  expect(getEncoderProcessIds()).toEqual([]);
});

test('an approved view shows an odd-sized desktop pixel for pixel in its true colours', async () => {
  await viewer.openView();
  showColorWindow(fixture.display, { x: 1000, y: 400, width: 200, height: 100 }, GREEN);
  showColorWindow(fixture.display, { x: 200, y: 200, width: 100, height: 100 }, RED);

  await viewer.waitForColor({ x: 250, y: 250 }, RED);
  await viewer.waitForColor({ x: 1196, y: 496 }, GREEN);
  await viewer.waitForColor({ x: 1204, y: 504 }, BLUE);
  expect(viewer.decodeFrames()).toMatchObject({ width: 1364, height: 766 });
  for (const gray of [0, 255]) {
    await setBackground([gray, gray, gray]);
    await viewer.waitForColor(BACKGROUND_POINT, [gray, gray, gray]);
  }
});

test('the pointer is visible, and its moves are sent although nothing else changes', async () => {
  await viewer.openView();
  await waitUntilNoFrameArrives();
  await fixture.display.warpPointer(300, 500);
  await waitUntil(() => expect(viewer.hasColor({ x: 300, y: 500 }, BLUE)).toBe(false));

  await fixture.display.warpPointer(600, 600);
  await viewer.waitForColor({ x: 300, y: 500 }, BLUE);
});

test('a static screen sends nothing, yet a reset decoder gets a key frame that decodes on its own', async () => {
  await viewer.openView();
  await waitUntilNoFrameArrives();
  const frameCount = viewer.frames.length;
  fixture.phone.platform.videoDecoder.events.emit('keyFrameNeeded');

  await waitUntil(() => expect(viewer.frames.length).toBeGreaterThan(frameCount));
  const { header, accessUnit } = viewer.frames[frameCount];
  expect(header.isKeyFrame).toBe(true);
  expect(new H264Decoder().decodePacket(accessUnit).width).toBe(header.widthPx);
});

test('a lower quality arrives as a smaller picture', async () => {
  await viewer.openView();
  viewer.store.setQuality('low');

  await waitUntil(() => expect(viewer.decodeFrames()).toMatchObject({ width: 960, height: 538 }));
  await viewer.waitForColor({ x: 50, y: 500 }, BLUE);
});

test('the monitor picker shows the chosen monitor, and a changed resolution is followed', async () => {
  const setRightMonitor = (geometry) => fixture.display.runTool('xrandr', '--setmonitor', 'right', geometry, 'none');
  await viewer.openView();
  showColorWindow(fixture.display, { x: 700, y: 100, width: 100, height: 100 }, RED);
  await setRightMonitor('640/170x480/127+700+100');
  await waitUntil(() => expect(viewer.store.status.monitors).toContainEqual(expect.objectContaining({ id: 'right' })));
  viewer.store.selectMonitor('right');
  await waitUntil(() => expect(viewer.decodeFrames()).toMatchObject({ width: 640, height: 480 }), 30_000);
  await viewer.waitForColor({ x: 10, y: 90 }, RED);

  await fixture.display.runTool('xrandr', '--delmonitor', 'right');
  await setRightMonitor('400/106x300/80+700+100');
  await waitUntil(() => expect(viewer.decodeFrames()).toMatchObject({ width: 400, height: 300 }), 30_000);
});

test('the view recovers from a killed encoder', async () => {
  await viewer.openView();
  process.kill(getEncoderProcessIds()[0], 'SIGKILL');
  await setBackground(RED);

  await viewer.waitForColor(BACKGROUND_POINT, RED);
  await waitUntil(() => expect(viewer.store).toMatchObject({ approval: 'approved', problem: null }));
});

test('the view recovers from a hung encoder', async () => {
  await viewer.openView();
  process.kill(getEncoderProcessIds()[0], 'SIGSTOP');
  await setBackground(RED);

  await viewer.waitForColor(BACKGROUND_POINT, RED);
  await waitUntil(() => expect(viewer.store).toMatchObject({ approval: 'approved', problem: null }));
});

test('a static screen keeps its encoder past the heartbeat timeout', async () => {
  await viewer.openView();
  const processIds = getEncoderProcessIds();
  await waitForTimeout(2 * HEARTBEAT_TIMEOUT_MS);

  expect(getEncoderProcessIds()).toEqual(processIds);
});

test('Stop on the indicator ends the view and the encoder', async () => {
  await viewer.openView();
  await clickPromptButton(fixture.display, 'stop');

  await waitUntil(() => expect(viewer.store.endReason).toBe('stoppedOnPc'));
  await waitUntil(() => expect(getEncoderProcessIds()).toEqual([]));
});

test('the encoder ends with a killed companion', async () => {
  await viewer.openView();
  const statusPath = `/proc/${getEncoderProcessIds()[0]}/status`;
  await fixture.companion.kill();

  await waitUntil(() =>
    expect(!existsSync(statusPath) || /State:\sZ/.test(readFileSync(statusPath, 'utf8'))).toBe(true),
  );
});
