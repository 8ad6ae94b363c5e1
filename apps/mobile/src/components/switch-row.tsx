import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not translate aria-label for the native view.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.border, true: colors.accent }}
          ios_backgroundColor={colors.border}
          thumbColor="white"
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
