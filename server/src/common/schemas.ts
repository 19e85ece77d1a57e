import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed user text. PostgreSQL rejects NUL, and JSONB rejects unpaired surrogates. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'Text must be valid Unicode without NUL.');
}

/** A name that is shown on one line: runs of white space become one space. */
export function createNameSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength)
    .overwrite(name => name.replaceAll(/\s+/g, ' '))
    .refine(name => /[\p{L}\p{N}\p{P}\p{S}]/u.test(name), 'A name must have a visible character.');
}

/** A decimal query parameter. `z.coerce.number()` alone would read an empty string as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}
