import { clampNumber, clampPoint, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { MouseButton } from '@pc-mouse-control/protocol/messages/input';
import { randomInt } from 'node:crypto';
import { VK_NUMLOCK, VK_PAUSE, VK_RETURN, VK_SPACE, VK_TAB } from './virtual-keys';

export const WHEEL_DELTA = 120;
export const XBUTTON1 = 0x1;
export const XBUTTON2 = 0x2;
const MOUSEEVENTF_MOVE = 0x1;
const MOUSEEVENTF_LEFTDOWN = 0x2;
const MOUSEEVENTF_LEFTUP = 0x4;
const MOUSEEVENTF_RIGHTDOWN = 0x8;
const MOUSEEVENTF_RIGHTUP = 0x10;
const MOUSEEVENTF_MIDDLEDOWN = 0x20;
const MOUSEEVENTF_MIDDLEUP = 0x40;
const MOUSEEVENTF_XDOWN = 0x80;
const MOUSEEVENTF_XUP = 0x100;
const MOUSEEVENTF_WHEEL = 0x800;
const MOUSEEVENTF_HWHEEL = 0x1000;
const MOUSEEVENTF_VIRTUALDESK = 0x4000;
const MOUSEEVENTF_ABSOLUTE = 0x8000;
const KEYEVENTF_EXTENDEDKEY = 0x1;
const KEYEVENTF_KEYUP = 0x2;
const KEYEVENTF_UNICODE = 0x4;
const KEYEVENTF_SCANCODE = 0x8;
const ABSOLUTE_RANGE = 65_536;
/** A window message holds the wheel delta in 16 signed bits. */
const MAX_WHEEL_UNITS = 32_767;

export interface MouseRecord {
  dx?: number;
  dy?: number;
  mouseData?: number;
  dwFlags: number;
}

export interface KeyRecord {
  wVk: number;
  wScan: number;
  dwFlags: number;
}

/** The union of one `INPUT`. */
export type InputRecord = { mi: MouseRecord } | { ki: KeyRecord };

const BUTTON_RECORDS: Record<MouseButton, { downFlag: number; upFlag: number; mouseData: number }> = {
  left: { downFlag: MOUSEEVENTF_LEFTDOWN, upFlag: MOUSEEVENTF_LEFTUP, mouseData: 0 },
  right: { downFlag: MOUSEEVENTF_RIGHTDOWN, upFlag: MOUSEEVENTF_RIGHTUP, mouseData: 0 },
  middle: { downFlag: MOUSEEVENTF_MIDDLEDOWN, upFlag: MOUSEEVENTF_MIDDLEUP, mouseData: 0 },
  back: { downFlag: MOUSEEVENTF_XDOWN, upFlag: MOUSEEVENTF_XUP, mouseData: XBUTTON1 },
  forward: { downFlag: MOUSEEVENTF_XDOWN, upFlag: MOUSEEVENTF_XUP, mouseData: XBUTTON2 },
};
const SWAPPED_BUTTONS: Partial<Record<MouseButton, MouseButton>> = { left: 'right', right: 'left' };
/** Many controls ignore these characters unless they come from their keys. */
const CONTROL_CHARACTER_KEYS = new Map([
  ['\n', { virtualKey: VK_RETURN, scanCode: 0x1c }],
  ['\t', { virtualKey: VK_TAB, scanCode: 0x0f }],
]);
/** A lone space is a keystroke, which also presses a focused button or pauses a video. A packet does neither. */
const SPACE_KEY = { virtualKey: VK_SPACE, scanCode: 0x39 };

/** Returns a `dwExtraInfo` that identifies this process's input. Mouse events keep only its low 32 bits. */
export function createInjectionMarker(): number {
  return randomInt(2 ** 30, 2 ** 31);
}

/** Windows maps a normalized value to `floor(value * size / 65536)`, so the pixel's centre survives any rounding. */
function normalizeCoordinate(offset: number, size: number): number {
  return Math.floor(((offset + 0.5) * ABSOLUTE_RANGE) / size);
}

export function createMoveRecord(position: Point, virtualScreen: Rectangle): InputRecord {
  const { x, y } = clampPoint({ x: Math.round(position.x), y: Math.round(position.y) }, virtualScreen);
  return {
    mi: {
      dx: normalizeCoordinate(x - virtualScreen.x, virtualScreen.width),
      dy: normalizeCoordinate(y - virtualScreen.y, virtualScreen.height),
      dwFlags: MOUSEEVENTF_MOVE | MOUSEEVENTF_ABSOLUTE | MOUSEEVENTF_VIRTUALDESK,
    },
  };
}

/** `button` is a role: `left` is the primary button, also where Windows swaps the physical ones. */
export function createButtonRecord(button: MouseButton, isDown: boolean, areButtonsSwapped: boolean): InputRecord {
  const physicalButton = (areButtonsSwapped ? SWAPPED_BUTTONS[button] : undefined) ?? button;
  const { downFlag, upFlag, mouseData } = BUTTON_RECORDS[physicalButton];
  return { mi: { mouseData, dwFlags: isDown ? downFlag : upFlag } };
}

/** Converts notches to whole wheel units, and carries the fractions over to the next call. */
export class WheelAccumulator {
  private readonly remainder = { x: 0, y: 0 };

  /** `dx` and `dy` are positive right and down. */
  createRecords(dx: number, dy: number): InputRecord[] {
    return [
      { mouseData: -this.takeUnits('y', dy), dwFlags: MOUSEEVENTF_WHEEL },
      { mouseData: this.takeUnits('x', dx), dwFlags: MOUSEEVENTF_HWHEEL },
    ]
      .filter((record) => record.mouseData !== 0)
      .map((mi) => ({ mi }));
  }

  private takeUnits(axis: 'x' | 'y', notches: number): number {
    const total = this.remainder[axis] + notches * WHEEL_DELTA;
    const units = Math.round(total);
    this.remainder[axis] = total - units;
    return clampNumber(units, -MAX_WHEEL_UNITS, MAX_WHEEL_UNITS);
  }
}

/** `scanCode` has `0xe0` in its high byte for an extended key. */
export function createKeyRecord(virtualKey: number, scanCode: number, isDown: boolean): InputRecord {
  // Windows would resolve the scan code that Pause and Num Lock share to the wrong one of them.
  const scanCodeFlag = virtualKey === VK_PAUSE || virtualKey === VK_NUMLOCK ? 0 : KEYEVENTF_SCANCODE;
  const dwFlags = scanCodeFlag | (scanCode > 0xff ? KEYEVENTF_EXTENDEDKEY : 0) | (isDown ? 0 : KEYEVENTF_KEYUP);
  return { ki: { wVk: virtualKey, wScan: scanCode & 0xff, dwFlags } };
}

/** Returns a press and a release for each UTF-16 unit. */
export function createTextRecords(text: string): InputRecord[] {
  return text
    .replace(/\r\n?/g, '\n')
    .split('')
    .flatMap((unit): InputRecord[] => {
      const key = text === ' ' ? SPACE_KEY : CONTROL_CHARACTER_KEYS.get(unit);
      if (key) return [true, false].map((isDown) => createKeyRecord(key.virtualKey, key.scanCode, isDown));
      const wScan = unit.charCodeAt(0);
      return [0, KEYEVENTF_KEYUP].map((upFlag) => ({ ki: { wVk: 0, wScan, dwFlags: KEYEVENTF_UNICODE | upFlag } }));
    });
}
