import * as z from 'zod/mini';
import { deviceNameField, idField, portField } from './fields';

export const discoveryMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('probe'), v: z.int() }),
  z.object({ t: z.literal('hello'), v: z.literal([1, 2]), hostId: idField, name: deviceNameField, port: portField }),
]);

export type DiscoveryMessage = z.infer<typeof discoveryMessageSchema>;
