import type { Recipe } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components';
import { SPACING } from '../../theme';
import { formatGrams, formatMilligrams } from './format-plan-item';
import { StatTiles } from './stat-tiles';

const TILE_NUTRIENTS = [
  { field: 'kcal', tone: 'food', formatValue: formatNumber },
  { field: 'proteinG', tone: 'accent', formatValue: formatGrams },
  { field: 'carbsG', tone: 'activity', formatValue: formatGrams },
  { field: 'fatG', tone: 'sleep', formatValue: formatGrams },
] as const;

const LINE_NUTRIENTS = [
  { field: 'fiberG', formatValue: formatGrams },
  { field: 'calciumMg', formatValue: formatMilligrams },
] as const;

export function NutritionFacts({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();

  function describeNutrient({
    field,
    formatValue,
  }: (typeof TILE_NUTRIENTS | typeof LINE_NUTRIENTS)[number]): {
    label: string;
    value: string | null;
  } {
    const amount = recipe[field];
    return {
      label: t(`plan.meal.nutrients.${field}`),
      value: amount === null ? null : formatValue(amount),
    };
  }

  const lineNutrients = LINE_NUTRIENTS.map(describeNutrient).filter(({ value }) => value !== null);
  return (
    <>
      <StatTiles
        stats={TILE_NUTRIENTS.map((nutrient) => ({
          ...describeNutrient(nutrient),
          tone: nutrient.tone,
        }))}
      />
      {lineNutrients.length > 0 && (
        <View style={styles.line}>
          <Icon name="leaf-outline" size={19} color="food" />
          <Text variant="label" color="textSecondary" style={styles.lineText}>
            {lineNutrients.map(({ label, value }, index) => (
              <Fragment key={label}>
                {index > 0 && ' · '}
                {label}{' '}
                <Text variant="label" weight="semibold">
                  {value}
                </Text>
              </Fragment>
            ))}
          </Text>
        </View>
      )}
      {recipe.allergens.length > 0 && (
        <View style={styles.line}>
          <Icon name="information-circle-outline" size={19} color="textSecondary" />
          <Text variant="label" color="textSecondary" style={styles.lineText}>
            {t('plan.meal.allergens', { allergens: recipe.allergens.join(', ') })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  lineText: { flex: 1 },
});
