import { KEYS_BY_CODE, KEYS_BY_EVDEV_CODE } from '../../capture/key-codes';

/** An X keycode is the evdev code plus this. */
export const EVDEV_KEYCODE_OFFSET = 8;

/** Returns the W3C code of an X keycode, or `''`. */
export function convertKeycodeToCode(keycode: number): string {
  return KEYS_BY_EVDEV_CODE.get(keycode - EVDEV_KEYCODE_OFFSET)?.code ?? '';
}

export function convertCodeToKeycode(code: string): number | null {
  const key = KEYS_BY_CODE.get(code);
  return key === undefined ? null : key.evdevCode + EVDEV_KEYCODE_OFFSET;
}
