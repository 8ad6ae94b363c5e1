import { Button, SegmentedControl, Text, Title } from '@mantine/core';
import type { TemplateCategory } from '@sorrel/contracts';
import {
  getRowFields,
  getTemplateCategory,
  getWeekRange,
  listDates,
  PLAN_ROWS,
  type PlanRow,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';

import { Card } from '../../../components/card';
import { LoadMore } from '../../../components/load-more';
import { QueryState } from '../../../components/query-state';
import { SearchInput } from '../../../components/search-input';
import { useEditor } from '../editor-context';
import { InlineSelect } from '../inline-select';
import { ROW_STYLES } from '../row-styles';
import { CATEGORY_OPTIONS } from './template-categories';
import { TemplateList } from './template-list';
import classes from './template-panel.module.css';
import { useTemplateSearch } from './use-template-search';

function listCategoryRows(category: TemplateCategory): PlanRow[] {
  return PLAN_ROWS.filter((row) => getTemplateCategory(getRowFields(row).kind) === category);
}

export function TemplatePanel(): ReactNode {
  const { items, plan, selection, setSelection, isDateEditable, labels, openDialog } = useEditor();
  const [category, setCategory] = useState<TemplateCategory>(
    plan && items.length === 0 ? 'program' : 'meal',
  );
  const { search, setSearch, templatesQuery } = useTemplateSearch(category, {
    shouldSearchAllCategories: true,
  });
  const isSearching = search.trim() !== '';

  const dates = listDates(getWeekRange(selection.date)).filter(isDateEditable);
  const hasMealChoice = isSearching || category === 'meal';
  const rows = listCategoryRows(hasMealChoice ? 'meal' : category);
  const date = dates.includes(selection.date) ? selection.date : dates[0];
  const row = rows.includes(selection.row) ? selection.row : (rows[0] ?? selection.row);
  const cell = date ? { date, row } : null;

  return (
    <Card aria-label="Templates" p="md" className={classes.panel}>
      <div className={classes.controls}>
        <Title order={2} size="h3">
          Templates
        </Title>
        <SearchInput
          label="Search templates"
          className={classes.search}
          value={search}
          onChange={setSearch}
        />
        {!isSearching && (
          <SegmentedControl
            aria-label="Template type"
            data={CATEGORY_OPTIONS}
            value={category}
            classNames={{ control: classes.category, label: classes.categoryLabel }}
            onChange={setCategory}
          />
        )}
        <div className={classes.destination}>
          {date ? 'Adding to' : 'This week has passed.'}
          {date && (
            <InlineSelect
              label="Day to add to"
              value={date}
              options={dates.map((value) => ({ value, label: labels.formatShortDay(value) }))}
              onChange={(value) => setSelection({ date: value, row })}
            />
          )}
          {date && hasMealChoice && (
            <InlineSelect
              label="Meal to add to"
              value={row}
              options={rows.map((value) => ({ value, label: ROW_STYLES[value].label }))}
              onChange={(value) => setSelection({ date, row: value })}
            />
          )}
        </div>
      </div>
      <div className={classes.list} tabIndex={cell ? undefined : 0}>
        <QueryState query={templatesQuery}>
          {(templates) =>
            templates.length > 0 ? (
              <TemplateList templates={templates} cell={cell} />
            ) : (
              <Text c="dimmed" py="sm">
                {isSearching
                  ? 'No templates match. Try another word.'
                  : 'No templates of this type yet. Admins can save any item, day or week as one.'}
              </Text>
            )
          }
        </QueryState>
        <LoadMore query={templatesQuery} />
      </div>
      {cell && (
        <Button variant="default" onClick={() => openDialog({ type: 'itemForm', cell })}>
          Create a new item
        </Button>
      )}
    </Card>
  );
}
