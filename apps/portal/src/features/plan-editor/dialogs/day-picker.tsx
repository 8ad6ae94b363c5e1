import { Button, Input } from '@mantine/core';
import type { CalendarDate } from '@sorrel/contracts';
import { getWeekRange, getWeekStart, listDates } from '@sorrel/domain';
import { useId, useState, type ReactNode } from 'react';

import { useEditor } from '../editor-context';
import { listWeekStarts } from '../editor-weeks';
import classes from './day-picker.module.css';

export const DAY_PICKER_DIALOG_WIDTH = 720;
const INITIAL_WEEK_COUNT = 3;

interface DayPickerProps {
  label: string;
  type: 'radio' | 'checkbox';
  selectedDates: readonly CalendarDate[];
  excludedDate?: CalendarDate;
  error?: ReactNode;
  onToggle: (date: CalendarDate) => void;
}

/** Offers the editable days, starting with the week that the grid shows. */
export function DayPicker({
  label,
  type,
  selectedDates,
  excludedDate,
  error,
  onToggle,
}: DayPickerProps): ReactNode {
  const { selection, dateRange, isDateEditable, labels } = useEditor();
  const inputName = useId();
  const [isExpanded, setIsExpanded] = useState(false);
  const weeks = listWeekStarts(dateRange)
    .map(getWeekRange)
    .filter((week) => listDates(week).some(isDateEditable));
  const visibleWeeks = isExpanded
    ? weeks
    : weeks
        .filter((week) => week.fromDate >= getWeekStart(selection.date))
        .slice(0, INITIAL_WEEK_COUNT);

  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <div
        role={type === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        className={classes.weeks}
      >
        {visibleWeeks.map((week) => (
          <div key={week.fromDate} className={classes.week}>
            <span className={classes.weekLabel}>{labels.formatWeek(week.fromDate)}</span>
            {listDates(week).map((date) => (
              <label key={date} className={classes.day}>
                <input
                  type={type}
                  name={inputName}
                  aria-label={labels.formatDay(date)}
                  checked={selectedDates.includes(date)}
                  disabled={!isDateEditable(date) || date === excludedDate}
                  data-autofocus={selectedDates.includes(date) || undefined}
                  onChange={() => onToggle(date)}
                />
                {labels.formatShortDay(date)}
              </label>
            ))}
          </div>
        ))}
        <Button variant="subtle" ml="auto" mb={-8} onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer weeks' : 'Show all weeks'}
        </Button>
      </div>
    </Input.Wrapper>
  );
}
