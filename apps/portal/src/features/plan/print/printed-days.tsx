import type { DateRange, PlanItem } from '@sorrel/contracts';
import {
  calculatePlannedTotals,
  formatDate,
  formatNumber,
  getPlanRow,
  listDates,
} from '@sorrel/domain';
import { Fragment, type ReactNode } from 'react';

import { describeExercise, describeNutrients, NUTRIENT_UNITS } from '../../plan-editor/item-text';
import { ROW_STYLES } from '../../plan-editor/row-styles';
import classes from './printed-week.module.css';

function ItemList({ items }: { items: readonly PlanItem[] }): ReactNode {
  return (
    <dl>
      {items.map((item) => (
        <Fragment key={item.id}>
          <dt>{ROW_STYLES[getPlanRow(item)].label}</dt>
          <dd>
            {item.title}{' '}
            <small>
              {item.kind === 'meal' ? describeNutrients(item, ['kcal']) : describeExercise(item)}
            </small>
          </dd>
        </Fragment>
      ))}
    </dl>
  );
}

export function PrintedDays({
  week,
  items,
}: {
  week: DateRange;
  items: readonly PlanItem[];
}): ReactNode {
  return listDates(week).map((date) => {
    const dayItems = items.filter((item) => item.date === date);
    const meals = dayItems.filter((item) => item.kind === 'meal');
    const totals = calculatePlannedTotals(meals, null).filter(
      (total) => total.isComplete && total.amount > 0,
    );
    return (
      <div key={date} className={classes.day}>
        <div>
          <h2>{formatDate(date, 'short')}</h2>
          {dayItems.length === 0 && <p>Nothing planned</p>}
          {totals.map(({ nutrient, amount }) => (
            <p key={nutrient}>
              {formatNumber(amount)} {NUTRIENT_UNITS[nutrient]}
            </p>
          ))}
        </div>
        <ItemList items={meals} />
        <ItemList items={dayItems.filter((item) => item.kind !== 'meal')} />
      </div>
    );
  });
}
