import { LIMITS, type DateRange, type HealthImportEntry } from '@sorrel/contracts';

import { listDates } from '../dates';
import { groupBy } from '../group-by';

const MAX_ENTRY_COUNT = LIMITS.healthImportEntryCount;

interface ImportBatch extends DateRange {
  entries: HealthImportEntry[];
}

/**
 * Splits an import into batches that cover `range`, oldest first. A batch replaces the entries of
 * its dates, so a day is never split; a single day's entries beyond the limit are dropped.
 */
export function splitHealthImport(
  range: DateRange,
  entries: readonly HealthImportEntry[],
): ImportBatch[] {
  const entriesByDate = groupBy(entries, ({ localDate }) => localDate);
  const batches: ImportBatch[] = [];
  for (const date of listDates(range)) {
    const dayEntries = (entriesByDate.get(date) ?? []).slice(0, MAX_ENTRY_COUNT);
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.entries.length + dayEntries.length <= MAX_ENTRY_COUNT) {
      lastBatch.toDate = date;
      lastBatch.entries.push(...dayEntries);
    } else {
      batches.push({ fromDate: date, toDate: date, entries: dayEntries });
    }
  }
  return batches;
}
