import { KEYS_BY_CODE } from '../../../../companion/src/platform/capture/key-codes';
import type { InputRecord } from '../../../../companion/src/platform/windows/input/input-records';

const KEYEVENTF_EXTENDEDKEY = 0x1;
const KEYEVENTF_KEYUP = 0x2;

export const MOUSE_FLAGS = {
  move: 0x1,
  leftDown: 0x2,
  leftUp: 0x4,
  rightDown: 0x8,
  rightUp: 0x10,
  middleDown: 0x20,
  middleUp: 0x40,
  extraDown: 0x80,
  extraUp: 0x100,
  wheel: 0x800,
  horizontalWheel: 0x1000,
};

/** The virtual keys of the US layout, besides letters and digits. */
export const VIRTUAL_KEYS: Record<string, number> = {
  Backspace: 0x08,
  Enter: 0x0d,
  Tab: 0x09,
  CapsLock: 0x14,
  Escape: 0x1b,
  Space: 0x20,
  ArrowLeft: 0x25,
  Numpad7: 0x67,
  NumLock: 0x90,
  ShiftLeft: 0xa0,
  ControlLeft: 0xa2,
  AltLeft: 0xa4,
  Semicolon: 0xba,
  Equal: 0xbb,
  Comma: 0xbc,
  Minus: 0xbd,
  Period: 0xbe,
  Slash: 0xbf,
  BracketLeft: 0xdb,
  BracketRight: 0xdd,
  Quote: 0xde,
};

/** Returns the records of one stroke of `WindowsDesktop.sendKeys`. */
export function createKeyRecords(stroke: string): InputRecord[] {
  const code = stroke.replace(/^[+-]/, '');
  const { scanCode } = KEYS_BY_CODE.get(code)!;
  const wVk = VIRTUAL_KEYS[code] ?? code.charCodeAt(code.length - 1);
  const dwFlags = scanCode > 0xff ? KEYEVENTF_EXTENDEDKEY : 0;
  const press = { ki: { wVk, wScan: scanCode & 0xff, dwFlags } };
  const release = { ki: { ...press.ki, dwFlags: dwFlags | KEYEVENTF_KEYUP } };
  return { '+': [press], '-': [release] }[stroke[0]!] ?? [press, release];
}

/** The characters of each US key, without and with Shift. */
const US_CHARACTERS: Record<string, string> = {
  ...Object.fromEntries(
    [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => [`Key${letter}`, letter.toLowerCase() + letter]),
  ),
  ...Object.fromEntries([...')!@#$%^&*('].map((symbol, digit) => [`Digit${digit}`, digit + symbol])),
  Space: ' ',
  Semicolon: ';:',
  Equal: '=+',
  Comma: ',<',
  Minus: '-_',
  Period: '.>',
  Slash: '/?',
  BracketLeft: '[{',
  BracketRight: ']}',
  Quote: `'"`,
};

/** Returns the strokes that type `text` on the US layout. */
export function createUsStrokes(text: string): string[] {
  return [...text].flatMap((character) => {
    const [code, characters] = Object.entries(US_CHARACTERS).find(([, candidates]) => candidates.includes(character))!;
    return characters[0] === character ? [code] : ['+ShiftLeft', code, '-ShiftLeft'];
  });
}
