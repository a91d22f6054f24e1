import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {userSummarySchema} from './accounts.js';
import {channelSchema} from './channels.js';
import {createNameSchema, idSchema} from './primitives.js';

const layoutSchema = z.enum(['dial', 'grid']);
const keyTypeSchema = z.enum(['channel', 'group', 'direct', 'program']);
const talkModeSchema = z.enum(['momentary', 'latching', 'both']);

const keySchema = z.object({
  id: idSchema,
  panelId: idSchema,
  position: z.int(),
  label: z.string(),
  type: keyTypeSchema,
  targetChannelIds: z.array(idSchema),
  targetUserId: idSchema.nullable(),
  targetUserIds: z.array(idSchema),
  talkMode: talkModeSchema,
  canTalk: z.boolean(),
  canListen: z.boolean(),
});

/** `channels` holds the keys' target channels; `users` holds the owner and the target users. */
export const panelSchema = z.object({
  id: idSchema,
  userId: idSchema,
  layout: layoutSchema,
  version: z.int(),
  keys: z.array(keySchema),
  channels: z.array(channelSchema),
  users: z.array(userSummarySchema),
});

const groupLimitMessage = `A group key can have at most ${LIMITS.maxTargetsPerGroupKey} targets`;

/** Returns `[field, message]` for the first rule of its type that `key` breaks, or null. */
const findKeyViolation = key => {
  const channelCount = key.targetChannelIds.length;
  const targetCount = channelCount + key.targetUserIds.length;
  if (key.type === 'direct') {
    return key.targetUserId && targetCount === 0
      ? null
      : [
          'targetUserId',
          'A direct key needs exactly one person and no channel',
        ];
  }
  if (key.targetUserId) {
    return [
      'targetUserId',
      'Only a direct key can have a single person as its target',
    ];
  }
  if (key.type === 'group') {
    if (targetCount === 0) {
      return [
        'targetChannelIds',
        'A group key needs at least one partyline or person',
      ];
    }
    return targetCount > LIMITS.maxTargetsPerGroupKey
      ? ['targetChannelIds', groupLimitMessage]
      : null;
  }
  if (channelCount !== 1 || targetCount !== 1) {
    const targetName = key.type === 'program' ? 'program feed' : 'partyline';
    return [
      'targetChannelIds',
      `A ${key.type} key needs exactly one ${targetName}`,
    ];
  }
  return key.type === 'program' && key.canTalk
    ? ['canTalk', 'Nobody can talk on a program key']
    : null;
};

const targetIdsSchema = z
  .array(idSchema)
  .max(LIMITS.maxTargetsPerGroupKey, {error: groupLimitMessage})
  .overwrite(ids => [...new Set(ids)])
  .default([]);

export const keyInputSchema = z
  .object({
    id: idSchema.optional(),
    label: createNameSchema('Label', LIMITS.maxKeyLabelLength),
    type: keyTypeSchema,
    targetChannelIds: targetIdsSchema,
    targetUserId: idSchema.nullable().default(null),
    targetUserIds: targetIdsSchema,
    talkMode: talkModeSchema.default('both'),
    canTalk: z.boolean().optional(),
    canListen: z.boolean().default(true),
  })
  .overwrite(key => ({...key, canTalk: key.canTalk ?? key.type !== 'program'}))
  .superRefine((key, context) => {
    const violation = findKeyViolation(key);
    if (violation) {
      const [field, message] = violation;
      context.addIssue({code: 'custom', path: [field], message});
    }
  });

/** With `version`, the update is refused if the stored panel has another version. */
export const panelUpdateSchema = z.object({
  layout: layoutSchema,
  version: z.int().optional(),
  keys: z.array(keyInputSchema).max(LIMITS.maxKeysPerPanel, {
    error: `A panel can have at most ${LIMITS.maxKeysPerPanel} keys`,
  }),
});

export const panelCopySchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1, {error: 'Choose at least one user'})
    .max(1000),
});
