import type { DateRange, DaySummary } from '@sorrel/contracts';
import { summarizeDays } from '@sorrel/domain';
import { useMemo } from 'react';

import { useProfile } from './patient-hooks';
import { useTargetPeriods } from './plan-hooks';
import { useLogEntries } from './record-hooks';

export function useIsStepsShared(): boolean {
  return useProfile().healthConsents.some(({ type, granted }) => type === 'steps' && granted);
}

/** The totals and targets of each date, pending entries included. */
export function useDaySummaries({ fromDate, toDate }: DateRange): DaySummary[] {
  const entries = useLogEntries();
  const targetPeriods = useTargetPeriods();
  const isStepsShared = useIsStepsShared();
  return useMemo(
    () => summarizeDays({ range: { fromDate, toDate }, entries, targetPeriods, isStepsShared }),
    [fromDate, toDate, entries, targetPeriods, isStepsShared],
  );
}
