import { Select } from '@mantine/core';
import type { ItemContent, PlanItemKind } from '@sorrel/contracts';
import { getTemplateCategory } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { TemplateLabel } from '../template-panel/template-label';
import { useLoadTemplate } from '../template-panel/use-load-template';
import { useTemplateSearch } from '../template-panel/use-template-search';

interface TemplateSelectProps {
  kind: PlanItemKind;
  onSelect: (content: ItemContent) => void;
}

export function TemplateSelect({ kind, onSelect }: TemplateSelectProps): ReactNode {
  const { search, setSearch, templatesQuery } = useTemplateSearch(getTemplateCategory(kind));
  const templates = templatesQuery.data ?? [];
  const loadTemplate = useLoadTemplate(({ items: [item] }) => {
    if (item) onSelect(item);
    setSearch('');
  });

  return (
    <Select
      searchable
      label="Fill from a template"
      placeholder="Search templates"
      w={287}
      value={null}
      searchValue={search}
      data={templates.map((template) => ({ value: template.id, label: template.name }))}
      // The server has already applied the search.
      filter={({ options }) => options}
      nothingFoundMessage={
        templatesQuery.isSuccess ? 'No templates match.' : 'Templates haven’t loaded yet.'
      }
      maxDropdownHeight={360}
      comboboxProps={{ keepMounted: false }}
      renderOption={({ option }) => {
        const template = templates.find(({ id }) => id === option.value);
        return template && <TemplateLabel template={template} />;
      }}
      onSearchChange={setSearch}
      onOptionSubmit={(templateId) => loadTemplate({ templateId })}
    />
  );
}
