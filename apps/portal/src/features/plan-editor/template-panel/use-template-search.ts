import { useDebouncedValue } from '@mantine/hooks';
import type { TemplateCategory } from '@sorrel/contracts';
import { useState } from 'react';

import { useTemplatesQuery } from '../../../api/templates';
import { SEARCH_DEBOUNCE_MS } from '../../../components/search-input';

interface TemplateSearch {
  search: string;
  setSearch: (search: string) => void;
  templatesQuery: ReturnType<typeof useTemplatesQuery>;
}

export function useTemplateSearch(
  category: TemplateCategory | undefined,
  { shouldSearchAllCategories = false } = {},
): TemplateSearch {
  const [search, setSearch] = useState('');
  const [debouncedSearch] = useDebouncedValue(search.trim(), SEARCH_DEBOUNCE_MS);
  const templatesQuery = useTemplatesQuery({
    search: debouncedSearch,
    category: shouldSearchAllCategories && debouncedSearch ? undefined : category,
  });
  return { search, setSearch, templatesQuery };
}
