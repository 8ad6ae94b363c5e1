import { itemContentSchema, type ItemContent, type Nutrition, type Slot } from '@sorrel/contracts';

interface SampleRecipe {
  title: string;
  portion: string;
  recipeServingCount?: number;
  /** Estimates for one portion. They are sample data, not clinical advice. */
  nutrition: Nutrition;
  allergens?: string[];
  ingredients: string[];
  instructions: string[];
}

export function createMeal(slot: Slot, recipe: SampleRecipe): ItemContent {
  const { nutrition, ingredients, instructions, recipeServingCount = 1, ...fields } = recipe;
  const bodyMd = [
    '## Ingredients',
    ingredients.map((ingredient) => `- ${ingredient}`).join('\n'),
    '## Instructions',
    instructions.map((instruction, index) => `${index + 1}. ${instruction}`).join('\n'),
  ].join('\n\n');
  const meal = { ...fields, ...nutrition, kind: 'meal', slot, recipeServingCount, bodyMd };
  return itemContentSchema.parse({ ...meal, order: 0 });
}
