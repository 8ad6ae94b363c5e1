import type { CalendarDate, DateRange, PlanItem } from '@sorrel/contracts';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekRange,
  getWeekStart,
  isDateInRange,
} from '@sorrel/domain';

import type { Editor } from './editor-context';

const TRAILING_WEEK_COUNT = 4;

/** The first date of each week that `range` touches. */
export function listWeekStarts(range: DateRange): CalendarDate[] {
  const firstWeekStart = getWeekStart(range.fromDate);
  const length = Math.floor(countDaysBetween(firstWeekStart, range.toDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, index) => addDays(firstWeekStart, index * DAYS_PER_WEEK));
}

/** The items of the week that the grid shows. */
export function listWeekItems({ items, selection }: Editor): PlanItem[] {
  const week = getWeekRange(selection.date);
  return items.filter((item) => isDateInRange(item.date, week));
}

/** Leaves some empty weeks after the last item and after each of `requiredDates`. */
export function getLastVisibleDate(
  items: readonly PlanItem[],
  requiredDates: readonly CalendarDate[],
): CalendarDate {
  const lastDate = [...requiredDates, ...items.map((item) => item.date)].reduce(getLaterDate);
  return addDays(lastDate, TRAILING_WEEK_COUNT * DAYS_PER_WEEK);
}
