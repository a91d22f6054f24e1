import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {
  idSchema,
  limitText,
  pageSizeSchema,
  timestampSchema,
} from './primitives.js';

const sequenceSchema = z.coerce.number().int().min(0);

/** A direct thread's id is the other user's id. */
export const threadReferenceSchema = z.object({
  threadKind: z.enum(['channel', 'direct']),
  threadId: idSchema,
});

/** The body is stored exactly as typed. */
export const messageBodySchema = limitText(
  z.string(),
  'A message',
  LIMITS.maxMessageLength,
).refine(body => body.trim() !== '', {error: 'Type a message first'});

export const messageInputSchema = threadReferenceSchema.extend({
  id: idSchema,
  body: messageBodySchema,
});

export const messageSchema = threadReferenceSchema.extend({
  id: idSchema,
  sequence: z.int(),
  senderId: idSchema.nullable(),
  senderName: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
  status: z.literal('sent'),
});

export const threadSchema = threadReferenceSchema.extend({
  name: z.string(),
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
});

export const messageQuerySchema = z.object({
  before: sequenceSchema.optional(),
  after: sequenceSchema.optional(),
  limit: pageSizeSchema,
});

export const readMarkerSchema = z.object({sequence: z.int().min(0)});
