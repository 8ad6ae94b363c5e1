import type { CalendarDate } from '@sorrel/contracts';
import { formatDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText, Touchable } from '../../components';
import { useCurrentDate } from '../../store';
import { useTheme } from '../../theme';

/** Half of the gap between two cells. It is part of the touch target. */
export const DATE_CELL_PADDING = 2;

interface DateCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DateCell({ date, isSelected, isDisabled, onPress }: DateCellProps): ReactElement {
  const { colors } = useTheme();
  const isCurrentDate = useCurrentDate() === date;
  const cellColors = {
    backgroundColor: isSelected ? colors.accent : colors.surfaceTranslucent,
    borderColor: isCurrentDate ? colors.accent : 'transparent',
  };
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, cellColors]}>
        <CompactText variant="small" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {formatDate(date, 'weekday')}
        </CompactText>
        <CompactText weight="semibold" color={isSelected ? 'onAccent' : 'textPrimary'}>
          {formatDate(date, 'day')}
        </CompactText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingHorizontal: DATE_CELL_PADDING },
  cell: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 5,
    borderWidth: 1.5,
    borderRadius: 18,
  },
});
