import { containsPoint, EDGES, type Edge } from '@pc-mouse-control/protocol/geometry';
import fc from 'fast-check';
import { createMonitor } from '../../../dev/fakes/fake-desktop';
import { getEntryFraction, getReturnPosition } from './crossing-geometry';
import { createEdgePoint, EDGE_AXES, findExposedSegments } from './edge-segments';
import { computeZones, createDefaultPlacement, getSegmentCenter, snapToEdge, type Placement } from './layout';

const primary = createMonitor('primary', { x: 0, y: 0, width: 1920, height: 1080 });
const left = createMonitor('left', { x: -1920, y: 0, width: 1920, height: 1080 });
const scaled = createMonitor('scaled', { x: 1920, y: -200, width: 2560, height: 1600 }, 1.5);
const belowLeft = createMonitor('belowLeft', { x: -1920, y: 1080, width: 1920, height: 1080 });

function getZone(monitors: (typeof primary)[], placement: Placement) {
  return computeZones(monitors, [{ deviceId: 'phone', placement }])[0]!;
}

test.each<[Edge, object]>([
  ['left', { boundary: 0, start: 0, end: 1080 }],
  ['right', { boundary: 1919, start: 0, end: 1080 }],
  ['top', { boundary: 0, start: 0, end: 1920 }],
  ['bottom', { boundary: 1079, start: 0, end: 1920 }],
])('a lone device covers the whole %s edge', (edge, expected) => {
  expect(getZone([primary], createDefaultPlacement(edge))).toMatchObject(expected);
});

test.each<[Edge, object, object]>([
  ['left', { x: 1, y: 0 }, { x: 1, y: 1079 }],
  ['right', { x: 0, y: 0 }, { x: 1918, y: 1079 }],
  ['top', { x: 0, y: 1 }, { x: 1919, y: 1 }],
  ['bottom', { x: 0, y: 0 }, { x: 1919, y: 1078 }],
])('the %s edge enters by the facing side and returns at the matching position', (edge, entry, returnPosition) => {
  const zone = getZone([primary], createDefaultPlacement(edge));
  const entryFraction = getEntryFraction(zone, createEdgePoint(edge, 0, zone.boundary));
  expect(entryFraction).toEqual(entry);
  expect(getReturnPosition(zone, entryFraction, { x: 1, y: 1 })).toEqual(returnPosition);
});

test('a new device goes to the outermost monitor on its side', () => {
  expect(getZone([primary, left], createDefaultPlacement('left'))).toMatchObject({
    monitorId: 'left',
    boundary: -1920,
  });
});

test('a new device prefers the primary monitor among equals', () => {
  expect(getZone([left, primary], createDefaultPlacement('top')).monitorId).toBe('primary');
});

test('half height of a 150% monitor with another origin enters at half height', () => {
  const zone = getZone([primary, scaled], createDefaultPlacement('right'));
  expect(getEntryFraction(zone, { x: 4479, y: 600 }).y).toBeCloseTo(0.5, 3);
});

test('a device can sit in the gap of L-shaped monitors', () => {
  const monitors = [primary, left, belowLeft];
  const zone = getZone(monitors, snapToEdge(monitors, { x: 100, y: 1800 }));
  expect(zone).toMatchObject({ monitorId: 'belowLeft', edge: 'right', boundary: -1, start: 1080, end: 2160 });
});

test('the offset selects between the segments above and below a shorter neighbour', () => {
  const getRange = (offset: number) => getZone([primary, scaled], { monitorId: 'scaled', edge: 'left', offset });
  expect(getRange(0)).toMatchObject({ start: -200, end: 0 });
  expect(getRange(1)).toMatchObject({ start: 1080, end: 1400 });
});

test('a device whose monitor is unplugged moves to a live one on the same side', () => {
  const zone = getZone([primary], { monitorId: 'left', edge: 'left', offset: 0.5 });
  expect(zone).toMatchObject({ monitorId: 'primary', edge: 'left' });
});

test('a device whose edge became a seam moves outward', () => {
  expect(getZone([primary, left], { monitorId: 'primary', edge: 'left', offset: 0.5 }).monitorId).toBe('left');
});

test('devices on one segment divide it in the order of their offsets', () => {
  const zones = computeZones(
    [primary],
    [
      { deviceId: 'lower', placement: { monitorId: 'primary', edge: 'right', offset: 0.6 } },
      { deviceId: 'upper', placement: createDefaultPlacement('right') },
    ],
  );
  expect(zones).toMatchObject([
    { deviceId: 'upper', start: 0, end: 540 },
    { deviceId: 'lower', start: 540, end: 1080 },
  ]);
});

test('mirrored monitors have one segment a side', () => {
  const mirror = createMonitor('mirror', { x: 0, y: 0, width: 1280, height: 720 });
  expect(findExposedSegments([mirror, primary]).map(({ monitorId }) => monitorId)).toEqual(Array(4).fill('primary'));
});

test('a sliver between misaligned monitors is not a segment', () => {
  const shifted = createMonitor('shifted', { x: 1920, y: 3, width: 1920, height: 1080 });
  expect(findExposedSegments([primary, shifted]).filter(({ edge }) => edge === 'right')).toHaveLength(1);
});

describe('for any monitors and placements', () => {
  const coordinate = fc.integer({ min: -6, max: 6 }).map((step) => step * 320);
  const length = fc.integer({ min: 2, max: 8 }).map((step) => step * 320);
  const monitorsArbitrary = fc
    .array(fc.record({ x: coordinate, y: coordinate, width: length, height: length }), { minLength: 1, maxLength: 4 })
    .map((rectangles) => rectangles.map((bounds, index) => createMonitor(`m${index}`, bounds)));
  const devicesArbitrary = fc
    .array(
      fc.record({
        monitorId: fc.constantFrom(null, 'm0', 'm1', 'm2', 'unplugged'),
        edge: fc.constantFrom(...EDGES),
        offset: fc.double({ min: 0, max: 1, noNaN: true }),
      }),
      { maxLength: 10 },
    )
    .map((placements) => placements.map((placement, index) => ({ deviceId: `d${index}`, placement })));

  function checkZones(
    assertZones: (zones: ReturnType<typeof computeZones>, monitors: (typeof primary)[], deviceCount: number) => void,
  ) {
    fc.assert(
      fc.property(monitorsArbitrary, devicesArbitrary, (monitors, devices) =>
        assertZones(computeZones(monitors, devices), monitors, devices.length),
      ),
      { seed: 6, numRuns: 500 },
    );
  }

  test('every device has a zone on a monitor with nothing behind it', () => {
    checkZones((zones, monitors, deviceCount) => {
      const isOnScreen = (point: { x: number; y: number }) =>
        monitors.some(({ bounds }) => containsPoint(bounds, point));
      expect(zones).toHaveLength(deviceCount);
      for (const { edge, start, end, boundary } of zones) {
        expect(end).toBeGreaterThan(start);
        for (const position of [start, end - 1]) {
          expect(isOnScreen(createEdgePoint(edge, position, boundary))).toBe(true);
          expect(isOnScreen(createEdgePoint(edge, position, boundary + EDGE_AXES[edge].outwardSign))).toBe(false);
        }
      }
    });
  });

  test('zones never overlap', () => {
    checkZones((zones) => {
      for (const zone of zones) {
        const collinearZones = zones.filter(({ edge, boundary }) => edge === zone.edge && boundary === zone.boundary);
        expect(collinearZones.filter(({ start, end }) => start < zone.end && end > zone.start)).toEqual([zone]);
      }
    });
  });

  test('snapping to the centre of a segment selects that segment', () => {
    checkZones((_zones, monitors) => {
      for (const segment of findExposedSegments(monitors)) {
        expect(getZone(monitors, snapToEdge(monitors, getSegmentCenter(segment)))).toMatchObject(segment);
      }
    });
  });
});
