import * as z from 'zod/mini';
import { MAX_DEVICE_NAME_LENGTH, MAX_PORT, MAX_TEXT_LENGTH } from '../limits';

const MAX_ID_LENGTH = 128;
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;
const UNPAIRED_SURROGATES = /\p{Cs}/gu;

/** Returns a bounded single-line name without terminal escapes or text direction overrides. */
export function sanitizeDeviceName(name: string): string {
  const shortName = name.replace(CONTROL_CHARACTERS, ' ').trim().slice(0, MAX_DEVICE_NAME_LENGTH);
  // The cut can fall inside a surrogate pair or after a space.
  return shortName.replace(UNPAIRED_SURROGATES, '').trim();
}

export function createHexField(byteCount: number): z.ZodMiniString<string> {
  return z.string().check(z.regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`)));
}

export function createRangeField(minimum: number, maximum: number): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(minimum), z.lte(maximum));
}

export const idField = z.string().check(z.minLength(1), z.maxLength(MAX_ID_LENGTH));
export const deviceNameField = z.string().check(z.overwrite(sanitizeDeviceName), z.minLength(1));
export const deviceKindField = z.enum(['android', 'pc']);
export const textField = z.string().check(z.refine((text) => text.length <= MAX_TEXT_LENGTH));
export const countField = z.int().check(z.gte(0));
export const dimensionField = z.int().check(z.gte(1), z.lte(65_535));
export const portField = z.int().check(z.gte(1), z.lte(MAX_PORT));
export const fractionField = createRangeField(0, 1);

export type DeviceKind = z.infer<typeof deviceKindField>;
