import { KEYS_BY_CODE, KEYS_BY_EVDEV_CODE, KEYS_BY_SCAN_CODE, PHYSICAL_KEYS } from './key-codes';

test('no two keys share a code', () => {
  for (const keys of [KEYS_BY_CODE, KEYS_BY_SCAN_CODE, KEYS_BY_EVDEV_CODE])
    expect(keys.size).toBe(PHYSICAL_KEYS.length);
});

test.each([
  ['KeyA', 0x1e, 30],
  ['Space', 0x39, 57],
  ['F10', 0x44, 68],
  ['ArrowLeft', 0xe04b, 105],
])('%s has scan code %i and evdev code %i', (code, scanCode, evdevCode) => {
  expect(KEYS_BY_CODE.get(code)).toEqual({ code, scanCode, evdevCode });
});
