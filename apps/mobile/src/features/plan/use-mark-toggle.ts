import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { usePlanActions } from './use-plan-actions';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface MarkTarget {
  item: PlanItem | null;
  entry: LogEntry | undefined;
}

/** Returns the handler of a card's circle, which marks or unmarks the item and offers Undo. */
export function useMarkToggle({ item, entry }: MarkTarget): () => void {
  const { t } = useTranslation();
  const { clock } = useDeviceAdapters();
  const { markItem, unmarkItem, restoreEntry } = usePlanActions();
  const showToast = useToast();
  const lastPressMsRef = useRef(0);

  function offerUndo(message: string, undo: () => Promise<boolean>): void {
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undo() } });
  }

  async function toggleMark(): Promise<void> {
    if (entry) {
      if (await unmarkItem(entry.id)) offerUndo(t('plan.unmarked'), () => restoreEntry(entry));
    } else if (item && (await markItem(item))) {
      const messageKey =
        item.kind === 'meal' ? 'plan.meal.markedEaten' : 'plan.exercise.markedDone';
      offerUndo(t(messageKey), () => unmarkItem(item.id));
    }
  }

  return () => {
    // The second tap of a double tap would undo the first.
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = nowMs;
    void toggleMark();
  };
}
