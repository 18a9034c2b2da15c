export const VK_BACK = 0x08;
export const VK_TAB = 0x09;
export const VK_RETURN = 0x0d;
export const VK_SHIFT = 0x10;
export const VK_CONTROL = 0x11;
export const VK_MENU = 0x12;
export const VK_PAUSE = 0x13;
export const VK_CAPITAL = 0x14;
export const VK_SPACE = 0x20;
export const VK_NUMLOCK = 0x90;
export const VK_LCONTROL = 0xa2;
export const VK_RMENU = 0xa5;
export const VK_PACKET = 0xe7;

export const LOCK_KEYS = [VK_CAPITAL, VK_NUMLOCK];

/**
 * The keys that their virtual key identifies better than their scan code: Windows flags the right Shift key as
 * extended, Pause shares its scan code with Num Lock, and keypad keys navigate while Num Lock is off.
 */
export const CODES_BY_VIRTUAL_KEY = new Map([
  [VK_PAUSE, 'Pause'],
  [0x21, 'PageUp'],
  [0x22, 'PageDown'],
  [0x23, 'End'],
  [0x24, 'Home'],
  [0x25, 'ArrowLeft'],
  [0x26, 'ArrowUp'],
  [0x27, 'ArrowRight'],
  [0x28, 'ArrowDown'],
  [0x2d, 'Insert'],
  [0x2e, 'Delete'],
  [0x5b, 'MetaLeft'],
  [0x5c, 'MetaRight'],
  [VK_NUMLOCK, 'NumLock'],
  [0xa0, 'ShiftLeft'],
  [0xa1, 'ShiftRight'],
  [VK_LCONTROL, 'ControlLeft'],
  [0xa3, 'ControlRight'],
  [0xa4, 'AltLeft'],
  [VK_RMENU, 'AltRight'],
]);

export const VIRTUAL_KEYS_BY_CODE = new Map([...CODES_BY_VIRTUAL_KEY].map(([virtualKey, code]) => [code, virtualKey]));
