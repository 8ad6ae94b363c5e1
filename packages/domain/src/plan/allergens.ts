import type { ItemContent, MealAlternative, PlanItem } from '@sorrel/contracts';

export interface AllergenConflict {
  item: PlanItem;
  /** Null when the conflict is in the meal itself. */
  alternative: MealAlternative | null;
  allergens: string[];
}

/** Equal for "Tree nuts", "tree-nut" and "treenut", and for "anchovy" and "anchovies". */
function getAllergenKey(allergen: string): string {
  return allergen.toLowerCase().replace(/[\s-]/g, '').replace(/e?s?$/, '').replace(/y$/, 'i');
}

/** The entries of `patientAllergens` that `tags` contain. */
export function matchAllergens(
  tags: readonly string[],
  patientAllergens: readonly string[],
): string[] {
  const tagKeys = tags.map(getAllergenKey);
  return patientAllergens.filter((allergen) => tagKeys.includes(getAllergenKey(allergen)));
}

/** The tags of the item and of its alternatives, possibly repeated. */
export function listItemAllergens(item: ItemContent): string[] {
  return [item, ...item.alternatives].flatMap((recipe) => recipe.allergens);
}

export function findAllergenConflicts(
  items: readonly PlanItem[],
  patientAllergens: readonly string[],
): AllergenConflict[] {
  return items
    .flatMap((item) =>
      [null, ...item.alternatives].map((alternative) => ({
        item,
        alternative,
        allergens: matchAllergens((alternative ?? item).allergens, patientAllergens),
      })),
    )
    .filter((conflict) => conflict.allergens.length > 0);
}
