import type { AuditEvent, AuditQuery } from '@sorrel/contracts';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CURSOR_PAGING, flattenPages } from './paging';
import { staffApi } from './staff-api';

export function useAuditEventsQuery(
  filters: Omit<AuditQuery, 'cursor'>,
): UseInfiniteQueryResult<AuditEvent[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['audit-events', filters],
    queryFn: ({ pageParam }) => staffApi.listAuditEvents({ ...filters, cursor: pageParam }),
    select: flattenPages,
  });
}
