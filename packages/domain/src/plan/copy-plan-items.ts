import type { CalendarDate, PlanItem } from '@sorrel/contracts';

import { addDays, DAYS_PER_WEEK, isDateInRange, listDates } from '../dates';
import { appendPlanItems } from './edit-plan-items';

/** `replace` first removes every item of the destination dates. */
export type CopyMode = 'add' | 'replace';

export interface CopyOptions {
  mode: CopyMode;
  createId: () => string;
}

export function clearPlanDays(
  items: readonly PlanItem[],
  dates: readonly CalendarDate[],
): PlanItem[] {
  const clearedDates = new Set(dates);
  return items.filter((item) => !clearedDates.has(item.date));
}

export function copyPlanItem(
  items: readonly PlanItem[],
  options: { item: PlanItem; targetDates: readonly CalendarDate[]; createId: () => string },
): PlanItem[] {
  const { item, targetDates, createId } = options;
  const copies = targetDates.map((date) => ({ ...item, id: createId(), date }));
  return appendPlanItems(items, copies);
}

export function copyPlanDay(
  items: readonly PlanItem[],
  options: CopyOptions & { sourceDate: CalendarDate; targetDates: readonly CalendarDate[] },
): PlanItem[] {
  const { sourceDate, targetDates, mode, createId } = options;
  const copies = items
    .filter((item) => item.date === sourceDate)
    .flatMap((item) => targetDates.map((date) => ({ ...item, id: createId(), date })));
  return appendPlanItems(mode === 'replace' ? clearPlanDays(items, targetDates) : items, copies);
}

/** The dates of the `weekCount` weeks after the week that starts on `weekStart`. */
export function listFollowingWeekDates(weekStart: CalendarDate, weekCount: number): CalendarDate[] {
  const fromDate = addDays(weekStart, DAYS_PER_WEEK);
  return listDates({ fromDate, toDate: addDays(fromDate, weekCount * DAYS_PER_WEEK - 1) });
}

/** Copies the seven days from `weekStart` onto each of the next `weekCount` weeks. */
export function copyPlanWeek(
  items: readonly PlanItem[],
  options: CopyOptions & { weekStart: CalendarDate; weekCount: number },
): PlanItem[] {
  const { weekStart, weekCount, mode, createId } = options;
  const week = { fromDate: weekStart, toDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
  const dayOffsets = Array.from({ length: weekCount }, (_, index) => (index + 1) * DAYS_PER_WEEK);
  const copies = items
    .filter((item) => isDateInRange(item.date, week))
    .flatMap((item) =>
      dayOffsets.map((offset) => ({ ...item, id: createId(), date: addDays(item.date, offset) })),
    );
  const targetDates = listFollowingWeekDates(weekStart, weekCount);
  return appendPlanItems(mode === 'replace' ? clearPlanDays(items, targetDates) : items, copies);
}
