import { utf8ToBytes } from '@noble/hashes/utils.js';

/** File systems allow 255; the rest is for a duplicate's number and the prefix of a pending file on Android. */
const MAX_NAME_BYTES = 220;
const MAX_EXTENSION_LENGTH = 16;
const FALLBACK_NAME = 'file';
/** What Windows forbids, unpaired surrogates, and the text direction marks that can disguise an extension. */
const UNSAFE_CHARACTERS = /[<>:"|?*\p{Cc}\p{Cs}\u2028\u2029\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;

function splitExtension(name: string): { stem: string; extension: string } {
  const dotIndex = name.lastIndexOf('.');
  if (dotIndex <= 0 || name.length - dotIndex > MAX_EXTENSION_LENGTH) return { stem: name, extension: '' };
  return { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}

function truncateUtf8(text: string, maxByteCount: number): string {
  if (utf8ToBytes(text).length <= maxByteCount) return text;
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += utf8ToBytes(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Turns a peer's label into one visible path component that is valid on Windows, Linux and Android. */
export function sanitizeFileName(label: string): string {
  const baseName = label.slice(Math.max(label.lastIndexOf('/'), label.lastIndexOf('\\')) + 1);
  const { stem, extension } = splitExtension(baseName.replace(UNSAFE_CHARACTERS, '_').trim());
  const name = (truncateUtf8(stem, MAX_NAME_BYTES - 1 - utf8ToBytes(extension).length) + extension).replace(
    /[.\s]+$/,
    '',
  );
  if (name === '') return FALLBACK_NAME;
  // A leading dot would hide the file, or make it a program's configuration.
  return name.startsWith('.') || WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}

/** Returns `a (1).pdf` for `a.pdf` and `duplicateIndex` 1, and `name` itself for 0. */
export function getDuplicateName(name: string, duplicateIndex: number): string {
  if (duplicateIndex === 0) return name;
  const { stem, extension } = splitExtension(name);
  return `${stem} (${duplicateIndex})${extension}`;
}
