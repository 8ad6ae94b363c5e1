import type {
  DateRange,
  DaySummary,
  JournalComment,
  JournalCommentInput,
  JournalEntry,
  LogEntry,
  LogEntryQuery,
} from '@sorrel/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING, flattenPages } from './paging';
import { patientKeys } from './patients';
import { staffApi } from './staff-api';

export type LogFilters = Omit<LogEntryQuery, 'cursor'>;

/** Records are what the patient writes: log entries with their totals, and her journal. */
const recordKeys = {
  all: (patientId: string) => [...patientKeys.all, patientId, 'records'] as const,
  journal: (patientId: string) => [...recordKeys.all(patientId), 'journal'] as const,
};

export function useDayTotalsQuery(
  patientId: string,
  range: DateRange,
): UseQueryResult<DaySummary[]> {
  return useQuery({
    queryKey: [...recordKeys.all(patientId), 'day-totals', range],
    queryFn: async () => (await staffApi.listDayTotals(patientId, range)).items,
    placeholderData: keepPreviousData,
  });
}

export interface Logs {
  /** Newest first. */
  entries: LogEntry[];
  /** Oldest first. The totals cover every type, whatever the filter. */
  days: DaySummary[];
}

/** One query loads the entries and their totals, so that both refresh and fail together. */
export function useLogsQuery(patientId: string, filters: LogFilters): UseInfiniteQueryResult<Logs> {
  const { fromDate, toDate } = filters;
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...recordKeys.all(patientId), 'logs', filters],
    queryFn: async ({ pageParam }) => {
      const [entryPage, dayPage] = await Promise.all([
        staffApi.listLogEntries(patientId, { ...filters, cursor: pageParam }),
        staffApi.listDayTotals(patientId, { fromDate, toDate }),
      ]);
      return { ...entryPage, days: dayPage.items };
    },
    select: (data) => ({ entries: flattenPages(data), days: data.pages.at(-1)?.days ?? [] }),
  });
}

export function useJournalQuery(patientId: string): UseInfiniteQueryResult<JournalEntry[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: recordKeys.journal(patientId),
    queryFn: ({ pageParam }) => staffApi.listJournalEntries(patientId, { cursor: pageParam }),
    select: flattenPages,
  });
}

export function useCreateCommentMutation(
  patientId: string,
  entryId: string,
): UseMutationResult<JournalComment, Error, JournalCommentInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment) => staffApi.createJournalComment(patientId, entryId, comment),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: recordKeys.journal(patientId) }),
  });
}
