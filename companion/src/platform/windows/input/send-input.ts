import koffi from 'koffi';
import { user32 } from '../win32';
import type { InputRecord } from './input-records';

const INPUT_MOUSE = 0;
const INPUT_KEYBOARD = 1;

const MOUSEINPUT = koffi.struct('MOUSEINPUT', {
  dx: 'LONG',
  dy: 'LONG',
  // A DWORD, but wheel deltas are signed.
  mouseData: 'LONG',
  dwFlags: 'DWORD',
  time: 'DWORD',
  dwExtraInfo: 'uintptr_t',
});
const KEYBDINPUT = koffi.struct('KEYBDINPUT', {
  wVk: 'WORD',
  wScan: 'WORD',
  dwFlags: 'DWORD',
  time: 'DWORD',
  dwExtraInfo: 'uintptr_t',
});
const INPUT = koffi.struct('INPUT', { type: 'DWORD', u: koffi.union({ mi: MOUSEINPUT, ki: KEYBDINPUT }) });

const SendInput = user32.func('UINT __stdcall SendInput(UINT, const INPUT *, int)');

/** Windows drops the input while an elevated window or the secure desktop has the focus, which is not an error. */
export function sendInput(records: InputRecord[], dwExtraInfo: number): void {
  if (records.length === 0) return;
  const inputs = records.map((record) =>
    'mi' in record
      ? { type: INPUT_MOUSE, u: { mi: { ...record.mi, dwExtraInfo } } }
      : { type: INPUT_KEYBOARD, u: { ki: { ...record.ki, dwExtraInfo } } },
  );
  SendInput(inputs.length, inputs, koffi.sizeof(INPUT));
}
