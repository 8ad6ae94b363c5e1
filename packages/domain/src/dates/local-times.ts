import type { CalendarDate, EntryTime, Timestamp } from '@sorrel/contracts';

import { DAY_MS, MINUTE_MS } from './time-units';

/** A time of day on a 24-hour clock, as `HH:mm`. */
export type ClockTime = string;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Constructing a format costs far more than using one.
function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/**
 * Minutes east of UTC. The offset is derived from numeric fields because Hermes formats offset
 * names differently on each platform, and its `Date` keeps the previous zone after travel.
 */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const fields = getNumericFormat(timeZone).format(instant).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // Some engines format the first hour of a day as 24.
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localMs / MINUTE_MS - Math.floor(instant.getTime() / MINUTE_MS);
}

function formatIsoAtOffset(instant: Date, utcOffsetMinutes: number): string {
  return new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
}

export function getDateAtOffset(instant: Date, utcOffsetMinutes: number): CalendarDate {
  return formatIsoAtOffset(instant, utcOffsetMinutes).slice(0, 10);
}

export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  return getDateAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function getTimestampDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return getDateInTimeZone(new Date(timestamp), timeZone);
}

export function getEntryTime(instant: Date, timeZone: string): EntryTime {
  const utcOffsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  const localDate = getDateAtOffset(instant, utcOffsetMinutes);
  return { at: instant.toISOString(), localDate, utcOffsetMinutes };
}

/** The time that the patient's clock showed, whatever the reader's time zone. */
export function getEntryClockTime({ at, utcOffsetMinutes }: EntryTime): ClockTime {
  return formatIsoAtOffset(new Date(at), utcOffsetMinutes).slice(11, 16);
}

/**
 * A time that occurs twice at the end of daylight saving resolves to its first occurrence. A time
 * that is skipped at the start moves forward by the length of the gap.
 */
export function getInstantInTimeZone(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const applyOffset = (offset: number): Date => new Date(localMs - offset * MINUTE_MS);
  const offsetBefore = getUtcOffsetMinutes(new Date(localMs - DAY_MS), timeZone);
  const offsetAfter = getUtcOffsetMinutes(new Date(localMs + DAY_MS), timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMinutes(applyOffset(offset), timeZone) === offset,
  );
  return applyOffset(validOffset ?? offsetBefore);
}
