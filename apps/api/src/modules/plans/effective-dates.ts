import type { CalendarDate, PlanItem } from '@sorrel/contracts';
import { addDays, getEarlierDate, getLaterDate } from '@sorrel/domain';

import type { CurrentPlans, PlanRow } from './plan-queries';

// The local dates of two time zones differ by at most two days.
const MAX_TIME_ZONE_DAY_COUNT = 2;

/**
 * The date from which the draft copies the published plan. Westward travel can move `currentDate`
 * back, so the result is never before a date that the editor loaded or a version already serves.
 */
export function getCopyDate(
  { draft, published }: CurrentPlans,
  currentDate: CalendarDate,
  loadedFromDate = currentDate,
): CalendarDate {
  if (draft) return draft.effectiveFrom;
  const editorDate = getEarlierDate(loadedFromDate, addDays(currentDate, MAX_TIME_ZONE_DAY_COUNT));
  return [currentDate, editorDate, published?.effectiveFrom ?? currentDate].reduce(getLaterDate);
}

/** The first date that `draft` serves if it is published on `currentDate`. */
export function getEffectiveFrom(draft: PlanRow, currentDate: CalendarDate): CalendarDate {
  return draft.version === 1
    ? getEarlierDate(draft.startDate, currentDate)
    : getLaterDate(draft.effectiveFrom, currentDate);
}

/** `items` are the new version's, sorted. A version without items ends the earlier plan. */
export function getPlanEndDate(
  items: PlanItem[],
  effectiveFrom: CalendarDate,
  previousEndDate: CalendarDate | null,
): CalendarDate | null {
  const lastItem = items.at(-1);
  if (lastItem) return lastItem.date;
  return previousEndDate && getEarlierDate(previousEndDate, addDays(effectiveFrom, -1));
}
