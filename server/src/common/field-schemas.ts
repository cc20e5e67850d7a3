import { z } from 'zod';
import { countCodePoints, isStorableText } from './text.js';

export const MAX_PLACE_NAME_LENGTH = 200;

/** Reads less than a millimetre as 0, because PostgreSQL's arithmetic raises an error when a product underflows. */
function createDegreesSchema(maxDegrees: number) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => (Math.abs(degrees) < 1e-9 ? 0 : degrees));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);
export const countSchema = z.int().min(1).max(9999);

export const languageSchema = z.enum(['sv', 'en']).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

/** Checks the form alone, so that species added by a newer app release are accepted. */
export const speciesIdSchema = z
  .string()
  .max(100, { abort: true })
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const calendarDateSchema = z.iso.date().refine((date) => date >= '1900-01-01', 'must not be before 1900');

/** Yields the form of `Date.toISOString`, in which timestamps compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (/\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= '1970', 'must not be before 1970');

export function createTextSchema(maxCodePointCount: number) {
  // A code point is one or two UTF-16 units, so only lengths in between need counting.
  const isWithinLimit = (text: string) =>
    text.length <= maxCodePointCount ||
    (text.length <= 2 * maxCodePointCount && countCodePoints(text) <= maxCodePointCount);
  return z
    .string()
    .refine(isWithinLimit, { error: `must have at most ${maxCodePointCount} code points`, abort: true })
    .refine(isStorableText, 'must contain neither NUL nor a lone surrogate')
    .meta({ maxLength: maxCodePointCount });
}

/** Refuses an array that is too long before any of its items is validated. */
export function createBoundedArraySchema<Item extends z.ZodType>(itemSchema: Item, maxItemCount: number) {
  return z.preprocess(
    (value) => (Array.isArray(value) && value.length > maxItemCount ? value.slice(0, maxItemCount + 1) : value),
    z.array(itemSchema).max(maxItemCount),
  );
}

/** Parses decimal text. Unlike `z.coerce.number()`, it does not read an empty string as 0. */
export function createNumericTextSchema(numberSchema: z.ZodNumber) {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), numberSchema);
}
