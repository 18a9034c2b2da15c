import * as z from 'zod/mini';
import { EDGES } from '../geometry';
import { deviceKindField, deviceNameField, dimensionField, idField, textField } from './fields';

const MAX_LAYOUT_PEERS = 256;

const layoutPeerField = z.object({
  hostId: idField,
  name: deviceNameField,
  kind: deviceKindField,
  position: z.enum(EDGES),
});

export const sessionMessageSchemas = [
  z.object({
    t: z.literal('deviceInfo'),
    edge: z.enum(EDGES),
    widthPx: dimensionField,
    heightPx: dimensionField,
    isControlAvailable: z.boolean(),
    name: z.optional(deviceNameField),
  }),
  z.object({
    t: z.literal('layout'),
    edge: z.enum(EDGES),
    peers: z.array(layoutPeerField).check(z.maxLength(MAX_LAYOUT_PEERS)),
    name: z.optional(deviceNameField),
  }),
  z.object({ t: z.literal('ping'), id: z.optional(z.int()) }),
  z.object({ t: z.literal('pong'), id: z.optional(z.int()) }),
  z.object({ t: z.literal('clipboard'), text: textField }),
  z.object({ t: z.literal('clipboardRequest') }),
  z.object({ t: z.literal('clipboardRefused'), reason: z.enum(['empty', 'tooLarge']) }),
  z.object({ t: z.literal('clipboardCopy'), text: textField }),
] as const;

export type LayoutPeer = z.infer<typeof layoutPeerField>;
