import type { EditingKey } from './key-command';

/** `KeyEvent.KEYCODE_*`. */
export const KEY_CODES: Record<EditingKey | 'KeyZ', number> = {
  ArrowUp: 19,
  ArrowDown: 20,
  ArrowLeft: 21,
  ArrowRight: 22,
  KeyZ: 54,
  Tab: 61,
  Enter: 66,
  Backspace: 67,
  PageUp: 92,
  PageDown: 93,
  Delete: 112,
  Home: 122,
  End: 123,
};

/** `KeyEvent.META_SHIFT_ON | META_SHIFT_LEFT_ON`. */
export const META_SHIFT = 0x41;
/** `KeyEvent.META_CTRL_ON | META_CTRL_LEFT_ON`. */
export const META_CTRL = 0x3000;

// `EditorInfo`
export const IME_MASK_ACTION = 0xff;
export const IME_ACTION_UNSPECIFIED = 0;
export const IME_ACTION_NONE = 1;
export const IME_FLAG_NO_ENTER_ACTION = 0x40000000;

// `InputType`
export const TYPE_TEXT_FLAG_MULTI_LINE = 0x20000;
export const TYPE_MASK_CLASS_AND_VARIATION = 0xfff;
/** Text password, visible password, web password and number password, each with its class. */
export const PASSWORD_INPUT_TYPES = [0x81, 0x91, 0xe1, 0x12];
