import {z} from 'zod';
import {REPLY_KEY_ID} from '../constants.js';
import {ClientEvent} from '../events.js';
import {LIMITS} from '../limits.js';
import {messageInputSchema} from './chat.js';
import {idSchema, limitText} from './primitives.js';

// The length is checked first, so that an oversized array is refused without visiting its items.
const keyIdsSchema = z
  .array(z.unknown())
  .max(LIMITS.maxKeysPerPanel + 1)
  .pipe(z.array(z.union([z.literal(REPLY_KEY_ID), idSchema])));

export const locationLabelSchema = limitText(
  z.string().trim(),
  'A location',
  LIMITS.maxLocationLabelLength,
).min(1, {error: 'Type a location first'});

export const clientEventSchemas = Object.freeze({
  [ClientEvent.TALK_START]: z.object({
    keyIds: keyIdsSchema.check(z.minLength(1)),
    panelVersion: z.int(),
    replyUserId: idSchema.nullish(),
  }),
  // `immediate` marks a safety closure, after which the relay forwards no trailing packet.
  [ClientEvent.TALK_STOP]: z.object({
    keyIds: keyIdsSchema,
    immediate: z.boolean().default(false),
  }),
  [ClientEvent.LISTEN_SET]: z.object({keyIds: keyIdsSchema}),
  [ClientEvent.CALL_SEND]: z.object({keyId: idSchema}),
  // A null `locationLabel` removes the label.
  [ClientEvent.PRESENCE_SET]: z.object({
    locationLabel: locationLabelSchema.nullable(),
  }),
  [ClientEvent.CHAT_SEND]: messageInputSchema,
  [ClientEvent.MEDIA_CONNECT]: z.object({}).nullish(),
  [ClientEvent.MEDIA_ANSWER]: z.object({sdp: z.string().min(1)}),
});
