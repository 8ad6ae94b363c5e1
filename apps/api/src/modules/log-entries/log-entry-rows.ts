import type { DateRange, LogEntry } from '@sorrel/contracts';
import { and, between, eq, isNull, type SQL } from 'drizzle-orm';

import { logEntries, type LogEntryRow } from './log-entries.table';

export function toLogEntry({
  patientId,
  healthStoreType,
  changeSequence,
  ...entry
}: LogEntryRow): LogEntry {
  // Every write validates `values` against `type`; the table's type cannot express that pairing.
  return entry as LogEntry;
}

/** Matches the patient's entries in `range` that are not deleted. */
export function createLogRangeFilter(
  patientId: string,
  { fromDate, toDate }: DateRange,
): SQL | undefined {
  return and(
    eq(logEntries.patientId, patientId),
    between(logEntries.localDate, fromDate, toDate),
    isNull(logEntries.deletedAt),
  );
}
