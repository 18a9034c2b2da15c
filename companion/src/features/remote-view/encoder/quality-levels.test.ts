import { getVideoSize, QUALITY_LEVELS } from './quality-levels';

test.each([
  ['high', [1920, 1080], [1920, 1080]],
  ['high', [1365, 767], [1364, 766]],
  ['high', [3840, 2160], [1920, 1080]],
  ['high', [1080, 1920], [1080, 1920]],
  ['high', [5120, 1440], [1920, 540]],
  ['medium', [2560, 1600], [1152, 720]],
  ['low', [1920, 1080], [960, 540]],
  ['low', [800, 500], [800, 500]],
] as const)('%s quality encodes %j as %j', (quality, [width, height], [expectedWidth, expectedHeight]) => {
  expect(getVideoSize({ width, height }, QUALITY_LEVELS[quality])).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
