import type { CalendarDate } from '@sorrel/contracts';
import { getHistoryStart, getWeekStart, toggleElement } from '@sorrel/domain';
import { selectionAsync } from 'expo-haptics';
import * as z from 'zod';

import { useCurrentDate, usePersistedValue } from '../../store';
import { ignoreError } from '../../sync/ignore-error';
import { useRecordWrite } from '../sync-status/use-record-write';

const CHECKED_KEYS_BY_WEEK = {
  name: 'shopping-checked-keys',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
};

interface CheckedLines {
  checkedKeys: ReadonlySet<string>;
  toggleLine: (lineKey: string) => void;
}

export function useCheckedLines(weekStart: CalendarDate): CheckedLines {
  const awaitWrite = useRecordWrite();
  const firstWeekStart = getWeekStart(getHistoryStart(useCurrentDate()));
  const [keysByWeek, setKeysByWeek] = usePersistedValue(CHECKED_KEYS_BY_WEEK);

  function toggleLine(lineKey: string): void {
    void ignoreError(selectionAsync());
    const write = setKeysByWeek((storedKeysByWeek) => {
      const keys = storedKeysByWeek[weekStart] ?? [];
      const retainedWeeks = Object.entries(storedKeysByWeek).filter(
        ([week]) => week >= firstWeekStart,
      );
      return {
        ...Object.fromEntries(retainedWeeks),
        [weekStart]: toggleElement(keys, lineKey),
      };
    });
    void awaitWrite(write);
  }

  return { checkedKeys: new Set(keysByWeek[weekStart]), toggleLine };
}
