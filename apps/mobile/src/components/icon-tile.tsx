import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  /** An icon's name, or a custom drawing. */
  icon: IconName | ReactElement;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = SIZE.touchTarget,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: (RADIUS.tile * size) / SIZE.touchTarget,
  };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Muted`] }]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} color={tone} size={Math.round(size * 0.53)} />
      ) : (
        icon
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
