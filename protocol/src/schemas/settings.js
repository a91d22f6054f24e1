import {z} from 'zod';
import {PRODUCT_ID} from '../constants.js';
import {createNameSchema, duckDbSchema} from './primitives.js';

export const serverInfoSchema = z.object({
  product: z.literal(PRODUCT_ID),
  name: z.string(),
  protocolVersion: z.int(),
});

export const serverSettingsSchema = z.object({
  name: createNameSchema('Server name'),
  duckDb: duckDbSchema,
});

export const serverSettingsUpdateSchema = serverSettingsSchema
  .partial()
  .strict();
