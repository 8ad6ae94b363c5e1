import {
  itemContentSchema,
  LIMITS,
  mealAlternativeSchema,
  type ItemContent,
  type Recipe,
} from '@sorrel/contracts';
import { cleanRecipeMarkdown } from '@sorrel/domain';
import * as z from 'zod';

import { createNumberTextSchema, formatNumberText } from '../../../forms/number-text';

const fields = itemContentSchema.shape;

function createOptionalTextSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string> {
  return z
    .string()
    .transform<unknown>((text) => text.trim() || null)
    .pipe(schema);
}

// Inputs hold text. Each field converts its text, then applies the contract's rule.
const recipeFormSchema = z.object({
  title: fields.title,
  kcal: createNumberTextSchema(fields.kcal),
  proteinG: createNumberTextSchema(fields.proteinG),
  carbsG: createNumberTextSchema(fields.carbsG),
  fatG: createNumberTextSchema(fields.fatG),
  fiberG: createNumberTextSchema(fields.fiberG),
  calciumMg: createNumberTextSchema(fields.calciumMg),
  portion: createOptionalTextSchema(fields.portion),
  recipeServingCount: createNumberTextSchema(fields.recipeServingCount),
  allergens: fields.allergens.unwrap(),
  bodyMd: z.string().transform(cleanRecipeMarkdown).pipe(fields.bodyMd.unwrap()),
});
export type RecipeFormValues = z.input<typeof recipeFormSchema>;

export const itemFormSchema = recipeFormSchema.extend({
  slot: fields.slot,
  alternatives: z
    .array(recipeFormSchema.extend({ id: mealAlternativeSchema.shape.id }))
    .max(LIMITS.alternativeCount),
  exerciseType: createOptionalTextSchema(fields.exerciseType),
  durationMin: createNumberTextSchema(fields.durationMin),
  intensity: createOptionalTextSchema(fields.intensity),
  videoUrl: createOptionalTextSchema(fields.videoUrl),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;

export function getRecipeFormValues(recipe: Partial<Recipe>): RecipeFormValues {
  return {
    title: recipe.title ?? '',
    kcal: formatNumberText(recipe.kcal),
    proteinG: formatNumberText(recipe.proteinG),
    carbsG: formatNumberText(recipe.carbsG),
    fatG: formatNumberText(recipe.fatG),
    fiberG: formatNumberText(recipe.fiberG),
    calciumMg: formatNumberText(recipe.calciumMg),
    portion: recipe.portion ?? '',
    recipeServingCount: formatNumberText(recipe.recipeServingCount),
    allergens: recipe.allergens ?? [],
    bodyMd: recipe.bodyMd ?? '',
  };
}

export function getItemFormValues(
  item: Partial<ItemContent> & Pick<ItemContent, 'slot'>,
): ItemFormValues {
  return {
    ...getRecipeFormValues(item),
    slot: item.slot,
    alternatives: (item.alternatives ?? []).map((alternative) => ({
      ...getRecipeFormValues(alternative),
      id: alternative.id,
    })),
    exerciseType: item.exerciseType ?? '',
    durationMin: formatNumberText(item.durationMin),
    intensity: item.intensity ?? '',
    videoUrl: item.videoUrl ?? '',
  };
}
