import * as z from 'zod';

import { LIMITS, VALUE_RANGES } from './limits';
import {
  allergensSchema,
  calendarDateSchema,
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  nameSchema,
} from './primitives';

const planItemKindSchema = z.enum(['meal', 'exercise', 'tip', 'motivation']);
export type PlanItemKind = z.infer<typeof planItemKindSchema>;

export const slotSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack', 'any']);
export type Slot = z.infer<typeof slotSchema>;

export const intensitySchema = z.enum(['low', 'moderate', 'high']);
export type Intensity = z.infer<typeof intensitySchema>;

const markdownSchema = createTextSchema(LIMITS.markdownLength);
const nutrientGramsSchema = defaultToNull(createDecimalSchema(VALUE_RANGES.nutrientG));

/** The values of one portion. Null means unknown, not zero. */
const nutritionSchema = z.object({
  kcal: defaultToNull(createIntegerSchema(VALUE_RANGES.kcal)),
  proteinG: nutrientGramsSchema,
  carbsG: nutrientGramsSchema,
  fatG: nutrientGramsSchema,
  fiberG: nutrientGramsSchema,
  calciumMg: defaultToNull(createDecimalSchema(VALUE_RANGES.calciumMg)),
});
export type Nutrition = z.infer<typeof nutritionSchema>;

/** The fields that a meal shares with its alternatives. */
const recipeSchema = nutritionSchema.extend({
  title: nameSchema,
  bodyMd: markdownSchema.default(''),
  portion: defaultToNull(createTextSchema(LIMITS.nameLength)),
  recipeServingCount: defaultToNull(createIntegerSchema(VALUE_RANGES.recipeServingCount)),
  allergens: allergensSchema.default([]),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const mealAlternativeSchema = recipeSchema.extend({ id: idSchema });
export type MealAlternative = z.infer<typeof mealAlternativeSchema>;

/** A plan or template item without its identity and day. */
export const itemContentSchema = recipeSchema.extend({
  kind: planItemKindSchema,
  slot: slotSchema,
  order: z.int().min(0).max(1_000_000),
  alternatives: z.array(mealAlternativeSchema).max(LIMITS.alternativeCount).default([]),
  exerciseType: defaultToNull(createTextSchema(LIMITS.nameLength)),
  durationMin: defaultToNull(createIntegerSchema(VALUE_RANGES.minutes)),
  intensity: defaultToNull(intensitySchema),
  videoUrl: defaultToNull(createTextSchema(LIMITS.urlLength).check(z.url({ protocol: /^https$/ }))),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

export const planItemSchema = itemContentSchema.extend({ id: idSchema, date: calendarDateSchema });
export type PlanItem = z.infer<typeof planItemSchema>;
