import { countField, idField, textField } from '@pc-mouse-control/protocol/messages/fields';
import * as z from 'zod/mini';

export const MAX_FILES_PER_COMMAND = 1_000;

const peerIdField = z.string().check(z.maxLength(256));
const keyField = z.string().check(z.regex(/^[\w-]{1,64}$/));

const windowFileSchema = z.object({
  /** Chosen by the window, which uploads the file when the companion requests this key. */
  key: keyField,
  name: z.string().check(z.minLength(1), z.maxLength(1_024)),
  sizeBytes: countField,
  modifiedAtMs: z.number(),
});

export const transferCommandSchemas = [
  z.object({
    type: z.literal('sendFiles'),
    peerId: peerIdField,
    /** Random for each page load, because the page's files end with it. */
    windowId: keyField,
    files: z.array(windowFileSchema).check(z.maxLength(MAX_FILES_PER_COMMAND)),
  }),
  z.object({ type: z.literal('reportUnreadableFile'), key: keyField }),
  z.object({ type: z.literal('sendText'), peerId: peerIdField, text: textField.check(z.minLength(1)) }),
  z.object({
    type: z.literal([
      'cancelTransfer',
      'retryTransfer',
      'removeTransfer',
      'showTransferInFolder',
      'copyTransferText',
      'openTransferLink',
    ]),
    id: idField,
  }),
  z.object({ type: z.literal(['cancelAllTransfers', 'retryAllTransfers', 'clearTransfers']) }),
] as const;

export type WindowFile = z.infer<typeof windowFileSchema>;
export type TransferCommand = z.infer<(typeof transferCommandSchemas)[number]>;
