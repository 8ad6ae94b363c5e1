import type { CalendarDate, DateRange } from '@sorrel/contracts';

import { addDays, getInstantInTimeZone } from '../dates';
import type { TimeInterval } from './health-reader';

export function getRangeInterval({ fromDate, toDate }: DateRange, timeZone: string): TimeInterval {
  return {
    start: getInstantInTimeZone(fromDate, '00:00', timeZone),
    end: getInstantInTimeZone(addDays(toDate, 1), '00:00', timeZone),
  };
}

/** The interval lasts 23 or 25 hours on a date when daylight saving starts or ends. */
export function getDayInterval(date: CalendarDate, timeZone: string): TimeInterval {
  return getRangeInterval({ fromDate: date, toDate: date }, timeZone);
}

export function areIntervalsOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return first.start < second.end && first.end > second.start;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals<Interval extends TimeInterval>(
  intervals: readonly Interval[],
  bounds: TimeInterval,
): Interval[] {
  return intervals
    .filter((interval) => areIntervalsOverlapping(interval, bounds))
    .map((interval) => ({
      ...interval,
      start: interval.start < bounds.start ? bounds.start : interval.start,
      end: interval.end > bounds.end ? bounds.end : interval.end,
    }));
}

/** Time that several intervals cover is counted once. */
export function calculateUnionMs(intervals: readonly TimeInterval[]): number {
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.start.getTime() - second.start.getTime(),
  );
  let unionMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { start, end } of sortedIntervals) {
    const uncoveredStartMs = Math.max(start.getTime(), coveredUntilMs);
    unionMs += Math.max(end.getTime() - uncoveredStartMs, 0);
    coveredUntilMs = Math.max(end.getTime(), coveredUntilMs);
  }
  return unionMs;
}
