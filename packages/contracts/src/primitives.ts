import * as z from 'zod';

import { createCustomIssue } from './errors';
import { LIMITS, type NumberRange } from './limits';

// PostgreSQL cannot store NUL or an unpaired surrogate. With the u flag, pairs do not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;
const DAY_MS = 86_400_000;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      createCustomIssue('invalid_character', 'must not contain NUL or an unpaired surrogate'),
    );
}

export function createDecimalSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export function createIntegerSchema(range: NumberRange): z.ZodNumber {
  return createDecimalSchema(range).int();
}

/** Accepts null or an omitted field and outputs null for both. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return z.nullable(schema).default(null);
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const tagSchema = createTextSchema(LIMITS.tagLength).min(1);
export const allergensSchema = z.array(tagSchema.toLowerCase()).max(LIMITS.tagCount);

/** A calendar date as `YYYY-MM-DD`. Values compare correctly as strings. */
export const calendarDateSchema = z.iso.date({ abort: true }).regex(SUPPORTED_YEAR_PATTERN);
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** An instant, normalized to UTC with milliseconds so that values compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(SUPPORTED_YEAR_PATTERN);
export type Timestamp = z.infer<typeof timestampSchema>;

function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(isIanaTimeZone, createCustomIssue('invalid_time_zone', 'must be an IANA time zone'));

export const pageQuerySchema = z.object({ cursor: createTextSchema(500).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Both dates are inclusive. */
export const dateRangeSchema = z
  .object({ fromDate: calendarDateSchema, toDate: calendarDateSchema })
  .refine(
    ({ fromDate, toDate }) =>
      fromDate <= toDate &&
      Date.parse(toDate) - Date.parse(fromDate) < LIMITS.rangeDayCount * DAY_MS,
    createCustomIssue(
      'invalid_range',
      `must end a range of 1 to ${LIMITS.rangeDayCount} days that starts at fromDate`,
      ['toDate'],
    ),
  );
export type DateRange = z.infer<typeof dateRangeSchema>;
