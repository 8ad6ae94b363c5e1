import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { createExerciseEntry, createMealEntry } from '@sorrel/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { usePatientActions } from '../../store';
import { ignoreError } from '../../sync/ignore-error';
import { useRecordWrite } from '../sync-status/use-record-write';

interface MarkOptions {
  portionFactor?: number;
  alternativeId?: string | null;
  existingEntry?: LogEntry;
}

/** Each action resolves to whether the device stored the change, and reports a failure itself. */
interface PlanActions {
  markItem: (item: PlanItem, options?: MarkOptions) => Promise<boolean>;
  unmarkItem: (itemId: string) => Promise<boolean>;
  saveEntry: (entry: LogEntry) => Promise<boolean>;
}

export function usePlanActions(): PlanActions {
  const { clock } = useDeviceAdapters();
  const { saveLogEntry, deleteLogEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();

  return {
    markItem: async (item, options) => {
      const createEntry = item.kind === 'meal' ? createMealEntry : createExerciseEntry;
      const entry = createEntry(item, {
        ...options,
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
      });
      const isStored = await awaitWrite(saveLogEntry(entry));
      if (isStored) void ignoreError(notificationAsync(NotificationFeedbackType.Success));
      return isStored;
    },
    unmarkItem: (itemId) => awaitWrite(deleteLogEntry(itemId)),
    saveEntry: (entry) => awaitWrite(saveLogEntry(entry)),
  };
}
