import type { PlanItem } from '@sorrel/contracts';

import { groupBy } from '../group-by';
import { formatAmount, parseIngredientLine, type Amount } from './ingredient-amounts';
import { listIngredientLines } from './ingredient-lines';
import { getIngredientKey } from './ingredient-name';

export interface ShoppingLine {
  /** Depends only on the ingredient, so a check mark survives a republish. */
  key: string;
  /** The ingredient, or the whole line as typed when its amount is missing or uncertain. */
  name: string;
  /**
   * "1½ cups", "2 tbsp + 1 tsp", "2 tsp + more" when another recipe gives no amount, or "× 2" for a
   * typed line that several batches need.
   */
  quantity: string | null;
}

export interface ShoppingList {
  /** Alphabetical. */
  lines: ShoppingLine[];
  mealCount: number;
  /** The meals that add nothing, because they have no list under an Ingredients heading. */
  titlesWithoutIngredients: string[];
}

interface PlannedRecipe {
  title: string;
  ingredientLines: string[];
  servingCount: number;
  portionCount: number;
}

interface IngredientUse {
  key: string;
  name: string;
  /** The amount of one batch. Null for a line that is shown as typed. */
  amount: Amount | null;
  batchCount: number;
}

function listPlannedRecipes(meals: readonly PlanItem[]): PlannedRecipe[] {
  const recipes = new Map<string, PlannedRecipe>();
  for (const { title, bodyMd, recipeServingCount } of meals) {
    const ingredientLines = listIngredientLines(bodyMd);
    const recipe = { title, ingredientLines, servingCount: recipeServingCount ?? 1 };
    const key = JSON.stringify(recipe);
    recipes.set(key, { ...recipe, portionCount: (recipes.get(key)?.portionCount ?? 0) + 1 });
  }
  return [...recipes.values()];
}

function listIngredientUses(recipe: PlannedRecipe): IngredientUse[] {
  const batchCount = Math.ceil(recipe.portionCount / recipe.servingCount);
  return recipe.ingredientLines.map((line) => {
    const { name, amount } = parseIngredientLine(line) ?? { name: line, amount: null };
    return { key: getIngredientKey(name), name, amount, batchCount };
  });
}

function sumAmountsByUnit(uses: readonly IngredientUse[]): Amount[] {
  const totals = new Map<Amount['unit'], Amount>();
  for (const { amount, batchCount } of uses) {
    if (!amount) continue;
    const total = totals.get(amount.unit);
    totals.set(amount.unit, {
      unit: amount.unit,
      minQuantity: (total?.minQuantity ?? 0) + amount.minQuantity * batchCount,
      maxQuantity: (total?.maxQuantity ?? 0) + amount.maxQuantity * batchCount,
    });
  }
  return [...totals.values()];
}

function formatQuantity(uses: readonly IngredientUse[]): string | null {
  const total = sumAmountsByUnit(uses).map(formatAmount).join(' + ');
  if (total) return uses.every((use) => use.amount) ? total : `${total} + more`;
  const batchCount = uses.reduce((total, use) => total + use.batchCount, 0);
  return batchCount > 1 ? `× ${batchCount}` : null;
}

/** The longest spelling, which is the plural when the recipes have both. */
function formatName(uses: readonly IngredientUse[]): string {
  const [name = ''] = uses
    .map((use) => use.name)
    .sort((first, second) => second.length - first.length);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The ingredients of the meals among `items`. Each recipe is cooked in whole batches. */
export function buildShoppingList(items: readonly PlanItem[]): ShoppingList {
  const meals = items.filter((item) => item.kind === 'meal');
  const recipes = listPlannedRecipes(meals);
  const usesByKey = groupBy(recipes.flatMap(listIngredientUses), (use) => use.key);
  const collator = new Intl.Collator('en-US');
  const lines = [...usesByKey]
    .map(([key, uses]) => ({ key, name: formatName(uses), quantity: formatQuantity(uses) }))
    .sort((first, second) => collator.compare(first.name, second.name));
  const emptyRecipes = recipes.filter((recipe) => recipe.ingredientLines.length === 0);

  return {
    lines,
    mealCount: meals.length,
    titlesWithoutIngredients: [...new Set(emptyRecipes.map((recipe) => recipe.title))],
  };
}

export function formatShoppingListText(heading: string, lines: readonly ShoppingLine[]): string {
  const rows = lines.map(({ name, quantity }) => `- ${name}${quantity ? `: ${quantity}` : ''}`);
  return [heading, '', ...rows].join('\n');
}
