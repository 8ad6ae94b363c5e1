import type { CalendarDate, DateRange } from '@sorrel/contracts';

import { addDays, getInstantInTimeZone, MINUTE_MS } from '../dates';
import type { SleepInterval, TimeInterval } from './health-reader';
import { calculateUnionMs, clipIntervals } from './time-intervals';

const NIGHT_BOUNDARY_TIME = '18:00';

interface SleepNight {
  minutes: number;
  /** Always on the night's date: midnight if the last interval ended the evening before. */
  wakeTime: Date;
}

function getNightEnd(date: CalendarDate, timeZone: string): Date {
  return getInstantInTimeZone(date, NIGHT_BOUNDARY_TIME, timeZone);
}

/**
 * The interval to read for the nights that end in `range`. It starts one night early, because a
 * store omits a sample that starts before the interval even if it ends inside it.
 */
export function getSleepReadInterval(range: DateRange, timeZone: string): TimeInterval {
  return {
    start: getNightEnd(addDays(range.fromDate, -2), timeZone),
    end: getNightEnd(range.toDate, timeZone),
  };
}

/** The night from 18:00 to 18:00 that ends on `date`, or null if `intervals` hold none of it. */
export function calculateSleepNight(
  intervals: readonly SleepInterval[],
  date: CalendarDate,
  timeZone: string,
): SleepNight | null {
  const nightIntervals = clipIntervals(intervals, {
    start: getNightEnd(addDays(date, -1), timeZone),
    end: getNightEnd(date, timeZone),
  });
  const asleepIntervals = nightIntervals.filter(({ stage }) => stage === 'asleep');
  // A phone without a watch records only time in bed.
  const countedIntervals = asleepIntervals.length > 0 ? asleepIntervals : nightIntervals;
  const minutes = Math.round(calculateUnionMs(countedIntervals) / MINUTE_MS);
  if (minutes === 0) return null;

  const midnightMs = getInstantInTimeZone(date, '00:00', timeZone).getTime();
  const endTimesMs = countedIntervals.map(({ end }) => end.getTime());
  return { minutes, wakeTime: new Date(Math.max(midnightMs, ...endTimesMs)) };
}
