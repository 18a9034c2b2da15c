import { PointerDevice } from './pointer-device';
import { parseRawEvent } from './xinput';

const SCREEN_SIZE = { width: 1920, height: 1080 };
const POINTER_EMULATED_FLAG = 1 << 16;
const WHEEL_AXES = [
  { axisNumber: 2, isVertical: false, increment: 120 },
  { axisNumber: 3, isVertical: true, increment: 120 },
];

/** Encodes an `xXIRawEvent` as XCB returns it, with zero as every unaccelerated value. */
function createRawEvent(valuesByAxis, flags = 0) {
  const entries = Object.entries(valuesByAxis);
  const event = Buffer.alloc(44 + 16 * entries.length);
  event.writeUInt16LE(2, 22);
  event.writeUInt32LE(flags, 24);
  entries.forEach(([axisNumber, value], index) => {
    event[36] |= 1 << Number(axisNumber);
    event.writeInt32LE(Math.floor(value), 44 + 8 * index);
    event.writeUInt32LE((value - Math.floor(value)) * 2 ** 32, 48 + 8 * index);
  });
  return parseRawEvent(event);
}

const createMouse = () => new PointerDevice({ absoluteRanges: new Map(), scrollAxes: WHEEL_AXES }, SCREEN_SIZE);

test('a relative move keeps its fraction and its axis', () => {
  expect(createMouse().readMove(createRawEvent({ 1: -1.25 }))).toEqual({ x: 0, y: -1.25 });
});

test('smooth scrolling is a fraction of a notch and no move', () => {
  const event = createRawEvent({ 2: -30, 3: 8 });
  expect(createMouse().readScroll(event)).toEqual({ x: -0.25, y: 8 / 120 });
  expect(createMouse().readMove(event)).toEqual({ x: 0, y: 0 });
});

test('smooth scrolling that the server derived from a wheel button is not counted twice', () => {
  expect(createMouse().readScroll(createRawEvent({ 3: 120 }, POINTER_EMULATED_FLAG))).toBeNull();
});

test('an absolute device moves by the distance from its last position', () => {
  const tablet = new PointerDevice({ absoluteRanges: new Map([[0, 32_000]]), scrollAxes: [] }, SCREEN_SIZE);
  expect(tablet.readMove(createRawEvent({ 0: 8_000 })).x).toBe(0);
  expect(tablet.readMove(createRawEvent({ 0: 16_000 })).x).toBe(480);
});
