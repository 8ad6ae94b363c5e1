import type { LogEntry, LogEntryOfType, PlanItem, Slot } from '@sorrel/contracts';

import { PLAN_ROWS } from '../plan';

/** A planned meal with its log entry. `item` is null when the plan no longer has the meal. */
export type DayMeal = { id: string; slot: Slot } & (
  | { item: PlanItem; entry: LogEntryOfType<'food'> | undefined }
  | { item: null; entry: LogEntryOfType<'food'> }
);

/** One day's meals by slot, including those that a later version removed after she ate them. */
export function listDayMeals(items: readonly PlanItem[], entries: readonly LogEntry[]): DayMeal[] {
  const meals = items.filter((item) => item.kind === 'meal');
  const mealEntries = entries
    .filter((entry) => entry.type === 'food')
    .filter((entry) => entry.source === 'plan');
  const plannedMeals = meals.map((item) => ({
    id: item.id,
    slot: item.slot,
    item,
    entry: mealEntries.find(({ id }) => id === item.id),
  }));
  const removedMeals = mealEntries
    .filter((entry) => entry.values.portionFactor !== 0 && !meals.some(({ id }) => id === entry.id))
    .map((entry) => ({ id: entry.id, slot: entry.values.slot ?? 'any', item: null, entry }));
  return [...removedMeals, ...plannedMeals].sort(
    (first, second) => PLAN_ROWS.indexOf(first.slot) - PLAN_ROWS.indexOf(second.slot),
  );
}
