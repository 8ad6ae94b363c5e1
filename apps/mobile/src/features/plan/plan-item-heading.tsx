import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, useIsInDetailPane, type IconName } from '../../components';
import { SPACING, useLayout, type Tone } from '../../theme';

interface PlanItemHeadingProps {
  icon: IconName;
  tone: Tone;
  overline: string;
  title: string;
  subtitle?: string;
  pills: ReactNode;
}

export function PlanItemHeading({
  icon,
  tone,
  overline,
  title,
  subtitle,
  pills,
}: PlanItemHeadingProps): ReactElement {
  const { isWideTablet } = useLayout();
  const isLarge = useIsInDetailPane() && isWideTablet;
  return (
    <View style={styles.heading}>
      {isLarge && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <View style={styles.labels}>
          <Text variant="label" weight="semibold" color={tone} style={styles.overline}>
            {overline}
          </Text>
          {pills}
        </View>
        <Text role="heading" variant={isLarge ? 'display' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 24,
  },
  overline: { flexGrow: 1, flexShrink: 1 },
});
