import { formatFraction } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '../../components';
import { SIZE, SPACING } from '../../theme';
import { formatPortion } from './format-plan-item';

const PORTION_FACTORS = [0.25, 0.5, 0.75, 1, 1.5];

interface PortionPickerProps {
  value: number;
  onChange: (portionFactor: number) => void;
}

export function PortionPicker({ value, onChange }: PortionPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <Text variant="label" weight="semibold" style={styles.label}>
        {t('plan.meal.portion')}
      </Text>
      <View role="radiogroup" style={styles.options}>
        {PORTION_FACTORS.map((factor) => (
          <Chip
            key={factor}
            label={formatFraction(factor)}
            labelVariant="heading"
            isCompact
            accessibilityLabel={formatPortion(factor)}
            isSelected={factor === value}
            onPress={() => onChange(factor)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  options: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: PORTION_FACTORS.length * (SIZE.touchTarget + SPACING.sm) - SPACING.sm,
    gap: SPACING.sm,
  },
  option: { flex: 1, paddingHorizontal: 0 },
});
