import * as z from 'zod/mini';
import { countField } from '../messages/fields';
import { FILE_FAILURE_REASONS, FileError } from './file-system';

export const TRANSFER_FAILURE_REASONS = [
  ...FILE_FAILURE_REASONS,
  'hashMismatch',
  /** The stream was shorter or longer than the announced size. */
  'sizeMismatch',
  /** The source was modified while it was being read. */
  'sourceChanged',
  /** The sender refused `fileRetry`, because its user no longer offers the item. */
  'notOffered',
  /** The peer's protocol version has no `fileRetry`. */
  'retryUnsupported',
  'connectionLost',
  'expired',
  /** The only reason that accompanies the state `cancelled`. */
  'cancelledByPeer',
] as const;

export type TransferFailureReason = (typeof TRANSFER_FAILURE_REASONS)[number];

export const transferSchema = z.object({
  id: z.string(),
  /** The paired PC or device at the other end. */
  peerId: z.string(),
  /** The `id` in messages. The sender chooses it, and replaces it when the source changes. */
  wireId: z.string(),
  direction: z.enum(['send', 'receive']),
  kind: z.enum(['file', 'text']),
  /** The file's name, or the start of the text on one line. */
  name: z.string(),
  /** For a text, its length in UTF-16 units. */
  sizeBytes: countField,
  bytesDone: countField,
  /** `queued` also covers an interrupted transfer that continues with the next connection. */
  state: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  failureReason: z.nullable(z.enum(TRANSFER_FAILURE_REASONS)),
  /** The source of a sent file, or a received file once it is done. */
  localUri: z.nullable(z.string()),
  partialUri: z.nullable(z.string()),
  text: z.nullable(z.string()),
  modifiedAtMs: z.nullable(z.number()),
  createdAtMs: z.number(),
  /** The epoch time of the last change other than progress. */
  updatedAtMs: z.number(),
});

/** One row of the history. A change replaces the object. */
export type Transfer = Readonly<z.infer<typeof transferSchema>>;

/** What a list shows of a transfer. */
export interface TransferRow extends Omit<
  Transfer,
  'wireId' | 'localUri' | 'partialUri' | 'text' | 'modifiedAtMs' | 'updatedAtMs'
> {
  /** `null` unless the transfer is running and its rate has been measured. */
  readonly bytesPerSecond: number | null;
  /** The text, when it is one `http:` or `https:` URL. */
  readonly linkUrl: string | null;
}

export function isTransferActive({ state }: Pick<Transfer, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}

export function isTransferRetryable({ state }: Pick<Transfer, 'state'>): boolean {
  return state === 'failed' || state === 'cancelled';
}

export class TransferError extends Error {
  constructor(
    readonly reason: TransferFailureReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export function getTransferFailureReason(error: unknown): TransferFailureReason {
  return error instanceof FileError || error instanceof TransferError ? error.reason : 'ioError';
}

/** Maps a reason from the peer, which may be a newer version, to a known one. */
export function parseFailureReason(reason: string | undefined): TransferFailureReason {
  return TRANSFER_FAILURE_REASONS.find((knownReason) => knownReason === reason) ?? 'ioError';
}

/** For cleanup whose failure changes nothing about the outcome of a transfer. */
export function ignoreError(): void {}
