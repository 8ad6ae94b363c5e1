import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING, useIsLargeText, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  /** A line above the title, in the row's tone. */
  overline?: string;
  subtitle?: string;
  icon?: IconName | ReactElement;
  tone?: Tone;
  /** For a subtitle of several lines. */
  isIconAtTop?: boolean;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  overline,
  subtitle,
  icon,
  tone = 'accent',
  isIconAtTop = false,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <View style={isIconAtTop && styles.topIcon}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.text}>
        {overline ? (
          <Text variant="label" weight="semibold" color={tone}>
            {overline}
          </Text>
        ) : null}
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: SIZE.control,
    paddingVertical: SPACING.md,
  },
  topIcon: { alignSelf: 'flex-start', marginTop: 2 },
  text: { flex: 1 },
});
