import { VisuallyHidden } from '@mantine/core';
import type { CalendarDate, PlanItem } from '@sorrel/contracts';
import { calculatePlannedTotals, formatNumber, type PlannedTotal } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';

import { useEditor } from '../editor-context';
import { NUTRIENT_UNITS } from '../item-text';
import classes from './day-totals.module.css';

const SHORT_UNITS = { ...NUTRIENT_UNITS, calciumMg: 'mg\u00A0Ca' };

function NutrientTotal({ total }: { total: PlannedTotal }): ReactNode {
  const { nutrient, amount, target, isComplete, deviation } = total;
  return (
    <div
      className={classes.total}
      data-deviation={deviation}
      data-incomplete={!isComplete || undefined}
    >
      <div>
        <strong>
          {formatNumber(amount)}
          {!isComplete && '+'}
        </strong>
        {target !== null && ` / ${formatNumber(target)}`} {SHORT_UNITS[nutrient]}
        {deviation && <VisuallyHidden>, far {deviation} target</VisuallyHidden>}
      </div>
      {target !== null && (
        <div className={classes.meter}>
          <div className={classes.track}>
            <div
              className={classes.bar}
              style={{ width: `${Math.min(amount / target, 1) * 100}%` }}
            />
          </div>
          {deviation === 'under' && <IoArrowDown size={12} />}
          {deviation === 'over' && <IoArrowUp size={12} />}
        </div>
      )}
    </div>
  );
}

export function DayTotals({ date, items }: { date: CalendarDate; items: PlanItem[] }): ReactNode {
  const { plan, labels } = useEditor();
  const totals = calculatePlannedTotals(items, plan?.getTargets(date) ?? null);
  return (
    <div role="gridcell" className={classes.totals}>
      <VisuallyHidden>Totals, {labels.formatDay(date)}:</VisuallyHidden>
      {items.some((item) => item.kind === 'meal') ? (
        totals.map((total) => <NutrientTotal key={total.nutrient} total={total} />)
      ) : (
        <span className={classes.empty}>No meals</span>
      )}
      {totals.some((total) => !total.isComplete) && (
        <span title="A meal has no value for a total marked +.">+ Incomplete</span>
      )}
    </div>
  );
}
