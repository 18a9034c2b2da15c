/** The key that a keypad key acts as when it carries no text, which is when the sender's Num Lock is off. */
export const KEYPAD_NAVIGATION_CODES = new Map([
  ['Numpad0', 'Insert'],
  ['Numpad1', 'End'],
  ['Numpad2', 'ArrowDown'],
  ['Numpad3', 'PageDown'],
  ['Numpad4', 'ArrowLeft'],
  ['Numpad5', ''],
  ['Numpad6', 'ArrowRight'],
  ['Numpad7', 'Home'],
  ['Numpad8', 'ArrowUp'],
  ['Numpad9', 'PageUp'],
  ['NumpadDecimal', 'Delete'],
]);
