import type {
  Page,
  Template,
  TemplateInput,
  TemplateQuery,
  TemplateSummary,
  TemplateUpdate,
} from '@sorrel/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING } from './paging';
import { queryClient } from './query-client';
import { staffApi } from './staff-api';

const TEMPLATE_LISTS_KEY = ['templates', 'lists'];

export function useTemplatesQuery(
  query: Omit<TemplateQuery, 'cursor'>,
): UseInfiniteQueryResult<InfiniteData<Page<TemplateSummary>>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...TEMPLATE_LISTS_KEY, query],
    queryFn: ({ pageParam }) => staffApi.listTemplates({ ...query, cursor: pageParam }),
    placeholderData: keepPreviousData,
  });
}

function invalidateTemplateLists(): void {
  void queryClient.invalidateQueries({ queryKey: TEMPLATE_LISTS_KEY });
}

export function createTemplate(input: TemplateInput): Promise<Template> {
  return staffApi.createTemplate(input).finally(invalidateTemplateLists);
}

export function updateTemplate(templateId: string, update: TemplateUpdate): Promise<Template> {
  return staffApi.updateTemplate(templateId, update).finally(invalidateTemplateLists);
}

export function deleteTemplate(templateId: string): Promise<void> {
  return staffApi.deleteTemplate(templateId).finally(invalidateTemplateLists);
}
