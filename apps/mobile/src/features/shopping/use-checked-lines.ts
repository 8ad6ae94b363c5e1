import type { CalendarDate } from '@sorrel/contracts';
import { getHistoryStart, getWeekStart, type ShoppingLine } from '@sorrel/domain';
import { selectionAsync } from 'expo-haptics';

import { useCurrentDate, usePersistedValue } from '../../store';
import { ignoreError } from '../../sync/ignore-error';
import { useRecordWrite } from '../sync-status/use-record-write';
import { CHECKED_LINES_BY_WEEK, type CheckedLine } from './checked-lines';

interface CheckedLines {
  checkedLinesByKey: ReadonlyMap<string, CheckedLine>;
  toggleLine: (line: ShoppingLine) => void;
}

export function useCheckedLines(weekStart: CalendarDate): CheckedLines {
  const awaitWrite = useRecordWrite();
  const firstWeekStart = getWeekStart(getHistoryStart(useCurrentDate()));
  const [linesByWeek, setLinesByWeek] = usePersistedValue(CHECKED_LINES_BY_WEEK);

  function toggleLine({ key, quantity }: ShoppingLine): void {
    void ignoreError(selectionAsync());
    const write = setLinesByWeek((storedLinesByWeek) => {
      const lines = storedLinesByWeek[weekStart] ?? [];
      const isChecked = lines.some((line) => line.key === key);
      const retainedWeeks = Object.entries(storedLinesByWeek).filter(
        ([week]) => week >= firstWeekStart,
      );
      return {
        ...Object.fromEntries(retainedWeeks),
        [weekStart]: isChecked
          ? lines.filter((line) => line.key !== key)
          : [...lines, { key, quantity }],
      };
    });
    void awaitWrite(write);
  }

  const checkedLinesByKey = new Map(linesByWeek[weekStart]?.map((line) => [line.key, line]));
  return { checkedLinesByKey, toggleLine };
}
