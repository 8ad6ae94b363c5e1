import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, Icon, Text, Touchable, type IconName } from '../components';
import { RADIUS, useLayout, useTheme } from '../theme';

const MAX_BADGE_COUNT = 9;
// Above this text scale, adjacent labels touch.
const MAX_LABEL_FONT_SCALE = 1.1;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('navigation.tabWithBadge', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={[styles.item, isSelected && { backgroundColor: colors.accentMuted }]}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View
            style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.surface }]}
          >
            <Text
              variant="caption"
              weight="semibold"
              color="onAccent"
              allowFontScaling={false}
              style={styles.badgeText}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <CompactText
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
  },
  narrowLabel: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -6,
    left: 13,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  badgeText: { fontSize: 11 },
});
