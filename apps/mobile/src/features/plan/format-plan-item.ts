import type { Nutrition, PlanItem } from '@sorrel/contracts';
import {
  formatDuration,
  formatFraction,
  formatKcal,
  formatNumber,
  joinDetails,
} from '@sorrel/domain';

import { i18n } from '../../i18n';

export function formatGrams(grams: number): string {
  return i18n.t('plan.meal.grams', { value: formatNumber(grams, grams < 10 ? 1 : 0) });
}

export function formatMilligrams(milligrams: number): string {
  return i18n.t('plan.meal.milligrams', { value: formatNumber(milligrams) });
}

/** "½ portion" or "1½ portions" */
export function formatPortion(portionFactor: number): string {
  return i18n.t('plan.meal.portionCount', {
    portion: formatFraction(portionFactor),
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
