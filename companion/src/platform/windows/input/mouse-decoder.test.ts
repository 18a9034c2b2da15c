import { getBoundingRectangle, type Point } from '@pc-mouse-control/protocol/geometry';
import fc from 'fast-check';
import { isPenOrTouchEvent, MouseDecoder } from './mouse-decoder';

const WM_MOUSEMOVE = 0x200;
const MONITORS = [
  { x: 0, y: 0, width: 2560, height: 1600 },
  { x: -1920, y: 0, width: 1920, height: 1080 },
];
const EDGE = { x: -1920, y: 300 };
const ANCHOR = { x: -960, y: 540 };

function createDecoder() {
  const system = { position: EDGE, tickCount: 1000, isButtonDown: false, clipBounds: getBoundingRectangle(MONITORS) };
  const sink = {
    handleLocalMotion: jest.fn(),
    handleCapturedMove: jest.fn(),
    handleButton: jest.fn(),
    handleScroll: jest.fn(),
  };
  const pointer = {
    getPosition: () => system.position,
    setPosition: (position: Point) => void (system.position = position),
    getMonitorBounds: () => MONITORS,
    getClipBounds: () => system.clipBounds,
    isButtonDown: () => system.isButtonDown,
    getTickCount: () => system.tickCount,
  };
  const decoder = new MouseDecoder(pointer, sink);
  const moveTo = (x: number, y: number, time = 2000) =>
    decoder.handleHookEvent(WM_MOUSEMOVE, { pt: { x, y }, mouseData: 0, time });
  const sendMessage = (message: number, highWord = 0) =>
    decoder.handleHookEvent(message, { pt: EDGE, mouseData: (highWord << 16) >>> 0, time: 2000 });
  return { system, sink, decoder, moveTo, sendMessage };
}

describe('local motion', () => {
  test('a point beyond the edge is clamped, and its delta is not', () => {
    const { sink, moveTo } = createDecoder();
    expect(moveTo(-1930, 302)).toBe('pass');
    expect(sink.handleLocalMotion).toHaveBeenCalledWith({
      position: { x: -1920, y: 302 },
      delta: { x: -10, y: 2 },
      isButtonHeld: false,
    });
  });

  test('a point in the gap of an L-shaped desktop goes to the nearest monitor', () => {
    const { sink, moveTo } = createDecoder();
    moveTo(-4, 1400);
    expect(sink.handleLocalMotion.mock.lastCall[0].position).toEqual({ x: 0, y: 1400 });
  });

  test('a pointer that an application confines does not reach the edge', () => {
    const { system, sink, moveTo } = createDecoder();
    system.clipBounds = { x: -1900, y: 0, width: 800, height: 600 };
    moveTo(-1950, 300);
    expect(sink.handleLocalMotion.mock.lastCall[0].position).toEqual({ x: -1900, y: 300 });
  });

  test('a button whose release the hook missed is not held', () => {
    const { system, sink, moveTo, sendMessage } = createDecoder();
    sendMessage(0x201);
    system.isButtonDown = true;
    moveTo(-1000, 300);
    system.isButtonDown = false;
    moveTo(-1001, 300);
    expect(sink.handleLocalMotion.mock.calls.map(([motion]) => motion.isButtonHeld)).toEqual([true, false]);
  });

  test("a delta starts from where this process's own input left the pointer", () => {
    const { decoder, sink, moveTo } = createDecoder();
    decoder.trackUnreportedEvent(WM_MOUSEMOVE, { pt: { x: 50, y: 50 }, mouseData: 0, time: 0 });
    moveTo(51, 50);
    expect(sink.handleLocalMotion.mock.calls.map(([motion]) => motion.delta)).toEqual([{ x: 1, y: 0 }]);
  });
});

describe('capture', () => {
  test("each delta is measured from the anchor at the centre of the pointer's monitor", () => {
    const { decoder, sink, moveTo } = createDecoder();
    expect(decoder.chooseAnchor()).toEqual(ANCHOR);
    expect(decoder.anchorPointer(ANCHOR)).toEqual(EDGE);
    expect([moveTo(-957, 540), moveTo(-957, 540)]).toEqual(['suppress', 'suppress']);
    expect(sink.handleCapturedMove.mock.calls).toEqual([
      [3, 0],
      [3, 0],
    ]);
  });

  test('a move that waited during the warp to the anchor is measured from the edge', () => {
    const { decoder, sink, moveTo } = createDecoder();
    decoder.anchorPointer(ANCHOR);
    moveTo(-1925, 301, 1000);
    expect(sink.handleCapturedMove).toHaveBeenCalledWith(-5, 1);
  });

  test('a waiting move is recognized when the tick count wraps', () => {
    const { system, decoder, sink, moveTo } = createDecoder();
    system.tickCount = 3;
    decoder.anchorPointer(ANCHOR);
    moveTo(-1925, 301, 0xfffffffa);
    expect(sink.handleCapturedMove).toHaveBeenCalledWith(-5, 1);
  });

  test('a later fast move towards the edge keeps its whole delta', () => {
    const { decoder, sink, moveTo } = createDecoder();
    decoder.anchorPointer(ANCHOR);
    moveTo(-1860, 540);
    expect(sink.handleCapturedMove).toHaveBeenCalledWith(-900, 0);
  });

  test('a pointer that another program moved causes no drift, and returns to the anchor', () => {
    const { system, decoder, sink, moveTo } = createDecoder();
    decoder.anchorPointer(ANCHOR);
    system.position = { x: 100, y: 100 };
    moveTo(102, 100);
    expect(sink.handleCapturedMove).toHaveBeenCalledWith(2, 0);
    expect(system.position).toEqual(ANCHOR);
  });

  test('a move that waited during the return does not throw the pointer to the anchor', () => {
    const { decoder, moveTo } = createDecoder();
    decoder.anchorPointer(ANCHOR);
    decoder.releasePointer(EDGE);
    expect([moveTo(-955, 540, 1000), moveTo(-1915, 300, 1000)]).toEqual(['suppress', 'pass']);
  });

  test('a reported warp is no motion', () => {
    const { decoder, sink, moveTo } = createDecoder();
    decoder.anchorPointer(ANCHOR);
    moveTo(ANCHOR.x, ANCHOR.y);
    decoder.releasePointer(EDGE);
    moveTo(EDGE.x, EDGE.y);
    expect(sink.handleCapturedMove).not.toHaveBeenCalled();
    expect(sink.handleLocalMotion).not.toHaveBeenCalled();
  });
});

test.each([
  ['down', 0x20a, -8, 1],
  ['right', 0x20e, 8, 0],
])('fifteen wheel deltas of 8 are one notch %s', (_name, message, wheelDelta, axisIndex) => {
  const { sink, sendMessage } = createDecoder();
  for (let count = 0; count < 15; count++) sendMessage(message, wheelDelta);
  expect(sink.handleScroll.mock.calls.reduce((sum, call) => sum + call[axisIndex], 0)).toBeCloseTo(1, 9);
});

test('the extra buttons are Back and Forward', () => {
  const { sink, sendMessage } = createDecoder();
  sendMessage(0x20b, 1);
  sendMessage(0x20c, 2);
  expect(sink.handleButton.mock.calls).toEqual([
    ['back', true],
    ['forward', false],
  ]);
});

test.each([
  ['a mouse', 0, false],
  ['a pen', 0xff515701, true],
  ['a touch screen', 0xff515780, true],
  ['a touch screen, sign-extended', 0xffffffffff515780n, true],
  ['another program', 0xffffffff, false],
])('pen and touch detection of the dwExtraInfo of %s', (_name, dwExtraInfo, expected) => {
  expect(isPenOrTouchEvent(dwExtraInfo)).toBe(expected);
});

test('captured moves add up exactly, wherever other programs put the pointer in between', () => {
  const createPoint = (min: number, max: number) =>
    fc.record({ x: fc.integer({ min, max }), y: fc.integer({ min, max }) });
  const step = fc.tuple(fc.option(createPoint(0, 1000)), createPoint(-300, 300));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { system, decoder, sink, moveTo } = createDecoder();
      decoder.anchorPointer(ANCHOR);
      const remainder = { x: 0, y: 0 };
      for (const [warpPosition, { x, y }] of steps) {
        system.position = warpPosition ?? system.position;
        expect(moveTo(system.position.x + x, system.position.y + y)).toBe('suppress');
        remainder.x += x;
        remainder.y += y;
      }
      for (const [dx, dy] of sink.handleCapturedMove.mock.calls) {
        remainder.x -= dx;
        remainder.y -= dy;
      }
      expect(remainder).toEqual({ x: 0, y: 0 });
    }),
    { seed: 1, numRuns: 300 },
  );
});
