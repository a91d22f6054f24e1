import {z} from 'zod';
import {createNameSchema, idSchema} from './primitives.js';

const channelKindSchema = z.enum(['partyline', 'program']);
const channelNameSchema = createNameSchema('Name');

export const channelSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: channelKindSchema,
  recording: z.boolean(),
});

/** A channel as administrators see one. `keyCount` counts the keys that target it. */
export const managedChannelSchema = channelSchema.extend({
  keyCount: z.int(),
  hasIngestToken: z.boolean(),
  hasSignal: z.boolean(),
});

export const channelCreateSchema = z.object({
  name: channelNameSchema,
  kind: channelKindSchema.default('partyline'),
  recording: z.boolean().default(false),
});

/** `kind` is fixed at creation, because the type of every key on the channel depends on it. */
export const channelUpdateSchema = z
  .strictObject({name: channelNameSchema, recording: z.boolean()})
  .partial();
