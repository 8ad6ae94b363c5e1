import { patientListQuerySchema, type PatientListQuery } from '@sorrel/contracts';

export interface PatientListParams extends Omit<PatientListQuery, 'cursor'> {
  /** The cursors of page 2 up to the current page. The API has no cursor for a previous page. */
  cursors: string[];
}

export const DEFAULT_LIST_PARAMS: PatientListParams = {
  filter: 'all',
  sort: 'flags',
  direction: 'desc',
  cursors: [],
};

const SCALAR_PARAM_NAMES = ['search', 'filter', 'status', 'staffId', 'sort', 'direction'] as const;

/** A URL with an invalid parameter opens the default list. */
export function parseListParams(searchParams: URLSearchParams): PatientListParams {
  const result = patientListQuerySchema.safeParse({
    ...DEFAULT_LIST_PARAMS,
    ...Object.fromEntries(searchParams),
  });
  if (!result.success) return DEFAULT_LIST_PARAMS;
  const { cursor, ...params } = result.data;
  return { ...params, cursors: searchParams.getAll('cursor') };
}

/** Omits empty and default values. */
export function serializeListParams(params: PatientListParams): URLSearchParams {
  const searchParams = new URLSearchParams();
  for (const name of SCALAR_PARAM_NAMES) {
    const value = params[name];
    if (value && value !== DEFAULT_LIST_PARAMS[name]) searchParams.set(name, value);
  }
  for (const cursor of params.cursors) searchParams.append('cursor', cursor);
  return searchParams;
}
