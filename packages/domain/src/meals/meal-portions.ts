import type { LogEntryOfType, PlanItem } from '@sorrel/contracts';

import { roundNumber } from '../tracking';

const NUTRITION_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG', 'calciumMg'] as const;

type FoodEntry = LogEntryOfType<'food'>;
type Nutrition = Pick<FoodEntry['values'], (typeof NUTRITION_FIELDS)[number]>;

/** Returns the planned recipe when `alternativeId` is null, and null for a recipe without kcal. */
export function findRecipe(
  meal: PlanItem,
  alternativeId: string | null,
): (Nutrition & { title: string }) | null {
  const recipe = alternativeId ? meal.alternatives.find(({ id }) => id === alternativeId) : meal;
  return recipe?.kcal == null ? null : { ...recipe, kcal: recipe.kcal };
}

export function scaleNutrition(nutrition: Nutrition, factor: number): Nutrition {
  const scaleNutrient = (value: number | null = null): number | null =>
    value === null ? null : roundNumber(value * factor, 1);
  return {
    kcal: Math.round(nutrition.kcal * factor),
    proteinG: scaleNutrient(nutrition.proteinG),
    carbsG: scaleNutrient(nutrition.carbsG),
    fatG: scaleNutrient(nutrition.fatG),
    fiberG: scaleNutrient(nutrition.fiberG),
    calciumMg: scaleNutrient(nutrition.calciumMg),
  };
}

function isNutritionEqual(first: Nutrition, second: Nutrition): boolean {
  return NUTRITION_FIELDS.every((field) => first[field] === second[field]);
}

/** Rescales the dish that `entry` recorded, even when a later version has changed `meal`. */
export function changeMealPortion(
  entry: FoodEntry,
  meal: PlanItem,
  portionFactor: number,
): FoodEntry {
  const loggedFactor = entry.values.portionFactor ?? 1;
  if (loggedFactor === 0) throw new RangeError(`Entry ${entry.id} has portionFactor 0`);
  const recipe = findRecipe(meal, entry.values.alternativeId ?? null);
  // The snapshot is rounded, so an unchanged recipe gives the more exact result.
  const nutrition =
    recipe && isNutritionEqual(scaleNutrition(recipe, loggedFactor), entry.values)
      ? scaleNutrition(recipe, portionFactor)
      : scaleNutrition(entry.values, portionFactor / loggedFactor);
  return { ...entry, values: { ...entry.values, ...nutrition, portionFactor } };
}
