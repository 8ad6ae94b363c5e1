import * as z from 'zod';

import { createCustomIssue } from './errors';
import { VALUE_RANGES } from './limits';
import { slotSchema } from './plan-items';
import { createDecimalSchema, createIntegerSchema, idSchema, nameSchema } from './primitives';

const kcalSchema = createIntegerSchema(VALUE_RANGES.kcal);
const minutesSchema = createIntegerSchema(VALUE_RANGES.minutes);
const nutrientGramsSchema = createDecimalSchema(VALUE_RANGES.nutrientG).nullish();

export const foodValuesSchema = z.object({
  name: nameSchema,
  kcal: kcalSchema,
  // The snapshot of a planned meal. kcal and nutrients are already scaled by portionFactor.
  slot: slotSchema.nullish(),
  proteinG: nutrientGramsSchema,
  carbsG: nutrientGramsSchema,
  fatG: nutrientGramsSchema,
  fiberG: nutrientGramsSchema,
  calciumMg: createDecimalSchema(VALUE_RANGES.calciumMg).nullish(),
  /** An omitted value means 1, and 0 means skipped. */
  portionFactor: createDecimalSchema(VALUE_RANGES.portionFactor).nullish(),
  alternativeId: idSchema.nullish(),
});
export type FoodValues = z.infer<typeof foodValuesSchema>;

export const activityValuesSchema = z.object({
  name: nameSchema,
  minutes: minutesSchema,
  kcal: kcalSchema.nullish(),
});

export const bodyValuesSchema = z
  .object({
    weightKg: createDecimalSchema(VALUE_RANGES.weightKg).nullish(),
    waistCm: createDecimalSchema(VALUE_RANGES.waistCm).nullish(),
    bpSys: createIntegerSchema(VALUE_RANGES.bpSys).nullish(),
    bpDia: createIntegerSchema(VALUE_RANGES.bpDia).nullish(),
  })
  .refine(
    (values) => Object.values(values).some((value) => value != null),
    createCustomIssue('value_required', 'or another body value is required', ['weightKg']),
  )
  .refine(
    ({ bpSys, bpDia }) => bpSys != null || bpDia == null,
    createCustomIssue('pair_required', 'is required with bpDia', ['bpSys']),
  )
  .refine(
    ({ bpSys, bpDia }) => bpDia != null || bpSys == null,
    createCustomIssue('pair_required', 'is required with bpSys', ['bpDia']),
  )
  .refine(
    ({ bpSys, bpDia }) => bpSys == null || bpDia == null || bpSys > bpDia,
    createCustomIssue('not_above_diastolic', 'must be greater than bpDia', ['bpSys']),
  );
export type BodyValues = z.infer<typeof bodyValuesSchema>;

export const waterValuesSchema = z.object({ ml: createIntegerSchema(VALUE_RANGES.waterMl) });

export const sleepValuesSchema = z.object({
  minutes: minutesSchema,
  quality: createIntegerSchema(VALUE_RANGES.rating).nullish(),
});

export const stepsValuesSchema = z.object({ count: createIntegerSchema(VALUE_RANGES.stepCount) });

export const activeEnergyValuesSchema = z.object({ kcal: kcalSchema });
