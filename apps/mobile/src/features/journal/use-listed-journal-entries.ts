import type { JournalEntry } from '@sorrel/contracts';
import { useMemo } from 'react';

import { useJournalEntries, useRejectedWrites } from '../../store';

/** The "Not saved" entries, followed by the others, newest first. */
export function useListedJournalEntries(): JournalEntry[] {
  const entries = useJournalEntries();
  const rejectedWrites = useRejectedWrites('journal');
  return useMemo(() => {
    // A write carries no comments, so a rejected edit takes those of its confirmed version.
    const rejectedEntries = rejectedWrites.map(({ record }) => ({
      ...record,
      comments: entries.find(({ id }) => id === record.id)?.comments ?? [],
    }));
    const rejectedIds = new Set(rejectedEntries.map(({ id }) => id));
    return [...rejectedEntries, ...entries.filter(({ id }) => !rejectedIds.has(id))];
  }, [entries, rejectedWrites]);
}
