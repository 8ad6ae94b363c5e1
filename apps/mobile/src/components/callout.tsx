import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface CalloutProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Limits text scaling, for a callout outside the scrolling content. */
  isCompact?: boolean;
}

/** An inline notice. The `danger` tone is announced as an error. */
export function Callout({
  message,
  detail,
  tone = 'neutral',
  icon,
  isCompact = false,
}: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === 'danger';
  const maxFontScale = isCompact ? COMPACT_FONT_SCALE : undefined;
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors[`${tone}Muted`] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
        size={20}
        color={tone}
      />
      <View style={styles.text}>
        <Text variant="label" weight="semibold" color={tone} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </Text>
        {detail ? (
          <Text variant="label" maxFontSizeMultiplier={maxFontScale}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, gap: 2 },
});
