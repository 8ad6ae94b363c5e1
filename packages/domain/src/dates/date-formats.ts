import type { CalendarDate, DateRange, EntryTime, Timestamp } from '@sorrel/contracts';

import { getEntryClockTime, getEntryTime, type ClockTime } from './local-times';

// `new Date(date)` is midnight UTC, so formatting in UTC shows the same date in every time zone.
function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
}

const DATE_FORMATS = {
  /** Wed */
  weekday: createDateFormat({ weekday: 'short' }),
  /** Wednesday */
  longWeekday: createDateFormat({ weekday: 'long' }),
  /** 13 */
  day: createDateFormat({ day: 'numeric' }),
  /** Jan 13 */
  monthDay: createDateFormat({ month: 'short', day: 'numeric' }),
  /** Jan 13, 2027 */
  monthDayYear: createDateFormat({ month: 'short', day: 'numeric', year: 'numeric' }),
  /** Wed, Jan 13 */
  short: createDateFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  /** Wednesday, Jan 13 */
  medium: createDateFormat({ weekday: 'long', month: 'short', day: 'numeric' }),
  /** Wednesday, January 13 */
  long: createDateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
};

type DateStyle = keyof typeof DATE_FORMATS;

export function formatDate(date: CalendarDate, style: DateStyle): string {
  return DATE_FORMATS[style].format(new Date(date));
}

/** Uses `style` in the year of `currentDate`, and "Nov 20, 2026" in any other year. */
export function formatDateWithOptionalYear(
  date: CalendarDate,
  currentDate: CalendarDate,
  style: DateStyle,
): string {
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return formatDate(date, isCurrentYear ? style : 'monthDayYear');
}

/** "Jan 11 – 17", or "Jan 25 – Feb 7" across months. */
export function formatDateRange({ fromDate, toDate }: DateRange): string {
  const start = formatDate(fromDate, 'monthDay');
  if (fromDate === toDate) return start;
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${start} – ${formatDate(toDate, isSameMonth ? 'day' : 'monthDay')}`;
}

/** "Jan 11 – 17, 2027" */
export function formatDateRangeWithYear(range: DateRange): string {
  return `${formatDateRange(range)}, ${range.toDate.slice(0, 4)}`;
}

/** "6:15 PM" */
export function formatClockTime(time: ClockTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "6:15 PM", on the clock that the patient had when the entry happened. */
export function formatEntryTime(entryTime: EntryTime): string {
  return formatClockTime(getEntryClockTime(entryTime));
}

/** "6:15 PM" */
export function formatTime(timestamp: Timestamp, timeZone: string): string {
  return formatEntryTime(getEntryTime(new Date(timestamp), timeZone));
}

/** "Jan 13, 2027, 6:15 PM" */
export function formatDateTime(timestamp: Timestamp, timeZone: string): string {
  const entryTime = getEntryTime(new Date(timestamp), timeZone);
  return `${formatDate(entryTime.localDate, 'monthDayYear')}, ${formatEntryTime(entryTime)}`;
}
