import type { Modifier } from '@pc-mouse-control/protocol/messages/input';

export interface PhysicalKey {
  /** The W3C `KeyboardEvent.code`. */
  code: string;
  /** The set 1 scan code as Windows reports it, with `0xe0` in the high byte for an extended key. */
  scanCode: number;
  /** The Linux input event code. The X11 keycode is 8 higher. */
  evdevCode: number;
}

/** The keys of the original PC keyboard, in order from 1. Their scan codes and evdev codes are equal. */
const SEQUENTIAL_CODES = `
  Escape Digit1 Digit2 Digit3 Digit4 Digit5 Digit6 Digit7 Digit8 Digit9 Digit0 Minus Equal Backspace
  Tab KeyQ KeyW KeyE KeyR KeyT KeyY KeyU KeyI KeyO KeyP BracketLeft BracketRight Enter
  ControlLeft KeyA KeyS KeyD KeyF KeyG KeyH KeyJ KeyK KeyL Semicolon Quote Backquote
  ShiftLeft Backslash KeyZ KeyX KeyC KeyV KeyB KeyN KeyM Comma Period Slash ShiftRight
  NumpadMultiply AltLeft Space CapsLock F1 F2 F3 F4 F5 F6 F7 F8 F9 F10`
  .trim()
  .split(/\s+/);

const OTHER_KEYS: Record<string, [scanCode: number, evdevCode: number]> = {
  NumLock: [0xe045, 69],
  ScrollLock: [0x46, 70],
  Numpad7: [0x47, 71],
  Numpad8: [0x48, 72],
  Numpad9: [0x49, 73],
  NumpadSubtract: [0x4a, 74],
  Numpad4: [0x4b, 75],
  Numpad5: [0x4c, 76],
  Numpad6: [0x4d, 77],
  NumpadAdd: [0x4e, 78],
  Numpad1: [0x4f, 79],
  Numpad2: [0x50, 80],
  Numpad3: [0x51, 81],
  Numpad0: [0x52, 82],
  NumpadDecimal: [0x53, 83],
  IntlBackslash: [0x56, 86],
  F11: [0x57, 87],
  F12: [0x58, 88],
  IntlRo: [0x73, 89],
  Convert: [0x79, 92],
  KanaMode: [0x70, 93],
  NonConvert: [0x7b, 94],
  NumpadEnter: [0xe01c, 96],
  ControlRight: [0xe01d, 97],
  NumpadDivide: [0xe035, 98],
  PrintScreen: [0xe037, 99],
  AltRight: [0xe038, 100],
  Home: [0xe047, 102],
  ArrowUp: [0xe048, 103],
  PageUp: [0xe049, 104],
  ArrowLeft: [0xe04b, 105],
  ArrowRight: [0xe04d, 106],
  End: [0xe04f, 107],
  ArrowDown: [0xe050, 108],
  PageDown: [0xe051, 109],
  Insert: [0xe052, 110],
  Delete: [0xe053, 111],
  AudioVolumeMute: [0xe020, 113],
  AudioVolumeDown: [0xe02e, 114],
  AudioVolumeUp: [0xe030, 115],
  NumpadEqual: [0x59, 117],
  Pause: [0x45, 119],
  NumpadComma: [0x7e, 121],
  Lang1: [0x72, 122],
  Lang2: [0x71, 123],
  IntlYen: [0x7d, 124],
  MetaLeft: [0xe05b, 125],
  MetaRight: [0xe05c, 126],
  ContextMenu: [0xe05d, 127],
  BrowserBack: [0xe06a, 158],
  BrowserForward: [0xe069, 159],
  MediaTrackNext: [0xe019, 163],
  MediaPlayPause: [0xe022, 164],
  MediaTrackPrevious: [0xe010, 165],
  MediaStop: [0xe024, 166],
  BrowserHome: [0xe032, 172],
};

export const PHYSICAL_KEYS: readonly PhysicalKey[] = [
  ...SEQUENTIAL_CODES.map((code, index) => ({ code, scanCode: index + 1, evdevCode: index + 1 })),
  ...Object.entries(OTHER_KEYS).map(([code, [scanCode, evdevCode]]) => ({ code, scanCode, evdevCode })),
];

export const KEYS_BY_CODE = new Map(PHYSICAL_KEYS.map((key) => [key.code, key]));
export const KEYS_BY_SCAN_CODE = new Map(PHYSICAL_KEYS.map((key) => [key.scanCode, key]));
export const KEYS_BY_EVDEV_CODE = new Map(PHYSICAL_KEYS.map((key) => [key.evdevCode, key]));

/** The role of each modifier key in a layout without AltGr or remapped keys. */
export const DEFAULT_MODIFIERS_BY_CODE = new Map<string, Modifier>([
  ['ShiftLeft', 'shift'],
  ['ShiftRight', 'shift'],
  ['ControlLeft', 'ctrl'],
  ['ControlRight', 'ctrl'],
  ['AltLeft', 'alt'],
  ['AltRight', 'alt'],
  ['MetaLeft', 'meta'],
  ['MetaRight', 'meta'],
]);
