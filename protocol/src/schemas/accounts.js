import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {
  createNameSchema,
  duckDbSchema,
  idSchema,
  limitText,
  normalizeText,
  timestampSchema,
} from './primitives.js';

const roleSchema = z.enum(['crew', 'talent', 'admin']);

export const usernameSchema = createNameSchema(
  'Username',
  LIMITS.maxUsernameLength,
).toLowerCase();

const createPasswordSchema = (minLength, error) =>
  limitText(
    z.string({error}).overwrite(normalizeText).min(minLength),
    'Password',
    LIMITS.maxPasswordLength,
  );

export const newPasswordSchema = createPasswordSchema(
  LIMITS.minPasswordLength,
  `Password needs at least ${LIMITS.minPasswordLength} characters`,
);

export const loginRequestSchema = z.object({
  username: usernameSchema,
  password: createPasswordSchema(1, 'Password is required'),
  client: z.enum(['app', 'console']).default('app'),
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(256),
});

export const userSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
});

const userSchema = userSummarySchema.extend({
  username: z.string(),
  disabled: z.boolean(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: timestampSchema,
  user: userSchema,
});

/** A user as administrators see one. A null `duckDb` selects the server's value. */
export const managedUserSchema = userSchema.extend({
  duckDb: z.number().nullable(),
  locationLabel: z.string(),
  lastSeenAt: timestampSchema.nullable(),
  keyCount: z.int(),
});

const userFieldsSchema = z.object({
  username: usernameSchema,
  displayName: createNameSchema('Display name'),
  password: newPasswordSchema,
  role: roleSchema,
  disabled: z.boolean(),
  duckDb: duckDbSchema.nullable(),
});

export const userCreateSchema = userFieldsSchema.extend({
  role: roleSchema.default('crew'),
  disabled: z.boolean().default(false),
  duckDb: duckDbSchema.nullable().default(null),
});

/** Read-only fields are ignored, so that a user can be sent back as received. */
export const userUpdateSchema = managedUserSchema
  .extend(userFieldsSchema.shape)
  .partial()
  .strict()
  .transform(({id, locationLabel, lastSeenAt, keyCount, ...fields}) => fields);
