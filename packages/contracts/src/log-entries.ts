import * as z from 'zod';

import {
  activeEnergyValuesSchema,
  activityValuesSchema,
  bodyValuesSchema,
  foodValuesSchema,
  sleepValuesSchema,
  stepsValuesSchema,
  waterValuesSchema,
} from './log-values';
import {
  calendarDateSchema,
  dateRangeSchema,
  defaultToNull,
  idSchema,
  noteSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';

export const logTypeSchema = z.enum([
  'food',
  'activity',
  'body',
  'water',
  'sleep',
  'steps',
  'active_energy',
]);
export type LogType = z.infer<typeof logTypeSchema>;

const logSourceSchema = z.enum(['manual', 'health', 'plan']);
export type LogSource = z.infer<typeof logSourceSchema>;

/** An instant with the calendar date and UTC offset that the device had at that instant. */
export const entryTimeSchema = z.object({
  at: timestampSchema,
  localDate: calendarDateSchema,
  /** Minutes east of UTC: -300 in New York in winter. */
  utcOffsetMinutes: z.int().min(-840).max(840),
});
export type EntryTime = z.infer<typeof entryTimeSchema>;

const entryFieldsSchema = entryTimeSchema.extend({
  source: logSourceSchema,
  planItemId: defaultToNull(idSchema),
  note: defaultToNull(noteSchema),
  updatedAt: timestampSchema,
  deletedAt: defaultToNull(timestampSchema),
});

export const logEntryInputSchema = z.discriminatedUnion('type', [
  entryFieldsSchema.extend({ type: z.literal('food'), values: foodValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('activity'), values: activityValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('body'), values: bodyValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('water'), values: waterValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('sleep'), values: sleepValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('steps'), values: stepsValuesSchema }),
  entryFieldsSchema.extend({ type: z.literal('active_energy'), values: activeEnergyValuesSchema }),
]);
export type LogEntryInput = z.infer<typeof logEntryInputSchema>;

export const logEntrySchema = logEntryInputSchema.and(
  z.object({ id: idSchema, externalId: defaultToNull(z.string()) }),
);
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogEntryOfType<Type extends LogType> = Extract<LogEntry, { type: Type }>;

export const logEntryQuerySchema = dateRangeSchema.safeExtend({
  ...pageQuerySchema.shape,
  type: logTypeSchema.optional(),
});
export type LogEntryQuery = z.infer<typeof logEntryQuerySchema>;
