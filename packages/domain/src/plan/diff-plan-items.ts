import type { CalendarDate, PlanItem } from '@sorrel/contracts';

import { groupBy } from '../group-by';
import { hasSameContent } from './item-content';
import { getItemCellKey } from './plan-rows';
import { comparePlanItems, sortPlanItems } from './sort-plan-items';

/** `item` is the new item, or the previous one when `type` is `removed`. */
export type PlanItemChange =
  | { type: 'added' | 'removed'; item: PlanItem }
  | { type: 'changed'; item: PlanItem; previousItem: PlanItem };

type MatchRule = (previousItem: PlanItem, item: PlanItem) => boolean;

// Copies get new ids, so a replaced week would otherwise list every item as removed and added.
const MATCH_RULES: readonly MatchRule[] = [
  (previousItem, item) => previousItem.id === item.id,
  hasSameContent,
  (previousItem, item) => getItemCellKey(previousItem) === getItemCellKey(item),
];

/** Maps items to the previous item of the same date that they continue or replace. */
function matchItems(
  previousItems: readonly PlanItem[],
  nextItems: readonly PlanItem[],
): Map<PlanItem, PlanItem> {
  const unmatchedByDate = groupBy(sortPlanItems(previousItems), (item) => item.date);
  const sortedItems = sortPlanItems(nextItems);
  const matches = new Map<PlanItem, PlanItem>();
  for (const isMatch of MATCH_RULES) {
    for (const item of sortedItems) {
      if (matches.has(item)) continue;
      const candidates = unmatchedByDate.get(item.date) ?? [];
      const previousItem = candidates.find((candidate) => isMatch(candidate, item));
      if (!previousItem) continue;
      matches.set(item, previousItem);
      candidates.splice(candidates.indexOf(previousItem), 1);
    }
  }
  return matches;
}

/**
 * Lists content changes in display order. An item that replaces another in its cell is one
 * `changed` entry whose two ids differ. A different `order` alone is no change.
 */
export function diffPlanItems(
  previousItems: readonly PlanItem[],
  nextItems: readonly PlanItem[],
): PlanItemChange[] {
  const matches = matchItems(previousItems, nextItems);
  const matchedPreviousItems = new Set(matches.values());
  const changes: PlanItemChange[] = previousItems
    .filter((item) => !matchedPreviousItems.has(item))
    .map((item) => ({ type: 'removed', item }));
  for (const item of nextItems) {
    const previousItem = matches.get(item);
    if (!previousItem) {
      changes.push({ type: 'added', item });
    } else if (!hasSameContent(previousItem, item)) {
      changes.push({ type: 'changed', item, previousItem });
    }
  }
  return changes.sort((first, second) => comparePlanItems(first.item, second.item));
}

/** The dates on which items that stayed in their cell have a different relative order. */
export function findReorderedDates(
  previousItems: readonly PlanItem[],
  nextItems: readonly PlanItem[],
): CalendarDate[] {
  const matches = matchItems(previousItems, nextItems);
  const dates = new Set<CalendarDate>();
  for (const [cellKey, cellItems] of groupBy(sortPlanItems(nextItems), getItemCellKey)) {
    const retainedItems = cellItems
      .flatMap((item) => matches.get(item) ?? [])
      .filter((previousItem) => getItemCellKey(previousItem) === cellKey);
    const movedItem = sortPlanItems(retainedItems).find(
      (item, index) => item !== retainedItems[index],
    );
    if (movedItem) dates.add(movedItem.date);
  }
  return [...dates];
}
