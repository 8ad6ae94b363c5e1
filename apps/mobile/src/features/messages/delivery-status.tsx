import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '../../components';
import { SPACING, type ColorName } from '../../theme';

interface DeliveryStatusProps {
  text: string;
  icon: IconName;
  iconColor?: ColorName;
}

export function DeliveryStatus({
  text,
  icon,
  iconColor = 'textSecondary',
}: DeliveryStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={17} color={iconColor} />
      <Text variant="label" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
