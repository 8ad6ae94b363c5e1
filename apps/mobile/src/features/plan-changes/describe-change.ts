import type { PlanItem } from '@sorrel/contracts';
import { listChangedDetails, type PlanItemChange } from '@sorrel/domain';

import { i18n } from '../../i18n';
import { formatExerciseSummary, formatMealSummary } from '../plan/format-plan-item';

function formatSummary(item: PlanItem): string {
  return item.kind === 'exercise' ? formatExerciseSummary(item) : formatMealSummary(item);
}

export function describeChange(change: PlanItemChange): string {
  const value = formatSummary(change.item);
  if (change.type !== 'changed') return value;
  const { item, previousItem } = change;
  if (previousItem.title !== item.title) {
    return i18n.t('planChanges.previousTitle', { title: previousItem.title });
  }

  const lines: string[] = [];
  const previousValue = formatSummary(previousItem);
  if (previousValue !== value)
    lines.push(i18n.t('planChanges.changedValue', { value, previousValue }));
  const details = listChangedDetails(previousItem, item)
    .map((field) => (field === 'bodyMd' && item.kind === 'meal' ? 'recipe' : field))
    .map((key) => i18n.t(`planChanges.detailNames.${key}`))
    .join(', ');
  if (details) lines.push(i18n.t('planChanges.changedDetails', { details }));
  return lines.join('\n');
}
