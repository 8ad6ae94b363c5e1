import type { CalendarDate, LogEntry } from '@sorrel/contracts';

import { useLogEntries, useRejectedWrites } from '../../store';

/**
 * The entries of `date`, newest first, after every "Not saved" entry. Those are listed on all
 * dates, because a wrong device clock can give them a date that no screen shows.
 */
export function useListedLogEntries(date: CalendarDate): LogEntry[] {
  const rejectedEntries = useRejectedWrites('log').map(({ record }) => record);
  const rejectedIds = new Set(rejectedEntries.map(({ id }) => id));
  const otherEntries = useLogEntries(date).filter(({ id }) => !rejectedIds.has(id));
  return [...rejectedEntries, ...otherEntries];
}
