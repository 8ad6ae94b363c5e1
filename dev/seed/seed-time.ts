import type { CalendarDate, Timestamp } from '@sorrel/contracts';
import { addDays, getDateInTimeZone, getInstantInTimeZone, type ClockTime } from '@sorrel/domain';

/** Every seeded date is relative to `now` in `timeZone`. */
export interface SeedTime {
  now: Date;
  timeZone: string;
}

export function getSeedDate({ now, timeZone }: SeedTime): CalendarDate {
  return getDateInTimeZone(now, timeZone);
}

export function getPastTimestamp(seedTime: SeedTime, daysAgo: number, time: ClockTime): Timestamp {
  const date = addDays(getSeedDate(seedTime), -daysAgo);
  return getInstantInTimeZone(date, time, seedTime.timeZone).toISOString();
}

/** Uses the developer's time zone, so that the clinic and the developer have the same date. */
export function getSystemSeedTime(): SeedTime {
  return { now: new Date(), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
}
