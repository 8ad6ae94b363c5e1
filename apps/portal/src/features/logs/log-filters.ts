import {
  dateRangeSchema,
  logTypeSchema,
  type CalendarDate,
  type DateRange,
} from '@sorrel/contracts';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getTrailingRange } from '@sorrel/domain';

import type { LogFilters } from '../../api/records';

/** A missing or invalid range becomes the 7 days that end on `currentDate`. */
export function parseLogFilters(
  searchParams: URLSearchParams,
  currentDate: CalendarDate,
): LogFilters {
  const { data: range } = dateRangeSchema.safeParse(Object.fromEntries(searchParams));
  const { data: type } = logTypeSchema.safeParse(searchParams.get('type'));
  return { ...(range ?? getTrailingRange(currentDate, DAYS_PER_WEEK)), type };
}

export function serializeLogFilters({ fromDate, toDate, type }: LogFilters): string {
  return new URLSearchParams({ fromDate, toDate, ...(type && { type }) }).toString();
}

/** Relative to any tab of the patient. */
export function getDayLogsPath(date: CalendarDate): string {
  return `../logs?${serializeLogFilters({ fromDate: date, toDate: date })}`;
}

/** The range of equal length directly before (-1) or after (1) this one. */
export function getAdjacentRange({ fromDate, toDate }: DateRange, direction: -1 | 1): DateRange {
  const dayOffset = direction * (countDaysBetween(fromDate, toDate) + 1);
  return { fromDate: addDays(fromDate, dayOffset), toDate: addDays(toDate, dayOffset) };
}
