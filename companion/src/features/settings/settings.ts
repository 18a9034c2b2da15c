import { MAX_CURSOR_SPEED, MIN_CURSOR_SPEED } from '@pc-mouse-control/protocol/limits';
import { createRangeField, deviceNameField } from '@pc-mouse-control/protocol/messages/fields';
import * as z from 'zod/mini';

export const MAX_PUSH_THROUGH_PX = 500;

export const settingsSchema = z.object({
  /** `null` selects the host name. */
  pcName: z.nullable(deviceNameField),
  /** An absolute path; `null` selects Downloads. */
  receiveDirectory: z.nullable(z.string().check(z.minLength(1))),
  /** How far the mouse must be pushed past the edge before it crosses. */
  pushThroughPx: createRangeField(0, MAX_PUSH_THROUGH_PX),
  isCornerGuardEnabled: z.boolean(),
  isFullScreenGuardEnabled: z.boolean(),
  /** Multiplies the moves that a joined PC sends. */
  cursorSpeed: createRangeField(MIN_CURSOR_SPEED, MAX_CURSOR_SPEED),
  isAutostartOfferAnswered: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  pcName: null,
  receiveDirectory: null,
  pushThroughPx: 0,
  isCornerGuardEnabled: true,
  isFullScreenGuardEnabled: true,
  cursorSpeed: 1,
  isAutostartOfferAnswered: false,
};
