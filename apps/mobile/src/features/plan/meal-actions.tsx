import type { LogEntryOfType, PlanItem } from '@sorrel/contracts';
import { changeMealPortion } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './action-row';
import { PortionPicker } from './portion-picker';
import { usePlanActions } from './use-plan-actions';

interface MealActionsProps {
  meal: PlanItem;
  /** Defined while an alternative is displayed. */
  alternativeId: string | undefined;
  entry: LogEntryOfType<'food'> | undefined;
  /** Whether she selected a recipe other than the one in `entry`. */
  isOtherRecipeSelected: boolean;
}

export function MealActions({
  meal,
  alternativeId,
  entry,
  isOtherRecipeSelected,
}: MealActionsProps): ReactElement {
  const { t } = useTranslation();
  const { markItem, unmarkEntry, saveEntry } = usePlanActions();
  const [selectedFactor, setSelectedFactor] = useState<number | null>(null);

  const eatenFactor = entry ? (entry.values.portionFactor ?? 1) : 0;
  const isEaten = eatenFactor > 0;
  const portionFactor = selectedFactor ?? (isEaten ? eatenFactor : 1);
  const isSelectionLogged = portionFactor === eatenFactor && !isOtherRecipeSelected;
  const eatenLabel = t(isSelectionLogged ? 'plan.meal.status.eaten' : 'plan.meal.update');

  function saveSelection(): Promise<boolean> {
    if (entry && isEaten && !isOtherRecipeSelected) {
      return saveEntry(changeMealPortion(entry, meal, portionFactor));
    }
    return markItem(meal, { portionFactor, alternativeId, existingEntry: entry });
  }

  return (
    <>
      <PortionPicker value={portionFactor} onChange={setSelectedFactor} />
      <ActionRow
        secondary={
          entry
            ? { label: t('common.undo'), onPress: () => void unmarkEntry(entry) }
            : {
                label: t('plan.meal.skip'),
                onPress: () => void markItem(meal, { portionFactor: 0 }),
              }
        }
        primary={{
          label: isEaten ? eatenLabel : t('plan.meal.markEaten'),
          isDisabled: isSelectionLogged,
          onPress: () => void saveSelection(),
        }}
      />
    </>
  );
}
