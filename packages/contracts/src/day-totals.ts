import * as z from 'zod';

import { targetsSchema } from './plans';
import { calendarDateSchema } from './primitives';

/** Null means that the day has no entry for the metric. */
const metricSchema = z.number().nullable();

const dayTotalsSchema = z.object({
  kcalEaten: metricSchema,
  kcalBurned: metricSchema,
  activityMin: metricSchema,
  stepCount: metricSchema,
  waterMl: metricSchema,
  sleepMin: metricSchema,
  weightKg: metricSchema,
  waistCm: metricSchema,
  bpSys: metricSchema,
  bpDia: metricSchema,
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

export const daySummarySchema = dayTotalsSchema.extend({
  date: calendarDateSchema,
  targets: targetsSchema,
});
export type DaySummary = z.infer<typeof daySummarySchema>;
