import { tzOffset } from '@date-fns/tz';
import type { CalendarDate, DateRange } from '@sorrel/contracts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

// Arithmetic uses day numbers, which no process time zone or daylight saving rule can shift.
function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

function formatEpochDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatEpochDate((getDayNumber(date) + dayCount) * DAY_MS);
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

export function isDateInRange(date: CalendarDate, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getDateAtOffset(instant: Date, utcOffsetMinutes: number): CalendarDate {
  return formatEpochDate(instant.getTime() + utcOffsetMinutes * MINUTE_MS);
}

export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  return getDateAtOffset(instant, tzOffset(timeZone, instant));
}
