import type { CalendarDate } from '@sorrel/contracts';
import { getEarlierDate, getLaterDate } from '@sorrel/domain';
import { useState } from 'react';

import { useCurrentDate } from '../../store';
import { useBrowsableDates } from '../plan/use-browsable-dates';

/** The date that Today shows. It returns to the current date when that date changes. */
export function useSelectedDate(): [CalendarDate, (date: CalendarDate) => void] {
  const currentDate = useCurrentDate();
  const { fromDate, toDate } = useBrowsableDates();
  const [selection, setSelection] = useState({ date: currentDate, selectedOn: currentDate });
  const selectedDate = selection.selectedOn === currentDate ? selection.date : currentDate;
  return [
    getEarlierDate(getLaterDate(selectedDate, fromDate), toDate),
    (date) => setSelection({ date, selectedOn: currentDate }),
  ];
}
