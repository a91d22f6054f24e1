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

/** Only `name` and `recording` can change, but a channel can be sent back as received. */
export const channelUpdateSchema = managedChannelSchema
  .extend({name: channelNameSchema})
  .partial()
  .strict();
