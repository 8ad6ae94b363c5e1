import {
  DEFAULT_TARGETS,
  type CalendarDate,
  type DateRange,
  type DaySummary,
  type LogEntry,
  type TargetPeriod,
  type Targets,
} from '@sorrel/contracts';

import { listDates } from '../dates';
import { groupBy } from '../group-by';
import { calculateDayTotals } from './day-totals';

/** `periods` are in ascending order. The default targets apply before the first one. */
export function getTargetsForDate(periods: readonly TargetPeriod[], date: CalendarDate): Targets {
  const startedPeriods = periods.filter((period) => period.fromDate <= date);
  return startedPeriods.at(-1)?.targets ?? DEFAULT_TARGETS;
}

interface DaySummaryOptions {
  range: DateRange;
  entries: readonly LogEntry[];
  targetPeriods: readonly TargetPeriod[];
  isStepsShared: boolean;
}

/** One summary for every date of `range`, in ascending order. */
export function summarizeDays({
  range,
  entries,
  targetPeriods,
  isStepsShared,
}: DaySummaryOptions): DaySummary[] {
  const entriesByDate = groupBy(entries, (entry) => entry.localDate);
  return listDates(range).map((date) => ({
    date,
    ...calculateDayTotals(entriesByDate.get(date) ?? [], { isStepsShared }),
    targets: getTargetsForDate(targetPeriods, date),
  }));
}
