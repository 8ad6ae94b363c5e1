import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';

import { SEARCH_DEBOUNCE_MS, SearchInput } from '../../components/search-input';
import { usePatientListParams } from './use-patient-list-params';

export function PatientSearch(): ReactNode {
  const [params, updateParams] = usePatientListParams();
  // The field shows the typed text until it loses focus, and the URL's value otherwise.
  const [typedText, setTypedText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback(
    (search: string) => updateParams({ search }),
    SEARCH_DEBOUNCE_MS,
  );

  return (
    <SearchInput
      label="Search by name or email"
      flex="1 1 11rem"
      maw={340}
      value={typedText ?? params.search ?? ''}
      onChange={(text) => {
        setTypedText(text);
        applySearch(text.trim());
      }}
      onBlur={() => {
        applySearch.flush();
        setTypedText(null);
      }}
    />
  );
}
