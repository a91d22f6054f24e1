import {z} from 'zod';
import {LIMITS} from '../limits.js';

export const countCharacters = text => Array.from(text).length;

// PostgreSQL text cannot hold U+0000, and UTF-8 cannot encode an unpaired surrogate.
const isStorableCharacter = character => {
  const codePoint = character.codePointAt(0);
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
};

// Normalization takes quadratic time on combining marks. Longer text exceeds every length limit.
const MAX_NORMALIZED_LENGTH = 4096;

/** Returns `text` in NFC, so that it is equal however a keyboard composes its characters. */
export const normalizeText = text =>
  text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize();

/** Adds a length limit in code points to `schema`. `label` names the field in error messages. */
export const limitText = (schema, label, maxLength) =>
  schema
    .refine(text => countCharacters(text) <= maxLength, {
      error: `${label} can have at most ${maxLength.toLocaleString('en-US')} characters`,
      abort: true,
    })
    .refine(text => Array.from(text).every(isStorableCharacter), {
      error: `${label} contains a character that cannot be stored`,
    });

/** A required name in any script, without surrounding whitespace. */
export const createNameSchema = (label, maxLength = LIMITS.maxNameLength) => {
  const error = `${label} is required`;
  return limitText(
    z.string({error}).trim().overwrite(normalizeText).min(1, {error}),
    label,
    maxLength,
  );
};

export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({offset: true});

const duckDbError = `Duck depth must be a number from ${LIMITS.minDuckDb} to ${LIMITS.maxDuckDb} dB`;

export const duckDbSchema = z
  .number({error: duckDbError})
  .min(LIMITS.minDuckDb)
  .max(LIMITS.maxDuckDb);

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(LIMITS.maxPageSize)
  .default(50);

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  reason: z.string().optional(),
});
