import type { Nutrition, PlanItem } from '@sorrel/contracts';
import { formatDuration, formatKcal, formatNumber, joinDetails } from '@sorrel/domain';

import { i18n } from '../../i18n';

const PORTION_SYMBOLS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
  [1, '1'],
  [1.5, '1½'],
]);
export const PORTION_FACTORS = [...PORTION_SYMBOLS.keys()];

export function formatGrams(grams: number): string {
  return i18n.t('plan.meal.grams', { value: formatNumber(grams, grams < 10 ? 1 : 0) });
}

export function formatMilligrams(milligrams: number): string {
  return i18n.t('plan.meal.milligrams', { value: formatNumber(milligrams) });
}

/** "½" */
export function formatPortionSymbol(portionFactor: number): string {
  return PORTION_SYMBOLS.get(portionFactor) ?? formatNumber(portionFactor, 2);
}

/** "½ portion" or "1½ portions" */
export function formatPortion(portionFactor: number): string {
  return i18n.t('plan.meal.portionCount', {
    portion: formatPortionSymbol(portionFactor),
    count: Math.ceil(portionFactor),
  });
}

/** "520 kcal · 36 g protein" */
export function formatMealSummary({ kcal, proteinG }: Partial<Nutrition>): string {
  return joinDetails([
    kcal != null && formatKcal(kcal),
    proteinG != null && i18n.t('plan.meal.proteinSummary', { grams: formatGrams(proteinG) }),
  ]);
}

/** "25 min · Moderate · Video" */
export function formatExerciseSummary({ durationMin, intensity, videoUrl }: PlanItem): string {
  return joinDetails([
    durationMin !== null && formatDuration(durationMin),
    intensity && i18n.t(`plan.exercise.intensities.${intensity}`),
    videoUrl && i18n.t('plan.exercise.video'),
  ]);
}
