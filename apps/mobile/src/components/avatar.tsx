import { getInitials } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, type Tone } from '../theme';
import { Text } from './text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'food', size = 36 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[`${tone}Muted`] },
      ]}
    >
      <Text
        variant={size > 40 ? 'body' : 'caption'}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
