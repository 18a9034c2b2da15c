import koffi from 'koffi';
import type { SecretProtector } from '../shell';
import { createWin32Error, kernel32, type Handle } from './win32';

const CRYPTPROTECT_UI_FORBIDDEN = 0x1;

koffi.struct('DATA_BLOB', { cbData: 'DWORD', pbData: 'uint8_t *' });

const crypt32 = koffi.load('crypt32.dll');
const PARAMETERS = '(const DATA_BLOB *, void *, const DATA_BLOB *, void *, void *, DWORD, _Out_ DATA_BLOB *)';
const CryptProtectData = crypt32.func(`BOOL __stdcall CryptProtectData${PARAMETERS}`);
const CryptUnprotectData = crypt32.func(`BOOL __stdcall CryptUnprotectData${PARAMETERS}`);
const LocalFree = kernel32.func('HANDLE __stdcall LocalFree(HANDLE)');

function transformBytes(transform: typeof CryptProtectData, bytes: Buffer): Buffer {
  const input = { cbData: bytes.length, pbData: bytes };
  const output: { cbData: number; pbData: Handle } = { cbData: 0, pbData: null };
  if (!transform(input, null, null, null, null, CRYPTPROTECT_UI_FORBIDDEN, output)) {
    throw createWin32Error(transform.info.name);
  }
  const result = Buffer.from(koffi.decode(output.pbData, 'uint8_t', output.cbData) as Uint8Array);
  LocalFree(output.pbData);
  return result;
}

/** Encrypts with the signed-in user's DPAPI key. The protected text is the DPAPI blob in base64. */
export const dpapiSecretProtector: SecretProtector = {
  protectSecret: (plaintext) => transformBytes(CryptProtectData, Buffer.from(plaintext)).toString('base64'),
  unprotectSecret: (protectedText) =>
    transformBytes(CryptUnprotectData, Buffer.from(protectedText, 'base64')).toString(),
};
