import * as z from 'zod/mini';
import { inputMessageSchemas } from './input';
import { remoteViewMessageSchemas } from './remote-view';
import { sessionMessageSchemas } from './session';
import { transferMessageSchemas } from './transfer';

/** Every JSON message that is valid after authentication. */
export const messageSchema = z.discriminatedUnion('t', [
  ...sessionMessageSchemas,
  ...inputMessageSchemas,
  ...transferMessageSchemas,
  ...remoteViewMessageSchemas,
]);

export type Message = z.infer<typeof messageSchema>;
export type MessageOfType<Type extends Message['t']> = Extract<Message, { t: Type }>;
export type MediaHeader = MessageOfType<'videoFrame' | 'audioFrame'>;
export type KeyMessage = MessageOfType<'key'>;
export type InputMessage = MessageOfType<'move' | 'button' | 'scroll' | 'key'>;

/** Returns `undefined` when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `null` when `value` does not match `schema`. */
export function parseWithSchema<Output>(schema: z.ZodMiniType<Output>, value: unknown): Output | null {
  return schema.safeParse(value).data ?? null;
}
