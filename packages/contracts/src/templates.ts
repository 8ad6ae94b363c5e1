import * as z from 'zod';

import { LIMITS } from './limits';
import { itemContentSchema } from './plan-items';
import { revisionInputSchema } from './plans';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';

const templateItemSchema = itemContentSchema.extend({
  dayOffset: z.int().min(0).lt(LIMITS.templateDayCount),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

export const templateInputSchema = z.object({
  name: nameSchema,
  items: z.array(templateItemSchema).min(1).max(LIMITS.planItemCount),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

/** `revision` is the revision that the editor loaded, or 0 to create the template. */
export const templateSaveSchema = templateInputSchema.extend(revisionInputSchema.shape);
export type TemplateSave = z.infer<typeof templateSaveSchema>;

/** A template of several items is a `program`. A single motivation item counts as a `tip`. */
export const templateCategorySchema = z.enum(['meal', 'exercise', 'tip', 'program']);
export type TemplateCategory = z.infer<typeof templateCategorySchema>;

const templateOverviewSchema = z.object({
  category: templateCategorySchema,
  itemCount: z.int(),
  dayCount: z.int(),
  /** The allergens of all items and their alternatives. */
  allergens: z.array(z.string()),
  // These describe a single-item template and are null for a program.
  kcal: z.number().nullable(),
  proteinG: z.number().nullable(),
  durationMin: z.number().nullable(),
});
export type TemplateOverview = z.infer<typeof templateOverviewSchema>;

export const templateSummarySchema = templateOverviewSchema.extend({
  id: idSchema,
  name: z.string(),
  revision: z.int(),
  updatedAt: timestampSchema,
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

export const templateSchema = templateSummarySchema.extend({ items: z.array(templateItemSchema) });
export type Template = z.infer<typeof templateSchema>;

export const templateQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(LIMITS.nameLength).optional(),
  category: templateCategorySchema.optional(),
});
export type TemplateQuery = z.infer<typeof templateQuerySchema>;
