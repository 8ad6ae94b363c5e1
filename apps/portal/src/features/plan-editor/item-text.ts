import { upperFirst } from '@mantine/hooks';
import type { ItemContent, Nutrition } from '@sorrel/contracts';
import { formatDuration, formatNumber, joinDetails } from '@sorrel/domain';

export const NUTRIENT_UNITS: Record<keyof Nutrition, string> = {
  kcal: 'kcal',
  proteinG: 'g protein',
  carbsG: 'g carbs',
  fatG: 'g fat',
  fiberG: 'g fiber',
  calciumMg: 'mg calcium',
};

/** "520 kcal · 31 g protein", without the unknown values. */
export function describeNutrients<Nutrient extends keyof Nutrition>(
  values: Record<NoInfer<Nutrient>, number | null>,
  nutrients: readonly Nutrient[],
): string {
  return joinDetails(
    nutrients.map((nutrient) => {
      const value = values[nutrient];
      return value !== null && `${formatNumber(value, 1)} ${NUTRIENT_UNITS[nutrient]}`;
    }),
  );
}

/** "25 min · Moderate" */
export function describeExercise({ durationMin, intensity }: ItemContent): string {
  return joinDetails([
    durationMin !== null && formatDuration(durationMin),
    intensity && upperFirst(intensity),
  ]);
}

/** Empty for a tip or a motivation item. */
export function describeItem(item: ItemContent): string {
  return item.kind === 'meal'
    ? describeNutrients(item, ['kcal', 'proteinG'])
    : describeExercise(item);
}
