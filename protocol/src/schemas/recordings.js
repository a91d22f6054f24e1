import {z} from 'zod';
import {idSchema, pageSizeSchema, timestampSchema} from './primitives.js';

/** `channelId` is null once the channel is deleted; `endedAt` is null while the file is written. */
export const recordingSchema = z.object({
  id: idSchema,
  channelId: idSchema.nullable(),
  channelName: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  durationMs: z.number(),
  sizeBytes: z.number(),
});

export const recordingQuerySchema = z.object({
  channelId: idSchema.optional(),
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
  limit: pageSizeSchema,
  offset: z.coerce.number().int().min(0).default(0),
});

/** The recorder's most recent fault; `resolved` is true once recording has resumed. */
export const recorderStatusSchema = z.object({
  fault: z
    .object({
      message: z.string(),
      occurredAt: timestampSchema,
      resolved: z.boolean(),
    })
    .nullable(),
});
