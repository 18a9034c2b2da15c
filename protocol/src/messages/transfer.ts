import * as z from 'zod/mini';
import { countField, idField, textField } from './fields';

/** The `fileCancel` reason for a file whose source has changed, and which follows under a new `id`. */
export const REPLACED_REASON = 'replaced';

export const transferMessageSchemas = [
  z.object({ t: z.literal('text'), id: z.optional(idField), text: textField }),
  z.object({
    t: z.literal('fileStart'),
    id: idField,
    name: z.string(),
    size: countField,
    modifiedAt: z.optional(z.number()),
    offsetBytes: z.optional(countField),
  }),
  z.object({ t: z.literal('fileEnd'), sha256: z.string(), id: z.optional(idField) }),
  z.object({ t: z.literal('fileResult'), id: idField, isSuccess: z.boolean(), reason: z.optional(z.string()) }),
  z.object({ t: z.literal('fileCancel'), id: idField, reason: z.optional(z.string()) }),
  z.object({ t: z.literal('fileResume'), id: idField }),
  z.object({ t: z.literal('fileOffset'), id: idField, offsetBytes: countField }),
  z.object({ t: z.literal('fileRetry'), id: idField }),
  z.object({ t: z.literal('fileAck'), byteCount: countField, isPaced: z.boolean() }),
] as const;
