import {
  templateCategorySchema,
  type TemplateCategory,
  type TemplateSummary,
} from '@sorrel/contracts';
import { DAYS_PER_WEEK, formatDuration } from '@sorrel/domain';

import { formatCount } from '../../../text-formats';
import { describeNutrients } from '../item-text';

const CATEGORY_LABELS: Record<TemplateCategory, string> = {
  meal: 'Meals',
  exercise: 'Exercise',
  tip: 'Tips',
  program: 'Programs',
};

export const CATEGORY_OPTIONS = templateCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

/** Empty for a tip. */
export function describeTemplate(template: TemplateSummary): string {
  const { category, dayCount, itemCount, durationMin } = template;
  if (category === 'program') {
    const duration =
      dayCount % DAYS_PER_WEEK === 0
        ? formatCount(dayCount / DAYS_PER_WEEK, 'week')
        : formatCount(dayCount, 'day');
    return `${duration} · ${formatCount(itemCount, 'item')}`;
  }
  return durationMin === null
    ? describeNutrients(template, ['kcal', 'proteinG'])
    : formatDuration(durationMin);
}
