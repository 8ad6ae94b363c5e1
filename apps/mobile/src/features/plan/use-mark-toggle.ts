import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { usePlanActions } from './use-plan-actions';

interface MarkTarget {
  item: PlanItem | null;
  entry: LogEntry | undefined;
}

/** Returns the handler of a card's circle, which marks or unmarks the item and offers Undo. */
export function useMarkToggle({ item, entry }: MarkTarget): () => void {
  const { t } = useTranslation();
  const { markItem, unmarkItem, saveEntry } = usePlanActions();
  const showToast = useToast();

  function showUndoToast(message: string, undo: () => Promise<boolean>): void {
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undo() } });
  }

  async function toggleMark(): Promise<void> {
    if (entry) {
      if (await unmarkItem(entry.id)) showUndoToast(t('plan.unmarked'), () => saveEntry(entry));
    } else if (item && (await markItem(item))) {
      const messageKey =
        item.kind === 'meal' ? 'plan.meal.markedEaten' : 'plan.exercise.markedDone';
      showUndoToast(t(messageKey, { title: item.title }), () => unmarkItem(item.id));
    }
  }

  return useDoubleTapGuard(() => void toggleMark());
}
