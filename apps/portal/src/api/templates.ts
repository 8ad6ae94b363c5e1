import type {
  Template,
  TemplateInput,
  TemplateQuery,
  TemplateSave,
  TemplateSummary,
} from '@sorrel/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING, flattenPages } from './paging';
import { queryClient } from './query-client';
import { staffApi } from './staff-api';

const TEMPLATE_LISTS_KEY = ['templates', 'lists'];

export function useTemplatesQuery(
  query: Omit<TemplateQuery, 'cursor'>,
): UseInfiniteQueryResult<TemplateSummary[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...TEMPLATE_LISTS_KEY, query],
    queryFn: ({ pageParam }) => staffApi.listTemplates({ ...query, cursor: pageParam }),
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}

function invalidateTemplateLists(): void {
  void queryClient.invalidateQueries({ queryKey: TEMPLATE_LISTS_KEY });
}

export function saveTemplate(templateId: string, input: TemplateSave): Promise<Template> {
  return staffApi.saveTemplate(templateId, input).finally(invalidateTemplateLists);
}

/** Replaces the template, whatever its stored revision is. */
export async function overwriteTemplate(
  templateId: string,
  input: TemplateInput,
): Promise<Template> {
  const { revision } = await staffApi.getTemplate(templateId);
  return saveTemplate(templateId, { ...input, revision });
}

export function deleteTemplate(templateId: string): Promise<void> {
  return staffApi.deleteTemplate(templateId).finally(invalidateTemplateLists);
}
