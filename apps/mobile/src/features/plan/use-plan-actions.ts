import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { createExerciseEntry, createMealEntry } from '@sorrel/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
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
  /** Offers to restore `entry`, because the plan may no longer have what it recorded. */
  unmarkEntry: (entry: LogEntry) => Promise<boolean>;
  saveEntry: (entry: LogEntry) => Promise<boolean>;
  deleteEntry: (entryId: string) => Promise<boolean>;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const { clock } = useDeviceAdapters();
  const { saveLogEntry, deleteLogEntry } = usePatientActions();
  const awaitWrite = useRecordWrite();
  const showToast = useToast();

  const saveEntry = (entry: LogEntry): Promise<boolean> => awaitWrite(saveLogEntry(entry));
  const deleteEntry = (entryId: string): Promise<boolean> => awaitWrite(deleteLogEntry(entryId));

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
    unmarkEntry: async (entry) => {
      const isStored = await deleteEntry(entry.id);
      if (isStored) {
        showToast({
          message: t('plan.unmarked'),
          action: { label: t('plan.restore'), onPress: () => void saveEntry(entry) },
        });
      }
      return isStored;
    },
    saveEntry,
    deleteEntry,
  };
}
