import * as z from 'zod/mini';
import { countField, createHexField, deviceKindField, deviceNameField, idField } from './fields';

const keyField = createHexField(32);

export const handshakeMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('pairStart'), sessionId: createHexField(16), publicShare: keyField }),
  z.object({ t: z.literal('pairShare'), publicShare: keyField }),
  z.object({
    t: z.literal('pair'),
    deviceId: idField,
    deviceName: deviceNameField,
    kind: z.optional(deviceKindField),
    confirmationMac: z.optional(keyField),
    code: z.optional(z.string()),
  }),
  z.object({ t: z.literal('pairPending') }),
  z.object({
    t: z.literal('paired'),
    secret: z.string().check(z.minLength(1)),
    confirmationMac: z.optional(keyField),
    hostId: z.optional(idField),
    name: z.optional(deviceNameField),
  }),
  z.object({
    t: z.literal('pairError'),
    reason: z.enum(['badCode', 'expired', 'declined']),
    attemptsLeft: z.optional(countField),
    retryAfterMs: z.optional(countField),
  }),
  z.object({ t: z.literal('authStart'), deviceId: idField, nonce: keyField, channel: z.enum(['session', 'file']) }),
  z.object({ t: z.literal('authChallenge'), nonce: keyField }),
  z.object({ t: z.literal('authResponse'), mac: keyField }),
  z.object({ t: z.literal('authAccepted'), mac: keyField }),
  z.object({ t: z.literal('authRejected') }),
]);

export type HandshakeMessage = z.infer<typeof handshakeMessageSchema>;
