import { Text } from '@mantine/core';
import {
  getCellKey,
  getItemCellKey,
  getRowFields,
  getWeekRange,
  groupBy,
  listDates,
  PLAN_ROWS,
  sortPlanItems,
  type PlanRow,
} from '@sorrel/domain';
import { useId, type ReactNode } from 'react';
import { IoStatsChart } from 'react-icons/io5';

import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { useEditor } from '../editor-context';
import { listWeekItems } from '../editor-weeks';
import { ROW_STYLES } from '../row-styles';
import { DayHeader } from './day-header';
import { DayTotals } from './day-totals';
import { GridCell } from './grid-cell';
import classes from './week-grid.module.css';

const MEAL_ROWS = PLAN_ROWS.filter((row) => getRowFields(row).kind === 'meal');
const OTHER_ROWS = PLAN_ROWS.filter((row) => !MEAL_ROWS.includes(row));

export function WeekGrid(): ReactNode {
  const editor = useEditor();
  const hintId = useId();
  const week = getWeekRange(editor.selection.date);
  const dates = listDates(week);
  const items = sortPlanItems(listWeekItems(editor));
  const itemsByDate = groupBy(items, (item) => item.date);
  const itemsByCell = groupBy(items, getItemCellKey);
  const changesByCell = groupBy(editor.plan?.changes ?? [], ({ item }) => getItemCellKey(item));

  function renderRow(row: PlanRow): ReactNode {
    const { label, icon, tone } = ROW_STYLES[row];
    return (
      <div key={row} role="row" className={classes.row}>
        <div role="rowheader" className={classes.rowHeader}>
          <IconTile icon={icon} tone={tone} size={28} />
          {label}
        </div>
        {dates.map((date) => (
          <GridCell
            key={date}
            cell={{ date, row }}
            items={itemsByCell.get(getCellKey({ date, row })) ?? []}
            changes={changesByCell.get(getCellKey({ date, row })) ?? []}
          />
        ))}
      </div>
    );
  }

  return (
    <Card p={14} className={classes.card}>
      <div
        role="grid"
        aria-label={editor.labels.formatWeek(week.fromDate)}
        aria-describedby={hintId}
        className={classes.grid}
      >
        <div role="row" className={classes.headerRow}>
          <div role="gridcell" />
          {dates.map((date) => (
            <DayHeader key={date} date={date} items={itemsByDate.get(date) ?? []} />
          ))}
        </div>
        {MEAL_ROWS.map(renderRow)}
        <div role="row" className={classes.row}>
          <div role="rowheader" className={classes.rowHeader}>
            <IconTile icon={IoStatsChart} tone="neutral" size={28} />
            Totals
          </div>
          {dates.map((date) => (
            <DayTotals key={date} date={date} items={itemsByDate.get(date) ?? []} />
          ))}
        </div>
        {OTHER_ROWS.map(renderRow)}
      </div>
      <Text id={hintId} size="xs" c="dimmed" ta="center" mt="sm">
        {dates.some(editor.isDateEditable)
          ? 'Drag an item to move it. With the keyboard, arrow keys choose a cell and Shift + arrow keys move an item.'
          : 'These days are read-only. Choose an item to read it.'}
      </Text>
    </Card>
  );
}
