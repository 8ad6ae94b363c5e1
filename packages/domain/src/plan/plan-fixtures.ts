import {
  mealAlternativeSchema,
  planItemSchema,
  type MealAlternative,
  type PlanItem,
} from '@sorrel/contracts';

import { sortPlanItems } from './sort-plan-items';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** The default is a lunch on Monday, 2027-01-11. */
export function createItem(overrides: Partial<PlanItem> = {}): PlanItem {
  return planItemSchema.parse({
    id: createId(),
    date: '2027-01-11',
    kind: 'meal',
    slot: 'lunch',
    title: 'Lentil soup',
    kcal: 500,
    order: 0,
    ...overrides,
  });
}

export function createAlternative(overrides: Partial<MealAlternative> = {}): MealAlternative {
  return mealAlternativeSchema.parse({ id: createId(), title: 'Salad', kcal: 450, ...overrides });
}

export function listTitles(items: readonly PlanItem[]): string[] {
  return sortPlanItems(items).map((item) => item.title);
}
