// Values from the X11 core protocol (xproto.h).

export const NONE = 0;
export const CURRENT_TIME = 0;

export const EventType = {
  keyPress: 2,
  keyRelease: 3,
  buttonPress: 4,
  buttonRelease: 5,
  mapNotify: 19,
  configureNotify: 22,
  propertyNotify: 28,
  selectionClear: 29,
  selectionRequest: 30,
  selectionNotify: 31,
  clientMessage: 33,
  generic: 35,
} as const;

export const EventMask = {
  keyPress: 1 << 0,
  buttonPress: 1 << 2,
  buttonRelease: 1 << 3,
  structureNotify: 1 << 17,
  substructureNotify: 1 << 19,
  propertyChange: 1 << 22,
} as const;

export const WindowAttribute = { backgroundPixmap: 1 << 0, overrideRedirect: 1 << 9, eventMask: 1 << 11 } as const;
export const WindowClass = { inputOutput: 1, inputOnly: 2 } as const;

/** Mod1, Mod2 and Mod5 by the roles that xkeyboard-config gives them. */
export const ModifierMask = { shift: 1, lock: 2, control: 4, alt: 8, numLock: 16, level3: 128 } as const;

export const BUTTON_NUMBERS = { left: 1, middle: 2, right: 3, back: 8, forward: 9 } as const;
export const WHEEL_BUTTON_NUMBERS = { up: 4, down: 5, left: 6, right: 7 } as const;

/** XkbUseCoreKbd. A change to this keyboard's state or controls applies to all of its slave devices. */
export const CORE_KEYBOARD = 0x100;

/** The server creates these slave devices right after the core pointer and keyboard, so their ids are fixed. */
export const XTEST_DEVICE_IDS = { pointer: 4, keyboard: 5 } as const;
