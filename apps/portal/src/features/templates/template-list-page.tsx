import { Button, Group, SegmentedControl } from '@mantine/core';
import type { TemplateCategory } from '@sorrel/contracts';
import { useState, type ReactNode } from 'react';
import { IoAdd, IoAlbums } from 'react-icons/io5';
import { Link } from 'react-router';

import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { LoadMore } from '../../components/load-more';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { SearchInput } from '../../components/search-input';
import { CATEGORY_OPTIONS } from '../plan-editor/template-panel/template-categories';
import { useTemplateSearch } from '../plan-editor/template-panel/use-template-search';
import { useIsAdmin } from '../session/use-session';
import { TemplateTable } from './template-table';

type CategoryFilter = TemplateCategory | 'all';

export function TemplateListPage(): ReactNode {
  const isAdmin = useIsAdmin();
  const [category, setCategory] = useState<CategoryFilter>('all');
  const { search, setSearch, templatesQuery } = useTemplateSearch(
    category === 'all' ? undefined : category,
  );
  const isFiltered = search !== '' || category !== 'all';

  return (
    <Page
      title="Templates"
      description="Meals, exercises, tips and whole programs that all staff can add to a plan"
      actions={
        isAdmin && (
          <Button component={Link} to="/templates/new" leftSection={<IoAdd />}>
            New template
          </Button>
        )
      }
    >
      <Card pb={6}>
        <Group mb="xs">
          <SearchInput label="Search templates" w={320} value={search} onChange={setSearch} />
          <SegmentedControl<CategoryFilter>
            aria-label="Template type"
            data={[{ value: 'all', label: 'All' }, ...CATEGORY_OPTIONS]}
            value={category}
            onChange={setCategory}
          />
        </Group>
        <QueryState query={templatesQuery}>
          {(templates) =>
            templates.length > 0 ? (
              <TemplateTable templates={templates} />
            ) : (
              <EmptyState
                icon={IoAlbums}
                title={isFiltered ? 'No templates match' : 'No templates yet'}
              >
                {isFiltered
                  ? 'Try another word or type.'
                  : 'Admins create templates here, or save an item, a day or a week from a plan.'}
              </EmptyState>
            )
          }
        </QueryState>
        <LoadMore query={templatesQuery} />
      </Card>
    </Page>
  );
}
