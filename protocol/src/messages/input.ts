import * as z from 'zod/mini';
import { createRangeField, fractionField, idField, textField } from './fields';

const pixelDeltaField = createRangeField(-1e9, 1e9);
const notchDeltaField = createRangeField(-1e4, 1e4);
const crossingIdField = z.optional(z.union([z.int(), idField]));
const mouseButtonField = z.enum(['left', 'right', 'middle', 'back', 'forward']);
const modifierField = z.enum(['shift', 'ctrl', 'alt', 'meta']);
const controlUnavailableReasonField = z.enum(['serviceOff', 'locked', 'viewing', 'busy']);

export const inputMessageSchemas = [
  z.object({ t: z.literal('edgeEnter'), x: fractionField, y: fractionField, crossingId: crossingIdField }),
  z.object({
    t: z.literal('edgeLeave'),
    x: z.optional(fractionField),
    y: z.optional(fractionField),
    crossingId: crossingIdField,
  }),
  z.object({
    t: z.literal('controlUnavailable'),
    // An unknown reason must not drop the message: the PC has to regain the pointer.
    reason: z.catch(z.optional(controlUnavailableReasonField), undefined),
    crossingId: crossingIdField,
  }),
  z.object({ t: z.literal('move'), dx: pixelDeltaField, dy: pixelDeltaField }),
  z.object({ t: z.literal('moveTo'), x: fractionField, y: fractionField }),
  z.object({ t: z.literal('button'), b: mouseButtonField, down: z.boolean() }),
  z.object({ t: z.literal('scroll'), dy: notchDeltaField, dx: z.optional(notchDeltaField) }),
  z.object({
    t: z.literal('key'),
    code: z._default(z.string().check(z.maxLength(32)), ''),
    text: z._default(textField, ''),
    mods: z._default(z.array(modifierField).check(z.maxLength(4)), []),
    down: z.optional(z.boolean()),
  }),
  z.object({ t: z.literal('action'), a: z.enum(['back', 'home']) }),
] as const;

export type MouseButton = z.infer<typeof mouseButtonField>;
export type Modifier = z.infer<typeof modifierField>;
export type ControlUnavailableReason = z.infer<typeof controlUnavailableReasonField>;
