import fc from 'fast-check';
import { startControlledPhone } from '../../../../dev/fakes/memory-phone';

const CENTER = { x: 540, y: 1200 };
const PRESS = { t: 'button', b: 'left', down: true };
const RELEASE = { t: 'button', b: 'left', down: false };

let phone;
let accessibility;

beforeEach(async () => {
  phone = await startControlledPhone();
  accessibility = phone.platform.accessibility;
});

afterEach(() => expect(accessibility.contractViolations).toEqual([]));

async function finishGestures() {
  await phone.advanceTime(3_000);
  return accessibility.touches;
}

function sumTravel(touches, axis) {
  return touches.reduce((total, { start, end }) => total + end[axis] - start[axis], 0);
}

describe('left button', () => {
  test('a release after 300 ms and 8 px is a tap at the cursor', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 8, dy: 0 });
    await phone.advanceTime(300);
    await phone.sendFromPc(RELEASE);

    expect(await finishGestures()).toEqual([{ kind: 'tap', start: { x: 548, y: 1200 }, end: { x: 548, y: 1200 } }]);
  });

  test.each([301, 450, 2_000])('a stationary hold of %i ms is a long press', async (heldMs) => {
    await phone.sendFromPc(PRESS);
    await phone.advanceTime(heldMs);
    expect(accessibility.isFingerDown).toBe(true);
    await phone.sendFromPc(RELEASE);

    expect(await finishGestures()).toEqual([{ kind: 'longPress', start: CENTER, end: CENTER }]);
  });

  test('a stationary hold of 301 ms is a long press with a long-press timeout of 1,500 ms', async () => {
    accessibility.longPressTimeoutMs = 1_500;
    await phone.sendFromPc(PRESS);
    await phone.advanceTime(301);
    await phone.sendFromPc(RELEASE);

    expect(await finishGestures()).toEqual([{ kind: 'longPress', start: CENTER, end: CENTER }]);
  });

  test('a move of 9 px puts the finger down at the press position', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 9, dy: 0 });

    expect(accessibility.strokes).toMatchObject([{ points: [CENTER], willContinue: true }]);
  });

  test('a slider follows before the button is released', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 200, dy: 0 });
    await phone.advanceTime(50);

    expect(accessibility.isFingerDown).toBe(true);
    expect(accessibility.strokes.at(-1).points.at(-1)).toEqual({ x: 740, y: 1200 });
  });

  test('moves during a stroke are coalesced, and the drag ends at the exact position', async () => {
    await phone.sendFromPc(PRESS);
    for (let moveIndex = 0; moveIndex < 200; moveIndex++) await phone.sendFromPc({ t: 'move', dx: 1, dy: 2 });
    await phone.sendFromPc(RELEASE);

    expect(await finishGestures()).toEqual([{ kind: 'swipe', start: CENTER, end: { x: 740, y: 1600 } }]);
    expect(accessibility.strokes).toHaveLength(2);
  });

  test('a double click is two taps at least 40 ms apart', async () => {
    const strokeTimesMs = [];
    accessibility.activity.on('stroke', () => strokeTimesMs.push(phone.scheduler.getMonotonicMs()));
    await phone.sendFromPc(PRESS, RELEASE, PRESS, RELEASE);

    expect((await finishGestures()).map(({ kind }) => kind)).toEqual(['tap', 'tap']);
    expect(strokeTimesMs[1] - strokeTimesMs[0] - accessibility.strokes[0].durationMs).toBeGreaterThanOrEqual(40);
  });

  test('a drag that a real touch cancels stays cancelled, and the next click works', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 100, dy: 0 });
    accessibility.cancelTouch();
    await phone.advanceTime(50);
    await phone.sendFromPc({ t: 'move', dx: 100, dy: 0 }, RELEASE, PRESS, RELEASE);

    expect(await finishGestures()).toMatchObject([{ kind: 'tap', start: { x: 740, y: 1200 } }]);
  });

  test('a press that is still held when control ends taps nothing', async () => {
    await phone.sendFromPc(PRESS, { t: 'edgeLeave' });

    expect(await finishGestures()).toEqual([]);
  });

  test('a disconnect lifts the finger of a drag', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 100, dy: 0 });
    await phone.advanceTime(50);
    phone.stores.session.disconnect();

    expect(await finishGestures()).toMatchObject([{ kind: 'swipe' }]);
    expect(accessibility.isFingerDown).toBe(false);
  });

  test('a rotation lifts the finger of a drag', async () => {
    await phone.sendFromPc(PRESS, { t: 'move', dx: 0, dy: 600 });
    await phone.advanceTime(50);
    phone.platform.device.rotateDisplay();
    await finishGestures();

    expect(accessibility.isFingerDown).toBe(false);
  });
});

describe('other buttons', () => {
  test.each([400, 1_500])('the right button is a long press with a long-press timeout of %i ms', async (timeoutMs) => {
    accessibility.longPressTimeoutMs = timeoutMs;
    await phone.sendFromPc({ ...PRESS, b: 'right' }, { ...RELEASE, b: 'right' });

    expect(await finishGestures()).toEqual([{ kind: 'longPress', start: CENTER, end: CENTER }]);
  });

  test.each([
    ['middle', ['home']],
    ['back', ['back']],
    ['forward', []],
  ])('the %s button performs %j', async (b, expectedActions) => {
    await phone.sendFromPc({ ...PRESS, b }, { ...RELEASE, b });

    expect(accessibility.globalActions).toEqual(expectedActions);
  });
});

describe('wheel', () => {
  test.each([1, 5, 10])('one notch at scroll speed %i swipes that many times 40 px', async (scrollSpeed) => {
    await phone.stores.settings.updateSettings({ scrollSpeed });
    await phone.sendFromPc({ t: 'scroll', dy: 1 });

    expect(await finishGestures()).toEqual([
      { kind: 'swipe', start: CENTER, end: { x: 539, y: 1200 - 40 * scrollSpeed } },
    ]);
  });

  test.each([
    ['y', { dy: 8 / 120 }],
    ['x', { dy: 0, dx: 8 / 120 }],
  ])('fifteen deltas of 8 equal one notch on the %s axis', async (axis, delta) => {
    for (let eventIndex = 0; eventIndex < 15; eventIndex++) {
      await phone.sendFromPc({ t: 'scroll', ...delta });
      await phone.advanceTime(20);
    }
    const touches = await finishGestures();

    expect(touches.map(({ kind }) => kind)).toEqual(['swipe']);
    expect(sumTravel(touches, axis)).toBe(-200);
  });

  test('a scroll below the touch slop touches nothing', async () => {
    await phone.sendFromPc({ t: 'scroll', dy: 0.1 });
    await finishGestures();

    expect(accessibility.strokes).toEqual([]);
  });

  test('the finger moves slowly by 1 px across the swipe before it lifts, so the content does not fling', async () => {
    await phone.sendFromPc({ t: 'scroll', dy: 2 });
    await finishGestures();

    expect(accessibility.strokes.at(-1)).toMatchObject({
      points: [
        { x: 540, y: 800 },
        { x: 539, y: 800 },
      ],
      durationMs: 100,
      willContinue: false,
    });
  });

  test('a scroll longer than the screen is split into swipes with the exact total', async () => {
    await phone.sendFromPc({ t: 'scroll', dy: 15 });

    expect(sumTravel(await finishGestures(), 'y')).toBe(-3_000);
  });

  test('a click after a scroll lands after the swipe', async () => {
    await phone.sendFromPc({ t: 'scroll', dy: 1 }, PRESS, RELEASE);

    expect((await finishGestures()).map(({ kind }) => kind)).toEqual(['swipe', 'tap']);
  });

  test('no wheel input, at any position, becomes a tap or starts in a system gesture area', async () => {
    const fraction = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1, noNaN: true }));
    const notches = fc.oneof(fc.double({ min: -0.3, max: 0.3, noNaN: true }), fc.integer({ min: -3, max: 3 }));
    const wheelEvents = fc.array(fc.record({ dx: notches, dy: notches, delayMs: fc.nat(250) }), { maxLength: 8 });
    const insetPx = 48 * 2.625;

    await fc.assert(
      fc.asyncProperty(fraction, fraction, wheelEvents, async (x, y, events) => {
        await phone.sendFromPc({ t: 'edgeEnter', x, y });
        for (const { dx, dy, delayMs } of events) {
          await phone.sendFromPc({ t: 'scroll', dx, dy });
          await phone.advanceTime(delayMs);
        }
        await phone.sendFromPc({ t: 'edgeLeave' });
        await phone.advanceTime(300);
        for (const { kind, start } of accessibility.touches.splice(0)) {
          expect(kind).toBe('swipe');
          expect(Math.min(start.x, start.y, 1079 - start.x, 2399 - start.y)).toBeGreaterThan(insetPx);
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
