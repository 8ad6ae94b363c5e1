import type {
  DateRange,
  LogEntry,
  PlanVersion,
  PlanVersionDetail,
  ResolvedPlan,
} from '@sorrel/contracts';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING, fetchAllPages, flattenPages } from './paging';
import { patientKeys } from './patients';
import { queryClient } from './query-client';
import { staffApi } from './staff-api';

function getPlanKey(patientId: string): string[] {
  return [...patientKeys.all, patientId, 'plan'];
}

/** What the patient was given on some days, and what she logged on them. */
export interface DeliveredPlan extends ResolvedPlan {
  logEntries: LogEntry[];
}

/** The query is disabled when `range` is empty. */
export function useDeliveredPlanQuery(
  patientId: string,
  range: DateRange,
): UseQueryResult<DeliveredPlan> {
  return useQuery({
    queryKey: [...getPlanKey(patientId), 'delivered', range],
    enabled: range.fromDate <= range.toDate,
    queryFn: async () => {
      const [plan, logEntries] = await Promise.all([
        staffApi.getResolvedPlan(patientId, range),
        fetchAllPages((page) => staffApi.listLogEntries(patientId, { ...range, ...page })),
      ]);
      return { ...plan, logEntries };
    },
  });
}

export function usePlanVersionsQuery(patientId: string): UseInfiniteQueryResult<PlanVersion[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...getPlanKey(patientId), 'versions'],
    queryFn: ({ pageParam }) => staffApi.listPlanVersions(patientId, { cursor: pageParam }),
    select: flattenPages,
  });
}

export function usePlanVersionQuery(
  patientId: string,
  version: number,
): UseQueryResult<PlanVersionDetail> {
  return useQuery({
    queryKey: [...getPlanKey(patientId), 'version', version],
    queryFn: () => staffApi.getPlanVersion(patientId, version),
    // A published version never changes.
    staleTime: 'static',
  });
}

/** Includes the patient, whose allergens the review checks, and the list, which shows versions. */
export async function invalidatePlanQueries(patientId: string): Promise<void> {
  const queryKeys = [getPlanKey(patientId), patientKeys.detail(patientId), patientKeys.lists];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
