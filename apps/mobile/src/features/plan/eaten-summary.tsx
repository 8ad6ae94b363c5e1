import type { LogEntryOfType } from '@sorrel/contracts';
import { joinDetails } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { formatMealSummary, formatPortion } from './format-plan-item';

interface EatenSummaryProps {
  entry: LogEntryOfType<'food'>;
  onPress?: () => void;
}

/** The snapshot that she logged, which later plan versions leave unchanged. */
export function EatenSummary({ entry, onPress }: EatenSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const portionFactor = entry.values.portionFactor ?? 1;
  if (portionFactor === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="checkmark-circle"
        tone="food"
        overline={t('plan.meal.whatYouAte')}
        title={entry.values.name}
        subtitle={joinDetails([formatPortion(portionFactor), formatMealSummary(entry.values)])}
        onPress={onPress}
      />
    </ListCard>
  );
}
