import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import fc from 'fast-check';
import { GestureRecognizer } from './gesture-recognizer';
import { RemotePointer } from './remote-pointer';
import { Viewport } from './viewport';

const LEFT_CLICK = [true, false].map((down) => ({ t: 'button', b: 'left', down }));
const RIGHT_CLICK = [true, false].map((down) => ({ t: 'button', b: 'right', down }));
let scheduler, viewport, gestures, messages, isTrackpad;

// The picture is 400×250 dp, with bars of 275 dp above and below.
beforeEach(() => {
  scheduler = new FakeScheduler();
  viewport = new Viewport();
  viewport.setViewSize({ width: 400, height: 800 });
  viewport.setVideoSize({ width: 2560, height: 1600 });
  messages = [];
  isTrackpad = false;
  const pointer = new RemotePointer({
    viewport,
    scheduler,
    sendMessage: (message) => messages.push(message),
    isTrackpad: () => isTrackpad,
  });
  gestures = new GestureRecognizer(pointer, scheduler);
});

const touchAt = (...fingers) => gestures.updateTouches(fingers.map(([x, y]) => ({ x, y })));
const createMoveTo = (x, y) => ({ t: 'moveTo', x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });

function tapAt(x, y) {
  touchAt([x, y]);
  touchAt();
}

test('a tap clicks the touched point', () => {
  tapAt(100, 400);
  expect(messages).toEqual([createMoveTo(0.25, 0.5), ...LEFT_CLICK]);
});

test('a tap on the bars does nothing', () => {
  tapAt(100, 100);
  expect(messages).toEqual([]);
});

test('a tap lands on the touched point when zoomed 3× and panned', () => {
  viewport.zoomBy(3, { x: 200, y: 400 });
  viewport.panBy({ x: 100, y: 0 });
  tapAt(60, 100);
  expect(messages[0]).toEqual(createMoveTo(360 / 1200, 75 / 750));
});

test('both taps of a double tap click the same point', () => {
  tapAt(100, 400);
  tapAt(110, 405);
  expect(messages[3]).toEqual(messages[0]);
});

test('a slide moves the pointer with no button', () => {
  touchAt([100, 400]);
  touchAt([300, 400]);
  touchAt();
  expect(messages).toEqual([createMoveTo(0.75, 0.5)]);
});

test('a slide pans a zoomed picture', () => {
  viewport.zoomBy(2, { x: 200, y: 400 });
  touchAt([100, 400]);
  touchAt([150, 400]);
  expect([viewport.videoBounds.x, messages]).toEqual([-150, []]);
});

test('a hold is a right click', () => {
  touchAt([100, 400]);
  scheduler.advanceTime(500);
  touchAt();
  expect(messages.slice(1)).toEqual(RIGHT_CLICK);
});

test('a hold and a slide drag', () => {
  touchAt([100, 400]);
  scheduler.advanceTime(500);
  touchAt([300, 400]);
  touchAt();
  expect(messages).toEqual([createMoveTo(0.25, 0.5), LEFT_CLICK[0], createMoveTo(0.75, 0.5), LEFT_CLICK[1]]);
});

test('a two-finger tap is a right click', () => {
  touchAt([100, 400], [200, 400]);
  touchAt([200, 400]);
  touchAt();
  expect(messages.slice(1)).toEqual(RIGHT_CLICK);
});

test('a pinch zooms and sends nothing', () => {
  touchAt([150, 400], [250, 400]);
  touchAt([100, 400], [300, 400]);
  touchAt();
  expect([viewport.zoom, messages]).toEqual([2, []]);
});

test('zoom stays between 1× and 4×', () => {
  viewport.zoomBy(10, { x: 0, y: 0 });
  expect(viewport.zoom).toBe(4);
  viewport.zoomBy(0.01, { x: 0, y: 0 });
  expect(viewport.zoom).toBe(1);
});

test('two parallel fingers scroll and do not zoom', () => {
  touchAt([150, 400], [250, 400]);
  touchAt([148, 336], [252, 336]);
  expect(messages.at(-1)).toEqual({ t: 'scroll', dx: 0, dy: 2 });
  expect(viewport.zoom).toBe(1);
});

test('a trackpad moves by the slide and clicks where the pointer is', () => {
  isTrackpad = true;
  touchAt([20, 700]);
  touchAt([120, 700]);
  touchAt();
  tapAt(10, 10);
  expect(messages.slice(1)).toEqual([createMoveTo(0.75, 0.5), ...LEFT_CLICK]);
});

test('a zoomed picture follows the trackpad pointer', () => {
  isTrackpad = true;
  viewport.zoomBy(4, { x: 200, y: 400 });
  touchAt([0, 400]);
  touchAt([900, 400]);
  expect(viewport.videoBounds.x).toBe(-1200);
});

test('after any touches, lifting every finger leaves no button held and no position out of range', () => {
  const finger = fc.tuple(fc.nat(400), fc.nat(800));
  const step = fc.tuple(fc.array(finger, { maxLength: 3 }), fc.nat(600));
  fc.assert(
    fc.property(fc.array(step), fc.boolean(), (steps, isTrackpadMode) => {
      isTrackpad = isTrackpadMode;
      messages.length = 0;
      for (const [fingers, delayMs] of steps) {
        touchAt(...fingers);
        scheduler.advanceTime(delayMs);
      }
      touchAt();
      expect(messages.filter(({ down }) => down === true)).toHaveLength(
        messages.filter(({ down }) => down === false).length,
      );
      expect(messages.filter(({ t, x, y }) => t === 'moveTo' && !(x >= 0 && x <= 1 && y >= 0 && y <= 1))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
