import * as z from 'zod';

import { createCustomIssue } from './errors';
import { LIMITS, TARGET_RANGES } from './limits';
import { planItemSchema } from './plan-items';
import {
  calendarDateSchema,
  createDecimalSchema,
  createIntegerSchema,
  defaultToNull,
  noteSchema,
  timestampSchema,
} from './primitives';

export const targetsSchema = z.object({
  kcal: createIntegerSchema(TARGET_RANGES.kcal).default(1_800),
  steps: createIntegerSchema(TARGET_RANGES.steps).default(7_000),
  waterMl: createIntegerSchema(TARGET_RANGES.waterMl).default(2_000),
  sleepMin: createIntegerSchema(TARGET_RANGES.sleepMin).default(420),
  weightGoalKg: defaultToNull(createDecimalSchema(TARGET_RANGES.weightGoalKg)),
  proteinG: defaultToNull(createDecimalSchema(TARGET_RANGES.proteinG)),
  fiberG: defaultToNull(createDecimalSchema(TARGET_RANGES.fiberG)),
  calciumMg: defaultToNull(createDecimalSchema(TARGET_RANGES.calciumMg)),
});
export type Targets = z.infer<typeof targetsSchema>;

export const DEFAULT_TARGETS: Targets = targetsSchema.parse({});

/** Targets apply from `fromDate` until the next period starts. */
const targetPeriodSchema = z.object({
  fromDate: calendarDateSchema,
  targets: targetsSchema,
});
export type TargetPeriod = z.infer<typeof targetPeriodSchema>;

export const revisionInputSchema = z.object({ revision: z.int32().min(0) });
export type RevisionInput = z.infer<typeof revisionInputSchema>;

export const draftInputSchema = revisionInputSchema.extend({
  startDate: calendarDateSchema,
  targets: targetsSchema,
  items: z
    .array(planItemSchema)
    .max(LIMITS.planItemCount)
    .refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      createCustomIssue('duplicate_id', 'must have unique ids'),
    ),
  /** The `fromDate` of the loaded draft. It protects a date that recurs after westward travel. */
  fromDate: calendarDateSchema.optional(),
});
export type DraftInput = z.infer<typeof draftInputSchema>;

export const draftSchema = draftInputSchema.extend({
  /** The first date that `items` covers. */
  fromDate: calendarDateSchema,
  /** The first date that publishing now would change. Publishing drops earlier items. */
  effectiveFrom: calendarDateSchema,
  /** The date in the patient's time zone. */
  currentDate: calendarDateSchema,
  publishedVersion: z.int().nullable(),
  /** Null while the draft is an unsaved copy of the published plan. */
  savedAt: timestampSchema.nullable(),
  savedByName: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export const publishInputSchema = revisionInputSchema.extend({
  note: defaultToNull(noteSchema),
  /** Must be true when a meal or an alternative contains one of the patient's allergens. */
  isAllergenConflictAcknowledged: z.boolean().default(false),
});
export type PublishInput = z.infer<typeof publishInputSchema>;

export const versionParamSchema = z.coerce.number().pipe(z.int32().min(1));

export const planVersionSchema = z.object({
  version: z.int(),
  effectiveFrom: calendarDateSchema,
  publishedAt: timestampSchema,
  publishedByName: z.string(),
  note: z.string().nullable(),
});
export type PlanVersion = z.infer<typeof planVersionSchema>;

export const planVersionDetailSchema = planVersionSchema.extend({
  startDate: calendarDateSchema,
  targets: targetsSchema,
  items: z.array(planItemSchema),
  /** Null for version 1. */
  previousTargets: targetsSchema.nullable(),
  /** The items that this version replaced: the previous version's, from `effectiveFrom` on. */
  previousItems: z.array(planItemSchema),
});
export type PlanVersionDetail = z.infer<typeof planVersionDetailSchema>;

/** Each date's items and targets come from the version that serves that date. */
export const resolvedPlanSchema = z.object({
  /** Ascending. The first period may start before the requested dates. */
  targetPeriods: z.array(targetPeriodSchema),
  items: z.array(planItemSchema),
});
export type ResolvedPlan = z.infer<typeof resolvedPlanSchema>;

const planNoteSchema = planVersionSchema.extend({ note: z.string() });
export type PlanNote = z.infer<typeof planNoteSchema>;

/**
 * `items` replace the device's items from `fromDate` on. `targetPeriods` cover the whole history
 * window and replace all of the device's periods.
 */
export const planUpdateSchema = planVersionSchema.omit({ effectiveFrom: true }).extend({
  ...resolvedPlanSchema.shape,
  fromDate: calendarDateSchema,
  startDate: calendarDateSchema,
  /** The last date that has an item. */
  endDate: calendarDateSchema.nullable(),
  /** The notes of all versions after the cursor, oldest first. `note` is the latest version's. */
  notes: z.array(planNoteSchema),
});
export type PlanUpdate = z.infer<typeof planUpdateSchema>;
