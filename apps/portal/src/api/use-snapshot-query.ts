import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

type SnapshotQuery<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isPaused' | 'isFetching' | 'refetch'
>;

/**
 * Fetches an editor's initial data once per mount. The data lives in component state, so neither
 * a refetch nor a cache eviction can unmount an editor that has unsaved edits.
 */
export function useSnapshotQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): SnapshotQuery<Data> {
  const [snapshot, setSnapshot] = useState<Data>();
  const query = useQuery({ queryKey, queryFn, gcTime: 0, enabled: snapshot === undefined });
  if (snapshot === undefined && query.data !== undefined) setSnapshot(query.data);
  return { ...query, data: snapshot };
}
