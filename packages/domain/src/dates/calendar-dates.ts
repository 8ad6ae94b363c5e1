import type { CalendarDate, DateRange } from '@sorrel/contracts';

import { DAY_MS } from './time-units';

export const DAYS_PER_WEEK = 7;

// Arithmetic uses day numbers, which no process time zone or daylight saving rule can shift.
function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date((getDayNumber(date) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return getDayNumber(toDate) - getDayNumber(fromDate);
}

export function listDates({ fromDate, toDate }: DateRange): CalendarDate[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** Weeks start on Monday. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function getWeekRange(date: CalendarDate): DateRange {
  const fromDate = getWeekStart(date);
  return { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) };
}

/** The `dayCount` days that end on `toDate`. */
export function getTrailingRange(toDate: CalendarDate, dayCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

export function isDateInRange(date: CalendarDate, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}
