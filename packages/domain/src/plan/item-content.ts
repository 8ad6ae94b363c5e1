import {
  itemContentSchema,
  mealAlternativeSchema,
  type ItemContent,
  type Recipe,
} from '@sorrel/contracts';

const RECIPE_VALUE_FIELDS = mealAlternativeSchema.keyof().exclude(['id', 'allergens']).options;
const ITEM_VALUE_FIELDS = itemContentSchema
  .keyof()
  .exclude([...RECIPE_VALUE_FIELDS, 'allergens', 'alternatives', 'order']).options;

function areListsEqual<Value>(
  first: readonly Value[],
  second: readonly Value[],
  isEqual: (first: Value, second: Value) => boolean,
): boolean {
  return (
    first.length === second.length &&
    first.every((value, index) => second[index] !== undefined && isEqual(value, second[index]))
  );
}

function hasSameRecipe(first: Recipe, second: Recipe): boolean {
  return (
    RECIPE_VALUE_FIELDS.every((field) => first[field] === second[field]) &&
    areListsEqual(first.allergens, second.allergens, Object.is)
  );
}

/** Compares everything that a patient reads. Ids, the date and `order` are ignored. */
export function hasSameContent(first: ItemContent, second: ItemContent): boolean {
  return (
    hasSameRecipe(first, second) &&
    ITEM_VALUE_FIELDS.every((field) => first[field] === second[field]) &&
    areListsEqual(first.alternatives, second.alternatives, hasSameRecipe)
  );
}

/** The fields that an item's title and one-line summary do not show. */
const DETAIL_FIELDS = [
  'slot',
  'bodyMd',
  'portion',
  'recipeServingCount',
  'carbsG',
  'fatG',
  'fiberG',
  'calciumMg',
  'allergens',
  'alternatives',
  'exerciseType',
  'videoUrl',
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export function listChangedDetails(previousItem: ItemContent, item: ItemContent): DetailField[] {
  return DETAIL_FIELDS.filter(
    (field) => !hasSameContent(item, { ...item, [field]: previousItem[field] }),
  );
}

export type PublishField = 'kcal' | 'durationMin' | 'alternatives';

/** The field that the item's log entry would lack. `alternatives` means an alternative's kcal. */
export function getMissingPublishField(item: ItemContent): PublishField | null {
  if (item.kind === 'exercise') return item.durationMin === null ? 'durationMin' : null;
  if (item.kind !== 'meal') return null;
  if (item.kcal === null) return 'kcal';
  return item.alternatives.some(({ kcal }) => kcal === null) ? 'alternatives' : null;
}
