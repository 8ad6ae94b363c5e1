import type { UnitSystem } from '@sorrel/contracts';
import { getUnitSymbol } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, Icon, Touchable } from '../../components';
import { useProfile } from '../../store';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { rowStyles } from './row-styles';

/** Common glass and bottle sizes, in milliliters and fluid ounces. */
const AMOUNTS: Record<UnitSystem, number[]> = {
  metric: [150, 250, 500, 750],
  imperial: [8, 12, 16, 24],
};

export function WaterShortcuts({ onSelect }: { onSelect: (amount: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unitSystem } = useProfile();
  return (
    <View style={rowStyles.row}>
      {AMOUNTS[unitSystem].map((amount) => {
        const amountText = `${amount} ${getUnitSymbol('volume', unitSystem)}`;
        return (
          <Touchable
            key={amount}
            aria-label={t('logForm.addWater', { amount: amountText })}
            onPress={() => onSelect(amount)}
            style={[styles.shortcut, { backgroundColor: colors.waterMuted }]}
          >
            <Icon name="add-circle" size={26} color="water" />
            <CompactText variant="label" weight="semibold" color="water">
              {amountText}
            </CompactText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
});
