import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { usePlanActions } from './use-plan-actions';

interface MarkTarget {
  item: PlanItem | null;
  entry: LogEntry | undefined;
}

/** Returns the handler of a card's circle, which marks or unmarks the item reversibly. */
export function useMarkToggle({ item, entry }: MarkTarget): () => void {
  const { t } = useTranslation();
  const { markItem, unmarkEntry, deleteEntry } = usePlanActions();
  const showToast = useToast();

  async function toggleMark(): Promise<void> {
    if (entry) {
      await unmarkEntry(entry);
    } else if (item && (await markItem(item))) {
      const messageKey =
        item.kind === 'meal' ? 'plan.meal.markedEaten' : 'plan.exercise.markedDone';
      showToast({
        message: t(messageKey, { title: item.title }),
        action: { label: t('common.undo'), onPress: () => void deleteEntry(item.id) },
      });
    }
  }

  return useDoubleTapGuard(() => void toggleMark());
}
