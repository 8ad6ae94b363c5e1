import type { CalendarDate, PlanItem } from '@sorrel/contracts';

import { getLaterDate, listDates } from '../dates';
import { groupBy } from '../group-by';
import { findAllergenConflicts, type AllergenConflict } from './allergens';
import { diffPlanItems, type PlanItemChange } from './diff-plan-items';
import { getMissingPublishField, hasSameContent, type PublishField } from './item-content';
import type { PlanContent } from './plan-content';
import { calculatePlannedTotals, type PlannedTotal } from './planned-totals';
import { sortPlanItems } from './sort-plan-items';

export interface ReviewInput {
  draft: PlanContent;
  /** The published items of the dates that the draft covers. */
  publishedItems: readonly PlanItem[];
  /** The first date that publishing changes. */
  effectiveFrom: CalendarDate;
  patientAllergens: readonly string[];
  loggedItemIds: ReadonlySet<string>;
}

export interface OffTargetDay {
  date: CalendarDate;
  items: PlanItem[];
  /** Only the totals that are far from their target. */
  totals: PlannedTotal[];
}

export interface ReviewWarnings {
  /** These block publishing. */
  incompleteItems: { item: PlanItem; field: PublishField }[];
  /** These require an acknowledgment. */
  allergenConflicts: AllergenConflict[];
  /** Published items that the patient has logged and that the draft changes or removes. */
  changedLoggedItems: PlanItem[];
  /** Draft edits to days that have passed since. Publishing drops them. */
  expiredChanges: PlanItemChange[];
  /** Days without a meal, up to the plan's last item. */
  emptyDates: CalendarDate[];
  offTargetDays: OffTargetDay[];
}

function findChangedLoggedItems(input: ReviewInput): PlanItem[] {
  return input.publishedItems
    .filter((item) => item.date >= input.effectiveFrom && input.loggedItemIds.has(item.id))
    .filter((loggedItem) => {
      const draftItem = input.draft.items.find((item) => item.id === loggedItem.id);
      return !draftItem || !hasSameContent(loggedItem, draftItem);
    });
}

function findEmptyDates(items: readonly PlanItem[], fromDate: CalendarDate): CalendarDate[] {
  const toDate = items.map((item) => item.date).reduce(getLaterDate, fromDate);
  const mealDates = new Set(items.filter((item) => item.kind === 'meal').map((item) => item.date));
  return listDates({ fromDate, toDate }).filter((date) => !mealDates.has(date));
}

export function getReviewWarnings(input: ReviewInput): ReviewWarnings {
  const { draft, publishedItems, effectiveFrom, patientAllergens } = input;
  const isPast = (item: PlanItem): boolean => item.date < effectiveFrom;
  const items = sortPlanItems(draft.items.filter((item) => !isPast(item)));
  return {
    incompleteItems: items.flatMap((item) => {
      const field = getMissingPublishField(item);
      return field ? [{ item, field }] : [];
    }),
    allergenConflicts: findAllergenConflicts(items, patientAllergens),
    changedLoggedItems: findChangedLoggedItems(input),
    expiredChanges: diffPlanItems(publishedItems.filter(isPast), draft.items.filter(isPast)),
    emptyDates: findEmptyDates(items, getLaterDate(effectiveFrom, draft.startDate)),
    offTargetDays: [...groupBy(items, (item) => item.date)]
      .map(([date, dayItems]) => ({
        date,
        items: dayItems,
        totals: calculatePlannedTotals(dayItems, draft.targets).filter((total) => total.deviation),
      }))
      .filter((day) => day.totals.length > 0),
  };
}
