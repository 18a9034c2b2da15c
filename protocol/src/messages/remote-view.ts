import * as z from 'zod/mini';
import { countField, deviceNameField, dimensionField, idField } from './fields';

const requestIdField = z.optional(idField);
const videoQualityField = z.enum(['low', 'medium', 'high']);
const viewDeniedReasonField = z.enum(['denied', 'timeout', 'busy']);
const viewStopReasonField = z.enum(['stoppedOnPc', 'captureFailed']);
const viewMonitorField = z.object({
  id: idField,
  name: deviceNameField,
  widthPx: dimensionField,
  heightPx: dimensionField,
});

export const remoteViewMessageSchemas = [
  z.object({ t: z.literal('viewRequest'), requestId: requestIdField }),
  z.object({ t: z.literal('viewApproved'), requestId: requestIdField }),
  z.object({
    t: z.literal('viewDenied'),
    requestId: requestIdField,
    reason: z.catch(z.optional(viewDeniedReasonField), undefined),
  }),
  z.object({
    t: z.literal('viewStop'),
    requestId: requestIdField,
    reason: z.catch(z.optional(viewStopReasonField), undefined),
  }),
  // The client resolves Auto to a level. While `isPaused`, the PC captures nothing and releases held input.
  z.object({
    t: z.literal('viewConfig'),
    quality: videoQualityField,
    audioOn: z.boolean(),
    monitorId: z.optional(z.nullable(idField)),
    isPaused: z.optional(z.boolean()),
  }),
  // Sent after `viewApproved` and on any change.
  z.object({
    t: z.literal('viewStatus'),
    monitors: z.array(viewMonitorField),
    monitorId: idField,
    videoState: z.enum(['streaming', 'screenLocked', 'restarting']),
    isAudioAvailable: z.boolean(),
  }),
  z.object({ t: z.literal('keyFrameRequest') }),
  z.object({
    t: z.literal('videoFrame'),
    sequenceNumber: countField,
    timestampUs: countField,
    isKeyFrame: z.boolean(),
    widthPx: dimensionField,
    heightPx: dimensionField,
    // Time from capture to send, on the PC's clock.
    encodeDurationMs: z.optional(z.number()),
  }),
  z.object({ t: z.literal('audioFrame'), sequenceNumber: countField, timestampUs: countField }),
  z.object({ t: z.literal('videoAck'), sequenceNumber: countField }),
] as const;

export type VideoQuality = z.infer<typeof videoQualityField>;
export type ViewDeniedReason = z.infer<typeof viewDeniedReasonField>;
export type ViewStopReason = z.infer<typeof viewStopReasonField>;
