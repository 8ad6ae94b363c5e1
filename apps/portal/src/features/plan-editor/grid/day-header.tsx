import type { CalendarDate, PlanItem } from '@sorrel/contracts';
import { clearPlanDays } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoBookmarkOutline, IoCopyOutline, IoTrashOutline } from 'react-icons/io5';

import { ActionMenu } from '../../../components/action-menu';
import { useIsAdmin } from '../../session/use-session';
import { useEditor } from '../editor-context';
import classes from './week-grid.module.css';

export function DayHeader({ date, items }: { date: CalendarDate; items: PlanItem[] }): ReactNode {
  const editor = useEditor();
  const isAdmin = useIsAdmin();
  const { labels, openDialog } = editor;
  const isToday = date === editor.plan?.currentDate;

  function clearDay(): void {
    editor.setItems(clearPlanDays(editor.items, [date]));
    editor.setSelection({ date, row: 'breakfast', shouldFocus: true });
  }

  return (
    <div
      role="columnheader"
      aria-current={isToday ? 'date' : undefined}
      className={classes.dayHeader}
    >
      <span className={classes.dayLabel}>
        <span className={classes.dayName}>
          {labels.formatShortDay(date)}
          {isToday && ' · '}
        </span>
        {isToday && 'Today'}
      </span>
      {items.length > 0 && !editor.isReadOnly && (
        <ActionMenu
          label={`Actions for ${labels.formatDay(date)}`}
          actions={[
            {
              label: 'Copy day to…',
              icon: IoCopyOutline,
              onSelect: () => openDialog({ type: 'copyDay', date }),
            },
            {
              label: 'Save day as template',
              icon: IoBookmarkOutline,
              isHidden: !isAdmin,
              onSelect: () => openDialog({ type: 'saveTemplate', items, startDate: date }),
            },
            {
              label: 'Clear day',
              icon: IoTrashOutline,
              isHidden: !editor.isDateEditable(date),
              onSelect: clearDay,
            },
          ]}
        />
      )}
    </div>
  );
}
