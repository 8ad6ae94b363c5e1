import type { CalendarDate, DateRange } from '@sorrel/contracts';
import type { ClockTime } from '@sorrel/domain';
import type { ComponentType, ReactNode } from 'react';

export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

export interface DateTimePickerProps {
  /** In `date` mode the picker leaves `value.time` unchanged. */
  mode: 'date' | 'datetime';
  value: LocalDateTime;
  /** The selectable dates. */
  range: DateRange;
  timeZone: string;
  onChange: (value: LocalDateTime) => void;
  /** Renders the field whose press calls `togglePicker`. An inline picker appears below it. */
  children: (togglePicker: () => void) => ReactNode;
}

/** A component, because iOS has no picker dialog and shows a wheel inside the form. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
