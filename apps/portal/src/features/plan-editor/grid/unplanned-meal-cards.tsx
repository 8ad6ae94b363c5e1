import type { PlanCell } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { useEditor } from '../editor-context';
import { IconLabel } from '../icon-label';
import classes from './item-card.module.css';
import { describeLogStatus } from './log-status';

/** Meals that the patient logged before they were taken off the plan. */
export function UnplannedMealCards({ cell }: { cell: PlanCell }): ReactNode {
  const { plan, items } = useEditor();
  return plan?.logEntries
    .filter((entry) => entry.type === 'food')
    .filter(
      ({ source, localDate, values }) =>
        source === 'plan' && localDate === cell.date && values.slot === cell.row,
    )
    .filter((entry) => !items.some((item) => item.id === entry.id))
    .map((entry) => (
      <div key={entry.id} className={classes.card} data-read-only>
        <span className={classes.title}>{entry.values.name}</span>
        <span className={classes.details}>No longer planned</span>
        <IconLabel {...describeLogStatus(entry, entry.values.name)} />
      </div>
    ));
}
