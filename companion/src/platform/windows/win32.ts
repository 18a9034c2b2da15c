import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';

/** A handle or another native pointer. koffi passes NULL as `null`. */
export type Handle = bigint | null;
/** A pointer-sized integer. koffi returns a `bigint` only above `Number.MAX_SAFE_INTEGER`. */
export type IntPtr = number | bigint;
/** An `_Out_` parameter. */
export type Out<Value> = [Value];

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const advapi32 = koffi.load('advapi32.dll');
export const kernel32 = koffi.load('kernel32.dll');
export const ole32 = koffi.load('ole32.dll');
export const shell32 = koffi.load('shell32.dll');
export const user32 = koffi.load('user32.dll');

koffi.alias('BOOL', 'int32_t');
koffi.alias('WORD', 'uint16_t');
koffi.alias('DWORD', 'uint32_t');
koffi.alias('UINT', 'uint32_t');
koffi.alias('LONG', 'int32_t');
koffi.alias('HANDLE', 'void *');
koffi.alias('HWND', 'void *');
koffi.alias('WPARAM', 'uintptr_t');
koffi.alias('LPARAM', 'intptr_t');
koffi.alias('LRESULT', 'intptr_t');
koffi.struct('POINT', { x: 'LONG', y: 'LONG' });
koffi.struct('RECT', { left: 'LONG', top: 'LONG', right: 'LONG', bottom: 'LONG' });
koffi.struct('GUID', { Data1: 'DWORD', Data2: 'WORD', Data3: 'WORD', Data4: koffi.array('uint8_t', 8) });

export const GetLastError: () => number = kernel32.func('DWORD __stdcall GetLastError()');
export const GetSystemMetrics: (index: number) => number = user32.func('int __stdcall GetSystemMetrics(int)');
export const GetModuleHandleW: (name: null) => Handle = kernel32.func('HANDLE __stdcall GetModuleHandleW(str16)');
const GetCursorPos: (point: Point) => number = user32.func('BOOL __stdcall GetCursorPos(_Out_ POINT *)');

/** Call it directly after the failed function, before another call replaces the thread's last error. */
export function createWin32Error(functionName: string, errorCode = GetLastError()): Error {
  return new Error(`${functionName} failed with errorCode ${errorCode}`);
}

/** Returns `null` while another desktop, such as the secure desktop, has the input. */
export function getCursorPosition(): Point | null {
  const position = { x: 0, y: 0 };
  return GetCursorPos(position) ? position : null;
}

export function createEmptyRect(): Rect {
  return { left: 0, top: 0, right: 0, bottom: 0 };
}

export function convertRect({ left, top, right, bottom }: Rect): Rectangle {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getLowWord(value: IntPtr): number {
  return Number(BigInt.asUintN(16, BigInt(value)));
}

export function getHighWord(value: IntPtr): number {
  return Number(BigInt.asUintN(16, BigInt(value) >> 16n));
}

/** Returns the text before the first NUL of a UTF-16 buffer. */
export function decodeWideString(buffer: Buffer): string {
  return buffer.toString('utf16le').split('\0', 1)[0] ?? '';
}

/** Reads a `WPARAM` or `LPARAM` that holds a handle or a pointer. */
export function convertToHandle(value: IntPtr): bigint {
  return BigInt.asUintN(koffi.sizeof('HANDLE') * 8, BigInt(value));
}
