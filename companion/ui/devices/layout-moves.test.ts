import { computeZones, createDefaultPlacement } from '../../src/features/layout/layout';
import { findArrowTarget, planDrop } from './layout-moves';

const monitors = [
  { id: 'main', name: 'Main', bounds: { x: 0, y: 0, width: 1920, height: 1080 }, scaleFactor: 1, isPrimary: true },
];

function createLayout(...deviceIds) {
  return {
    monitors,
    zones: computeZones(
      monitors,
      deviceIds.map((deviceId) => ({ deviceId, placement: createDefaultPlacement('right') })),
    ),
  };
}

function pressArrow(layout, deviceId, direction) {
  return computeZones(monitors, planDrop(layout, deviceId, findArrowTarget(layout, deviceId, direction)));
}

test.each(['left', 'top', 'bottom'])('an arrow moves a lone device to the %s edge', (direction) => {
  expect(pressArrow(createLayout('phone'), 'phone', direction)).toMatchObject([{ edge: direction }]);
});

test('an arrow that points outward moves nothing', () => {
  expect(findArrowTarget(createLayout('phone'), 'phone', 'right')).toBeNull();
});

test('an arrow along the edge swaps two neighbours', () => {
  expect(pressArrow(createLayout('phone', 'tablet'), 'tablet', 'top').map(({ deviceId }) => deviceId)).toEqual([
    'tablet',
    'phone',
  ]);
});

test('a drop between two devices with equal offsets lands between them', () => {
  const placements = planDrop(createLayout('a', 'b', 'c'), 'c', { x: 2000, y: 360 });
  expect(computeZones(monitors, placements).map(({ deviceId }) => deviceId)).toEqual(['a', 'c', 'b']);
});
