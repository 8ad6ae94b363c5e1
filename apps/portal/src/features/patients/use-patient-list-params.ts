import { useSearchParams } from 'react-router';

import {
  parseListParams,
  serializeListParams,
  type PatientListParams,
} from './patient-list-params';

type UpdateParams = (changes: Partial<PatientListParams>) => void;

/** Keeps the list's state in the URL. Every change other than paging returns to the first page. */
export function usePatientListParams(): [PatientListParams, UpdateParams] {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = parseListParams(searchParams);

  function updateParams(changes: Partial<PatientListParams>): void {
    setSearchParams(serializeListParams({ ...params, cursors: [], ...changes }), {
      // Typing adds no history entries.
      replace: changes.search !== undefined,
      // The router otherwise renders in a transition, and a quick second change would drop this one.
      flushSync: true,
    });
  }

  return [params, updateParams];
}
