import { advapi32, createWin32Error, decodeWideString, type Out } from './win32';

/** The predefined keys are sign-extended 32-bit values. */
export const HKEY_CURRENT_USER = 0x80000001 | 0;
export const HKEY_LOCAL_MACHINE = 0x80000002 | 0;

const ERROR_SUCCESS = 0;
const ERROR_FILE_NOT_FOUND = 2;
const REG_SZ = 1;
const RRF_RT_REG_SZ = 0x2;
const RRF_RT_ANY = 0xffff;
const MAX_VALUE_BYTES = 8192;

export interface RegistryValue {
  root: number;
  key: string;
  /** `''` selects the key's default value. */
  name: string;
}

const RegGetValueW = advapi32.func(
  'LONG __stdcall RegGetValueW(intptr_t, str16, str16, DWORD, _Out_ DWORD *, _Out_ void *, _Inout_ DWORD *)',
);
const RegSetKeyValueW = advapi32.func(
  'LONG __stdcall RegSetKeyValueW(intptr_t, str16, str16, DWORD, const void *, DWORD)',
);
const RegDeleteKeyValueW = advapi32.func('LONG __stdcall RegDeleteKeyValueW(intptr_t, str16, str16)');

/** Returns `null` for a value that is missing or unreadable. */
export function readRegistryBytes({ root, key, name }: RegistryValue, typeFlags = RRF_RT_ANY): Buffer | null {
  const bytes = Buffer.alloc(MAX_VALUE_BYTES);
  const byteCount: Out<number> = [bytes.length];
  const status: number = RegGetValueW(root, key, name, typeFlags, null, bytes, byteCount);
  return status === ERROR_SUCCESS ? bytes.subarray(0, byteCount[0]) : null;
}

/** Expands environment variables in a `REG_EXPAND_SZ` value. */
export function readRegistryString(value: RegistryValue): string | null {
  const bytes = readRegistryBytes(value, RRF_RT_REG_SZ);
  return bytes === null ? null : decodeWideString(bytes);
}

export function writeRegistryString({ root, key, name }: RegistryValue, text: string): void {
  const bytes = Buffer.from(`${text}\0`, 'utf16le');
  const status: number = RegSetKeyValueW(root, key, name, REG_SZ, bytes, bytes.length);
  if (status !== ERROR_SUCCESS) throw createWin32Error('RegSetKeyValueW', status);
}

/** A missing value is not an error. */
export function deleteRegistryValue({ root, key, name }: RegistryValue): void {
  const status: number = RegDeleteKeyValueW(root, key, name);
  if (status !== ERROR_SUCCESS && status !== ERROR_FILE_NOT_FOUND) throw createWin32Error('RegDeleteKeyValueW', status);
}
